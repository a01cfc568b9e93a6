import type { Collection, SessionProgress } from '../../src/domain/records';
import type { PersistedState } from '../../src/store/persistedState';
import {
  createProEntitlement,
  createRuns,
  createState,
  getDaysAgo,
} from './builders';
import { createHistory } from './createHistory';
import { SAFETY_PLAN } from './sampleTexts';

function createSessionProgress(
  completedCount: number,
  now: Date,
): Collection<SessionProgress> {
  const sessionIds = Array.from(
    { length: completedCount },
    (_, index) => index + 1,
  );
  return Object.fromEntries(
    sessionIds.map(sessionId => [
      sessionId,
      { sessionId, completedAt: getDaysAgo(12 - sessionId, now) },
    ]),
  );
}

function createDay12State(now: Date): PersistedState {
  const startAt = getDaysAgo(12.321, now);
  return createState({
    now,
    startAt,
    ...createHistory({
      now,
      runs: createRuns([startAt], now),
      dayCount: 12,
      urgeCount: 43,
      journalCount: 3,
      incidentCount: 2,
      triggerCount: 2,
      messageCount: 3,
    }),
    sessionProgress: createSessionProgress(2, now),
    safetyPlan: { ...SAFETY_PLAN, updatedAt: startAt },
  });
}

function createFreeLimitsState(now: Date): PersistedState {
  const startTimes = [80, 71, 45, 20.4].map(days => getDaysAgo(days, now));
  return createState({
    now,
    startAt: startTimes[0],
    ...createHistory({
      now,
      runs: createRuns(startTimes, now),
      dayCount: 80,
      urgeCount: 120,
      journalCount: 5,
      incidentCount: 5,
      triggerCount: 5,
      messageCount: 20,
    }),
    sessionProgress: createSessionProgress(3, now),
  });
}

function createProYearState(now: Date): PersistedState {
  const startTimes = [420, 411, 372.6].map(days => getDaysAgo(days, now));
  return createState({
    now,
    startAt: startTimes[0],
    profile: { goalDays: 365 },
    entitlement: createProEntitlement(now),
    ...createHistory({
      now,
      runs: createRuns(startTimes, now),
      dayCount: 420,
      urgeCount: 1825,
      journalCount: 500,
      incidentCount: 24,
      triggerCount: 9,
      messageCount: 1000,
    }),
    sessionProgress: createSessionProgress(9, now),
    safetyPlan: { ...SAFETY_PLAN, updatedAt: startTimes[0] },
  });
}

export const SCENARIOS = {
  'day-12': createDay12State,
  upcoming: (now: Date) =>
    createState({ now, startAt: getDaysAgo(-3.096, now) }),
  'free-limits': createFreeLimitsState,
  'pro-year': createProYearState,
  /** Reads of this data fail until the panel or a reload ends the fault. */
  'read-failure': createDay12State,
};

export type ScenarioName = keyof typeof SCENARIOS;
