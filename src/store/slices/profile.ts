import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../domain/records';
import { onboardingCompleted } from '../events';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    profileEdited(state, { payload }: PayloadAction<Partial<Profile>>) {
      if (state !== null) {
        Object.assign(state, payload);
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(
      onboardingCompleted,
      (_state, { payload }) => payload.profile,
    );
  },
});

export const { profileEdited } = profileSlice.actions;
