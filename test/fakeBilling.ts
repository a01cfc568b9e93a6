import { createEmitter } from '../dev/standIns/createEmitter';
import type { Entitlement } from '../src/domain/records';
import { DAY_MS } from '../src/domain/time';
import type { Billing } from '../src/services/Billing';
import type { Clock } from '../src/services/Clock';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'unreachable',
  'refused',
  'slow',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /** `unreachable` and `slow` apply to every method; the others decide the result of `buy`. */
  outcome: BillingOutcome;
  /** Whether the store account has an active subscription. */
  isSubscribed: boolean;
  isTrialUsed: boolean;
  /** Changes `isSubscribed` from outside the app, as an approval or a refund does, and reports it. */
  changeSubscription(isSubscribed: boolean): void;
}

const SLOW_RESPONSE_MS = 60_000;

export function createFakeBilling(clock: Clock): FakeBilling {
  const changeEmitter = createEmitter<void>();

  async function connectToStore(): Promise<void> {
    if (billing.outcome === 'unreachable') {
      throw new Error('The store is set to be unreachable');
    }
    if (billing.outcome === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  function getEntitlement(): Entitlement {
    const now = clock.now();
    return {
      isPro: billing.isSubscribed,
      trialUsed: billing.isTrialUsed || billing.isSubscribed,
      expiresAt: billing.isSubscribed
        ? new Date(now.getTime() + 30 * DAY_MS).toISOString()
        : null,
      lastVerifiedAt: now.toISOString(),
    };
  }

  async function fetchEntitlement(): Promise<Entitlement> {
    const entitlement = getEntitlement();
    await connectToStore();
    return entitlement;
  }

  const billing: FakeBilling = {
    storeName: 'App Store',
    subscriptionPageUrl: 'https://store.example/subscriptions',
    outcome: 'success',
    isSubscribed: false,
    isTrialUsed: false,
    async getOffer() {
      await connectToStore();
      return {
        price: '$4.99',
        period: { count: 1, unit: 'month' },
        trialPeriod: billing.isTrialUsed ? null : { count: 7, unit: 'day' },
      };
    },
    async buy() {
      await connectToStore();
      const { outcome } = billing;
      if (
        outcome === 'cancelled' ||
        outcome === 'pending' ||
        outcome === 'refused'
      ) {
        return { outcome };
      }
      billing.isSubscribed = true;
      billing.isTrialUsed = true;
      return { outcome: 'success', entitlement: getEntitlement() };
    },
    restore: fetchEntitlement,
    currentEntitlement: fetchEntitlement,
    subscribeToChanges: changeEmitter.subscribe,
    changeSubscription(isSubscribed) {
      billing.isSubscribed = isSubscribed;
      changeEmitter.emit();
    },
  };
  return billing;
}
