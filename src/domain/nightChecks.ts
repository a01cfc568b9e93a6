import dayjs from 'dayjs';
import Joi from 'joi';
import { FREE_HISTORY_DAYS } from './freeLimits';
import type { LocalDate } from './records';
import { DAY_MS, getLocalDate, setTimeOfDay } from './time';
import { createRuleSchema, createTextSchema } from './validation';

export const NIGHT_NOTE_LIMIT = 200;

const NIGHT_START_TIME = '12:00';
const MORNING_START_TIME = '05:00';

export const nightCheckSchema = Joi.object({
  keptDistance: createRuleSchema<boolean | null>(keptDistance =>
    keptDistance === null
      ? 'Did you keep your distance? Choose Yes or No.'
      : undefined,
  ),
  note: createTextSchema(NIGHT_NOTE_LIMIT),
});

/** Counts days since 1970. A date without a time parses as UTC, so daylight saving has no effect. */
function getDayIndex(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** A night runs from local noon on `nightDate` to the next noon. */
export function getNightStart(nightDate: LocalDate): Date {
  return setTimeOfDay(nightDate, NIGHT_START_TIME);
}

/** Returns the date of the night that contains `now`, the only night that can be saved. */
export function getNightDate(now: Date): LocalDate {
  const today = getLocalDate(now);
  return now < getNightStart(today) ? addDays(today, -1) : today;
}

/** Whether `now` is in the last hours of the open night, when users call it "last night". */
export function isMorning(now: Date): boolean {
  const timeOfDay = dayjs(now).format('HH:mm');
  return timeOfDay >= MORNING_START_TIME && timeOfDay < NIGHT_START_TIME;
}

/** Counts the consecutive `nightDates` that end on the open night or on the night before it. */
export function getCurrentStreak(nightDates: LocalDate[], now: Date): number {
  const checkedDays = new Set(nightDates.map(getDayIndex));
  const openDay = getDayIndex(getNightDate(now));
  const lastDay = checkedDays.has(openDay) ? openDay : openDay - 1;
  let streak = 0;
  while (checkedDays.has(lastDay - streak)) {
    streak += 1;
  }
  return streak;
}

export function getBestStreak(nightDates: LocalDate[]): number {
  const checkedDays = new Set(nightDates.map(getDayIndex));
  let bestStreak = 0;
  for (const firstDay of checkedDays) {
    if (!checkedDays.has(firstDay - 1)) {
      let streak = 1;
      while (checkedDays.has(firstDay + streak)) {
        streak += 1;
      }
      bestStreak = Math.max(bestStreak, streak);
    }
  }
  return bestStreak;
}

/** Returns the oldest night that shows without Pro while the night of `openDate` is open. */
export function getFirstFreeNightDate(openDate: LocalDate): LocalDate {
  return addDays(openDate, 1 - FREE_HISTORY_DAYS);
}
