import {
  createCollection,
  createState,
  getDaysAgo,
  type StateOptions,
} from '../../../dev/sampleData/builders';
import { createNightChecks } from '../../../test/createNightChecks';
import {
  createTestServices,
  launchStore,
} from '../../../test/createTestServices';
import { createUrgeLogs, repeatItem } from '../../../test/createUrgeLogs';
import { BADGES } from '../../content/badges';
import type { UrgeLog } from '../../domain/records';
import { getLocalDate } from '../../domain/time';
import type { AppStore } from '../createAppStore';
import { urgeLogDeleted, urgeLogSaved } from '../slices/urgeLogs';
import { reportContact } from '../thunks/runs';
import { deleteAllData, saveChange } from '../thunks/storage';

type CreateSlices = (count: number) => StateOptions;

function createItems<Fields>(count: number, fields: Fields) {
  const createdAt = getDaysAgo(1);
  return createCollection(
    repeatItem(count, fields).map((item, index) => ({
      id: `item-${index}`,
      createdAt,
      ...item,
    })),
  );
}

/** Creates `count` urges with `fields`, and one that meets no rule. */
function createUrgeSlices(fields: Partial<UrgeLog>): CreateSlices {
  return count => ({
    urgeLogs: createCollection(
      createUrgeLogs([...repeatItem(count, fields), { actedOn: true }]),
    ),
  });
}

function createCheckSlices(nightsAgo: number[]): StateOptions {
  const nightDates = nightsAgo.map(days => getLocalDate(getDaysAgo(days)));
  return {
    nightChecks: createNightChecks(nightDates, { keptDistance: false }),
  };
}

const getIndexes = (count: number) => [...Array(count).keys()];
const createResistedUrges = createUrgeSlices({});
const createScatteredChecks: CreateSlices = count =>
  createCheckSlices(getIndexes(count).map(index => index * 2));

const RULES: [badgeId: string, target: number, createSlices: CreateSlices][] = [
  ['urges-1', 1, createResistedUrges],
  ['urges-10', 10, createResistedUrges],
  ['urges-50', 50, createResistedUrges],
  [
    'exercises-1',
    1,
    createUrgeSlices({ actionTaken: 'exercise', actedOn: true }),
  ],
  ['checks-1', 1, createScatteredChecks],
  ['checks-30', 30, createScatteredChecks],
  ['streak-7', 7, count => createCheckSlices([...getIndexes(count), 20])],
  [
    'journal-1',
    1,
    count => ({
      journalEntries: createItems(count, {
        body: 'A',
        updatedAt: getDaysAgo(1),
      }),
    }),
  ],
  [
    'messages-1',
    1,
    count => ({ pretendMessages: createItems(count, { body: 'A' }) }),
  ],
  [
    'triggers-1',
    1,
    count => ({ triggers: createItems(count, { trigger: 'A', plan: 'B' }) }),
  ],
  [
    'incidents-1',
    1,
    count => ({
      incidentEntries: createItems(count, {
        title: 'A',
        body: 'B',
        happenedOn: null,
      }),
    }),
  ],
  [
    'sessions-3',
    3,
    count => ({
      sessionProgress: Object.fromEntries(
        [1, 2, 3].map(sessionId => [
          sessionId,
          { sessionId, completedAt: sessionId <= count ? getDaysAgo(1) : null },
        ]),
      ),
    }),
  ],
];

async function launchWith(options?: StateOptions) {
  const services = createTestServices(createState(options));
  const onWriteError = jest.fn();
  const store = await launchStore(services, onWriteError);
  const readBadges = async () => (await services.readStoredState()).badges;
  return { services, store, onWriteError, readBadges };
}

async function saveUrge(store: AppStore, id = 'urge-0'): Promise<void> {
  store.dispatch(saveChange(urgeLogSaved(createUrgeLogs([{ id }])[0])));
  await jest.advanceTimersByTimeAsync(1000);
}

