import { screen } from '@testing-library/react-native';
import { SAMPLE_PASSCODE_RECORD } from '../../dev/sampleData/appLock';
import { createState } from '../../dev/sampleData/builders';
import {
  enterPasscode,
  isLockScreenShown,
  leaveAndReturn,
  renderLockedApp,
  WRONG_PASSCODE,
} from '../appLock';
import type { TestServices } from '../createTestServices';
import { press, pressBackButton, relaunchApp, renderApp } from '../renderApp';

const NEW_PASSCODE = '975310';
const WRITE_ERROR = /We couldn't save that/;

async function openAppLock(): Promise<void> {
  await press('Settings', 'tab');
  await press(/^App lock/);
}

async function renderWithLockOff(): Promise<TestServices> {
  const services = await renderApp(createState());
  await openAppLock();
  return services;
}

async function renderWithLockOn(): Promise<TestServices> {
  const services = await renderLockedApp();
  await enterPasscode();
  await openAppLock();
  return services;
}

async function enterNewPasscodeTwice(): Promise<void> {
  await enterPasscode(NEW_PASSCODE);
  await enterPasscode(NEW_PASSCODE);
}

async function setUpLock(): Promise<void> {
  await press('Set a passcode');
  await enterNewPasscodeTwice();
}

describe('setting up the lock', () => {
  it('says beforehand what a forgotten passcode costs', async () => {
    await renderWithLockOff();

    expect(
      screen.getByText(/the only way back in is to delete all data/),
    ).toBeOnTheScreen();
  });

  it('shows On in Settings without locking at once', async () => {
    await renderWithLockOff();

    await setUpLock();
    await press('Back');

    expect(screen.getByRole('button', { name: /^App lock/ })).toHaveTextContent(
      /On$/,
    );
  });

  it('locks the next time that the app is left', async () => {
    const services = await renderWithLockOff();
    await setUpLock();

    await leaveAndReturn(services);

    expect(isLockScreenShown()).toBe(true);
  });

  it('keeps a lock that was set before onboarding across a restart', async () => {
    const services = await renderApp();
    await press('Could someone check this phone?');
    await press('Set an app lock');
    await setUpLock();

    await relaunchApp(services);

    expect(isLockScreenShown()).toBe(true);
    expect(services.passcodeStore.record?.passcode).toBe(NEW_PASSCODE);
  });

  it('starts again when the two entries differ', async () => {
    const services = await renderWithLockOff();
    await press('Set a passcode');

    await enterPasscode(NEW_PASSCODE);
    await enterPasscode(WRONG_PASSCODE);

    expect(
      screen.getByText("Those didn't match. Start again."),
    ).toBeOnTheScreen();
    expect(services.passcodeStore.record).toBeNull();
  });

  it('is cancelled by Android Back', async () => {
    const services = await renderWithLockOff();
    await press('Set a passcode');

    await pressBackButton(services);

    expect(
      screen.getByRole('button', { name: 'Set a passcode' }),
    ).toBeOnTheScreen();
  });

  it('reports a Keychain error and leaves the lock off', async () => {
    const services = await renderWithLockOff();
    services.passcodeStore.isFailing = true;

    await setUpLock();

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect((await services.readStoredState()).preferences.appLockOn).toBe(
      false,
    );
  });

  it('reports a failed write and leaves no passcode', async () => {
    const services = await renderWithLockOff();
    services.storage.isWriteFailing = true;

    await setUpLock();

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(services.passcodeStore.record).toBeNull();
  });
});

describe.each(['Change passcode', 'Turn off app lock'])('%s', rowTitle => {
  it('needs the current passcode, and counts a wrong attempt', async () => {
    const services = await renderWithLockOn();
    await press(rowTitle);

    await enterPasscode(WRONG_PASSCODE);

    expect(screen.getByText('Wrong passcode')).toBeOnTheScreen();
    expect(services.passcodeStore.record?.failedAttemptCount).toBe(1);
  });
});

describe('changing the passcode', () => {
  it('unlocks with the new passcode afterwards', async () => {
    const services = await renderWithLockOn();
    await press('Change passcode');
    await enterPasscode();
    await enterNewPasscodeTwice();
    await relaunchApp(services);

    await enterPasscode(NEW_PASSCODE);

    expect(isLockScreenShown()).toBe(false);
  });

  it('reports a Keychain error and keeps the old passcode', async () => {
    const services = await renderWithLockOn();
    await press('Change passcode');
    await enterPasscode();
    services.passcodeStore.isFailing = true;

    await enterNewPasscodeTwice();

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(services.passcodeStore.record).toEqual(SAMPLE_PASSCODE_RECORD);
  });
});

describe('turning off the lock', () => {
  it('clears the passcode and stops locking', async () => {
    const services = await renderWithLockOn();
    await press('Turn off app lock');

    await enterPasscode();
    await relaunchApp(services);

    expect(isLockScreenShown()).toBe(false);
    expect(services.passcodeStore.record).toBeNull();
  });

  it('keeps the lock and the passcode after a failed write', async () => {
    const services = await renderWithLockOn();
    await press('Turn off app lock');
    services.storage.isWriteFailing = true;

    await enterPasscode();
    await leaveAndReturn(services);

    expect(isLockScreenShown()).toBe(true);
    expect(services.passcodeStore.record).toEqual(SAMPLE_PASSCODE_RECORD);
  });
});
