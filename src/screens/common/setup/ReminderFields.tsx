import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Inline, Stack } from '../../../components/Stack';
import { useDateFormatter } from '../../../components/SystemSettings';
import type { ReminderValues } from '../../../domain/setup';
import { getTimeOfDayDate } from '../../../domain/time';
import type { FieldsProps } from './FieldsProps';

const SUGGESTED_TIMES = ['20:00', '21:00', '22:00'];

export function ReminderFields({
  values: { reminderTime },
  onChange,
}: Omit<FieldsProps<ReminderValues>, 'errors'>): ReactElement {
  const { formatDateAs } = useDateFormatter();
  return (
    <Stack gap="md">
      <DateTimeField
        label="Remind me at"
        mode="time"
        value={getTimeOfDayDate(reminderTime)}
        onChange={date =>
          onChange({ reminderTime: dayjs(date).format('HH:mm') })
        }
      />
      <Inline wraps gap="sm" role="radiogroup" aria-label="Suggested times">
        {SUGGESTED_TIMES.map(time => (
          <Chip
            key={time}
            role="radio"
            label={formatDateAs('time', getTimeOfDayDate(time))}
            isSelected={time === reminderTime}
            onPress={() => onChange({ reminderTime: time })}
          />
        ))}
      </Inline>
    </Stack>
  );
}
