import { getDialString } from './dialString';
import { findPhoneNumbers } from './phoneNumbers';

function findDialStrings(text: string): string[] {
  return findPhoneNumbers(text).map(getDialString);
}

describe('findPhoneNumbers', () => {
  it('keeps the grouping that the user typed', () => {
    expect(findPhoneNumbers('Mom (202) 555-0100, at work')).toEqual([
      '(202) 555-0100',
    ]);
  });

  it.each([
    ['My sister, 555-0100', '5550100'],
    ['Mom2025550100', '2025550100'],
    ['Dad: 202.555.0100.', '2025550100'],
    ['Aunt - 202 - 555 - 0100', '2025550100'],
    ['Aunt (202)555-0100', '2025550100'],
    ['Aunt (202-555-0100)', '2025550100'],
    ['+1 (202) 555-0100 (work)', '+12025550100'],
    ['Mum 07700 900123', '07700900123'],
    ['Mum +44 (0)20 7946 0958', '+442079460958'],
    ['Mum (+44) 7700 900123', '+447700900123'],
    ['Mum 020-7946 0958', '02079460958'],
    ['Work (02) 5550 1234', '0255501234'],
    ['Zoé 06.39.98.12.34', '0639981234'],
    ['Oma 030/23125000', '03023125000'],
    ['Helpline 13 11 14', '131114'],
    ['Hotline 1-800-555-HELP', '18005554357'],
    ['Police 999', '999'],
    ['000', '000'],
  ])('finds the number in "%s"', (text, expected) => {
    expect(findDialStrings(text)).toEqual([expected]);
  });

  it.each([
    [
      'directional marks from a contacts app',
      '\u202d202\u00a0555\u20110100\u202c',
    ],
    ['en dashes', '202–555–0100'],
    ['repeated spaces', '  202   555  0100 '],
    ['emoji', '❤️202 555 0100📞'],
    ['full-width digits', '２０２－５５５－０１００'],
    ['Arabic-Indic digits', 'أختي ٢٠٢٥٥٥٠١٠٠'],
    ['Persian digits', '۲۰۲۵۵۵۰۱۰۰'],
    ['Devanagari digits', '२०२५५५०१००'],
  ])('reads a number with %s', (_description, text) => {
    expect(findDialStrings(text)).toEqual(['2025550100']);
  });

  it.each([
    '202-555-0100 ext. 12',
    '202-555-0100 x12',
    '202-555-0100 12 King Street',
    '202 555 0100 24/7',
    '202 555 0100 9am-5pm',
    '202 555 0100 9-5pm',
    '202 555 0100 (9-5)',
    '202 555 0100 2nd floor',
    'after 17:30 202 555 0100',
  ])('excludes the other digits in "%s"', text => {
    expect(findDialStrings(text)).toEqual(['2025550100']);
  });

  it.each([' or ', ', ', ' / ', '/', ' '])(
    'finds two numbers separated by "%s"',
    separator => {
      expect(findDialStrings(`202-555-0100${separator}202-555-0199`)).toEqual([
        '2025550100',
        '2025550199',
      ]);
    },
  );

  it('returns a repeated number once', () => {
    expect(findPhoneNumbers('555-0100, or text 555-0100')).toEqual([
      '555-0100',
    ]);
  });

  it.each([
    'My sister',
    'Neighbor at number 112',
    '911 King Street',
    '1600 Main Street, 90210-1234',
    'Away until 2027-01-10',
    'Away until 10/01/2027',
    'Away until 10.01.2027',
    'Door code 4821',
    'Card 4000 0000 0000 0002',
  ])('finds no number in "%s"', text => {
    expect(findPhoneNumbers(text)).toEqual([]);
  });
});
