import { createAction } from '@reduxjs/toolkit';
import type { Profile, Run } from '../domain/records';

// Actions that more than one slice handles.

export const onboardingCompleted = createAction<{ profile: Profile; run: Run }>(
  'onboardingCompleted',
);

export const dataDeleted = createAction('dataDeleted');

export const contactUndone = createAction<{
  removedRunId: string;
  reopenedRunId: string;
  acknowledgedMilestoneDays: number;
}>('contactUndone');
