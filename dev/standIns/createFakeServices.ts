import type { Clock } from '../../src/services/Clock';
import type { LocaleSettings } from '../../src/services/DeviceLocale';
import type { Services } from '../../src/services/Services';
import type { Storage } from '../../src/services/Storage';
import { createFakeBilling } from '../../test/fakeBilling';
import { createFakeBackButton } from './fakeBackButton';
import { createFakeDeviceControls } from './fakeDeviceControls';
import { createFakeDialer } from './fakeDialer';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePasscodeStore } from './fakePasscodeStore';
import { createFaultyStorage } from './faultyStorage';

interface FakeServicesOptions {
  clock: Clock;
  storage: Storage;
  DateTimePicker: Services['DateTimePicker'];
  localeSettings: LocaleSettings;
  fontScale: number;
}

/** The stand-ins that the preview and the tests share. Each exposes its settings and what it recorded. */
export function createFakeServices({
  clock,
  storage,
  DateTimePicker,
  localeSettings,
  fontScale,
}: FakeServicesOptions) {
  const copiedTexts: string[] = [];
  const openedUrls: string[] = [];
  return {
    appVersion: '1.0.0',
    backButton: createFakeBackButton(),
    billing: createFakeBilling(clock),
    clipboard: {
      copiedTexts,
      copyText(text: string) {
        copiedTexts.push(text);
      },
    },
    clock,
    DateTimePicker,
    deviceControls: createFakeDeviceControls(),
    dialer: createFakeDialer(),
    lifecycle: createFakeLifecycle(),
    locale: { getSettings: () => localeSettings },
    notifier: createFakeNotifier(),
    passcodeStore: createFakePasscodeStore(),
    storage: createFaultyStorage(storage),
    urlOpener: {
      openedUrls,
      async openUrl(url: string) {
        openedUrls.push(url);
      },
    },
    useFontScale: () => fontScale,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
