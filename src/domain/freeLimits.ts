import { DAY_MS } from './time';

export const FREE_RECORD_LIMITS = {
  journalEntries: 5,
  incidentEntries: 5,
  triggers: 5,
  pretendMessages: 20,
} as const;
export const FREE_SESSION_COUNT = 3;
export const FREE_HISTORY_DAYS = 30;
export const FREE_THEME_IDS: readonly string[] = [
  'daybreak',
  'midnight',
  'sea-glass',
  'deep-sea',
];

export type CappedCollection = keyof typeof FREE_RECORD_LIMITS;

/** A free limit that can lead to the paywall. */
export type ProFeature = CappedCollection | 'sessions' | 'history' | 'themes';

export function canAddRecord(
  collection: CappedCollection,
  recordCount: number,
  isPro: boolean,
): boolean {
  return isPro || recordCount < FREE_RECORD_LIMITS[collection];
}

export function canOpenSession(
  sessionId: number,
  isCompleted: boolean,
  isPro: boolean,
): boolean {
  return isPro || isCompleted || sessionId <= FREE_SESSION_COUNT;
}

export function canViewHistoryItem(
  occurredAt: Date,
  now: Date,
  isPro: boolean,
): boolean {
  return (
    isPro || now.getTime() - occurredAt.getTime() <= FREE_HISTORY_DAYS * DAY_MS
  );
}

export function canUseTheme(themeId: string, isPro: boolean): boolean {
  return isPro || FREE_THEME_IDS.includes(themeId);
}
