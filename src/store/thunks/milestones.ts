import { milestoneAcknowledged } from '../slices/runs';
import type { SaveThunk } from '../types';
import { saveChange } from './storage';

/** Records that the milestone at `days` was shown. Writes nothing if no run has the id `runId`. */
export function acknowledgeMilestone(runId: string, days: number): SaveThunk {
  return async (dispatch, getState) =>
    runId in getState().runs &&
    dispatch(
      saveChange(milestoneAcknowledged({ runId, days }), { isSilent: true }),
    );
}
