import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';
import type {
  ExactTimingStatus,
  NotificationPermission,
  NotificationRoute,
  Notifier,
} from '../services/Notifier';
import { createPressSource, encodePressData } from './notifeePresses';

/** Android 12, from which exact alarms need a permission. */
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;
const SMALL_ICON_DRAWABLE = 'ic_notification';

/** Android fixes a channel's sound and importance when it is first created. */
const CHANNELS: Record<NotificationRoute['name'], AndroidChannel> = {
  NightCheck: {
    id: 'nightly',
    name: 'Nightly check',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  Milestone: {
    id: 'milestones',
    name: 'Milestones',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
};

function getPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

/** Notifee reports ENABLED also on systems that have no such permission. */
function getExactTimingStatus({
  android,
}: NotificationSettings): ExactTimingStatus {
  if (
    Platform.OS !== 'android' ||
    Platform.Version < EXACT_ALARM_PERMISSION_API_LEVEL
  ) {
    return 'unsupported';
  }
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? 'enabled'
    : 'disabled';
}

/** Without the permission, an exact alarm schedules nothing and reports no error. */
function getAlarmType(settings: NotificationSettings): AlarmType {
  return getExactTimingStatus(settings) === 'disabled'
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

function getPresentation({
  id: channelId,
  importance,
  sound,
}: AndroidChannel): Pick<Notification, 'android' | 'ios'> {
  return {
    android: {
      channelId,
      smallIcon: SMALL_ICON_DRAWABLE,
      pressAction: { id: 'default' },
      // Android 7 has no channels and reads these two instead.
      importance,
      defaults: [sound ? AndroidDefaults.ALL : AndroidDefaults.LIGHTS],
    },
    // Notifee rejects a `sound` property whose value is undefined.
    ios: sound ? { sound } : {},
  };
}

/** Call this while the bundle loads: Notifee needs the background handler before a headless task runs. */
export function createNotifeeNotifier(lifecycle: AppLifecycle): Notifier {
  const pressSource = createPressSource(lifecycle);

  return {
    async schedule(id, fireAt, title, body, route) {
      const settings = await notifee.getNotificationSettings();
      if (getPermission(settings) !== 'granted') {
        return;
      }
      const channel = CHANNELS[route.name];
      const data = encodePressData(route, fireAt);
      await notifee.createChannel(channel);
      await notifee.createTriggerNotification(
        { id, title, body, data, ...getPresentation(channel) },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt.getTime(),
          alarmManager: { type: getAlarmType(settings) },
        },
      );
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll() {
      pressSource.clear();
      return notifee.cancelAllNotifications();
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    permission: () => notifee.getNotificationSettings().then(getPermission),
    requestPermission: () =>
      notifee
        .requestPermission({ badge: false, carPlay: false })
        .then(getPermission),
    // Notifee's openNotificationSettings does nothing on iOS.
    openPermissionSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    getExactTimingStatus: () =>
      notifee.getNotificationSettings().then(getExactTimingStatus),
    openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPress: pressSource.subscribe,
  };
}
