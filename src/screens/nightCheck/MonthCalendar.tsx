import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import type { LocalDate } from '../../domain/records';
import { useServices } from '../../services/Services';
import { spacing } from '../../theme/spacing';
import {
  addMonths,
  getCalendarWeeks,
  getMonth,
  type Month,
} from './calendarMonth';

interface MonthCalendarProps {
  month: Month;
  firstMonth: Month;
  lastMonth: Month;
  onChangeMonth(month: Month): void;
  renderDay(date: LocalDate): ReactNode;
}

export function MonthCalendar({
  month,
  firstMonth,
  lastMonth,
  onChangeMonth,
  renderDay,
}: MonthCalendarProps): ReactElement {
  const { locale } = useServices();
  const { formatDateAs } = useDateFormatter();
  const weeks = getCalendarWeeks(month, locale.getSettings().regionCode);
  return (
    <CalendarCard gap="xs">
      <Inline justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={month <= firstMonth}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <ThemedText
          role="heading"
          aria-live="polite"
          variant="barTitle"
          align="center"
        >
          {formatDateAs('month', month)}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month >= lastMonth}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Inline>
      <Inline aria-hidden>
        {weeks[0].map(date => (
          <Stack key={date} isFlexible>
            <ThemedText
              variant="cell"
              weight="regular"
              color="secondaryText"
              align="center"
            >
              {formatDateAs('weekdayInitial', date)}
            </ThemedText>
          </Stack>
        ))}
      </Inline>
      {weeks.map(dates => (
        <Inline key={dates[0]}>
          {dates.map(date => (
            <Stack key={date} isFlexible>
              {getMonth(date) === month && renderDay(date)}
            </Stack>
          ))}
        </Inline>
      ))}
    </CalendarCard>
  );
}

// The narrow side padding leaves the width to the days' touch targets.
const CalendarCard = styled(Card)`
  padding: ${spacing.xs}px ${spacing.sm}px ${spacing.sm}px;
`;
