import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Inline, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { ThemedText } from '../../../components/ThemedText';
import { EDITOR_ROUTES } from '../../../hooks/useAddRecord';
import { useAppSelector } from '../../../store/hooks';
import { selectHasDraft } from '../../../store/selectors/writing';
import { spacing } from '../../../theme/spacing';
import { useDeleteRecord } from '../useDeleteRecord';
import type { ListDefinition, SummaryProps } from './listDefinition';
import { SwipeableCard } from './SwipeableCard';

interface RecordRowProps<Item> extends SummaryProps<Item> {
  definition: ListDefinition<Item>;
  /** The title of the section that starts at this row. */
  heading?: string;
}

export const RecordRow = memo(function RecordRowContent<
  Item extends { id: string },
>({
  definition: { collection, Summary },
  heading,
  ...summaryProps
}: RecordRowProps<Item>): ReactElement {
  const { id } = summaryProps.record;
  const navigation = useNavigation();
  const requestDeletion = useDeleteRecord(collection);
  const hasDraft = useAppSelector(state =>
    selectHasDraft(state, collection, id),
  );
  return (
    <Container gap="sm">
      {heading !== undefined && (
        <Heading role="heading" variant="smallLabel" color="secondaryText">
          {heading}
        </Heading>
      )}
      <SwipeableCard
        onPress={() => navigation.navigate(EDITOR_ROUTES[collection], { id })}
        onDelete={() => requestDeletion(id)}
      >
        <Summary {...summaryProps} />
        {hasDraft && (
          <Inline>
            <Tag label="Unsaved changes" tone="warning" />
          </Inline>
        )}
      </SwipeableCard>
    </Container>
  );
}) as <Item extends { id: string }>(
  props: RecordRowProps<Item>,
) => ReactElement;

const Container = styled(Stack)`
  padding-bottom: ${spacing.md}px;
`;

const Heading = styled(ThemedText)`
  margin: ${spacing.xs}px ${spacing.xs}px 0;
`;
