import type { UrgeLog } from '../src/domain/records';

/** Creates one urge of "run-0" for each item of `overrides`. By default it is now and not acted on. */
export function createUrgeLogs(overrides: Partial<UrgeLog>[]): UrgeLog[] {
  return overrides.map((fields, index) => ({
    id: `urge-${index}`,
    at: new Date().toISOString(),
    urgeType: 'message',
    actionTaken: 'none',
    actedOn: false,
    runId: 'run-0',
    ...fields,
  }));
}

export function repeatItem<Item>(count: number, item: Item): Item[] {
  return Array.from({ length: count }, () => item);
}
