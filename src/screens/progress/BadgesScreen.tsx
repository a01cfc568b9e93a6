import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { BadgeEntry } from '../../domain/badges';
import { useAppSelector } from '../../store/hooks';
import { selectBadgeMetric } from '../../store/selectors/badges';
import { spacing } from '../../theme/spacing';
import { HiddenHistoryRow } from '../common/HiddenHistoryRow';
import { BadgeMedal } from './BadgeMedal';
import { useBadgeList } from './useBadgeList';
import { useDateText } from './useDateText';

export function BadgesScreen(): ReactElement {
  const navigation = useNavigation();
  const { entries, hiddenCount, summary, now } = useBadgeList();
  return (
    <Screen
      header={
        <TopBar title="Badges" subtitle={summary} onExit={navigation.goBack} />
      }
    >
      <ThemedText variant="caption" color="secondaryText">
        For the things you do for yourself. Starting a new count never takes one
        away.
      </ThemedText>
      <HiddenHistoryRow count={hiddenCount} noun="badge" />
      <Grid>
        {entries.map(entry => (
          <BadgeTile key={entry.id} entry={entry} now={now} />
        ))}
      </Grid>
    </Screen>
  );
}

function BadgeTile({
  entry: { id, title, description, metric, target, earnedAt },
  now,
}: {
  entry: BadgeEntry;
  now: Date;
}): ReactElement {
  const formatEarnedDate = useDateText('shortDate', now);
  const count = useAppSelector(state =>
    earnedAt === null ? Math.min(selectBadgeMetric(state, metric), target) : 0,
  );

  const progressText = count === 0 ? 'Not yet' : `${count} of ${target}`;
  const statusText =
    earnedAt === null ? progressText : `Earned ${formatEarnedDate(earnedAt)}`;
  return (
    <Card
      style={tileStyle}
      accessible
      role="group"
      aria-label={`${title}. ${description}. ${statusText}`}
    >
      <BadgeMedal badgeId={id} isEarned={earnedAt !== null} size={76} />
      <Description>
        <ThemedText variant="smallLabel" weight="semibold" align="center">
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText" align="center">
          {description}
        </ThemedText>
      </Description>
      <ThemedText
        variant="tag"
        color={earnedAt === null ? 'secondaryText' : 'success'}
        align="center"
      >
        {statusText}
      </ThemedText>
    </Card>
  );
}

const tileStyle: ViewStyle = {
  flexGrow: 1,
  alignItems: 'center',
  paddingHorizontal: spacing.sm,
};

const Description = styled(Stack)`
  flex-grow: 1;
  align-self: stretch;
`;
