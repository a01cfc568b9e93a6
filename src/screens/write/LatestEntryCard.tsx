import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { AdaptiveInline } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { useAppSelector } from '../../store/hooks';
import { selectJournalEntries } from '../../store/selectors/writing';
import { spacing } from '../../theme/spacing';
import { COLLECTION_LABELS } from './collectionLabels';
import { Excerpt } from './Excerpt';
import { useToday } from './useToday';

/** The newest journal entry. Incidents are left out, so that the user reads them only by choice. */
export function LatestEntryCard(): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const today = useToday();
  const entry = useAppSelector(state => selectJournalEntries(state).at(0));
  return (
    <>
      <Heading role="heading" variant="heading">
        {entry ? 'Latest' : 'Start here'}
      </Heading>
      {entry ? (
        <Card
          onPress={() => navigation.navigate('JournalEditor', { id: entry.id })}
        >
          <AdaptiveInline gap="sm" justify="space-between">
            <Tag label={COLLECTION_LABELS.journalEntries.title} />
            <ThemedText variant="caption" color="secondaryText">
              {formatDay(entry.createdAt, today)}
            </ThemedText>
          </AdaptiveInline>
          <Excerpt text={entry.body} lineCount={2} />
        </Card>
      ) : (
        <Card>
          <Row
            title="How was today?"
            subtitle="A few lines are enough"
            onPress={() => navigation.navigate('JournalEditor')}
          />
        </Card>
      )}
    </>
  );
}

const Heading = styled(ThemedText)`
  margin-top: ${spacing.sm}px;
`;
