import { BADGES, type BadgeDefinition } from '../content/badges';
import { canViewHistoryItem } from './freeLimits';
import type { Badge, Collection, IsoTimestamp } from './records';

export interface BadgeEntry extends BadgeDefinition {
  /** Null until the badge is earned. */
  earnedAt: IsoTimestamp | null;
}

export interface BadgeList {
  /** Visible earned badges, newest first, then the unearned ones. */
  entries: BadgeEntry[];
  /** Includes hidden badges. */
  earnedCount: number;
  /** The number of earned badges that the free history limit hides. */
  hiddenCount: number;
}

export function getBadgeList(
  badges: Collection<Badge>,
  now: Date,
  isPro: boolean,
): BadgeList {
  const earned = BADGES.filter(({ id }) => id in badges).map(definition => ({
    ...definition,
    earnedAt: badges[definition.id].earnedAt,
  }));
  const unearned = BADGES.filter(({ id }) => !(id in badges)).map(
    definition => ({ ...definition, earnedAt: null }),
  );
  const visible = earned
    .filter(({ earnedAt }) =>
      canViewHistoryItem(new Date(earnedAt), now, isPro),
    )
    .sort(
      (first, second) =>
        Date.parse(second.earnedAt) - Date.parse(first.earnedAt),
    );
  return {
    entries: [...visible, ...unearned],
    earnedCount: earned.length,
    hiddenCount: earned.length - visible.length,
  };
}
