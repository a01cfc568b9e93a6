import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Draft } from '../../domain/records';
import { COUNT_DRAFT_KEY } from '../../domain/setup';
import { contactUndone } from '../events';
import { contactReported } from './runs';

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
  extraReducers: builder => {
    // That draft holds the start of the run that these actions replace.
    builder.addMatcher(isAnyOf(contactReported, contactUndone), state => {
      delete state[COUNT_DRAFT_KEY];
    });
  },
});

export const { draftSaved, draftDiscarded } = draftsSlice.actions;
