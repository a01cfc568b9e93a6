import { expect, type Locator, type Page } from '@playwright/test';
import { SESSIONS } from '../../../src/content/sessions';
import { MINUTE_MS } from '../../../src/domain/time';
import { answerQuestions } from '../onboardingSteps';
import { press, test, typeText } from '../previewTest';

const JOURNAL_TILE = /^Journal \S+ (of|yet|entries)/;

/** Sends the app to the background and resumes it at `utcTime`, such as "2027-01-11T08:00". */
async function resumeAt(page: Page, utcTime: string): Promise<void> {
  await page.evaluate(time => {
    const { services, advanceClock } = window.preview;
    services.lifecycle.setState('background');
    advanceClock(time - services.clock.now().getTime());
  }, Date.parse(`${utcTime}Z`));
}

/** Waits until a notification is scheduled for `utcTime`, then presses it at that time. */
async function pressNotificationAt(page: Page, utcTime: string): Promise<void> {
  const fireTime = Date.parse(`${utcTime}Z`);
  const idHandle = await page.waitForFunction(
    time =>
      window.preview.services.notifier
        .getScheduled()
        .find(({ fireAt }) => fireAt.getTime() === time)?.id,
    fireTime,
  );
  await idHandle.evaluate((id, time) => {
    const { clock, lifecycle, notifier } = window.preview.services;
    lifecycle.setState('background');
    notifier.deliverDueNotifications(new Date(time));
    window.preview.advanceClock(time - clock.now().getTime());
    notifier.fire(id!);
  }, fireTime);
}

async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await page.getByRole('timer').waitFor();
}