it('tests the rule of every badge', () => {
  expect(RULES.map(([id]) => id).sort()).toEqual(
    BADGES.map(({ id }) => id).sort(),
  );
});

describe.each(RULES)('badge %s', (badgeId, target, createSlices) => {
  it(`is not earned at ${target - 1}`, async () => {
    const { readBadges } = await launchWith(createSlices(target - 1));

    expect(await readBadges()).not.toHaveProperty(badgeId);
  });

  it(`is earned at ${target}`, async () => {
    const { readBadges } = await launchWith(createSlices(target));

    expect(await readBadges()).toHaveProperty(badgeId);
  });
});

it('stores a badge with the time of the save that earns it', async () => {
  const { store, readBadges } = await launchWith();
  const earnedAt = new Date().toISOString();

  await saveUrge(store);

  expect(await readBadges()).toEqual({
    'urges-1': { id: 'urges-1', earnedAt },
  });
});

it('keeps the first time when the rule is met again', async () => {
  const { store, readBadges } = await launchWith(createResistedUrges(1));
  const expected = await readBadges();
  await jest.advanceTimersByTimeAsync(1000);

  await saveUrge(store, 'later');

  expect(await readBadges()).toEqual(expected);
});

it('keeps a badge after its record is deleted', async () => {
  const { store, readBadges } = await launchWith(createResistedUrges(1));

  await store.dispatch(saveChange(urgeLogDeleted('urge-0')));
  await jest.advanceTimersByTimeAsync(1000);

  expect(await readBadges()).toHaveProperty('urges-1');
});

it('keeps a badge after a contact', async () => {
  const { store, readBadges } = await launchWith(createResistedUrges(1));

  await store.dispatch(
    reportContact({ runId: 'run-0', contactAt: null, note: '' }),
  );
  await jest.advanceTimersByTimeAsync(1000);

  expect(await readBadges()).toHaveProperty('urges-1');
});

it.each([0, 500])(
  'drops the badge of a change whose write fails after %i ms',
  async delayMs => {
    const { services, store, readBadges } = await launchWith();
    jest
      .spyOn(services.storage, 'setMany')
      .mockImplementationOnce(
        () => new Promise((_resolve, reject) => setTimeout(reject, delayMs)),
      );

    await saveUrge(store);

    expect(store.getState().badges).toEqual({});
    expect(await readBadges()).toEqual({});
  },
);

describe('when only the write of the badge fails', () => {
  async function failBadgeWrite() {
    const app = await launchWith();
    const { storage } = app.services;
    const { setMany } = storage;
    const setManySpy = jest
      .spyOn(storage, 'setMany')
      .mockImplementation(rows =>
        'badges/urges-1' in rows
          ? Promise.reject(new Error('Storage is full'))
          : setMany(rows),
      );
    await saveUrge(app.store);
    return { ...app, setManySpy };
  }

  it('keeps the change and shows no error', async () => {
    const { store, onWriteError } = await failBadgeWrite();

    expect(store.getState().urgeLogs).toHaveProperty('urge-0');
    expect(onWriteError).not.toHaveBeenCalled();
  });

  it('does not retry by itself', async () => {
    const { setManySpy } = await failBadgeWrite();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(setManySpy).toHaveBeenCalledTimes(2);
  });

  it('stores the badge with the next change', async () => {
    const { store, setManySpy, readBadges } = await failBadgeWrite();
    setManySpy.mockRestore();

    await saveUrge(store, 'later');

    expect(await readBadges()).toHaveProperty('urges-1');
  });
});

it('writes no badge without a profile', async () => {
  const services = createTestServices();
  const store = await launchStore(services);

  await saveUrge(store);

  expect((await services.readStoredState()).badges).toEqual({});
});

it('writes nothing after all data is deleted during a save', async () => {
  const { services, store } = await launchWith();
  store.dispatch(saveChange(urgeLogSaved(createUrgeLogs([{}])[0])));

  store.dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.rows.size).toBe(0);
});
