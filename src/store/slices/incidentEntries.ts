import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, IncidentEntry } from '../../domain/records';

const initialState: Collection<IncidentEntry> = {};

export const incidentEntriesSlice = createSlice({
  name: 'incidentEntries',
  initialState,
  reducers: {
    incidentEntrySaved(state, { payload }: PayloadAction<IncidentEntry>) {
      state[payload.id] = payload;
    },
    incidentEntryDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
});

export const { incidentEntrySaved, incidentEntryDeleted } =
  incidentEntriesSlice.actions;
