import type { Collection, SessionProgress } from '../src/domain/records';

export const COMPLETED_AT = '2027-01-08T20:00:00.000Z';

export function createCompletedSessions(
  sessionIds: number[],
): Collection<SessionProgress> {
  return Object.fromEntries(
    sessionIds.map(sessionId => [
      sessionId,
      { sessionId, completedAt: COMPLETED_AT },
    ]),
  );
}
