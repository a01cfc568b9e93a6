import { createUrgeLogs, repeatItem } from '../../test/createUrgeLogs';
import {
  countResistedUrges,
  getDayPeriod,
  getMostFrequentDayPeriod,
  getMostFrequentUrgeType,
  getMostHelpfulAction,
} from './urgeInsights';

it('counts only the urges that were not acted on', () => {
  expect(countResistedUrges(createUrgeLogs([{}, { actedOn: true }, {}]))).toBe(
    2,
  );
});

it.each([
  [4, 'night'],
  [5, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [16, 'afternoon'],
  [17, 'evening'],
  [21, 'evening'],
  [22, 'night'],
])('assigns hour %i to the %s', (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected);
});

describe.each([
  ['getMostFrequentUrgeType', getMostFrequentUrgeType],
  ['getMostFrequentDayPeriod', getMostFrequentDayPeriod],
  ['getMostHelpfulAction', getMostHelpfulAction],
])('%s', (_name, getInsight) => {
  const createLog = (count: number) =>
    createUrgeLogs(repeatItem(count, { actionTaken: 'exercise' }));

  it('has no result for four urges', () => {
    expect(getInsight(createLog(4))).toBeUndefined();
  });

  it('has a result for five urges', () => {
    expect(getInsight(createLog(5))).toBeDefined();
  });
});

describe('the most frequent urge type', () => {
  it('ignores urges without a type', () => {
    const urgeLogs = createUrgeLogs([
      ...repeatItem(3, { urgeType: null }),
      { urgeType: 'photos' },
      { urgeType: 'photos' },
    ]);

    expect(getMostFrequentUrgeType(urgeLogs)).toEqual({
      value: 'photos',
      count: 2,
      isTied: false,
    });
  });

  it('is undefined when no urge has a type', () => {
    const urgeLogs = createUrgeLogs(repeatItem(5, { urgeType: null }));

    expect(getMostFrequentUrgeType(urgeLogs)).toBeUndefined();
  });

  it('is undefined when no type repeats', () => {
    const urgeLogs = createUrgeLogs([
      ...repeatItem(3, { urgeType: null }),
      { urgeType: 'photos' },
      { urgeType: 'visit' },
    ]);

    expect(getMostFrequentUrgeType(urgeLogs)).toBeUndefined();
  });

  it('reports a tie', () => {
    const urgeLogs = createUrgeLogs([
      ...repeatItem(3, { urgeType: 'visit' } as const),
      ...repeatItem(3, { urgeType: 'photos' } as const),
    ]);

    expect(getMostFrequentUrgeType(urgeLogs)).toEqual({
      value: 'photos',
      count: 3,
      isTied: true,
    });
  });
});

it('takes the day period from local time', () => {
  setTimeZone('Australia/Sydney');
  const urgeLogs = createUrgeLogs(
    repeatItem(5, { at: '2027-01-09T20:00:00.000Z' }),
  );

  expect(getMostFrequentDayPeriod(urgeLogs)?.value).toBe('morning');
});

describe('the most helpful action', () => {
  it('has the most urges not acted on, whatever was used most', () => {
    const urgeLogs = createUrgeLogs([
      ...repeatItem(4, { actionTaken: 'pretend', actedOn: true } as const),
      { actionTaken: 'pretend' },
      { actionTaken: 'exercise' },
      { actionTaken: 'exercise' },
      { actionTaken: 'exercise', actedOn: true },
    ]);

    expect(getMostHelpfulAction(urgeLogs)).toEqual({
      action: 'exercise',
      useCount: 3,
      resistedCount: 2,
    });
  });

  it('is the one with fewer uses in a tie', () => {
    const urgeLogs = createUrgeLogs([
      { actionTaken: 'exercise' },
      { actionTaken: 'exercise', actedOn: true },
      { actionTaken: 'reread' },
      {},
      {},
    ]);

    expect(getMostHelpfulAction(urgeLogs)?.action).toBe('reread');
  });

  it('is undefined when no action ended without reaching out', () => {
    const urgeLogs = createUrgeLogs([
      ...repeatItem(4, {}),
      { actionTaken: 'exercise', actedOn: true },
    ]);

    expect(getMostHelpfulAction(urgeLogs)).toBeUndefined();
  });
});
