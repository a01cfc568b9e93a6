import { startTransition, useEffect, useState } from 'react';
import { getSearchTerms, type BatchSearch } from '../../../domain/search';

export interface SearchResult<Item> {
  terms: string[];
  matches: Item[];
  /** False while `matches` holds only the first page. */
  isComplete: boolean;
}

const FIRST_PAGE_SIZE = 20;

/**
 * Searches `records` in batches, one per timer task, so a keystroke never waits for the search.
 * Returns the latest result, which can belong to an earlier `query`, or null without search terms.
 * A blank `query` only fills the cache of `searchBatch`, and a null `query` does nothing.
 */
export function useSearchResult<Item>(
  records: Item[],
  query: string | null,
  searchBatch: BatchSearch<Item>,
): SearchResult<Item> | null {
  const [result, setResult] = useState<SearchResult<Item> | null>(null);

  useEffect(() => {
    const terms = getSearchTerms(query ?? '');
    let matches: Item[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    // When only `records` changed, a first page would shorten the list under the user.
    function publishResult(isComplete: boolean): void {
      const nextResult = { terms, matches, isComplete };
      startTransition(() =>
        setResult(previous =>
          !isComplete && previous?.terms.join(' ') === terms.join(' ')
            ? previous
            : nextResult,
        ),
      );
    }

    function runBatch(startIndex: number): void {
      const batch = searchBatch(records, terms, startIndex);
      const hadFirstPage = matches.length >= FIRST_PAGE_SIZE;
      matches = matches.concat(batch.matches);
      const isComplete = batch.nextIndex === records.length;
      const isFirstPage = !hadFirstPage && matches.length >= FIRST_PAGE_SIZE;
      if (terms.length > 0 && (isComplete || isFirstPage)) {
        publishResult(isComplete);
      }
      if (!isComplete) {
        timer = setTimeout(() => runBatch(batch.nextIndex), 0);
      }
    }

    if (terms.length === 0) {
      startTransition(() => setResult(null));
    }
    if (query !== null) {
      timer = setTimeout(() => runBatch(0), 0);
    }
    return () => clearTimeout(timer);
  }, [records, query, searchBatch]);

  return result;
}
