import { BADGES } from '../../content/badges';
import { getBadgeList, type BadgeList } from '../../domain/badges';
import { useClockValue } from '../../hooks/useClockValue';
import { useIsPro } from '../../hooks/useIsPro';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';

/** Returns the badges. Time causes a render only when the free history limit hides another one. */
export function useBadgeList(): BadgeList & { now: Date; summary: string } {
  const { clock } = useServices();
  const badges = useAppSelector(state => state.badges);
  const isPro = useIsPro();
  useClockValue(time => getBadgeList(badges, time, isPro).hiddenCount);
  const now = clock.now();
  const badgeList = getBadgeList(badges, now, isPro);
  const summary = `${badgeList.earnedCount} of ${BADGES.length} earned`;
  return { ...badgeList, now, summary };
}
