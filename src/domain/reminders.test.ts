import { createNightChecks } from '../../test/createNightChecks';
import {
  getNightlyReminderTimes,
  getReminders,
  type Reminder,
} from './reminders';

type ReminderInputs = Parameters<typeof getReminders>[0];

const NOW = new Date('2027-01-10T20:00Z');
const PROFILE = {
  reminderTime: '21:00',
  nightlyReminderOn: true,
  milestoneRemindersOn: true,
};

function getRemindersFor(
  routeName: Reminder['route']['name'],
  inputs: Partial<ReminderInputs> = {},
): Reminder[] {
  const defaults = {
    profile: PROFILE,
    startAt: '2027-01-05T20:00:00.000Z',
    nightChecks: {},
  };
  return getReminders({ ...defaults, ...inputs }, NOW).filter(
    ({ route }) => route.name === routeName,
  );
}

describe('getNightlyReminderTimes', () => {
  it('returns 30 times', () => {
    expect(getNightlyReminderTimes('21:00', NOW)).toHaveLength(30);
  });

  it('starts tomorrow when reminderTime is now', () => {
    const [firstTime] = getNightlyReminderTimes('20:00', NOW);

    expect(firstTime).toEqual(new Date('2027-01-11T20:00Z'));
  });

  it('keeps the local time across the end of daylight saving in New York', () => {
    setTimeZone('America/New_York');

    const times = getNightlyReminderTimes(
      '21:00',
      new Date('2027-11-06T15:00'),
    );

    expect(times.slice(0, 2)).toEqual([
      new Date('2027-11-07T01:00Z'),
      new Date('2027-11-08T02:00Z'),
    ]);
  });

  it('moves a time that daylight saving skips by an hour, on that day only', () => {
    setTimeZone('America/New_York');

    const times = getNightlyReminderTimes(
      '02:30',
      new Date('2027-03-13T15:00'),
    );

    expect(times.slice(0, 2)).toEqual([
      new Date('2027-03-14T03:30'),
      new Date('2027-03-15T02:30'),
    ]);
  });
});

describe('getReminders', () => {
  it('omits a night that is checked', () => {
    const [firstReminder] = getRemindersFor('NightCheck', {
      nightChecks: createNightChecks(['2027-01-10']),
    });

    expect(firstReminder.fireAt).toEqual(new Date('2027-01-11T21:00Z'));
  });

  it('assigns a reminder after midnight to the night before', () => {
    const [firstReminder] = getRemindersFor('NightCheck', {
      profile: { ...PROFILE, reminderTime: '00:30' },
      nightChecks: createNightChecks(['2027-01-10']),
    });

    expect(firstReminder.fireAt).toEqual(new Date('2027-01-12T00:30Z'));
  });

  it('starts the nightly reminders at a start more than 30 days ahead', () => {
    const [firstReminder] = getRemindersFor('NightCheck', {
      startAt: '2027-03-01T09:00:00.000Z',
    });

    expect(firstReminder.fireAt).toEqual(new Date('2027-03-01T21:00Z'));
  });

  it('includes only the milestones after now', () => {
    const reminders = getRemindersFor('Milestone', {
      startAt: '2026-10-12T20:00:00.000Z',
    });

    expect(reminders.map(({ route }) => route)).toEqual([
      { name: 'Milestone', days: 180 },
      { name: 'Milestone', days: 365 },
    ]);
  });

  it.each([
    ['NightCheck', 'nightlyReminderOn'],
    ['Milestone', 'milestoneRemindersOn'],
  ] as const)('has no %s reminder when %s is false', (routeName, setting) => {
    const profile = { ...PROFILE, [setting]: false };

    expect(getRemindersFor(routeName, { profile })).toEqual([]);
  });
});
