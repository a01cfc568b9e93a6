import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/sampleData/scenarios';
import type { PersistedState } from '../../src/store/persistedState';

/** The app's clock at the start of each browser test: a Sunday evening. */
export const PREVIEW_NOW = new Date('2027-01-10T20:41:00Z');

export interface PreviewOptions {
  fontScale: number;
  hasInsets: boolean;
  /** Makes each screen test save a picture with this suffix instead of running axe. */
  screenshotVariant: string | undefined;
}

/** A scenario, or data made with createState({ now: PREVIEW_NOW }). */
export type PreviewData = ScenarioName | 'fresh' | PersistedState;

interface PreviewFixtures {
  openPreview(data: PreviewData): Promise<void>;
}

/** A test that fails on any console error or uncaught exception. */
export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  fontScale: [1, { option: true }],
  hasInsets: [true, { option: true }],
  screenshotVariant: [undefined, { option: true }],
  openPreview: async ({ page, fontScale, hasInsets }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error.stack)));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await provide(async data => {
      if (typeof data !== 'string') {
        await page.addInitScript(
          state => Object.assign(window, { initialState: state }),
          data,
        );
      }
      const scenario = typeof data === 'string' ? data : 'fresh';
      await page.goto(
        `/?scenario=${scenario}&now=${PREVIEW_NOW.toISOString()}&fontScale=${fontScale}${
          hasInsets ? '&insets' : ''
        }`,
      );
      await page.locator('.phone > *').first().waitFor();
    });
    expect(errors).toEqual([]);
  },
});

/** Presses the visible control with `role` and `name`. A string matches the whole name. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function typeText(
  page: Page,
  name: string | RegExp,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}
