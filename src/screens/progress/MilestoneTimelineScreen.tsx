import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { HiddenHistoryRow } from '../common/HiddenHistoryRow';
import { TimelineRow } from './TimelineRow';
import { useMilestoneTimeline } from './useMilestoneTimeline';

export function MilestoneTimelineScreen(): ReactElement {
  const navigation = useNavigation();
  const { entries, hiddenCount, now, nextProgress } = useMilestoneTimeline();
  return (
    <Screen header={<TopBar title="Milestones" onExit={navigation.goBack} />}>
      {entries.length > 0 ? (
        <ThemedText variant="caption" color="secondaryText">
          What some people notice along the way. Not promises.
        </ThemedText>
      ) : (
        <EmptyState
          title="More than a year apart"
          message="You have passed every milestone, and your count carries on."
        />
      )}
      <HiddenHistoryRow count={hiddenCount} noun="milestone" />
      <Stack>
        {entries.map((entry, index) => (
          <TimelineRow
            key={entry.days}
            entry={entry}
            followingEntry={entries[index + 1]}
            nextProgress={nextProgress}
            now={now}
          />
        ))}
      </Stack>
    </Screen>
  );
}
