import { useMemo } from 'react';
import { getLocalDate, setTimeOfDay } from '../../domain/time';
import { useClockValue } from '../../hooks/useClockValue';

/** Returns noon of the current local day. The object is stable until midnight, so memoized rows can take it. */
export function useToday(): Date {
  const localDate = useClockValue(getLocalDate);
  return useMemo(() => setTimeOfDay(localDate, '12:00'), [localDate]);
}
