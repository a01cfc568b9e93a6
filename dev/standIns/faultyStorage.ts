import { MAX_BATCH_SIZE, type Storage } from '../../src/services/Storage';

/** Android cannot read a larger row. */
const MAX_ROW_BYTES = 1024 * 1024;

export interface FaultyStorage extends Storage {
  isReadFailing: boolean;
  isWriteFailing: boolean;
}

/** Adds the phone's limits and switchable failures to `storage`. */
export function createFaultyStorage(storage: Storage): FaultyStorage {
  function assertAllowed(
    fault: 'isReadFailing' | 'isWriteFailing',
    keyCount = 0,
  ): void {
    if (faultyStorage[fault]) {
      throw new Error(`Storage rejected the call because ${fault} is true`);
    }
    if (keyCount > MAX_BATCH_SIZE) {
      throw new Error(`keyCount ${keyCount} exceeds ${MAX_BATCH_SIZE}`);
    }
  }

  const faultyStorage: FaultyStorage = {
    isReadFailing: false,
    isWriteFailing: false,
    async getAllKeys() {
      assertAllowed('isReadFailing');
      return storage.getAllKeys();
    },
    async getMany(keys) {
      assertAllowed('isReadFailing', keys.length);
      return storage.getMany(keys);
    },
    async setMany(entries) {
      assertAllowed('isWriteFailing', Object.keys(entries).length);
      for (const [key, value] of Object.entries(entries)) {
        if (new TextEncoder().encode(value).length > MAX_ROW_BYTES) {
          throw new Error(`Row "${key}" exceeds ${MAX_ROW_BYTES} bytes`);
        }
      }
      return storage.setMany(entries);
    },
    async removeMany(keys) {
      assertAllowed('isWriteFailing', keys.length);
      return storage.removeMany(keys);
    },
    async clear() {
      assertAllowed('isWriteFailing');
      return storage.clear();
    },
  };
  return faultyStorage;
}
