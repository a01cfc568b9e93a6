import { act, fireEvent, screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import { createHistory } from '../../dev/sampleData/createHistory';
import { MINUTE_MS } from '../../src/domain/time';
import { STORE_TIMEOUT_MS } from '../../src/services/Billing';
import {
  isLockScreenShown,
  leaveAndReturn,
  renderLockedApp,
  enterPasscode,
} from '../appLock';
import { createTestServices, type TestServices } from '../createTestServices';
import type { FakeBilling } from '../fakeBilling';
import { advanceTime, launchApp, press, typeText } from '../renderApp';

const ADD_BUTTON = /^Add/;
const EDITOR_FIELD = 'Journal entry';

/** Launches with five journal entries, applies `billingSettings`, and taps Add in the journal. */
async function openPaywall(
  billingSettings?: Partial<FakeBilling>,
): Promise<TestServices> {
  const { journalEntries } = createHistory({
    now: new Date(),
    runs: createState().runs,
    dayCount: 5,
    urgeCount: 0,
    journalCount: 5,
    incidentCount: 0,
    triggerCount: 0,
    messageCount: 0,
  });
  const services = createTestServices(createState({ journalEntries }));
  await launchApp(services);
  Object.assign(services.billing, billingSettings);
  await press('Write', 'tab');
  await press('5 of 5 free entries');
  await press(ADD_BUTTON);
  return services;
}

async function readIsPro(services: TestServices): Promise<boolean> {
  return (await services.readStoredState()).entitlement.isPro;
}

function expectEditorOpen(): void {
  expect(screen.getByLabelText(EDITOR_FIELD)).toBeOnTheScreen();
}

describe('the offer', () => {
  it('names the limit that led to the paywall', async () => {
    await openPaywall();

    expect(
      screen.getByText("You've used your 5 free journal entries"),
    ).toBeOnTheScreen();
  });

  it('shows an eligible user the trial and the price that follows', async () => {
    await openPaywall();

    expect(screen.getByText('7 days free')).toBeOnTheScreen();
    expect(screen.getByText('$4.99 a month')).toBeOnTheScreen();
  });

  it('mentions no trial to a user who has had one', async () => {
    await openPaywall({ isTrialUsed: true });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
  });

  it('states the renewal terms and who sees receipts', async () => {
    await openPaywall();

    expect(
      screen.getByText(/^Renews automatically\. Cancel in your/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Receipts reach anyone/)).toBeOnTheScreen();
  });

  it.each(['Terms', 'Privacy'])('links to %s', async name => {
    await openPaywall();

    await press(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows a spinner while the store is slow', async () => {
    await openPaywall({ outcome: 'slow' });

    expect(
      screen.getByRole('progressbar', { name: 'Loading the price' }),
    ).toBeOnTheScreen();
  });

  it('shows an error after the timeout', async () => {
    await openPaywall({ outcome: 'slow' });

    await advanceTime(STORE_TIMEOUT_MS);

    expect(screen.getByText("We couldn't load the price")).toBeOnTheScreen();
  });

  it('loads on a retry', async () => {
    const services = await openPaywall({ outcome: 'unreachable' });
    services.billing.outcome = 'success';

    await press('Try again');

    expect(screen.getByText('$4.99 a month')).toBeOnTheScreen();
  });

  it('is not made to someone who is already subscribed', async () => {
    await openPaywall({ isSubscribed: true });

    expect(screen.getByText('You have Morrow Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Start free trial')).not.toBeOnTheScreen();
  });

  it('returns to the list when it is closed', async () => {
    await openPaywall();

    await press('Close');

    expect(screen.getByRole('button', { name: ADD_BUTTON })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('stores Pro', async () => {
    const services = await openPaywall();

    await press('Start free trial');

    expect(await readIsPro(services)).toBe(true);
  });

  it('continues to the editor', async () => {
    await openPaywall();

    await press('Start free trial');

    expectEditorOpen();
  });

  it('continues to the editor when the write fails', async () => {
    const services = await openPaywall();
    services.storage.isWriteFailing = true;

    await press('Start free trial');

    expectEditorOpen();
  });

  it('is stored by the next write after a failed one', async () => {
    const services = await openPaywall();
    services.storage.isWriteFailing = true;
    await press('Start free trial');
    services.storage.isWriteFailing = false;

    await typeText(EDITOR_FIELD, 'A sixth entry');
    await press('Save');

    expect(await readIsPro(services)).toBe(true);
  });

  it.each([
    ['cancelled', /nothing was charged/],
    ['pending', /^Waiting for approval/],
    ['refused', /didn't accept the purchase/],
    ['unreachable', /couldn't reach the store/],
  ] as const)(
    'grants nothing and says why when it is %s',
    async (outcome, expectedNotice) => {
      const services = await openPaywall();
      services.billing.outcome = outcome;

      await press('Start free trial');

      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
      expect(await readIsPro(services)).toBe(false);
    },
  );

  it('can continue once a pending purchase is approved', async () => {
    const services = await openPaywall({ outcome: 'pending' });
    await press('Start free trial');
    await act(async () => services.billing.changeSubscription(true));

    await press('Continue');

    expectEditorOpen();
  });

  it('starts once after a double tap', async () => {
    const services = await openPaywall();
    const buy = jest.spyOn(services.billing, 'buy');
    const button = screen.getByRole('button', { name: 'Start free trial' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(buy).toHaveBeenCalledTimes(1);
  });
});

describe("a purchase that waits on the store's sheet", () => {
  async function startSlowPurchase(): Promise<TestServices> {
    const services = await openPaywall();
    services.billing.outcome = 'slow';
    await press('Start free trial');
    return services;
  }

  it('disables Restore', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('has no timeout', async () => {
    await startSlowPurchase();

    await advanceTime(MINUTE_MS);

    expectEditorOpen();
  });

  it('unlocks Pro without navigating after the paywall was closed', async () => {
    const services = await startSlowPurchase();
    await press('Close');

    await advanceTime(MINUTE_MS);

    expect(await readIsPro(services)).toBe(true);
    expect(screen.getByRole('button', { name: ADD_BUTTON })).toBeOnTheScreen();
  });

  it('is not offered again if it ends while the Terms are open', async () => {
    await startSlowPurchase();
    await press('Terms');
    await advanceTime(MINUTE_MS);

    await press('Back');

    expect(screen.getByText('You have Morrow Pro')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('continues to the editor when it finds a subscription', async () => {
    const services = await openPaywall();
    services.billing.isSubscribed = true;

    await press('Restore');

    expectEditorOpen();
  });

  it('says so when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });

  it('reports nothing when the sign-in prompt is cancelled', async () => {
    await openPaywall({ restore: async () => null });

    await press('Restore');

    expect(screen.queryByText(/no active subscription/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });
});

describe('the app lock', () => {
  it.each(['Start free trial', 'Restore'])(
    "stays open while the store's sheet for %s covers the app",
    async buttonName => {
      const services = await renderLockedApp();
      await enterPasscode();
      await press('Settings', 'tab');
      await press(/^Morrow Pro/);
      await press('See Morrow Pro');
      services.billing.outcome = 'slow';
      await press(buttonName);

      await leaveAndReturn(services);

      expect(isLockScreenShown()).toBe(false);
    },
  );
});
