import { screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import type { IncidentEntry } from '../../src/domain/records';
import type { TestServices } from '../createTestServices';
import { pickDate, press, renderApp, typeText } from '../renderApp';
import { createIncidentEntries, renderWriteScreen } from '../writing';

describe('writing what really happened', () => {
  async function fillEditor(): Promise<TestServices> {
    const services = await renderWriteScreen(
      'What really happened',
      createState(),
    );
    await press('Add my first');
    await typeText('Title', ' My birthday dinner ');
    await typeText('What happened?', 'Two hours late.');
    return services;
  }

  async function readEntries(services: TestServices): Promise<IncidentEntry[]> {
    return Object.values((await services.readStoredState()).incidentEntries);
  }

  it('saves the title and the text without a date', async () => {
    const services = await fillEditor();

    await press('Save');

    expect(await readEntries(services)).toMatchObject([
      {
        title: 'My birthday dinner',
        body: 'Two hours late.',
        happenedOn: null,
      },
    ]);
  });

  it('shows the picked local date west of UTC', async () => {
    setTimeZone('America/Los_Angeles');
    await fillEditor();
    await pickDate(/^When was it/, '2026-09-14T20:00');

    await press('Save');

    expect(screen.getByText('14 September 2026')).toBeOnTheScreen();
  });

  it('rejects a future date with a message', async () => {
    const services = await fillEditor();
    await pickDate(/^When was it/, '2027-01-11T00:00');

    await press('Save');

    expect(
      screen.getByText('Choose today or an earlier day.'),
    ).toBeOnTheScreen();
    expect(await readEntries(services)).toEqual([]);
  });

  it('saves no date after the picked date is removed', async () => {
    const services = await fillEditor();
    await pickDate(/^When was it/, '2026-09-14T20:00');
    await press('Remove the date');

    await press('Save');

    expect(await readEntries(services)).toMatchObject([{ happenedOn: null }]);
  });
});

describe('reading what really happened', () => {
  const LONG_BODY = `${'They were late. '.repeat(100)}The end.`;

  async function openFromUrge(entryCount: number): Promise<void> {
    await renderApp(
      createState({
        incidentEntries: createIncidentEntries(entryCount, LONG_BODY),
      }),
    );
    await press('I want to reach out');
    await press('Look at old photos');
    await press('What really happened');
  }

  it('shows entries in full from the list', async () => {
    await renderWriteScreen(
      'What really happened',
      createState({ incidentEntries: createIncidentEntries(1, LONG_BODY) }),
    );

    await press('Read all');

    expect(screen.getByText(LONG_BODY)).toBeOnTheScreen();
  });

  it('offers no way to the paywall from an urge at the free limit', async () => {
    await openFromUrge(5);

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Back' }),
      screen.getByRole('button', { name: 'Done reading' }),
    ]);
  });

  it('offers a first entry from an urge when there is none', async () => {
    await openFromUrge(0);

    await press('Add my first');

    expect(screen.getByLabelText('What happened?')).toBeOnTheScreen();
  });
});
