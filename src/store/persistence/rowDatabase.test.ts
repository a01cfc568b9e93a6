import { createFaultyStorage } from '../../../dev/standIns/faultyStorage';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createRowDatabase, type RowChanges } from './rowDatabase';

function createChanges(rowCount: number, value: string | null): RowChanges {
  return Object.fromEntries(
    Array.from({ length: rowCount }, (_, index) => [`row/${index}`, value]),
  );
}

function createDatabase() {
  const rows = new Map<string, string>();
  const storage = createFaultyStorage(createMemoryStorage(rows));
  return { rows, storage, database: createRowDatabase(storage) };
}

describe('createRowDatabase', () => {
  it('writes and reads more rows than one batch holds', async () => {
    const { database } = createDatabase();

    await database.writeRows(createChanges(2500, 'value'));

    expect(await database.readRows()).toEqual(createChanges(2500, 'value'));
  });

  it('leaves nothing in storage after removing every row', async () => {
    const { database, rows } = createDatabase();
    await database.writeRows(createChanges(2500, 'value'));

    await database.writeRows(createChanges(2500, null));

    expect(rows.size).toBe(0);
  });

  it('keeps a large write whole when storage fails after its first call', async () => {
    const { database, storage, rows } = createDatabase();
    const { setMany } = storage;
    storage.setMany = async entries => {
      await setMany(entries);
      storage.isWriteFailing = true;
    };

    await database.writeRows(createChanges(2500, 'value'));

    expect(
      await createRowDatabase(createMemoryStorage(rows)).readRows(),
    ).toEqual(createChanges(2500, 'value'));
  });

  it('keeps a row that is written again after an unfinished removal', async () => {
    const { database, storage } = createDatabase();
    await database.writeRows({ draft: 'first' });
    jest
      .spyOn(storage, 'removeMany')
      .mockRejectedValueOnce(new Error('removeMany failed'));
    await database.writeRows({ draft: null });

    await database.writeRows({ draft: 'second' });

    expect(await database.readRows()).toEqual({ draft: 'second' });
  });
});
