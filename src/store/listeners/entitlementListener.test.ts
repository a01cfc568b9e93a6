import {
  createProEntitlement,
  createState,
} from '../../../dev/sampleData/builders';
import {
  createTestServices,
  launchStore,
  type TestServices,
} from '../../../test/createTestServices';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { AppStore } from '../createAppStore';
import { onboardingCompleted } from '../events';
import { buySubscription, restoreSubscription } from '../thunks/billing';
import { deleteAllData, saveChange } from '../thunks/storage';

function createProServices(): TestServices {
  return createTestServices(
    createState({ entitlement: createProEntitlement() }),
  );
}

function selectIsPro(store: AppStore): boolean {
  return store.getState().entitlement.isPro;
}

async function returnToForeground({ lifecycle }: TestServices): Promise<void> {
  lifecycle.setState('background');
  lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

/** Makes the next check answer after one second, with what the store knew when it was asked. */
function delayNextCheck({ billing }: TestServices): void {
  const { currentEntitlement } = billing;
  jest.spyOn(billing, 'currentEntitlement').mockImplementationOnce(async () => {
    const answer = await currentEntitlement();
    await new Promise(resolve => setTimeout(resolve, SECOND_MS));
    return answer;
  });
}

describe('the entitlement check', () => {
  it('stores a subscription that it finds at launch', async () => {
    const services = createTestServices(createState());
    services.billing.isSubscribed = true;

    await launchStore(services);

    expect((await services.readStoredState()).entitlement.isPro).toBe(true);
  });

  it('ends Pro on foreground when the store reports no subscription', async () => {
    const services = createProServices();
    const store = await launchStore(services);
    services.billing.isSubscribed = false;

    await returnToForeground(services);

    expect(selectIsPro(store)).toBe(false);
  });

  it('stores a renewal', async () => {
    const services = createProServices();
    await launchStore(services);
    jest.advanceTimersByTime(29 * DAY_MS);

    await returnToForeground(services);

    expect((await services.readStoredState()).entitlement).toEqual(
      createProEntitlement(),
    );
  });

  it('does not run when a system sheet closes', async () => {
    const services = createProServices();
    await launchStore(services);
    const currentEntitlement = jest.spyOn(
      services.billing,
      'currentEntitlement',
    );

    services.lifecycle.setState('inactive');
    services.lifecycle.setState('active');

    expect(currentEntitlement).not.toHaveBeenCalled();
  });

  it('does not run after a failed read', async () => {
    const services = createProServices();
    services.storage.isReadFailing = true;

    const store = await launchStore(services);

    expect(selectIsPro(store)).toBe(false);
  });

  it.each(['unreachable', 'slow'] as const)(
    'keeps Pro when the store is %s',
    async outcome => {
      const services = createProServices();
      Object.assign(services.billing, { outcome, isSubscribed: false });

      const store = await launchStore(services);
      await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

      expect(selectIsPro(store)).toBe(true);
    },
  );

  it.each([
    ['purchase', buySubscription],
    ['restore', restoreSubscription],
  ])('discards an answer requested before a %s', async (_name, createThunk) => {
    const services = createTestServices(createState());
    delayNextCheck(services);
    const store = await launchStore(services);
    services.billing.isSubscribed = true;
    await store.dispatch<Promise<string>>(createThunk());

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(selectIsPro(store)).toBe(true);
  });

  it('discards an answer requested before a newer check', async () => {
    const services = createTestServices(createState());
    delayNextCheck(services);
    const store = await launchStore(services);
    services.billing.changeSubscription(true);

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(selectIsPro(store)).toBe(true);
  });
});

describe('the writes of the entitlement check', () => {
  it('leave storage empty on a fresh install, also if the trial was used', async () => {
    const services = createTestServices();
    services.billing.isTrialUsed = true;

    await launchStore(services);

    expect(services.rows.size).toBe(0);
  });

  it("leave a subscriber's row unchanged when nothing new is known", async () => {
    const services = createProServices();
    const expectedRow = services.rows.get('entitlement');
    jest.advanceTimersByTime(HOUR_MS);

    await launchStore(services);

    expect(services.rows.get('entitlement')).toBe(expectedRow);
  });

  it('raise no error when they fail', async () => {
    const services = createTestServices(createState());
    services.billing.isSubscribed = true;
    services.storage.isWriteFailing = true;
    const onWriteError = jest.fn();

    await launchStore(services, onWriteError);

    expect(onWriteError).not.toHaveBeenCalled();
  });
});

describe('the entitlement after "Delete all data"', () => {
  it("leaves a free user's storage empty", async () => {
    const services = createTestServices(createState());
    const store = await launchStore(services);
    await store.dispatch(deleteAllData());

    await returnToForeground(services);

    expect(services.rows.size).toBe(0);
  });

  it('is not written by a check that was in flight', async () => {
    const services = createProServices();
    delayNextCheck(services);
    const store = await launchStore(services);
    await store.dispatch(deleteAllData());

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(services.rows.size).toBe(0);
  });

  it('returns to a subscriber on foreground', async () => {
    const services = createProServices();
    const store = await launchStore(services);
    await store.dispatch(deleteAllData());

    await returnToForeground(services);

    expect(selectIsPro(store)).toBe(true);
  });

  it('returns to a subscriber at the end of onboarding', async () => {
    const { profile, runs } = createState();
    const store = await launchStore(createProServices());
    await store.dispatch(deleteAllData());

    await store.dispatch(
      saveChange(
        onboardingCompleted({ profile: profile!, run: runs['run-0'] }),
      ),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(selectIsPro(store)).toBe(true);
  });
});
