import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { getFirstFreeNightDate, getNightDate } from '../../domain/nightChecks';
import type { LocalDate } from '../../domain/records';
import { useClockValue } from '../../hooks/useClockValue';
import { useIsPro } from '../../hooks/useIsPro';
import { useAppSelector } from '../../store/hooks';
import { selectNightDates } from '../../store/selectors/nightChecks';
import { HiddenHistoryRow } from '../common/HiddenHistoryRow';
import { StreakCard } from '../common/StreakCard';
import { CalendarDay } from './CalendarDay';
import { getMonth, type Month } from './calendarMonth';
import { MonthCalendar } from './MonthCalendar';
import { NightDetailCard } from './NightDetailCard';
import { getNightStatus, type NightStatus } from './NightMark';

export function PastChecksScreen(): ReactElement {
  const navigation = useNavigation();
  const hasChecks = useAppSelector(state => selectNightDates(state).length > 0);
  return (
    <Screen
      header={<TopBar title="Past checks" onExit={navigation.goBack} />}
      footer={
        !hasChecks && (
          <Button
            label="Do my first check"
            onPress={() => navigation.navigate('NightCheck')}
          />
        )
      }
    >
      {hasChecks ? (
        <CheckHistory />
      ) : (
        <EmptyState
          title="One night at a time"
          message="Each check you save lands on a calendar here, with what pulled at you and your line about the day."
        />
      )}
    </Screen>
  );
}

function CheckHistory(): ReactElement {
  const isPro = useIsPro();
  const openDate = useClockValue(getNightDate);
  const nightChecks = useAppSelector(state => state.nightChecks);
  const nightDates = useAppSelector(selectNightDates);
  const [pickedMonth, setPickedMonth] = useState<Month>(getMonth(openDate));
  const [pickedDate, setPickedDate] = useState<LocalDate>();

  const firstFreeDate = getFirstFreeNightDate(openDate);
  const isHidden = (date: LocalDate): boolean => !isPro && date < firstFreeDate;
  const hiddenCount = nightDates.filter(isHidden).length;
  const visibleDates = nightDates
    .slice(hiddenCount)
    .filter(date => date <= openDate);

  // The range can shrink while the screen is open, when Pro ends or the clock changes.
  const firstMonth = getMonth(visibleDates[0] ?? openDate);
  const lastMonth = getMonth(openDate);
  const month =
    pickedMonth >= firstMonth && pickedMonth <= lastMonth
      ? pickedMonth
      : lastMonth;

  // Without a pick, the last entry is selected: the month's newest check, or else the open night.
  const selectableDates = [openDate, ...visibleDates].filter(date =>
    date.startsWith(month),
  );
  const selectedDate =
    selectableDates.find(date => date === pickedDate) ?? selectableDates.at(-1);

  function getDayStatus(date: LocalDate): NightStatus | 'hidden' {
    const nightCheck = date <= openDate ? nightChecks[date] : undefined;
    return nightCheck && isHidden(date)
      ? 'hidden'
      : getNightStatus(nightCheck, date === openDate);
  }

  return (
    <>
      <MonthCalendar
        month={month}
        firstMonth={firstMonth}
        lastMonth={lastMonth}
        onChangeMonth={setPickedMonth}
        renderDay={date => (
          <CalendarDay
            date={date}
            status={getDayStatus(date)}
            isSelected={date === selectedDate}
            onSelect={setPickedDate}
          />
        )}
      />
      {selectedDate === undefined ? (
        <Card>
          <ThemedText color="secondaryText" align="center">
            No checks in this month
          </ThemedText>
        </Card>
      ) : (
        <NightDetailCard
          nightDate={selectedDate}
          nightCheck={nightChecks[selectedDate]}
          isOpen={selectedDate === openDate}
        />
      )}
      <StreakCard />
      <HiddenHistoryRow count={hiddenCount} noun="check" />
    </>
  );
}
