import type { Collection } from '../../domain/records';
import {
  COLLECTION_NAMES,
  createInitialState,
  SINGLETON_NAMES,
  type PersistedState,
} from '../persistedState';
import { decodeRow, encodeRow } from './rowFormat';
import type { RowChanges, Rows } from './rowDatabase';

/** Returns the rows that differ between two states: "<slice>" or "<collection>/<id>". */
export function getRowChanges(
  previous: PersistedState,
  next: PersistedState,
): RowChanges {
  const changes: RowChanges = {};
  for (const name of SINGLETON_NAMES) {
    if (next[name] !== previous[name]) {
      changes[name] = encodeRow(next[name]);
    }
  }
  for (const name of COLLECTION_NAMES) {
    const previousRecords: Collection<unknown> = previous[name];
    const nextRecords: Collection<unknown> = next[name];
    if (nextRecords === previousRecords) {
      continue;
    }
    for (const id in nextRecords) {
      if (nextRecords[id] !== previousRecords[id]) {
        changes[`${name}/${id}`] = encodeRow(nextRecords[id]);
      }
    }
    for (const id in previousRecords) {
      if (nextRecords[id] === undefined) {
        changes[`${name}/${id}`] = null;
      }
    }
  }
  return changes;
}

/** Builds the state that `rows` hold. Throws if any row is unreadable. */
export function decodeState(rows: Rows): PersistedState {
  const state = createInitialState();
  const slices: Record<string, unknown> = state;
  for (const key in rows) {
    const separatorIndex = key.indexOf('/');
    const name = separatorIndex === -1 ? key : key.slice(0, separatorIndex);
    if (!(name in slices)) {
      throw new Error(`Row key "${key}" names no slice`);
    }
    const value = decodeRow(rows[key], name);
    if (separatorIndex === -1) {
      slices[name] = value;
    } else {
      (slices[name] as Collection<unknown>)[key.slice(separatorIndex + 1)] =
        value;
    }
  }
  if (
    state.profile !== null &&
    !Object.values(state.runs).some(run => run.endAt === null)
  ) {
    throw new Error('The stored profile has no open run');
  }
  return state;
}
