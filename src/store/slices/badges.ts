import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Badge } from '../../domain/records';

const initialState: Collection<Badge> = {};

export const badgesSlice = createSlice({
  name: 'badges',
  initialState,
  reducers: {
    badgeSaved(state, { payload }: PayloadAction<Badge>) {
      state[payload.id] = payload;
    },
  },
});

export const { badgeSaved } = badgesSlice.actions;
