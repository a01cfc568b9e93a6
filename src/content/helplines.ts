import content from './helplines.json';

export type HelplineCountry = 'US' | 'UK' | 'CA' | 'AU' | 'OTHER';

export interface Helpline {
  country: string;
  name: string;
  audience: string;
  /** The number as its operator prints it; null for a text-only line. */
  dial: string | null;
  text: { number: string; keyword: string | null } | null;
  hours: string;
  cost: string;
}

export interface HelplineDirectory {
  country: string;
  name: string;
  url: string;
  audience: string;
}

export interface CountryHelplines {
  /** Undefined for "OTHER". */
  emergencyNumber: string | undefined;
  helplines: Helpline[];
  directories: HelplineDirectory[];
}

export const HELPLINE_COUNTRIES: readonly {
  value: HelplineCountry;
  label: string;
  regionCode?: string;
}[] = [
  { value: 'US', label: 'US', regionCode: 'US' },
  { value: 'UK', label: 'UK', regionCode: 'GB' },
  { value: 'CA', label: 'Canada', regionCode: 'CA' },
  { value: 'AU', label: 'Australia', regionCode: 'AU' },
  { value: 'OTHER', label: 'Other' },
];

const EMERGENCY_NUMBERS: Partial<Record<HelplineCountry, string>> =
  content.emergencyNumbers;

/** Maps an ISO 3166-1 alpha-2 `regionCode` to the country whose helplines apply. */
export function getHelplineCountry(regionCode: string): HelplineCountry {
  return (
    HELPLINE_COUNTRIES.find(country => country.regionCode === regionCode)
      ?.value ?? 'OTHER'
  );
}

export function getCountryHelplines(
  country: HelplineCountry,
): CountryHelplines {
  return {
    emergencyNumber: EMERGENCY_NUMBERS[country],
    helplines: content.helplines.filter(entry => entry.country === country),
    directories: content.directories.filter(entry => entry.country === country),
  };
}
