import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dataDeleted, onboardingCompleted } from '../events';

interface StartupState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Whether the successful read at launch found no row. */
  wasStorageEmpty: boolean;
  /** Keeps onboarding and its answers mounted until the write of the profile has a result. */
  isSavingOnboarding: boolean;
}

const initialState: StartupState = {
  loadStatus: 'loading',
  wasStorageEmpty: false,
  isSavingOnboarding: false,
};

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    loadSucceeded(state, { payload }: PayloadAction<{ isEmpty: boolean }>) {
      state.loadStatus = 'loaded';
      state.wasStorageEmpty = payload.isEmpty;
    },
    loadFailed(state) {
      state.loadStatus = 'failed';
    },
    onboardingWriteSettled(state) {
      state.isSavingOnboarding = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(onboardingCompleted, state => {
        state.isSavingOnboarding = true;
      })
      .addCase(dataDeleted, state => {
        state.loadStatus = 'loaded';
      });
  },
});

export const { loadSucceeded, loadFailed, onboardingWriteSettled } =
  startupSlice.actions;
