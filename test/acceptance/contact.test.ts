import { fireEvent, screen } from '@testing-library/react-native';
import { createState, getDaysAgo } from '../../dev/sampleData/builders';
import {
  advanceTime,
  pickDate,
  press,
  pressBackButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../renderApp';

describe('reporting contact', () => {
  it('keeps the run unchanged when the contact sheet is cancelled', async () => {
    const state = createState();
    const services = await renderApp(state);
    await press('We were in touch');

    await press('Cancel');

    expect((await services.readStoredState()).runs).toEqual(state.runs);
    expect(screen.getByRole('timer')).toHaveTextContent(/^5 days/);
  });

  it('restarts the counter at zero on confirmation', async () => {
    await renderApp(createState());
    await press('We were in touch');

    await press('Start a new count');

    expect(
      screen.getByRole('timer', { name: '0 days, 0 hours, 0 minutes' }),
    ).toBeOnTheScreen();
  });

  it('ends the run at the moment of confirming, with the trimmed note', async () => {
    const services = await renderApp(createState());
    await press('We were in touch');
    await typeText('What happened?', '  They called. ');
    await advanceTime(90_000);
    const confirmedAt = new Date().toISOString();

    await press('Start a new count');

    const { runs } = await services.readStoredState();
    expect(runs['run-0']).toMatchObject({
      endAt: confirmedAt,
      endNote: 'They called.',
    });
  });

  it('counts from a picked time after a relaunch', async () => {
    const services = await renderApp(createState());
    await press('We were in touch');
    await pickDate(/^When was it/, '2027-01-08T19:00');
    await press('Start a new count');

    await relaunchApp(services);

    expect(
      screen.getByRole('timer', { name: '2 days, 1 hour, 0 minutes' }),
    ).toBeOnTheScreen();
  });

  it('names the days up to the picked time', async () => {
    await renderApp(createState());
    await press('We were in touch');

    await pickDate(/^When was it/, '2027-01-08T19:00');

    expect(screen.getByText(/your 2 days still happened/)).toBeOnTheScreen();
  });

  it.each(['2027-01-05T19:59', '2027-01-10T20:05'])(
    'names the allowed range when the picked time is %s',
    async pickedTime => {
      await renderApp(createState());
      await press('We were in touch');
      await pickDate(/^When was it/, pickedTime);

      await press('Start a new count');

      expect(
        screen.getByText('Choose a time between 5 Jan 2027, 20:00 and now.'),
      ).toBeOnTheScreen();
    },
  );

  it('stores exactly two runs after a double tap on the confirmation', async () => {
    const services = await renderApp(createState());
    await press('We were in touch');
    const confirmButton = screen.getByRole('button', {
      name: 'Start a new count',
    });

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await advanceTime(500);

    expect(Object.keys((await services.readStoredState()).runs)).toHaveLength(
      2,
    );
  });

  it('keeps the sheet open with its note when the write fails', async () => {
    const services = await renderApp(createState());
    await press('We were in touch');
    await typeText('What happened?', 'They called.');
    services.storage.isWriteFailing = true;

    await press('Start a new count');

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(
      'They called.',
    );
  });

  it('keeps a typed note when Android Back closes the sheet', async () => {
    const services = await renderApp(createState());
    await press('We were in touch');
    await typeText('What happened?', 'They called.');

    await pressBackButton(services);
    await press('We were in touch');

    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(
      'They called.',
    );
  });

  it('shows a card about the ended run', async () => {
    await renderApp(createState({ startAt: getDaysAgo(9) }));
    await press('We were in touch');

    await press('Start a new count');

    expect(screen.getByText('Your 9 days still happened')).toBeOnTheScreen();
  });
});
