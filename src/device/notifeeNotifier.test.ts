import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createFakeLifecycle } from '../../dev/standIns/fakeLifecycle';
import type { NotificationRoute, Notifier } from '../services/Notifier';
import { createNotifeeNotifier } from './notifeeNotifier';

jest.mock('@notifee/react-native', () => {
  const libraryMock = require('@notifee/react-native/jest-mock');
  // The library's mock omits this method.
  libraryMock.default.openAlarmPermissionSettings = jest.fn();
  return libraryMock;
});

const mockNotifee = jest.mocked(notifee);
const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = AuthorizationStatus;
const { DISABLED, ENABLED } = AndroidNotificationSetting;
const FIRE_AT = new Date('2027-01-10T21:00Z');
const NIGHT_ROUTE: NotificationRoute = { name: 'NightCheck' };
const MILESTONE_ROUTE: NotificationRoute = { name: 'Milestone', days: 7 };

function setPlatform(os: 'android' | 'ios', version: number = 34): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setSettings(
  authorizationStatus: AuthorizationStatus,
  alarm: AndroidNotificationSetting = ENABLED,
): void {
  const settings = {
    authorizationStatus,
    android: { alarm },
  } as NotificationSettings;
  mockNotifee.getNotificationSettings.mockResolvedValue(settings);
  mockNotifee.requestPermission.mockResolvedValue(settings);
}

/** Schedules a reminder and returns what Notifee received. */
async function scheduleReminder(route: NotificationRoute) {
  await notifier.schedule('reminder', FIRE_AT, 'Title', 'Body', route);
  const [notification, trigger] =
    mockNotifee.createTriggerNotification.mock.lastCall!;
  return { notification, trigger };
}

async function pressNotification(notification: Notification): Promise<void> {
  const [observer] = mockNotifee.onForegroundEvent.mock.lastCall!;
  await observer({ type: EventType.PRESS, detail: { notification } });
}

/** Subscribes and returns the array that collects the routes. */
async function collectRoutes(): Promise<NotificationRoute[]> {
  const routes: NotificationRoute[] = [];
  notifier.subscribeToPress(route => routes.push(route));
  await jest.advanceTimersByTimeAsync(0);
  return routes;
}

let notifier: Notifier;

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  setSettings(AUTHORIZED);
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  notifier = createNotifeeNotifier(createFakeLifecycle());
});

describe('schedule', () => {
  it('creates a notification that opens the app', async () => {
    const { notification } = await scheduleReminder(NIGHT_ROUTE);

    expect(notification).toMatchObject({
      id: 'reminder',
      title: 'Title',
      body: 'Body',
      android: { smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    });
  });

  it.each([
    [ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])(
    'creates a one-time trigger for alarm setting %i with alarm type %i',
    async (alarm, alarmType) => {
      setSettings(AUTHORIZED, alarm);

      const { trigger } = await scheduleReminder(NIGHT_ROUTE);

      expect(trigger).toEqual({
        type: TriggerType.TIMESTAMP,
        timestamp: FIRE_AT.getTime(),
        alarmManager: { type: alarmType },
      });
    },
  );

  it('gives the nightly reminder the default sound', async () => {
    const { notification } = await scheduleReminder(NIGHT_ROUTE);

    expect(notification.ios).toEqual({ sound: 'default' });
    expect(mockNotifee.createChannel.mock.lastCall?.[0]).toMatchObject({
      id: notification.android?.channelId,
      sound: 'default',
    });
  });

  it('gives a milestone no sound', async () => {
    const { notification } = await scheduleReminder(MILESTONE_ROUTE);

    expect(notification.ios).toStrictEqual({});
    expect(mockNotifee.createChannel.mock.lastCall?.[0]).toMatchObject({
      id: notification.android?.channelId,
      importance: AndroidImportance.LOW,
    });
  });

  it('does nothing without the permission', async () => {
    setSettings(DENIED);

    await notifier.schedule('reminder', FIRE_AT, 'Title', 'Body', NIGHT_ROUTE);

    expect(mockNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('pending and delivered notifications', () => {
  it('lists the ids of the triggers', async () => {
    expect(await notifier.getScheduledIds()).toEqual(['trigger1', 'trigger2']);
  });

  it('cancels one id, pending or delivered', async () => {
    await notifier.cancel('reminder');

    expect(mockNotifee.cancelNotification).toHaveBeenCalledWith('reminder');
  });

  it('cancels all, pending or delivered', async () => {
    await notifier.cancelAll();

    expect(mockNotifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('settings', () => {
  it.each([
    [NOT_DETERMINED, 'undetermined'],
    [DENIED, 'denied'],
    [AUTHORIZED, 'granted'],
    [PROVISIONAL, 'granted'],
  ])('maps authorization status %i to "%s"', async (status, expected) => {
    setSettings(status);

    expect(await notifier.permission()).toBe(expected);
    expect(await notifier.requestPermission()).toBe(expected);
  });

  it.each([
    ['android', 34, ENABLED, 'enabled'],
    ['android', 31, DISABLED, 'disabled'],
    ['android', 30, ENABLED, 'unsupported'],
    ['ios', 26, ENABLED, 'unsupported'],
  ] as const)(
    'on %s %i maps alarm setting %i to "%s"',
    async (os, version, alarm, expected) => {
      setPlatform(os, version);
      setSettings(AUTHORIZED, alarm);

      expect(await notifier.getExactTimingStatus()).toBe(expected);
    },
  );

  it('opens the notification settings on Android', async () => {
    await notifier.openPermissionSettings();

    expect(mockNotifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings on iOS", async () => {
    setPlatform('ios');

    await notifier.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the alarm settings', async () => {
    await notifier.openExactTimingSettings();

    expect(mockNotifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('presses', () => {
  it('delivers the route that was scheduled', async () => {
    const { notification } = await scheduleReminder(MILESTONE_ROUTE);
    const routes = await collectRoutes();

    await pressNotification(notification);

    expect(routes).toEqual([MILESTONE_ROUTE]);
  });

  it('discards a buffered press on cancelAll', async () => {
    const { notification } = await scheduleReminder(NIGHT_ROUTE);
    await pressNotification(notification);

    await notifier.cancelAll();

    expect(await collectRoutes()).toEqual([]);
  });
});
