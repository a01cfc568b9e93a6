import { createRuns, getDaysAgo } from '../../dev/sampleData/builders';
import { getRunTotals } from './runHistory';
import { DAY_MS } from './time';

function getTotals(startDaysAgo: number[]) {
  const runs = createRuns(startDaysAgo.map(days => getDaysAgo(days)));
  return getRunTotals(Object.values(runs), new Date());
}

it('keeps partial days in the total', () => {
  expect(getTotals([3, 1.5]).totalMs).toBe(3 * DAY_MS);
});

it('considers the open run for the longest', () => {
  expect(getTotals([9, 6]).longestMs).toBe(6 * DAY_MS);
});

it('counts a run that starts after the clock as zero', () => {
  expect(getTotals([-3])).toEqual({ longestMs: 0, totalMs: 0 });
});
