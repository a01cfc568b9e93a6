import NativePicker from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useTheme } from 'styled-components/native';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { appLifecycle } from './appLifecycle';

type DateBounds = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

/** The library throws on an empty range, which a clock set back to before `minimumDate` produces. */
function getValidBounds({ minimumDate, maximumDate }: DateBounds): DateBounds {
  const isEmpty = minimumDate && maximumDate && minimumDate > maximumDate;
  return isEmpty ? {} : { minimumDate, maximumDate };
}

export function IosPicker({
  label,
  onChange,
  mode,
  value,
  ...bounds
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <NativePicker
      accessibilityLabel={label}
      display="spinner"
      themeVariant={theme.mode}
      mode={mode}
      value={value}
      {...getValidBounds(bounds)}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined mode, so "datetime" opens the date dialog and then the time dialog. */
export function AndroidPicker({
  mode,
  value,
  onChange,
  onClose,
  ...bounds
}: DateTimePickerProps): ReactElement {
  // The library reopens its dialog when these props change, so they are fixed for each step.
  const [step, setStep] = useState({
    mode: mode === 'time' ? mode : ('date' as const),
    value,
    ...getValidBounds(bounds),
  });
  const handleDismiss = useLatestCallback(onClose);
  const handleValueChange = useLatestCallback((_event: unknown, date: Date) => {
    if (mode === 'datetime' && step.mode === 'date') {
      setStep({ ...step, mode: 'time', value: date });
    } else {
      onClose();
      onChange(date);
    }
  });
  // The dialog is a window of its own, so it would stay above the lock. It closes on return,
  // because the library's dismissal fails once the activity has saved its state.
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'active') {
          handleDismiss();
        }
      }),
    [handleDismiss],
  );
  return (
    <NativePicker
      key={step.mode}
      {...step}
      is24Hour={uses24HourClock()}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      onError={handleDismiss}
    />
  );
}

export const SystemDateTimePicker =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;
