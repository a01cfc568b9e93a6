/** Formats an integer with comma separators: 3650 becomes "3,650". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getNounForm(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** Formats `count` with the matching noun form: "1 day", "12 days". */
export function formatCount(
  count: number,
  singular: string,
  plural?: string,
): string {
  return `${formatInteger(count)} ${getNounForm(count, singular, plural)}`;
}
