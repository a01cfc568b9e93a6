import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { TopBar } from '../../../components/screen/TopBar';
import { ThemedText } from '../../../components/ThemedText';
import { useAddRecord } from '../../../hooks/useAddRecord';
import { useAppSelector } from '../../../store/hooks';
import { COLLECTION_LABELS } from '../collectionLabels';
import { DraftBanner } from './DraftBanner';
import { FloatingAddButton } from './FloatingAddButton';
import type { ListDefinition } from './listDefinition';
import { SearchableRecords } from './SearchableRecords';

interface RecordListScreenProps<Item> {
  definition: ListDefinition<Item>;
  /** A control at the end of the top bar, shown while there are records. */
  barControl?: ReactNode;
}

export function RecordListScreen<Item extends { id: string }>({
  definition,
  barControl,
}: RecordListScreenProps<Item>): ReactElement {
  const { collection, selectRecords, emptyState } = definition;
  const navigation = useNavigation();
  const records = useAppSelector(selectRecords);
  const addAction = useAddRecord(collection);
  const header = (
    <TopBar
      title={COLLECTION_LABELS[collection].title}
      onExit={navigation.goBack}
      trailing={records.length > 0 && barControl}
    />
  );

  if (records.length > 0) {
    return (
      <Screen header={header} isScrollable={false}>
        <SearchableRecords definition={definition} records={records} />
        <FloatingAddButton {...addAction} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={Plus}
          label="Add my first"
          onPress={addAction.addRecord}
        />
      }
    >
      <DraftBanner collection={collection} />
      <EmptyState title={emptyState.title} message={emptyState.message}>
        {emptyState.example && (
          <Card gap="xs">
            <ThemedText variant="caption" color="secondaryText">
              For example
            </ThemedText>
            <ThemedText>{emptyState.example}</ThemedText>
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}
