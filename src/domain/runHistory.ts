import { canViewHistoryItem } from './freeLimits';
import type { Run } from './records';
import { getRunLength } from './runs';

export interface RunTotals {
  longestMs: number;
  totalMs: number;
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
