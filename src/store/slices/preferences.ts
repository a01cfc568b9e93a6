import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../domain/records';

const initialState: Preferences = { hapticsOn: true, appLockOn: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesEdited(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesEdited } = preferencesSlice.actions;
