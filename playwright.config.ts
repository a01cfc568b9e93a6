import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium';
import type { PreviewOptions } from './test/e2e/previewTest';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** Tall viewports show a scrolling screen whole. */
const SCREENSHOT_VARIANTS: Record<
  string,
  PlaywrightTestConfig<PreviewOptions>['use']
> = {
  light: { viewport: STANDARD_PHONE, colorScheme: 'light' },
  dark: { viewport: STANDARD_PHONE, colorScheme: 'dark' },
  'small-light': {
    viewport: SMALL_PHONE,
    colorScheme: 'light',
    hasInsets: false,
  },
  'small-dark': {
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
    hasInsets: false,
  },
  'large-text': {
    viewport: { width: 320, height: 1400 },
    fontScale: 2,
    hasInsets: false,
  },
  tablet: { viewport: { width: 820, height: 1500 } },
};

export default defineConfig<PreviewOptions>({
  testDir: 'test/e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: STANDARD_PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e-journeys', testMatch: 'journeys/*.spec.ts' },
    {
      name: 'e2e-light',
      testMatch: 'screens/*.spec.ts',
      use: { colorScheme: 'light' },
    },
    {
      name: 'e2e-dark',
      testMatch: 'screens/*.spec.ts',
      use: { colorScheme: 'dark' },
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshot-${variant}`,
      testMatch: 'screens/*.spec.ts',
      use: { ...use, screenshotVariant: variant },
    })),
  ],
  webServer: {
    command: `vite build --mode development --logLevel error && vite preview --port ${port} --strictPort`,
    // React reports its warnings only in a development build.
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180_000,
  },
});
