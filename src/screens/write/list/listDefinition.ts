import type { ComponentType, ReactNode } from 'react';
import type { BatchSearch } from '../../../domain/search';
import type { EditableCollection } from '../../../domain/writing';
import type { RootState } from '../../../store/rootReducer';
import type { DateFormatter } from '../../../utils/dateFormatter';

export interface SummaryProps<Item> {
  record: Item;
  today: Date;
}

/** What differs between the lists of the Write tab. */
export interface ListDefinition<Item> {
  collection: EditableCollection;
  selectRecords(state: RootState): Item[];
  searchBatch: BatchSearch<Item>;
  /** The content of a record's card. */
  Summary: ComponentType<SummaryProps<Item>>;
  /** Consecutive records with the same result share one heading. */
  getSectionTitle?(record: Item, formatter: DateFormatter, today: Date): string;
  emptyState: { title: string; message: string; example?: ReactNode };
}
