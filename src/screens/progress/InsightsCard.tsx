import Clock from 'lucide-react-native/icons/clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { IconCircle } from '../../components/Icon';
import { Inline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { UrgeLog } from '../../domain/records';
import { MIN_INSIGHT_URGE_COUNT } from '../../domain/urgeInsights';
import type { Tone } from '../../theme/colors';
import {
  describeDayPeriod,
  describeHelpfulAction,
  describePendingInsights,
  describeUrgeType,
} from './insightSentences';

/** Memoized, because each render reads the whole log. */
export const InsightsCard = memo(function RenderInsightsCard({
  urgeLogs,
}: {
  urgeLogs: UrgeLog[];
}): ReactElement {
  return (
    <Card gap="md">
      <ThemedText role="heading" variant="label">
        What works for you
      </ThemedText>
      {urgeLogs.length < MIN_INSIGHT_URGE_COUNT ? (
        <Insight
          icon={Lightbulb}
          text={describePendingInsights(urgeLogs.length)}
        />
      ) : (
        <>
          <Insight icon={Waves} text={describeUrgeType(urgeLogs)} />
          <Insight icon={Clock} text={describeDayPeriod(urgeLogs)} />
          <Insight
            icon={Lightbulb}
            tone="success"
            text={describeHelpfulAction(urgeLogs)}
          />
          <ThemedText variant="caption" color="secondaryText">
            From your own log. Not a score or a prediction.
          </ThemedText>
        </>
      )}
    </Card>
  );
});

interface InsightProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Nothing renders without it. */
  text: string | undefined;
}

function Insight({ icon, tone, text }: InsightProps): ReactElement | null {
  const isLargeText = useIsLargeText();
  if (text === undefined) {
    return null;
  }
  return (
    <Inline gap="md">
      {!isLargeText && <IconCircle icon={icon} tone={tone} size="small" />}
      <ThemedText variant="smallLabel" weight="regular">
        {text}
      </ThemedText>
    </Inline>
  );
}
