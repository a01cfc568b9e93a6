import { useDateFormatter } from '../../components/SystemSettings';
import type { IsoTimestamp } from '../../domain/records';

/** Returns a function that formats a day and month, with the year only outside the year of `now`. */
export function useDateText(
  length: 'date' | 'shortDate',
  now: Date,
): (date: Date | IsoTimestamp) => string {
  const { formatDateAs } = useDateFormatter();
  return date =>
    formatDateAs(
      new Date(date).getFullYear() === now.getFullYear()
        ? length
        : `${length}WithYear`,
      date,
    );
}
