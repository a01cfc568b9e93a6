import { fireEvent, screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import type { TestServices } from '../createTestServices';
import { readJournalBodies, renderJournal } from '../journal';
import { press, relaunchApp, renderApp, typeText } from '../renderApp';
import { createJournalEntries, openWriteScreen } from '../writing';

describe('writing a journal entry', () => {
  it('shows a saved entry in the list', async () => {
    await renderJournal(0);
    await press('Add my first');
    await typeText('Journal entry', 'Bought the good bread.');

    await press('Save');

    expect(
      screen.getByRole('button', { name: /Bought the good bread/ }),
    ).toBeOnTheScreen();
  });

  it('stores the text as typed, without surrounding whitespace', async () => {
    const services = await renderJournal(0);
    await press('Add my first');
    await typeText('Journal entry', '  “Café” 🙂 <b>שלום</b>\n\nline two \n');

    await press('Save');

    expect(await readJournalBodies(services)).toEqual([
      '“Café” 🙂 <b>שלום</b>\n\nline two',
    ]);
  });

  it('rejects an entry of only whitespace with a message', async () => {
    const services = await renderJournal(0);
    await press('Add my first');
    await typeText('Journal entry', ' \n ');

    await press('Save');

    expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
    expect(await readJournalBodies(services)).toEqual([]);
  });

  it('keeps text over the limit in the field, with a message', async () => {
    const services = await renderJournal(0);
    await press('Add my first');
    await typeText('Journal entry', 'é'.repeat(5001));

    await press('Save');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue(
      'é'.repeat(5001),
    );
    expect(
      screen.getByText('That is 1 character over the limit of 5,000.'),
    ).toBeOnTheScreen();
    expect(await readJournalBodies(services)).toEqual([]);
  });

  it('starts the text with a chosen prompt', async () => {
    await renderJournal(0);
    await press('Add my first');

    await press('Right now I feel…');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue(
      'Right now I feel ',
    );
  });

  it('saves once and returns to the list on a double tap', async () => {
    const services = await renderJournal(0);
    await press('Add my first');
    await typeText('Journal entry', 'Once');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');

    expect(await readJournalBodies(services)).toEqual(['Once']);
    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
  });

  it('changes updatedAt and keeps createdAt on an edit', async () => {
    const { createdAt } = createJournalEntries(1)['record-0'];
    const services = await renderJournal(1);
    await press(/Entry 0/);
    await typeText('Journal entry', 'Edited');
    const updatedAt = new Date().toISOString();

    await press('Save');

    expect((await services.readStoredState()).journalEntries).toEqual({
      'record-0': { id: 'record-0', body: 'Edited', createdAt, updatedAt },
    });
  });

  it('opens the newest entry from the Write tab', async () => {
    await renderApp(createState({ journalEntries: createJournalEntries(3) }));
    await press('Write', 'tab');

    await press(/Entry 0/);

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue(
      'Entry 0',
    );
  });
});

describe('a failed save', () => {
  async function failSave(): Promise<TestServices> {
    const services = await renderJournal(1);
    await press(/Entry 0/);
    await typeText('Journal entry', 'Edited');
    services.storage.isWriteFailing = true;
    await press('Save');
    return services;
  }

  it('keeps the editor open with its text and shows an error', async () => {
    await failSave();

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('Edited');
    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
  });

  it('leaves the list unchanged', async () => {
    await failSave();

    await press('Back');

    expect(screen.getByText('Entry 0')).toBeOnTheScreen();
    expect(screen.queryByText('Edited')).not.toBeOnTheScreen();
  });

  it('succeeds on a retry after storage recovers', async () => {
    const services = await failSave();
    services.storage.isWriteFailing = false;

    await press('Save');

    expect(await readJournalBodies(services)).toEqual(['Edited']);
  });
});

describe('drafts', () => {
  const FORTY_LINES = Array.from(
    { length: 40 },
    (_, index) => `Line ${index}`,
  ).join('\n');

  async function createDraft(): Promise<TestServices> {
    const services = await renderJournal(1);
    await press('Add');
    await typeText('Journal entry', FORTY_LINES);
    await press('Back');
    return services;
  }

  it('restores 40 typed lines after Back', async () => {
    await createDraft();

    await press('Add');

    expect(screen.getByLabelText('Journal entry').props.value).toBe(
      FORTY_LINES,
    );
  });

  it('offers the draft in the list after a relaunch', async () => {
    await relaunchApp(await createDraft());
    await openWriteScreen('Journal');

    await press(/You have a draft/);

    expect(screen.getByLabelText('Journal entry').props.value).toBe(
      FORTY_LINES,
    );
  });

  it('removes the draft on a confirmed discard', async () => {
    const services = await createDraft();
    await press('Add');
    await press(/This draft isn't saved yet/);

    await press('Discard draft');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('');
    expect((await services.readStoredState()).drafts).toEqual({});
  });

  it('marks an entry that has unsaved changes', async () => {
    await renderJournal(2);
    await press(/Entry 1/);
    await typeText('Journal entry', 'Edited');

    await press('Back');

    expect(
      screen.getByRole('button', { name: /Unsaved changes/ }),
    ).toHaveTextContent(/Entry 1/);
  });
});
