import { convertToAsciiDigits } from './digits';

export const MAX_GOAL_DAYS = 3650;
export const GOAL_PRESETS = [14, 30, 60, 90] as const;

export interface GoalValues {
  goalChoice: (typeof GOAL_PRESETS)[number] | 'custom' | 'open';
  customGoal: string;
}

const DAY_COUNT_PATTERN = /^(\d+|[1-9][,.'’\s]\d{3})(\s?days?)?$/i;

/** Parses a typed goal, such as "45", "1,000" or "45 days". Returns undefined outside 1 to MAX_GOAL_DAYS. */
export function parseGoalDays(text: string): number | undefined {
  const match = DAY_COUNT_PATTERN.exec(convertToAsciiDigits(text).trim());
  const days = Number(match?.[1].replace(/\D/g, ''));
  return days >= 1 && days <= MAX_GOAL_DAYS ? days : undefined;
}

/** Returns the goal of validated `values`, or null for an open-ended count. */
export function getGoalDays({
  goalChoice,
  customGoal,
}: GoalValues): number | null {
  if (goalChoice === 'custom') {
    return parseGoalDays(customGoal) ?? null;
  }
  return goalChoice === 'open' ? null : goalChoice;
}

export function getGoalValues(goalDays: number | null): GoalValues {
  const goalChoice =
    goalDays === null ? 'open' : GOAL_PRESETS.find(days => days === goalDays);
  return goalChoice === undefined
    ? { goalChoice: 'custom', customGoal: String(goalDays) }
    : { goalChoice, customGoal: '' };
}
