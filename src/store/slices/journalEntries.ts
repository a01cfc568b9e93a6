import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, JournalEntry } from '../../domain/records';
import { removeRecord, setRecord } from '../collections';

const initialState: Collection<JournalEntry> = {};

export const journalEntriesSlice = createSlice({
  name: 'journalEntries',
  initialState,
  reducers: {
    journalEntrySaved(state, { payload }: PayloadAction<JournalEntry>) {
      return setRecord(state, payload.id, payload);
    },
    journalEntryDeleted(state, { payload: id }: PayloadAction<string>) {
      return removeRecord(state, id);
    },
  },
});

export const { journalEntrySaved, journalEntryDeleted } =
  journalEntriesSlice.actions;
