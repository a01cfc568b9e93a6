import { canViewHistoryItem } from './freeLimits';
import {
  getMilestoneTime,
  getNextMilestoneDays,
  MILESTONE_DAYS,
} from './milestones';
import type { Run } from './records';
import { getRunDuration } from './runs';

export interface TimelineEntry {
  days: number;
  status: 'reached' | 'next' | 'future';
  /** The moment at which the current run reached or will reach `days`. */
  time: Date;
  /** Whether an earlier run reached a milestone that the current run has not. */
  wasReachedBefore: boolean;
}

export interface MilestoneTimeline {
  entries: TimelineEntry[];
  /** The number of reached milestones, of any run, that the free history limit hides. */
  hiddenCount: number;
}

/** `runs` is ordered newest first and starts with the current run. */
export function getMilestoneTimeline(
  runs: readonly Run[],
  now: Date,
  isPro: boolean,
): MilestoneTimeline {
  const timeline: MilestoneTimeline = { entries: [], hiddenCount: 0 };
  const runDays = runs.map(run => getRunDuration(run, now).days);
  const nextDays = getNextMilestoneDays(runDays[0]);
  for (const days of MILESTONE_DAYS) {
    const time = getMilestoneTime(runs[0].startAt, days);
    const runIndex = runDays.findIndex(dayCount => dayCount >= days);
    const isHidden =
      runIndex !== -1 &&
      !canViewHistoryItem(
        getMilestoneTime(runs[runIndex].startAt, days),
        now,
        isPro,
      );
    timeline.hiddenCount += isHidden ? 1 : 0;
    if (runIndex !== 0) {
      timeline.entries.push({
        days,
        time,
        status: days === nextDays ? 'next' : 'future',
        wasReachedBefore: runIndex > 0 && !isHidden,
      });
    } else if (!isHidden) {
      timeline.entries.push({
        days,
        time,
        status: 'reached',
        wasReachedBefore: false,
      });
    }
  }
  return timeline;
}
