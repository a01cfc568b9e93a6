import { createSelector } from '@reduxjs/toolkit';
import type { UrgeLog } from '../../domain/records';
import type { RootState } from '../rootReducer';
import { sortNewestFirst } from './sortNewestFirst';

/** All urges, newest first. */
export const selectUrgeLogs = createSelector(
  [(state: RootState) => state.urgeLogs],
  (urgeLogs): UrgeLog[] => sortNewestFirst(urgeLogs, 'at'),
);
