import dayjs from 'dayjs';
import {
  URGE_TYPE_IDS,
  type Collection,
  type NightCheck,
  type Run,
  type UrgeAction,
} from '../../src/domain/records';
import { getLocalDate } from '../../src/domain/time';
import type { PersistedState } from '../../src/store/persistedState';
import { createCollection, getDaysAgo } from './builders';
import {
  INCIDENTS,
  JOURNAL_BODIES,
  MESSAGE_BODIES,
  NIGHT_NOTES,
  TRIGGERS,
} from './sampleTexts';

interface HistoryOptions {
  now: Date;
  runs: Collection<Run>;
  /** The records are spread over this many days before `now`. */
  dayCount: number;
  urgeCount: number;
  journalCount: number;
  incidentCount: number;
  triggerCount: number;
  messageCount: number;
}

const URGE_ACTIONS: UrgeAction[] = [
  'exercise',
  'pretend',
  'exercise',
  'nextStep',
  'reread',
  'none',
];

function getItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

/** Checks every night before the open one, except each sixth. */
function createNightChecks(
  now: Date,
  dayCount: number,
): Collection<NightCheck> {
  const nightChecks: Collection<NightCheck> = {};
  for (let nightsAgo = 1; nightsAgo < dayCount; nightsAgo += 1) {
    const savedAt = dayjs(now)
      .subtract(12, 'hour')
      .subtract(nightsAgo, 'day')
      .hour(21);
    const nightDate = getLocalDate(savedAt.toDate());
    if (nightsAgo % 6 !== 0) {
      const pulls = [
        getItem(URGE_TYPE_IDS, nightsAgo),
        getItem(URGE_TYPE_IDS, nightsAgo + 3),
      ];
      nightChecks[nightDate] = {
        id: `check-${nightDate}`,
        nightDate,
        keptDistance: nightsAgo % 13 !== 0,
        pulls,
        note: getItem(NIGHT_NOTES, nightsAgo - 1),
        savedAt: savedAt.toISOString(),
      };
    }
  }
  return nightChecks;
}

/** Creates deterministic records for a scenario. */
export function createHistory({
  now,
  runs,
  dayCount,
  ...counts
}: HistoryOptions): Partial<Omit<PersistedState, 'profile'>> {
  function createRecords<Fields>(
    prefix: string,
    count: number,
    getFields: (index: number, at: string) => Fields,
  ) {
    return createCollection(
      Array.from({ length: count }, (_, index) => {
        // The exponent makes older days busier, as early days are.
        const at = getDaysAgo(
          0.02 + (dayCount - 0.02) * (index / count) ** 0.7,
          now,
        );
        return { id: `${prefix}-${index}`, ...getFields(index, at) };
      }),
    );
  }

  const newestRuns = Object.values(runs).reverse();
  return {
    runs,
    nightChecks: createNightChecks(now, dayCount),
    urgeLogs: createRecords('urge', counts.urgeCount, (index, at) => ({
      at,
      urgeType: getItem(URGE_TYPE_IDS, index * index),
      actionTaken: getItem(URGE_ACTIONS, index),
      actedOn: index % 36 === 35,
      runId: newestRuns.find(run => run.startAt <= at)?.id ?? 'run-0',
    })),
    journalEntries: createRecords(
      'journal',
      counts.journalCount,
      (index, at) => ({
        body: getItem(JOURNAL_BODIES, index),
        createdAt: at,
        updatedAt: at,
      }),
    ),
    incidentEntries: createRecords(
      'incident',
      counts.incidentCount,
      (index, at) => ({
        ...getItem(INCIDENTS, index),
        happenedOn:
          index % 2 === 0
            ? getLocalDate(getDaysAgo(dayCount + 100 + index, now))
            : null,
        createdAt: getDaysAgo(1, new Date(at)),
      }),
    ),
    triggers: createRecords('trigger', counts.triggerCount, (index, at) => ({
      ...getItem(TRIGGERS, index),
      createdAt: getDaysAgo(2, new Date(at)),
    })),
    pretendMessages: createRecords(
      'message',
      counts.messageCount,
      (index, at) => ({ body: getItem(MESSAGE_BODIES, index), createdAt: at }),
    ),
  };
}
