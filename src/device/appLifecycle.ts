import { AppState } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../services/AppLifecycle';

/** AppState can be "unknown" or null while the app launches. */
function getLifecycleState(status: string | null | undefined): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => getLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(getLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
