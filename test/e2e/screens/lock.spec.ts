import type { Page } from '@playwright/test';
import { SAMPLE_PASSCODE } from '../../../dev/sampleData/appLock';
import { defineScreen } from '../defineScreen';
import { press } from '../previewTest';

async function enterPasscode(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await press(page, digit);
  }
}

async function openAppLock(page: Page): Promise<void> {
  await press(page, 'Settings', 'tab');
  await press(page, /^App lock/);
}

async function turnOnLock(page: Page): Promise<void> {
  await openAppLock(page);
  await press(page, 'Set a passcode');
  await enterPasscode(page, SAMPLE_PASSCODE);
  await enterPasscode(page, SAMPLE_PASSCODE);
  await page.getByRole('button', { name: 'Change passcode' }).waitFor();
}

async function lockApp(page: Page): Promise<void> {
  await turnOnLock(page);
  await page.evaluate(() => {
    window.preview.services.lifecycle.setState('background');
    window.preview.services.lifecycle.setState('active');
  });
}

defineScreen('app-lock-off', 'day-12', openAppLock);
defineScreen('app-lock-on', 'day-12', turnOnLock);
defineScreen('app-lock-mismatch', 'day-12', async page => {
  await openAppLock(page);
  await press(page, 'Set a passcode');
  await enterPasscode(page, SAMPLE_PASSCODE);
  await enterPasscode(page, '111111');
});
defineScreen('lock', 'day-12', async page => {
  await lockApp(page);
  await enterPasscode(page, '204');
});
defineScreen('lock-delay', 'day-12', async page => {
  await lockApp(page);
  await enterPasscode(page, '111111'.repeat(5));
});
defineScreen('lock-keychain-error', 'day-12', async page => {
  await lockApp(page);
  await page.evaluate(() => {
    window.preview.services.passcodeStore.isFailing = true;
  });
  await enterPasscode(page, SAMPLE_PASSCODE);
});
defineScreen('lock-forgot', 'day-12', async page => {
  await lockApp(page);
  await press(page, 'Forgot passcode?');
});
defineScreen('lock-helplines', 'day-12', async page => {
  await lockApp(page);
  await press(page, 'Emergency');
});
