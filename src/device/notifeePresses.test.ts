import notifee, { EventType, type Notification } from '@notifee/react-native';
import {
  createFakeLifecycle,
  type FakeLifecycle,
} from '../../dev/standIns/fakeLifecycle';
import type { NotificationRoute } from '../services/Notifier';
import {
  createPressSource,
  encodePressData,
  type PressSource,
} from './notifeePresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const mockNotifee = jest.mocked(notifee);
const ROUTE: NotificationRoute = { name: 'Milestone', days: 7 };

let lifecycle: FakeLifecycle;
let pressSource: PressSource;

function createNotification(fireAt = '2027-01-10T21:00Z'): Notification {
  return { id: 'reminder', data: encodePressData(ROUTE, new Date(fireAt)) };
}

async function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  notification: Notification = createNotification(),
  type: EventType = EventType.PRESS,
): Promise<void> {
  const [observer] = mockNotifee[source].mock.lastCall!;
  await observer({ type, detail: { notification } });
}

/** As on Android, the first read returns the notification and removes it. */
function setInitialNotification(): void {
  mockNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: createNotification(),
    pressAction: { id: 'default' },
  });
}

function startRuntime(): void {
  lifecycle = createFakeLifecycle();
  pressSource = createPressSource(lifecycle);
}

/** Subscribes and returns the array that collects the routes. */
async function collectRoutes(): Promise<NotificationRoute[]> {
  const routes: NotificationRoute[] = [];
  pressSource.subscribe(route => routes.push(route));
  await jest.advanceTimersByTimeAsync(0);
  return routes;
}

beforeEach(() => {
  mockNotifee.getInitialNotification.mockReset().mockResolvedValue(null);
  startRuntime();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'delivers the route of a press from %s',
  async source => {
    const routes = await collectRoutes();

    await emitEvent(source);

    expect(routes).toEqual([ROUTE]);
  },
);

it('delivers the press that launched the app', async () => {
  setInitialNotification();

  expect(await collectRoutes()).toEqual([ROUTE]);
});

it('delivers a press from before the subscription', async () => {
  await emitEvent('onBackgroundEvent');

  expect(await collectRoutes()).toEqual([ROUTE]);
});

it('delivers a press once when it is an event and the initial notification', async () => {
  setInitialNotification();
  await emitEvent('onBackgroundEvent');

  expect(await collectRoutes()).toEqual([ROUTE]);
});

it('does not repeat a delivered press for a second subscription', async () => {
  await collectRoutes();
  setInitialNotification();
  await emitEvent('onForegroundEvent');

  expect(await collectRoutes()).toEqual([]);
});

it('delivers the press of an id that was scheduled again', async () => {
  const routes = await collectRoutes();

  await emitEvent('onForegroundEvent');
  await emitEvent('onForegroundEvent', createNotification('2027-02-01T09:00Z'));

  expect(routes).toHaveLength(2);
});

it('ignores a delivery', async () => {
  const routes = await collectRoutes();

  await emitEvent(
    'onForegroundEvent',
    createNotification(),
    EventType.DELIVERED,
  );

  expect(routes).toEqual([]);
});

describe('after a runtime restart', () => {
  it('does not repeat a press from before the app was last left', async () => {
    await collectRoutes();
    setInitialNotification();
    await emitEvent('onForegroundEvent');
    lifecycle.setState('background');

    startRuntime();

    expect(await collectRoutes()).toEqual([]);
  });

  it('delivers the press that brought the app back', async () => {
    await collectRoutes();
    lifecycle.setState('background');
    setInitialNotification();
    await emitEvent('onBackgroundEvent');
    lifecycle.setState('active');

    startRuntime();

    expect(await collectRoutes()).toEqual([ROUTE]);
  });
});
