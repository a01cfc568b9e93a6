import { getUrgeType } from '../../content/urgeTypes';
import { isMorning } from '../../domain/nightChecks';
import type { LocalDate, Pull } from '../../domain/records';
import type { DateFormatter } from '../../utils/dateFormatter';

export function getCheckTitle(now: Date): string {
  return isMorning(now) ? "Last night's check" : "Tonight's check";
}

export function getPullLabel(pull: Pull): string {
  return pull === 'other' ? 'Other' : getUrgeType(pull).label;
}

/** "Sunday night, 10 January" */
export function formatNight(
  nightDate: LocalDate,
  { formatDateAs }: DateFormatter,
): string {
  const weekday = formatDateAs('weekday', nightDate);
  return `${weekday} night, ${formatDateAs('date', nightDate)}`;
}
