import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, type View } from 'react-native';
import styled from 'styled-components/native';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { useServices } from '../../services/Services';
import { spacing } from '../../theme/spacing';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { FocusedFieldContext } from '../screen/FormScrollView';
import { Stack } from '../Stack';
import { useDateFormatter } from '../SystemSettings';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import {
  fieldBoxStyle,
  FieldLabel,
  FieldMessage,
  type FieldBoxProps,
} from './FieldParts';

interface DateTimeFieldProps
  extends Omit<DateTimePickerProps, 'value' | 'onClose'> {
  /** While it is null, the field shows `placeholder` and the picker opens at the current time. */
  value: Date | null;
  placeholder?: string;
  isOptional?: boolean;
  error?: string;
  hint?: string;
}

/** Shows a date or a time, and opens the phone's picker when pressed. */
export function DateTimeField({
  value,
  placeholder,
  isOptional,
  error,
  hint,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker, clock } = useServices();
  const { formatDateAs, formatDayAndTime } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const containerRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const { label, mode, onChange } = pickerProps;
  const pickerValue = value ?? clock.now();

  // An inline picker can open below the viewport.
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setFocusedField(containerRef.current);
    return () => setFocusedField(null);
  }, [isOpen, setFocusedField]);

  function formatValue(date: Date): string {
    return mode === 'datetime'
      ? formatDayAndTime(date, clock.now())
      : formatDateAs(mode === 'date' ? 'dateWithYear' : 'time', date);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function acceptPickerValue(): void {
    setIsOpen(false);
    onChange(pickerValue);
  }

  const text = value === null ? placeholder : formatValue(value);
  return (
    <Stack ref={containerRef} collapsable={false} gap="sm">
      <FieldLabel label={label} isOptional={isOptional} />
      <Box
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        $isFocused={isOpen}
        $hasError={error !== undefined}
        onPress={togglePicker}
      >
        <Icon icon={mode === 'time' ? Clock : Calendar} />
        <ThemedText
          variant="reading"
          color={value === null ? 'secondaryText' : 'text'}
        >
          {text}
        </ThemedText>
      </Box>
      {isOpen && (
        <DateTimePicker
          value={pickerValue}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
      {/* An inline picker reports only changes, so it cannot pick the value at which it opens. */}
      {isOpen && value === null && (
        <Button
          variant="tonal"
          size="small"
          label={`Use ${formatValue(pickerValue)}`}
          onPress={acceptPickerValue}
        />
      )}
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const Box = styled(Touchable)<FieldBoxProps>`
  ${fieldBoxStyle}
  padding-top: ${spacing.sm}px;
  padding-bottom: ${spacing.sm}px;
`;
