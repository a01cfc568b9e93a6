import { draftDiscarded, draftSaved } from '../slices/drafts';
import type { SaveThunk } from '../types';
import { saveChange } from './storage';

/** Keeps a row far below the 1 MB that Android can read, at three UTF-8 bytes per code unit. */
const MAX_DRAFT_LENGTH = 100_000;

/** Does nothing without a profile, so an editor that unmounts after "Delete all data" writes nothing. */
export function saveDraft(draftKey: string, values: object): SaveThunk {
  return async (dispatch, getState, { services }) => {
    if (
      getState().profile === null ||
      JSON.stringify(values).length > MAX_DRAFT_LENGTH
    ) {
      return false;
    }
    const draft = { values, updatedAt: services.clock.now().toISOString() };
    return dispatch(
      saveChange(draftSaved({ draftKey, draft }), { isSilent: true }),
    );
  };
}

export function discardDraft(draftKey: string): SaveThunk {
  return saveChange(draftDiscarded(draftKey), { isSilent: true });
}
