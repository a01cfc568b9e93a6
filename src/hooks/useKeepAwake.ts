import { useEffect } from 'react';
import { useServices } from '../services/Services';

/** Prevents auto-lock while `isEnabled`. Auto-lock sends the app to the background, which pauses timers. */
export function useKeepAwake(isEnabled: boolean): void {
  const { deviceControls } = useServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    deviceControls.setKeepAwake(true);
    return () => deviceControls.setKeepAwake(false);
  }, [deviceControls, isEnabled]);
}
