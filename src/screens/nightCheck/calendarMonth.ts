import dayjs from 'dayjs';
import { addDays } from '../../domain/nightChecks';
import type { LocalDate } from '../../domain/records';
import { splitIntoBatches } from '../../utils/splitIntoBatches';

/** A calendar month, "YYYY-MM", so string order is time order. */
export type Month = string;

const DAYS_PER_WEEK = 7;
const SUNDAY = 0;
const MONDAY = 1;

/** From Unicode CLDR's week data, which Hermes does not expose. */
const SUNDAY_FIRST_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: Month, monthCount: number): Month {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns the whole weeks that cover `month`, each from the first weekday of `regionCode`. */
export function getCalendarWeeks(
  month: Month,
  regionCode: string,
): LocalDate[][] {
  const firstWeekday = SUNDAY_FIRST_REGIONS.includes(regionCode)
    ? SUNDAY
    : MONDAY;
  const firstDate = `${month}-01`;
  const leadingDayCount =
    (dayjs(firstDate).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil(
    (leadingDayCount + dayjs(firstDate).daysInMonth()) / DAYS_PER_WEEK,
  );
  const dates = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDate, index - leadingDayCount),
  );
  return splitIntoBatches(dates, DAYS_PER_WEEK);
}
