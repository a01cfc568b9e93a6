import { screen } from '@testing-library/react-native';
import { createState, getDaysAgo } from '../../dev/sampleData/builders';
import { SAFETY_PLAN } from '../../dev/sampleData/sampleTexts';
import type { SafetyPlan } from '../../src/domain/records';
import {
  EMPTY_SAFETY_PLAN,
  type SafetyPlanValues,
} from '../../src/domain/safetyPlan';
import type { TestServices } from '../createTestServices';
import {
  press,
  relaunchApp,
  renderApp,
  setLifecycleState,
  typeText,
} from '../renderApp';

async function openPlan(): Promise<void> {
  await press('Learn', 'tab');
  await press(/^Safety plan/);
}

async function launchIntoPlan(
  values?: SafetyPlanValues,
): Promise<TestServices> {
  const safetyPlan: SafetyPlan | null = values
    ? { ...values, updatedAt: getDaysAgo(1) }
    : null;
  const services = await renderApp(createState({ safetyPlan }));
  await openPlan();
  return services;
}

describe('editing the safety plan', () => {
  it('opens from Home before the count starts', async () => {
    await renderApp(createState({ startAt: getDaysAgo(-3) }));

    await press(/^Safety plan/);

    expect(
      screen.getByRole('button', { name: 'Start my plan' }),
    ).toBeOnTheScreen();
  });

  it('opens from the helplines', async () => {
    await renderApp(createState());
    await press('Help');

    await press(/safety plan/i);

    expect(
      screen.getByRole('button', { name: 'Start my plan' }),
    ).toBeOnTheScreen();
  });

  it('stores a partial plan, trimmed and without blank lines', async () => {
    const services = await launchIntoPlan();
    await press('Start my plan');
    await typeText('Contact 1', '  Zoë “Z” 🙂 ');
    await press('Add another contact');

    await press('Save');

    expect((await services.readStoredState()).safetyPlan).toMatchObject({
      ...EMPTY_SAFETY_PLAN,
      contacts: ['Zoë “Z” 🙂'],
    });
  });

  it('shows a saved change in the reading view, with no draft left', async () => {
    await launchIntoPlan(SAFETY_PLAN);
    await press('Edit');
    await typeText('Place 1', 'The all-night pharmacy');

    await press('Save');

    expect(screen.getByText('The all-night pharmacy')).toBeOnTheScreen();
    expect(screen.queryByText(/aren't saved yet/)).toBeNull();
  });

  it('removes the plan when it is saved empty', async () => {
    const services = await launchIntoPlan({
      ...EMPTY_SAFETY_PLAN,
      steps: 'Leave',
    });
    await press('Edit');
    await typeText('Steps', '   ');

    await press('Save');

    expect((await services.readStoredState()).safetyPlan).toBeNull();
  });

  it('restores a draft after Back and a relaunch', async () => {
    const services = await launchIntoPlan();
    await press('Start my plan');
    await typeText('Steps', 'Take the back stairs');
    await press('Back');

    await relaunchApp(services);
    await openPlan();
    await press('Continue my plan');

    expect(screen.getByLabelText('Steps')).toHaveDisplayValue(
      'Take the back stairs',
    );
  });

  it('returns to the saved plan when a draft is discarded', async () => {
    await launchIntoPlan(SAFETY_PLAN);
    await press('Edit');
    await typeText('Steps', 'Unfinished');
    await press('Back');
    await press(/aren't saved yet/);
    await press(/Discard/);

    await press('Discard draft');

    expect(screen.getByLabelText('Steps')).toHaveDisplayValue(
      SAFETY_PLAN.steps,
    );
  });

  it('names the section that is over its limit and stores nothing', async () => {
    const services = await launchIntoPlan();
    await press('Start my plan');
    await typeText('Item 1', 'x'.repeat(201));

    await press('Save');

    expect(
      screen.getByText('Shorten the text under Items to pack to save.'),
    ).toBeOnTheScreen();
    expect((await services.readStoredState()).safetyPlan).toBeNull();
  });

  it('stays open with its text when the write fails', async () => {
    const services = await launchIntoPlan();
    await press('Start my plan');
    await typeText('Steps', 'Take the back stairs');
    services.storage.isWriteFailing = true;

    await press('Save');

    expect(screen.getByLabelText('Steps')).toHaveDisplayValue(
      'Take the back stairs',
    );
  });
});

describe('reading the safety plan', () => {
  it('omits empty sections', async () => {
    await launchIntoPlan({ ...SAFETY_PLAN, places: [] });

    expect(screen.queryByText('Safe places')).toBeNull();
  });

  it('renders the code word only after Show is pressed', async () => {
    await launchIntoPlan(SAFETY_PLAN);
    expect(
      screen.queryByText('Marmalade', { includeHiddenElements: true }),
    ).toBeNull();

    await press('Show code word');

    expect(screen.getByText('Marmalade')).toBeOnTheScreen();
  });

  it('hides the code word when the app goes to the background', async () => {
    const services = await launchIntoPlan(SAFETY_PLAN);
    await press('Show code word');

    await setLifecycleState(services, 'background');

    expect(screen.queryByText('Marmalade')).toBeNull();
  });

  it('hides the code word after a visit to another screen', async () => {
    await launchIntoPlan(SAFETY_PLAN);
    await press('Show code word');

    await press(/^In danger/);
    await press('Back');

    expect(screen.queryByText('Marmalade')).toBeNull();
  });

  it('dials the number in a contact', async () => {
    const services = await launchIntoPlan({
      ...SAFETY_PLAN,
      contacts: ['Mum, flat 4, +44 (0)20 7946 0958 after 6pm'],
    });

    await press(/^Call \+44/);

    expect(services.dialer.calledNumbers).toEqual(['+442079460958']);
  });

  it('shows the number to copy when the dialer fails', async () => {
    const services = await launchIntoPlan(SAFETY_PLAN);
    services.dialer.ability = 'unavailable';

    await press(/^Call 555-0100/);

    expect(screen.getByText('555-0100')).toBeOnTheScreen();
    expect(screen.getByText('Copy')).toBeOnTheScreen();
  });
});
