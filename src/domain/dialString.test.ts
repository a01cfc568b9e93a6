import { getDialString } from './dialString';

describe('getDialString', () => {
  it.each([
    ['keeps leading zeros', '000', '000'],
    ['removes spaces and punctuation', ' (555) 010-0199 ', '5550100199'],
    ['keeps an international plus', '(+1) 555 010 0199', '+15550100199'],
    [
      'omits the trunk prefix after a country code',
      '+44 (0)20 7946 0000',
      '+442079460000',
    ],
  ])('%s', (_title, phoneNumber, expected) => {
    expect(getDialString(phoneNumber)).toBe(expected);
  });
});
