import {
  combineReducers,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { dataDeleted } from './events';
import {
  createInitialState,
  persistedReducers,
  type PersistedState,
} from './persistedState';
import { notificationsSlice } from './slices/notifications';
import { runtimeRestartSlice } from './slices/runtimeRestart';
import { startupSlice } from './slices/startup';

/** Slices that last only as long as the process. */
const transientReducers = {
  notifications: notificationsSlice.reducer,
  runtimeRestart: runtimeRestartSlice.reducer,
  startup: startupSlice.reducer,
};

export const TRANSIENT_SLICE_NAMES = Object.keys(transientReducers);

const reduceSlices = combineReducers({
  ...persistedReducers,
  ...transientReducers,
});

export type RootState = ReturnType<typeof reduceSlices>;

/** The payload is the state that storage still holds. */
export const writeFailed = createAction<PersistedState>('storage/writeFailed');

export function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const nextState = reduceSlices(state, action);
  if (writeFailed.match(action)) {
    return restoreSavedState(nextState, action.payload);
  }
  return dataDeleted.match(action)
    ? { ...nextState, ...createInitialState() }
    : nextState;
}

/** Unsaved drafts stay in memory, so that leaving an editor loses no text while storage fails. */
function restoreSavedState(
  state: RootState,
  savedState: PersistedState,
): RootState {
  const restoredState = { ...state };
  for (const name of Object.keys(
    persistedReducers,
  ) as (keyof PersistedState)[]) {
    Object.assign(restoredState, { [name]: savedState[name] });
  }
  // The store's answer is true whether or not it is saved; the next write includes it.
  restoredState.entitlement = state.entitlement;
  const drafts = { ...savedState.drafts, ...state.drafts };
  // A new drafts object would start another write, so an unchanged one is reused.
  restoredState.drafts = shallowEqual(drafts, state.drafts)
    ? state.drafts
    : drafts;
  return restoredState;
}
