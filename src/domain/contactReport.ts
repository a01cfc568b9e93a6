import Joi from 'joi';
import type { IsoTimestamp } from './records';
import { resolveContactTime } from './runs';
import { createRuleSchema, createTextSchema } from './validation';

export const CONTACT_NOTE_LIMIT = 500;

export const contactNoteSchema = Joi.object({
  note: createTextSchema(CONTACT_NOTE_LIMIT),
});

/** Returns the message for a contact time outside the range from `runStartAt` to `now`. */
export function getContactTimeError(
  contactAt: Date,
  runStartAt: IsoTimestamp,
  now: Date,
  runStartText: string,
): string | undefined {
  return resolveContactTime(contactAt, runStartAt, now) === null
    ? `Choose a time between ${runStartText} and now.`
    : undefined;
}

/** The schema of a corrected start, which is the contact that ended the run from `previousStartAt`. */
export function createCorrectedStartSchema(
  previousStartAt: IsoTimestamp,
  now: Date,
  previousStartText: string,
): Joi.ObjectSchema {
  return Joi.object({
    startAt: createRuleSchema<IsoTimestamp>(startAt =>
      getContactTimeError(
        new Date(startAt),
        previousStartAt,
        now,
        previousStartText,
      ),
    ),
  });
}
