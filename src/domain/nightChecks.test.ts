import {
  getBestStreak,
  getCurrentStreak,
  getNightDate,
  isMorning,
} from './nightChecks';

describe('getNightDate', () => {
  it.each([
    ['2027-01-10T12:00:00', '2027-01-10'],
    ['2027-01-11T00:20:00', '2027-01-10'],
    ['2027-01-11T11:59:59.999', '2027-01-10'],
    ['2027-01-11T12:00:00', '2027-01-11'],
    ['2027-01-01T03:00:00', '2026-12-31'],
  ])('returns for local %s the night of %s', (localTime, nightDate) => {
    setTimeZone('Pacific/Auckland');

    expect(getNightDate(new Date(localTime))).toBe(nightDate);
  });

  it.each([
    ['2027-03-14T12:00', '2027-03-14'],
    ['2027-11-07T11:30', '2027-11-06'],
  ])(
    'changes at local noon on the daylight-saving day of %s',
    (localTime, nightDate) => {
      setTimeZone('America/New_York');

      expect(getNightDate(new Date(localTime))).toBe(nightDate);
    },
  );
});

describe('isMorning', () => {
  it.each([
    ['04:59', false],
    ['05:00', true],
    ['11:59', true],
    ['12:00', false],
  ])('returns at %s %s', (timeOfDay, expected) => {
    expect(isMorning(new Date(`2027-01-11T${timeOfDay}`))).toBe(expected);
  });
});

describe('getCurrentStreak', () => {
  const nightDates = ['2027-01-07', '2027-01-08', '2027-01-09'];

  it('counts across the start of daylight saving in London', () => {
    setTimeZone('Europe/London');

    const streak = getCurrentStreak(
      ['2027-03-27', '2027-03-28', '2027-03-29'],
      new Date('2027-03-29T22:00'),
    );

    expect(streak).toBe(3);
  });

  it('holds after midnight while the unchecked night is open', () => {
    setTimeZone('Asia/Kolkata');

    expect(getCurrentStreak(nightDates, new Date('2027-01-11T00:30'))).toBe(3);
  });

  it('is 0 once the unchecked night has closed', () => {
    setTimeZone('Asia/Kolkata');

    expect(getCurrentStreak(nightDates, new Date('2027-01-11T12:00'))).toBe(0);
  });

  it('stops at a gap', () => {
    const streak = getCurrentStreak(
      ['2027-01-05', ...nightDates],
      new Date('2027-01-09T22:00'),
    );

    expect(streak).toBe(3);
  });

  it('ignores dates after the open night', () => {
    expect(getCurrentStreak(nightDates, new Date('2027-01-08T22:00'))).toBe(2);
  });
});

describe('getBestStreak', () => {
  it('is 0 without checks', () => {
    expect(getBestStreak([])).toBe(0);
  });

  it('finds the longest sequence in unsorted dates', () => {
    const bestStreak = getBestStreak([
      '2027-01-05',
      '2027-01-01',
      '2026-12-30',
      '2027-01-04',
      '2026-12-31',
    ]);

    expect(bestStreak).toBe(3);
  });
});
