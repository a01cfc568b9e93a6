import { getMilestoneTime } from './milestones';
import {
  createRun,
  getElapsedTime,
  getRunStatus,
  resolveContactTime,
} from './runs';

describe('getElapsedTime', () => {
  it('counts one minute, not one day, across midnight', () => {
    const elapsed = getElapsedTime(
      '2027-01-10T23:59:00.000Z',
      new Date('2027-01-11T00:00:00Z'),
    );

    expect(elapsed).toEqual({ days: 0, hours: 0, minutes: 1, seconds: 0 });
  });

  it('counts 23 hours from noon to noon when daylight saving starts', () => {
    setTimeZone('America/New_York');

    const elapsed = getElapsedTime(
      new Date('2027-03-13T12:00').toISOString(),
      new Date('2027-03-14T12:00'),
    );

    expect(elapsed).toMatchObject({ days: 0, hours: 23 });
  });

  it('is zero when the clock is before the start', () => {
    const elapsed = getElapsedTime(
      '2027-01-10T12:00:00.000Z',
      new Date('2027-01-09T12:00:00Z'),
    );

    expect(elapsed).toEqual({ days: 0, hours: 0, minutes: 0, seconds: 0 });
  });
});

describe('getMilestoneTime', () => {
  it('puts the first day an hour later by the clock when daylight saving starts', () => {
    setTimeZone('America/New_York');

    expect(
      getMilestoneTime(new Date('2027-03-13T12:00').toISOString(), 1),
    ).toEqual(new Date('2027-03-14T13:00'));
  });
});

describe('getRunStatus', () => {
  const run = createRun(
    { id: 'run', index: 0, startAt: '2027-01-12T12:00:00.000Z' },
    new Date(0),
  );

  it.each([
    ['2027-01-12T11:59:59.999Z', 'upcoming'],
    ['2027-01-12T12:00:00.000Z', 'active'],
  ])('at %s is %s', (now, expectedStatus) => {
    expect(getRunStatus(run, new Date(now))).toBe(expectedStatus);
  });
});

describe('resolveContactTime', () => {
  const startAt = '2027-01-10T12:00:40.000Z';
  const now = new Date('2027-01-10T13:00:00Z');

  it('accepts the minute of the start as the start', () => {
    expect(
      resolveContactTime(new Date('2027-01-10T12:00:00Z'), startAt, now),
    ).toBe(startAt);
  });

  it('accepts the current time', () => {
    expect(resolveContactTime(now, startAt, now)).toBe(now.toISOString());
  });

  it.each(['2027-01-10T11:59:59Z', '2027-01-10T13:00:01Z'])(
    'rejects %s',
    pickedAt => {
      expect(resolveContactTime(new Date(pickedAt), startAt, now)).toBeNull();
    },
  );

  it('rejects any time before the run has started', () => {
    const earlierNow = new Date('2027-01-10T12:00:10Z');

    expect(resolveContactTime(earlierNow, startAt, earlierNow)).toBeNull();
  });
});
