import type { Billing, BillingPeriod, Offer } from '../../services/Billing';
import { formatCount } from '../../utils/formatCount';

/** "7 days", "1 month". */
export function formatPeriod({ count, unit }: BillingPeriod): string {
  return formatCount(count, unit);
}

/** "$4.99 a month", "$12.99 every 3 months". */
export function formatBilledPrice({ price, period }: Offer): string {
  return period.count === 1
    ? `${price} a ${period.unit}`
    : `${price} every ${formatPeriod(period)}`;
}

/** The renewal and cancellation terms that both stores require beside the purchase button. */
export function formatRenewalTerms(
  { trialPeriod }: Offer,
  storeName: Billing['storeName'],
): string {
  const deadline =
    trialPeriod === null ? 'the next charge' : 'the trial ends to pay nothing';
  return `Renews automatically. Cancel in your ${storeName} account at least a day before ${deadline}.`;
}
