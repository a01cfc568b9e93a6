import Joi from 'joi';
import type { IsoTimestamp } from './records';
import { resolveContactTime } from './runs';
import { createTextSchema } from './validation';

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
