import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { UrgeLog } from '../../domain/records';
import { useAppStore } from '../../store/hooks';
import { selectUnsortedUrgeLogs } from '../../store/selectors/urgeInsights';

/**
 * Returns all urges, unsorted. It reads the store only while the screen is focused, so a save
 * elsewhere recomputes nothing, and a focus change renders only if the urges changed.
 */
export function useFocusedUrgeLogs(): UrgeLog[] {
  const store = useAppStore();
  const [urgeLogs, setUrgeLogs] = useState(() =>
    selectUnsortedUrgeLogs(store.getState()),
  );

  useFocusEffect(
    useCallback(() => {
      function readUrgeLogs(): void {
        const storedUrgeLogs = selectUnsortedUrgeLogs(store.getState());
        if (storedUrgeLogs !== urgeLogs) {
          setUrgeLogs(storedUrgeLogs);
        }
      }
      readUrgeLogs();
      return store.subscribe(readUrgeLogs);
    }, [store, urgeLogs]),
  );

  return urgeLogs;
}
