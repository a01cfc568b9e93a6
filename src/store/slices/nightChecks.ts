import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, NightCheck } from '../../domain/records';
import { setRecord } from '../collections';

const initialState: Collection<NightCheck> = {};

export const nightChecksSlice = createSlice({
  name: 'nightChecks',
  initialState,
  reducers: {
    nightCheckSaved(state, { payload }: PayloadAction<NightCheck>) {
      return setRecord(state, payload.nightDate, payload);
    },
  },
});

export const { nightCheckSaved } = nightChecksSlice.actions;
