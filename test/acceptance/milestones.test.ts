import { act, screen } from '@testing-library/react-native';
import {
  createRuns,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import { SCENARIOS } from '../../dev/sampleData/scenarios';
import { getMilestone } from '../../src/content/milestones';
import { createLockedServices, enterPasscode } from '../appLock';
import { createTestServices, type TestServices } from '../createTestServices';
import {
  advanceTime,
  jumpToTime,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  setLifecycleState,
} from '../renderApp';

/** The milestone screen's heading, or null if that screen is not on top. */
function queryMilestone(title: string) {
  return screen.queryByRole('heading', { name: title });
}

/** Creates a phone whose 5-day run grew by `dayCount` days while the app was closed. */
function createServicesAfter(dayCount: number): TestServices {
  const services = createTestServices(createState());
  jest.setSystemTime(new Date(getDaysAgo(-dayCount)));
  return services;
}

describe('the announcement', () => {
  it('shows only the newest milestone reached while the app was closed', async () => {
    await launchApp(createServicesAfter(10));
    expect(queryMilestone('Two weeks')).toBeOnTheScreen();

    await press('Keep going');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('does not repeat after a relaunch', async () => {
    const services = createServicesAfter(2);
    await launchApp(services);

    await relaunchApp(services);

    expect(queryMilestone('One week')).toBeNull();
  });

  it('does not repeat when its write fails', async () => {
    const services = createServicesAfter(2);
    services.storage.isWriteFailing = true;
    await launchApp(services);

    await press('Keep going');
    await advanceTime(5000);

    expect(queryMilestone('One week')).toBeNull();
    expect(screen.queryByText(/We couldn't save that/)).toBeNull();
  });

  it('shows nothing for a back-dated start', async () => {
    await renderApp(createState({ startAt: getDaysAgo(20) }));

    expect(queryMilestone('Two weeks')).toBeNull();
  });

  it('comes 24 hours after the start across a daylight saving change', async () => {
    setTimeZone('America/New_York');
    jest.setSystemTime(new Date('2027-03-13T12:00'));
    await renderApp(createState({ startAt: getDaysAgo(0) }));
    await jumpToTime('2027-03-14T12:59:59');
    expect(queryMilestone('One day')).toBeNull();

    await advanceTime(1000);

    expect(queryMilestone('One day')).toBeOnTheScreen();
  });

  it('waits on another tab until Home is opened', async () => {
    await renderApp(createState());
    await press('Progress', 'tab');
    await jumpToTime(getDaysAgo(-2));
    expect(queryMilestone('One week')).toBeNull();

    await press('Home', 'tab');

    expect(queryMilestone('One week')).toBeOnTheScreen();
  });

  it('never covers an urge', async () => {
    await renderApp(createState());
    await press('I want to reach out');

    await jumpToTime(getDaysAgo(-2));

    expect(queryMilestone('One week')).toBeNull();
  });

  it('never covers the contact sheet', async () => {
    await renderApp(createState());
    await press('We were in touch');

    await jumpToTime(getDaysAgo(-2));
    await advanceTime(1000);

    expect(
      screen.getByRole('button', { name: 'Start a new count' }),
    ).toBeOnTheScreen();
  });

  it('waits until the app is in the foreground', async () => {
    const services = createServicesAfter(2);
    services.lifecycle.setState('background');
    await launchApp(services);
    expect(queryMilestone('One week')).toBeNull();

    await setLifecycleState(services, 'active');

    expect(queryMilestone('One week')).toBeOnTheScreen();
  });

  it('stays unacknowledged behind the app lock', async () => {
    const services = createLockedServices(createState());
    jest.setSystemTime(new Date(getDaysAgo(-2)));

    await launchApp(services);

    const { runs } = await services.readStoredState();
    expect(runs['run-0'].acknowledgedMilestoneDays).toBe(3);
  });

  it('follows the passcode', async () => {
    const services = createLockedServices(createState());
    jest.setSystemTime(new Date(getDaysAgo(-2)));
    await launchApp(services);

    await enterPasscode();

    expect(queryMilestone('One week')).toBeOnTheScreen();
  });

  it.each([false, true])(
    'does not follow a notification that opened it (write fails: %s)',
    async isWriteFailing => {
      const services = await renderApp(createState());
      await press('Progress', 'tab');
      await jumpToTime(getDaysAgo(-2));
      services.storage.isWriteFailing = isWriteFailing;
      await pressNotification(services, 7);
      await press('Keep going');

      await press('Home', 'tab');

      expect(queryMilestone('One week')).toBeNull();
    },
  );
});

async function pressNotification(
  { notifier }: TestServices,
  days: number,
): Promise<void> {
  await notifier.schedule('delivered', new Date(), '', '', {
    name: 'Milestone',
    days,
  });
  act(() => notifier.fire('delivered'));
  await advanceTime(300);
}

describe('the milestone screen', () => {
  it('does not claim a milestone that the current run has not reached', async () => {
    const services = await renderApp(createState());

    await pressNotification(services, 14);

    expect(screen.getByText('Still ahead in this count')).toBeOnTheScreen();
    const { runs } = await services.readStoredState();
    expect(runs['run-0'].acknowledgedMilestoneDays).toBe(3);
  });

  it('leads to the paywall, with a tag, at the free journal limit', async () => {
    const services = await renderApp(SCENARIOS['free-limits'](new Date()));
    await pressNotification(services, 14);
    expect(screen.getByText('Pro')).toBeOnTheScreen();

    await press('Write about today');

    expect(
      screen.getByRole('heading', { name: 'Morrow Pro' }),
    ).toBeOnTheScreen();
  });

  it('opens a new journal entry', async () => {
    await launchApp(createServicesAfter(2));

    await press('Write about today');

    expect(screen.getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  async function openTimeline(startDaysAgo: number[]): Promise<void> {
    const runs = createRuns(startDaysAgo.map(days => getDaysAgo(days)));
    await renderApp(createState({ runs }));
    await press('Progress', 'tab');
    await press(/^Milestones/);
  }

  it.each([
    ['a reached', 'Reached 8 January'],
    ['the next', 'In 1 day 23 h'],
    ['a future', '5 January 2028'],
  ])('dates %s milestone', async (_status, expected) => {
    await openTimeline([5]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('marks the milestones that only an earlier run reached', async () => {
    await openTimeline([10, 2]);

    expect(screen.getAllByRole('button', { name: /Reached before/ })).toEqual([
      screen.getByRole('button', { name: /Three days/ }),
      screen.getByRole('button', { name: /One week/ }),
    ]);
  });

  it('opens the note of a reached milestone', async () => {
    await openTimeline([5]);

    await press(/One day/);

    expect(screen.getByText(getMilestone(1).note)).toBeOnTheScreen();
  });
});
