import { createUrgeLogs } from '../../test/createUrgeLogs';
import { getDailyUrges, getUrgeTotal } from './dailyUrges';

/** Returns the totals of the three days that end on `lastDay`. All times are local. */
function getTotals(lastDay: string, urgeTimes: string[]): number[] {
  const urgeLogs = createUrgeLogs(
    urgeTimes.map(time => ({ at: new Date(time).toISOString() })),
  );
  return getDailyUrges(urgeLogs, new Date(lastDay), 3).map(getUrgeTotal);
}

it('splits a day by outcome', () => {
  const urgeLogs = createUrgeLogs([{}, {}, { actedOn: true }]);

  expect(getDailyUrges(urgeLogs, new Date(), 1)).toEqual([
    { startAt: '2027-01-10T00:00:00.000Z', resistedCount: 2, actedOnCount: 1 },
  ]);
});

it('divides days at local midnight', () => {
  setTimeZone('America/Los_Angeles');

  expect(
    getTotals('2027-01-10T12:00', ['2027-01-09T23:59:59', '2027-01-10T00:00']),
  ).toEqual([0, 1, 1]);
});

it('keeps all 25 hours of a daylight saving change in one day', () => {
  setTimeZone('America/New_York');

  expect(
    getTotals('2027-11-08T12:00', ['2027-11-07T00:00', '2027-11-07T23:59']),
  ).toEqual([0, 2, 0]);
});

it('omits urges outside the range', () => {
  expect(
    getTotals('2027-01-10T12:00', [
      '2027-01-07T23:59:59',
      '2027-01-08T00:00',
      '2027-01-11T00:00',
    ]),
  ).toEqual([1, 0, 0]);
});
