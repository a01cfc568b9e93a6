import { addMonths, getCalendarWeeks } from './calendarMonth';

describe('getCalendarWeeks', () => {
  it.each([
    ['US', '2026-12-27'],
    ['GB', '2026-12-28'],
  ])('starts January 2027 in region %s on %s', (regionCode, firstDate) => {
    setTimeZone('America/Los_Angeles');

    expect(getCalendarWeeks('2027-01', regionCode)[0][0]).toBe(firstDate);
  });

  it.each([
    ['2027-02', 4],
    ['2027-01', 5],
    ['2027-05', 6],
  ])('covers %s with %i weeks', (month, weekCount) => {
    expect(getCalendarWeeks(month, 'GB')).toHaveLength(weekCount);
  });
});

describe('addMonths', () => {
  it('crosses the start of a year west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});
