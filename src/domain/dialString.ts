/** Reduces `phoneNumber`, whose digits are ASCII, to those digits and its international "+". */
export function getDialString(phoneNumber: string): string {
  const isInternational = /^\D*\+/.test(phoneNumber);
  // The "(0)" in "+44 (0)20…" is a trunk prefix, which an international call omits.
  return isInternational
    ? `+${phoneNumber.replace(/\(0\)|\D/g, '')}`
    : phoneNumber.replace(/\D/g, '');
}
