import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, UrgeLog } from '../../domain/records';
import { copyCollection, removeRecord, setRecord } from '../collections';
import { contactUndone } from '../events';

const initialState: Collection<UrgeLog> = {};

export const urgeLogsSlice = createSlice({
  name: 'urgeLogs',
  initialState,
  reducers: {
    urgeLogSaved(state, { payload }: PayloadAction<UrgeLog>) {
      return setRecord(state, payload.id, payload);
    },
    urgeLogDeleted(state, { payload: id }: PayloadAction<string>) {
      return removeRecord(state, id);
    },
  },
  extraReducers: builder => {
    builder.addCase(
      contactUndone,
      (state, { payload: { removedRunId, reopenedRunId } }) => {
        const urgeLogs = copyCollection(state);
        for (const urgeLog of Object.values(urgeLogs)) {
          if (urgeLog.runId === removedRunId) {
            urgeLogs[urgeLog.id] = { ...urgeLog, runId: reopenedRunId };
          }
        }
        return Object.freeze(urgeLogs);
      },
    );
  },
});

export const { urgeLogSaved, urgeLogDeleted } = urgeLogsSlice.actions;
