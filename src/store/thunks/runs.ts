import { v4 as createUuid } from 'uuid';
import {
  createRun,
  getStartFields,
  resolveContactTime,
} from '../../domain/runs';
import { trimText } from '../../domain/text';
import { contactUndone } from '../events';
import { selectCurrentRun, selectPreviousRun } from '../selectors/runs';
import { contactReported } from '../slices/runs';
import type { SaveThunk } from '../types';
import { saveChange, type SaveOptions } from './storage';

interface ContactReport {
  /** The run that the user saw. If it has already ended, the report is a repeat and saves nothing. */
  runId: string;
  /** Null for the moment of confirming. */
  contactAt: Date | null;
  note: string;
}

export function reportContact(
  { runId, contactAt, note }: ContactReport,
  options?: SaveOptions,
): SaveThunk {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const run = selectCurrentRun(getState());
    const startAt =
      run && resolveContactTime(contactAt ?? now, run.startAt, now);
    if (run?.id !== runId || !startAt) {
      return false;
    }
    const nextRun = createRun(
      { id: createUuid(), index: run.index + 1, startAt },
      now,
    );
    return dispatch(
      saveChange(
        contactReported({
          endedRunId: runId,
          note: trimText(note) || null,
          nextRun,
        }),
        options,
      ),
    );
  };
}

/** Removes the current run if its id is `runId`, and reopens the run before it. */
export function undoContact(runId: string): SaveThunk {
  return async (dispatch, getState, { services }) => {
    const previousRun = selectPreviousRun(getState());
    if (
      previousRun === undefined ||
      selectCurrentRun(getState())?.id !== runId
    ) {
      return false;
    }
    const { acknowledgedMilestoneDays } = getStartFields(
      previousRun.startAt,
      services.clock.now(),
    );
    return dispatch(
      saveChange(
        contactUndone({
          removedRunId: runId,
          reopenedRunId: previousRun.id,
          acknowledgedMilestoneDays,
        }),
      ),
    );
  };
}
