import { useRef } from 'react';
import type { Profile, Run } from '../domain/records';
import { getElapsedTime, getRunStatus } from '../domain/runs';
import { useAppSelector } from '../store/hooks';
import { selectCurrentRun } from '../store/selectors/runs';
import { useClockValue } from './useClockValue';

/** Keeps the last value for the render between "Delete all data" and the screen's unmount. */
function useLastDefined<Value>(
  value: Value | null | undefined,
  name: string,
): Value {
  const valueRef = useRef(value);
  valueRef.current = value ?? valueRef.current;
  if (valueRef.current === null || valueRef.current === undefined) {
    throw new Error(`${name} is not available before onboarding`);
  }
  return valueRef.current;
}

/** For screens that exist only after onboarding. */
export function useProfile(): Profile {
  return useLastDefined(
    useAppSelector(state => state.profile),
    'profile',
  );
}

/** For screens that exist only after onboarding. */
export function useCurrentRun(): Run {
  return useLastDefined(useAppSelector(selectCurrentRun), 'currentRun');
}

/** Whether the current run starts in the future. */
export function useIsUpcoming(): boolean {
  const run = useCurrentRun();
  return useClockValue(now => getRunStatus(run, now) === 'upcoming');
}

/** Returns the whole days of the current run. */
export function useElapsedDays(): number {
  const { startAt } = useCurrentRun();
  return useClockValue(now => getElapsedTime(startAt, now).days);
}
