import { BADGES } from '../../content/badges';
import { getBadgeList, type BadgeList } from '../../domain/badges';
import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useClockValue';
import { useIsPro } from '../../hooks/useIsPro';
import { useAppSelector } from '../../store/hooks';

export function useBadgeList(): BadgeList & { now: Date; summary: string } {
  const badges = useAppSelector(state => state.badges);
  const now = useNow(MINUTE_MS);
  const badgeList = getBadgeList(badges, now, useIsPro());
  const summary = `${badgeList.earnedCount} of ${BADGES.length} earned`;
  return { ...badgeList, now, summary };
}
