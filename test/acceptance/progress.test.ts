import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCollection,
  createState,
  getDaysAgo,
  type StateOptions,
} from '../../dev/sampleData/builders';
import { SCENARIOS } from '../../dev/sampleData/scenarios';
import type { UrgeLog } from '../../src/domain/records';
import { MINUTE_MS } from '../../src/domain/time';
import { createUrgeLogs, repeatItem } from '../createUrgeLogs';
import { jumpToTime, press, renderApp } from '../renderApp';

async function openProgress(options?: StateOptions) {
  const services = await renderApp(createState(options));
  await press('Progress', 'tab');
  return services;
}

function openWithUrges(overrides: Partial<UrgeLog>[]) {
  return openProgress({
    urgeLogs: createCollection(createUrgeLogs(overrides)),
  });
}

describe('the figures', () => {
  it('show days apart, urges not acted on and checks done', async () => {
    await renderApp(SCENARIOS['day-12'](new Date()));

    await press('Progress', 'tab');

    for (const label of [
      '12 days apart',
      '42 urges not acted on',
      '10 checks done',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('show zero days before the count starts', async () => {
    await openProgress({ startAt: getDaysAgo(-3) });

    expect(screen.getByLabelText('0 days apart')).toBeOnTheScreen();
    expect(screen.getByText('Starts 13 Jan')).toBeOnTheScreen();
  });

  it('advance while the tab is open', async () => {
    await openProgress();

    await jumpToTime(getDaysAgo(-1));

    expect(screen.getByLabelText('6 days apart')).toBeOnTheScreen();
  });
});

describe('an urge saved while the tab is not focused', () => {
  async function saveUrgeFromHome(): Promise<void> {
    await openProgress();
    await press('Home', 'tab');
    await press('I want to reach out');
    await press('Look at old photos');
    await press('Did not reach out');
  }

  it('is not counted yet', async () => {
    await saveUrgeFromHome();

    expect(
      screen.getByLabelText('0 urges not acted on', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('is counted on return', async () => {
    await saveUrgeFromHome();
    await press('Done');

    await press('Progress', 'tab');

    expect(screen.getByLabelText('1 urge not acted on')).toBeOnTheScreen();
  });
});

describe('leaving the tab and returning', () => {
  // A host element gets a new props object whenever its parent renders.
  function getTextProps(text: string): unknown {
    return screen.getByText(text).props;
  }

  it.each(['days apart', 'Urges each day', 'Badges'])(
    'does not render "%s" again after a minute without new data',
    async text => {
      await renderApp(SCENARIOS['day-12'](new Date()));
      await press('Progress', 'tab');
      const propsBefore = getTextProps(text);
      await press('Home', 'tab');
      await jumpToTime(new Date(Date.now() + MINUTE_MS));

      await press('Progress', 'tab');

      expect(getTextProps(text)).toBe(propsBefore);
    },
  );
});

it('opens past checks from the streak', async () => {
  await openProgress();

  await press(/0 nights in a row/);

  expect(
    screen.getByRole('heading', { name: 'Past checks' }),
  ).toBeOnTheScreen();
});

describe('the urge chart', () => {
  const openChart = () =>
    openWithUrges([
      { at: getDaysAgo(20) },
      { at: getDaysAgo(10) },
      { at: getDaysAgo(1) },
      { at: getDaysAgo(1), actedOn: true },
    ]);

  it('says how to fill it on the first day', async () => {
    await openProgress({ startAt: getDaysAgo(0) });

    expect(screen.getByText(/^When an urge comes, tap/)).toBeOnTheScreen();
  });

  it('has a text equivalent', async () => {
    await openChart();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      '3 urges in the last 14 days. 31 Dec 2026: 1 not acted on. Yesterday: 1 not acted on, 1 reached out.',
    );
  });

  it.each([
    ['7', /^2 urges in the last 7 days/],
    ['30', /^4 urges in the last 30 days/],
  ])('covers %s days when chosen', async (range, expected) => {
    await openChart();

    await press(range, 'radio');

    expect(screen.getByRole('img')).toHaveAccessibleName(expected);
  });

  it('shows the figures of a tapped bar', async () => {
    await openChart();
    const plot = screen.getByRole('img');
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 280 } } });

    fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 70 } });

    expect(screen.getByText('31 Dec 2026')).toBeOnTheScreen();
    expect(screen.getByText('1 not acted on')).toBeOnTheScreen();
  });

  it('steps to the previous day with a button', async () => {
    await openChart();

    await press('Previous day');

    expect(screen.getByText('1 not acted on, 1 reached out')).toBeOnTheScreen();
  });

  it('moves on at midnight', async () => {
    await openWithUrges([{}]);

    await jumpToTime('2027-01-11T00:00Z');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      /Yesterday: 1 not acted on/,
    );
  });
});

describe('What works for you', () => {
  it('waits for the fifth urge', async () => {
    await openWithUrges(repeatItem(4, {}));

    expect(screen.getByText(/You have logged 4 so far/)).toBeOnTheScreen();
  });

  it.each([
    'Your most common urge is “Look at old photos”: 3 of 5 urges.',
    'Urges came most often in the evening: 4 of 5 urges.',
    'After a calming exercise, you did not reach out 2 of 3 times.',
  ])('says: %s', async sentence => {
    await openWithUrges([
      { urgeType: 'photos', actionTaken: 'exercise' },
      { urgeType: 'photos', actionTaken: 'exercise' },
      { urgeType: 'photos', actionTaken: 'exercise', actedOn: true },
      { urgeType: null },
      { at: getDaysAgo(0.5) },
    ]);

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });
});

describe('badges', () => {
  it.each([
    'First wave. Let an urge pass without reaching out. Earned 10 Jan',
    'Anchored. Let 10 urges pass. 3 of 10',
    'First night. Do a nightly check. Not yet',
  ])('show: %s', async label => {
    await openWithUrges(repeatItem(3, {}));

    await press(/^Badges/);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});
