import type { ReactElement } from 'react';
import { Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import type { IncidentEntry } from '../../domain/records';

/** The title, if any, and the date on which the incident happened or else was written. */
export function IncidentHeading({
  entry: { title, happenedOn, createdAt },
  variant = 'label',
}: {
  entry: IncidentEntry;
  variant?: 'label' | 'heading';
}): ReactElement {
  const { formatDateAs } = useDateFormatter();
  const dateText = formatDateAs('dateWithYear', happenedOn ?? createdAt);
  return (
    <Stack>
      {title !== '' && <ThemedText variant={variant}>{title}</ThemedText>}
      <ThemedText variant="caption" color="secondaryText">
        {happenedOn === null ? `Written ${dateText}` : dateText}
      </ThemedText>
    </Stack>
  );
}
