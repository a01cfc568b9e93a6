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
  setItem(key: string, state: PersistedState): Promise<boolean>;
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
  let pendingWrite: Promise<boolean> | null = null;
  // A rollback or a clear increments this, which cancels queued writes of the discarded state.
  let generation = 0;

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function cancelQueuedWrites(): void {
    generation += 1;
    pendingWrite = null;
  }

  function loadState(): Promise<{ isEmpty: boolean }> {
    return enqueueOperation(async () => {
      const rows = await database.readRows();
      savedState = decodeState(rows);
      return {
        isEmpty: savedState.profile === null && Object.keys(rows).length === 0,
      };
    });
  }

  function setItem(
    _key: string,
    stagedState: PersistedState,
  ): Promise<boolean> {
    // redux-persist mutates stagedState in place.
    const state = { ...stagedState };
    const enqueuedGeneration = generation;
    pendingWrite = enqueueOperation(async () => {
      if (enqueuedGeneration !== generation) {
        return false;
      }
      try {
        await database.writeRows(getRowChanges(savedState, state));
        savedState = state;
        return true;
      } catch {
        cancelQueuedWrites();
        onRollback(savedState);
        return false;
      }
    });
    return pendingWrite;
  }

  function clearState(): Promise<boolean> {
    return enqueueOperation(async () => {
      try {
        await database.clearRows();
      } catch {
        return false;
      }
      savedState = createInitialState();
      cancelQueuedWrites();
      onClear();
      return true;
    });
  }

  return {
    loadState,
    clearState,
    waitForWrite: () => pendingWrite ?? Promise.resolve(true),
    getItem: () => Promise.resolve(savedState),
    setItem,
    removeItem: clearState,
  };
}
