import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import type { LifecycleState } from '../src/services/AppLifecycle';
import type { PersistedState } from '../src/store/persistedState';
import { createTestServices, type TestServices } from './createTestServices';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Long enough for a sheet's transition, which starts after the promises of a press have settled. */
const TRANSITION_MS = 300;

/** Runs timers for `milliseconds`, with the promises and renders that they cause. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Sets the clock without running the timers in between, then runs one tick. */
export async function jumpToTime(time: Date | string): Promise<void> {
  jest.setSystemTime(new Date(time).getTime() - 1000);
  await advanceTime(1000);
}

/** Launches the whole app, with its real navigation and store, on `services`. */
export async function launchApp(services: TestServices): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  await advanceTime(0);
}

/** Launches the app on a phone that holds `state`, or on a fresh install without it. */
export async function renderApp(state?: PersistedState): Promise<TestServices> {
  const services = createTestServices(state);
  await launchApp(services);
  return services;
}

export async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  await advanceTime(0);
  await launchApp(services);
}

export async function setLifecycleState(
  services: TestServices,
  state: LifecycleState,
): Promise<void> {
  act(() => services.lifecycle.setState(state));
  await advanceTime(0);
}

async function settleInteraction(): Promise<void> {
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
}

/** Presses the control with `role` and `name`, then waits for its save and its transition. */
export async function press(
  name: string | RegExp,
  role: string = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleInteraction();
}

/** Presses Android's Back button. Only the app's own handlers see it, not the navigator's. */
export async function pressBackButton(services: TestServices): Promise<void> {
  act(() => {
    services.backButton.press();
  });
  await settleInteraction();
}

/** Replaces the text of the field named `label`. */
export async function typeText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Opens the date field named `label` and picks `localTime`, such as "2027-01-05T20:00". */
export async function pickDate(
  label: string | RegExp,
  localTime: string,
): Promise<void> {
  await press(label);
  await typeText('Date and time picker', localTime);
}
