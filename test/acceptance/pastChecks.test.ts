import { screen } from '@testing-library/react-native';
import {
  createProEntitlement,
  createState,
  type StateOptions,
} from '../../dev/sampleData/builders';
import { createNightChecks } from '../createNightChecks';
import type { TestServices } from '../createTestServices';
import { jumpToTime, press, renderApp, setLifecycleState } from '../renderApp';

async function openPastChecks(options?: StateOptions): Promise<TestServices> {
  const services = await renderApp(createState(options));
  await press('Progress', 'tab');
  await press(/nights? in a row/);
  return services;
}

function queryDay(name: RegExp) {
  return screen.queryByRole('radio', { name });
}

describe('past checks', () => {
  const nightChecks = {
    ...createNightChecks(['2027-01-07'], {
      keptDistance: false,
      pulls: ['photos'],
      note: 'Their birthday',
    }),
    ...createNightChecks(['2027-01-08', '2027-01-09'], { note: 'Calm day' }),
  };

  it('leads from the empty state to the first check and back to it', async () => {
    await openPastChecks();

    await press('Do my first check');
    await press('Yes', 'radio');
    await press('Save');

    expect(queryDay(/10 January, Kept my distance/)).toBeChecked();
  });

  it('opens on the newest check', async () => {
    await openPastChecks({ nightChecks });

    expect(queryDay(/ 9 January/)).toBeChecked();
    expect(screen.getByText('Calm day')).toBeOnTheScreen();
  });

  it('shows the answer, the note and the pulls of a selected night', async () => {
    await openPastChecks({ nightChecks });

    await press(/ 7 January/, 'radio');

    expect(screen.getByText('Not this time')).toBeOnTheScreen();
    expect(screen.getByText('Their birthday')).toBeOnTheScreen();
    expect(screen.getByText('Look at old photos')).toBeOnTheScreen();
  });

  it('offers to change a check only until noon', async () => {
    await openPastChecks({ nightChecks: createNightChecks(['2027-01-10']) });
    const changeButton = screen.getByText('Change this check');

    await jumpToTime('2027-01-11T12:00');

    expect(changeButton).not.toBeOnTheScreen();
  });

  it('shows a streak of 0 and keeps the best after a skipped night', async () => {
    await openPastChecks({ nightChecks });

    await jumpToTime('2027-01-11T12:00');

    expect(screen.getByText('0 nights in a row')).toBeOnTheScreen();
    expect(screen.getByText('Your best is 3')).toBeOnTheScreen();
  });

  it('ignores a check dated after the open night', async () => {
    await openPastChecks({ nightChecks: createNightChecks(['2027-01-12']) });

    expect(queryDay(/12 January/)).toBeNull();
  });

  it('says so in a month without checks', async () => {
    await openPastChecks({
      nightChecks: createNightChecks(['2026-11-20']),
      entitlement: createProEntitlement(),
    });

    await press('Previous month');

    expect(screen.getByText('No checks in this month')).toBeOnTheScreen();
  });
});

describe('the free limit of 30 nights', () => {
  // The 31st and the 30th night, counting back from the open night of 10 January.
  const nightChecks = createNightChecks(['2026-12-11', '2026-12-12']);

  it('shows the 30th night and hides the 31st without Pro', async () => {
    await openPastChecks({ nightChecks });

    await press('Previous month');

    expect(queryDay(/12 December/)).toBeOnTheScreen();
    expect(queryDay(/11 December/)).toBeNull();
    expect(screen.getByText('1 older check')).toBeOnTheScreen();
  });

  it('shows the 31st night with Pro', async () => {
    await openPastChecks({ nightChecks, entitlement: createProEntitlement() });

    await press('Previous month');

    expect(queryDay(/11 December/)).toBeOnTheScreen();
    expect(screen.queryByText(/older check/)).toBeNull();
  });

  it('hides a selected old check when Pro ends', async () => {
    const services = await openPastChecks({
      nightChecks: createNightChecks(['2026-12-11'], { note: 'Old note' }),
      entitlement: createProEntitlement(),
    });
    await press('Previous month');
    await press(/11 December/, 'radio');
    services.billing.isSubscribed = false;

    await setLifecycleState(services, 'active');

    expect(screen.queryByText('Old note')).toBeNull();
    expect(screen.getByText('1 older check')).toBeOnTheScreen();
  });
});
