import type { ReactElement } from 'react';
import type { UrgeLog } from '../../domain/records';
import { createBatchSearch } from '../../domain/search';
import { selectUrgeLogs } from '../../store/selectors/urges';
import { URGE_ACTION_LABELS } from '../common/urgeLabels';
import type { ListDefinition } from './list/listDefinition';
import { RecordListScreen } from './list/RecordListScreen';
import { getOutcomeLabel, getUrgeTitle, UrgeSummary } from './UrgeSummary';

function getSearchText(urgeLog: UrgeLog): string {
  return [
    getUrgeTitle(urgeLog),
    URGE_ACTION_LABELS[urgeLog.actionTaken],
    getOutcomeLabel(urgeLog.actedOn),
  ].join(' ');
}

const URGE_LIST: ListDefinition<UrgeLog> = {
  collection: 'urgeLogs',
  selectRecords: selectUrgeLogs,
  searchBatch: createBatchSearch(getSearchText),
  Summary: UrgeSummary,
  getSectionTitle: (urgeLog, { formatDay }, today) =>
    formatDay(urgeLog.at, today),
  emptyState: {
    title: 'See what gets you through',
    message:
      'Each time you use “I want to reach out”, the urge and what you did instead show up here. You can also add one from earlier.',
  },
};

export function UrgeHistoryScreen(): ReactElement {
  return <RecordListScreen definition={URGE_LIST} />;
}
