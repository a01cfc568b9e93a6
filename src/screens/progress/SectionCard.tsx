import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../../components/Card';
import { AdaptiveInline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { PressHandler } from '../../components/Touchable';

interface SectionCardProps {
  title: string;
  /** A line under the children, and their text equivalent if they are decorative. */
  summary?: string;
  /** Opens the full list. */
  onPress: PressHandler;
}

/** A preview of a list. The whole card is one control. */
export function SectionCard({
  title,
  summary,
  onPress,
  children,
}: PropsWithChildren<SectionCardProps>): ReactElement {
  return (
    <Card gap="md" onPress={onPress}>
      <AdaptiveInline gap="xs" justify="space-between">
        <ThemedText variant="label">{title}</ThemedText>
        <ThemedText variant="smallLabel" color="primaryText">
          See all
        </ThemedText>
      </AdaptiveInline>
      {children}
      {summary !== undefined && (
        <ThemedText variant="caption" color="secondaryText">
          {summary}
        </ThemedText>
      )}
    </Card>
  );
}
