import { fireEvent, screen } from '@testing-library/react-native';
import { createState, getDaysAgo } from '../../dev/sampleData/builders';
import { createNightChecks } from '../createNightChecks';
import type { TestServices } from '../createTestServices';
import {
  advanceTime,
  jumpToTime,
  press,
  relaunchApp,
  renderApp,
  setLifecycleState,
  typeText,
} from '../renderApp';

const CARD_NAME = /night's check/;
const NOTE_LABEL = 'A line about the day';
const LAST_THREE_NIGHTS = ['2027-01-07', '2027-01-08', '2027-01-09'];

async function openCheck(state = createState()): Promise<TestServices> {
  const services = await renderApp(state);
  await press(CARD_NAME);
  return services;
}

async function saveAnswer(answer: 'Yes' | 'No'): Promise<void> {
  await press(answer, 'radio');
  await press('Save');
}

async function readChecks(services: TestServices) {
  return Object.values((await services.readStoredState()).nightChecks);
}

function getCard() {
  return screen.getByRole('button', { name: CARD_NAME });
}

describe("tonight's check", () => {
  it('names the open night and its deadline', async () => {
    await openCheck();

    expect(screen.getByText('Sunday night, 10 January')).toBeOnTheScreen();
    expect(screen.getByText(/until noon on Monday/)).toBeOnTheScreen();
  });

  it('stores the answer, the pulls and the trimmed note', async () => {
    const services = await openCheck();
    await press('Other', 'checkbox');
    await press('Reread old messages', 'checkbox');
    await typeText(NOTE_LABEL, '  Café with “Zoë” 🙂 ');

    await saveAnswer('Yes');

    expect(await readChecks(services)).toMatchObject([
      {
        nightDate: '2027-01-10',
        keptDistance: true,
        pulls: ['reread', 'other'],
        note: 'Café with “Zoë” 🙂',
      },
    ]);
  });

  it('opens a saved check for editing', async () => {
    const nightChecks = createNightChecks(['2027-01-10'], {
      pulls: ['photos', 'other'],
      note: 'Long day',
    });
    const services = await openCheck(createState({ nightChecks }));
    await press('Other', 'checkbox');

    await press('Save');

    expect(await readChecks(services)).toMatchObject([
      { keptDistance: true, pulls: ['photos'], note: 'Long day' },
    ]);
  });

  it('asks for an answer before saving', async () => {
    const services = await openCheck();

    await press('Save');

    expect(screen.getByText(/Choose Yes or No/)).toBeOnTheScreen();
    expect(await readChecks(services)).toEqual([]);
  });

  it.each([
    [200, 1],
    [201, 0],
  ])('for a note of %i emoji stores %i checks', async (length, checkCount) => {
    const services = await openCheck();
    await typeText(NOTE_LABEL, '🙂'.repeat(length));

    await saveAnswer('Yes');

    expect(await readChecks(services)).toHaveLength(checkCount);
  });

  it('stores one check and returns to Home after a double tap', async () => {
    const services = await openCheck();
    await press('Yes', 'radio');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(500);

    expect(await readChecks(services)).toHaveLength(1);
    expect(getCard()).toHaveTextContent(/Saved/);
  });

  it('stays open with its note when the write fails', async () => {
    const services = await openCheck();
    await typeText(NOTE_LABEL, 'Long day');
    services.storage.isWriteFailing = true;

    await saveAnswer('Yes');

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Long day');
  });

  it('restores an unsaved note after a relaunch', async () => {
    const services = await openCheck();
    await typeText(NOTE_LABEL, 'Long day');

    await relaunchApp(services);
    await press(CARD_NAME);

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Long day');
  });
});

describe('the answer "No"', () => {
  it('counts as a check and keeps the run', async () => {
    const state = createState();
    const services = await openCheck(state);

    await saveAnswer('No');

    expect(getCard()).toHaveTextContent(/1 night in a row/);
    expect((await services.readStoredState()).runs).toEqual(state.runs);
  });

  it('offers to report contact', async () => {
    await openCheck();
    await press('No', 'radio');

    await press('We were in touch');
    await press('Start a new count');

    expect(screen.getByText(/new count has already started/)).toBeOnTheScreen();
  });

  it('does not offer to report contact before the count starts', async () => {
    await openCheck(createState({ startAt: getDaysAgo(-3) }));

    await press('No', 'radio');

    expect(screen.queryByText('We were in touch')).toBeNull();
  });
});

describe('when noon passes', () => {
  it('says that the form has moved to the new night', async () => {
    await openCheck();

    await jumpToTime('2027-01-11T12:00');

    expect(screen.getByText(/closed at noon/)).toBeOnTheScreen();
    expect(screen.getByText('Monday night, 11 January')).toBeOnTheScreen();
  });

  it('saves the typed note for the new night', async () => {
    const services = await openCheck();
    await typeText(NOTE_LABEL, 'Long day');
    await jumpToTime('2027-01-11T12:00');

    await saveAnswer('Yes');

    expect(await readChecks(services)).toMatchObject([
      { nightDate: '2027-01-11', note: 'Long day' },
    ]);
  });

  it('says that a restored draft is from a closed night', async () => {
    await openCheck();
    await typeText(NOTE_LABEL, 'Long day');
    await press('Close');
    await jumpToTime('2027-01-11T20:00');

    await press(CARD_NAME);

    expect(screen.getByText(/closed at noon/)).toBeOnTheScreen();
  });
});

describe("Home's card", () => {
  const createStreakState = () =>
    createState({ nightChecks: createNightChecks(LAST_THREE_NIGHTS) });

  it('shows the streak and the last seven nights', async () => {
    await renderApp(createStreakState());

    expect(getCard()).toHaveTextContent(/3 nights in a row/);
    expect(
      screen.getByLabelText('3 of the last 7 nights checked'),
    ).toBeOnTheScreen();
  });

  it("offers last night's check in the morning", async () => {
    await renderApp(createStreakState());

    await jumpToTime('2027-01-11T08:00');

    expect(getCard()).toHaveTextContent(/Last night's checkUntil noon/);
  });

  it('shows a streak of 0 after a skipped night', async () => {
    await renderApp(createStreakState());

    await jumpToTime('2027-01-11T20:00');

    expect(screen.getByText('0 nights in a row')).toBeOnTheScreen();
  });

  it('is unanswered on a resume the evening after a save', async () => {
    setTimeZone('America/Chicago');
    jest.setSystemTime(new Date('2027-01-10T21:00'));
    const services = await openCheck();
    await saveAnswer('Yes');
    await setLifecycleState(services, 'background');
    jest.setSystemTime(new Date('2027-01-11T20:00'));

    await setLifecycleState(services, 'active');

    expect(getCard()).toHaveTextContent(/Tonight's check1 night in a row/);
  });

  it('makes the check optional before the count starts', async () => {
    await renderApp(createState({ startAt: getDaysAgo(-3) }));

    expect(getCard()).toHaveTextContent(/Start whenever you like/);
  });
});
