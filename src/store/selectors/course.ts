import { SESSIONS, type Session } from '../../content/sessions';
import type { RootState } from '../rootReducer';

export function selectIsSessionCompleted(
  state: RootState,
  sessionId: number,
): boolean {
  return Boolean(state.sessionProgress[sessionId]?.completedAt);
}

export function selectCompletedSessionCount(state: RootState): number {
  return SESSIONS.filter(({ id }) => selectIsSessionCompleted(state, id))
    .length;
}

/** The first session that is not completed; undefined once all are. */
export function selectNextSession(state: RootState): Session | undefined {
  return SESSIONS.find(({ id }) => !selectIsSessionCompleted(state, id));
}
