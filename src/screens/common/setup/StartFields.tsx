import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChoiceCard } from '../../../components/ChoiceCard';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Inline, Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import type { StartMode } from '../../../domain/records';
import { getElapsedTime, getRemainingTime } from '../../../domain/runs';
import type { StartValues } from '../../../domain/setup';
import { MINUTE_MS } from '../../../domain/time';
import { useNow } from '../../../hooks/useClockValue';
import { useServices } from '../../../services/Services';
import { formatCount } from '../../../utils/formatCount';
import { formatDuration } from '../../../utils/formatDuration';
import type { FieldsProps } from './FieldsProps';

/** Days from today, by label. The first is the mode's default. */
const SHORTCUTS: Record<StartMode, Record<string, number>> = {
  past: { 'Just now': 0, Yesterday: -1, 'A week ago': -7 },
  future: { Tomorrow: 1, 'In three days': 3, 'In a week': 7 },
};

function getStartSummary(
  { startMode, startAt }: StartValues,
  now: Date,
): string | undefined {
  if (startMode === 'future') {
    return Date.parse(startAt) > now.getTime()
      ? `That is ${formatDuration(getRemainingTime(startAt, now))} from now.`
      : undefined;
  }
  const { days } = getElapsedTime(startAt, now);
  return days > 0 ? `That is ${formatCount(days, 'day')} already.` : undefined;
}

export function StartFields({
  values,
  errors,
  onChange,
}: FieldsProps<StartValues>): ReactElement {
  const { clock } = useServices();
  const now = useNow(MINUTE_MS);
  const isPast = values.startMode === 'past';
  const summary = getStartSummary(values, now);

  function setStart(startMode: StartMode, dayOffset: number): void {
    onChange({
      startMode,
      startAt: dayjs(clock.now()).add(dayOffset, 'day').toISOString(),
    });
  }

  function selectMode(startMode: StartMode): void {
    if (startMode !== values.startMode) {
      setStart(startMode, Object.values(SHORTCUTS[startMode])[0]);
    }
  }

  return (
    <Stack gap="xxl">
      <Stack gap="md" role="radiogroup" aria-label="When your count starts">
        <ChoiceCard
          icon={History}
          title="It has already started"
          subtitle="Count from our last contact"
          isSelected={isPast}
          onPress={() => selectMode('past')}
        />
        <ChoiceCard
          icon={CalendarClock}
          title="On a day still to come"
          subtitle="Count down to it first"
          isSelected={!isPast}
          onPress={() => selectMode('future')}
        />
      </Stack>
      <Stack gap="md">
        <DateTimeField
          label={isPast ? 'Last contact' : 'Start'}
          mode="datetime"
          value={new Date(values.startAt)}
          minimumDate={isPast ? undefined : now}
          maximumDate={isPast ? now : undefined}
          error={errors.startAt}
          onChange={date => onChange({ startAt: date.toISOString() })}
        />
        <Inline wraps gap="sm">
          {Object.entries(SHORTCUTS[values.startMode]).map(
            ([label, dayOffset]) => (
              <Chip
                key={label}
                label={label}
                onPress={() => setStart(values.startMode, dayOffset)}
              />
            ),
          )}
        </Inline>
        {summary !== undefined && (
          <ThemedText variant="caption" color="secondaryText">
            {summary}
          </ThemedText>
        )}
      </Stack>
    </Stack>
  );
}
