import type { UrgeLog } from '../../domain/records';
import { selectCurrentRun } from '../selectors/runs';
import { urgeLogSaved } from '../slices/urgeLogs';
import type { SaveThunk } from '../types';
import { saveChange } from './storage';

/** Saves `urge` under the current run, which it never changes. A repeat with the same id replaces it. */
export function logUrge(urge: Omit<UrgeLog, 'runId'>): SaveThunk {
  return async (dispatch, getState) => {
    const run = selectCurrentRun(getState());
    return (
      run !== undefined &&
      dispatch(saveChange(urgeLogSaved({ ...urge, runId: run.id })))
    );
  };
}
