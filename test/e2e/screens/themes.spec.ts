import type { Page } from '@playwright/test';
import {
  createProEntitlement,
  createState,
} from '../../../dev/sampleData/builders';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now } from '../previewTest';

async function openThemes(page: Page): Promise<void> {
  await press(page, 'Settings', 'tab');
  await press(page, /^Theme/);
}

defineScreen('themes', 'day-12', openThemes);
defineScreen(
  'themes-pro',
  createState({
    now,
    profile: { themeId: 'peony' },
    entitlement: createProEntitlement(now),
  }),
  openThemes,
);
defineScreen(
  'themes-after-pro',
  createState({ now, profile: { themeId: 'peony' } }),
  openThemes,
);
