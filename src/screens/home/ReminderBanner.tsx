import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { showToast } from '../../components/Toast';
import { useProfile } from '../../hooks/useCount';
import { useNotificationPermissionRequest } from '../../hooks/useNotificationPermissionRequest';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';

/** Shows while a reminder is switched on but the phone does not allow notifications. */
export function ReminderBanner(): ReactElement | null {
  const { notifier } = useServices();
  const requestPermission = useNotificationPermissionRequest();
  const { nightlyReminderOn, milestoneRemindersOn } = useProfile();
  const permission = useAppSelector(state => state.notifications.permission);
  const canRequest = permission === 'undetermined';
  const isBlocked = canRequest || permission === 'denied';
  if (!isBlocked || !(nightlyReminderOn || milestoneRemindersOn)) {
    return null;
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
