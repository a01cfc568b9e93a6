import { getUrgeType } from '../../content/urgeTypes';
import type { UrgeLog } from '../../domain/records';
import {
  getMostFrequentDayPeriod,
  getMostFrequentUrgeType,
  getMostHelpfulAction,
  MIN_INSIGHT_URGE_COUNT,
  type DayPeriod,
  type HelpfulAction,
} from '../../domain/urgeInsights';
import { formatCount, formatInteger } from '../../utils/formatCount';

const DAY_PERIOD_PHRASES: Record<DayPeriod, string> = {
  morning: 'in the morning',
  afternoon: 'in the afternoon',
  evening: 'in the evening',
  night: 'late at night',
};

const ACTION_PHRASES: Record<HelpfulAction['action'], string> = {
  exercise: 'a calming exercise',
  pretend: 'a pretend message',
  helpline: 'turning to the helplines',
  reread: 'reading What really happened',
  nextStep: 'taking the next step',
};

function formatShare(count: number, total: number, noun: string): string {
  return `${formatInteger(count)} of ${formatCount(total, noun)}`;
}

/** The text for an `urgeCount` below MIN_INSIGHT_URGE_COUNT. */
export function describePendingInsights(urgeCount: number): string {
  const sentence = `After ${MIN_INSIGHT_URGE_COUNT} urges, you'll see when they tend to come and what helped.`;
  return urgeCount === 0
    ? sentence
    : `${sentence} You have logged ${urgeCount} so far.`;
}

export function describeUrgeType(urgeLogs: UrgeLog[]): string | undefined {
  const urgeType = getMostFrequentUrgeType(urgeLogs);
  if (urgeType === undefined) {
    return undefined;
  }
  const subject = urgeType.isTied
    ? 'One of your most common urges'
    : 'Your most common urge';
  const share = formatShare(urgeType.count, urgeLogs.length, 'urge');
  return `${subject} is “${getUrgeType(urgeType.value).label}”: ${share}.`;
}

export function describeDayPeriod(urgeLogs: UrgeLog[]): string | undefined {
  const period = getMostFrequentDayPeriod(urgeLogs);
  if (period === undefined) {
    return undefined;
  }
  const frequency = period.isTied ? 'often came' : 'came most often';
  const share = formatShare(period.count, urgeLogs.length, 'urge');
  return `Urges ${frequency} ${DAY_PERIOD_PHRASES[period.value]}: ${share}.`;
}

export function describeHelpfulAction(urgeLogs: UrgeLog[]): string | undefined {
  const helpfulAction = getMostHelpfulAction(urgeLogs);
  if (helpfulAction === undefined) {
    return undefined;
  }
  const { action, resistedCount, useCount } = helpfulAction;
  const share = formatShare(resistedCount, useCount, 'time');
  return `After ${ACTION_PHRASES[action]}, you did not reach out ${share}.`;
}
