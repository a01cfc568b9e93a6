import { screen } from '@testing-library/react-native';
import {
  createProEntitlement,
  createState,
  type StateOptions,
} from '../../dev/sampleData/builders';
import type { TestServices } from '../createTestServices';
import { press, setLifecycleState, typeText } from '../renderApp';
import {
  createIncidentEntries,
  createJournalEntries,
  createTriggers,
  renderWriteScreen,
} from '../writing';

function queryPaywall(): unknown {
  return screen.queryByRole('heading', { name: 'Morrow Pro' });
}

describe.each([
  {
    title: 'Journal',
    collection: 'journalEntries',
    createRecords: createJournalEntries,
    fields: ['Journal entry'],
  },
  {
    title: 'What really happened',
    collection: 'incidentEntries',
    createRecords: createIncidentEntries,
    fields: ['What happened?'],
  },
  {
    title: 'What sets me off',
    collection: 'triggers',
    createRecords: createTriggers,
    fields: ['When…', 'I will…'],
  },
] as const)(
  'the free limit of $title',
  ({ title, collection, createRecords, fields }) => {
    function renderList(
      recordCount: number,
      options?: StateOptions,
    ): Promise<TestServices> {
      return renderWriteScreen(
        title,
        createState({ [collection]: createRecords(recordCount), ...options }),
      );
    }

    async function saveText(text: string): Promise<void> {
      for (const field of fields) {
        await typeText(field, text);
      }
      await press('Save');
    }

    async function readRecordCount(services: TestServices): Promise<number> {
      return Object.keys((await services.readStoredState())[collection]).length;
    }

    async function renderAfterProEnded(): Promise<TestServices> {
      const services = await renderList(6, {
        entitlement: createProEntitlement(),
      });
      services.billing.isSubscribed = false;
      await setLifecycleState(services, 'active');
      return services;
    }

    it('saves a fifth record', async () => {
      const services = await renderList(4);
      await press('Add');

      await saveText('Fifth');

      expect(await readRecordCount(services)).toBe(5);
      expect(screen.getByText(/^5 of 5 free/)).toBeOnTheScreen();
    });

    it('opens the paywall from Add at five records and creates none', async () => {
      const services = await renderList(5);

      await press('Add');

      expect(queryPaywall()).toBeOnTheScreen();
      expect(await readRecordCount(services)).toBe(5);
    });

    it('tags Add with "Pro" at five records', async () => {
      await renderList(5);

      expect(screen.getByRole('button', { name: 'Add' })).toHaveTextContent(
        /Pro$/,
      );
    });

    it('saves a sixth record with Pro', async () => {
      const services = await renderList(5, {
        entitlement: createProEntitlement(),
      });
      await press('Add');

      await saveText('Sixth');

      expect(await readRecordCount(services)).toBe(6);
    });

    it('opens the paywall from Add after Pro ends', async () => {
      await renderAfterProEnded();

      await press('Add');

      expect(queryPaywall()).toBeOnTheScreen();
    });

    it('keeps a record over the limit editable after Pro ends', async () => {
      const services = await renderAfterProEnded();
      await press(/Entry 5/);

      await saveText('Edited');

      const records = (await services.readStoredState())[collection];
      expect(Object.values(records['record-5'])).toContain('Edited');
    });
  },
);

describe('returning from the paywall', () => {
  async function openPaywallFromAdd(): Promise<void> {
    await renderWriteScreen(
      'Journal',
      createState({ journalEntries: createJournalEntries(5) }),
    );
    await press(/^Add/);
  }

  it('opens the editor after a purchase', async () => {
    await openPaywallFromAdd();

    await press('Start free trial');

    expect(screen.getByLabelText('Journal entry')).toBeOnTheScreen();
  });

  it('shows the list without a purchase', async () => {
    await openPaywallFromAdd();

    await press('Close');

    expect(screen.getByText('5 of 5 free entries')).toBeOnTheScreen();
  });
});

describe('a draft at the free limit', () => {
  async function openDraft(): Promise<TestServices> {
    const services = await renderWriteScreen(
      'Journal',
      createState({
        journalEntries: createJournalEntries(5),
        drafts: {
          'journalEntries/new': {
            values: { body: 'Unfinished' },
            updatedAt: new Date().toISOString(),
          },
        },
      }),
    );
    await press('Add');
    return services;
  }

  it('opens with its text', async () => {
    await openDraft();

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue(
      'Unfinished',
    );
  });

  it('stays a draft when the paywall is closed', async () => {
    const services = await openDraft();
    await press('Save with Pro');

    await press('Close');

    const { drafts, journalEntries } = await services.readStoredState();
    expect(drafts['journalEntries/new'].values).toEqual({ body: 'Unfinished' });
    expect(Object.keys(journalEntries)).toHaveLength(5);
  });

  it('is saved after a purchase', async () => {
    await openDraft();
    await press('Save with Pro');

    await press('Start free trial');

    expect(
      screen.getByRole('button', { name: /Unfinished/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('6 entries')).toBeOnTheScreen();
  });
});
