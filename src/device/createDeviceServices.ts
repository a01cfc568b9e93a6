import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { BackHandler, Linking, useWindowDimensions } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { deviceControls } from './deviceControls';
import { deviceLocale } from './deviceLocale';
import { keychainPasscodeStore } from './keychainPasscodeStore';
import { createNotifeeNotifier } from './notifeeNotifier';
import { phoneDialer } from './phoneDialer';
import { createStoreBilling } from './storeBilling';
import { SystemDateTimePicker } from './SystemDateTimePicker';

const DATABASE_NAME = 'morrow';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createDeviceServices(): Services {
  const clock = { now: () => new Date() };
  return {
    appVersion: getVersion(),
    backButton: {
      subscribe(handler) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          handler,
        );
        return () => subscription.remove();
      },
    },
    billing: createStoreBilling(clock),
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock,
    DateTimePicker: SystemDateTimePicker,
    deviceControls,
    dialer: phoneDialer,
    lifecycle: appLifecycle,
    locale: deviceLocale,
    notifier: createNotifeeNotifier(appLifecycle),
    passcodeStore: keychainPasscodeStore,
    storage: createAsyncStorage(DATABASE_NAME),
    urlOpener: { openUrl: url => Linking.openURL(url) },
    useFontScale,
  };
}
