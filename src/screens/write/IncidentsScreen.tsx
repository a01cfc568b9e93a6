import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import type { IncidentEntry } from '../../domain/records';
import { createBatchSearch } from '../../domain/search';
import { useAppSelector } from '../../store/hooks';
import { selectIncidentEntries } from '../../store/selectors/writing';
import { Excerpt } from './Excerpt';
import { IncidentHeading } from './IncidentHeading';
import { IncidentReader } from './IncidentReader';
import type { ListDefinition, SummaryProps } from './list/listDefinition';
import { RecordListScreen } from './list/RecordListScreen';

function IncidentSummary({
  record,
}: SummaryProps<IncidentEntry>): ReactElement {
  return (
    <>
      <IncidentHeading entry={record} />
      <Excerpt text={record.body} />
    </>
  );
}

const INCIDENT_LIST: ListDefinition<IncidentEntry> = {
  collection: 'incidentEntries',
  selectRecords: selectIncidentEntries,
  searchBatch: createBatchSearch(({ title, body }) => `${title} ${body}`),
  Summary: IncidentSummary,
  emptyState: {
    title: 'Remember the whole picture',
    message:
      'Missing someone can blur the hard parts. Write down one thing that happened, to reread when you miss them.',
    example:
      'They canceled again an hour before, and I was the one who apologized.',
  },
};

export function IncidentsScreen({
  route: { params },
}: StaticScreenProps<{ isReading?: boolean } | undefined>): ReactElement {
  const navigation = useNavigation();
  const entries = useAppSelector(selectIncidentEntries);

  function openReader(): void {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('Incidents', { isReading: true }));
    }
  }

  // Without entries both modes show the empty state, whose button is within the free limit.
  if (params?.isReading && entries.length > 0) {
    return <IncidentReader entries={entries} />;
  }
  return (
    <RecordListScreen
      definition={INCIDENT_LIST}
      barControl={
        <IconButton icon={BookOpen} label="Read all" onPress={openReader} />
      }
    />
  );
}
