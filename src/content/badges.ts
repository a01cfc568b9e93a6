import badges from './badges.json';

export type BadgeMetric =
  | 'resistedUrges'
  | 'exerciseUrges'
  | 'nightChecks'
  | 'bestStreak'
  | 'journalEntries'
  | 'pretendMessages'
  | 'triggers'
  | 'incidentEntries'
  | 'completedSessions';

export interface BadgeDefinition {
  /** Part of the storage format. */
  id: string;
  title: string;
  /** What earns the badge. */
  description: string;
  /** The badge is earned when `metric` reaches `target`. */
  metric: BadgeMetric;
  target: number;
}

export const BADGES = badges as readonly BadgeDefinition[];
