import {
  createBatchSearch,
  foldText,
  getExcerpt,
  getSearchTerms,
} from './search';

describe('foldText', () => {
  it.each([
    ['case', 'MARKET', 'market'],
    ['composed accents', 'Café', 'cafe'],
    ['decomposed accents', 'Cafe\u0301', 'cafe'],
    ['curly apostrophes', 'didn’t', "didn't"],
    ['curly quotes', '“fine”', '"fine"'],
    ['dashes', 'ex–partner', 'ex-partner'],
    [
      'letters without a decomposition',
      'Łódź Straße Søren',
      'lodz strasse soren',
    ],
    ['Turkish i', 'İzmir ılık', 'izmir ilik'],
    ['final sigma', 'ΟΔΌΣ', 'οδοσ'],
    ['other digits', '１２ ٣ ۴', '12 3 4'],
    ['Arabic vowel marks', 'كَتَبَ', 'كتب'],
    ['emoji variation selectors', '❤️', '❤'],
  ])('folds %s', (_description, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe('getSearchTerms', () => {
  it('splits on any whitespace', () => {
    expect(getSearchTerms(' Good\u00a0 Bread\n')).toEqual(['good', 'bread']);
  });

  it('returns no terms for whitespace and zero-width characters', () => {
    expect(getSearchTerms(' \u200b ')).toEqual([]);
  });
});

describe('createBatchSearch', () => {
  const getBody = ({ body }: { body: string }): string => body;
  const longRecords = Array.from({ length: 500 }, () => ({
    body: 'é'.repeat(5000),
  }));

  it('matches records that contain every term, in any order', () => {
    const records = [{ body: 'Bread, good' }, { body: 'Good day' }];

    const batch = createBatchSearch(getBody)(records, ['good', 'bread'], 0);

    expect(batch).toEqual({ matches: [records[0]], nextIndex: 2 });
  });

  it('treats regular expression syntax as text', () => {
    const records = [{ body: 'why (again)?' }, { body: 'again' }];

    const { matches } = createBatchSearch(getBody)(records, ['(again)?'], 0);

    expect(matches).toEqual([records[0]]);
  });

  it('folds at most two long records in a batch', () => {
    expect(createBatchSearch(getBody)(longRecords, ['x'], 0).nextIndex).toBe(2);
  });

  it('folds a record once across searches', () => {
    const getText = jest.fn(getBody);
    const searchBatch = createBatchSearch(getText);
    const records = [{ body: 'Café' }];
    searchBatch(records, ['c'], 0);

    searchBatch(records, ['ca'], 0);

    expect(getText).toHaveBeenCalledTimes(1);
  });
});

describe('getExcerpt', () => {
  it('joins lines', () => {
    expect(getExcerpt('One\n\nTwo')).toBe('One Two');
  });

  it('truncates long text without splitting a surrogate pair', () => {
    expect(getExcerpt(`a${'🙂'.repeat(500)}`)).toBe(`a${'🙂'.repeat(159)}…`);
  });

  it('starts five words before a distant match', () => {
    const text = `${'Straße\n'.repeat(200)}one two three four five Café end`;

    expect(getExcerpt(text, 'cafe')).toBe('…one two three four five Café end');
  });

  it('starts at the beginning without a match', () => {
    expect(getExcerpt('one two', 'three')).toBe('one two');
  });
});
