import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { NotificationRoute } from '../services/Notifier';
import {
  createEventBuffer,
  type EventBuffer,
} from '../utils/createEventBuffer';

export type PressSource = Omit<EventBuffer<NotificationRoute>, 'emit'>;

/** Returns the `data` from which a press recovers `route`. */
export function encodePressData(
  route: NotificationRoute,
  fireAt: Date,
): Notification['data'] {
  return { route: JSON.stringify(route), fireAt: fireAt.toISOString() };
}

/** Merges Notifee's three ways of reporting a press into one source that reports each press once. */
export function createPressSource(lifecycle: AppLifecycle): PressSource {
  const pressBuffer = createEventBuffer<NotificationRoute>();
  // One press can arrive both as an event and as the initial notification.
  const handledPressKeys = new Set<string>();

  function handlePress({ id, data }: Notification = {}): void {
    // A later run reuses the milestone ids, so the key includes the time.
    const pressKey = `${id}/${data?.fireAt}`;
    if (typeof data?.route === 'string' && !handledPressKeys.has(pressKey)) {
      handledPressKeys.add(pressKey);
      pressBuffer.emit(JSON.parse(data.route));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  function consumeInitialNotification(): void {
    notifee.getInitialNotification().then(
      initial => handlePress(initial?.notification),
      // The app then opens on Home.
      () => undefined,
    );
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // On Android every press stays the initial notification until it is read, even across a
  // runtime restart, which empties handledPressKeys.
  lifecycle.subscribe(state => {
    if (state === 'background') {
      consumeInitialNotification();
    }
  });

  return {
    clear: pressBuffer.clear,
    subscribe(listener) {
      // Not read at creation: on Android a delivery starts the runtime long before a press opens the activity.
      consumeInitialNotification();
      return pressBuffer.subscribe(listener);
    },
  };
}
