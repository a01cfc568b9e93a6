import { createContext, useContext, type ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { BackButton } from './BackButton';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DeviceControls } from './DeviceControls';
import type { DeviceLocale } from './DeviceLocale';
import type { Dialer } from './Dialer';
import type { Notifier } from './Notifier';
import type { PasscodeStore } from './PasscodeStore';
import type { Storage } from './Storage';
import type { UrlOpener } from './UrlOpener';

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface Services {
  appVersion: string;
  backButton: BackButton;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceControls: DeviceControls;
  dialer: Dialer;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  notifier: Notifier;
  passcodeStore: PasscodeStore;
  storage: Storage;
  urlOpener: UrlOpener;
  /** Returns the system text size as a multiple of the default. */
  useFontScale(): number;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
