import { createSelector } from '@reduxjs/toolkit';
import {
  BADGES,
  type BadgeDefinition,
  type BadgeMetric,
} from '../../content/badges';
import type { Collection } from '../../domain/records';
import type { RootState } from '../rootReducer';
import { selectBestStreak } from './nightChecks';
import {
  selectResistedUrgeCount,
  selectUnsortedUrgeLogs,
} from './urgeInsights';

type MetricSelector = (state: RootState) => number;

/** The slices that the metrics read. */
export const BADGE_SOURCE_SLICES = [
  'incidentEntries',
  'journalEntries',
  'nightChecks',
  'pretendMessages',
  'sessionProgress',
  'triggers',
  'urgeLogs',
] as const;

function createCountSelector(
  sliceName: (typeof BADGE_SOURCE_SLICES)[number],
): MetricSelector {
  return createSelector(
    [(state: RootState): Collection<unknown> => state[sliceName]],
    records => Object.keys(records).length,
  );
}

/** Each selector is memoized, so a save recomputes only the metrics of the slice that it changed. */
const METRIC_SELECTORS: Record<BadgeMetric, MetricSelector> = {
  resistedUrges: selectResistedUrgeCount,
  exerciseUrges: createSelector(
    [selectUnsortedUrgeLogs],
    urgeLogs =>
      urgeLogs.filter(urgeLog => urgeLog.actionTaken === 'exercise').length,
  ),
  nightChecks: createCountSelector('nightChecks'),
  bestStreak: selectBestStreak,
  journalEntries: createCountSelector('journalEntries'),
  pretendMessages: createCountSelector('pretendMessages'),
  triggers: createCountSelector('triggers'),
  incidentEntries: createCountSelector('incidentEntries'),
  completedSessions: createSelector(
    [(state: RootState) => state.sessionProgress],
    sessions =>
      Object.values(sessions).filter(session => session.completedAt !== null)
        .length,
  ),
};

export function selectBadgeMetric(
  state: RootState,
  metric: BadgeMetric,
): number {
  return METRIC_SELECTORS[metric](state);
}

/** Returns the badges that have reached their target and are not stored yet. */
export function selectPendingBadges(state: RootState): BadgeDefinition[] {
  return BADGES.filter(
    ({ id, metric, target }) =>
      state.badges[id] === undefined &&
      selectBadgeMetric(state, metric) >= target,
  );
}
