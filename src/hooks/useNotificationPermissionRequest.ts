import { useAppDispatch } from '../store/hooks';
import { requestNotificationPermission } from '../store/thunks/notifications';
import { useAppLock } from './useAppLock';

/** Returns a function that shows the system's permission prompt without triggering the app lock. */
export function useNotificationPermissionRequest(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  const { runWithoutLocking } = useAppLock();
  return () =>
    runWithoutLocking(() => dispatch(requestNotificationPermission()));
}
