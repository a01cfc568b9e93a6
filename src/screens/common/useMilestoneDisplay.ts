import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { useAppLock } from '../../hooks/useAppLock';
import { useCurrentRun, useElapsedDays } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { acknowledgeMilestone } from '../../store/thunks/milestones';

interface MilestoneDisplay {
  /** Whether the calling screen is focused, in the foreground and not behind the lock. */
  isScreenVisible: boolean;
  /** Whole days of the current run. */
  elapsedDays: number;
  /** Milestones of the current run up to this day count need no announcement. */
  getShownDays(): number;
  markShown(days: number): void;
}

/** The last milestone shown since launch. It is outside the store's state, so a failed write cannot roll it back. */
const lastShownByStore = new WeakMap<
  object,
  { runKey: string; days: number }
>();

/** Tracks which milestones the user has seen, for Home's announcement and the milestone screen. */
export function useMilestoneDisplay(): MilestoneDisplay {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const { isLocked } = useAppLock();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(
    lifecycle.subscribe,
    () => lifecycle.getState() === 'active',
  );
  const run = useCurrentRun();
  const runKey = `${run.id}/${run.startAt}`;
  const elapsedDays = useElapsedDays();

  const getShownDays = useLatestCallback(() => {
    const lastShown = lastShownByStore.get(store);
    return Math.max(
      run.acknowledgedMilestoneDays,
      lastShown?.runKey === runKey ? lastShown.days : 0,
    );
  });

  const markShown = useLatestCallback((days: number) => {
    if (days > getShownDays()) {
      lastShownByStore.set(store, { runKey, days });
      dispatch(acknowledgeMilestone(run.id, days));
    }
  });

  return {
    isScreenVisible: isFocused && isActive && !isLocked,
    elapsedDays,
    getShownDays,
    markShown,
  };
}
