import type { Page } from '@playwright/test';
import { createState } from '../../../dev/sampleData/builders';
import { createNightChecks } from '../../createNightChecks';
import { HOUR_MS } from '../../../src/domain/time';
import type { NotificationPermission } from '../../../src/services/Notifier';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now, typeText } from '../previewTest';

const LONGEST_NOTE =
  'Saw their car outside the market and kept walking, then sat in the park until my hands stopped shaking. Called my sister, cooked a real dinner, and left the phone in the kitchen for the whole night 🙂';

async function advanceHours(page: Page, hours: number): Promise<void> {
  await page.evaluate(
    milliseconds => window.preview.advanceClock(milliseconds),
    hours * HOUR_MS,
  );
}

async function setPermission(
  page: Page,
  permission: NotificationPermission,
): Promise<void> {
  await page.evaluate(permissionState => {
    Object.assign(window.preview.services.notifier, { permissionState });
    window.preview.services.lifecycle.setState('active');
  }, permission);
}

async function openCheck(page: Page): Promise<void> {
  await press(page, /night's check/);
}

async function fillCheck(page: Page): Promise<void> {
  await openCheck(page);
  await press(page, 'Yes', 'radio');
  await press(page, 'Reread old messages', 'checkbox');
  await press(page, 'Check their socials', 'checkbox');
  await typeText(
    page,
    'A line about the day',
    'Hard morning, but I cooked a real dinner and called Mom.',
  );
}

async function openPastChecks(page: Page): Promise<void> {
  await press(page, 'Progress', 'tab');
  await press(page, /nights? in a row/);
}

defineScreen('night-card-first', createState({ now }));
defineScreen('night-card-morning', 'day-12', page => advanceHours(page, 12));
defineScreen('night-card-saved', 'day-12', async page => {
  await openCheck(page);
  await press(page, 'No', 'radio');
  await press(page, 'Save');
});
defineScreen('night-banner-denied', 'upcoming', page =>
  setPermission(page, 'denied'),
);
defineScreen('night-banner-undetermined', 'day-12', page =>
  setPermission(page, 'undetermined'),
);

defineScreen('night-check-unanswered', 'day-12', async page => {
  await openCheck(page);
  await press(page, 'Save');
});
defineScreen('night-check', 'day-12', fillCheck);
defineScreen('night-check-no', 'day-12', async page => {
  await openCheck(page);
  await press(page, 'No', 'radio');
});
defineScreen('night-check-after-noon', 'day-12', async page => {
  await fillCheck(page);
  await advanceHours(page, 16);
});
defineScreen('night-check-over-limit', 'day-12', async page => {
  await openCheck(page);
  await typeText(page, 'A line about the day', `${LONGEST_NOTE} Slept well.`);
});

defineScreen('past-checks', 'day-12', openPastChecks);
defineScreen('past-checks-empty', createState({ now }), openPastChecks);
defineScreen('past-checks-free-limit', 'free-limits', async page => {
  await openPastChecks(page);
  await press(page, 'Previous month');
});
defineScreen(
  'past-checks-longest-text',
  createState({
    now,
    nightChecks: createNightChecks(['2027-01-10'], {
      keptDistance: false,
      pulls: ['message', 'reread', 'socials', 'photos', 'reply', 'other'],
      note: LONGEST_NOTE,
    }),
  }),
  openPastChecks,
);
