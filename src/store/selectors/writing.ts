import { createSelector } from '@reduxjs/toolkit';
import { canAddRecord } from '../../domain/freeLimits';
import type { Collection, IsoTimestamp } from '../../domain/records';
import { getDraftKey, type WriteCollection } from '../../domain/writing';
import type { RootState } from '../rootReducer';
import { sortNewestFirst } from './sortNewestFirst';

function createNewestFirstSelector<Item extends { createdAt: IsoTimestamp }>(
  selectCollection: (state: RootState) => Collection<Item>,
): (state: RootState) => Item[] {
  return createSelector([selectCollection], (collection: Collection<Item>) =>
    sortNewestFirst(collection, 'createdAt'),
  );
}

export const selectJournalEntries = createNewestFirstSelector(
  state => state.journalEntries,
);
export const selectIncidentEntries = createNewestFirstSelector(
  state => state.incidentEntries,
);
export const selectTriggers = createNewestFirstSelector(
  state => state.triggers,
);
export const selectPretendMessages = createNewestFirstSelector(
  state => state.pretendMessages,
);

export const selectRecordCount = createSelector(
  [(state: RootState, collection: WriteCollection) => state[collection]],
  (records): number => Object.keys(records).length,
);

/** Whether the free limit allows a save of the record `id`, or of a new record without `id`. */
export function selectCanSaveRecord(
  state: RootState,
  collection: WriteCollection,
  isPro: boolean,
  id?: string,
): boolean {
  return (
    collection === 'urgeLogs' ||
    (id !== undefined && id in state[collection]) ||
    canAddRecord(collection, selectRecordCount(state, collection), isPro)
  );
}

/** Whether the record `id` has a draft, or a new record has one without `id`. */
export function selectHasDraft(
  state: RootState,
  collection: WriteCollection,
  id?: string,
): boolean {
  return getDraftKey(collection, id) in state.drafts;
}
