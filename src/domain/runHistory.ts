import { canViewHistoryItem } from './freeLimits';
import type { Run } from './records';

export interface RunTotals {
  longestMs: number;
  totalMs: number;
}

/** Returns the length of `run` in milliseconds; 0 before it starts. */
export function getRunLength(run: Run, now: Date): number {
  const endTime = run.endAt === null ? now.getTime() : Date.parse(run.endAt);
  return Math.max(0, endTime - Date.parse(run.startAt));
}

export function getRunTotals(runs: readonly Run[], now: Date): RunTotals {
  const lengths = runs.map(run => getRunLength(run, now));
  return {
    longestMs: Math.max(0, ...lengths),
    totalMs: lengths.reduce((sum, length) => sum + length, 0),
  };
}

/** The free history limit counts from a run's end, so the open run is always visible. */
export function getVisibleRuns(
  runs: readonly Run[],
  now: Date,
  isPro: boolean,
): Run[] {
  return runs.filter(
    ({ endAt }) =>
      endAt === null || canViewHistoryItem(new Date(endAt), now, isPro),
  );
}
