import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';
import { test, type PreviewData } from './previewTest';

/** Longer than any transition. */
const SETTLE_TIME_MS = 600;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run('.phone', {
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      // These two concern a browser's Tab key. On a phone, aria-hidden also blocks focus, and screen readers scroll.
      rules: {
        'aria-hidden-focus': { enabled: false },
        'scrollable-region-focusable': { enabled: false },
      },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
    ),
  );
}

/**
 * Declares one screen state, which `reachState` reaches from `data` as a user would.
 * `npm run test:e2e` checks it with axe; `npm run screenshots` saves its pictures.
 */
export function defineScreen(
  name: string,
  data: PreviewData,
  reachState?: (page: Page) => Promise<unknown>,
): void {
  test(name, async ({ page, openPreview, screenshotVariant }) => {
    await openPreview(data);
    await reachState?.(page);
    await page.waitForTimeout(SETTLE_TIME_MS);
    if (screenshotVariant === undefined) {
      expect(await findAccessibilityViolations(page)).toEqual([]);
    } else {
      await page.screenshot({
        path: `output/screenshots/${name}.${screenshotVariant}.png`,
      });
    }
  });
}
