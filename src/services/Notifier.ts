export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a notification opens. */
export type NotificationRoute =
  | { name: 'NightCheck' }
  | { name: 'Milestone'; days: number };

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
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and removes delivered ones. */
  cancelAll(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openPermissionSettings(): Promise<void>;
  getExactTimingStatus(): Promise<ExactTimingStatus>;
  openExactTimingSettings(): Promise<void>;
  /** Delivers each press once, including a press from before the subscription. */
  subscribeToPress(listener: (route: NotificationRoute) => void): () => void;
}
