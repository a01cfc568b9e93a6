import type { WriteCollection } from '../../domain/writing';

interface CollectionLabels {
  title: string;
  singular: string;
  plural: string;
}

export const COLLECTION_LABELS: Record<WriteCollection, CollectionLabels> = {
  journalEntries: { title: 'Journal', singular: 'entry', plural: 'entries' },
  incidentEntries: {
    title: 'What really happened',
    singular: 'entry',
    plural: 'entries',
  },
  triggers: { title: 'What sets me off', singular: 'plan', plural: 'plans' },
  urgeLogs: { title: 'Urge history', singular: 'urge', plural: 'urges' },
  pretendMessages: {
    title: 'Pretend chat',
    singular: 'message',
    plural: 'messages',
  },
};
