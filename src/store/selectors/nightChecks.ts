import { createSelector } from '@reduxjs/toolkit';
import {
  getBestStreak,
  getCurrentStreak,
  getNightStart,
} from '../../domain/nightChecks';
import type { LocalDate } from '../../domain/records';
import type { RootState } from '../rootReducer';

/** The date of every check, oldest first. */
export const selectNightDates = createSelector(
  [(state: RootState) => state.nightChecks],
  (nightChecks): LocalDate[] => Object.keys(nightChecks).sort(),
);

export const selectBestStreak = createSelector(
  [selectNightDates],
  getBestStreak,
);

export const selectCurrentStreak = createSelector(
  [selectNightDates, (_state: RootState, openDate: LocalDate) => openDate],
  (nightDates, openDate): number =>
    getCurrentStreak(nightDates, getNightStart(openDate)),
);
