import { useCallback, useEffect, useRef } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { AppLock } from '../../hooks/useAppLock';
import { useServices } from '../../services/Services';

/** A longer absence during a system dialog locks the app on return, since the user may have left the phone. */
const MAX_EXEMPT_ABSENCE_MS = 3 * MINUTE_MS;
/** Android can deliver a dialog's result just before it reports the foreground. */
const RESUME_TIMEOUT_MS = SECOND_MS;

/** Calls the stable function `lock` when the app goes to the background, and returns runWithoutLocking. */
export function useBackgroundLock(
  lock: () => void,
): AppLock['runWithoutLocking'] {
  const { lifecycle, clock } = useServices();
  const operationCountRef = useRef(0);

  const lockIfInBackground = useCallback(() => {
    if (
      lifecycle.getState() === 'background' &&
      operationCountRef.current === 0
    ) {
      lock();
    }
  }, [lifecycle, lock]);

  useEffect(() => {
    let backgroundedAt: number | null = null;
    return lifecycle.subscribe(state => {
      const now = clock.now().getTime();
      if (state === 'background') {
        backgroundedAt ??= now;
        lockIfInBackground();
      } else if (backgroundedAt !== null) {
        if (Math.abs(now - backgroundedAt) > MAX_EXEMPT_ABSENCE_MS) {
          lock();
        }
        backgroundedAt = null;
      }
    });
  }, [lifecycle, clock, lock, lockIfInBackground]);

  return useCallback(
    async operation => {
      operationCountRef.current += 1;
      try {
        return await operation();
      } finally {
        operationCountRef.current -= 1;
        setTimeout(lockIfInBackground, RESUME_TIMEOUT_MS);
      }
    },
    [lockIfInBackground],
  );
}
