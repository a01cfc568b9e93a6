/** A UTC timestamp from Date.toISOString(), so string order is time order. */
export type IsoTimestamp = string;
/** A local calendar date, "YYYY-MM-DD". */
export type LocalDate = string;
/** Records by id. Selectors do the sorting. */
export type Collection<Item> = Record<string, Item>;

export type StartMode = 'past' | 'future';

export interface Profile {
  id: string;
  exLabel: string;
  reason: string;
  rules: string[];
  goalDays: number | null;
  /** The answer given in onboarding. The current run is the authority on the start. */
  startMode: StartMode;
  /** The answer given in onboarding. The current run is the authority on the start. */
  startAt: IsoTimestamp;
  /** Local time, "HH:mm". */
  reminderTime: string;
  nightlyReminderOn: boolean;
  milestoneRemindersOn: boolean;
  themeId: string;
  /** Whether the palette of `themeId` follows the phone's light or dark mode. */
  followsSystemColorScheme: boolean;
  createdAt: IsoTimestamp;
}

export interface Run {
  id: string;
  /** Position among all runs, from 0. Orders runs that share a `startAt`. */
  index: number;
  startAt: IsoTimestamp;
  endAt: IsoTimestamp | null;
  endNote: string | null;
  /** Milestones up to this day count were shown or back-dated; 0 for none. */
  acknowledgedMilestoneDays: number;
}

export const URGE_TYPE_IDS = [
  'message',
  'reread',
  'socials',
  'photos',
  'visit',
  'explain',
  'reply',
] as const;
export type UrgeTypeId = (typeof URGE_TYPE_IDS)[number];

export type UrgeAction =
  | 'exercise'
  | 'pretend'
  | 'helpline'
  | 'reread'
  | 'nextStep'
  | 'none';

export interface UrgeLog {
  id: string;
  at: IsoTimestamp;
  /** Null when the urge ended before the user chose a type. */
  urgeType: UrgeTypeId | null;
  actionTaken: UrgeAction;
  actedOn: boolean;
  runId: string;
}

export type Pull = UrgeTypeId | 'other';

export interface NightCheck {
  id: string;
  nightDate: LocalDate;
  keptDistance: boolean;
  pulls: Pull[];
  note: string;
  savedAt: IsoTimestamp;
}

export interface JournalEntry {
  id: string;
  body: string;
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

export interface IncidentEntry {
  id: string;
  title: string;
  body: string;
  happenedOn: LocalDate | null;
  createdAt: IsoTimestamp;
}

export interface Trigger {
  id: string;
  trigger: string;
  plan: string;
  createdAt: IsoTimestamp;
}

export interface PretendMessage {
  id: string;
  body: string;
  createdAt: IsoTimestamp;
}

export type Frequency = 'often' | 'sometimes' | 'never';

export interface SelfCheckAnswer {
  statementId: number;
  answer: Frequency | null;
  updatedAt: IsoTimestamp;
}

export interface SafetyPlan {
  contacts: string[];
  places: string[];
  items: string[];
  codeWord: string;
  steps: string;
  updatedAt: IsoTimestamp;
}

export interface SessionProgress {
  sessionId: number;
  completedAt: IsoTimestamp | null;
}

export interface Badge {
  id: string;
  earnedAt: IsoTimestamp;
}

export interface Entitlement {
  isPro: boolean;
  trialUsed: boolean;
  expiresAt: IsoTimestamp | null;
  /** Null until the store has answered once. */
  lastVerifiedAt: IsoTimestamp | null;
}

/** Settings that are not part of the profile, because they can exist before onboarding ends. */
export interface Preferences {
  hapticsOn: boolean;
  appLockOn: boolean;
}

/** The unsaved field values of one form. */
export interface Draft {
  values: object;
  updatedAt: IsoTimestamp;
}
