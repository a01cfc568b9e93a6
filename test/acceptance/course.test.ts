import { screen } from '@testing-library/react-native';
import { createState, SAMPLE_REASON } from '../../dev/sampleData/builders';
import { SESSIONS } from '../../src/content/sessions';
import {
  COMPLETED_AT,
  createCompletedSessions,
} from '../createCompletedSessions';
import { advanceSteps, openSession } from '../course';
import type { TestServices } from '../createTestServices';
import {
  advanceTime,
  press,
  pressBackButton,
  relaunchApp,
  renderApp,
  setLifecycleState,
} from '../renderApp';

function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('the next session', () => {
  it('is the first incomplete one, on Home', async () => {
    await renderApp(
      createState({ sessionProgress: createCompletedSessions([1, 3]) }),
    );

    await press(/Session 2 of 12/);

    expectHeading('Riding out an urge');
  });

  it('is not offered once the course is finished', async () => {
    const sessionProgress = createCompletedSessions(
      SESSIONS.map(({ id }) => id),
    );
    await renderApp(createState({ sessionProgress }));
    expect(screen.queryByText(/Session \d+ of 12/)).toBeNull();

    await press('Learn', 'tab');

    expectHeading('You finished the course');
  });
});

describe('the session player', () => {
  async function openFirstSession(): Promise<TestServices> {
    const services = await renderApp(createState());
    await press(/Session 1 of 12/);
    return services;
  }

  it("shows the user's own reason in the first session", async () => {
    await openFirstSession();

    await press('Next');

    expect(screen.getByText(`“${SAMPLE_REASON}”`)).toBeOnTheScreen();
  });

  it('shows the previous step on Back', async () => {
    await openFirstSession();
    await advanceSteps(2);

    await press('Back');

    expectHeading('Read your reason');
  });

  it("shows the previous step on Android's Back button", async () => {
    const services = await openFirstSession();
    await press('Next');

    await pressBackButton(services);

    expectHeading('What the distance is for');
  });

  it('returns from a link to the same step', async () => {
    await openFirstSession();
    await advanceSteps(4);
    await press('Open my safety plan');
    expectHeading('Safety plan');

    await press('Back');

    expectHeading('If you have ever been afraid of them');
  });

  it('opens the exercise that a link names', async () => {
    await renderApp(createState());
    await openSession(/Riding out an urge/);
    await advanceSteps(3);

    await press('Try counting breaths');

    expectHeading('Counting breaths');
  });

  it('stores no progress when closed early', async () => {
    const services = await openFirstSession();
    await press('Next');

    await press('Close');

    expect((await services.readStoredState()).sessionProgress).toEqual({});
  });

  it('offers the following session after completion and a relaunch', async () => {
    const services = await openFirstSession();
    await advanceSteps(6);
    await press('Mark complete');
    expect(screen.getByText('1 of 12 done')).toBeOnTheScreen();

    await relaunchApp(services);

    expect(screen.getByText(/Session 2 of 12/)).toBeOnTheScreen();
  });

  it('stays on the last step when the write fails', async () => {
    const services = await openFirstSession();
    await advanceSteps(6);
    services.storage.isWriteFailing = true;

    await press('Mark complete');

    expect(
      screen.getByRole('button', { name: 'Mark complete' }),
    ).toBeOnTheScreen();
  });

  it('keeps the first completion time when a session is reread', async () => {
    const services = await renderApp(
      createState({ sessionProgress: createCompletedSessions([2]) }),
    );
    await openSession(/Riding out an urge/);
    await advanceSteps(4);

    await press('Finish');

    const { sessionProgress } = await services.readStoredState();
    expect(sessionProgress[2].completedAt).toBe(COMPLETED_AT);
  });
});

describe('the session timer', () => {
  async function startTimer(): Promise<TestServices> {
    const services = await renderApp(
      createState({ sessionProgress: createCompletedSessions([1]) }),
    );
    await press(/Session 2 of 12/);
    await advanceSteps(2);
    await press('Start timer');
    return services;
  }

  it('counts down', async () => {
    await startTimer();

    await advanceTime(18_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:42');
  });

  it('pauses in the background', async () => {
    const services = await startTimer();
    await advanceTime(10_000);

    await setLifecycleState(services, 'background');
    await advanceTime(30_000);
    await setLifecycleState(services, 'active');

    expect(screen.getByRole('timer')).toHaveTextContent('0:50');
  });

  it('signals the end with one haptic cue', async () => {
    const services = await startTimer();

    await advanceTime(65_000);

    expect(screen.getByRole('timer', { name: 'Time is up' })).toBeOnTheScreen();
    expect(services.deviceControls.hapticCueCount).toBe(1);
  });

  it('keeps the screen awake only until the step is left', async () => {
    const services = await startTimer();
    expect(services.deviceControls.isKeptAwake).toBe(true);

    await press('Next');

    expect(services.deviceControls.isKeptAwake).toBe(false);
  });
});
