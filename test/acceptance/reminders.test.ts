import { act, screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import { getMilestone } from '../../src/content/milestones';
import type { Profile } from '../../src/domain/records';
import type { NotificationPermission } from '../../src/services/Notifier';
import {
  createLockedServices,
  enterPasscode,
  isLockScreenShown,
  renderLockedApp,
} from '../appLock';
import { createTestServices, type TestServices } from '../createTestServices';
import {
  advanceTime,
  jumpToTime,
  launchApp,
  press,
  relaunchApp,
  renderApp,
  setLifecycleState,
} from '../renderApp';

const TONIGHT_ID = 'night-2027-01-10';
const QUESTION = 'Did you keep your distance?';
const BANNER_TEXT = 'Reminders are off for Morrow';

async function pressNotification(
  { notifier }: TestServices,
  id: string,
): Promise<void> {
  act(() => notifier.fire(id));
  await advanceTime(0);
}

async function launchWithPermission(
  permission: NotificationPermission,
  profile?: Partial<Profile>,
): Promise<TestServices> {
  const services = createTestServices(createState({ profile }));
  services.notifier.permissionState = permission;
  await launchApp(services);
  return services;
}

describe('pressing a reminder', () => {
  it("opens Tonight's check from the notification that appears at 21:00", async () => {
    const services = await renderApp(createState());
    await jumpToTime('2027-01-10T21:00');
    services.notifier.deliverDueNotifications(new Date());
    const [notification] = services.notifier.getDelivered();

    await pressNotification(services, notification.id);

    expect(notification).toMatchObject({
      title: "Tonight's check",
      fireAt: new Date('2027-01-10T21:00'),
    });
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('saves for the night before when pressed in the background after midnight', async () => {
    setTimeZone('Europe/Berlin');
    jest.setSystemTime(new Date('2027-01-10T18:00'));
    const services = await renderApp(createState());
    await setLifecycleState(services, 'background');
    jest.setSystemTime(new Date('2027-01-11T00:20'));

    await pressNotification(services, TONIGHT_ID);
    await setLifecycleState(services, 'active');
    await press('Yes', 'radio');
    await press('Save');

    const { nightChecks } = await services.readStoredState();
    expect(Object.keys(nightChecks)).toEqual(['2027-01-10']);
  });

  it('opens the check from a cold start', async () => {
    const services = await renderApp(createState());
    screen.unmount();

    services.notifier.fire(TONIGHT_ID);
    await launchApp(services);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('does not open the check again at the next launch', async () => {
    const services = await renderApp(createState());
    await pressNotification(services, TONIGHT_ID);

    await relaunchApp(services);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it("opens a milestone's note", async () => {
    const services = await renderApp(createState());
    await press('Progress', 'tab');
    await jumpToTime('2027-01-12T20:00');

    await pressNotification(services, 'milestone-7');

    expect(screen.getByText(getMilestone(7).note)).toBeOnTheScreen();
  });

  it('opens nothing behind the lock', async () => {
    const services = await renderLockedApp();

    await pressNotification(services, TONIGHT_ID);

    expect(
      screen.queryByText(QUESTION, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('opens the check once the app is unlocked', async () => {
    const services = await renderLockedApp();
    await pressNotification(services, TONIGHT_ID);

    await enterPasscode();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('opens the check once a failed read is repeated with success', async () => {
    const services = await renderApp(createState());
    services.storage.isReadFailing = true;
    await relaunchApp(services);
    await pressNotification(services, TONIGHT_ID);
    services.storage.isReadFailing = false;

    await press('Try again');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('opens no second form over an open check', async () => {
    const services = await renderApp(createState());
    await press(/Tonight's check/);

    await pressNotification(services, TONIGHT_ID);
    await press('Close');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe('the permission banner', () => {
  it('shows, with nothing scheduled, while the permission is denied', async () => {
    const { notifier } = await launchWithPermission('denied');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(notifier.getScheduled()).toEqual([]);
  });

  it('opens the system settings while the permission is denied', async () => {
    const { notifier } = await launchWithPermission('denied');

    await press(/Open settings/);

    expect(notifier.settingsOpenCount).toBe(1);
  });

  it('says what to do when the settings cannot open', async () => {
    const { notifier } = await launchWithPermission('denied');
    jest
      .spyOn(notifier, 'openPermissionSettings')
      .mockRejectedValue(new Error());

    await press(/Open settings/);

    expect(screen.getByText(/allow notifications/)).toBeOnTheScreen();
  });

  it('gives way to reminders on return from granting the permission', async () => {
    const services = await launchWithPermission('denied');
    await setLifecycleState(services, 'background');
    services.notifier.permissionState = 'granted';

    await setLifecycleState(services, 'active');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(await services.notifier.getScheduledIds()).toContain(TONIGHT_ID);
  });

  it('requests an undetermined permission', async () => {
    const { notifier } = await launchWithPermission('undetermined');

    await press(/Turn on/);

    expect(await notifier.getScheduledIds()).toContain(TONIGHT_ID);
  });

  it('does not lock the app while the system prompt is open', async () => {
    const services = createLockedServices();
    services.notifier.permissionState = 'undetermined';
    jest
      .spyOn(services.notifier, 'requestPermission')
      .mockReturnValue(new Promise(() => undefined));
    await launchApp(services);
    await enterPasscode();
    await press(/Turn on/);

    await setLifecycleState(services, 'background');

    expect(isLockScreenShown()).toBe(false);
  });

  it('is absent when both kinds of reminder are off', async () => {
    await launchWithPermission('denied', {
      nightlyReminderOn: false,
      milestoneRemindersOn: false,
    });

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
