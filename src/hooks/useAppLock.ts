import { createContext, useContext } from 'react';

export interface AppLock {
  isLocked: boolean;
  /** Runs `operation`, whose system dialog may send the app to the background, without locking. */
  runWithoutLocking<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export const AppLockContext = createContext<AppLock>({
  isLocked: false,
  runWithoutLocking: operation => operation(),
});

export function useAppLock(): AppLock {
  return useContext(AppLockContext);
}
