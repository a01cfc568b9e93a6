import { getGoalDays, getGoalValues, parseGoalDays } from './goal';

describe('parseGoalDays', () => {
  it.each([
    '45',
    ' 45 ',
    '045',
    '45 days',
    '45\u00a0Days',
    '４５',
    '٤٥',
    '۴۵',
    '४५',
  ])('reads "%s" as 45', text => {
    expect(parseGoalDays(text)).toBe(45);
  });

  it.each(['1,000', '1.000', '1 000', '1\u202f000'])(
    'reads "%s" as 1000',
    text => {
      expect(parseGoalDays(text)).toBe(1000);
    },
  );

  it.each([1, 3650])('accepts the boundary %i', days => {
    expect(parseGoalDays(String(days))).toBe(days);
  });

  it.each([
    '',
    '0',
    '3651',
    '-5',
    '1.5',
    '1e2',
    '0x10',
    '3 weeks',
    'ten',
    '0.030',
    '4²',
  ])('rejects "%s"', text => {
    expect(parseGoalDays(text)).toBeUndefined();
  });
});

describe('getGoalValues', () => {
  it.each([null, 30, 45])(
    'round-trips the goal %s through getGoalDays',
    goalDays => {
      expect(getGoalDays(getGoalValues(goalDays))).toBe(goalDays);
    },
  );
});
