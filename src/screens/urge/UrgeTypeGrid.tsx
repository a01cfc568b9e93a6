import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { Grid } from '../../components/Grid';
import { ThemedText } from '../../components/ThemedText';
import { getUrgeType } from '../../content/urgeTypes';
import { URGE_TYPE_IDS, type UrgeTypeId } from '../../domain/records';
import { useElapsedDays } from '../../hooks/useCount';
import { useAppSelector } from '../../store/hooks';
import { selectResistedUrgeCount } from '../../store/selectors/urgeInsights';
import { formatCount } from '../../utils/formatCount';
import { URGE_TYPE_ICONS } from '../common/urgeLabels';
import { OptionTile } from './OptionTile';

interface UrgeTypeGridProps {
  onChoose(urgeType: UrgeTypeId): void;
  /** Adds a breathing tile, for when the footer no longer offers it. */
  onBreathe?(): void;
}

export function UrgeTypeGrid({
  onChoose,
  onBreathe,
}: UrgeTypeGridProps): ReactElement {
  const days = useElapsedDays();
  const resistedCount = useAppSelector(selectResistedUrgeCount);
  return (
    <>
      <ThemedText role="heading" variant="heading">
        What do you feel like doing?
      </ThemedText>
      <Grid gap="sm">
        {URGE_TYPE_IDS.map(id => (
          <OptionTile
            key={id}
            label={getUrgeType(id).label}
            icon={URGE_TYPE_ICONS[id]}
            onPress={() => onChoose(id)}
          />
        ))}
        {onBreathe && (
          <OptionTile
            label="Breathe with me"
            icon={Wind}
            tone="success"
            onPress={onBreathe}
          />
        )}
      </Grid>
      <ThemedText variant="caption" color="secondaryText" align="center">
        An urge never resets your{' '}
        {days > 0 ? formatCount(days, 'day') : 'count'}.
        {resistedCount > 0 &&
          `\nYou have come through ${formatCount(
            resistedCount,
            'urge',
          )} before.`}
      </ThemedText>
    </>
  );
}
