import type { Storage } from '../../src/services/Storage';

/** An interrupted call never returns, as when the process is killed before or after it takes effect. */
export const FAULTS = [
  'none',
  'slow',
  'rejected',
  'interruptedBefore',
  'interruptedAfter',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface UnreliableStorage extends Storage {
  /** Lets the slow calls that are waiting continue, newest first. */
  releaseSlowCalls(): void;
  /** Ends the process: no waiting or later call takes effect. */
  kill(): void;
}

/** Wraps `storage` for one process. Each call takes the next of `faults`, and succeeds once they run out. */
export function createUnreliableStorage(
  storage: Storage,
  faults: Fault[],
): UnreliableStorage {
  const slowCalls: (() => void)[] = [];
  let isKilled = false;

  async function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const fault = isKilled ? 'none' : faults.shift();
    if (fault === 'rejected') {
      throw new Error('The call was set to be rejected');
    }
    if (fault === 'slow') {
      await new Promise<void>(resolve => slowCalls.unshift(resolve));
    }
    isKilled ||= fault === 'interruptedBefore';
    const result = isKilled ? undefined : call();
    isKilled ||= fault === 'interruptedAfter';
    return result === undefined || isKilled
      ? new Promise(() => undefined)
      : result;
  }

  return {
    getAllKeys: () => runCall(() => storage.getAllKeys()),
    getMany: keys => runCall(() => storage.getMany(keys)),
    setMany: rows => runCall(() => storage.setMany(rows)),
    removeMany: keys => runCall(() => storage.removeMany(keys)),
    clear: () => runCall(() => storage.clear()),
    releaseSlowCalls: () => slowCalls.splice(0).forEach(release => release()),
    kill() {
      isKilled = true;
    },
  };
}
