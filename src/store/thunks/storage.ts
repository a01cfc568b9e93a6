import type { UnknownAction } from '@reduxjs/toolkit';
import { draftDiscarded } from '../slices/drafts';
import { loadFailed, loadSucceeded } from '../slices/startup';
import type { AppThunk, SaveThunk } from '../types';

export interface SaveOptions {
  /** The draft to remove in the same write. */
  draftKey?: string;
  /** Suppresses the error toast, for a write that the user did not ask for. */
  isSilent?: boolean;
}

/** Dispatches `actions` and writes their changes in one transaction. A failed write is rolled back. */
export function saveChange(
  actions: UnknownAction | UnknownAction[],
  { draftKey, isSilent = false }: SaveOptions = {},
): SaveThunk {
  return async (dispatch, getState, { persistence, onWriteError }) => {
    let isSaved = false;
    if (getState().startup.loadStatus !== 'failed') {
      [actions].flat().forEach(action => dispatch(action));
      if (draftKey !== undefined) {
        dispatch(draftDiscarded(draftKey));
      }
      isSaved = await persistence.flushChanges();
    }
    if (!isSaved && !isSilent) {
      onWriteError();
    }
    return isSaved;
  };
}

/** Reads storage at launch or after a failed read, and resolves to whether it succeeded. */
export function loadSavedData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { persistence }) => {
    try {
      dispatch(loadSucceeded(await persistence.loadState()));
      return true;
    } catch {
      dispatch(loadFailed());
      return false;
    }
  };
}

/** Resolves to whether storage was emptied. The reminder listener and the lock react to dataDeleted. */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.clearState();
}
