import type { ReactElement } from 'react';
import { reasonSchema } from '../../domain/setup';
import { trimText } from '../../domain/text';
import { useProfile } from '../../hooks/useCount';
import { editProfile } from '../../store/thunks/profile';
import { ReasonFields } from '../common/setup/ReasonFields';
import { SettingForm } from './SettingForm';

export function EditReasonScreen(): ReactElement {
  const { reason } = useProfile();
  return (
    <SettingForm
      title="Your reason"
      description="You see these words first whenever you want to reach out."
      draftKey="settings/reason"
      initialValues={{ reason }}
      getSchema={() => reasonSchema}
      createSaveThunk={(values, options) =>
        editProfile({ reason: trimText(values.reason) }, options)
      }
      renderFields={props => <ReasonFields {...props} />}
    />
  );
}
