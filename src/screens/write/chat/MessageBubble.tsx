import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Stack';
import { useDateFormatter } from '../../../components/SystemSettings';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import type { PretendMessage } from '../../../domain/records';
import { spacing } from '../../../theme/spacing';
import { useDeleteRecord } from '../useDeleteRecord';

interface MessageBubbleProps {
  message: PretendMessage;
  /** The day's name, on the first message of a day. */
  dayLabel?: string;
  /** Whether the message ends a group, and so always shows its time. */
  isGroupEnd: boolean;
}

/** A press on the bubble shows or hides its time and its Delete button. */
export const MessageBubble = memo(function MessageBubbleContent({
  message,
  dayLabel,
  isGroupEnd,
}: MessageBubbleProps): ReactElement {
  const { formatDateAs } = useDateFormatter();
  const requestDeletion = useDeleteRecord('pretendMessages');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Container>
      {dayLabel !== undefined && (
        <DayHeading role="heading" variant="caption" color="secondaryText">
          {dayLabel}
        </DayHeading>
      )}
      <Bubble
        aria-expanded={isExpanded}
        accessibilityHint="Shows a button to delete it"
        onPress={() => setIsExpanded(!isExpanded)}
        onLongPress={() => setIsExpanded(true)}
      >
        <ThemedText color="onPrimary">{message.body}</ThemedText>
      </Bubble>
      {(isGroupEnd || isExpanded) && (
        <Inline wraps gap="sm" justify="flex-end">
          {isExpanded && (
            <Button
              variant="dangerText"
              size="small"
              icon={Trash}
              label="Delete message"
              onPress={() => requestDeletion(message.id)}
            />
          )}
          <ThemedText variant="tag" weight="regular" color="secondaryText">
            {formatDateAs('time', message.createdAt)} · Kept here
          </ThemedText>
        </Inline>
      )}
    </Container>
  );
});

const Container = styled.View`
  align-items: flex-end;
  gap: 6px;
  padding-bottom: 6px;
`;

const DayHeading = styled(ThemedText)`
  align-self: center;
  margin: ${spacing.sm}px 0 ${spacing.xs}px;
`;

const Bubble = styled(Touchable)`
  max-width: 82%;
  padding: 11px 14px;
  border-radius: 20px;
  border-bottom-right-radius: 6px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
