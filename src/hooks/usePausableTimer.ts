import { useEffect, useReducer, useState } from 'react';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import { useScreenFocus } from '../components/hooks/useScreenFocus';
import { SECOND_MS } from '../domain/time';
import { useServices } from '../services/Services';
import { useAppLock } from './useAppLock';

interface PausableTimerOptions {
  /** The timer finishes by itself at this length. */
  durationSeconds?: number;
  startsOnMount?: boolean;
}

/** Its functions are stable across renders. */
export interface PausableTimer {
  /** `idle` lasts until the first start, and follows a reset. */
  status: 'idle' | 'running' | 'paused' | 'finished';
  /** Whole seconds. The calling component renders when it changes. */
  elapsedSeconds: number;
  getElapsedMs(): number;
  /** Starts, resumes after a pause, or restarts after the finish. */
  start(): void;
  pause(): void;
  reset(): void;
}

interface TimerState {
  /** The running time before `resumedAt`; null while idle. */
  accumulatedMs: number | null;
  /** Epoch milliseconds; null unless running. */
  resumedAt: number | null;
}

const IDLE_STATE: TimerState = { accumulatedMs: null, resumedAt: null };

/**
 * Measures running time on the clock, so late ticks cause no drift. It pauses in the background,
 * under the app lock and when its screen loses focus, and stays paused until the next start.
 */
export function usePausableTimer({
  durationSeconds = Infinity,
  startsOnMount = false,
}: PausableTimerOptions = {}): PausableTimer {
  const { clock, lifecycle } = useServices();
  const screenFocus = useScreenFocus();
  const { isLocked } = useAppLock();
  const [tickCount, requestRender] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const [{ accumulatedMs, resumedAt }, setState] = useState<TimerState>(() =>
    startsOnMount
      ? { accumulatedMs: 0, resumedAt: clock.now().getTime() }
      : IDLE_STATE,
  );

  function measureElapsedMs(): number {
    const runningMs =
      resumedAt === null ? 0 : Math.max(0, clock.now().getTime() - resumedAt);
    return Math.min(
      (accumulatedMs ?? 0) + runningMs,
      durationSeconds * SECOND_MS,
    );
  }

  const elapsedSeconds = Math.floor(measureElapsedMs() / SECOND_MS);

  function getStatus(): PausableTimer['status'] {
    if (accumulatedMs === null) {
      return 'idle';
    }
    if (elapsedSeconds >= durationSeconds) {
      return 'finished';
    }
    return resumedAt === null ? 'paused' : 'running';
  }

  const status = getStatus();
  const getElapsedMs = useLatestCallback(measureElapsedMs);
  const start = useLatestCallback(() =>
    setState({
      accumulatedMs: status === 'finished' ? 0 : measureElapsedMs(),
      resumedAt: clock.now().getTime(),
    }),
  );
  const pause = useLatestCallback(() => {
    if (resumedAt !== null) {
      setState({ accumulatedMs: measureElapsedMs(), resumedAt: null });
    }
  });
  const reset = useLatestCallback(() => setState(IDLE_STATE));

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    const delayMs = (elapsedSeconds + 1) * SECOND_MS - getElapsedMs();
    const timer = setTimeout(requestRender, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [status, elapsedSeconds, tickCount, getElapsedMs]);

  useEffect(() => {
    function pauseIfHidden(): void {
      if (
        isLocked ||
        lifecycle.getState() === 'background' ||
        !screenFocus.isFocused()
      ) {
        pause();
      }
    }
    pauseIfHidden();
    const unsubscribeLifecycle = lifecycle.subscribe(pauseIfHidden);
    const unsubscribeFocus = screenFocus.subscribe(pauseIfHidden);
    return () => {
      unsubscribeLifecycle();
      unsubscribeFocus();
    };
  }, [lifecycle, screenFocus, isLocked, pause]);

  return { status, elapsedSeconds, getElapsedMs, start, pause, reset };
}
