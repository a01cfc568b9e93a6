import type { Page } from '@playwright/test';
import { defineScreen } from '../defineScreen';
import { press } from '../previewTest';

async function openSetting(page: Page, rowName: RegExp): Promise<void> {
  await press(page, 'Settings', 'tab');
  await press(page, rowName);
}

defineScreen('settings', 'day-12', page => press(page, 'Settings', 'tab'));
defineScreen('settings-count', 'day-12', page =>
  openSetting(page, /^Count setup/),
);
defineScreen('settings-count-after-contact', 'free-limits', page =>
  openSetting(page, /^Count setup/),
);
defineScreen('settings-reason', 'day-12', page => openSetting(page, /^Reason/));
defineScreen('settings-rules', 'day-12', page => openSetting(page, /^Rules/));
defineScreen('settings-goal', 'day-12', page => openSetting(page, /^Goal/));
defineScreen('settings-reminder', 'day-12', async page => {
  await page.evaluate(() => {
    window.preview.services.notifier.exactTimingStatus = 'disabled';
    window.preview.services.lifecycle.setState('active');
  });
  await openSetting(page, /^Nightly check/);
});
defineScreen('settings-privacy', 'day-12', page =>
  openSetting(page, /^Privacy/),
);
defineScreen('settings-delete-all', 'day-12', page =>
  openSetting(page, /^Delete all data/),
);
defineScreen('settings-write-error', 'day-12', async page => {
  await openSetting(page, /^Goal/);
  await page.evaluate(
    () => (window.preview.services.storage.isWriteFailing = true),
  );
  await press(page, /^60/, 'radio');
  await press(page, 'Save');
});
