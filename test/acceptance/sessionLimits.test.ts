import { screen } from '@testing-library/react-native';
import {
  createProEntitlement,
  createState,
} from '../../dev/sampleData/builders';
import type { PersistedState } from '../../src/store/persistedState';
import { advanceSteps, openSession } from '../course';
import { createCompletedSessions } from '../createCompletedSessions';
import type { TestServices } from '../createTestServices';
import { press, renderApp, setLifecycleState } from '../renderApp';
import { createTriggers } from '../writing';

const FIRST_PRO_STEP = 'Decide it in daylight';

async function endSubscription(services: TestServices): Promise<void> {
  services.billing.isSubscribed = false;
  await setLifecycleState(services, 'active');
}

function expectProTag(name: string | RegExp): void {
  expect(screen.getByRole('button', { name })).toHaveTextContent(/Pro$/);
}

function expectPaywall(): void {
  expect(screen.getByRole('heading', { name: 'Morrow Pro' })).toBeOnTheScreen();
}

describe('the free limit on sessions', () => {
  it('opens session 3 for a free user', async () => {
    await renderApp(createState());

    await openSession(/If you slip/);

    expect(screen.getByText('First, are you safe?')).toBeOnTheScreen();
  });

  it('tags the nine later sessions "Pro"', async () => {
    await renderApp(createState());
    await press('Learn', 'tab');

    await press('All sessions');

    expect(screen.getAllByText('Pro')).toHaveLength(9);
  });

  it('opens the paywall in place of session 4', async () => {
    await renderApp(createState());

    await openSession(/If-then plans/);

    expectPaywall();
  });

  it('opens session 4 for a subscriber', async () => {
    await renderApp(createState({ entitlement: createProEntitlement() }));

    await openSession(/If-then plans/);

    expect(screen.getByText(FIRST_PRO_STEP)).toBeOnTheScreen();
  });

  it("continues from Home's card into the session after a purchase", async () => {
    await renderApp(
      createState({ sessionProgress: createCompletedSessions([1, 2, 3]) }),
    );
    expectProTag(/Session 4 of 12/);
    await press(/Session 4 of 12/);

    await press('Start free trial');

    expect(screen.getByText(FIRST_PRO_STEP)).toBeOnTheScreen();
  });

  it('returns to the hub when the paywall is closed', async () => {
    await renderApp(
      createState({ sessionProgress: createCompletedSessions([1, 2, 3]) }),
    );
    await press('Learn', 'tab');
    await press('Open with Pro');

    await press('Close');

    expect(screen.getByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
  });

  it('keeps a completed session open after Pro ends', async () => {
    const services = await renderApp(
      createState({
        entitlement: createProEntitlement(),
        sessionProgress: createCompletedSessions([4]),
      }),
    );
    await endSubscription(services);

    await openSession(/If-then plans/);

    expect(screen.getByText(FIRST_PRO_STEP)).toBeOnTheScreen();
  });

  describe('when Pro ends with an incomplete session open', () => {
    beforeEach(async () => {
      const services = await renderApp(
        createState({ entitlement: createProEntitlement() }),
      );
      await openSession(/If-then plans/);
      await endSubscription(services);
    });

    it('hides the steps', () => {
      expect(screen.queryByText(FIRST_PRO_STEP)).toBeNull();
      expect(screen.getByText('Part of Morrow Pro')).toBeOnTheScreen();
    });

    it('shows the steps again after a purchase', async () => {
      await press('Open with Pro');

      await press(/^(Subscribe|Start free trial)$/);

      expect(screen.getByText(FIRST_PRO_STEP)).toBeOnTheScreen();
    });
  });
});

describe('a session link to a capped list', () => {
  const LINK_LABEL = 'Add it to What sets me off';

  async function showLink(state: PersistedState): Promise<TestServices> {
    const services = await renderApp(state);
    await openSession(/If you slip/);
    await advanceSteps(4);
    return services;
  }

  function expectEditor(): void {
    expect(screen.getByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  }

  it('opens the editor below the cap', async () => {
    await showLink(createState({ triggers: createTriggers(4) }));

    await press(LINK_LABEL);

    expectEditor();
  });

  it('is tagged "Pro" and opens the paywall at the cap', async () => {
    await showLink(createState({ triggers: createTriggers(5) }));
    expectProTag(LINK_LABEL);

    await press(LINK_LABEL);

    expectPaywall();
  });

  it('opens the editor at the cap for a subscriber', async () => {
    await showLink(
      createState({
        triggers: createTriggers(5),
        entitlement: createProEntitlement(),
      }),
    );

    await press(LINK_LABEL);

    expectEditor();
  });

  describe('at the cap after Pro ends', () => {
    beforeEach(async () => {
      const services = await showLink(
        createState({
          triggers: createTriggers(5),
          entitlement: createProEntitlement(),
        }),
      );
      await endSubscription(services);
    });

    it('is tagged "Pro"', () => {
      expectProTag(LINK_LABEL);
    });

    it('opens the paywall', async () => {
      await press(LINK_LABEL);

      expectPaywall();
    });
  });
});
