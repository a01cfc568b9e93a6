import { fireEvent, screen } from '@testing-library/react-native';
import { createState, getDaysAgo } from '../../dev/sampleData/builders';
import type { UrgeLog } from '../../src/domain/records';
import type { TestServices } from '../createTestServices';
import { advanceTime, press } from '../renderApp';
import { createStateWithUrges, openNextStep, openUrge } from '../urges';

async function readUrgeLogs(services: TestServices): Promise<UrgeLog[]> {
  return Object.values((await services.readStoredState()).urgeLogs);
}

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

  it('ignores a tap that lands while the breathing exercise opens', async () => {
    const services = await openUrge();
    await press('Breathe with me first');

    fireEvent.press(
      screen.getByText('Did not reach out', { includeHiddenElements: true }),
    );
    await advanceTime(500);

    expect(await readUrgeLogs(services)).toEqual([]);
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
