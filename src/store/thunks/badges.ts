import { selectPendingBadges } from '../selectors/badges';
import { badgeSaved } from '../slices/badges';
import type { SaveThunk } from '../types';
import { saveChange } from './storage';

/** Stores each badge whose rule the state meets. Writes nothing if there is none, or no profile. */
export function awardBadges(): SaveThunk {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const badges = state.profile === null ? [] : selectPendingBadges(state);
    if (badges.length === 0) {
      return false;
    }
    const earnedAt = services.clock.now().toISOString();
    const actions = badges.map(({ id }) => badgeSaved({ id, earnedAt }));
    return dispatch(saveChange(actions, { isSilent: true }));
  };
}
