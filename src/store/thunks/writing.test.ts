import { createState } from '../../../dev/sampleData/builders';
import {
  createTestServices,
  launchStore,
} from '../../../test/createTestServices';
import { createJournalEntries } from '../../../test/writing';
import { saveJournalEntry } from './writing';

describe('saveJournalEntry', () => {
  it('stores one record for two concurrent calls with one id', async () => {
    const services = createTestServices(createState());
    const { dispatch } = await launchStore(services);

    await Promise.all([
      dispatch(saveJournalEntry('entry', { body: 'Once' })),
      dispatch(saveJournalEntry('entry', { body: 'Once' })),
    ]);

    const { journalEntries } = await services.readStoredState();
    expect(Object.keys(journalEntries)).toEqual(['entry']);
  });

  it('refuses a new record at the free limit', async () => {
    const journalEntries = createJournalEntries(5);
    const store = await launchStore(
      createTestServices(createState({ journalEntries })),
    );

    const isSaved = await store.dispatch(
      saveJournalEntry('sixth', { body: 'Sixth' }),
    );

    expect(isSaved).toBe(false);
    expect(store.getState().journalEntries).toEqual(journalEntries);
  });
});
