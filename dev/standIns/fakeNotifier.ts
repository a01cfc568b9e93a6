import type {
  ExactTimingStatus,
  NotificationPermission,
  NotificationRoute,
  Notifier,
} from '../../src/services/Notifier';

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
  /** Delivers the pending notification `id` and presses it. */
  fire(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const scheduled = new Map<string, ScheduledNotification>();
  let pressListener: ((route: NotificationRoute) => void) | undefined;
  let heldRoute: NotificationRoute | undefined;

  function deliverHeldRoute(): void {
    const route = heldRoute;
    if (route && pressListener) {
      heldRoute = undefined;
      pressListener(route);
    }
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
    async cancel(id) {
      scheduled.delete(id);
    },
    cancelAll: async () => scheduled.clear(),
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
    subscribeToPress(listener) {
      pressListener = listener;
      deliverHeldRoute();
      return () => {
        pressListener = undefined;
      };
    },
    getScheduled: () =>
      [...scheduled.values()].sort(
        (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
      ),
    fire(id) {
      heldRoute = scheduled.get(id)?.route;
      scheduled.delete(id);
      deliverHeldRoute();
    },
  };
  return notifier;
}
