import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Inline } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { addDays } from '../../domain/nightChecks';
import type { LocalDate } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { getNightStatus, NightMark } from './NightMark';

const NIGHT_COUNT = 7;
const MARK_SIZE = 32;

/** The seven nights that end on `openDate`. */
export function RecentNights({
  openDate,
}: {
  openDate: LocalDate;
}): ReactElement {
  const { formatDateAs } = useDateFormatter();
  const nightChecks = useAppSelector(state => state.nightChecks);
  const dates = Array.from({ length: NIGHT_COUNT }, (_, index) =>
    addDays(openDate, index + 1 - NIGHT_COUNT),
  );
  const checkCount = dates.filter(date => date in nightChecks).length;
  return (
    <Inline
      role="img"
      aria-label={`${checkCount} of the last ${NIGHT_COUNT} nights checked`}
      justify="space-between"
    >
      {dates.map(date => (
        <NightMark
          key={date}
          status={getNightStatus(nightChecks[date], date === openDate)}
          size={MARK_SIZE}
          label={formatDateAs('weekdayInitial', date)}
          icon={date in nightChecks ? Check : undefined}
          hasOutline
        />
      ))}
    </Inline>
  );
}
