import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, IncidentEntry } from '../../domain/records';
import { removeRecord, setRecord } from '../collections';

const initialState: Collection<IncidentEntry> = {};

export const incidentEntriesSlice = createSlice({
  name: 'incidentEntries',
  initialState,
  reducers: {
    incidentEntrySaved(state, { payload }: PayloadAction<IncidentEntry>) {
      return setRecord(state, payload.id, payload);
    },
    incidentEntryDeleted(state, { payload: id }: PayloadAction<string>) {
      return removeRecord(state, id);
    },
  },
});

export const { incidentEntrySaved, incidentEntryDeleted } =
  incidentEntriesSlice.actions;
