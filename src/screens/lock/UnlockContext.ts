import { createContext } from 'react';

/** Leaves the app unlocked until it next goes to the background. */
export const UnlockContext = createContext<() => void>(() => {
  throw new Error('UnlockContext requires an AppLockGate');
});
