import { MAX_BATCH_SIZE, type Storage } from '../../services/Storage';
import { splitIntoBatches } from '../../utils/splitIntoBatches';

export type Rows = Record<string, string>;
/** New row values by key; null removes the row. */
export type RowChanges = Record<string, string | null>;
type RowChange = [key: string, value: string | null];

const LOG_KEY_PREFIX = '_log/';
/** Leaves the other half of a batch for log rows. */
const MAX_DIRECT_ROW_COUNT = MAX_BATCH_SIZE / 2;

/** Callers must not overlap calls. */
export interface RowDatabase {
  readRows(): Promise<Rows>;
  /** Commits all of `changes` or, if it rejects, none. */
  writeRows(changes: RowChanges): Promise<void>;
  clearRows(): Promise<void>;
}

/**
 * Adds transactions to `storage`, where no call both sets and removes and a batch has a size limit.
 * Removals and surplus rows are committed as write-ahead log rows in the same setMany as the other
 * rows, and applied afterwards. Applying a log row twice is harmless.
 */
export function createRowDatabase(storage: Storage): RowDatabase {
  let pendingLog: Record<string, RowChange[]> = {};

  async function applyLog(): Promise<void> {
    for (const [logKey, changes] of Object.entries(pendingLog)) {
      const updates = changes.filter(isUpdate);
      const removedKeys = changes
        .filter(change => !isUpdate(change))
        .map(([key]) => key);
      if (updates.length > 0) {
        await storage.setMany(Object.fromEntries(updates));
      }
      await storage.removeMany([...removedKeys, logKey]);
      delete pendingLog[logKey];
    }
  }

  async function tryApplyLog(): Promise<void> {
    try {
      await applyLog();
    } catch {
      // The log is committed: reads include it, and the next write applies it first.
    }
  }

  async function readRows(): Promise<Rows> {
    const rows: Rows = {};
    pendingLog = {};
    for (const keys of splitIntoBatches(
      await storage.getAllKeys(),
      MAX_BATCH_SIZE,
    )) {
      const batch = await storage.getMany(keys);
      for (const key of keys) {
        const row = batch[key];
        if (typeof row !== 'string') {
          throw new Error(
            `Storage listed key "${key}" but returned no value for it`,
          );
        }
        if (key.startsWith(LOG_KEY_PREFIX)) {
          pendingLog[key] = JSON.parse(row) as RowChange[];
        } else {
          rows[key] = row;
        }
      }
    }
    for (const [key, value] of Object.values(pendingLog).flat()) {
      if (value === null) {
        delete rows[key];
      } else {
        rows[key] = value;
      }
    }
    return rows;
  }

  async function writeRows(changes: RowChanges): Promise<void> {
    await applyLog();
    const entries = Object.entries(changes);
    if (entries.length === 0) {
      return;
    }
    const updates = entries.filter(isUpdate);
    const loggedChanges = [
      ...updates.slice(MAX_DIRECT_ROW_COUNT),
      ...entries.filter(change => !isUpdate(change)),
    ];
    const rows: Rows = Object.fromEntries(
      updates.slice(0, MAX_DIRECT_ROW_COUNT),
    );
    const log: typeof pendingLog = {};
    // One key of each removeMany batch is the log row's own.
    splitIntoBatches(loggedChanges, MAX_BATCH_SIZE - 1).forEach(
      (batch, index) => {
        log[LOG_KEY_PREFIX + index] = batch;
        rows[LOG_KEY_PREFIX + index] = JSON.stringify(batch);
      },
    );
    await storage.setMany(rows);
    pendingLog = log;
    await tryApplyLog();
  }

  async function clearRows(): Promise<void> {
    await storage.clear();
    pendingLog = {};
  }

  return { readRows, writeRows, clearRows };
}

function isUpdate(change: RowChange): change is [string, string] {
  return change[1] !== null;
}
