import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Trigger } from '../../domain/records';
import { removeRecord, setRecord } from '../collections';

const initialState: Collection<Trigger> = {};

export const triggersSlice = createSlice({
  name: 'triggers',
  initialState,
  reducers: {
    triggerSaved(state, { payload }: PayloadAction<Trigger>) {
      return setRecord(state, payload.id, payload);
    },
    triggerDeleted(state, { payload: id }: PayloadAction<string>) {
      return removeRecord(state, id);
    },
  },
});

export const { triggerSaved, triggerDeleted } = triggersSlice.actions;
