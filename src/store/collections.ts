import { original, type Draft } from '@reduxjs/toolkit';
import type { Collection } from '../domain/records';

// Editing an Immer draft walks the whole collection several times to copy, finalize and freeze it.
// These functions copy it once and freeze the result, which Immer then leaves alone.

export function copyCollection<Item>(
  draft: Draft<Collection<Item>>,
): Collection<Item> {
  return { ...original<Collection<Item>>(draft) };
}

/** For a reducer: returns the collection with `record` under `key`. */
export function setRecord<Item>(
  draft: Draft<Collection<Item>>,
  key: string,
  record: Item,
): Collection<Item> {
  const collection = copyCollection(draft);
  collection[key] = record;
  return Object.freeze(collection);
}

/** For a reducer: returns the collection without the record under `key`. */
export function removeRecord<Item>(
  draft: Draft<Collection<Item>>,
  key: string,
): Collection<Item> {
  const collection = copyCollection(draft);
  delete collection[key];
  return Object.freeze(collection);
}
