import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { getLocalDate, setTimeOfDay } from '../../src/domain/time';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

const INPUT_KINDS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

/** Like Android's time dialog, it ignores the minimum and maximum, so the app's validation shows. */
export function BrowserDateTimePicker({
  label,
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  const { type, format } = INPUT_KINDS[mode];
  return (
    <input
      className="picker"
      aria-label={`${label} picker`}
      type={type}
      defaultValue={dayjs(value).format(format)}
      style={{
        colorScheme: theme.mode,
        color: theme.colors.text,
        background: theme.colors.primaryContainer,
      }}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(
            mode === 'time'
              ? setTimeOfDay(getLocalDate(value), target.value)
              : dayjs(target.value).toDate(),
          );
        }
      }}
    />
  );
}
