import { expect } from '@playwright/test';
import { createState } from '../../../dev/sampleData/builders';
import { press, PREVIEW_NOW as now, test } from '../previewTest';

const reason = 'I want to feel like myself again, every day of it. '
  .repeat(10)
  .slice(0, 500);

test.use({
  viewport: { width: 320, height: 568 },
  fontScale: 2,
  hasInsets: false,
});

test.beforeEach(async ({ page, openPreview }) => {
  await openPreview(createState({ now, profile: { reason } }));
  await press(page, 'I want to reach out');
});

test('a 500-character reason scrolls to its last line', async ({ page }) => {
  const reasonText = page.getByText(`“${reason}”`);

  await reasonText.evaluate(element =>
    element.scrollIntoView({ block: 'end' }),
  );

  const reasonBox = (await reasonText.boundingBox())!;
  const footerBox = (await page
    .getByRole('button', { name: 'Breathe with me first' })
    .boundingBox())!;
  expect(reasonBox.y + reasonBox.height).toBeLessThanOrEqual(footerBox.y);
  expect(reasonBox.x + reasonBox.width).toBeLessThanOrEqual(320);
});

test('choosing a type brings its next step and both outcomes into view', async ({
  page,
}) => {
  await press(page, 'Answer their message');

  await expect(page.getByText('If it is safe to wait, wait')).toBeInViewport({
    ratio: 1,
  });
  for (const name of ['Reached out', 'Did not reach out']) {
    await expect(
      page.getByRole('button', { name, exact: true }),
    ).toBeInViewport({ ratio: 1 });
  }
});
