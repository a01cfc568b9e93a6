import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { contentColumnStyle } from '../../../components/screen/ContentColumn';
import { Stack } from '../../../components/Stack';
import { useDateFormatter } from '../../../components/SystemSettings';
import { ThemedText } from '../../../components/ThemedText';
import { CONTROL_HEIGHT, spacing } from '../../../theme/spacing';
import { formatCount } from '../../../utils/formatCount';
import { useCountLabel } from '../useCountLabel';
import { useToday } from '../useToday';
import { DraftBanner } from './DraftBanner';
import type { ListDefinition } from './listDefinition';
import { RecordRow } from './RecordRow';
import type { SearchResult } from './useSearchResult';

interface RecordListProps<Item> {
  definition: ListDefinition<Item>;
  records: Item[];
  /** Replaces `records` unless it is null. */
  searchResult: SearchResult<Item> | null;
}

function getResultLabel({
  matches,
  isComplete,
}: SearchResult<unknown>): string {
  if (!isComplete) {
    return 'Searching…';
  }
  return matches.length === 0
    ? 'Nothing found. Try fewer or shorter words.'
    : formatCount(matches.length, 'result');
}

export const RecordList = memo(function RecordListContent<
  Item extends { id: string },
>({ definition, records, searchResult }: RecordListProps<Item>): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();
  const countLabel = useCountLabel(definition.collection);
  const resultLabel = searchResult ? getResultLabel(searchResult) : undefined;
  const shownRecords = searchResult?.matches ?? records;
  const listRef = useRef<FlatList<Item>>(null);
  const searchKey = searchResult?.terms.join(' ');
  useAnnouncement(resultLabel);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  function getSectionTitle(record: Item | undefined): string | undefined {
    return record && definition.getSectionTitle?.(record, formatter, today);
  }

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const sectionTitle = getSectionTitle(item);
    const isSectionStart =
      sectionTitle !== getSectionTitle(shownRecords[index - 1]);
    return (
      <RecordRow
        definition={definition}
        record={item}
        today={today}
        heading={isSectionStart ? sectionTitle : undefined}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={shownRecords}
      renderItem={renderRow}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentColumnStyle, styles.content]}
      ListHeaderComponent={
        searchResult ? null : <DraftBanner collection={definition.collection} />
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          <ThemedText variant="caption" color="secondaryText" align="center">
            {resultLabel ?? countLabel}
          </ThemedText>
        </Stack>
      }
    />
  );
}) as <Item extends { id: string }>(
  props: RecordListProps<Item>,
) => ReactElement;

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the floating button.
  content: {
    paddingTop: spacing.xs,
    paddingBottom: CONTROL_HEIGHT + spacing.xxxl,
  },
  footer: { paddingTop: spacing.xs },
});
