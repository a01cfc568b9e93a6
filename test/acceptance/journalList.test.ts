import { fireEvent, screen } from '@testing-library/react-native';
import { readJournalBodies, renderJournal } from '../journal';
import { advanceTime, press, relaunchApp, typeText } from '../renderApp';

async function searchEntries(query: string): Promise<void> {
  await typeText('Search', query);
  await advanceTime(1000);
}

describe('deleting an entry', () => {
  it('deletes the entry and its draft from the editor', async () => {
    const services = await renderJournal(2);
    await press(/Entry 0/);
    await typeText('Journal entry', 'Edited');
    await press('Delete entry');

    await press('Delete');

    expect(await readJournalBodies(services)).toEqual(['Entry 1']);
    expect((await services.readStoredState()).drafts).toEqual({});
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    const services = await renderJournal(1);
    await press(/Entry 0/);
    await press('Delete entry');

    await press('Cancel');

    expect(await readJournalBodies(services)).toEqual(['Entry 0']);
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

    expect(await readJournalBodies(services)).toEqual(['Entry 0']);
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

    expect(await readJournalBodies(services)).toEqual(['Entry 0']);
  });
});

describe('searching', () => {
  const BODIES = ['I didn’t go to the Café', 'Slept badly'];

  it('ignores case, accents and quote style', async () => {
    await renderJournal(2, index => BODIES[index]);

    await searchEntries(" CAFE didn't ");

    expect(screen.getByText(BODIES[0])).toBeOnTheScreen();
    expect(screen.queryByText(BODIES[1])).not.toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    await renderJournal(2);

    await searchEntries('lighthouse');

    expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
  });

  it('shows every entry again when the search is cleared', async () => {
    await renderJournal(2);
    await searchEntries('lighthouse');

    await press('Clear search');

    expect(screen.getAllByText(/^Entry \d/)).toHaveLength(2);
  });

  it('drops a result that an edit no longer matches', async () => {
    await renderJournal(2, index => BODIES[index]);
    await searchEntries('slept');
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

    await searchEntries('lighthouse');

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
      (await readJournalBodies(services)).filter(stored => stored === body),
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
