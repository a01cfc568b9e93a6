/** Arabic-Indic and Persian digits. Each block starts at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Reduces a printed or typed `phoneNumber` to ASCII digits and its international "+". */
export function getDialString(phoneNumber: string): string {
  const text = phoneNumber
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16));
  const isInternational = /^\D*\+/.test(text);
  // The "(0)" in "+44 (0)20…" is a trunk prefix, which an international call omits.
  return isInternational
    ? `+${text.replace(/\(0\)|\D/g, '')}`
    : text.replace(/\D/g, '');
}
