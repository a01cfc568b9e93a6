import { getMilestoneTime, MILESTONE_DAYS } from './milestones';
import { addDays, getNightDate } from './nightChecks';
import type {
  Collection,
  IsoTimestamp,
  LocalDate,
  NightCheck,
  Profile,
} from './records';
import { getLocalDate, setTimeOfDay } from './time';

/** The screen that a reminder opens. */
export type ReminderRoute =
  | { name: 'NightCheck' }
  | { name: 'Milestone'; days: number };

export interface Reminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  route: ReminderRoute;
}

interface ReminderInputs {
  profile: Pick<
    Profile,
    'reminderTime' | 'nightlyReminderOn' | 'milestoneRemindersOn'
  >;
  /** The start of the current run. */
  startAt: IsoTimestamp;
  nightChecks: Collection<NightCheck>;
}

/** With the nine milestones, this stays under Android's limit of 50 pending notifications. */
const NIGHTLY_REMINDER_COUNT = 30;

// Other people can read a lock screen, so the text is fixed and says nothing of the app's purpose.
const NIGHTLY_TEXT = {
  title: "Tonight's check",
  body: 'A quiet minute, whenever you are ready.',
};
const MILESTONE_TEXT = {
  title: 'A new milestone',
  body: 'There is a note for you.',
};

export function getNightlyReminderId(nightDate: LocalDate): string {
  return `night-${nightDate}`;
}

/** Returns the next occurrences of the local `reminderTime` ("HH:mm") after `now`, one per calendar day. */
export function getNightlyReminderTimes(
  reminderTime: string,
  now: Date,
): Date[] {
  const today = getLocalDate(now);
  const firstDate =
    setTimeOfDay(today, reminderTime) > now ? today : addDays(today, 1);
  return Array.from({ length: NIGHTLY_REMINDER_COUNT }, (_, dayOffset) =>
    setTimeOfDay(addDays(firstDate, dayOffset), reminderTime),
  );
}

function getNightlyReminders(
  { profile, startAt, nightChecks }: ReminderInputs,
  now: Date,
): Reminder[] {
  const earliestTime = new Date(Math.max(now.getTime(), Date.parse(startAt)));
  return getNightlyReminderTimes(profile.reminderTime, earliestTime)
    .map(fireAt => ({ fireAt, nightDate: getNightDate(fireAt) }))
    .filter(({ nightDate }) => !(nightDate in nightChecks))
    .map(({ fireAt, nightDate }) => ({
      id: getNightlyReminderId(nightDate),
      fireAt,
      ...NIGHTLY_TEXT,
      route: { name: 'NightCheck' },
    }));
}

function getMilestoneReminders(startAt: IsoTimestamp, now: Date): Reminder[] {
  return MILESTONE_DAYS.map<Reminder>(days => ({
    id: `milestone-${days}`,
    fireAt: getMilestoneTime(startAt, days),
    ...MILESTONE_TEXT,
    route: { name: 'Milestone', days },
  })).filter(({ fireAt }) => fireAt > now);
}

/** Returns every reminder that should be pending at `now`. */
export function getReminders(inputs: ReminderInputs, now: Date): Reminder[] {
  const { profile, startAt } = inputs;
  return [
    ...(profile.nightlyReminderOn ? getNightlyReminders(inputs, now) : []),
    ...(profile.milestoneRemindersOn
      ? getMilestoneReminders(startAt, now)
      : []),
  ];
}
