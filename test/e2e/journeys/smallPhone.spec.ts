import { expect } from '@playwright/test';
import { answerQuestions } from '../onboardingSteps';
import { press, test, typeText } from '../previewTest';

test.use({ viewport: { width: 320, height: 568 }, hasInsets: false });

test('Welcome shows a way to the helplines without scrolling', async ({
  page,
  openPreview,
}) => {
  await openPreview('fresh');

  await expect(
    page.getByRole('button', { name: 'Help', exact: true }),
  ).toBeInViewport({ ratio: 1 });
});

test('an error below the fold scrolls into view', async ({
  page,
  openPreview,
}) => {
  await openPreview('fresh');
  await answerQuestions(page, 5);
  await press(page, /^My own number/, 'radio');
  await typeText(page, 'Number of days', '4000');

  await press(page, 'Continue');

  await expect(
    page.getByText('Enter a whole number from 1 to 3,650.'),
  ).toBeInViewport({ ratio: 1 });
});
