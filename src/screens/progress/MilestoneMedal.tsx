import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Defs } from 'react-native-svg';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { ProgressRing } from '../../components/ProgressRing';
import { ThemedText } from '../../components/ThemedText';
import type { TimelineEntry } from '../../domain/milestoneTimeline';
import { MEDAL_RADIUS, MedalFrame } from './MedalFrame';
import { MedalGradient } from './MedalGradient';

interface MilestoneMedalProps {
  entry: TimelineEntry;
  /** The fill of the ring, 0 to 1, if `entry` is the next milestone. */
  nextProgress: number;
  size: number;
}

const TEXT_COLORS = {
  reached: 'onSun',
  next: 'primaryText',
  future: 'secondaryText',
} as const;

/** A decorative sun for a reached milestone, or a ring for one ahead. */
export function MilestoneMedal({
  entry: { days, status },
  nextProgress,
  size,
}: MilestoneMedalProps): ReactElement {
  const isLargeText = useIsLargeText();
  const gradientId = useId();
  const label = (
    <ThemedText
      variant={isLargeText ? 'cell' : 'label'}
      weight="semibold"
      color={TEXT_COLORS[status]}
    >
      {days}
    </ThemedText>
  );
  if (status !== 'reached') {
    return (
      <View aria-hidden>
        <ProgressRing
          size={size}
          strokeWidth={status === 'next' ? 3.5 : 1.5}
          progress={status === 'next' ? nextProgress : 0}
        >
          {label}
        </ProgressRing>
      </View>
    );
  }
  return (
    <MedalFrame
      size={size}
      shapes={
        <>
          <Defs>
            <MedalGradient id={gradientId} top="sunTop" bottom="sunBottom" />
          </Defs>
          <Circle r={MEDAL_RADIUS} fill={`url(#${gradientId})`} />
        </>
      }
    >
      {label}
    </MedalFrame>
  );
}
