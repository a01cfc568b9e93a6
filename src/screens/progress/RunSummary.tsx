import type { ReactElement } from 'react';
import { AdaptiveInline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import type { Run } from '../../domain/records';
import { getRunDuration, getRunStatus } from '../../domain/runs';
import { formatDuration } from '../../utils/formatDuration';
import { useDateText } from './useDateText';

const STATUS_TAGS = {
  upcoming: { label: 'Upcoming', tone: 'primary' },
  active: { label: 'Current', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
} as const;

/** A run's length, dates and status. */
export function RunSummary({
  run,
  now,
}: {
  run: Run;
  now: Date;
}): ReactElement {
  const formatRunDate = useDateText('shortDate', now);
  const status = getRunStatus(run, now);
  const lengthText = formatDuration(getRunDuration(run, now));
  const startText = formatRunDate(run.startAt);
  return (
    <AdaptiveInline gap="sm" justify="space-between">
      <Stack style={shrinkStyle}>
        <ThemedText variant="label">
          {status === 'upcoming'
            ? 'Not started yet'
            : lengthText[0].toUpperCase() + lengthText.slice(1)}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {run.endAt === null
            ? `${status === 'upcoming' ? 'Starts' : 'Since'} ${startText}`
            : `${startText} to ${formatRunDate(run.endAt)}`}
        </ThemedText>
      </Stack>
      <Stack>
        <Tag {...STATUS_TAGS[status]} />
      </Stack>
    </AdaptiveInline>
  );
}

const shrinkStyle = { flexShrink: 1 };
