import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Draft } from '../../domain/records';

const initialState: Collection<Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(
      state,
      { payload }: PayloadAction<{ draftKey: string; draft: Draft }>,
    ) {
      state[payload.draftKey] = payload.draft;
    },
    draftDiscarded(state, { payload: draftKey }: PayloadAction<string>) {
      delete state[draftKey];
    },
  },
});

export const { draftSaved, draftDiscarded } = draftsSlice.actions;
