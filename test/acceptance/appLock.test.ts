import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { SAMPLE_PASSCODE } from '../../dev/sampleData/appLock';
import { createState } from '../../dev/sampleData/builders';
import { showToast } from '../../src/components/Toast';
import {
  createLockedServices,
  enterPasscode,
  isLockScreenShown,
  leaveAndReturn,
  renderLockedApp,
  WRONG_PASSCODE,
} from '../appLock';
import {
  advanceTime,
  launchApp,
  press,
  pressBackButton,
  renderApp,
  setLifecycleState,
  typeText,
} from '../renderApp';

describe('locking', () => {
  it('hides the content at launch', async () => {
    await renderLockedApp();

    expect(isLockScreenShown()).toBe(true);
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('hides the content before the Keychain has answered', async () => {
    const services = createLockedServices();
    services.passcodeStore.readRecord = () => new Promise(() => undefined);

    await launchApp(services);

    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('locks on going to the background', async () => {
    const services = await renderLockedApp();
    await enterPasscode();

    await setLifecycleState(services, 'background');

    expect(isLockScreenShown()).toBe(true);
  });

  it('stays unlocked while inactive', async () => {
    const services = await renderLockedApp();
    await enterPasscode();

    await setLifecycleState(services, 'inactive');

    expect(isLockScreenShown()).toBe(false);
  });

  it('never locks without a passcode', async () => {
    const services = await renderApp(createState());

    await leaveAndReturn(services);

    expect(isLockScreenShown()).toBe(false);
  });

  it('dismisses the keyboard', async () => {
    const services = await renderLockedApp();
    await enterPasscode();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await setLifecycleState(services, 'background');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides a toast that was showing', async () => {
    const services = await renderLockedApp();
    await enterPasscode();
    act(() => showToast('Check saved'));

    await leaveAndReturn(services);

    expect(screen.queryByText('Check saved')).toBeNull();
  });
});

describe('unlocking', () => {
  it('shows the content after the correct passcode', async () => {
    await renderLockedApp();

    await enterPasscode();

    expect(screen.getByRole('timer')).toBeVisible();
  });

  it('stays locked after a wrong passcode', async () => {
    await renderLockedApp();

    await enterPasscode(WRONG_PASSCODE);

    expect(screen.getByText('Wrong passcode')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('lets a mistyped digit be deleted', async () => {
    await renderLockedApp();
    await enterPasscode('9');

    await press('Delete last digit');
    await enterPasscode();

    expect(isLockScreenShown()).toBe(false);
  });

  it('ignores digits that are typed during the verification', async () => {
    await renderLockedApp();

    await enterPasscode(`${WRONG_PASSCODE}22`);

    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });

  it('discards typed digits in the background', async () => {
    const services = await renderLockedApp();
    await enterPasscode(SAMPLE_PASSCODE.slice(0, 5));

    await leaveAndReturn(services);

    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  });

  it('stays locked if the app goes to the background during the verification', async () => {
    const services = await renderLockedApp();
    services.passcodeStore.writeRecord = () =>
      new Promise(resolve => setTimeout(resolve, 100));
    await enterPasscode();

    await leaveAndReturn(services);
    await advanceTime(1000);

    expect(isLockScreenShown()).toBe(true);
  });

  it('returns to an open sheet with its typed text', async () => {
    const services = await renderLockedApp();
    await enterPasscode();
    await press('We were in touch');
    await typeText('What happened?', 'They called.');
    await leaveAndReturn(services);

    await enterPasscode();

    expect(screen.getByDisplayValue('They called.')).toBeOnTheScreen();
  });
});

describe('the lock screen', () => {
  it('shows only the keypad and neutral words', async () => {
    await renderLockedApp();

    const texts = screen.getAllByText(/\D/).map(text => text.props.children);

    expect(texts).toEqual([
      'Enter your passcode',
      'Emergency',
      'Forgot passcode?',
    ]);
  });

  it('lets a helpline be called', async () => {
    const services = await renderLockedApp();
    await press('Emergency');

    await press(/Call.*911/);

    expect(services.dialer.calledNumbers).toEqual(['911']);
  });

  it('has no link to the safety plan among the helplines', async () => {
    await renderLockedApp();

    await press('Emergency');

    expect(
      screen.getByRole('heading', { name: 'Helplines' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/safety plan/i)).toBeNull();
  });

  it('closes the helplines in the background', async () => {
    const services = await renderLockedApp();
    await press('Emergency');

    await leaveAndReturn(services);

    expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
  });
});

describe('Android Back while locked', () => {
  it('leaves the app', async () => {
    const services = await renderLockedApp();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();

    const isConsumed = services.backButton.press();

    expect(isConsumed).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('returns from the helplines to the keypad', async () => {
    const services = await renderLockedApp();
    await press('Emergency');

    await pressBackButton(services);

    expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
  });

  it('does not close a sheet beneath the lock', async () => {
    const services = await renderLockedApp();
    await enterPasscode();
    await press('We were in touch');
    await leaveAndReturn(services);

    await pressBackButton(services);
    await enterPasscode();

    expect(screen.getByLabelText('What happened?')).toBeOnTheScreen();
  });
});