function getCheckCard(page: Page): Locator {
  return page.getByRole('button', { name: /night's check/ });
}

async function saveCheck(page: Page, answer: 'Yes' | 'No'): Promise<void> {
  await press(page, answer, 'radio');
  await press(page, 'Save');
  await expect(getCheckCard(page)).toContainText('Saved');
}

/** Saves a check from the reminder of each day from `firstDay` to `lastDay` of `month`. */
async function checkNights(
  page: Page,
  month: string,
  firstDay: number,
  lastDay: number,
): Promise<void> {
  for (let day = firstDay; day <= lastDay; day += 1) {
    await pressNotificationAt(
      page,
      `${month}-${String(day).padStart(2, '0')}T21:00`,
    );
    await saveCheck(page, 'Yes');
  }
}

async function dismissMilestone(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await press(page, 'Keep going');
}

async function saveJournalEntry(page: Page, body: string): Promise<void> {
  await typeText(page, 'Journal entry', body);
  await press(page, 'Save');
}

async function dismissPaywall(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Morrow Pro' })).toBeVisible();
  await press(page, 'Close');
}

// The preview's clock starts on January 10, 2027, whatever the real date. The count starts on January 8 at 19:30.
test('a new user goes from onboarding to a goal of 30 days', async ({
  page,
  openPreview,
}) => {
  test.setTimeout(10 * MINUTE_MS);
  const counter = page.getByRole('timer');
  await openPreview('fresh');

  await test.step('day 2: onboarding schedules the first check', async () => {
    await answerQuestions(page, 6);
    await press(page, 'Remind me and start');
    await expect(counter).toContainText('2 days');
    await pressNotificationAt(page, '2027-01-10T21:00');
    await press(page, 'Check their socials', 'checkbox');
    await typeText(page, 'A line about the day', 'A long first evening');
    await saveCheck(page, 'Yes');
  });

  await test.step('day 2: an urge at night ends after breathing', async () => {
    await resumeAt(page, '2027-01-11T02:00');
    await press(page, 'I want to reach out');
    await press(page, 'Breathe with me first');
    await press(page, 'Stop');
    await press(page, 'Did not reach out');
    await expect(page.getByText('That makes 1 urge')).toBeVisible();
    await press(page, 'Done');
  });

  await test.step('day 3: a milestone leads to a journal entry', async () => {
    await pressNotificationAt(page, '2027-01-11T19:30');
    await press(page, 'Write about today');
    await saveJournalEntry(page, 'Entry 1');
    await dismissMilestone(page, 'Three days');
    await checkNights(page, '2027-01', 11, 12);
    await expect(getCheckCard(page)).toContainText('3 nights in a row');
  });

  await test.step('day 5: a missed night resets only the streak', async () => {
    await resumeAt(page, '2027-01-14T13:00');
    await expect(getCheckCard(page)).toContainText('0 nights in a row');
    await expect(counter).toContainText('5 days');
  });

  await test.step('day 6: the next morning still saves the night', async () => {
    await resumeAt(page, '2027-01-15T08:00');
    await press(page, /^Last night's check/);
    await saveCheck(page, 'Yes');
    await expect(getCheckCard(page)).toContainText('1 night in a row');
  });

  await test.step('day 7: a milestone opens without its notification', async () => {
    await resumeAt(page, '2027-01-15T20:00');
    await dismissMilestone(page, 'One week');
    await checkNights(page, '2027-01', 15, 17);
  });

  await test.step('day 9: the fourth session needs Pro', async () => {
    for (const { title, steps } of SESSIONS.slice(0, 3)) {
      await press(page, new RegExp(`^${title}`));
      for (const step of steps.slice(1)) {
        await press(page, 'Next');
        await page.getByRole('heading', { name: step.title }).waitFor();
      }
      await press(page, 'Mark complete');
      await press(page, 'Done');
    }
    await press(page, /Session 4 of 12/);
    await dismissPaywall(page);
  });

  await test.step('day 9: the sixth journal entry needs Pro', async () => {
    await press(page, 'Write', 'tab');
    await press(page, JOURNAL_TILE);
    for (let entryNumber = 2; entryNumber <= 5; entryNumber += 1) {
      await press(page, 'Add');
      await saveJournalEntry(page, `Entry ${entryNumber}`);
    }
    await press(page, 'Add Pro');
    await dismissPaywall(page);
    await reloadApp(page);
    await checkNights(page, '2027-01', 18, 19);
  });

  await test.step('day 12: a contact restarts the count', async () => {
    await resumeAt(page, '2027-01-20T20:00');
    await press(page, 'I want to reach out');
    await press(page, 'Text or call them');
    await press(page, 'Reached out');
    await press(page, 'Start a new count');
    await expect(
      page.getByText('Your 12 days still happened', { exact: true }),
    ).toBeVisible();
    await pressNotificationAt(page, '2027-01-20T21:00');
    await saveCheck(page, 'No');
    await reloadApp(page);
    await expect(counter).toContainText('0 days');
  });

  await test.step('day 12: undoing the contact restores the count', async () => {
    await press(page, 'Progress', 'tab');
    await press(page, /^Your counts/);
    await press(page, 'Undo the last contact');
    await press(page, 'Undo contact');
    await press(page, 'Back');
    await press(page, 'Home', 'tab');
    await expect(counter).toContainText('12 days');
    await checkNights(page, '2027-01', 21, 21);
  });

  await test.step('day 14: the restored count has its milestones', async () => {
    await pressNotificationAt(page, '2027-01-22T19:30');
    await dismissMilestone(page, 'Two weeks');
    await checkNights(page, '2027-01', 22, 31);
    await checkNights(page, '2027-02', 1, 6);
  });

  await test.step('day 30: the goal is reached', async () => {
    await pressNotificationAt(page, '2027-02-07T19:30');
    await dismissMilestone(page, 'One month');
    await expect(
      page.getByText('You reached your goal of 30 days'),
    ).toBeVisible();
    await checkNights(page, '2027-02', 7, 7);
  });

  await test.step('day 30: a reload keeps the whole month', async () => {
    await reloadApp(page);
    await expect(getCheckCard(page)).toContainText('25 nights in a row');
    await press(page, 'Progress', 'tab');
    for (const name of [
      '30 days apart',
      '1 urge not acted on',
      '28 checks done',
    ]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
    await press(page, 'Write', 'tab');
    await expect(
      page.getByRole('button', { name: JOURNAL_TILE }),
    ).toContainText('5 of 5');
  });
});
