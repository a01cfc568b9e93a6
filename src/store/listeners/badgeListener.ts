import { writeFailed } from '../rootReducer';
import { BADGE_SOURCE_SLICES } from '../selectors/badges';
import { loadSucceeded } from '../slices/startup';
import { awardBadges } from '../thunks/badges';
import type { StartListener } from '../types';

/**
 * Awards badges at launch and after each change to their source slices. A rollback is no trigger,
 * so a badge whose write failed waits for the next change or launch.
 */
export const startBadgeListener: StartListener = ({ startListening }) => {
  const stopListening = startListening({
    predicate: (action, state, previousState) =>
      loadSucceeded.match(action) ||
      (!writeFailed.match(action) &&
        BADGE_SOURCE_SLICES.some(name => state[name] !== previousState[name])),
    async effect(_action, { delay, dispatch }) {
      // Queues the badge's write behind the change's write, whose failure cancels both.
      await delay(0);
      await dispatch(awardBadges());
    },
  });
  return () => stopListening({ cancelActive: true });
};
