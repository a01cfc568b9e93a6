import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

export const PASSCODE_LENGTH = 6;

/** The wrong attempt that starts the first delay. */
const FIRST_DELAYED_ATTEMPT = 5;
/** The last delay repeats. */
const RETRY_DELAYS_MS = [
  30 * SECOND_MS,
  MINUTE_MS,
  5 * MINUTE_MS,
  15 * MINUTE_MS,
  HOUR_MS,
];

export interface FailedAttempts {
  failedAttemptCount: number;
  /** Epoch milliseconds of the latest wrong attempt. */
  lastFailedAt: number | null;
}

export const NO_FAILED_ATTEMPTS: FailedAttempts = {
  failedAttemptCount: 0,
  lastFailedAt: null,
};

/** Whether the clock was set back to before the latest wrong attempt. */
export function isLastFailureInFuture(
  { lastFailedAt }: FailedAttempts,
  now: Date,
): boolean {
  return lastFailedAt !== null && lastFailedAt > now.getTime();
}

/** Returns the whole seconds until the next attempt is allowed, at most the full delay. */
export function getRemainingDelaySeconds(
  { failedAttemptCount, lastFailedAt }: FailedAttempts,
  now: Date,
): number {
  if (lastFailedAt === null || failedAttemptCount < FIRST_DELAYED_ATTEMPT) {
    return 0;
  }
  const delayIndex = Math.min(
    failedAttemptCount - FIRST_DELAYED_ATTEMPT,
    RETRY_DELAYS_MS.length - 1,
  );
  const elapsedMs = Math.max(0, now.getTime() - lastFailedAt);
  const remainingMs = Math.max(0, RETRY_DELAYS_MS[delayIndex] - elapsedMs);
  return Math.ceil(remainingMs / SECOND_MS);
}
