import dayjs from 'dayjs';
import type { IsoTimestamp, UrgeLog } from './records';

export interface DailyUrges {
  /** Local midnight at the start of the day. */
  startAt: IsoTimestamp;
  resistedCount: number;
  actedOnCount: number;
}

/** Counts the urges of the `dayCount` local calendar days that end with `lastDay`, oldest first. */
export function getDailyUrges(
  urgeLogs: readonly UrgeLog[],
  lastDay: Date,
  dayCount: number,
): DailyUrges[] {
  const getDayStart = (dayOffset: number): IsoTimestamp =>
    dayjs(lastDay).add(dayOffset, 'day').startOf('day').toISOString();
  const days = Array.from({ length: dayCount }, (_, index) => ({
    startAt: getDayStart(index + 1 - dayCount),
    resistedCount: 0,
    actedOnCount: 0,
  }));
  const rangeStartAt = days[0].startAt;
  const rangeEndAt = getDayStart(1);
  for (const { at, actedOn } of urgeLogs) {
    if (at >= rangeStartAt && at < rangeEndAt) {
      let index = dayCount - 1;
      while (at < days[index].startAt) {
        index -= 1;
      }
      days[index][actedOn ? 'actedOnCount' : 'resistedCount'] += 1;
    }
  }
  return days;
}

export function getUrgeTotal(day: DailyUrges): number {
  return day.resistedCount + day.actedOnCount;
}
