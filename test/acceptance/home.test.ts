import { screen } from '@testing-library/react-native';
import {
  createRuns,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import * as counterModule from '../../src/screens/home/Counter';
import * as headerModule from '../../src/screens/home/HomeHeader';
import * as textModule from '../../src/components/ThemedText';
import {
  advanceTime,
  jumpToTime,
  press,
  renderApp,
  setLifecycleState,
} from '../renderApp';

afterEach(() => jest.restoreAllMocks());

describe('the counter', () => {
  it('is the only part that renders on a tick', async () => {
    const renderText = jest.spyOn(textModule, 'ThemedText');
    await renderApp(createState({ startAt: getDaysAgo(5.3) }));
    await advanceTime(5000);
    renderText.mockClear();

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([{ variant }]) => variant)).toEqual(
      screen
        .getByRole('timer')
        .findAllByType(textModule.ThemedText)
        .map(text => text.props.variant),
    );
  });

  it('stops in the background', async () => {
    const renderCounter = jest.spyOn(counterModule, 'Counter');
    const services = await renderApp(createState());
    await setLifecycleState(services, 'background');
    renderCounter.mockClear();

    await advanceTime(5000);

    expect(renderCounter).not.toHaveBeenCalled();
  });

  it('stops while another tab is in view', async () => {
    const renderCounter = jest.spyOn(counterModule, 'Counter');
    await renderApp(createState());
    await press('Settings', 'tab');
    renderCounter.mockClear();

    await advanceTime(5000);

    expect(renderCounter).not.toHaveBeenCalled();
  });

  it('is right at once on return from the background', async () => {
    const services = await renderApp(createState());
    await setLifecycleState(services, 'background');
    jest.setSystemTime(new Date('2027-01-11T23:30:00Z'));

    await setLifecycleState(services, 'active');

    expect(
      screen.getByRole('timer', { name: '6 days, 3 hours, 30 minutes' }),
    ).toBeOnTheScreen();
  });

  it('turns from a countdown into a count while Home is open', async () => {
    await renderApp(createState({ startAt: '2027-01-10T20:00:03.000Z' }));

    await advanceTime(5000);

    expect(screen.getByText('No contact with J')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'We were in touch' }),
    ).toBeOnTheScreen();
  });

  it('survives the clock being set back and forward without changing the run', async () => {
    const state = createState({
      startAt: '2027-01-10T12:00:00.000Z',
      profile: { milestoneRemindersOn: false },
    });
    const services = await renderApp(state);
    await jumpToTime('2027-01-09T12:00:00Z');
    expect(screen.getByRole('timer')).not.toHaveTextContent(/-/);

    await jumpToTime('2027-01-12T12:00:00Z');

    expect(
      screen.getByRole('timer', { includeHiddenElements: true }),
    ).toHaveTextContent(/^2 days/);
    expect((await services.readStoredState()).runs['run-0'].startAt).toBe(
      '2027-01-10T12:00:00.000Z',
    );
  });

  it('uses the singular for one day', async () => {
    await renderApp(createState({ startAt: getDaysAgo(1) }));

    expect(screen.getByRole('timer')).toHaveTextContent('1 day00h00m00s');
  });
});

describe('Home', () => {
  it('does not render again when an urge opens', async () => {
    const renderHeader = jest.spyOn(headerModule, 'HomeHeader');
    await renderApp(createState());
    renderHeader.mockClear();

    await press('I want to reach out');

    expect(renderHeader).not.toHaveBeenCalled();
  });
});

describe('the cards of Home', () => {
  it('show the days left to the goal and the next milestone', async () => {
    await renderApp(createState({ startAt: getDaysAgo(12.5) }));

    expect(screen.getByText('18 to go')).toBeOnTheScreen();
    expect(
      screen.getByText('Next milestone: two weeks, in 1 day 12 h'),
    ).toBeOnTheScreen();
  });

  it('show a reached goal while the count continues', async () => {
    await renderApp(createState({ startAt: getDaysAgo(31) }));

    expect(
      screen.getByText('You reached your goal of 30 days'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^31 days/);
  });

  it('show an open-ended count', async () => {
    await renderApp(createState({ profile: { goalDays: null } }));

    expect(screen.getByText('No end date')).toBeOnTheScreen();
  });

  it('show no next milestone after 365 days', async () => {
    await renderApp(createState({ startAt: getDaysAgo(365) }));

    expect(screen.queryByText(/Next milestone/)).toBeNull();
  });

  it("show the user's rules", async () => {
    await renderApp(createState({ profile: { rules: ['No driving past'] } }));

    expect(screen.getByText('No driving past')).toBeOnTheScreen();
  });

  it('drop the card about a contact after a day', async () => {
    await renderApp(
      createState({ runs: createRuns([getDaysAgo(10), getDaysAgo(1)]) }),
    );

    expect(screen.queryByText(/still happened/)).toBeNull();
  });
});
