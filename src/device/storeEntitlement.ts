import type { StorePurchase } from '../../specs/NativeStoreBilling';
import type { Entitlement } from '../domain/records';
import { DAY_MS } from '../domain/time';
import type { BillingPeriod, Offer } from '../services/Billing';

const MAX_ESTIMATED_DAYS = 30;

const DAYS_PER_UNIT: Record<BillingPeriod['unit'], number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};

/** Google Play's client reports no expiry date, so one billing period from `now` stands in for it. */
function estimateExpiryTime(offer: Offer | undefined, now: Date): number {
  const periodDays = offer
    ? offer.period.count * DAYS_PER_UNIT[offer.period.unit]
    : MAX_ESTIMATED_DAYS;
  return now.getTime() + Math.min(periodDays, MAX_ESTIMATED_DAYS) * DAY_MS;
}

/** A pending purchase grants nothing. `offer` is undefined if the product is no longer for sale. */
export function createEntitlement(
  purchases: StorePurchase[],
  offer: Offer | undefined,
  now: Date,
): Entitlement {
  const expiryTimes = purchases
    .filter(purchase => !purchase.isPending)
    .map(({ expirationTime, gracePeriodExpirationTime = 0 }) =>
      Math.max(
        expirationTime ?? estimateExpiryTime(offer, now),
        gracePeriodExpirationTime,
      ),
    );
  const isPro = expiryTimes.length > 0;
  return {
    isPro,
    trialUsed: isPro || offer?.trialPeriod === null,
    expiresAt: isPro ? new Date(Math.max(...expiryTimes)).toISOString() : null,
    lastVerifiedAt: now.toISOString(),
  };
}
