import { screen } from '@testing-library/react-native';
import {
  createProEntitlement,
  createState,
} from '../../dev/sampleData/builders';
import { advanceTime, press, setLifecycleState, typeText } from '../renderApp';
import { openSetting } from '../settings';

async function confirmDeletion(): Promise<void> {
  await typeText('Type DELETE to confirm', ' delete ');
  await press('Delete everything');
  await advanceTime(2000);
}

describe('"Delete all data"', () => {
  it('returns to onboarding with nothing stored or scheduled', async () => {
    const services = await openSetting(/^Delete all data/);
    expect(services.notifier.getScheduled()).not.toEqual([]);

    await confirmDeletion();

    expect(
      screen.getByRole('button', { name: 'Start my count' }),
    ).toBeOnTheScreen();
    expect([...services.rows.keys()]).toEqual([]);
    expect(services.notifier.getScheduled()).toEqual([]);
  });

  it('is disabled until the word is typed', async () => {
    await openSetting(/^Delete all data/);

    await typeText('Type DELETE to confirm', 'delet');

    expect(
      screen.getByRole('button', { name: 'Delete everything' }),
    ).toBeDisabled();
  });

  it('makes a subscriber Pro again at the next store check', async () => {
    const services = await openSetting(
      /^Delete all data/,
      createState({ entitlement: createProEntitlement() }),
    );
    await confirmDeletion();

    await setLifecycleState(services, 'background');
    await setLifecycleState(services, 'active');

    expect((await services.readStoredState()).entitlement.isPro).toBe(true);
  });
});
