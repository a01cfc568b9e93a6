import { ASCII_DIGITS } from './digits';

/** Accents, Hebrew and Arabic vowel marks, zero-width characters and variation selectors. */
const IGNORED_PATTERN =
  /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u200b-\u200f\u2060\ufe0e\ufe0f]+/g;

/** Replacements for characters that Unicode normalization does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ...mapCharacters('‘’‚ʼ`', () => "'"),
  ...mapCharacters('“”„«»', () => '"'),
  ...mapCharacters('‐–—', () => '-'),
  ...ASCII_DIGITS,
  ...mapCharacters('øłđıς', index => 'oldiσ'[index]),
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const REPLACED_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Folding a character costs about as much as comparing this many. */
const FOLD_COST_FACTOR = 25;
/** The fixed cost of a record, in compared characters. */
const RECORD_COST = 400;
/** The cost at which a batch ends: two uncached entries of 5,000 characters. */
const BATCH_COST_LIMIT = 250_000;

const EXCERPT_LENGTH = 320;
const EXCERPT_LEADING_WORD_COUNT = 5;

function mapCharacters(
  characters: string,
  getReplacement: (index: number) => string,
): Record<string, string> {
  return Object.fromEntries(
    [...characters].map((character, index) => [
      character,
      getReplacement(index),
    ]),
  );
}

/** Removes differences of case, accents, quote style and digit script from `text`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, character => REPLACEMENTS[character]);
}

/** Returns the folded words of `query`. A record matches if it contains all of them. */
export function getSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** A term holds no whitespace, so it is found in the distinct folded words, which take less memory. */
function getDistinctWords(text: string): string {
  return [...new Set(foldText(text).split(/\s+/))].join(' ');
}

export interface SearchBatch<Item> {
  matches: Item[];
  /** The `startIndex` of the next batch; `records.length` after the last. */
  nextIndex: number;
}

export type BatchSearch<Item> = (
  records: readonly Item[],
  terms: readonly string[],
  startIndex: number,
) => SearchBatch<Item>;

/**
 * Creates a search that does a bounded amount of work per call, so that the caller can yield
 * between batches. Records are immutable, so each one's words are cached by its identity.
 */
export function createBatchSearch<Item extends object>(
  getText: (record: Item) => string,
): BatchSearch<Item> {
  const cachedWords = new WeakMap<Item, string>();
  return (records, terms, startIndex) => {
    const matches: Item[] = [];
    let nextIndex = startIndex;
    let cost = 0;
    while (nextIndex < records.length && cost < BATCH_COST_LIMIT) {
      const record = records[nextIndex++];
      if (!cachedWords.has(record)) {
        const text = getText(record);
        cachedWords.set(record, getDistinctWords(text));
        cost += text.length * FOLD_COST_FACTOR;
      }
      const words = cachedWords.get(record) ?? '';
      cost += RECORD_COST + words.length * terms.length;
      if (terms.every(term => words.includes(term))) {
        matches.push(record);
      }
    }
    return { matches, nextIndex };
  };
}

/** Returns a short single-line preview of `text` that starts near the first folded `term`, if any. */
export function getExcerpt(text: string, term?: string): string {
  const startIndex = term === undefined ? 0 : findExcerptStart(text, term);
  const endIndex = startIndex + EXCERPT_LENGTH;
  const excerpt = text
    .slice(startIndex, endIndex)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/\s+/g, ' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${
    endIndex < text.length ? '…' : ''
  }`;
}

/** Folding changes character offsets but not the number of words, so the match is located by word. */
function findExcerptStart(text: string, term: string): number {
  const foldedText = foldText(text);
  const matchIndex = Math.max(0, foldedText.indexOf(term));
  const precedingWordCount =
    foldedText.slice(0, matchIndex).split(/\s/).length - 1;
  if (precedingWordCount <= 2 * EXCERPT_LEADING_WORD_COUNT) {
    return 0;
  }
  const skippedWordCount = precedingWordCount - EXCERPT_LEADING_WORD_COUNT;
  return text.split(/\s/, skippedWordCount).join(' ').length + 1;
}
