import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { showToast } from '../../components/Toast';
import { useAppLock } from '../../hooks/useAppLock';
import { useProfile } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestNotificationPermission } from '../../store/thunks/notifications';

/** Shows while a reminder is switched on but the phone does not allow notifications. */
export function ReminderBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const { runWithoutLocking } = useAppLock();
  const { nightlyReminderOn, milestoneRemindersOn } = useProfile();
  const permission = useAppSelector(state => state.notifications.permission);
  const canRequest = permission === 'undetermined';
  const isBlocked = canRequest || permission === 'denied';
  if (!isBlocked || !(nightlyReminderOn || milestoneRemindersOn)) {
    return null;
  }

  function requestPermission(): Promise<void> {
    return runWithoutLocking(() => dispatch(requestNotificationPermission()));
  }

  function openSettings(): Promise<void> {
    return notifier
      .openPermissionSettings()
      .catch(() =>
        showToast(
          "Open your phone's settings and allow notifications for Morrow.",
          'error',
        ),
      );
  }

  return (
    <Banner
      icon={BellOff}
      tone="warning"
      message="Reminders are off for Morrow"
      actionLabel={canRequest ? 'Turn on' : 'Open settings'}
      onPress={canRequest ? requestPermission : openSettings}
    />
  );
}
