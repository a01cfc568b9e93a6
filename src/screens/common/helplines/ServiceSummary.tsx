import type { ReactElement } from 'react';
import { Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';

interface ServiceSummaryProps {
  name: string;
  audience: string;
  /** What to know before using it, such as hours and cost. */
  note: string;
}

export function ServiceSummary({
  name,
  audience,
  note,
}: ServiceSummaryProps): ReactElement {
  return (
    <Stack gap="xs">
      <ThemedText role="heading" variant="label">
        {name}
      </ThemedText>
      <ThemedText variant="caption">{audience}</ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {note}
      </ThemedText>
    </Stack>
  );
}
