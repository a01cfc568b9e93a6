import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, NightCheck } from '../../domain/records';

const initialState: Collection<NightCheck> = {};

export const nightChecksSlice = createSlice({
  name: 'nightChecks',
  initialState,
  reducers: {
    nightCheckSaved(state, { payload }: PayloadAction<NightCheck>) {
      state[payload.nightDate] = payload;
    },
  },
});

export const { nightCheckSaved } = nightChecksSlice.actions;
