import { screen } from '@testing-library/react-native';
import {
  createCollection,
  createProEntitlement,
  createRuns,
  createState,
  getDaysAgo,
  type StateOptions,
} from '../../dev/sampleData/builders';
import { MINUTE_MS, DAY_MS } from '../../src/domain/time';
import { jumpToTime, press, renderApp, setLifecycleState } from '../renderApp';

interface LimitCase {
  name: string;
  listButton: RegExp;
  /** Creates data with one item that is `ageDays` old, and no older one. */
  createSlices(ageDays: number): StateOptions;
  itemText: string;
  hiddenText: string;
}

const MINUTE_IN_DAYS = MINUTE_MS / DAY_MS;
const WITHIN_LIMIT_DAYS = 30 - MINUTE_IN_DAYS;
const OVER_LIMIT_DAYS = 30 + MINUTE_IN_DAYS;

const LIMIT_CASES: LimitCase[] = [
  {
    name: 'an ended run',
    listButton: /^Your counts/,
    createSlices: ageDays => ({
      runs: createRuns([getDaysAgo(90), getDaysAgo(ageDays)]),
    }),
    itemText: 'Ended',
    hiddenText: '1 older count',
  },
  {
    name: 'a reached milestone',
    listButton: /^Milestones/,
    createSlices: ageDays => ({ startAt: getDaysAgo(ageDays + 1) }),
    itemText: 'One day',
    hiddenText: '1 older milestone',
  },
  {
    name: 'a milestone of an earlier run',
    listButton: /^Milestones/,
    createSlices: ageDays => ({
      runs: createRuns(
        // Only the first run lasts 14 days, and the current one has passed 7.
        [ageDays + 14, 29, 18, 8].map(days => getDaysAgo(days)),
      ),
    }),
    itemText: 'Reached before',
    hiddenText: '1 older milestone',
  },
  {
    name: 'a badge',
    listButton: /^Badges/,
    createSlices: ageDays => ({
      badges: createCollection([
        { id: 'urges-1', earnedAt: getDaysAgo(ageDays) },
      ]),
    }),
    itemText: 'First wave',
    hiddenText: '1 older badge',
  },
];

async function openList(listButton: RegExp, options: StateOptions) {
  const services = await renderApp(createState(options));
  await press('Progress', 'tab');
  await press(listButton);
  return services;
}

describe.each(LIMIT_CASES)(
  '$name',
  ({ listButton, createSlices, itemText, hiddenText }) => {
    const openWithPro = () =>
      openList(listButton, {
        ...createSlices(OVER_LIMIT_DAYS),
        entitlement: createProEntitlement(),
      });

    it('is visible without Pro for 30 days', async () => {
      await openList(listButton, createSlices(WITHIN_LIMIT_DAYS));

      expect(screen.getByText(itemText)).toBeOnTheScreen();
      expect(screen.queryByText(hiddenText)).toBeNull();
    });

    it('is hidden and counted without Pro after 30 days', async () => {
      await openList(listButton, createSlices(OVER_LIMIT_DAYS));

      expect(screen.queryByText(itemText)).toBeNull();
      expect(screen.getByText(hiddenText)).toBeOnTheScreen();
    });

    it('is hidden when it turns 30 days old with the list open', async () => {
      await openList(listButton, createSlices(WITHIN_LIMIT_DAYS));

      await jumpToTime(new Date(Date.now() + 2 * MINUTE_MS));

      expect(screen.getByText(hiddenText)).toBeOnTheScreen();
    });

    it('is visible with Pro after 30 days', async () => {
      await openWithPro();

      expect(screen.getByText(itemText)).toBeOnTheScreen();
    });

    it('is hidden again when Pro ends', async () => {
      const services = await openWithPro();
      services.billing.isSubscribed = false;

      await setLifecycleState(services, 'active');

      expect(screen.queryByText(itemText)).toBeNull();
    });

    it('is visible after a purchase from the hidden row', async () => {
      await openList(listButton, createSlices(OVER_LIMIT_DAYS));
      await press(new RegExp(hiddenText));

      await press('Start free trial');

      expect(screen.getByText(itemText)).toBeOnTheScreen();
    });
  },
);

describe('without Pro', () => {
  const createOldRuns = () => ({
    runs: createRuns([getDaysAgo(400), getDaysAgo(150)]),
  });

  it('shows the current run at any age', async () => {
    await openList(/^Your counts/, createOldRuns());

    expect(screen.getByText('150 days')).toBeOnTheScreen();
  });

  it('includes hidden runs in the totals', async () => {
    await openList(/^Your counts/, createOldRuns());

    expect(screen.getByLabelText('250 days in your longest')).toBeOnTheScreen();
    expect(screen.getByLabelText('400 days in all')).toBeOnTheScreen();
  });

  it('shows the next milestone when all reached ones are hidden', async () => {
    await openList(/^Milestones/, createOldRuns());

    expect(screen.getByText('Six months')).toBeOnTheScreen();
  });

  it('includes hidden badges in the total', async () => {
    const badges = createCollection([
      { id: 'urges-1', earnedAt: getDaysAgo(90) },
    ]);

    await openList(/^Badges/, { badges });

    expect(screen.getByText('1 of 12 earned')).toBeOnTheScreen();
  });
});
