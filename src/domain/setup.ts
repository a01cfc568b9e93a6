import Joi from 'joi';
import { formatInteger } from '../utils/formatCount';
import {
  getGoalValues,
  MAX_GOAL_DAYS,
  parseGoalDays,
  type GoalValues,
} from './goal';
import type { IsoTimestamp, Profile, StartMode } from './records';
import {
  createLinesSchema,
  createRuleSchema,
  createTextSchema,
} from './validation';

export const PROFILE_LIMITS = {
  exLabel: 40,
  reason: 500,
  ruleCount: 10,
  ruleLength: 120,
} as const;

/** The draft of the label and the start in Settings. */
export const COUNT_DRAFT_KEY = 'settings/count';

export type LabelValues = Pick<Profile, 'exLabel'>;
export type StartValues = Pick<Profile, 'startMode' | 'startAt'>;
export type ReasonValues = Pick<Profile, 'reason'>;
export type RulesValues = Pick<Profile, 'rules'>;
export type ReminderValues = Pick<Profile, 'reminderTime'>;

/** The answers of onboarding, as typed. Settings edits the same fields. */
export type SetupValues = LabelValues &
  StartValues &
  ReasonValues &
  RulesValues &
  GoalValues &
  ReminderValues;

export function createInitialSetupValues(now: Date): SetupValues {
  return {
    exLabel: '',
    startMode: 'past',
    startAt: now.toISOString(),
    reason: '',
    rules: [],
    ...getGoalValues(30),
    reminderTime: '21:00',
  };
}

export const labelSchema = Joi.object({
  exLabel: createTextSchema(
    PROFILE_LIMITS.exLabel,
    'Add a nickname or an initial.',
  ),
});

export const reasonSchema = Joi.object({
  reason: createTextSchema(
    PROFILE_LIMITS.reason,
    'Write a few words. You can change them later.',
  ),
});

export const rulesSchema = Joi.object({
  rules: createLinesSchema(PROFILE_LIMITS.ruleLength),
});

function getStartError(
  startAt: IsoTimestamp,
  startMode: StartMode,
  now: Date,
): string | undefined {
  const isInFuture = Date.parse(startAt) > now.getTime();
  if (startMode === 'past') {
    return isInFuture
      ? 'That time is still to come. Choose an earlier one.'
      : undefined;
  }
  return isInFuture ? undefined : 'That time has passed. Choose a later one.';
}

export function createStartSchema(
  { startMode }: StartValues,
  now: Date,
): Joi.ObjectSchema {
  return Joi.object({
    startAt: createRuleSchema<IsoTimestamp>(startAt =>
      getStartError(startAt, startMode, now),
    ),
  });
}

export function createGoalSchema({ goalChoice }: GoalValues): Joi.ObjectSchema {
  return Joi.object({
    customGoal: createRuleSchema<string>(text =>
      goalChoice === 'custom' && parseGoalDays(text) === undefined
        ? `Enter a whole number from 1 to ${formatInteger(MAX_GOAL_DAYS)}.`
        : undefined,
    ),
  });
}
