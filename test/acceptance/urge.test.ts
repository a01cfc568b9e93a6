import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCollection,
  createState,
  getDaysAgo,
  SAMPLE_REASON,
} from '../../dev/sampleData/builders';
import { SCENARIOS } from '../../dev/sampleData/scenarios';
import { URGE_TYPES } from '../../src/content/urgeTypes';
import type { Trigger, UrgeAction, UrgeLog } from '../../src/domain/records';
import { createTestServices, type TestServices } from '../createTestServices';
import {
  advanceTime,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  setLifecycleState,
} from '../renderApp';

async function openUrge(state = createState()): Promise<TestServices> {
  const services = await renderApp(state);
  await press('I want to reach out');
  return services;
}

async function openNextStep(state = createState()): Promise<TestServices> {
  const services = await openUrge(state);
  await press('Reread old messages');
  return services;
}

async function readUrgeLogs(services: TestServices): Promise<UrgeLog[]> {
  return Object.values((await services.readStoredState()).urgeLogs);
}

function createStateWithUrges(
  urgeCount: number,
  actionTaken: UrgeAction = 'none',
) {
  const urgeLogs = Array.from(
    { length: urgeCount },
    (_, index): UrgeLog => ({
      id: `urge-${index}`,
      at: getDaysAgo(1),
      urgeType: 'message',
      actionTaken,
      actedOn: false,
      runId: 'run-0',
    }),
  );
  return createState({ urgeLogs: createCollection(urgeLogs) });
}

function createStateWithTriggers(triggerCount: number) {
  const triggers = Array.from(
    { length: triggerCount },
    (_, index): Trigger => ({
      id: `trigger-${index}`,
      trigger: `Trigger ${index}`,
      plan: `Plan ${index}`,
      createdAt: getDaysAgo(index),
    }),
  );
  return createState({ triggers: createCollection(triggers) });
}

describe('the urge screen', () => {
  it('opens on the reason', async () => {
    await openUrge();

    expect(screen.getByText(`“${SAMPLE_REASON}”`)).toBeOnTheScreen();
  });

  it.each(URGE_TYPES)(
    'shows the next step for "$label"',
    async ({ label, nextStep }) => {
      await openUrge();

      await press(label);

      expect(screen.getByText(nextStep)).toBeOnTheScreen();
    },
  );

  it('returns to the types on Change', async () => {
    await openNextStep();

    await press('Change');

    expect(screen.getByText('What do you feel like doing?')).toBeOnTheScreen();
  });

  it("shows the user's rules and trigger plans after a type is chosen", async () => {
    await openNextStep(createStateWithTriggers(1));

    expect(screen.getByText('No texts or calls')).toBeOnTheScreen();
    expect(screen.getByText('Plan 0')).toBeOnTheScreen();
  });

  it('shows five trigger plans and links to the rest', async () => {
    await openNextStep(createStateWithTriggers(6));

    expect(screen.getAllByText(/^Plan \d/)).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'See all 6' })).toBeOnTheScreen();
  });

  it('marks the action that helped most often', async () => {
    await openNextStep(createStateWithUrges(5, 'pretend'));

    expect(
      screen.getByRole('button', { name: /Helped before/ }),
    ).toHaveTextContent(/^Pretend message/);
  });

  it('marks no action before the fifth urge', async () => {
    await openNextStep(createStateWithUrges(4, 'pretend'));

    expect(screen.queryByText('Helped before')).toBeNull();
  });

  it.each([/^Pretend message/, /^What really happened/])(
    'opens no paywall from %s at the free limits',
    async buttonName => {
      await openNextStep(SCENARIOS['free-limits'](new Date()));

      await press(buttonName);

      expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
      expect(screen.queryByRole('heading', { name: 'Morrow Pro' })).toBeNull();
    },
  );

  it('keeps an unfinished urge across a visit to another app', async () => {
    const services = await openNextStep();
    await press('I did this', 'checkbox');

    await setLifecycleState(services, 'background');
    await advanceTime(600_000);
    await setLifecycleState(services, 'active');

    expect(screen.getByRole('checkbox', { name: 'I did this' })).toBeChecked();
  });

  it('shows all of a 500-character reason and both outcomes at 200% text size', async () => {
    const reason = 'Twenty characters ok'.repeat(25);
    await launchApp(
      createTestServices(createState({ profile: { reason } }), {
        fontScale: 2,
      }),
    );
    await press('I want to reach out');

    await press('Reread old messages');

    expect(screen.getByText(`“${reason}”`)).not.toHaveProp('numberOfLines');
    expect(
      screen.getAllByRole('button', {
        name: /^(Reached out|Did not reach out)$/,
      }),
    ).toHaveLength(2);
  });
});

