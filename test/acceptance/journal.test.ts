import { fireEvent, screen } from '@testing-library/react-native';
import {
  createProEntitlement,
  createState,
} from '../../dev/sampleData/builders';
import type { TestServices } from '../createTestServices';
import {
  advanceTime,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '../renderApp';
import {
  createJournalEntries,
  openWriteScreen,
  renderWriteScreen,
} from '../writing';

function renderJournal(
  entryCount: number,
  getBody?: (index: number) => string,
): Promise<TestServices> {
  return renderWriteScreen(
    'Journal',
    createState({
      entitlement: createProEntitlement(),
      journalEntries: createJournalEntries(entryCount, getBody),
    }),
  );
}

async function readBodies(services: TestServices): Promise<string[]> {
  const { journalEntries } = await services.readStoredState();
  return Object.values(journalEntries).map(entry => entry.body);
}

async function search(query: string): Promise<void> {
  await typeText('Search', query);
  await advanceTime(1000);
}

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

    expect(await readBodies(services)).toEqual([
      '“Café” 🙂 <b>שלום</b>\n\nline two',
    ]);
  });

  it('rejects an entry of only whitespace with a message', async () => {
    const services = await renderJournal(0);
    await press('Add my first');
    await typeText('Journal entry', ' \n ');

    await press('Save');

    expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
    expect(await readBodies(services)).toEqual([]);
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
    expect(await readBodies(services)).toEqual([]);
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

    expect(await readBodies(services)).toEqual(['Once']);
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

    expect(await readBodies(services)).toEqual(['Edited']);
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
    await press(/We kept your draft/);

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

describe('deleting an entry', () => {
  it('deletes the entry and its draft from the editor', async () => {
    const services = await renderJournal(2);
    await press(/Entry 0/);
    await typeText('Journal entry', 'Edited');
    await press('Delete entry');

    await press('Delete');

    expect(await readBodies(services)).toEqual(['Entry 1']);
    expect((await services.readStoredState()).drafts).toEqual({});
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    const services = await renderJournal(1);
    await press(/Entry 0/);
    await press('Delete entry');

    await press('Cancel');

    expect(await readBodies(services)).toEqual(['Entry 0']);
  });

  it('keeps the editor open when the write fails', async () => {
    const services = await renderJournal(1);
    await press(/Entry 0/);
    await press('Delete entry');
    services.storage.isWriteFailing = true;

    await press('Delete');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue(
      'Entry 0',
    );
  });

  it('deletes from the list after a swipe', async () => {
    const services = await renderJournal(2);
    fireEvent(screen.getByText('Entry 1'), 'swipeableOpenStartDrag', 'right');
    await press('Delete');

    await press('Delete');

    expect(await readBodies(services)).toEqual(['Entry 0']);
  });

  it("deletes from the list through the row's screen reader action", async () => {
    const services = await renderJournal(2);
    fireEvent(
      screen.getByRole('button', { name: /Entry 1/ }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'delete' },
      },
    );
    await advanceTime(300);

    await press('Delete');

    expect(await readBodies(services)).toEqual(['Entry 0']);
  });
});

describe('searching', () => {
  const BODIES = ['I didn’t go to the Café', 'Slept badly'];

  it('ignores case, accents and quote style', async () => {
    await renderJournal(2, index => BODIES[index]);

    await search(" CAFE didn't ");

    expect(screen.getByText(BODIES[0])).toBeOnTheScreen();
    expect(screen.queryByText(BODIES[1])).not.toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    await renderJournal(2);

    await search('lighthouse');

    expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
  });

  it('shows every entry again when the search is cleared', async () => {
    await renderJournal(2);
    await search('lighthouse');

    await press('Clear search');

    expect(screen.getAllByText(/^Entry \d/)).toHaveLength(2);
  });

  it('drops a result that an edit no longer matches', async () => {
    await renderJournal(2, index => BODIES[index]);
    await search('slept');
    await press(/Slept badly/);
    await typeText('Journal entry', 'Woke early');

    await press('Save');

    expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
  });

  it('finds a word at the end of the oldest of 500 long entries', async () => {
    await renderJournal(
      500,
      index => 'été '.repeat(1240) + (index === 499 ? 'lighthouse' : ''),
    );

    await search('lighthouse');

    expect(screen.getByText(/^….*lighthouse$/)).toBeOnTheScreen();
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });
});

describe('a large journal', () => {
  it('holds 500 entries of 5,000 characters after a relaunch', async () => {
    const body = '語'.repeat(5000);
    const services = await renderJournal(499, () => body);
    await press('Add');
    await typeText('Journal entry', body);
    await press('Save');

    await relaunchApp(services);
    await press('Write', 'tab');

    expect(screen.getByText('500 entries')).toBeOnTheScreen();
    expect(
      (await readBodies(services)).filter(stored => stored === body),
    ).toHaveLength(500);
  });

  it('renders only the first rows of 5,000', async () => {
    await renderJournal(5000);

    expect(screen.getAllByText(/^Entry \d/).length).toBeLessThanOrEqual(12);
  });

  it('re-renders nothing outside the editor on a keystroke', async () => {
    await renderJournal(5000);
    await press('Add');
    // A host element gets a new props object whenever its parent renders.
    const getBackgroundProps = (): unknown[] =>
      screen
        .getAllByText(/^Entry \d|^5,000 entries|^For your eyes only/, {
          includeHiddenElements: true,
        })
        .map(element => element.props);
    const propsBefore = new Set(getBackgroundProps());

    await typeText('Journal entry', 'a');

    expect(
      getBackgroundProps().filter(props => !propsBefore.has(props)),
    ).toHaveLength(0);
  });
});
