import type { ReminderRoute } from '../domain/reminders';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationRoute = ReminderRoute;

/** Android's exact alarm permission; `unsupported` where timing is always exact. */
export type ExactTimingStatus = 'enabled' | 'disabled' | 'unsupported';

export interface Notifier {
  /** Replaces any notification with the same `id`. Does nothing without permission. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    route: NotificationRoute,
  ): Promise<void>;
  /** Cancels the notification `id`, pending or delivered. */
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications, removes delivered ones and discards a press that has no listener yet. */
  cancelAll(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openPermissionSettings(): Promise<void>;
  getExactTimingStatus(): Promise<ExactTimingStatus>;
  openExactTimingSettings(): Promise<void>;
  /** Delivers each press once to the one listener, including the last press from before the subscription. */
  subscribeToPress(listener: (route: NotificationRoute) => void): () => void;
}
