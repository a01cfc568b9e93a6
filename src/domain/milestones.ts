import type { IsoTimestamp } from './records';
import { DAY_MS } from './time';

export const MILESTONE_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365] as const;
export type MilestoneDays = (typeof MILESTONE_DAYS)[number];

/** Returns the moment at which a run from `startAt` has lasted `days` periods of 24 hours. */
export function getMilestoneTime(startAt: IsoTimestamp, days: number): Date {
  return new Date(Date.parse(startAt) + days * DAY_MS);
}

/** Returns the highest milestone within `elapsedDays`, or 0 before the first. */
export function getLatestMilestoneDays(elapsedDays: number): number {
  return MILESTONE_DAYS.filter(days => days <= elapsedDays).at(-1) ?? 0;
}

export function getNextMilestoneDays(
  elapsedDays: number,
): MilestoneDays | undefined {
  return MILESTONE_DAYS.find(days => days > elapsedDays);
}

/** Returns the fraction, 0 to 1, of the time between the latest milestone and the next. */
export function getMilestoneProgress(startAt: IsoTimestamp, now: Date): number {
  const elapsedDays = Math.max(0, now.getTime() - Date.parse(startAt)) / DAY_MS;
  const latestDays = getLatestMilestoneDays(elapsedDays);
  const nextDays = getNextMilestoneDays(elapsedDays);
  return nextDays === undefined
    ? 1
    : (elapsedDays - latestDays) / (nextDays - latestDays);
}
