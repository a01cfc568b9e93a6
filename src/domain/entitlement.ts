import type { Entitlement } from './records';
import { DAY_MS } from './time';

const OFFLINE_GRACE_PERIOD_MS = 3 * DAY_MS;

/** Trusts the store's last answer until `expiresAt` plus the offline grace period. */
export function hasProAccess(
  { isPro, expiresAt }: Entitlement,
  now: Date,
): boolean {
  return (
    isPro &&
    expiresAt !== null &&
    now.getTime() <= Date.parse(expiresAt) + OFFLINE_GRACE_PERIOD_MS
  );
}

/**
 * Whether `answer` affects access and so must replace `stored`. Google Play's estimated `expiresAt`
 * moves with every check, so a shift of less than a day does not count.
 */
export function isAccessChanged(
  stored: Entitlement,
  answer: Entitlement,
): boolean {
  if (stored.isPro !== answer.isPro) {
    return true;
  }
  if (stored.expiresAt === null || answer.expiresAt === null) {
    return answer.isPro && stored.expiresAt !== answer.expiresAt;
  }
  const shiftMs = Date.parse(answer.expiresAt) - Date.parse(stored.expiresAt);
  return Math.abs(shiftMs) >= DAY_MS;
}

/** `unconfirmed` means that the offline grace period ran out before the store answered again. */
export type SubscriptionStatus = 'free' | 'active' | 'unconfirmed' | 'ended';

export function getSubscriptionStatus(
  entitlement: Entitlement,
  now: Date,
): SubscriptionStatus {
  if (entitlement.isPro) {
    return hasProAccess(entitlement, now) ? 'active' : 'unconfirmed';
  }
  // An answer without Pro is stored only when it replaces one with Pro.
  return entitlement.lastVerifiedAt === null ? 'free' : 'ended';
}
