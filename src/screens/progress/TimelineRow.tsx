import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { Row } from '../../components/Row';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { getMilestone } from '../../content/milestones';
import type { TimelineEntry } from '../../domain/milestoneTimeline';
import { getRemainingTime } from '../../domain/runs';
import { spacing } from '../../theme/spacing';
import { formatDuration } from '../../utils/formatDuration';
import { MilestoneMedal } from './MilestoneMedal';
import { useDateText } from './useDateText';

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Undefined for the last row. */
  followingEntry: TimelineEntry | undefined;
  nextProgress: number;
  now: Date;
}

const MEDAL_SIZE = 54;

export function TimelineRow({
  entry,
  followingEntry,
  nextProgress,
  now,
}: TimelineRowProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const formatMilestoneDate = useDateText('date', now);
  const { days, status, time, wasReachedBefore } = entry;
  const { title, note } = getMilestone(days);
  const isReached = status === 'reached';
  const dateText = formatMilestoneDate(time);
  const subtitle = {
    reached: `Reached ${dateText}`,
    next: `In ${formatDuration(getRemainingTime(time.toISOString(), now))}`,
    future: dateText,
  }[status];

  return (
    <Inline gap="md" align="stretch">
      <Stack align="center">
        <MilestoneMedal
          entry={entry}
          nextProgress={nextProgress}
          size={isLargeText ? 44 : MEDAL_SIZE}
        />
        {followingEntry && <Connector $isReached={isReached} />}
      </Stack>
      <Details isFlexible>
        <Card
          style={status === 'future' ? futureCardStyle : cardStyle}
          onPress={
            isReached || wasReachedBefore
              ? () => navigation.navigate('Milestone', { days })
              : undefined
          }
        >
          <Row title={title} subtitle={subtitle} />
          {wasReachedBefore && (
            <Inline>
              <Tag label="Reached before" tone="success" />
            </Inline>
          )}
          {isReached && followingEntry?.status !== 'reached' && (
            <ThemedText variant="smallLabel" weight="regular">
              {note}
            </ThemedText>
          )}
        </Card>
      </Details>
    </Inline>
  );
}

const Connector = styled.View<{ $isReached: boolean }>`
  flex: 1;
  width: 2px;
  background-color: ${({ theme, $isReached }) =>
    theme.colors[$isReached ? 'sunBottom' : 'divider']};
`;

const Details = styled(Stack)`
  padding-bottom: ${spacing.md}px;
`;

const cardStyle: ViewStyle = { paddingVertical: 10 };

const futureCardStyle: ViewStyle = {
  paddingVertical: spacing.xs,
  borderColor: 'transparent',
  backgroundColor: 'transparent',
  boxShadow: [],
};
