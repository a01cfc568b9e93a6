import type { Storage } from '../src/services/Storage';

export function createMemoryStorage(
  rows: Map<string, string> = new Map(),
): Storage {
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    clear: async () => rows.clear(),
  };
}
