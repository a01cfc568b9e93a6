export type DateTimeMode = 'date' | 'time' | 'datetime';

/** A picker is mounted while it is open. */
export interface DateTimePickerProps {
  /** The accessible name of the picker. */
  label: string;
  mode: DateTimeMode;
  value: Date;
  /** A hint only: Android does not apply it to times, so callers validate. */
  minimumDate?: Date;
  /** A hint only: Android does not apply it to times, so callers validate. */
  maximumDate?: Date;
  onChange(value: Date): void;
  /** Called when a dialog picker closes. An inline picker stays until it is unmounted. */
  onClose(): void;
}
