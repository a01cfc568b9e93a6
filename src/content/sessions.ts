import type { ExerciseId } from './exercises';
import sessions from './sessions.json';

/** A string is a paragraph. `profileField` shows the user's own text. */
export type TextBlock =
  | string
  | { list: string[] }
  | { quote: string }
  | { profileField: 'reason' };

export interface ScreenLink {
  label: string;
  screen:
    | 'AppLock'
    | 'EditGoal'
    | 'EditReason'
    | 'EditRules'
    | 'Helplines'
    | 'NightCheck'
    | 'Patterns'
    | 'PretendChat'
    | 'ReminderSettings'
    | 'SafetyPlan';
}

export interface ExerciseLink {
  label: string;
  exerciseId: ExerciseId;
}

/** Opens the editor for a new record, subject to the collection's free limit. */
export interface NewRecordLink {
  label: string;
  collection: 'journalEntries' | 'incidentEntries' | 'triggers';
}

export type SessionLink = ScreenLink | ExerciseLink | NewRecordLink;

export interface SessionStep {
  title: string;
  body: TextBlock[];
  timerSeconds?: number;
  links?: SessionLink[];
}

export interface Session {
  /** The position in the course, from 1. Stored with the user's progress. */
  id: number;
  title: string;
  summary: string;
  minutes: number;
  /** One line, shown when the session is completed. */
  takeaway: string;
  steps: SessionStep[];
}

// JSON imports widen string literals, so content.test.ts checks the unions.
export const SESSIONS = sessions as readonly Session[];

export function getSession(id: number): Session {
  const session = SESSIONS.find(candidate => candidate.id === id);
  if (session === undefined) {
    throw new Error(`Unknown session id ${id}`);
  }
  return session;
}
