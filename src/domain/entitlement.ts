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
