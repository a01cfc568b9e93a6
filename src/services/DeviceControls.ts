export interface DeviceControls {
  setKeepAwake(isEnabled: boolean): void;
  playHapticCue(): void;
  /** Whether the phone's time zone differs from the one that the JavaScript runtime started in. */
  hasTimeZoneChanged(): boolean;
  /** Whether a text field has the focus. */
  isEditingText(): boolean;
  /** Restarts the JavaScript runtime, which is how Hermes picks up a new time zone. */
  restartRuntime(): void;
}
