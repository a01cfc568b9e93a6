import { useEffect } from 'react';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { useAppLock } from '../../../hooks/useAppLock';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import type { PausableTimer } from '../../../hooks/usePausableTimer';
import { useServices } from '../../../services/Services';
import { useAppStore } from '../../../store/hooks';

/**
 * Keeps the screen awake while the exercise runs, and marks each new `label` with an announcement
 * and a haptic cue. Consecutive phases never share a label.
 */
export function useExerciseCues(
  status: PausableTimer['status'],
  label: string,
): void {
  const { deviceControls } = useServices();
  const store = useAppStore();
  const { isLocked } = useAppLock();
  useAnnouncement(status === 'idle' || isLocked ? undefined : label);
  useKeepAwake(status === 'running');

  useEffect(() => {
    const hasCue = status === 'running' || status === 'finished';
    if (hasCue && store.getState().preferences.hapticsOn) {
      deviceControls.playHapticCue();
    }
  }, [deviceControls, store, status, label]);
}
