import {
  canAddRecord,
  canOpenSession,
  canUseTheme,
  canViewHistoryItem,
} from './freeLimits';

describe.each([
  ['journalEntries', 5],
  ['incidentEntries', 5],
  ['triggers', 5],
  ['pretendMessages', 20],
] as const)('canAddRecord for %s', (collection, limit) => {
  it('allows the last free record', () => {
    expect(canAddRecord(collection, limit - 1, false)).toBe(true);
  });

  it('refuses a free user at the limit', () => {
    expect(canAddRecord(collection, limit, false)).toBe(false);
  });

  it('refuses a former subscriber over the limit', () => {
    expect(canAddRecord(collection, limit + 1, false)).toBe(false);
  });

  it('allows a subscriber at the limit', () => {
    expect(canAddRecord(collection, limit, true)).toBe(true);
  });
});

describe('canOpenSession', () => {
  it.each([
    { sessionId: 3, isCompleted: false, isPro: false, expected: true },
    { sessionId: 4, isCompleted: false, isPro: false, expected: false },
    { sessionId: 4, isCompleted: true, isPro: false, expected: true },
    { sessionId: 4, isCompleted: false, isPro: true, expected: true },
  ])(
    'is $expected for session $sessionId with isCompleted $isCompleted and isPro $isPro',
    ({ sessionId, isCompleted, isPro, expected }) => {
      expect(canOpenSession(sessionId, isCompleted, isPro)).toBe(expected);
    },
  );
});

describe('canViewHistoryItem', () => {
  const now = new Date('2027-01-31T12:00:00Z');

  it.each([
    { occurredAt: '2027-01-01T12:00:00Z', isPro: false, expected: true },
    { occurredAt: '2027-01-01T11:59:59Z', isPro: false, expected: false },
    { occurredAt: '2027-01-01T11:59:59Z', isPro: true, expected: true },
  ])(
    'is $expected for $occurredAt with isPro $isPro',
    ({ occurredAt, isPro, expected }) => {
      expect(canViewHistoryItem(new Date(occurredAt), now, isPro)).toBe(
        expected,
      );
    },
  );
});

describe('canUseTheme', () => {
  it.each(['daybreak', 'midnight', 'sea-glass', 'deep-sea'])(
    'allows %s without Pro',
    themeId => {
      expect(canUseTheme(themeId, false)).toBe(true);
    },
  );

  it.each([true, false])('follows isPro %s for another theme', isPro => {
    expect(canUseTheme('peony', isPro)).toBe(isPro);
  });
});
