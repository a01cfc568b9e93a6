import { notificationSettingsRead } from '../slices/notifications';
import type { AppThunk } from '../types';

/** Shows the system prompt and stores the answer. Never rejects; a failed request changes nothing. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const permission = await services.notifier.requestPermission();
      dispatch(notificationSettingsRead({ permission }));
    } catch {
      // The permission stays as it was, so Home's banner offers the request again.
    }
  };
}
