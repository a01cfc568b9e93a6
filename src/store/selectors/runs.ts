import { createSelector } from '@reduxjs/toolkit';
import type { Run } from '../../domain/records';
import type { RootState } from '../rootReducer';

/** All runs, newest first. */
export const selectRuns = createSelector(
  [(state: RootState) => state.runs],
  (runs): Run[] =>
    Object.values(runs).sort((first, second) => second.index - first.index),
);

/** The open run; undefined only before onboarding. */
export function selectCurrentRun(state: RootState): Run | undefined {
  return selectRuns(state)[0];
}

export function selectPreviousRun(state: RootState): Run | undefined {
  return selectRuns(state)[1];
}
