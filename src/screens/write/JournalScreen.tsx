import type { ReactElement } from 'react';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import type { JournalEntry } from '../../domain/records';
import { createBatchSearch } from '../../domain/search';
import { selectJournalEntries } from '../../store/selectors/writing';
import { Excerpt } from './Excerpt';
import type { ListDefinition, SummaryProps } from './list/listDefinition';
import { RecordListScreen } from './list/RecordListScreen';

function JournalSummary({
  record,
  today,
}: SummaryProps<JournalEntry>): ReactElement {
  const { formatDayAndTime } = useDateFormatter();
  return (
    <>
      <ThemedText variant="caption" weight="medium" color="primaryText">
        {formatDayAndTime(record.createdAt, today)}
      </ThemedText>
      <Excerpt text={record.body} />
    </>
  );
}

const JOURNAL_LIST: ListDefinition<JournalEntry> = {
  collection: 'journalEntries',
  selectRecords: selectJournalEntries,
  searchBatch: createBatchSearch(entry => entry.body),
  Summary: JournalSummary,
  getSectionTitle: (entry, { formatDateAs }) =>
    formatDateAs('month', entry.createdAt),
  emptyState: {
    title: 'A place for your days',
    message: 'A few lines are enough. What you write stays on this phone.',
    example: 'One thing that helped today was walking home the long way.',
  },
};

export function JournalScreen(): ReactElement {
  return <RecordListScreen definition={JOURNAL_LIST} />;
}
