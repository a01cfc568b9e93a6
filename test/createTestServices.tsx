import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { encodeState } from '../dev/sampleData/builders';
import {
  createFakeServices,
  type FakeServices,
} from '../dev/standIns/createFakeServices';
import type { DateTimePickerProps } from '../src/services/DateTimePicker';
import type { LocaleSettings } from '../src/services/DeviceLocale';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import type { PersistedState } from '../src/store/persistedState';
import { createRowDatabase } from '../src/store/persistence/rowDatabase';
import { decodeState } from '../src/store/persistence/stateRows';
import { loadSavedData } from '../src/store/thunks/storage';
import { createMemoryStorage } from './memoryStorage';

export interface TestServices extends FakeServices {
  /** The raw content of storage. */
  rows: Map<string, string>;
  /** Returns what a launch would read from storage, whatever faults are switched on. */
  readStoredState(): Promise<PersistedState>;
}

interface TestServicesOptions {
  locale?: Partial<LocaleSettings>;
  fontScale?: number;
}

function TestDateTimePicker({
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Date and time picker"
      onChangeText={text => {
        onChange(new Date(text));
        onClose();
      }}
    />
  );
}

/** Creates a phone whose storage holds `state`, or a fresh install without it. The clock is Jest's. */
export function createTestServices(
  state?: PersistedState,
  { locale, fontScale = 1 }: TestServicesOptions = {},
): TestServices {
  const rows = new Map(Object.entries(state ? encodeState(state) : {}));
  const storage = createMemoryStorage(rows);
  const services = createFakeServices({
    clock: { now: () => new Date() },
    storage,
    DateTimePicker: TestDateTimePicker,
    localeSettings: {
      languageTag: 'en-GB',
      regionCode: 'US',
      uses24HourClock: true,
      ...locale,
    },
    fontScale,
  });
  services.billing.isSubscribed = state?.entitlement.isPro ?? false;
  return {
    ...services,
    rows,
    readStoredState: async () =>
      decodeState(await createRowDatabase(storage).readRows()),
  };
}

/** Starts the store without screens, and waits for the read and for its listeners' first work. */
export async function launchStore(
  services: TestServices,
  onWriteError: () => void = () => undefined,
): Promise<AppStore> {
  const store = createAppStore(services, onWriteError);
  await store.dispatch(loadSavedData());
  await jest.advanceTimersByTimeAsync(0);
  return store;
}
