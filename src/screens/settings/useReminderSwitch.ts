import { useNotificationPermissionRequest } from '../../hooks/useNotificationPermissionRequest';
import { useAppDispatch } from '../../store/hooks';
import { editProfile } from '../../store/thunks/profile';

/** Returns the change handler of a reminder switch. Switching on also asks for the permission. */
export function useReminderSwitch(
  field: 'nightlyReminderOn' | 'milestoneRemindersOn',
): (isOn: boolean) => Promise<void> {
  const dispatch = useAppDispatch();
  const requestPermission = useNotificationPermissionRequest();
  return async isOn => {
    const isSaved = await dispatch(editProfile({ [field]: isOn }));
    if (isSaved && isOn) {
      await requestPermission();
    }
  };
}
