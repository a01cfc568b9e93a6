import type { Run } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { useClockValue } from '../../hooks/useClockValue';
import { useCurrentRun } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';
import { selectRuns } from '../../store/selectors/runs';

/** Returns all runs, newest first, and renders again at each full minute of the current run. */
export function useRuns(): { runs: Run[]; now: Date } {
  const { clock } = useServices();
  // useCurrentRun keeps the list non-empty in the render that follows "Delete all data".
  const currentRun = useCurrentRun();
  const endedRuns = useAppSelector(selectRuns).slice(1);
  const startTime = Date.parse(currentRun.startAt);
  useClockValue(now => Math.floor((now.getTime() - startTime) / MINUTE_MS));
  return { runs: [currentRun, ...endedRuns], now: clock.now() };
}
