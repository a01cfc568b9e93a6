import {
  decodeRow,
  encodeRow,
  FORMAT_VERSION,
  type Migration,
} from './rowFormat';

describe('decodeRow', () => {
  const migrations: Migration[] = [
    value => `${value} v2`,
    value => `${value} v3`,
  ];

  it('returns the value that encodeRow stored', () => {
    expect(
      decodeRow(encodeRow({ body: '“café” 🙂' }), 'journalEntries'),
    ).toEqual({ body: '“café” 🙂' });
  });

  it.each([
    [1, 'value v2 v3'],
    [2, 'value v3'],
    [3, 'value'],
  ])(
    'applies only the migrations after version %i',
    (version, expectedValue) => {
      expect(
        decodeRow(
          JSON.stringify({ version, value: 'value' }),
          'profile',
          migrations,
        ),
      ).toBe(expectedValue);
    },
  );

  it.each([
    JSON.stringify({ version: FORMAT_VERSION + 1, value: {} }),
    '{"version":1',
    '{"version":1}',
    '{}',
    'null',
  ])('throws for %s', row => {
    expect(() => decodeRow(row, 'profile')).toThrow();
  });
});
