import type {
  ExactTimingStatus,
  NotificationPermission,
  NotificationRoute,
  Notifier,
} from '../../src/services/Notifier';
import { createEventBuffer } from '../../src/utils/createEventBuffer';

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  route: NotificationRoute;
}

export interface FakeNotifier extends Notifier {
  permissionState: NotificationPermission;
  /** What the user answers when the permission is undetermined and requested. */
  promptAnswer: NotificationPermission;
  exactTimingStatus: ExactTimingStatus;
  settingsOpenCount: number;
  /** Pending notifications, earliest first. */
  getScheduled(): ScheduledNotification[];
  /** Notifications that were delivered and are neither pressed nor removed. */
  getDelivered(): ScheduledNotification[];
  /** Delivers each pending notification whose `fireAt` is not after `now`. */
  deliverDueNotifications(now: Date): void;
  /** Presses the notification `id`, delivering it first if it is pending. */
  fire(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const scheduled = new Map<string, ScheduledNotification>();
  const delivered = new Map<string, ScheduledNotification>();
  const pressBuffer = createEventBuffer<NotificationRoute>();

  function removeNotification(id: string): void {
    scheduled.delete(id);
    delivered.delete(id);
  }

  async function countSettingsOpen(): Promise<void> {
    notifier.settingsOpenCount += 1;
  }

  const notifier: FakeNotifier = {
    permissionState: 'granted',
    promptAnswer: 'granted',
    exactTimingStatus: 'unsupported',
    settingsOpenCount: 0,
    async schedule(id, fireAt, title, body, route) {
      if (notifier.permissionState === 'granted') {
        scheduled.set(id, { id, fireAt, title, body, route });
      }
    },
    cancel: async id => removeNotification(id),
    async cancelAll() {
      scheduled.clear();
      delivered.clear();
      pressBuffer.clear();
    },
    getScheduledIds: async () => [...scheduled.keys()],
    permission: async () => notifier.permissionState,
    async requestPermission() {
      if (notifier.permissionState === 'undetermined') {
        notifier.permissionState = notifier.promptAnswer;
      }
      return notifier.permissionState;
    },
    openPermissionSettings: countSettingsOpen,
    getExactTimingStatus: async () => notifier.exactTimingStatus,
    openExactTimingSettings: countSettingsOpen,
    subscribeToPress: pressBuffer.subscribe,
    getScheduled: () =>
      [...scheduled.values()].sort(
        (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
      ),
    getDelivered: () => [...delivered.values()],
    deliverDueNotifications(now) {
      for (const notification of notifier.getScheduled()) {
        if (notification.fireAt <= now) {
          scheduled.delete(notification.id);
          delivered.set(notification.id, notification);
        }
      }
    },
    fire(id) {
      const notification = delivered.get(id) ?? scheduled.get(id);
      if (notification === undefined) {
        throw new Error(`No pending or delivered notification has id "${id}"`);
      }
      removeNotification(id);
      pressBuffer.emit(notification.route);
    },
  };
  return notifier;
}
