import { getRemainingDelaySeconds } from './passcode';
import { DAY_MS } from './time';

function getDelayAfter(failedAttemptCount: number, elapsedMs: number): number {
  const attempts = { failedAttemptCount, lastFailedAt: Date.now() - elapsedMs };
  return getRemainingDelaySeconds(attempts, new Date());
}

describe('getRemainingDelaySeconds', () => {
  it.each([
    [4, 0],
    [5, 30],
    [6, 60],
    [7, 300],
    [8, 900],
    [9, 3600],
    [100, 3600],
  ])(
    'delays after %i wrong attempts by %i seconds',
    (attemptCount, expectedSeconds) => {
      expect(getDelayAfter(attemptCount, 0)).toBe(expectedSeconds);
    },
  );

  it.each([
    [29_999, 1],
    [30_000, 0],
    [DAY_MS, 0],
  ])(
    'leaves, %i ms into the first delay, %i seconds',
    (elapsedMs, expectedSeconds) => {
      expect(getDelayAfter(5, elapsedMs)).toBe(expectedSeconds);
    },
  );

  it('does not exceed the full delay when the clock was set back', () => {
    expect(getDelayAfter(5, -365 * DAY_MS)).toBe(30);
  });
});
