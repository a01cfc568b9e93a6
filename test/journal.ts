import { createProEntitlement, createState } from '../dev/sampleData/builders';
import type { TestServices } from './createTestServices';
import { createJournalEntries, renderWriteScreen } from './writing';

/** Opens the journal of a subscriber who has `entryCount` entries. */
export function renderJournal(
  entryCount: number,
  getBody?: (index: number) => string,
): Promise<TestServices> {
  return renderWriteScreen(
    'Journal',
    createState({
      entitlement: createProEntitlement(),
      journalEntries: createJournalEntries(entryCount, getBody),
    }),
  );
}

export async function readJournalBodies(
  services: TestServices,
): Promise<string[]> {
  const { journalEntries } = await services.readStoredState();
  return Object.values(journalEntries).map(entry => entry.body);
}
