import type { Storage } from '../../services/Storage';
import { createInitialState, type PersistedState } from '../persistedState';
import { createRowDatabase } from './rowDatabase';
import { decodeState, getRowChanges } from './stateRows';

interface StorageEngineOptions {
  storage: Storage;
  /** Called after a failed write, with the state that storage still holds. */
  onRollback(savedState: PersistedState): void;
  /** Called after storage was cleared, before any later write can run. */
  onClear(): void;
}

export interface StorageEngine {
  /** Reads storage into the saved state. Rejects if any row is unreadable. */
  loadState(): Promise<{ isEmpty: boolean }>;
  /** Resolves to whether storage was cleared. */
  clearState(): Promise<boolean>;
  /** Resolves to whether the newest state passed to setItem is in storage. */
  waitForWrite(): Promise<boolean>;
  /** The storage interface of redux-persist, for use without serialization after a load or a clear. */
  getItem(): Promise<PersistedState>;
  setItem(key: string, state: PersistedState): Promise<void>;
  removeItem(): Promise<boolean>;
}

/** Runs every storage operation through one serial queue and tracks what storage holds. */
export function createStorageEngine({
  storage,
  onRollback,
  onClear,
}: StorageEngineOptions): StorageEngine {
  const database = createRowDatabase(storage);
  let savedState = createInitialState();
  let queueTail: Promise<unknown> = Promise.resolve();
  // A rollback or a clear increments this, which cancels queued writes of the discarded state.
  let generation = 0;

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function loadState(): Promise<{ isEmpty: boolean }> {
    return enqueueOperation(async () => {
      const rows = await database.readRows();
      savedState = decodeState(rows);
      return { isEmpty: Object.keys(rows).length === 0 };
    });
  }

  function setItem(_key: string, stagedState: PersistedState): Promise<void> {
    // redux-persist mutates stagedState in place.
    const state = { ...stagedState };
    const enqueuedGeneration = generation;
    return enqueueOperation(async () => {
      if (enqueuedGeneration !== generation) {
        return;
      }
      try {
        await database.writeRows(getRowChanges(savedState, state));
        savedState = state;
      } catch {
        generation += 1;
        onRollback(savedState);
      }
    });
  }

  function waitForWrite(): Promise<boolean> {
    const enqueuedGeneration = generation;
    return enqueueOperation(async () => enqueuedGeneration === generation);
  }

  function clearState(): Promise<boolean> {
    return enqueueOperation(async () => {
      try {
        await database.clearRows();
      } catch {
        return false;
      }
      savedState = createInitialState();
      generation += 1;
      onClear();
      return true;
    });
  }

  return {
    loadState,
    clearState,
    waitForWrite,
    getItem: () => Promise.resolve(savedState),
    setItem,
    removeItem: clearState,
  };
}
