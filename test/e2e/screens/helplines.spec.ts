import type { Page } from '@playwright/test';
import type { FakeDialer } from '../../../dev/standIns/fakeDialer';
import { defineScreen } from '../defineScreen';
import { press } from '../previewTest';

async function openHelplines(
  page: Page,
  country: string,
  ability: FakeDialer['ability'] = 'available',
): Promise<void> {
  await page.evaluate(value => {
    window.preview.services.dialer.ability = value;
  }, ability);
  await press(page, 'Help');
  await press(page, country, 'radio');
}

defineScreen('helplines-us', 'day-12', page => openHelplines(page, 'US'));
defineScreen('helplines-uk', 'day-12', page => openHelplines(page, 'UK'));
defineScreen('helplines-other', 'day-12', page => openHelplines(page, 'Other'));
defineScreen('helplines-cannot-call', 'day-12', page =>
  openHelplines(page, 'Australia', 'unavailable'),
);
defineScreen('helplines-dialer-failed', 'day-12', async page => {
  await openHelplines(page, 'Canada', 'failing');
  await press(page, /^Call 988/);
});
