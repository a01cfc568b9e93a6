import { expect } from '@playwright/test';
import { SAMPLE_REASON } from '../../../dev/sampleData/builders';
import { answerQuestions } from '../onboardingSteps';
import { press, test } from '../previewTest';

test('a new user sets up a count, gets through an urge, reports contact, and finds it all after a reload', async ({
  page,
  openPreview,
}) => {
  const counter = page.getByRole('timer');
  await openPreview('fresh');

  await test.step('onboarding leads to a ticking count', async () => {
    await answerQuestions(page, 6);
    await press(page, 'Remind me and start');
    await expect(counter).toContainText('2 days');
    await expect(counter).not.toHaveText((await counter.textContent())!);
  });

  await test.step('an urge leaves the count alone', async () => {
    await press(page, 'I want to reach out');
    await expect(page.getByText(SAMPLE_REASON)).toBeVisible();
    await press(page, 'Reread old messages');
    await press(page, 'Did not reach out');
    await press(page, 'Done');
    await expect(counter).toContainText('2 days');
  });

  await test.step('a cancelled contact changes nothing', async () => {
    await press(page, 'We were in touch');
    await press(page, 'Cancel');
    await expect(counter).toContainText('2 days');
  });

  await test.step('a confirmed contact restarts the count', async () => {
    await press(page, 'We were in touch');
    await press(page, 'Start a new count');
    await expect(counter).toContainText('0 days');
  });

  await test.step('a reload keeps the count and the urge', async () => {
    await page.reload();
    await expect(counter).toContainText('0 days');
    await expect(page.getByText('Your 2 days still happened')).toBeVisible();
    await press(page, 'Write', 'tab');
    await expect(
      page.getByRole('button', { name: /^Urge history/ }),
    ).toContainText('1 urge');
  });
});

test('a future start shows a countdown without the contact option, also after a reload', async ({
  page,
  openPreview,
}) => {
  await openPreview('fresh');
  await answerQuestions(page, 2);
  await press(page, /^On a day still to come/, 'radio');
  await press(page, 'In three days');
  await press(page, 'Continue');
  await press(page, 'They asked for space');
  for (const step of ['4 of 6', '5 of 6', '6 of 6']) {
    await press(page, 'Continue');
    await page.getByText(step).waitFor();
  }
  await press(page, 'Start without reminders');
  await page.getByRole('timer').waitFor();

  await page.reload();

  await expect(page.getByText('Your count starts in')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'We were in touch' }),
  ).toHaveCount(0);
});

test('dragging the contact sheet down closes it', async ({
  page,
  openPreview,
}) => {
  await openPreview('day-12');
  await press(page, 'We were in touch');
  await page.getByRole('heading', { name: 'We were in touch' }).click();

  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
