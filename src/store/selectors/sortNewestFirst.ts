import type { Collection, IsoTimestamp } from '../../domain/records';

/** Returns the records of `collection` in descending order of their `timeField`. */
export function sortNewestFirst<
  Field extends string,
  Item extends Record<Field, IsoTimestamp>,
>(collection: Collection<Item>, timeField: Field): Item[] {
  return Object.values(collection).sort((first, second) => {
    if (first[timeField] === second[timeField]) {
      return 0;
    }
    return first[timeField] < second[timeField] ? 1 : -1;
  });
}
