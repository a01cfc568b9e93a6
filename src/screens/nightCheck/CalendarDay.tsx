import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../components/SystemSettings';
import { Touchable } from '../../components/Touchable';
import type { LocalDate } from '../../domain/records';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { NIGHT_STATUS_LABELS, NightMark, type NightStatus } from './NightMark';

const MARK_SIZE = 40;

interface CalendarDayProps {
  date: LocalDate;
  /** `hidden` is a check outside the free history. */
  status: NightStatus | 'hidden';
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

/** Only a night with a detail to show is a control; screen readers skip the others. */
export function CalendarDay({
  date,
  status,
  isSelected,
  onSelect,
}: CalendarDayProps): ReactElement {
  const { formatDateAs } = useDateFormatter();
  const label = String(Number(date.slice('YYYY-MM-'.length)));
  if (status === 'unchecked' || status === 'hidden') {
    return (
      <View aria-hidden style={styles.day}>
        <NightMark
          status="unchecked"
          size={MARK_SIZE}
          label={label}
          icon={status === 'hidden' ? Lock : undefined}
        />
      </View>
    );
  }
  const dateText = formatDateAs('weekdayDate', date);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${dateText}, ${NIGHT_STATUS_LABELS[status]}`}
      style={styles.day}
      onPress={() => onSelect(date)}
    >
      <NightMark
        status={status}
        size={MARK_SIZE}
        label={label}
        isSelected={isSelected}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
