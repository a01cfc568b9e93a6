import { createState } from '../dev/sampleData/builders';
import type { PersistedState } from '../src/store/persistedState';
import type { TestServices } from './createTestServices';
import { press, renderApp } from './renderApp';

export async function openSetting(
  rowName: RegExp,
  state: PersistedState = createState(),
): Promise<TestServices> {
  const services = await renderApp(state);
  await press('Settings', 'tab');
  await press(rowName);
  return services;
}
