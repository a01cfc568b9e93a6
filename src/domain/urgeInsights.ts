import type { UrgeAction, UrgeLog, UrgeTypeId } from './records';

/** A shorter log yields no insights. */
export const MIN_INSIGHT_URGE_COUNT = 5;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export interface MostFrequent<Value> {
  value: Value;
  count: number;
  /** Whether another value has the same `count`. */
  isTied: boolean;
}

export interface HelpfulAction {
  action: Exclude<UrgeAction, 'none'>;
  useCount: number;
  resistedCount: number;
}

export function countResistedUrges(urgeLogs: readonly UrgeLog[]): number {
  return urgeLogs.filter(urgeLog => !urgeLog.actedOn).length;
}

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Ignores null values, and returns undefined if no value repeats. Ties go to the first in alphabetical order. */
function getMostFrequent<Value extends string>(
  urgeLogs: readonly UrgeLog[],
  getValue: (urgeLog: UrgeLog) => Value | null,
): MostFrequent<Value> | undefined {
  if (urgeLogs.length < MIN_INSIGHT_URGE_COUNT) {
    return undefined;
  }
  const counts = {} as Record<Value, number>;
  for (const urgeLog of urgeLogs) {
    const value = getValue(urgeLog);
    if (value !== null) {
      counts[value] = (counts[value] ?? 0) + 1;
    }
  }
  const count = Math.max(...Object.values<number>(counts));
  const values = (Object.keys(counts) as Value[])
    .filter(value => counts[value] === count)
    .sort();
  return count > 1
    ? { value: values[0], count, isTied: values.length > 1 }
    : undefined;
}

export function getMostFrequentUrgeType(
  urgeLogs: readonly UrgeLog[],
): MostFrequent<UrgeTypeId> | undefined {
  return getMostFrequent(urgeLogs, urgeLog => urgeLog.urgeType);
}

/** Uses the current time zone, because an UrgeLog stores none. */
export function getMostFrequentDayPeriod(
  urgeLogs: readonly UrgeLog[],
): MostFrequent<DayPeriod> | undefined {
  return getMostFrequent(urgeLogs, urgeLog =>
    getDayPeriod(new Date(urgeLog.at).getHours()),
  );
}

/** Returns the action with the highest `resistedCount`. Ties go to the lower `useCount`. */
export function getMostHelpfulAction(
  urgeLogs: readonly UrgeLog[],
): HelpfulAction | undefined {
  if (urgeLogs.length < MIN_INSIGHT_URGE_COUNT) {
    return undefined;
  }
  const totals: Record<string, HelpfulAction> = {};
  for (const { actionTaken: action, actedOn } of urgeLogs) {
    if (action !== 'none') {
      const total = (totals[action] ??= {
        action,
        useCount: 0,
        resistedCount: 0,
      });
      total.useCount += 1;
      total.resistedCount += actedOn ? 0 : 1;
    }
  }
  // The last comparison makes the result independent of the order in which storage returns rows.
  return Object.values(totals)
    .filter(total => total.resistedCount > 0)
    .sort(
      (first, second) =>
        second.resistedCount - first.resistedCount ||
        first.useCount - second.useCount ||
        (first.action < second.action ? -1 : 1),
    )[0];
}
