import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import {
  createLockedServices,
  enterPasscode,
  isLockScreenShown,
  leaveAndReturn,
  renderLockedApp,
} from '../appLock';
import type { TestServices } from '../createTestServices';
import { advanceTime, launchApp, press, setLifecycleState } from '../renderApp';

/** Starts a purchase whose sheet, as on Android, sends the app to the background. */
async function startPurchase(
  services: TestServices,
  durationMs: number,
): Promise<void> {
  services.billing.buy = () =>
    new Promise(resolve =>
      setTimeout(() => resolve({ outcome: 'cancelled' }), durationMs),
    );
  await enterPasscode();
  await press('Settings', 'tab');
  await press(/^Theme/);
  await press('Peony, light, Pro', 'radio');
  await press('Start free trial');
  await setLifecycleState(services, 'background');
}

describe('a purchase', () => {
  it('does not lock the app', async () => {
    const services = await renderLockedApp();
    await startPurchase(services, 10_000);

    await advanceTime(10_000);
    await setLifecycleState(services, 'active');
    await advanceTime(5000);

    expect(isLockScreenShown()).toBe(false);
  });

  it('no longer prevents locking once it has ended', async () => {
    const services = await renderLockedApp();
    await startPurchase(services, 10_000);
    await setLifecycleState(services, 'active');
    await advanceTime(15_000);

    await leaveAndReturn(services);

    expect(isLockScreenShown()).toBe(true);
  });

  it('locks the app if it ends while the user is in another app', async () => {
    const services = await renderLockedApp();
    await startPurchase(services, 10_000);

    await advanceTime(15_000);

    expect(isLockScreenShown()).toBe(true);
  });

  it('locks the app on return after more than three minutes away', async () => {
    const services = await renderLockedApp();
    await startPurchase(services, 60 * MINUTE_MS);
    await advanceTime(3 * MINUTE_MS + 1);

    await setLifecycleState(services, 'active');

    expect(isLockScreenShown()).toBe(true);
  });
});

describe('a permission request', () => {
  it('does not lock the app', async () => {
    const services = createLockedServices();
    services.notifier.permissionState = 'undetermined';
    const requestPermission = jest
      .spyOn(services.notifier, 'requestPermission')
      .mockReturnValue(new Promise(() => undefined));
    await launchApp(services);
    await enterPasscode();
    await press(/reminders/i);

    await leaveAndReturn(services);

    expect(requestPermission).toHaveBeenCalled();
    expect(isLockScreenShown()).toBe(false);
  });
});

describe('a tapped notification', () => {
  it('opens its screen only after the unlock', async () => {
    const services = await renderLockedApp();
    services.notifier.fire(services.notifier.getScheduled()[0].id);
    await advanceTime(1000);
    expect(
      screen.queryByText(/Did you keep/, { includeHiddenElements: true }),
    ).toBeNull();

    await enterPasscode();

    expect(screen.getByText(/Did you keep/)).toBeOnTheScreen();
  });
});
