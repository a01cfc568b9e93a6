import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection, Run } from '../../domain/records';
import { contactUndone, onboardingCompleted } from '../events';

const initialState: Collection<Run> = {};

type StartChange = Pick<Run, 'id' | 'startAt' | 'acknowledgedMilestoneDays'>;

export const runsSlice = createSlice({
  name: 'runs',
  initialState,
  reducers: {
    contactReported(
      state,
      {
        payload,
      }: PayloadAction<{
        endedRunId: string;
        note: string | null;
        nextRun: Run;
      }>,
    ) {
      const endedRun = state[payload.endedRunId];
      endedRun.endAt = payload.nextRun.startAt;
      endedRun.endNote = payload.note;
      state[payload.nextRun.id] = payload.nextRun;
    },
    startChanged(state, { payload }: PayloadAction<StartChange>) {
      const run = Object.assign(state[payload.id], payload);
      const previousRun = Object.values(state).find(
        ({ index }) => index === run.index - 1,
      );
      if (previousRun !== undefined) {
        previousRun.endAt = run.startAt;
      }
    },
    milestoneAcknowledged(
      state,
      { payload }: PayloadAction<{ runId: string; days: number }>,
    ) {
      const run = state[payload.runId];
      run.acknowledgedMilestoneDays = Math.max(
        run.acknowledgedMilestoneDays,
        payload.days,
      );
    },
  },
  extraReducers: builder => {
    builder
      .addCase(onboardingCompleted, (_state, { payload: { run } }) => ({
        [run.id]: run,
      }))
      .addCase(
        contactUndone,
        (
          state,
          {
            payload: { removedRunId, reopenedRunId, acknowledgedMilestoneDays },
          },
        ) => {
          delete state[removedRunId];
          Object.assign(state[reopenedRunId], {
            endAt: null,
            endNote: null,
            acknowledgedMilestoneDays,
          });
        },
      );
  },
});

export const { contactReported, startChanged, milestoneAcknowledged } =
  runsSlice.actions;
