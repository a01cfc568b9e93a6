/** The code point of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

/** The ASCII digit for each digit that another script's number pad types. */
export const ASCII_DIGITS: Record<string, string> = Object.fromEntries(
  ZERO_CODE_POINTS.flatMap(zero =>
    [...'0123456789'].map((digit, offset) => [
      String.fromCharCode(zero + offset),
      digit,
    ]),
  ),
);

export function convertToAsciiDigits(text: string): string {
  return [...text]
    .map(character => ASCII_DIGITS[character] ?? character)
    .join('');
}
