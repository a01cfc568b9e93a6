import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createState } from '../../dev/sampleData/builders';
import { enterPasscode, leaveAndReturn, renderLockedApp } from '../appLock';
import type { TestServices } from '../createTestServices';
import { advanceTime, press, renderApp, setLifecycleState } from '../renderApp';

async function startCountingBreaths(
  state = createState(),
): Promise<TestServices> {
  const services = await renderApp(state);
  await press('I want to reach out');
  await press('Breathe with me first');
  return services;
}

async function chooseExercise(title: string): Promise<void> {
  await renderApp(createState());
  await press('I want to reach out');
  await press('Text or call them');
  await press('Breathe');
  await press(new RegExp(`^${title}`));
}

/** Advances one second at a time, since the player schedules each tick after it renders. */
async function advanceSeconds(seconds: number): Promise<void> {
  for (let index = 0; index < seconds; index += 1) {
    await advanceTime(1000);
  }
}

describe('exercises', () => {
  it('starts counting breaths in one tap from the urge screen', async () => {
    await startCountingBreaths();

    expect(
      screen.getByRole('heading', { name: 'Breathe in' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Breath 1 of 10 · 1:40 left')).toBeOnTheScreen();
  });

  it('opens a chosen exercise on its instruction and caution', async () => {
    await chooseExercise('Humming breath');

    expect(screen.getByText(/then hum one low note/)).toBeOnTheScreen();
    expect(screen.getByText(/can be overheard/)).toBeOnTheScreen();
  });

  it.each([
    ['Counting breaths', 4, 'Breathe out'],
    ['Box breathing', 4, 'Hold'],
    ['Humming breath', 4, 'Hum'],
    ['Tense and let go', 5, 'Let go'],
  ])('moves "%s" after %d seconds to "%s"', async (title, seconds, label) => {
    await chooseExercise(title);
    await press('Start');

    await advanceSeconds(seconds);

    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
  });

  it('resumes where it was paused', async () => {
    await startCountingBreaths();
    await advanceSeconds(2);
    await press('Pause');
    await advanceTime(60_000);

    await press('Resume');

    expect(screen.getByText('Breath 1 of 10 · 1:38 left')).toBeOnTheScreen();
  });

  it('pauses in the background', async () => {
    const services = await startCountingBreaths();

    await setLifecycleState(services, 'background');
    await advanceTime(60_000);
    await setLifecycleState(services, 'active');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.getByText(/1:40 left/)).toBeOnTheScreen();
  });

  it('returns to the urge with its type kept on Stop', async () => {
    await chooseExercise('Box breathing');
    await press('Start');

    await press('Stop');

    expect(screen.getByText('Put it in the pretend chat')).toBeOnTheScreen();
  });

  it('offers Done after the last round', async () => {
    await startCountingBreaths();

    await advanceTime(100_000);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('restarts from the first round on "Go again"', async () => {
    await startCountingBreaths();
    await advanceTime(100_000);

    await press('Go again');

    expect(screen.getByText('Breath 1 of 10 · 1:40 left')).toBeOnTheScreen();
  });

  it('announces a new phase to screen readers', async () => {
    await startCountingBreaths();

    await advanceSeconds(4);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Breathe out',
    );
  });

  it('announces nothing under the app lock', async () => {
    const services = await renderLockedApp();
    await enterPasscode();
    await press('I want to reach out');
    await press('Breathe with me first');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await leaveAndReturn(services);
    await advanceSeconds(4);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('keeps the screen awake while it runs', async () => {
    const { deviceControls } = await startCountingBreaths();

    expect(deviceControls.isKeptAwake).toBe(true);
  });

  it.each(['Pause', 'Stop', 'Close'])(
    'lets the screen sleep after %s',
    async buttonName => {
      const { deviceControls } = await startCountingBreaths();

      await press(buttonName);

      expect(deviceControls.isKeptAwake).toBe(false);
    },
  );

  it('plays one haptic cue at the start of each phase', async () => {
    const { deviceControls } = await startCountingBreaths();

    await advanceSeconds(10);

    expect(deviceControls.hapticCueCount).toBe(3);
  });

  it('plays no haptic cue while muted', async () => {
    const { deviceControls } = await startCountingBreaths(
      createState({ preferences: { hapticsOn: false, appLockOn: false } }),
    );

    await advanceSeconds(10);

    expect(deviceControls.hapticCueCount).toBe(0);
  });

  it('stores the mute setting', async () => {
    const services = await startCountingBreaths();

    await press('Vibration', 'switch');

    expect((await services.readStoredState()).preferences.hapticsOn).toBe(
      false,
    );
  });
});
