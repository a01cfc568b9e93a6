import type { ReactElement } from 'react';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { Trigger } from '../../domain/records';
import { createBatchSearch } from '../../domain/search';
import { selectTriggers } from '../../store/selectors/writing';
import { Excerpt } from './Excerpt';
import type { ListDefinition, SummaryProps } from './list/listDefinition';
import { RecordListScreen } from './list/RecordListScreen';

function Keyword({
  text,
  variant,
}: {
  text: string;
  variant?: 'caption';
}): ReactElement {
  return (
    <ThemedText variant={variant} weight="semibold" color="primaryText">
      {text}
    </ThemedText>
  );
}

function TriggerSummary({ record }: SummaryProps<Trigger>): ReactElement {
  return (
    <Stack gap="sm">
      <Stack>
        <Keyword text="When" variant="caption" />
        <ThemedText variant="label">{record.trigger}</ThemedText>
      </Stack>
      <Stack>
        <Keyword text="I will" variant="caption" />
        <Excerpt text={record.plan} />
      </Stack>
    </Stack>
  );
}

const TRIGGER_LIST: ListDefinition<Trigger> = {
  collection: 'triggers',
  selectRecords: selectTriggers,
  searchBatch: createBatchSearch(({ trigger, plan }) => `${trigger} ${plan}`),
  Summary: TriggerSummary,
  emptyState: {
    title: 'Plan for the hard moments',
    message:
      'Name what makes you want to reach out, and what you will do instead.',
    example: (
      <>
        <Keyword text="When" /> our song comes on,{'\n'}
        <Keyword text="I will" /> skip it and text a friend.
      </>
    ),
  },
};

export function TriggersScreen(): ReactElement {
  return <RecordListScreen definition={TRIGGER_LIST} />;
}
