import type { StateFromReducersMapObject } from '@reduxjs/toolkit';
import { badgesSlice } from './slices/badges';
import { draftsSlice } from './slices/drafts';
import { entitlementSlice } from './slices/entitlement';
import { incidentEntriesSlice } from './slices/incidentEntries';
import { journalEntriesSlice } from './slices/journalEntries';
import { nightChecksSlice } from './slices/nightChecks';
import { preferencesSlice } from './slices/preferences';
import { pretendMessagesSlice } from './slices/pretendMessages';
import { profileSlice } from './slices/profile';
import { runsSlice } from './slices/runs';
import { safetyPlanSlice } from './slices/safetyPlan';
import { selfCheckAnswersSlice } from './slices/selfCheckAnswers';
import { sessionProgressSlice } from './slices/sessionProgress';
import { triggersSlice } from './slices/triggers';
import { urgeLogsSlice } from './slices/urgeLogs';

/** Slices stored as one row each. The property names are part of the storage format. */
const singletonReducers = {
  entitlement: entitlementSlice.reducer,
  preferences: preferencesSlice.reducer,
  profile: profileSlice.reducer,
  safetyPlan: safetyPlanSlice.reducer,
};

/** Slices stored as one row per record. The property names are part of the storage format. */
const collectionReducers = {
  badges: badgesSlice.reducer,
  drafts: draftsSlice.reducer,
  incidentEntries: incidentEntriesSlice.reducer,
  journalEntries: journalEntriesSlice.reducer,
  nightChecks: nightChecksSlice.reducer,
  pretendMessages: pretendMessagesSlice.reducer,
  runs: runsSlice.reducer,
  selfCheckAnswers: selfCheckAnswersSlice.reducer,
  sessionProgress: sessionProgressSlice.reducer,
  triggers: triggersSlice.reducer,
  urgeLogs: urgeLogsSlice.reducer,
};

export const persistedReducers = {
  ...singletonReducers,
  ...collectionReducers,
};

export type PersistedState = StateFromReducersMapObject<
  typeof persistedReducers
>;

export const SINGLETON_NAMES = Object.keys(
  singletonReducers,
) as (keyof typeof singletonReducers)[];
export const COLLECTION_NAMES = Object.keys(
  collectionReducers,
) as (keyof typeof collectionReducers)[];

/** Returns the state of a fresh install, with new, mutable collection objects. */
export function createInitialState(): PersistedState {
  return Object.fromEntries([
    ...SINGLETON_NAMES.map(name => [
      name,
      singletonReducers[name](undefined, { type: 'init' }),
    ]),
    ...COLLECTION_NAMES.map(name => [name, {}]),
  ]) as PersistedState;
}
