import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  ExactTimingStatus,
  NotificationPermission,
} from '../../services/Notifier';

interface NotificationsState {
  /** Null until the notifier has answered. */
  permission: NotificationPermission | null;
  exactTimingStatus: ExactTimingStatus;
}

const initialState: NotificationsState = {
  permission: null,
  exactTimingStatus: 'unsupported',
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationSettingsRead(
      state,
      { payload }: PayloadAction<Partial<NotificationsState>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { notificationSettingsRead } = notificationsSlice.actions;
