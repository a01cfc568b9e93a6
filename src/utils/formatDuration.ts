import { formatCount, formatTwoDigits } from './formatCount';

export interface Duration {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** Formats the two largest units of `duration`: "1 day 16 h", "3 h 5 min". */
export function formatDuration({ days, hours, minutes }: Duration): string {
  if (days > 0) {
    const dayText = formatCount(days, 'day');
    return hours > 0 ? `${dayText} ${hours} h` : dayText;
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return minutes > 0 ? `${minutes} min` : 'under a minute';
}

/** Formats `totalSeconds` as "m:ss". */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  const seconds = formatTwoDigits(totalSeconds % 60);
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
