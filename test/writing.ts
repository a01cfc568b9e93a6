import { fireEvent, screen } from '@testing-library/react-native';
import { createCollection, getDaysAgo } from '../dev/sampleData/builders';
import type {
  Collection,
  IncidentEntry,
  JournalEntry,
  PretendMessage,
  Trigger,
} from '../src/domain/records';
import type { PersistedState } from '../src/store/persistedState';
import type { TestServices } from './createTestServices';
import { advanceTime, press, renderApp } from './renderApp';

/** Creates the records "record-0", "record-1"…, newest first, a minute apart from a day ago. */
function createRecords<Fields>(
  count: number,
  getFields: (index: number, createdAt: string) => Fields,
): Collection<Fields & { id: string; createdAt: string }> {
  return createCollection(
    Array.from({ length: count }, (_, index) => {
      const createdAt = getDaysAgo(1 + index / 1440);
      return {
        id: `record-${index}`,
        createdAt,
        ...getFields(index, createdAt),
      };
    }),
  );
}

export function createJournalEntries(
  count: number,
  getBody: (index: number) => string = index => `Entry ${index}`,
): Collection<JournalEntry> {
  return createRecords(count, (index, updatedAt) => ({
    body: getBody(index),
    updatedAt,
  }));
}

export function createIncidentEntries(
  count: number,
  body: string = 'They were late.',
): Collection<IncidentEntry> {
  return createRecords(count, index => ({
    title: `Entry ${index}`,
    body,
    happenedOn: null,
  }));
}

export function createTriggers(count: number): Collection<Trigger> {
  return createRecords(count, index => ({
    trigger: `Entry ${index}`,
    plan: 'Go for a walk',
  }));
}

export function createPretendMessages(
  count: number,
): Collection<PretendMessage> {
  return createRecords(count, index => ({ body: `Message ${index}` }));
}

/** Opens the screen `title` from the Write tab. */
export async function openWriteScreen(title: string): Promise<void> {
  await press('Write', 'tab');
  // The latest entry's card, which follows the tiles, is also named "Journal".
  fireEvent.press(screen.getAllByRole('button', { name: title })[0]);
  await advanceTime(0);
}

export async function renderWriteScreen(
  title: string,
  state: PersistedState,
): Promise<TestServices> {
  const services = await renderApp(state);
  await openWriteScreen(title);
  return services;
}
