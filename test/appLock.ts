import { fireEvent, screen } from '@testing-library/react-native';
import {
  SAMPLE_PASSCODE,
  SAMPLE_PASSCODE_RECORD,
} from '../dev/sampleData/appLock';
import { createState } from '../dev/sampleData/builders';
import type { PersistedState } from '../src/store/persistedState';
import { createTestServices, type TestServices } from './createTestServices';
import { advanceTime, launchApp, setLifecycleState } from './renderApp';

export const WRONG_PASSCODE = '111111';

/** Creates a phone that holds `state` and has the lock on with SAMPLE_PASSCODE. */
export function createLockedServices(
  state: PersistedState = createState(),
): TestServices {
  const services = createTestServices({
    ...state,
    preferences: { ...state.preferences, appLockOn: true },
  });
  services.passcodeStore.record = SAMPLE_PASSCODE_RECORD;
  return services;
}

export async function renderLockedApp(
  state?: PersistedState,
): Promise<TestServices> {
  const services = createLockedServices(state);
  await launchApp(services);
  return services;
}

export async function enterPasscode(
  digits: string = SAMPLE_PASSCODE,
): Promise<void> {
  for (const digit of digits) {
    fireEvent.press(screen.getByRole('button', { name: digit }));
  }
  await advanceTime(0);
  await advanceTime(0);
}

export async function leaveAndReturn(services: TestServices): Promise<void> {
  await setLifecycleState(services, 'background');
  await setLifecycleState(services, 'active');
}

export function isLockScreenShown(): boolean {
  return screen.queryByRole('button', { name: 'Forgot passcode?' }) !== null;
}
