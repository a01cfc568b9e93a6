import type { Page } from '@playwright/test';
import {
  createProEntitlement,
  createState,
} from '../../../dev/sampleData/builders';
import { DAY_MS } from '../../../src/domain/time';
import type { BillingOutcome } from '../../fakeBilling';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now } from '../previewTest';

const freeState = createState({ now });
const proState = createState({ now, entitlement: createProEntitlement(now) });
const endedState = createState({
  now,
  entitlement: { ...createProEntitlement(now), isPro: false, expiresAt: null },
});

function setOutcome(page: Page, outcome: BillingOutcome): Promise<unknown> {
  return page.evaluate(
    settings => Object.assign(window.preview.services.billing, settings),
    { outcome },
  );
}

async function openSubscription(page: Page): Promise<void> {
  await press(page, 'Settings', 'tab');
  await press(page, /^Morrow Pro/);
}

async function openPaywall(page: Page): Promise<void> {
  await openSubscription(page);
  await press(page, 'See Morrow Pro');
}

defineScreen('paywall-trial', freeState, openPaywall);
defineScreen('paywall-no-trial', endedState, openPaywall);
defineScreen('paywall-limit', 'free-limits', async page => {
  await press(page, 'Write', 'tab');
  await press(page, /^What really happened.* of 5/);
  await press(page, /^Add/);
});

for (const [name, outcome] of [
  ['loading', 'slow'],
  ['load-error', 'unreachable'],
] as const) {
  defineScreen(`paywall-${name}`, freeState, async page => {
    await setOutcome(page, outcome);
    await openPaywall(page);
  });
}

for (const outcome of ['slow', 'cancelled', 'pending', 'refused'] as const) {
  defineScreen(`paywall-purchase-${outcome}`, freeState, async page => {
    await openPaywall(page);
    await setOutcome(page, outcome);
    await press(page, 'Start free trial');
  });
}

defineScreen('paywall-nothing-to-restore', freeState, async page => {
  await openPaywall(page);
  await press(page, 'Restore');
});
defineScreen('paywall-subscribed', freeState, async page => {
  await openPaywall(page);
  await page.evaluate(() =>
    window.preview.services.billing.changeSubscription(true),
  );
});

defineScreen('subscription-free', freeState, openSubscription);
defineScreen('subscription-active', proState, openSubscription);
defineScreen('subscription-ended', endedState, openSubscription);
defineScreen('subscription-unconfirmed', proState, async page => {
  await openSubscription(page);
  await setOutcome(page, 'unreachable');
  await page.evaluate(
    milliseconds => window.preview.advanceClock(milliseconds),
    34 * DAY_MS,
  );
  await press(page, /^Restore purchase/);
});
