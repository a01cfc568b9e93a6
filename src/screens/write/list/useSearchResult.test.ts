import { act, renderHook } from '@testing-library/react-native';
import { createBatchSearch } from '../../../domain/search';
import { useSearchResult } from './useSearchResult';

const RECORDS = Array.from({ length: 100 }, (_, index) => ({
  body: `${'é'.repeat(4990)} n${index}n`,
}));

function renderSearch(initialQuery: string | null) {
  const getText = jest.fn((record: { body: string }) => record.body);
  const searchBatch = createBatchSearch(getText);
  const hook = renderHook(
    (query: string | null) => useSearchResult(RECORDS, query, searchBatch),
    {
      initialProps: initialQuery,
    },
  );
  return { ...hook, getText };
}

function runTimers(milliseconds: number): void {
  act(() => jest.advanceTimersByTime(milliseconds));
}

describe('useSearchResult', () => {
  it('reads no record during the first keystroke', () => {
    const { rerender, getText } = renderSearch(null);

    rerender('e');

    expect(getText).not.toHaveBeenCalled();
  });

  it('reads no record while the query is null', () => {
    const { getText } = renderSearch(null);

    runTimers(1000);

    expect(getText).not.toHaveBeenCalled();
  });

  it('fills the cache for a blank query and returns no result', () => {
    const { result, getText } = renderSearch('');

    runTimers(1000);

    expect(getText).toHaveBeenCalledTimes(RECORDS.length);
    expect(result.current).toBeNull();
  });

  it('returns the first page before the search is complete', () => {
    const { result } = renderSearch('e');

    runTimers(20);

    expect(result.current).toMatchObject({
      matches: { length: 20 },
      isComplete: false,
    });
  });

  it('keeps the complete result while it repeats a search for changed records', () => {
    const searchBatch = createBatchSearch(
      (record: { body: string }) => record.body,
    );
    const { result, rerender } = renderHook(
      (records: typeof RECORDS) => useSearchResult(records, 'e', searchBatch),
      { initialProps: RECORDS },
    );
    runTimers(1000);

    rerender(RECORDS.slice(1));
    runTimers(0);

    expect(result.current?.matches).toHaveLength(RECORDS.length);
  });

  it('discards a search that a later query replaced', () => {
    const { result, rerender } = renderSearch('n99n');
    runTimers(5);

    rerender('n0n');
    runTimers(1000);

    expect(result.current?.matches).toEqual([RECORDS[0]]);
  });
});
