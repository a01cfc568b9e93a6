import { screen } from '@testing-library/react-native';
import { SAMPLE_PASSCODE_RECORD } from '../../dev/sampleData/appLock';
import { createState } from '../../dev/sampleData/builders';
import { createInitialState } from '../../src/store/persistedState';
import {
  createLockedServices,
  enterPasscode,
  isLockScreenShown,
  leaveAndReturn,
  renderLockedApp,
} from '../appLock';
import { createTestServices } from '../createTestServices';
import { launchApp, press, relaunchApp, typeText } from '../renderApp';

const KEYCHAIN_ERROR = "We couldn't check your passcode";
const READ_ERROR = /We couldn't open your saved data/;

async function confirmDeletion(): Promise<void> {
  await press('Delete all data');
  await typeText('Type DELETE to confirm', 'delete');
  await press('Delete everything');
}

async function deleteDataFromLockScreen(): Promise<void> {
  await press('Forgot passcode?');
  await confirmDeletion();
}

describe('a Keychain error', () => {
  it('keeps the app locked', async () => {
    const services = createLockedServices();
    services.passcodeStore.isFailing = true;

    await launchApp(services);

    expect(screen.getByText(KEYCHAIN_ERROR)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('can be retried', async () => {
    const services = await renderLockedApp();
    services.passcodeStore.isFailing = true;
    await enterPasscode();
    services.passcodeStore.isFailing = false;

    await press('Try again');
    await enterPasscode();

    expect(screen.getByRole('timer')).toBeVisible();
  });

  it('does not affect a user who has no lock', async () => {
    const services = createTestServices(createState());
    services.passcodeStore.isFailing = true;

    await launchApp(services);

    expect(screen.getByRole('timer')).toBeVisible();
  });

  it('includes a passcode that is missing while the lock is on', async () => {
    const services = createLockedServices();
    services.passcodeStore.record = null;

    await launchApp(services);

    expect(screen.getByText(KEYCHAIN_ERROR)).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  it('shows its notice only after the passcode', async () => {
    const services = createLockedServices();
    services.storage.isReadFailing = true;
    await launchApp(services);
    expect(screen.queryByText(READ_ERROR)).toBeNull();

    await enterPasscode();

    expect(screen.getByText(READ_ERROR)).toBeOnTheScreen();
  });

  it('shows its notice at once when no passcode is stored', async () => {
    const services = createTestServices(createState());
    services.storage.isReadFailing = true;

    await launchApp(services);

    expect(screen.getByText(READ_ERROR)).toBeOnTheScreen();
  });

  it('stays locked when the Keychain also fails', async () => {
    const services = createLockedServices();
    services.storage.isReadFailing = true;
    services.passcodeStore.isFailing = true;

    await launchApp(services);

    expect(screen.getByText(KEYCHAIN_ERROR)).toBeOnTheScreen();
  });

  it('keeps the lock on after a successful retry', async () => {
    const services = createLockedServices();
    services.storage.isReadFailing = true;
    await launchApp(services);
    await enterPasscode();
    services.storage.isReadFailing = false;
    await press('Try again');

    await leaveAndReturn(services);

    expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
  });
});

describe('a passcode left by an earlier install', () => {
  it('is cleared after a successful, empty read', async () => {
    const services = createTestServices();
    services.passcodeStore.record = SAMPLE_PASSCODE_RECORD;

    await launchApp(services);

    expect(isLockScreenShown()).toBe(false);
    expect(services.passcodeStore.record).toBeNull();
  });

  it('is kept after a failed read', async () => {
    const services = createTestServices();
    services.passcodeStore.record = SAMPLE_PASSCODE_RECORD;
    services.storage.isReadFailing = true;

    await launchApp(services);

    expect(services.passcodeStore.record).toEqual(SAMPLE_PASSCODE_RECORD);
  });

  it('does not lock newer data if it could not be cleared', async () => {
    const services = createTestServices(createState());
    services.passcodeStore.record = SAMPLE_PASSCODE_RECORD;

    await launchApp(services);

    expect(isLockScreenShown()).toBe(false);
  });
});

describe('deleting all data', () => {
  it('is the way past a forgotten passcode', async () => {
    const services = await renderLockedApp();

    await deleteDataFromLockScreen();

    expect(
      screen.getByRole('button', { name: 'Start my count' }),
    ).toBeVisible();
    expect(services.rows.has('profile')).toBe(false);
    expect(services.passcodeStore.record).toBeNull();
  });

  it('clears the passcode from Settings too', async () => {
    const services = await renderLockedApp();
    await enterPasscode();
    await press('Settings', 'tab');

    await confirmDeletion();

    expect(services.passcodeStore.record).toBeNull();
  });

  it('clears the passcode after a failed read', async () => {
    const services = createLockedServices();
    services.storage.isReadFailing = true;
    await launchApp(services);

    await deleteDataFromLockScreen();

    expect(isLockScreenShown()).toBe(false);
    expect(services.passcodeStore.record).toBeNull();
  });

  it('keeps the lock and the passcode when it fails', async () => {
    const services = await renderLockedApp();
    services.storage.isWriteFailing = true;

    await deleteDataFromLockScreen();

    expect(screen.queryByRole('timer')).toBeNull();
    expect(services.passcodeStore.record).toEqual(SAMPLE_PASSCODE_RECORD);
  });

  it('ends the lock even while the Keychain fails', async () => {
    const services = await renderLockedApp();
    services.passcodeStore.isFailing = true;

    await deleteDataFromLockScreen();
    await relaunchApp(services);

    expect(isLockScreenShown()).toBe(false);
  });

  it('discards the screens beneath the lock, with any unsaved answers', async () => {
    const services = await renderLockedApp(createInitialState());
    await enterPasscode();
    await press('Start my count');
    await leaveAndReturn(services);

    await deleteDataFromLockScreen();

    expect(
      screen.getByRole('button', { name: 'Start my count' }),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});
