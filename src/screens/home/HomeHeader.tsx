import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IllustratedHeader } from '../../components/scene/IllustratedHeader';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { getMilestoneProgress } from '../../domain/milestones';
import { useClockValue } from '../../hooks/useClockValue';
import { useCurrentRun, useProfile } from '../../hooks/useCount';
import { spacing } from '../../theme/spacing';
import { HelpButton } from '../common/HelpButton';
import { Counter } from './Counter';

/** The sun's rise at a milestone; it climbs to 1 as the next one nears. */
const MIN_ACTIVE_SUN_RISE = 0.3;

export function HomeHeader({
  isUpcoming,
}: {
  isUpcoming: boolean;
}): ReactElement {
  const { exLabel } = useProfile();
  const run = useCurrentRun();
  const progress = useClockValue(
    now => Math.round(getMilestoneProgress(run.startAt, now) * 20) / 20,
  );
  const sunRise = isUpcoming
    ? 0
    : MIN_ACTIVE_SUN_RISE + (1 - MIN_ACTIVE_SUN_RISE) * progress;
  return (
    <IllustratedHeader horizonHeight={62} sunRise={sunRise}>
      <Content>
        <Inline gap="md" justify="space-between">
          <ThemedText role="heading" variant="barTitle" color="onScene">
            {isUpcoming ? 'Your count starts in' : `No contact with ${exLabel}`}
          </ThemedText>
          <HelpButton />
        </Inline>
        <Counter run={run} />
      </Content>
    </IllustratedHeader>
  );
}

const Content = styled(Stack)`
  padding: ${spacing.sm}px 0 ${spacing.md}px ${spacing.xs}px;
`;
