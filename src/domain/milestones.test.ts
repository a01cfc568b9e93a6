import { getDaysAgo } from '../../dev/sampleData/builders';
import { MILESTONES } from '../content/milestones';
import {
  getLatestMilestoneDays,
  getMilestoneProgress,
  getMilestoneTime,
  getNextMilestoneDays,
  MILESTONE_DAYS,
} from './milestones';

it('has a note for each milestone', () => {
  expect(MILESTONES.map(({ days }) => days)).toEqual(MILESTONE_DAYS);
});

it('places the first milestone 24 hours after the start across a daylight saving change', () => {
  setTimeZone('America/New_York');
  const startAt = new Date('2027-03-13T12:00').toISOString();

  expect(getMilestoneTime(startAt, 1)).toEqual(new Date('2027-03-14T13:00'));
});

it.each([
  [0, 0, 1],
  [1, 1, 3],
  [364, 180, 365],
  [365, 365, undefined],
])('finds the milestones around day %i', (days, latestDays, nextDays) => {
  expect([getLatestMilestoneDays(days), getNextMilestoneDays(days)]).toEqual([
    latestDays,
    nextDays,
  ]);
});

it.each([
  [-2, 0],
  [5, 0.5],
  [400, 1],
])('measures progress on day %i as %d', (days, expected) => {
  expect(getMilestoneProgress(getDaysAgo(days), new Date())).toBe(expected);
});
