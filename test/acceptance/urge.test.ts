import { screen } from '@testing-library/react-native';
import {
  createCollection,
  createState,
  getDaysAgo,
  SAMPLE_REASON,
} from '../../dev/sampleData/builders';
import { SCENARIOS } from '../../dev/sampleData/scenarios';
import { URGE_TYPES } from '../../src/content/urgeTypes';
import type { Trigger } from '../../src/domain/records';
import { enterPasscode, leaveAndReturn, renderLockedApp } from '../appLock';
import { createTestServices } from '../createTestServices';
import {
  advanceTime,
  launchApp,
  press,
  relaunchApp,
  setLifecycleState,
  typeText,
} from '../renderApp';
import { createStateWithUrges, openNextStep, openUrge } from '../urges';

function createStateWithTriggers(triggerCount: number) {
  const triggers = Array.from(
    { length: triggerCount },
    (_, index): Trigger => ({
      id: `trigger-${index}`,
      trigger: `Trigger ${index}`,
      plan: `Plan ${index}`,
      createdAt: getDaysAgo(index),
    }),
  );
  return createState({ triggers: createCollection(triggers) });
}

describe('the urge screen', () => {
  it('opens on the reason', async () => {
    await openUrge();

    expect(screen.getByText(`“${SAMPLE_REASON}”`)).toBeOnTheScreen();
  });

  it.each(URGE_TYPES)(
    'shows the next step for "$label"',
    async ({ label, nextStep }) => {
      await openUrge();

      await press(label);

      expect(screen.getByText(nextStep)).toBeOnTheScreen();
    },
  );

  it('returns to the types on Change', async () => {
    await openNextStep();

    await press('Change');

    expect(screen.getByText('What do you feel like doing?')).toBeOnTheScreen();
  });

  it("shows the user's rules and trigger plans after a type is chosen", async () => {
    await openNextStep(createStateWithTriggers(1));

    expect(screen.getByText('No texts or calls')).toBeOnTheScreen();
    expect(screen.getByText('Plan 0')).toBeOnTheScreen();
  });

  it('shows five trigger plans and links to the rest', async () => {
    await openNextStep(createStateWithTriggers(6));

    expect(screen.getAllByText(/^Plan \d/)).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'See all 6' })).toBeOnTheScreen();
  });

  it('marks the action that helped most often', async () => {
    await openNextStep(createStateWithUrges(5, 'pretend'));

    expect(
      screen.getByRole('button', { name: /Helped before/ }),
    ).toHaveTextContent(/^Pretend message/);
  });

  it('marks no action before the fifth urge', async () => {
    await openNextStep(createStateWithUrges(4, 'pretend'));

    expect(screen.queryByText('Helped before')).toBeNull();
  });

  it.each([/^Pretend message/, /^What really happened/])(
    'opens no paywall from %s at the free limits',
    async buttonName => {
      await openNextStep(SCENARIOS['free-limits'](new Date()));

      await press(buttonName);

      expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
      expect(screen.queryByRole('heading', { name: 'Morrow Pro' })).toBeNull();
    },
  );

  it('keeps an unfinished urge across a visit to another app', async () => {
    const services = await openNextStep();
    await press('I did this', 'checkbox');

    await setLifecycleState(services, 'background');
    await advanceTime(600_000);
    await setLifecycleState(services, 'active');

    expect(screen.getByRole('checkbox', { name: 'I did this' })).toBeChecked();
  });

  it('shows all of a 500-character reason and both outcomes at 200% text size', async () => {
    const reason = 'Twenty characters ok'.repeat(25);
    await launchApp(
      createTestServices(createState({ profile: { reason } }), {
        fontScale: 2,
      }),
    );
    await press('I want to reach out');

    await press('Reread old messages');

    expect(screen.getByText(`“${reason}”`)).not.toHaveProp('numberOfLines');
    expect(
      screen.getAllByRole('button', {
        name: /^(Reached out|Did not reach out)$/,
      }),
    ).toHaveLength(2);
  });
});

describe('an unfinished urge under the app lock', () => {
  async function lockDuringUrge(): Promise<void> {
    const services = await renderLockedApp();
    await enterPasscode();
    await press('I want to reach out');
    await press('Reread old messages');
    await press('I did this', 'checkbox');
    await leaveAndReturn(services);
  }

  it('continues after unlocking', async () => {
    await lockDuringUrge();

    await enterPasscode();

    expect(screen.getByRole('checkbox', { name: 'I did this' })).toBeChecked();
  });

  it('does not block "Delete all data"', async () => {
    await lockDuringUrge();

    await press('Forgot passcode?');
    await press('Delete all data');
    await typeText('Type DELETE to confirm', 'delete');
    await press('Delete everything');

    expect(
      screen.getByRole('button', { name: 'Start my count' }),
    ).toBeVisible();
  });
});

describe('three stored urges and a failed first read', () => {
  it('writes nothing', async () => {
    const services = createTestServices(createStateWithUrges(3));
    const expectedRows = new Map(services.rows);
    services.storage.isReadFailing = true;

    await launchApp(services);
    await advanceTime(10_000);

    expect(services.rows).toEqual(expectedRows);
  });

  it('shows all three at the next launch', async () => {
    const services = createTestServices(createStateWithUrges(3));
    services.storage.isReadFailing = true;
    await launchApp(services);
    services.storage.isReadFailing = false;

    await relaunchApp(services);
    await press('I want to reach out');

    expect(screen.getByText(/come through 3 urges/)).toBeOnTheScreen();
  });
});
