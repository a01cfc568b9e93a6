import { getDialString } from './dialString';
import { convertToAsciiDigits } from './digits';

const MIN_DIGIT_COUNT = 6;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

/** A number copied from a contacts app carries directional marks. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;

/** A North American toll-free number that may contain letters: "1-800-799-SAFE". */
const VANITY_PATTERN = /\b(?:1[- ])?8\d\d[- ][\dA-Z]{3}-[\dA-Z]{4}\b/gi;
const KEYPAD_DIGITS = '22233344455566677778889999';

/** Dates and ZIP+4 codes, which have as many digits as a phone number. */
const DATE_OR_ZIP_PATTERN =
  /(^|[^\d.-])(?:\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:19|20)\d\d|[1-9]\d{4}-\d{4})(?![.-]?\d)/g;
/** "9-5pm", "17:30", "2nd" and "24/7", whose digits must not join a number beside them. */
const TIME_OR_ORDINAL_PATTERN =
  /(^|[^\d.])(?:(?:\d\d?-)?\d\d?(?::\d\d| ?[ap]m\b|(?:st|nd|rd|th)\b)|24\/7)/gi;
/** "555-0100" ends a North American number, so digits after a space are something else. */
const NORTH_AMERICAN_END_PATTERN = /\b([2-9]\d\d[-.]\d{4}) /g;
/** Digit groups joined by a space, a dash or a dot, with area codes in parentheses or before a slash. */
const CANDIDATE_PATTERN =
  /(?:\+ ?)?(?:\b0\d{1,4} ?\/ ?)?(?:(?:\(\+?\d{1,5}\)|\d)(?: ?- ?|[ .])?)*\d/g;

/** Three digits are usually a house number, so these count only alone or beside a service's name. */
const SERVICE_NUMBER_PATTERN = /^(?:000|101|111|112|911|988|999)$/;
const SERVICE_CONTEXT_PATTERN =
  /^\d+$|\b(?:police|emergency|ambulance|crisis|lifeline|call|dial)\b/i;

function convertLetters(vanityNumber: string): string {
  return vanityNumber.replace(
    /[A-Z]/gi,
    letter => KEYPAD_DIGITS[letter.toUpperCase().charCodeAt(0) - 65],
  );
}

function normalizeText(text: string): string {
  return convertToAsciiDigits(text)
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the distinct phone numbers in one line of free `text`, in order, grouped as typed and in ASCII. */
export function findPhoneNumbers(text: string): string[] {
  const normalizedText = normalizeText(text);
  const candidates: string[] =
    normalizedText
      .replace(VANITY_PATTERN, convertLetters)
      .replace(DATE_OR_ZIP_PATTERN, '$1,')
      .replace(TIME_OR_ORDINAL_PATTERN, '$1,')
      .replace(NORTH_AMERICAN_END_PATTERN, '$1,')
      .match(CANDIDATE_PATTERN) ?? [];

  return [...new Set(candidates)].filter(candidate => {
    const digitCount = getDialString(candidate).replace('+', '').length;
    return SERVICE_NUMBER_PATTERN.test(candidate)
      ? SERVICE_CONTEXT_PATTERN.test(normalizedText)
      : digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
  });
}
