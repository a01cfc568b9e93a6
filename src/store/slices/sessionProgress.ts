import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, SessionProgress } from '../../domain/records';

const initialState: Collection<SessionProgress> = {};

export const sessionProgressSlice = createSlice({
  name: 'sessionProgress',
  initialState,
  reducers: {
    sessionProgressSaved(state, { payload }: PayloadAction<SessionProgress>) {
      state[payload.sessionId] = payload;
    },
  },
});

export const { sessionProgressSaved } = sessionProgressSlice.actions;
