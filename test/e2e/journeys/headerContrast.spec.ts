import { expect, type Locator } from '@playwright/test';
import {
  createProEntitlement,
  createState,
} from '../../../dev/sampleData/builders';
import { getContrast, MIN_TEXT_CONTRAST } from '../../contrast';
import { press, PREVIEW_NOW as now, test } from '../previewTest';

/** Of all themes, Meadow has the lowest contrast where its glow lies over its sky. */
const STATE = createState({
  now,
  profile: { themeId: 'meadow' },
  entitlement: createProEntitlement(now),
});

/** Returns the lowest contrast between the white `text` and any pixel behind its lines. */
async function measureContrast(text: Locator): Promise<number> {
  const clip = await text.evaluate(element => {
    element.style.color = 'transparent';
    const range = document.createRange();
    range.selectNodeContents(element);
    const { x, y, width, height } = range.getBoundingClientRect();
    return { x, y, width, height };
  });
  const screenshot = await text.page().screenshot({ clip });
  const colors = await text.page().evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      )!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const view = new DataView(data.buffer);
      return Array.from(
        { length: data.length / 4 },
        (_, index) =>
          `#${view
            .getUint32(4 * index)
            .toString(16)
            .padStart(8, '0')}`,
      );
    },
    [...screenshot],
  );
  return Math.min(...colors.map(color => getContrast('#FFFFFF', color)));
}

for (const width of [320, 390]) {
  test.describe(`at width ${width}`, () => {
    test.use({ viewport: { width, height: 844 } });

    test("the counter keeps 4.5:1 over the sun's glow", async ({
      page,
      openPreview,
    }) => {
      await openPreview(STATE);

      const contrast = await measureContrast(
        page.getByRole('timer').getByText('s', { exact: true }),
      );

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test("the longest tab subtitle keeps 4.5:1 over the sun's glow", async ({
      page,
      openPreview,
    }) => {
      await openPreview(STATE);
      await press(page, 'Learn', 'tab');

      const contrast = await measureContrast(
        page.getByText('Make sense of it'),
      );

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test("the paywall's subtitle keeps 4.5:1 in the brightest free theme", async ({
      page,
      openPreview,
    }) => {
      await openPreview(
        createState({ now, profile: { themeId: 'sea-glass' } }),
      );
      await press(page, 'Settings', 'tab');
      await press(page, /^Theme/);
      await press(page, /^Peony/, 'radio');

      const contrast = await measureContrast(page.getByText('themes are free'));

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
}
