import type { ReactElement } from 'react';
import { rulesSchema } from '../../domain/setup';
import { trimLines } from '../../domain/text';
import { useProfile } from '../../hooks/useCount';
import { editProfile } from '../../store/thunks/profile';
import { RulesFields } from '../common/setup/RulesFields';
import { SettingForm } from './SettingForm';

export function EditRulesScreen(): ReactElement {
  const { rules } = useProfile();
  return (
    <SettingForm
      title="Your rules"
      description="Up to ten. They show on Home and during an urge."
      draftKey="settings/rules"
      initialValues={{ rules }}
      getSchema={() => rulesSchema}
      createSaveThunk={(values, options) =>
        editProfile({ rules: trimLines(values.rules) }, options)
      }
      renderFields={props => <RulesFields {...props} />}
    />
  );
}
