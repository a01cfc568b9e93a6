import { createState } from '../../dev/sampleData/builders';
import { createTestServices, launchStore } from '../../test/createTestServices';
import type { Trigger } from '../domain/records';
import { createAppStore } from './createAppStore';
import { triggerSaved } from './slices/triggers';
import { saveDraft } from './thunks/drafts';
import { deleteAllData, loadSavedData, saveChange } from './thunks/storage';

function createTrigger(id: string): Trigger {
  return {
    id,
    trigger: 'Our song',
    plan: 'Skip it',
    createdAt: '2027-01-09T12:00:00.000Z',
  };
}

async function launchWithState() {
  const services = createTestServices(
    createState({ triggers: { first: createTrigger('first') } }),
  );
  const onWriteError = jest.fn();
  return {
    services,
    onWriteError,
    store: await launchStore(services, onWriteError),
  };
}

describe('reading', () => {
  it('writes nothing at a launch', async () => {
    const { services } = await launchWithState();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await launchStore(services);
    await jest.advanceTimersByTimeAsync(1000);

    expect(setMany).not.toHaveBeenCalled();
  });

  it('awaits a read that takes ten minutes', async () => {
    const services = createTestServices(createState());
    const { getAllKeys } = services.storage;
    services.storage.getAllKeys = () =>
      new Promise(resolve => setTimeout(() => resolve(getAllKeys()), 600_000));
    const store = createAppStore(services, jest.fn());

    store.dispatch(loadSavedData());
    await jest.advanceTimersByTimeAsync(600_001);

    expect(store.getState().profile?.exLabel).toBe('J');
  });

  it.each([
    ['corrupt', '{"version":1,'],
    ['newer', '{"version":2,"value":{}}'],
  ])('loads no partial state beside a %s row', async (_kind, row) => {
    const services = createTestServices(createState());
    services.rows.set('triggers/unreadable', row);

    const store = await launchStore(services);

    expect(store.getState()).toMatchObject({
      profile: null,
      startup: { loadStatus: 'failed' },
    });
  });

  it('refuses a save after a failed read', async () => {
    const services = createTestServices(createState());
    const expectedRows = new Map(services.rows);
    services.storage.isReadFailing = true;
    const store = await launchStore(services);

    const isSaved = await store.dispatch(
      saveChange(triggerSaved(createTrigger('new'))),
    );

    expect(isSaved).toBe(false);
    expect(services.rows).toEqual(expectedRows);
  });
});

describe('writing', () => {
  it('writes only the changed record', async () => {
    const { services, store } = await launchWithState();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await store.dispatch(saveChange(triggerSaved(createTrigger('second'))));

    expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
      'triggers/second',
    ]);
  });

  it('restores the saved state and reports the error when a write fails', async () => {
    const { services, store, onWriteError } = await launchWithState();
    services.storage.isWriteFailing = true;

    const isSaved = await store.dispatch(
      saveChange(triggerSaved(createTrigger('second'))),
    );

    expect(isSaved).toBe(false);
    expect(Object.keys(store.getState().triggers)).toEqual(['first']);
    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('fails a save that was queued behind a failed write', async () => {
    const { services, store } = await launchWithState();
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValueOnce(new Error('setMany failed'));

    const results = await Promise.all(
      ['second', 'third'].map(id =>
        store.dispatch(saveChange(triggerSaved(createTrigger(id)))),
      ),
    );

    expect(results).toEqual([false, false]);
    expect(Object.keys((await services.readStoredState()).triggers)).toEqual([
      'first',
    ]);
  });

  it('keeps a draft in memory, without retrying, while writes fail', async () => {
    const { services, store } = await launchWithState();
    services.storage.isWriteFailing = true;
    const setMany = jest.spyOn(services.storage, 'setMany');

    await store.dispatch(saveDraft('journalEntries/new', { body: 'Unsaved' }));
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.getState().drafts['journalEntries/new'].values).toEqual({
      body: 'Unsaved',
    });
    expect(setMany).toHaveBeenCalledTimes(1);
  });
});

describe('deleteAllData', () => {
  it('leaves storage empty with a slow write in flight and another behind it', async () => {
    const { services, store } = await launchWithState();
    const { setMany } = services.storage;
    services.storage.setMany = rows =>
      new Promise(resolve => setTimeout(() => resolve(setMany(rows)), 500));

    store.dispatch(saveChange(triggerSaved(createTrigger('before'))));
    store.dispatch(deleteAllData());
    store.dispatch(saveChange(triggerSaved(createTrigger('after'))));
    await jest.advanceTimersByTimeAsync(5000);

    expect([...services.rows.keys()]).toEqual([]);
    expect(services.notifier.getScheduled()).toEqual([]);
  });

  it('keeps the state when clearing storage fails', async () => {
    const { services, store } = await launchWithState();
    services.storage.isWriteFailing = true;

    const isDeleted = await store.dispatch(deleteAllData());

    expect(isDeleted).toBe(false);
    expect(store.getState().profile).not.toBeNull();
  });
});
