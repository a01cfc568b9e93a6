import { v4 as createUuid } from 'uuid';
import { getNightDate } from '../../domain/nightChecks';
import type { NightCheck } from '../../domain/records';
import { trimText } from '../../domain/text';
import { nightCheckSaved } from '../slices/nightChecks';
import type { SaveThunk } from '../types';
import { saveChange, type SaveOptions } from './storage';

type NightCheckAnswers = Omit<NightCheck, 'id' | 'savedAt'>;

/** Creates or replaces the check of `nightDate`. Saves nothing unless that night is open. */
export function saveNightCheck(
  { nightDate, keptDistance, pulls, note }: NightCheckAnswers,
  options?: SaveOptions,
): SaveThunk {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    if (nightDate !== getNightDate(now)) {
      return false;
    }
    const nightCheck: NightCheck = {
      id: getState().nightChecks[nightDate]?.id ?? createUuid(),
      nightDate,
      keptDistance,
      pulls,
      note: trimText(note),
      savedAt: now.toISOString(),
    };
    return dispatch(saveChange(nightCheckSaved(nightCheck), options));
  };
}
