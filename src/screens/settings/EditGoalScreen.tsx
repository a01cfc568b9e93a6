import type { ReactElement } from 'react';
import { getGoalDays, getGoalValues } from '../../domain/goal';
import { createGoalSchema } from '../../domain/setup';
import { useProfile } from '../../hooks/useCount';
import { editProfile } from '../../store/thunks/profile';
import { GoalFields } from '../common/setup/GoalFields';
import { SettingForm } from './SettingForm';

export function EditGoalScreen(): ReactElement {
  const { goalDays } = useProfile();
  return (
    <SettingForm
      title="Your goal"
      description="Days from the start of your count, which carries on after you reach it."
      draftKey="settings/goal"
      initialValues={getGoalValues(goalDays)}
      getSchema={createGoalSchema}
      createSaveThunk={(values, options) =>
        editProfile({ goalDays: getGoalDays(values) }, options)
      }
      renderFields={props => <GoalFields {...props} />}
    />
  );
}
