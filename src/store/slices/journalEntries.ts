import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, JournalEntry } from '../../domain/records';

const initialState: Collection<JournalEntry> = {};

export const journalEntriesSlice = createSlice({
  name: 'journalEntries',
  initialState,
  reducers: {
    journalEntrySaved(state, { payload }: PayloadAction<JournalEntry>) {
      state[payload.id] = payload;
    },
    journalEntryDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
});

export const { journalEntrySaved, journalEntryDeleted } =
  journalEntriesSlice.actions;
