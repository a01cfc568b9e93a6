import { screen } from '@testing-library/react-native';
import {
  enterPasscode,
  isLockScreenShown,
  leaveAndReturn,
  renderLockedApp,
  WRONG_PASSCODE,
} from '../appLock';
import { advanceTime, jumpToTime, relaunchApp } from '../renderApp';

async function enterWrongPasscodes(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) {
    await enterPasscode(WRONG_PASSCODE);
  }
}

describe('the delay after wrong attempts', () => {
  it('does not start after four', async () => {
    await renderLockedApp();
    await enterWrongPasscodes(4);

    await enterPasscode();

    expect(isLockScreenShown()).toBe(false);
  });

  it('disables the keypad after five', async () => {
    await renderLockedApp();

    await enterWrongPasscodes(5);

    expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  it('leaves the helplines available', async () => {
    await renderLockedApp();

    await enterWrongPasscodes(5);

    expect(screen.getByRole('button', { name: 'Emergency' })).toBeEnabled();
  });

  it('grows with the next wrong attempt', async () => {
    await renderLockedApp();
    await enterWrongPasscodes(5);
    await advanceTime(30_000);

    await enterWrongPasscodes(1);

    expect(screen.getByText('Try again in 1:00')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const services = await renderLockedApp();
    await enterWrongPasscodes(5);
    await advanceTime(10_000);

    await relaunchApp(services);

    expect(screen.getByText('Try again in 0:20')).toBeOnTheScreen();
  });

  it('starts counting anew after the correct passcode', async () => {
    const services = await renderLockedApp();
    await enterWrongPasscodes(4);
    await enterPasscode();
    await leaveAndReturn(services);

    await enterWrongPasscodes(4);

    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });

  it('ends after one full delay when the clock is set back a year', async () => {
    await renderLockedApp();
    await enterWrongPasscodes(5);

    await jumpToTime('2026-01-10T20:00:00Z');
    await advanceTime(0);
    await advanceTime(30_000);
    await enterPasscode();

    expect(isLockScreenShown()).toBe(false);
  });

  it('ends after one full delay when the clock was set back between launches', async () => {
    const services = await renderLockedApp();
    await enterWrongPasscodes(5);
    jest.setSystemTime(new Date('2026-01-10T20:00:00Z'));
    await relaunchApp(services);

    await advanceTime(30_000);
    await enterPasscode();

    expect(isLockScreenShown()).toBe(false);
  });
});
