import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, UrgeLog } from '../../domain/records';
import { contactUndone } from '../events';

const initialState: Collection<UrgeLog> = {};

export const urgeLogsSlice = createSlice({
  name: 'urgeLogs',
  initialState,
  reducers: {
    urgeLogSaved(state, { payload }: PayloadAction<UrgeLog>) {
      state[payload.id] = payload;
    },
    urgeLogDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  extraReducers: builder => {
    builder.addCase(
      contactUndone,
      (state, { payload: { removedRunId, reopenedRunId } }) => {
        for (const urgeLog of Object.values(state)) {
          if (urgeLog.runId === removedRunId) {
            urgeLog.runId = reopenedRunId;
          }
        }
      },
    );
  },
});

export const { urgeLogSaved, urgeLogDeleted } = urgeLogsSlice.actions;