describe('"Did not reach out"', () => {
  it('keeps the count at 5 days', async () => {
    await openNextStep();

    await press('Did not reach out');
    await press('Done');

    expect(screen.getByRole('timer')).toHaveTextContent(/^5 days/);
  });

  it('adds an entry to the urge history', async () => {
    await openNextStep();
    await press('Did not reach out');
    await press('Done');

    await press(/^Write/, 'tab');
    await press(/^Urge history/);

    expect(screen.getByText('Reread old messages')).toBeOnTheScreen();
  });

  it('stores the urge with the time at which it was opened', async () => {
    const services = await openNextStep();
    await advanceTime(120_000);

    await press('Did not reach out');

    expect(await readUrgeLogs(services)).toEqual([
      {
        id: expect.any(String),
        at: '2027-01-10T20:00:00.000Z',
        urgeType: 'reread',
        actionTaken: 'none',
        actedOn: false,
        runId: 'run-0',
      },
    ]);
  });

  it('closes with the number of urges not acted on', async () => {
    await openNextStep(createStateWithUrges(2));

    await press('Did not reach out');

    expect(
      screen.getByText('That makes 3 urges you did not act on.'),
    ).toBeOnTheScreen();
  });

  it('stores no type when none was chosen', async () => {
    const services = await openUrge();
    await press('Breathe with me first');
    await press('Stop');

    await press('Did not reach out');

    expect(await readUrgeLogs(services)).toMatchObject([
      { urgeType: null, actionTaken: 'exercise' },
    ]);
  });

  it('stores one urge after a double tap', async () => {
    const services = await openNextStep();
    const button = screen.getByRole('button', { name: 'Did not reach out' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(500);

    expect(await readUrgeLogs(services)).toHaveLength(1);
  });

  it('keeps the urge open when the write fails', async () => {
    const services = await openNextStep();
    services.storage.isWriteFailing = true;

    await press('Did not reach out');

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByText('Archive the chat, unopened')).toBeOnTheScreen();
  });
});

describe('the action of an urge', () => {
  it.each([
    ['Breathe', 'exercise'],
    ['Pretend message', 'pretend'],
    ['What really happened', 'reread'],
    ['Helplines', 'helpline'],
    ['Help', 'helpline'],
  ])('after a return from "%s" is %s', async (buttonName, actionTaken) => {
    const services = await openNextStep();
    await press(buttonName);
    await press('Back');

    await press('Did not reach out');

    expect(await readUrgeLogs(services)).toMatchObject([
      { urgeType: 'reread', actionTaken },
    ]);
  });

  it('is the last one used', async () => {
    const services = await openNextStep();
    await press('Helplines');
    await press('Back');
    await press('I did this', 'checkbox');

    await press('Did not reach out');

    expect(await readUrgeLogs(services)).toMatchObject([
      { actionTaken: 'nextStep' },
    ]);
  });

  it('is the previous one after "I did this" is unchecked', async () => {
    const services = await openNextStep();
    await press('Helplines');
    await press('Back');
    await press('I did this', 'checkbox');
    await press('I did this', 'checkbox');

    await press('Did not reach out');

    expect(await readUrgeLogs(services)).toMatchObject([
      { actionTaken: 'helpline' },
    ]);
  });
});

describe('"Reached out"', () => {
  it('keeps the urge and the run when the contact sheet is cancelled', async () => {
    const services = await openNextStep();
    await press('Reached out');

    await press('Cancel');

    expect(await readUrgeLogs(services)).toMatchObject([{ actedOn: true }]);
    expect(screen.getByRole('timer')).toHaveTextContent(/^5 days/);
  });

  it('returns to a new count when the contact is confirmed', async () => {
    await openNextStep();
    await press('Reached out');

    await press('Start a new count');

    expect(screen.getByRole('timer')).toHaveTextContent(/^0 days/);
    expect(screen.queryByText(/count is unchanged/)).toBeNull();
  });

  it('opens no contact sheet when the write fails', async () => {
    const services = await openNextStep();
    services.storage.isWriteFailing = true;

    await press('Reached out');

    expect(screen.queryByText('Start a new count')).toBeNull();
  });

  it('stores the urge and opens no contact sheet before the start date', async () => {
    const services = await openNextStep(
      createState({ startAt: getDaysAgo(-3) }),
    );

    await press('Reached out');

    expect(await readUrgeLogs(services)).toMatchObject([{ actedOn: true }]);
    expect(screen.queryByText('Start a new count')).toBeNull();
  });
});

describe('closing an urge', () => {
  it('stores nothing before any action', async () => {
    const services = await openNextStep();

    await press('Close');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(await readUrgeLogs(services)).toEqual([]);
  });

  it('asks how it went after an action, and stores the answer', async () => {
    const services = await openNextStep();
    await press('I did this', 'checkbox');
    await press('Close');
    expect(screen.getByText('How did it go?')).toBeOnTheScreen();

    await press('Did not reach out');

    expect(await readUrgeLogs(services)).toMatchObject([
      { actionTaken: 'nextStep', actedOn: false },
    ]);
  });

  it('opens the contact sheet when the answer is "Reached out"', async () => {
    await openNextStep();
    await press('I did this', 'checkbox');
    await press('Close');

    await press('Reached out');

    expect(
      screen.getByRole('button', { name: 'Start a new count' }),
    ).toBeOnTheScreen();
  });

  it('stores nothing on Skip', async () => {
    const services = await openNextStep();
    await press('I did this', 'checkbox');
    await press('Close');

    await press('Skip');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(await readUrgeLogs(services)).toEqual([]);
  });
});

describe('three stored urges and a failed first read', () => {
  it('writes nothing', async () => {
    const services = createTestServices(createStateWithUrges(3));
    const expectedRows = new Map(services.rows);
    services.storage.isReadFailing = true;

    await launchApp(services);
    await advanceTime(10_000);

    expect(services.rows).toEqual(expectedRows);
  });

  it('shows all three at the next launch', async () => {
    const services = createTestServices(createStateWithUrges(3));
    services.storage.isReadFailing = true;
    await launchApp(services);
    services.storage.isReadFailing = false;

    await relaunchApp(services);
    await press('I want to reach out');

    expect(screen.getByText(/come through 3 urges/)).toBeOnTheScreen();
  });
});
