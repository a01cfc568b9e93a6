import { createSlice } from '@reduxjs/toolkit';

/** `blockerCount` is the number of mounted screens whose unsaved state a runtime restart would lose. */
export const runtimeRestartSlice = createSlice({
  name: 'runtimeRestart',
  initialState: { blockerCount: 0 },
  reducers: {
    restartBlocked(state) {
      state.blockerCount += 1;
    },
    restartUnblocked(state) {
      state.blockerCount -= 1;
    },
  },
});

export const { restartBlocked, restartUnblocked } = runtimeRestartSlice.actions;
