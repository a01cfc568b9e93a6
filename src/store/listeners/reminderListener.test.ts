import { createState } from '../../../dev/sampleData/builders';
import { SCENARIOS } from '../../../dev/sampleData/scenarios';
import {
  createTestServices,
  launchStore,
  type TestServices,
} from '../../../test/createTestServices';
import type { Profile } from '../../domain/records';
import { SECOND_MS } from '../../domain/time';
import type { AppStore } from '../createAppStore';
import { profileEdited } from '../slices/profile';
import { saveNightCheck } from '../thunks/nightChecks';
import { reportContact } from '../thunks/runs';
import { deleteAllData, saveChange } from '../thunks/storage';

/** 30 nights, and the seven milestones ahead of a five-day run. */
const REMINDER_COUNT = 37;
const TONIGHT_CHECK = {
  nightDate: '2027-01-10',
  keptDistance: true,
  pulls: [],
  note: '',
};

async function launchWithReminders(state = createState()) {
  const services = createTestServices(state);
  const store = await launchStore(services);
  return { services, store, notifier: services.notifier };
}

async function waitForReconcile(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

async function resumeApp({ lifecycle }: TestServices): Promise<void> {
  lifecycle.setState('active');
  await waitForReconcile();
}

async function editProfile(
  store: AppStore,
  changes: Partial<Profile>,
): Promise<void> {
  await store.dispatch(saveChange(profileEdited(changes)));
  await waitForReconcile();
}

/** Returns `operation` with a delay of one second before each call. */
function addDelay<Args extends unknown[]>(
  operation: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  return async (...args) => {
    await new Promise(resolve => setTimeout(resolve, SECOND_MS));
    await operation(...args);
  };
}

describe('scheduling', () => {
  it('schedules the nights and the remaining milestones at launch', async () => {
    const { notifier } = await launchWithReminders();

    expect(notifier.getScheduled()).toHaveLength(REMINDER_COUNT);
  });

  it('moves the nightly reminder to an edited time', async () => {
    const { notifier, store } = await launchWithReminders();

    await editProfile(store, { reminderTime: '22:15' });

    expect(notifier.getScheduled()[0].fireAt).toEqual(
      new Date('2027-01-10T22:15Z'),
    );
  });

  it('restores the earlier time when the edit is rolled back', async () => {
    const { notifier, services, store } = await launchWithReminders();
    services.storage.isWriteFailing = true;

    await editProfile(store, { reminderTime: '22:15' });

    expect(notifier.getScheduled()[0].fireAt).toEqual(
      new Date('2027-01-10T21:00Z'),
    );
  });

  it('cancels everything when both kinds are switched off', async () => {
    const { notifier, store } = await launchWithReminders();

    await editProfile(store, {
      nightlyReminderOn: false,
      milestoneRemindersOn: false,
    });

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('counts the milestones from a reported contact', async () => {
    const { notifier, store } = await launchWithReminders();

    await store.dispatch(
      reportContact({ runId: 'run-0', contactAt: null, note: '' }),
    );
    await waitForReconcile();

    expect(
      notifier.getScheduled().find(({ id }) => id === 'milestone-7')?.fireAt,
    ).toEqual(new Date('2027-01-17T20:00Z'));
  });

  it('cancels the pending reminder of a checked night', async () => {
    const { notifier, store } = await launchWithReminders();

    await store.dispatch(saveNightCheck(TONIGHT_CHECK));
    await waitForReconcile();

    expect(notifier.getScheduled()[0].id).toBe('night-2027-01-11');
  });

  it('removes the delivered reminder of a checked night', async () => {
    const { notifier, store } = await launchWithReminders();
    jest.setSystemTime(new Date('2027-01-10T21:30Z'));
    notifier.deliverDueNotifications(new Date());

    await store.dispatch(saveNightCheck(TONIGHT_CHECK));
    await waitForReconcile();

    expect(notifier.getDelivered()).toEqual([]);
  });

  it('follows the local time after a move from London to New York', async () => {
    setTimeZone('Europe/London');
    const { notifier, services } = await launchWithReminders();
    setTimeZone('America/New_York');
    jest.setSystemTime(new Date('2027-01-11T15:00'));

    await resumeApp(services);

    expect(notifier.getScheduled()[0].fireAt).toEqual(
      new Date('2027-01-12T02:00Z'),
    );
  });

  it('schedules nothing again on a resume without changes', async () => {
    const { notifier, services } = await launchWithReminders();
    const schedule = jest.spyOn(notifier, 'schedule');

    await resumeApp(services);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('leaves the pending reminders alone after a failed read', async () => {
    const { notifier, services, store } = await launchWithReminders();
    store.stopListeners();
    services.storage.isReadFailing = true;

    await launchStore(services);

    expect(notifier.getScheduled()).toHaveLength(REMINDER_COUNT);
  });

  it('uses only fixed text, whatever the user has written', async () => {
    const { notifier } = await launchWithReminders(
      SCENARIOS['day-12'](new Date()),
    );

    const texts = notifier
      .getScheduled()
      .map(({ title, body }) => `${title}: ${body}`);

    expect(new Set(texts)).toEqual(
      new Set([
        "Tonight's check: A quiet minute, whenever you are ready.",
        'A new milestone: There is a note for you.',
      ]),
    );
  });
});

describe('system settings', () => {
  it('cancels everything on return when the permission was revoked', async () => {
    const { notifier, services } = await launchWithReminders();
    notifier.permissionState = 'denied';

    await resumeApp(services);

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('stores the settings on return', async () => {
    const { notifier, services, store } = await launchWithReminders();
    notifier.permissionState = 'denied';
    notifier.exactTimingStatus = 'disabled';

    await resumeApp(services);

    expect(store.getState().notifications).toEqual({
      permission: 'denied',
      exactTimingStatus: 'disabled',
    });
  });

  it('schedules every reminder again when exact timing changes', async () => {
    const { notifier, services } = await launchWithReminders();
    const schedule = jest.spyOn(notifier, 'schedule');
    notifier.exactTimingStatus = 'enabled';

    await resumeApp(services);

    expect(schedule).toHaveBeenCalledTimes(REMINDER_COUNT);
  });
});

describe('notifier failures', () => {
  it('schedules the other reminders when one is rejected', async () => {
    const { notifier, store } = await launchWithReminders();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error());

    await editProfile(store, { reminderTime: '22:15' });

    expect(notifier.getScheduled()[1].fireAt).toEqual(
      new Date('2027-01-11T22:15Z'),
    );
  });

  it.each(['schedule', 'permission'] as const)(
    'repeats a change on return after %s rejected',
    async methodName => {
      const { notifier, services, store } = await launchWithReminders();
      jest.spyOn(notifier, methodName).mockRejectedValueOnce(new Error());
      await editProfile(store, { reminderTime: '22:15' });

      await resumeApp(services);

      expect(notifier.getScheduled()[0].fireAt).toEqual(
        new Date('2027-01-10T22:15Z'),
      );
    },
  );
});

describe('deleting all data', () => {
  it('leaves nothing pending or delivered', async () => {
    const { notifier, store } = await launchWithReminders();
    notifier.deliverDueNotifications(new Date('2027-01-12T22:00Z'));

    await store.dispatch(deleteAllData());
    await waitForReconcile();

    expect(notifier.getScheduled()).toEqual([]);
    expect(notifier.getDelivered()).toEqual([]);
  });

  it('leaves nothing pending when a reconcile is in flight', async () => {
    const { notifier, store } = await launchWithReminders();
    notifier.schedule = addDelay(notifier.schedule);
    await editProfile(store, { reminderTime: '22:15' });

    await store.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('leaves nothing pending when writes are in flight and queued', async () => {
    const { notifier, services, store } = await launchWithReminders();
    services.storage.setMany = addDelay(services.storage.setMany);

    store.dispatch(saveNightCheck(TONIGHT_CHECK));
    store.dispatch(deleteAllData());
    store.dispatch(saveChange(profileEdited({ reminderTime: '22:15' })));
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(notifier.getScheduled()).toEqual([]);
  });

  it('leaves nothing pending or delivered after a failed read', async () => {
    const { notifier, services, store } = await launchWithReminders();
    notifier.deliverDueNotifications(new Date('2027-01-12T22:00Z'));
    store.stopListeners();
    services.storage.isReadFailing = true;
    const relaunchedStore = await launchStore(services);

    await relaunchedStore.dispatch(deleteAllData());
    await waitForReconcile();

    expect(notifier.getScheduled()).toEqual([]);
    expect(notifier.getDelivered()).toEqual([]);
  });
});
