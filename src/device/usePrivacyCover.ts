import { useEffect, useReducer } from 'react';
import NativeDeviceControls from '../../specs/NativeDeviceControls';
import type { AppLifecycle } from '../services/AppLifecycle';

/**
 * Removes the native privacy cover after each return to the foreground. The removal waits for a
 * React commit and the following frame, so a lock that the return or the exit caused is mounted first.
 */
export function usePrivacyCover(lifecycle: AppLifecycle): void {
  const [activationCount, countActivation] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(
    () =>
      lifecycle.subscribe(state => {
        if (state === 'active') {
          countActivation();
        }
      }),
    [lifecycle],
  );

  // Also runs on mount: the app can leave and return before the runtime has started.
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      NativeDeviceControls.hidePrivacyCover(),
    );
    return () => cancelAnimationFrame(frame);
  }, [activationCount]);
}
