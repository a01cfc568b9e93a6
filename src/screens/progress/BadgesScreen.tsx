import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import type { BadgeEntry } from '../../domain/badges';
import { useAppSelector } from '../../store/hooks';
import { selectBadgeMetric } from '../../store/selectors/badges';
import { spacing } from '../../theme/spacing';
import { HiddenHistoryRow } from '../common/HiddenHistoryRow';
import { BadgeMedal } from './BadgeMedal';
import { useBadgeList } from './useBadgeList';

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
  const { formatDateAs } = useDateFormatter();
  const count = useAppSelector(state =>
    earnedAt === null ? Math.min(selectBadgeMetric(state, metric), target) : 0,
  );

  function getStatusText(): string {
    if (earnedAt === null) {
      return count === 0 ? 'Not yet' : `${count} of ${target}`;
    }
    const isThisYear = new Date(earnedAt).getFullYear() === now.getFullYear();
    return `Earned ${formatDateAs(
      isThisYear ? 'shortDate' : 'shortDateWithYear',
      earnedAt,
    )}`;
  }

  const statusText = getStatusText();
  return (
    <Tile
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
      <Tag
        label={statusText}
        tone={earnedAt === null ? 'neutral' : 'success'}
      />
    </Tile>
  );
}

const Tile = styled(Card)`
  flex-grow: 1;
  align-items: center;
  padding: ${spacing.lg}px ${spacing.sm}px;
`;

const Description = styled(Stack)`
  flex-grow: 1;
  align-self: stretch;
`;
