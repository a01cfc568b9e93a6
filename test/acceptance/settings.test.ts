import { screen } from '@testing-library/react-native';
import {
  createRuns,
  createState,
  getDaysAgo,
} from '../../dev/sampleData/builders';
import { createTestServices } from '../createTestServices';
import {
  advanceTime,
  launchApp,
  pickDate,
  press,
  renderApp,
  typeText,
} from '../renderApp';
import { openSetting } from '../settings';

describe('editing the count', () => {
  it('moves the start of the only run and creates no other', async () => {
    const services = await openSetting(/^Count setup/);
    await pickDate(/^Last contact/, '2026-12-01T10:00');

    await press('Save');

    const { runs } = await services.readStoredState();
    expect(Object.values(runs)).toMatchObject([
      { id: 'run-0', startAt: '2026-12-01T10:00:00.000Z' },
    ]);
  });

  it('announces no milestone for a back-dated start', async () => {
    await openSetting(/^Count setup/);
    await pickDate(/^Last contact/, '2026-12-01T10:00');
    await press('Save');

    await press('Home', 'tab');
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent(/^40 days/);
  });

  it("moves the previous run's end with a later run's start", async () => {
    const services = await openSetting(
      /^Count setup/,
      createState({ runs: createRuns([getDaysAgo(9), getDaysAgo(2)]) }),
    );
    await pickDate(/^Last contact/, '2027-01-07T10:00');

    await press('Save');

    expect((await services.readStoredState()).runs).toMatchObject({
      'run-0': { endAt: '2027-01-07T10:00:00.000Z' },
      'run-1': { startAt: '2027-01-07T10:00:00.000Z' },
    });
  });

  it.each(['2026-12-31T10:00', '2027-01-12T10:00'])(
    'names the range when a later run would start at %s',
    async pickedTime => {
      await openSetting(
        /^Count setup/,
        createState({ runs: createRuns([getDaysAgo(9), getDaysAgo(2)]) }),
      );
      await pickDate(/^Last contact/, pickedTime);

      await press('Save');

      expect(
        screen.getByText('Choose a time between 1 Jan 2027, 20:00 and now.'),
      ).toBeOnTheScreen();
    },
  );

  it('drops an unsaved start when a contact begins a new run', async () => {
    const services = await openSetting(/^Count setup/);
    await pickDate(/^Last contact/, '2026-12-01T10:00');
    await press('Back');
    await press('Home', 'tab');
    await press('We were in touch');

    await press('Start a new count');

    expect((await services.readStoredState()).drafts).toEqual({});
  });

  it('keeps the run when only the label changes', async () => {
    const state = createState();
    const services = await openSetting(/^Count setup/, state);
    await typeText('Nickname', 'Sam ');

    await press('Save');

    expect(await services.readStoredState()).toMatchObject({
      profile: { exLabel: 'Sam' },
      runs: state.runs,
    });
  });
});

describe('editing the profile', () => {
  it('saves the reason', async () => {
    const services = await openSetting(/^Reason/);
    await typeText('Your reason', 'A new reason ');

    await press('Save');

    expect((await services.readStoredState()).profile?.reason).toBe(
      'A new reason',
    );
  });

  it('keeps an unsaved reason across Back', async () => {
    await openSetting(/^Reason/);
    await typeText('Your reason', 'Half a reason');

    await press('Back');
    await press(/^Reason/);

    expect(screen.getByLabelText('Your reason')).toHaveDisplayValue(
      'Half a reason',
    );
  });

  it('removes a rule', async () => {
    const services = await openSetting(
      /^Rules/,
      createState({ profile: { rules: ['First', 'Second'] } }),
    );
    await press('Remove rule 1');

    await press('Save');

    expect((await services.readStoredState()).profile?.rules).toEqual([
      'Second',
    ]);
  });

  it('offers no eleventh rule', async () => {
    await openSetting(
      /^Rules/,
      createState({
        profile: {
          rules: Array.from({ length: 10 }, (_, index) => `Rule text ${index}`),
        },
      }),
    );

    expect(
      screen.queryByRole('button', {
        name: /Add another rule|No texts or calls/,
      }),
    ).toBeNull();
  });

  it('shows a changed goal in the menu', async () => {
    await openSetting(/^Goal/);
    await press(/^No end date/, 'radio');

    await press('Save');

    expect(screen.getByRole('button', { name: /^Goal/ })).toHaveTextContent(
      /No end date/,
    );
  });
});

describe('reminder settings', () => {
  it('reschedule the nightly reminder at a new time', async () => {
    const services = await openSetting(/^Nightly check/);

    await pickDate(/^Remind me at/, '2027-01-10T22:15');

    expect(services.notifier.getScheduled()[0].fireAt).toEqual(
      new Date('2027-01-10T22:15'),
    );
  });

  it.each([
    [/^Remind me each night/, 'Milestone', /^Nightly check/],
    [/^Milestones/, 'NightCheck', undefined],
  ])(
    'leave only the other kind scheduled after %s is switched off',
    async (switchName, expectedRoute, rowName) => {
      const services = await renderApp(createState());
      await press('Settings', 'tab');
      if (rowName) {
        await press(rowName);
      }

      await press(switchName, 'switch');

      expect(
        new Set(
          services.notifier.getScheduled().map(({ route }) => route.name),
        ),
      ).toEqual(new Set([expectedRoute]));
    },
  );

  it("open Android's exact timing settings", async () => {
    const services = createTestServices(createState());
    services.notifier.exactTimingStatus = 'disabled';
    await launchApp(services);
    await press('Settings', 'tab');
    await press(/^Nightly check/);

    await press(/^Exact timing/);

    expect(services.notifier.settingsOpenCount).toBe(1);
  });
});

describe('the bundled documents', () => {
  it.each([
    [/^Disclaimer/, /not a crisis line/],
    [/^Privacy/, /A lost phone means lost data/],
    [/^Terms/, /renews automatically/],
  ])('open from %s', async (rowName, expectedText) => {
    await openSetting(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
