import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useTheme } from 'styled-components/native';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import type { DateTimePickerProps } from '../services/DateTimePicker';

function IosPicker({
  label,
  onChange,
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <NativePicker
      accessibilityLabel={label}
      display="spinner"
      themeVariant={theme.mode}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined mode, so "datetime" opens the date dialog and then the time dialog. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  // The library reopens its dialog when these props change, so they are fixed for each step.
  const [step, setStep] = useState({
    mode: mode === 'time' ? mode : ('date' as const),
    value,
    minimumDate,
    maximumDate,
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
  return (
    <NativePicker
      key={step.mode}
      {...step}
      is24Hour={uses24HourClock()}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const SystemDateTimePicker =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;
