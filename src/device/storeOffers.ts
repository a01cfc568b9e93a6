import type {
  StoreOffer,
  StorePricingPhase,
} from '../../specs/NativeStoreBilling';
import type { BillingPeriod, Offer } from '../services/Billing';

const DAYS_PER_WEEK = 7;

/** Parses an ISO 8601 duration. Google Play writes some trials in mixed units, such as "P4W2D". */
export function parsePeriod(duration: string): BillingPeriod {
  const match = /^P(?:(\d+)Y|(\d+)M|(?=\d)(?:(\d+)W)?(?:(\d+)D)?)$/.exec(
    duration,
  );
  if (match === null) {
    throw new Error(`duration "${duration}" is not a supported billing period`);
  }
  const [, years, months, weeks, days] = match;
  if (years) {
    return { count: Number(years), unit: 'year' };
  }
  if (months) {
    return { count: Number(months), unit: 'month' };
  }
  if (days) {
    const count = Number(weeks ?? 0) * DAYS_PER_WEEK + Number(days);
    return { count, unit: 'day' };
  }
  return { count: Number(weeks), unit: 'week' };
}

/** Returns the free phase of an offer that is a free trial followed by the regular price. */
function getTrialPhase({ phases }: StoreOffer): StorePricingPhase | undefined {
  return phases.length === 2 && phases[0].isFree ? phases[0] : undefined;
}

/** Prefers the free trial, then the regular price. The paywall does not describe paid discounts. */
export function selectOffer(offers: StoreOffer[]): StoreOffer | undefined {
  return (
    offers.find(offer => getTrialPhase(offer) !== undefined) ??
    offers.find(offer => offer.phases.length === 1) ??
    offers[0]
  );
}

function getPhaseLength({
  period,
  cycleCount,
}: StorePricingPhase): BillingPeriod {
  const { count, unit } = parsePeriod(period);
  return { count: count * Math.max(1, cycleCount), unit };
}

export function describeOffer(offer: StoreOffer): Offer {
  const { price, period } = offer.phases[offer.phases.length - 1];
  const trialPhase = getTrialPhase(offer);
  return {
    price,
    period: parsePeriod(period),
    trialPeriod: trialPhase ? getPhaseLength(trialPhase) : null,
  };
}
