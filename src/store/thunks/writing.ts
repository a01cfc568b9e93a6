import type { UnknownAction } from '@reduxjs/toolkit';
import { hasProAccess } from '../../domain/entitlement';
import type { IsoTimestamp } from '../../domain/records';
import { trimText } from '../../domain/text';
import { findRunAt, type UrgeValues } from '../../domain/urgeHistory';
import {
  getDraftKey,
  type IncidentValues,
  type JournalValues,
  type TriggerValues,
  type WriteCollection,
} from '../../domain/writing';
import { selectRuns } from '../selectors/runs';
import { selectCanSaveRecord } from '../selectors/writing';
import {
  incidentEntryDeleted,
  incidentEntrySaved,
} from '../slices/incidentEntries';
import {
  journalEntryDeleted,
  journalEntrySaved,
} from '../slices/journalEntries';
import {
  pretendMessageDeleted,
  pretendMessageSaved,
  pretendThreadDeleted,
} from '../slices/pretendMessages';
import { triggerDeleted, triggerSaved } from '../slices/triggers';
import { urgeLogDeleted, urgeLogSaved } from '../slices/urgeLogs';
import type { AppThunk, SaveThunk } from '../types';
import { saveChange, type SaveOptions } from './storage';

/** Creates or replaces the record `id`, so a repeated call adds no second record. */
export type SaveRecord<Values> = (
  id: string,
  values: Values,
  options?: SaveOptions,
) => SaveThunk;

const DELETE_ACTIONS: Record<WriteCollection, (id: string) => UnknownAction> = {
  journalEntries: journalEntryDeleted,
  incidentEntries: incidentEntryDeleted,
  triggers: triggerDeleted,
  urgeLogs: urgeLogDeleted,
  pretendMessages: pretendMessageDeleted,
};

/** Returns whether the free limit allows a save of the record `id` at this moment. */
export function checkCanSaveRecord(
  collection: WriteCollection,
  id: string,
): AppThunk<boolean> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    const isPro = hasProAccess(state.entitlement, services.clock.now());
    return selectCanSaveRecord(state, collection, isPro, id);
  };
}

function createSaveRecord<Values>(
  collection: Exclude<WriteCollection, 'urgeLogs'>,
  createAction: (
    values: Values,
    identity: { id: string; createdAt: IsoTimestamp },
    now: IsoTimestamp,
  ) => UnknownAction,
): SaveRecord<Values> {
  return (id, values, options) =>
    async (dispatch, getState, { services }) => {
      if (!dispatch(checkCanSaveRecord(collection, id))) {
        return false;
      }
      const now = services.clock.now().toISOString();
      const createdAt = getState()[collection][id]?.createdAt ?? now;
      return dispatch(
        saveChange(createAction(values, { id, createdAt }, now), options),
      );
    };
}

export const saveJournalEntry = createSaveRecord<JournalValues>(
  'journalEntries',
  ({ body }, identity, now) =>
    journalEntrySaved({ ...identity, body: trimText(body), updatedAt: now }),
);

export const saveIncidentEntry = createSaveRecord<IncidentValues>(
  'incidentEntries',
  ({ title, body, happenedOn }, identity) =>
    incidentEntrySaved({
      ...identity,
      title: trimText(title),
      body: trimText(body),
      happenedOn,
    }),
);

export const saveTrigger = createSaveRecord<TriggerValues>(
  'triggers',
  ({ trigger, plan }, identity) =>
    triggerSaved({
      ...identity,
      trigger: trimText(trigger),
      plan: trimText(plan),
    }),
);

export const savePretendMessage = createSaveRecord<{ body: string }>(
  'pretendMessages',
  ({ body }, identity) =>
    pretendMessageSaved({ ...identity, body: trimText(body) }),
);

/** Saves an urge that was added or corrected after the fact, in the run that was open at its time. */
export const savePastUrge: SaveRecord<UrgeValues> =
  (id, values, options) => async (dispatch, getState) => {
    const run = findRunAt(selectRuns(getState()), values.at);
    return (
      run !== undefined &&
      dispatch(
        saveChange(urgeLogSaved({ ...values, id, runId: run.id }), options),
      )
    );
  };

/** Deletes the record `id` and its draft in one write. */
export function deleteRecord(
  collection: WriteCollection,
  id: string,
): SaveThunk {
  return saveChange(DELETE_ACTIONS[collection](id), {
    draftKey: getDraftKey(collection, id),
  });
}

export function deletePretendThread(): SaveThunk {
  return saveChange(pretendThreadDeleted());
}
