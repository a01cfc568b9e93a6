import Joi from 'joi';
import type { IncidentEntry, JournalEntry, Trigger, UrgeLog } from './records';
import { getLocalDate } from './time';
import { createRuleSchema, createTextSchema } from './validation';

/** The record type of each collection that has a list and an editor in the Write tab. */
export interface EditableRecords {
  journalEntries: JournalEntry;
  incidentEntries: IncidentEntry;
  triggers: Trigger;
  urgeLogs: UrgeLog;
}

export type EditableCollection = keyof EditableRecords;

export type WriteCollection = EditableCollection | 'pretendMessages';

export type JournalValues = Pick<JournalEntry, 'body'>;
export type IncidentValues = Omit<IncidentEntry, 'id' | 'createdAt'>;
export type TriggerValues = Pick<Trigger, 'trigger' | 'plan'>;

export const ENTRY_BODY_LIMIT = 5000;
export const INCIDENT_TITLE_LIMIT = 80;
export const TRIGGER_LIMIT = 120;
export const TRIGGER_PLAN_LIMIT = 500;
export const PRETEND_MESSAGE_LIMIT = 2000;

const EMPTY_TEXT_MESSAGE = 'Write a few words first.';

export const journalSchema = Joi.object({
  body: createTextSchema(ENTRY_BODY_LIMIT, EMPTY_TEXT_MESSAGE),
});

export function createIncidentSchema(now: Date): Joi.ObjectSchema {
  return Joi.object({
    title: createTextSchema(INCIDENT_TITLE_LIMIT),
    body: createTextSchema(ENTRY_BODY_LIMIT, EMPTY_TEXT_MESSAGE),
    happenedOn: createRuleSchema<IncidentValues['happenedOn']>(date =>
      date !== null && date > getLocalDate(now)
        ? 'Choose today or an earlier day.'
        : undefined,
    ),
  });
}

export const triggerSchema = Joi.object({
  trigger: createTextSchema(TRIGGER_LIMIT, 'Name what sets you off.'),
  plan: createTextSchema(TRIGGER_PLAN_LIMIT, 'Add one thing you will do.'),
});

export const pretendMessageSchema = Joi.object({
  body: createTextSchema(PRETEND_MESSAGE_LIMIT, EMPTY_TEXT_MESSAGE),
});

/** Returns the draft key of the record `id`, or of the collection's new record without `id`. */
export function getDraftKey(
  collection: WriteCollection,
  id: string = 'new',
): string {
  return `${collection}/${id}`;
}
