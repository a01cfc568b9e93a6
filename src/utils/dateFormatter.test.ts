import { createDateFormatter } from './dateFormatter';

describe('createDateFormatter', () => {
  it.each([
    [true, /^00:05$/],
    [false, /^12:05\sAM$/],
  ])('follows uses24HourClock = %s', (uses24HourClock, expectedTime) => {
    const { formatDateAs } = createDateFormatter('en-US', uses24HourClock);

    expect(formatDateAs('time', '2027-01-10T00:05:00Z')).toMatch(expectedTime);
  });

  it('keeps a local date on its day west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(
      createDateFormatter('en-GB', true).formatDateAs('date', '2027-01-05'),
    ).toBe('5 January');
  });

  it('names the day before a daylight-saving change "Yesterday"', () => {
    setTimeZone('America/New_York');

    expect(
      createDateFormatter('en-GB', true).formatDay(
        '2027-03-14',
        new Date('2027-03-15T09:00'),
      ),
    ).toBe('Yesterday');
  });

  it('uses the Gregorian calendar in a locale that defaults to another', () => {
    expect(
      createDateFormatter('th-TH', true).formatDateAs('month', '2027-01-05'),
    ).toContain('2027');
  });

  it('adds the year to a day of another year', () => {
    expect(
      createDateFormatter('en-GB', true).formatDay('2026-12-20', new Date()),
    ).toBe('20 Dec 2026');
  });
});
