import { getMilestoneProgress } from '../../domain/milestones';
import {
  getMilestoneTimeline,
  type MilestoneTimeline,
} from '../../domain/milestoneTimeline';
import { useIsPro } from '../../hooks/useIsPro';
import { useRuns } from './useRuns';

interface TimelineState extends MilestoneTimeline {
  now: Date;
  /** The fraction, 0 to 1, of the time from the latest milestone to the next. */
  nextProgress: number;
}

export function useMilestoneTimeline(): TimelineState {
  const { runs, now } = useRuns();
  return {
    ...getMilestoneTimeline(runs, now, useIsPro()),
    now,
    nextProgress: getMilestoneProgress(runs[0].startAt, now),
  };
}
