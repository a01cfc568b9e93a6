import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { AdaptiveInline, Inline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { getMilestone } from '../../content/milestones';
import {
  getMilestoneTime,
  getNextMilestoneDays,
} from '../../domain/milestones';
import type { IsoTimestamp } from '../../domain/records';
import { getRemainingTime } from '../../domain/runs';
import { useClockValue } from '../../hooks/useClockValue';
import {
  useCurrentRun,
  useElapsedDays,
  useProfile,
} from '../../hooks/useCount';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { formatDuration } from '../../utils/formatDuration';

export function GoalCard(): ReactElement {
  const navigation = useNavigation();
  const { goalDays } = useProfile();
  const { startAt } = useCurrentRun();
  const elapsedDays = useElapsedDays();
  const openGoal = (): void => navigation.navigate('EditGoal');

  return (
    <Card gap="md">
      {goalDays === null && (
        <Row
          icon={InfinityIcon}
          title="No end date"
          subtitle="Just one day at a time"
        />
      )}
      {goalDays !== null && elapsedDays < goalDays && (
        <GoalProgress goalDays={goalDays} elapsedDays={elapsedDays} />
      )}
      {goalDays !== null && elapsedDays >= goalDays && (
        <Row
          icon={Sunrise}
          tone="success"
          title={`You reached your goal of ${formatCount(goalDays, 'day')}`}
          subtitle="Your count carries on. Set a new goal if you like."
          onPress={openGoal}
        />
      )}
      <NextMilestone startAt={startAt} elapsedDays={elapsedDays} />
    </Card>
  );
}

function GoalProgress({
  goalDays,
  elapsedDays,
}: {
  goalDays: number;
  elapsedDays: number;
}): ReactElement {
  return (
    <>
      <AdaptiveInline justify="space-between">
        <ThemedText variant="label">
          Goal: {formatCount(goalDays, 'day')}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {formatInteger(goalDays - elapsedDays)} to go
        </ThemedText>
      </AdaptiveInline>
      <ProgressBar
        label="Progress toward your goal"
        progress={elapsedDays / goalDays}
      />
    </>
  );
}

function NextMilestone({
  startAt,
  elapsedDays,
}: {
  startAt: IsoTimestamp;
  elapsedDays: number;
}): ReactElement | null {
  const nextDays = getNextMilestoneDays(elapsedDays);
  const remainingText = useClockValue(
    now =>
      nextDays &&
      formatDuration(
        getRemainingTime(
          getMilestoneTime(startAt, nextDays).toISOString(),
          now,
        ),
      ),
  );
  if (nextDays === undefined) {
    return null;
  }
  return (
    <Inline gap="sm">
      <Icon icon={Flag} color="secondaryText" size={16} />
      <ThemedText variant="caption" color="secondaryText">
        Next milestone: {getMilestone(nextDays).title.toLowerCase()}, in{' '}
        {remainingText}
      </ThemedText>
    </Inline>
  );
}
