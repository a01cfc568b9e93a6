const BLANK_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Trims `text`. Text of only whitespace and zero-width characters becomes empty. */
export function trimText(text: string): string {
  return BLANK_PATTERN.test(text) ? '' : text.trim();
}

/** Trims each line and drops the blank ones. */
export function trimLines(lines: readonly string[]): string[] {
  return lines.map(trimText).filter(line => line !== '');
}

/** Counts the code points of the trimmed, composed text, so "é" and "🙂" count as one each. */
export function countCharacters(text: string): number {
  return trimText(text).normalize('NFC').replace(SURROGATE_PAIR_PATTERN, '_')
    .length;
}
