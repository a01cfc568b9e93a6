import { createSelector } from '@reduxjs/toolkit';
import type { UrgeAction, UrgeLog } from '../../domain/records';
import {
  countResistedUrges,
  getMostHelpfulAction,
} from '../../domain/urgeInsights';
import type { RootState } from '../rootReducer';

/** For totals, which do not need the cost of sorting. */
export const selectUnsortedUrgeLogs = createSelector(
  [(state: RootState) => state.urgeLogs],
  (urgeLogs): UrgeLog[] => Object.values(urgeLogs),
);

export const selectResistedUrgeCount = createSelector(
  [selectUnsortedUrgeLogs],
  countResistedUrges,
);

export const selectMostHelpfulAction = createSelector(
  [selectUnsortedUrgeLogs],
  (urgeLogs): UrgeAction | undefined => getMostHelpfulAction(urgeLogs)?.action,
);
