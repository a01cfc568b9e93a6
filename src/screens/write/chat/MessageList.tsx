import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { IconCircle } from '../../../components/Icon';
import { contentColumnStyle } from '../../../components/screen/ContentColumn';
import { Stack } from '../../../components/Stack';
import { useDateFormatter } from '../../../components/SystemSettings';
import { ThemedText } from '../../../components/ThemedText';
import {
  endsMessageGroup,
  startsMessageDay,
} from '../../../domain/pretendChat';
import type { PretendMessage } from '../../../domain/records';
import { spacing } from '../../../theme/spacing';
import { useToday } from '../useToday';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  /** Newest first. The list is inverted, so it opens at the newest. */
  messages: PretendMessage[];
  ref: Ref<FlatList<PretendMessage>>;
}

export function MessageList({ messages, ref }: MessageListProps): ReactElement {
  const { formatDay } = useDateFormatter();
  const today = useToday();

  function renderMessage({
    item,
    index,
  }: ListRenderItemInfo<PretendMessage>): ReactElement {
    return (
      <MessageBubble
        message={item}
        dayLabel={
          startsMessageDay(item, messages[index + 1])
            ? formatDay(item.createdAt, today)
            : undefined
        }
        isGroupEnd={endsMessageGroup(item, messages[index - 1])}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentColumnStyle, styles.content]}
      ListFooterComponentStyle={styles.introduction}
      ListFooterComponent={
        <Stack gap="md" align="center">
          <IconCircle icon={Lock} />
          <ThemedText variant="caption" color="secondaryText" align="center">
            Say all of it. These messages stay on this phone and are never sent.
          </ThemedText>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
