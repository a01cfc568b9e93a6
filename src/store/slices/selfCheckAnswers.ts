import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, SelfCheckAnswer } from '../../domain/records';

const initialState: Collection<SelfCheckAnswer> = {};

export const selfCheckAnswersSlice = createSlice({
  name: 'selfCheckAnswers',
  initialState,
  reducers: {
    selfCheckAnswerSaved(state, { payload }: PayloadAction<SelfCheckAnswer>) {
      state[payload.statementId] = payload;
    },
    selfCheckAnswersCleared: () => initialState,
  },
});

export const { selfCheckAnswerSaved, selfCheckAnswersCleared } =
  selfCheckAnswersSlice.actions;
