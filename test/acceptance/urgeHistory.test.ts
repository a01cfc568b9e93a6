import { screen } from '@testing-library/react-native';
import {
  createCollection,
  createProEntitlement,
  createRuns,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import type { UrgeLog } from '../../src/domain/records';
import type { TestServices } from '../createTestServices';
import {
  advanceTime,
  pickDate,
  press,
  setLifecycleState,
  typeText,
} from '../renderApp';
import { renderWriteScreen } from '../writing';

const RUN_START_TIMES = [
  '2027-01-01T12:00:00.000Z',
  '2027-01-08T12:00:00.000Z',
];

const URGE_LOG: UrgeLog = {
  id: 'urge',
  at: '2027-01-09T22:15:00.000Z',
  urgeType: 'photos',
  actionTaken: 'exercise',
  actedOn: false,
  runId: 'run-1',
};

function renderHistory(urgeLogs: UrgeLog[]): Promise<TestServices> {
  return renderWriteScreen(
    'Urge history',
    createState({
      runs: createRuns(RUN_START_TIMES),
      urgeLogs: createCollection(urgeLogs),
    }),
  );
}

async function readUrgeLogs(services: TestServices): Promise<UrgeLog[]> {
  return Object.values((await services.readStoredState()).urgeLogs);
}

describe('the urge history', () => {
  it('shows the type, time, action and outcome of an urge', async () => {
    await renderHistory([URGE_LOG]);

    expect(
      screen.getByRole('button', { name: /Look at old photos/ }),
    ).toHaveTextContent(/22:15 · Did a calming exercise.*Did not reach out/);
  });

  it('shows an urge whose urgeType is null', async () => {
    await renderHistory([{ ...URGE_LOG, urgeType: null }]);

    expect(screen.getByText('An urge')).toBeOnTheScreen();
  });

  it('shows one heading for the urges of one day', async () => {
    await renderHistory([URGE_LOG, { ...URGE_LOG, id: 'second-urge' }]);

    expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(
      1,
    );
  });

  it('finds urges by their type', async () => {
    await renderHistory([
      URGE_LOG,
      { ...URGE_LOG, id: 'second-urge', urgeType: 'visit' },
    ]);

    await typeText('Search', 'photos');
    await advanceTime(100);

    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  it('adds an urge to the run that was open at its time', async () => {
    const services = await renderHistory([]);
    await press('Add my first');
    await pickDate(/^When was it/, '2027-01-05T20:00');
    await press('Check their socials', 'radio');
    await press('Wrote a pretend message', 'radio');

    await press('Save');

    expect(await readUrgeLogs(services)).toMatchObject([
      {
        at: '2027-01-05T20:00:00.000Z',
        urgeType: 'socials',
        actionTaken: 'pretend',
        actedOn: false,
        runId: 'run-0',
      },
    ]);
  });

  it('moves a corrected urge to the run that was open at its new time', async () => {
    const services = await renderHistory([URGE_LOG]);
    await press(/Look at old photos/);
    await pickDate(/^When was it/, '2027-01-08T11:59');

    await press('Save');

    expect(await readUrgeLogs(services)).toEqual([
      { ...URGE_LOG, at: '2027-01-08T11:59:00.000Z', runId: 'run-0' },
    ]);
  });

  it('changes no run when the outcome is corrected to "Reached out"', async () => {
    const services = await renderHistory([URGE_LOG]);
    await press(/Look at old photos/);
    await press('Reached out', 'radio');

    await press('Save');

    const { runs, urgeLogs } = await services.readStoredState();
    expect(urgeLogs.urge.actedOn).toBe(true);
    expect(runs).toEqual(createRuns(RUN_START_TIMES));
  });

  it('asks what was tried first when the outcome is "Reached out"', async () => {
    await renderHistory([{ ...URGE_LOG, actedOn: true }]);

    await press(/Look at old photos/);

    expect(screen.getByText('What did you try first?')).toBeOnTheScreen();
  });

  it('rejects a future time with a message', async () => {
    const services = await renderHistory([]);
    await press('Add my first');
    await pickDate(/^When was it/, '2027-01-10T20:05');

    await press('Save');

    expect(
      screen.getByText('Choose a time that is not in the future.'),
    ).toBeOnTheScreen();
    expect(await readUrgeLogs(services)).toEqual([]);
  });

  it('saves a correction to an urge that a clock change put in the future', async () => {
    const services = await renderHistory([
      { ...URGE_LOG, at: '2027-01-12T10:00:00.000Z' },
    ]);
    await press(/Look at old photos/);
    await press('Not sure', 'radio');

    await press('Save');

    expect(await readUrgeLogs(services)).toMatchObject([{ urgeType: null }]);
  });

  it('has no free limit', async () => {
    await renderHistory(
      Array.from({ length: 30 }, (_, index) => ({
        ...URGE_LOG,
        id: `urge-${index}`,
      })),
    );

    await press('Add');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('deletes an urge after confirmation', async () => {
    const services = await renderHistory([URGE_LOG]);
    await press(/Look at old photos/);
    await press('Delete urge');

    await press('Delete');

    expect(await readUrgeLogs(services)).toEqual([]);
  });
});

describe('an urge older than 30 days after Pro ends', () => {
  async function renderAfterProEnded(): Promise<TestServices> {
    const services = await renderWriteScreen(
      'Urge history',
      createState({
        startAt: getDaysAgo(90),
        entitlement: createProEntitlement(),
        urgeLogs: createCollection([
          { ...URGE_LOG, at: getDaysAgo(60), runId: 'run-0' },
        ]),
      }),
    );
    services.billing.isSubscribed = false;
    await setLifecycleState(services, 'active');
    return services;
  }

  it('shows its outcome', async () => {
    await renderAfterProEnded();

    expect(screen.getByText('Did not reach out')).toBeOnTheScreen();
  });

  it('saves a corrected outcome', async () => {
    const services = await renderAfterProEnded();
    await press(/Look at old photos/);
    await press('Reached out', 'radio');

    await press('Save');

    expect(await readUrgeLogs(services)).toMatchObject([{ actedOn: true }]);
  });
});
