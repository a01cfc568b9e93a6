import Joi from 'joi';
import type { SafetyPlan } from './records';
import { trimLines, trimText } from './text';
import { createLinesSchema, createTextSchema } from './validation';

export type SafetyPlanValues = Omit<SafetyPlan, 'updatedAt'>;

export const SAFETY_PLAN_DRAFT_KEY = 'safetyPlan';

export const SAFETY_PLAN_LIMITS = {
  lineCount: 20,
  lineLength: 200,
  codeWordLength: 200,
  stepsLength: 2000,
} as const;

export const EMPTY_SAFETY_PLAN: SafetyPlanValues = {
  contacts: [],
  places: [],
  items: [],
  codeWord: '',
  steps: '',
};

/** Every field is optional, so a partial plan can be saved. */
export function createSafetyPlanSchema(): Joi.ObjectSchema {
  const linesSchema = createLinesSchema(SAFETY_PLAN_LIMITS.lineLength);
  return Joi.object({
    contacts: linesSchema,
    places: linesSchema,
    items: linesSchema,
    codeWord: createTextSchema(SAFETY_PLAN_LIMITS.codeWordLength),
    steps: createTextSchema(SAFETY_PLAN_LIMITS.stepsLength),
  });
}

/** Returns the five fields of `plan`, trimmed and without blank lines. */
export function trimSafetyPlan(plan: SafetyPlanValues): SafetyPlanValues {
  return {
    contacts: trimLines(plan.contacts),
    places: trimLines(plan.places),
    items: trimLines(plan.items),
    codeWord: trimText(plan.codeWord),
    steps: trimText(plan.steps),
  };
}

export function isSafetyPlanEmpty(plan: SafetyPlanValues): boolean {
  return Object.values(trimSafetyPlan(plan)).every(field => field.length === 0);
}
