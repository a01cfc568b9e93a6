import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import {
  advanceTime,
  launchApp,
  pickDate,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '../renderApp';

async function openStartQuestion(): Promise<void> {
  await press('Start my count');
  await typeText('Nickname', ' J ');
  await press('Continue');
}

async function openReasonQuestion(): Promise<void> {
  await openStartQuestion();
  await press('Continue');
}

/** Continues from the start question to the last one, with a reason and the default answers. */
async function continueToLastQuestion(): Promise<void> {
  await press('Continue');
  await typeText('Your reason', 'I want calm.');
  await press('Continue');
  await press('Continue');
  await press('Continue');
}

async function finishFromStartQuestion(): Promise<void> {
  await continueToLastQuestion();
  await press('Remind me and start');
}

describe('onboarding', () => {
  it('leads to a ticking count of 2 days for a start two days ago', async () => {
    await renderApp();
    await openStartQuestion();
    await pickDate(/^Last contact/, '2027-01-08T20:00');
    await finishFromStartQuestion();
    const secondsBefore = new Date().getSeconds();

    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveTextContent(
      `2 days00h00m0${secondsBefore + 3}s`,
    );
  });

  it('leads to a countdown without the contact option for a start three days ahead', async () => {
    await renderApp();
    await openStartQuestion();
    await press(/^On a day still to come/, 'radio');
    await pickDate(/^Start,/, '2027-01-13T21:00');

    await finishFromStartQuestion();

    expect(screen.getByText('Your count starts in')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^3 days/);
    expect(
      screen.queryByRole('button', { name: 'We were in touch' }),
    ).toBeNull();
  });

  it('stores every answer, trimmed and without blank rules', async () => {
    const services = await renderApp();
    await openReasonQuestion();
    await typeText('Your reason', ' “Enough” <b>🙂</b>\n');
    await press('Continue');
    await press('No texts or calls');
    await press('Add another rule');
    await press('Continue');
    await press(/^My own number/, 'radio');
    await typeText('Number of days', '45 ');
    await press('Continue');
    await press('22:00', 'radio');

    await press('Remind me and start');

    expect((await services.readStoredState()).profile).toMatchObject({
      exLabel: 'J',
      reason: '“Enough” <b>🙂</b>',
      rules: ['No texts or calls'],
      goalDays: 45,
      reminderTime: '22:00',
    });
  });

  it('stores a start picked in Los Angeles in UTC and shows it on the picked day', async () => {
    setTimeZone('America/Los_Angeles');
    const services = await renderApp();
    await openStartQuestion();
    await pickDate(/^Last contact/, '2027-01-05T20:00');
    expect(screen.getByText(/5 Jan, 20:00/)).toBeOnTheScreen();

    await finishFromStartQuestion();

    const [run] = Object.values((await services.readStoredState()).runs);
    expect(run.startAt).toBe('2027-01-06T04:00:00.000Z');
  });

  it('is not shown again after a relaunch', async () => {
    const services = await renderApp();
    await openStartQuestion();
    await finishFromStartQuestion();

    await relaunchApp(services);

    expect(screen.getByText('No contact with J')).toBeOnTheScreen();
  });

  it('leads to Home when the notification permission is refused', async () => {
    const services = createTestServices();
    Object.assign(services.notifier, {
      permissionState: 'undetermined',
      promptAnswer: 'denied',
    });
    await launchApp(services);
    await openStartQuestion();

    await finishFromStartQuestion();

    expect(services.notifier.permissionState).toBe('denied');
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('asks for no permission when started without reminders', async () => {
    const services = createTestServices();
    services.notifier.permissionState = 'undetermined';
    await launchApp(services);
    await openStartQuestion();
    await continueToLastQuestion();

    await press('Start without reminders');

    expect(services.notifier.permissionState).toBe('undetermined');
    expect((await services.readStoredState()).profile).toMatchObject({
      nightlyReminderOn: false,
      milestoneRemindersOn: false,
    });
  });

  it('keeps an answer across Back to Welcome', async () => {
    await renderApp();
    await press('Start my count');
    await typeText('Nickname', 'Sam');

    await press('Back');
    await press('Start my count');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Sam');
  });

  it('asks for a reason when it is only whitespace', async () => {
    await renderApp();
    await openReasonQuestion();
    await typeText('Your reason', '  \n');

    await press('Continue');

    expect(
      screen.getByText('Write a few words. You can change them later.'),
    ).toBeOnTheScreen();
  });

  it('keeps a reason over the limit in its field, with a message', async () => {
    await renderApp();
    await openReasonQuestion();
    await typeText('Your reason', 'a'.repeat(502));

    await press('Continue');

    expect(
      screen.getByText('That is 2 characters over the limit of 500.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reason')).toHaveDisplayValue(
      'a'.repeat(502),
    );
  });

  it('rejects a last contact in the future', async () => {
    await renderApp();
    await openStartQuestion();
    await pickDate(/^Last contact/, '2027-01-10T23:00');

    await press('Continue');

    expect(
      screen.getByText('That time is still to come. Choose an earlier one.'),
    ).toBeOnTheScreen();
  });

  it('keeps the answers for a retry when the write fails', async () => {
    const services = await renderApp();
    await openStartQuestion();
    services.storage.isWriteFailing = true;
    await finishFromStartQuestion();
    services.storage.isWriteFailing = false;

    await press('Remind me and start');

    expect((await services.readStoredState()).profile?.reason).toBe(
      'I want calm.',
    );
  });
});
