import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Trigger } from '../../domain/records';

const initialState: Collection<Trigger> = {};

export const triggersSlice = createSlice({
  name: 'triggers',
  initialState,
  reducers: {
    triggerSaved(state, { payload }: PayloadAction<Trigger>) {
      state[payload.id] = payload;
    },
    triggerDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
});

export const { triggerSaved, triggerDeleted } = triggersSlice.actions;
