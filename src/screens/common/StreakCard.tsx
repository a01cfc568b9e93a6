import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import type { PressHandler } from '../../components/Touchable';
import { getNightDate } from '../../domain/nightChecks';
import { useClockValue } from '../../hooks/useClockValue';
import { useAppSelector } from '../../store/hooks';
import {
  selectBestStreak,
  selectCurrentStreak,
} from '../../store/selectors/nightChecks';
import { formatCount, formatInteger } from '../../utils/formatCount';

export function formatStreak(streak: number): string {
  return `${formatCount(streak, 'night')} in a row`;
}

interface StreakCardProps {
  /** Opens Past checks. */
  onPress?: PressHandler;
}

/** The current and the best streak of nightly checks. */
export function StreakCard({ onPress }: StreakCardProps): ReactElement {
  const openDate = useClockValue(getNightDate);
  const streak = useAppSelector(state => selectCurrentStreak(state, openDate));
  const bestStreak = useAppSelector(selectBestStreak);
  const bestText = `Your best is ${formatInteger(bestStreak)}`;
  const linkText = onPress ? ' · Past checks' : '';
  return (
    <Card>
      <Row
        icon={Flame}
        tone="warning"
        title={formatStreak(streak)}
        subtitle={
          bestStreak === 0
            ? 'Your first check starts a streak'
            : bestText + linkText
        }
        onPress={onPress}
      />
    </Card>
  );
}
