import { getNightDate } from '../../domain/nightChecks';
import {
  getNightlyReminderId,
  getReminders,
  type Reminder,
} from '../../domain/reminders';
import { dataDeleted } from '../events';
import type { RootState } from '../rootReducer';
import { selectCurrentRun } from '../selectors/runs';
import { notificationSettingsRead } from '../slices/notifications';
import type { StartListener } from '../types';

const INPUT_SLICE_NAMES = [
  'nightChecks',
  'notifications',
  'profile',
  'runs',
] as const;

function selectReminders(state: RootState, now: Date): Reminder[] {
  const { profile, nightChecks, notifications } = state;
  const run = selectCurrentRun(state);
  return profile && run && notifications.permission === 'granted'
    ? getReminders({ profile, startAt: run.startAt, nightChecks }, now)
    : [];
}

/** Returns a function that runs `task` after any run in progress. Calls made while a run waits share that run. */
function createSerialRunner(task: () => Promise<void>): () => void {
  let queueTail: Promise<unknown> = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      queueTail = queueTail
        .then(() => {
          isQueued = false;
          return task();
        })
        // The next change or return to the foreground repeats a failed run.
        .catch(() => undefined);
    }
  };
}

/** Keeps the notifier's pending notifications equal to getReminders, and its settings in the store. */
export const startReminderListener: StartListener = ({
  dispatch,
  getState,
  services: { clock, lifecycle, notifier },
  startListening,
}) => {
  // The timing with which this process scheduled each id. It starts empty, so a launch schedules
  // everything again; Android drops an app's alarms on a force stop but still lists their ids.
  const timingKeys = new Map<string, string>();
  // Without a profile, any notification is left from deleted data.
  let isCancelAllRequired = getState().profile === null;

  async function cancelObsoleteReminders(
    reminders: Reminder[],
    pendingIds: string[],
  ): Promise<void> {
    const obsoleteIds = new Set(pendingIds);
    reminders.forEach(({ id }) => obsoleteIds.delete(id));
    const openDate = getNightDate(clock.now());
    // This one may be delivered already, and so missing from pendingIds.
    if (openDate in getState().nightChecks) {
      obsoleteIds.add(getNightlyReminderId(openDate));
    }
    await Promise.allSettled([...obsoleteIds].map(id => notifier.cancel(id)));
  }

  async function scheduleChangedReminders(
    reminders: Reminder[],
    pendingIds: string[],
  ): Promise<void> {
    const { exactTimingStatus } = getState().notifications;
    await Promise.allSettled(
      reminders.map(async ({ id, fireAt, title, body, route }) => {
        const timingKey = `${fireAt.getTime()}/${exactTimingStatus}`;
        if (!pendingIds.includes(id) || timingKeys.get(id) !== timingKey) {
          await notifier.schedule(id, fireAt, title, body, route);
          timingKeys.set(id, timingKey);
        }
      }),
    );
  }

  async function reconcileReminders(): Promise<void> {
    if (isCancelAllRequired) {
      await notifier.cancelAll();
      isCancelAllRequired = false;
    }
    const [permission, exactTimingStatus, pendingIds] = await Promise.all([
      notifier.permission(),
      notifier.getExactTimingStatus(),
      notifier.getScheduledIds(),
    ]);
    dispatch(notificationSettingsRead({ permission, exactTimingStatus }));
    const reminders = selectReminders(getState(), clock.now());
    await cancelObsoleteReminders(reminders, pendingIds);
    await scheduleChangedReminders(reminders, pendingIds);
  }

  const requestReconcile = createSerialRunner(reconcileReminders);
  const stopListening = startListening({
    predicate: (action, state, previousState) =>
      dataDeleted.match(action) ||
      INPUT_SLICE_NAMES.some(name => state[name] !== previousState[name]),
    effect(action) {
      isCancelAllRequired ||= dataDeleted.match(action);
      requestReconcile();
    },
  });
  const unsubscribeLifecycle = lifecycle.subscribe(state => {
    if (state === 'active') {
      requestReconcile();
    }
  });
  requestReconcile();

  return () => {
    stopListening();
    unsubscribeLifecycle();
  };
};
