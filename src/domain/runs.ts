import type { Duration } from '../utils/formatDuration';
import { getLatestMilestoneDays } from './milestones';
import type { IsoTimestamp, Run } from './records';
import { DAY_MS, MINUTE_MS, splitDuration } from './time';

export type RunStatus = 'upcoming' | 'active' | 'ended';

export function getRunStatus(run: Run, now: Date): RunStatus {
  if (run.endAt !== null) {
    return 'ended';
  }
  return Date.parse(run.startAt) > now.getTime() ? 'upcoming' : 'active';
}

export function getElapsedTime(startAt: IsoTimestamp, now: Date): Duration {
  return splitDuration(now.getTime() - Date.parse(startAt));
}

export function getRemainingTime(endAt: IsoTimestamp, now: Date): Duration {
  return splitDuration(Date.parse(endAt) - now.getTime());
}

/** Returns the milliseconds of `run` up to its end, or up to `now` while it is open; 0 before it starts. */
export function getRunLength(run: Run, now: Date): number {
  const endTime = run.endAt === null ? now.getTime() : Date.parse(run.endAt);
  return Math.max(0, endTime - Date.parse(run.startAt));
}

export function getRunDuration(run: Run, now: Date): Duration {
  return splitDuration(getRunLength(run, now));
}

/** Returns the run fields for `startAt`. Milestones already behind `now` are not announced. */
export function getStartFields(
  startAt: IsoTimestamp,
  now: Date,
): Pick<Run, 'startAt' | 'acknowledgedMilestoneDays'> {
  const { days } = getElapsedTime(startAt, now);
  return { startAt, acknowledgedMilestoneDays: getLatestMilestoneDays(days) };
}

export function createRun(
  { id, index, startAt }: Pick<Run, 'id' | 'index' | 'startAt'>,
  now: Date,
): Run {
  return {
    id,
    index,
    endAt: null,
    endNote: null,
    ...getStartFields(startAt, now),
  };
}

/**
 * Returns the contact time that ends a run from `runStartAt`, or null if `pickedAt` is outside
 * the range from `runStartAt` to `now`. Pickers have no seconds, so the start's minute is the start.
 */
export function resolveContactTime(
  pickedAt: Date,
  runStartAt: IsoTimestamp,
  now: Date,
): IsoTimestamp | null {
  const startTime = Date.parse(runStartAt);
  const startMinuteTime = startTime - (startTime % MINUTE_MS);
  const contactTime = Math.max(pickedAt.getTime(), startTime);
  const isInRange =
    pickedAt.getTime() >= startMinuteTime && contactTime <= now.getTime();
  return isInRange ? new Date(contactTime).toISOString() : null;
}

/** Whether the contact that started `run` was less than a day before `now`. */
export function isAfterRecentContact(run: Run, now: Date): boolean {
  return run.index > 0 && now.getTime() - Date.parse(run.startAt) < DAY_MS;
}
