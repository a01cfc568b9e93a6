import dayjs from 'dayjs';

/** A Date, an ISO timestamp, or a local "YYYY-MM-DD" date. */
export type DateInput = Date | string;

const FORMAT_OPTIONS = {
  /** 9:30 PM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 8 Jan */
  shortDate: { day: 'numeric', month: 'short' },
  /** Fri 8 Jan */
  shortWeekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 January */
  date: { day: 'numeric', month: 'long' },
  /** 8 January 2027 */
  dateWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Friday 8 January */
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormatName = keyof typeof FORMAT_OPTIONS;

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export interface DateFormatter {
  formatDateAs(formatName: DateFormatName, date: DateInput): string;
  /** "Today", "Yesterday", "Fri 8 Jan", or "8 Jan 2026" outside the year of `now`. */
  formatDay(date: DateInput, now: Date): string;
  /** The result of formatDay followed by the time. */
  formatDayAndTime(date: DateInput, now: Date): string;
  /** "8 Jan 2027, 9:30 PM" */
  formatTimestamp(date: DateInput): string;
}

export function createDateFormatter(
  languageTag: string,
  uses24HourClock: boolean,
): DateFormatter {
  // Constructing an Intl.DateTimeFormat takes milliseconds on Hermes, so each is created once.
  const formats: Partial<Record<DateFormatName, Intl.DateTimeFormat>> = {};

  function formatDateAs(formatName: DateFormatName, date: DateInput): string {
    const format = (formats[formatName] ??= new Intl.DateTimeFormat(
      languageTag,
      {
        ...FORMAT_OPTIONS[formatName],
        // Some locales default to another calendar, which would not match the month grid.
        calendar: 'gregory',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      },
    ));
    return format.format(dayjs(date).toDate());
  }

  function formatDay(date: DateInput, now: Date): string {
    const day = dayjs(date).startOf('day');
    const dayOffset = day.diff(dayjs(now).startOf('day'), 'day');
    const formatName =
      day.year() === now.getFullYear()
        ? 'shortWeekdayDate'
        : 'shortDateWithYear';
    return RELATIVE_DAY_NAMES[dayOffset] ?? formatDateAs(formatName, date);
  }

  function formatDayAndTime(date: DateInput, now: Date): string {
    return `${formatDay(date, now)}, ${formatDateAs('time', date)}`;
  }

  function formatTimestamp(date: DateInput): string {
    return `${formatDateAs('shortDateWithYear', date)}, ${formatDateAs(
      'time',
      date,
    )}`;
  }

  return { formatDateAs, formatDay, formatDayAndTime, formatTimestamp };
}
