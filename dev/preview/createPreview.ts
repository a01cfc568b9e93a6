import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PersistedState } from '../../src/store/persistedState';
import { encodeState } from '../sampleData/builders';
import { SCENARIOS, type ScenarioName } from '../sampleData/scenarios';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import {
  createFakeServices,
  type FakeServices,
} from '../standIns/createFakeServices';

export interface Preview {
  services: FakeServices;
  /** Moves the app's clock, as if the app returned to the foreground `milliseconds` later. */
  advanceClock(milliseconds: number): void;
}

declare global {
  interface Window {
    /** Lets browser tests drive the stand-ins. */
    preview: Preview;
    /** A browser test sets this to start from its own data instead of a scenario. */
    initialState?: PersistedState;
  }
}

const SETTINGS_KEY = 'morrow-preview-settings';

/** What a phone keeps across launches outside the app's storage. */
function getPhoneSettings(
  { notifier, billing, passcodeStore }: FakeServices,
  clockOffset: number,
) {
  return {
    clockOffset,
    notifier: { permissionState: notifier.permissionState },
    billing: {
      isSubscribed: billing.isSubscribed,
      isTrialUsed: billing.isTrialUsed,
    },
    passcodeStore: { record: passcodeStore.record },
  };
}

/** Creates the stand-ins. `scenario` and `now` in `query` replace the saved data and the clock. */
export async function createPreview(
  query: URLSearchParams,
  fontScale: number,
): Promise<Preview> {
  const scenarioName = query.get('scenario') as ScenarioName | 'fresh' | null;
  const savedJson =
    scenarioName === null ? localStorage.getItem(SETTINGS_KEY) : null;
  const savedSettings: ReturnType<typeof getPhoneSettings> | null = JSON.parse(
    savedJson ?? 'null',
  );
  const requestedTime = query.get('now');
  let clockOffset =
    requestedTime === null
      ? savedSettings?.clockOffset ?? 0
      : Date.parse(requestedTime) - Date.now();

  // In a browser, AsyncStorage keeps its rows in IndexedDB.
  const storage = createAsyncStorage('morrow');
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const services = createFakeServices({
    clock: { now: () => new Date(Date.now() + clockOffset) },
    storage,
    DateTimePicker: BrowserDateTimePicker,
    localeSettings: {
      languageTag: locale,
      regionCode: new Intl.Locale(locale).maximize().region ?? 'US',
      uses24HourClock: !hour12,
    },
    fontScale,
  });

  if (scenarioName !== null) {
    await storage.clear();
  }
  const state =
    scenarioName === 'fresh'
      ? window.initialState
      : scenarioName && SCENARIOS[scenarioName](services.clock.now());
  if (state) {
    await storage.setMany(encodeState(state));
    services.billing.isSubscribed = state.entitlement.isPro;
    services.billing.isTrialUsed = state.entitlement.trialUsed;
  } else {
    Object.assign(
      services.notifier,
      savedSettings?.notifier ?? { permissionState: 'undetermined' },
    );
    Object.assign(services.billing, savedSettings?.billing);
    Object.assign(services.passcodeStore, savedSettings?.passcodeStore);
  }
  services.storage.isReadFailing = scenarioName === 'read-failure';

  window.addEventListener('pagehide', () =>
    localStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify(getPhoneSettings(services, clockOffset)),
    ),
  );
  document.addEventListener('visibilitychange', () =>
    services.lifecycle.setState(document.hidden ? 'background' : 'active'),
  );
  document.addEventListener(
    'keyup',
    event => event.key === 'Escape' && services.backButton.press(),
  );

  return {
    services,
    advanceClock(milliseconds) {
      clockOffset += milliseconds;
      services.lifecycle.setState('active');
    },
  };
}
