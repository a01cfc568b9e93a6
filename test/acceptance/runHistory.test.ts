import { screen } from '@testing-library/react-native';
import {
  createCollection,
  createRuns,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import type { TestServices } from '../createTestServices';
import { createUrgeLogs } from '../createUrgeLogs';
import { press, renderApp, typeText } from '../renderApp';

describe('runs', () => {
  async function openRuns(): Promise<TestServices> {
    const runs = createRuns([getDaysAgo(12), getDaysAgo(2)]);
    runs['run-0'].endNote = 'They called.';
    const urgeLogs = createCollection(createUrgeLogs([{ runId: 'run-1' }]));
    const services = await renderApp(createState({ runs, urgeLogs }));
    await press('Progress', 'tab');
    await press(/^Your counts/);
    return services;
  }

  it('shows the old run as ended and the count at zero after a contact', async () => {
    await renderApp(createState());
    await press('We were in touch');
    await typeText('What happened?', 'They called.');
    await press('Start a new count');

    await press('Progress', 'tab');

    expect(screen.getByLabelText('0 days apart')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Your counts/ }),
    ).toHaveTextContent(/5 days5 Jan to 10 JanEnded/);
  });

  it('shows the note of an ended run', async () => {
    await openRuns();

    expect(screen.getByText('They called.')).toBeOnTheScreen();
  });

  it('shows the longest run and the total', async () => {
    await openRuns();

    expect(screen.getByLabelText('10 days in your longest')).toBeOnTheScreen();
    expect(screen.getByLabelText('12 days in all')).toBeOnTheScreen();
  });

  it('offers no undo during the first run', async () => {
    await renderApp(createState());
    await press('Progress', 'tab');

    await press(/^Your counts/);

    expect(screen.queryByText('Undo the last contact')).toBeNull();
  });

  it('reopens the earlier run with the newer urges and no note on undo', async () => {
    const services = await openRuns();
    await press('Undo the last contact');

    await press('Undo contact');

    const { runs, urgeLogs } = await services.readStoredState();
    expect(Object.values(runs)).toMatchObject([
      { id: 'run-0', endAt: null, endNote: null },
    ]);
    expect(urgeLogs['urge-0'].runId).toBe('run-0');
  });

  it('keeps both runs when the undo is cancelled', async () => {
    await openRuns();
    await press('Undo the last contact');

    await press('Cancel');

    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });

  it('keeps both runs and says so when the undo cannot be saved', async () => {
    const services = await openRuns();
    await press('Undo the last contact');
    services.storage.isWriteFailing = true;

    await press('Undo contact');

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });
});
