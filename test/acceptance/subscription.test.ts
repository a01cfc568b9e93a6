import { screen } from '@testing-library/react-native';
import {
  createProEntitlement,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import { createTestServices, type TestServices } from '../createTestServices';
import { jumpToTime, launchApp, press, setLifecycleState } from '../renderApp';

function createProServices(): TestServices {
  return createTestServices(
    createState({ entitlement: createProEntitlement() }),
  );
}

async function openSubscription(services: TestServices): Promise<void> {
  await launchApp(services);
  await press('Settings', 'tab');
  await press(/^Morrow Pro/);
}

describe('the subscription screen', () => {
  it('shows the free plan to a user who never subscribed', async () => {
    await openSubscription(createTestServices(createState()));

    expect(screen.getByText("You're on the free plan")).toBeOnTheScreen();
  });

  it('offers no purchase to a subscriber', async () => {
    await openSubscription(createProServices());

    expect(screen.getByText('You have Morrow Pro')).toBeOnTheScreen();
    expect(screen.queryByText('See Morrow Pro')).not.toBeOnTheScreen();
  });

  it('says that the subscription ended after a return from the store', async () => {
    const services = createProServices();
    await openSubscription(services);
    await setLifecycleState(services, 'background');
    services.billing.isSubscribed = false;

    await setLifecycleState(services, 'active');

    expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    const services = createTestServices(createState());
    await openSubscription(services);
    services.billing.isSubscribed = true;

    await press(/^Restore purchase/);

    expect(screen.getByText('You have Morrow Pro')).toBeOnTheScreen();
  });

  it('says so when a restore cannot reach the store', async () => {
    const services = createProServices();
    await openSubscription(services);
    services.billing.outcome = 'unreachable';

    await press(/^Restore purchase/);

    expect(screen.getByText(/couldn't reach the store/)).toBeOnTheScreen();
    expect(screen.getByText('You have Morrow Pro')).toBeOnTheScreen();
  });

  it('removes the notice of an empty restore after a purchase', async () => {
    await openSubscription(createTestServices(createState()));
    await press(/^Restore purchase/);
    await press('See Morrow Pro');

    await press('Start free trial');

    expect(screen.queryByText(/no active subscription/)).not.toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    const services = createProServices();
    await openSubscription(services);

    await press(/^Manage subscription/, 'link');

    expect(services.urlOpener.openedUrls).toEqual([
      services.billing.subscriptionPageUrl,
    ]);
  });

  it("says where to look when the store's page does not open", async () => {
    const services = createProServices();
    jest.spyOn(services.urlOpener, 'openUrl').mockRejectedValue(new Error());
    await openSubscription(services);

    await press(/^Manage subscription/, 'link');

    expect(screen.getByText(/Look for Subscriptions/)).toBeOnTheScreen();
  });
});

describe('Pro while the store is unreachable', () => {
  it('lasts until three days after expiresAt', async () => {
    const services = createProServices();
    services.billing.outcome = 'unreachable';
    const lastProTime = getDaysAgo(-33);
    await openSubscription(services);

    await jumpToTime(lastProTime);

    expect(screen.getByText('You have Morrow Pro')).toBeOnTheScreen();
  });

  it('pauses after that, and the screen says why', async () => {
    const services = createProServices();
    services.billing.outcome = 'unreachable';
    await openSubscription(services);

    await jumpToTime(getDaysAgo(-33.01));

    expect(screen.getByText(/couldn't confirm your/)).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it('shows Home without waiting for the store', async () => {
    const services = createTestServices(createState());
    services.billing.outcome = 'slow';

    await launchApp(services);

    expect(screen.getByRole('timer')).toHaveTextContent(/^5 days/);
  });
});
