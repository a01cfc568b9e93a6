import type {
  Collection,
  Entitlement,
  Profile,
  Run,
} from '../../src/domain/records';
import { createRun } from '../../src/domain/runs';
import { DAY_MS } from '../../src/domain/time';
import {
  createInitialState,
  type PersistedState,
} from '../../src/store/persistedState';
import type { Rows } from '../../src/store/persistence/rowDatabase';
import { getRowChanges } from '../../src/store/persistence/stateRows';

export const SAMPLE_REASON =
  'I felt smaller every month we were together. I want to feel like myself again.';

/** Returns the timestamp `days` periods of 24 hours before `now`. A negative `days` is in the future. */
export function getDaysAgo(days: number, now: Date = new Date()): string {
  return new Date(now.getTime() - days * DAY_MS).toISOString();
}

export function createCollection<Item extends { id: string }>(
  items: Item[],
): Collection<Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

/** Creates consecutive runs "run-0", "run-1"… from `startTimes`, oldest first. The last is open. */
export function createRuns(
  startTimes: string[],
  now: Date = new Date(),
): Collection<Run> {
  return createCollection(
    startTimes.map((startAt, index) => ({
      ...createRun({ id: `run-${index}`, index, startAt }, now),
      endAt: startTimes[index + 1] ?? null,
    })),
  );
}

export function createProEntitlement(now: Date = new Date()): Entitlement {
  return {
    isPro: true,
    trialUsed: true,
    expiresAt: getDaysAgo(-30, now),
    lastVerifiedAt: now.toISOString(),
  };
}

export interface StateOptions extends Partial<Omit<PersistedState, 'profile'>> {
  now?: Date;
  /** The start of the only run, "run-0". Five days before `now` by default. */
  startAt?: string;
  profile?: Partial<Profile>;
}

/** Creates the state of a user who has finished onboarding. */
export function createState({
  now = new Date(),
  startAt = getDaysAgo(5, now),
  profile,
  ...slices
}: StateOptions = {}): PersistedState {
  return {
    ...createInitialState(),
    profile: {
      id: 'profile',
      exLabel: 'J',
      reason: SAMPLE_REASON,
      rules: [
        'No texts or calls',
        'No checking their profile',
        'Ask a friend to collect my things',
      ],
      goalDays: 30,
      startMode: startAt > now.toISOString() ? 'future' : 'past',
      startAt,
      reminderTime: '21:00',
      nightlyReminderOn: true,
      milestoneRemindersOn: true,
      themeId: 'daybreak',
      followsSystemColorScheme: true,
      createdAt: startAt < now.toISOString() ? startAt : now.toISOString(),
      ...profile,
    },
    runs: createRuns([startAt], now),
    ...slices,
  };
}

/** Returns the storage rows that hold `state`. */
export function encodeState(state: PersistedState): Rows {
  return getRowChanges(createInitialState(), state) as Rows;
}
