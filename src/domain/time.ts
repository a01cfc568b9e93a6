import dayjs from 'dayjs';
import { formatTwoDigits } from '../utils/formatCount';
import type { Duration } from '../utils/formatDuration';
import type { LocalDate } from './records';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Splits `milliseconds` into units. A negative value counts as zero. */
export function splitDuration(milliseconds: number): Duration {
  const total = Math.max(0, milliseconds);
  return {
    days: Math.floor(total / DAY_MS),
    hours: Math.floor((total % DAY_MS) / HOUR_MS),
    minutes: Math.floor((total % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((total % MINUTE_MS) / SECOND_MS),
  };
}

export function getLocalDate(date: Date | string): LocalDate {
  // Scheduling calls this for each of 30 nights on a save, where dayjs's format() took milliseconds.
  const day = dayjs(date);
  return `${day.year()}-${formatTwoDigits(day.month() + 1)}-${formatTwoDigits(
    day.date(),
  )}`;
}

/** Returns the local `timeOfDay` ("HH:mm") on `date`. */
export function setTimeOfDay(date: LocalDate, timeOfDay: string): Date {
  return dayjs(`${date}T${timeOfDay}`).toDate();
}

/** Returns a Date that shows `timeOfDay` ("HH:mm"), on a day without a daylight-saving change. */
export function getTimeOfDayDate(timeOfDay: string): Date {
  return setTimeOfDay('2027-01-05', timeOfDay);
}
