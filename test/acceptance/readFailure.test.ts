import { screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import { createTestServices, type TestServices } from '../createTestServices';
import { advanceTime, launchApp, press, typeText } from '../renderApp';

async function launchWithFailedRead(): Promise<TestServices> {
  const services = createTestServices(createState());
  services.storage.isReadFailing = true;
  await launchApp(services);
  return services;
}

describe('after a failed read', () => {
  it('shows the notice in place of the start button', async () => {
    await launchWithFailedRead();

    expect(
      screen.getByText("We couldn't open your saved data"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start my count' })).toBeNull();
  });

  it('writes nothing', async () => {
    const services = await launchWithFailedRead();
    const expectedRows = new Map(services.rows);

    await advanceTime(10_000);

    expect(services.rows).toEqual(expectedRows);
  });

  it('opens Home when a retry succeeds', async () => {
    const services = await launchWithFailedRead();
    services.storage.isReadFailing = false;

    await press('Try again');

    expect(screen.getByRole('timer')).toHaveTextContent(/^5 days/);
  });

  it('says so when a retry fails', async () => {
    await launchWithFailedRead();

    await press('Try again');

    expect(
      screen.getByText("It still won't open. Nothing has been changed."),
    ).toBeOnTheScreen();
  });

  it('offers onboarding after the typed confirmation', async () => {
    const services = await launchWithFailedRead();
    await press('Delete it and start anew');
    await typeText('Type DELETE to confirm', 'DELETE');

    await press('Delete everything');

    expect(services.rows.size).toBe(0);
    expect(
      screen.getByRole('button', { name: 'Start my count' }),
    ).toBeOnTheScreen();
  });
});
