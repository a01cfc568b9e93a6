import {
  createCollection,
  createState,
  getDaysAgo,
} from '../dev/sampleData/builders';
import type { UrgeAction, UrgeLog } from '../src/domain/records';
import type { PersistedState } from '../src/store/persistedState';
import type { TestServices } from './createTestServices';
import { press, renderApp } from './renderApp';

export async function openUrge(state = createState()): Promise<TestServices> {
  const services = await renderApp(state);
  await press('I want to reach out');
  return services;
}

export async function openNextStep(
  state = createState(),
): Promise<TestServices> {
  const services = await openUrge(state);
  await press('Reread old messages');
  return services;
}

export function createStateWithUrges(
  urgeCount: number,
  actionTaken: UrgeAction = 'none',
): PersistedState {
  const urgeLogs = Array.from(
    { length: urgeCount },
    (_, index): UrgeLog => ({
      id: `urge-${index}`,
      at: getDaysAgo(1),
      urgeType: 'message',
      actionTaken,
      actedOn: false,
      runId: 'run-0',
    }),
  );
  return createState({ urgeLogs: createCollection(urgeLogs) });
}
