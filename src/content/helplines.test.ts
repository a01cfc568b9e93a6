import {
  getCountryHelplines,
  getHelplineCountry,
  HELPLINE_COUNTRIES,
} from './helplines';

describe('getHelplineCountry', () => {
  it.each([
    ['US', 'US'],
    ['GB', 'UK'],
    ['CA', 'CA'],
    ['AU', 'AU'],
    ['DE', 'OTHER'],
    ['', 'OTHER'],
  ])('maps the region "%s" to %s', (regionCode, expected) => {
    expect(getHelplineCountry(regionCode)).toBe(expected);
  });
});

describe('getCountryHelplines', () => {
  it('gives every helpline an audience, hours and a cost', () => {
    const incompleteHelplines = HELPLINE_COUNTRIES.flatMap(
      ({ value }) => getCountryHelplines(value).helplines,
    ).filter(({ audience, hours, cost }) => !audience || !hours || !cost);

    expect(incompleteHelplines).toEqual([]);
  });

  it.each([
    ['CA', ['https://sheltersafe.ca/']],
    ['OTHER', ['https://findahelpline.com/', 'https://nomoredirectory.org/']],
  ] as const)('lists the directories of %s', (country, expectedUrls) => {
    expect(
      getCountryHelplines(country).directories.map(({ url }) => url),
    ).toEqual(expectedUrls);
  });
});
