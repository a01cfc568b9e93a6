import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { UrgeLog } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';

/** Returns all urges, unsorted. The result is frozen while the screen is not focused, so saves elsewhere recompute nothing. */
export function useFocusedUrgeLogs(): UrgeLog[] {
  const isFocused = useIsFocused();
  const urgeLogs = useAppSelector(
    state => state.urgeLogs,
    (previous, next) => previous === next || !isFocused,
  );
  return useMemo(() => Object.values(urgeLogs), [urgeLogs]);
}
