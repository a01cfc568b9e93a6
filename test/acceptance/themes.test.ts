import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import {
  createProEntitlement,
  createState,
  type StateOptions,
} from '../../dev/sampleData/builders';
import type { TestServices } from '../createTestServices';
import { press, relaunchApp, renderApp, setLifecycleState } from '../renderApp';

async function openThemes(): Promise<void> {
  await press('Settings', 'tab');
  await press(/^Theme/);
}

async function renderThemes(options?: StateOptions): Promise<TestServices> {
  const services = await renderApp(createState(options));
  await openThemes();
  return services;
}

/** The checked option is the theme that the app is drawn in. */
function getShownTheme(): string {
  return screen.getByRole('radio', { checked: true }).props.accessibilityLabel;
}

function setSystemMode(mode: 'light' | 'dark'): void {
  jest.mocked(useColorScheme).mockReturnValue(mode);
}

beforeEach(() => setSystemMode('light'));

describe('choosing a theme', () => {
  it('shows it at once', async () => {
    await renderThemes();

    await press('Sea glass, light', 'radio');

    expect(getShownTheme()).toBe('Sea glass, light');
  });

  it('keeps it after a restart', async () => {
    const services = await renderThemes();
    await press('Deep sea, dark', 'radio');

    await relaunchApp(services);
    await openThemes();

    expect(getShownTheme()).toBe('Deep sea, dark');
  });

  it('keeps the previous theme after a failed write', async () => {
    const services = await renderThemes();
    services.storage.isWriteFailing = true;

    await press('Sea glass, light', 'radio');

    expect(getShownTheme()).toBe('Daybreak, light');
  });
});

describe('Match my phone', () => {
  it("shows the palette's dark theme on a dark phone", async () => {
    setSystemMode('dark');

    await renderThemes({ profile: { themeId: 'sea-glass' } });

    expect(getShownTheme()).toBe('Deep sea, dark');
  });

  it("stays on for a theme of the phone's mode", async () => {
    await renderThemes();

    await press('Sea glass, light', 'radio');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('turns off for a theme of the other mode, and says so', async () => {
    await renderThemes();

    await press('Midnight, dark', 'radio');

    expect(getShownTheme()).toBe('Midnight, dark');
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Match my phone is now off')).toBeOnTheScreen();
  });

  it('keeps the shown theme when it is turned off', async () => {
    setSystemMode('dark');
    await renderThemes();

    await press(/Match my phone/, 'switch');

    expect(getShownTheme()).toBe('Midnight, dark');
  });

  it("switches to the phone's mode when it is turned on", async () => {
    await renderThemes({
      profile: { themeId: 'deep-sea', followsSystemColorScheme: false },
    });

    await press(/Match my phone/, 'switch');

    expect(getShownTheme()).toBe('Sea glass, light');
  });
});

describe('a Pro theme', () => {
  it('opens the paywall for a free user', async () => {
    await renderThemes();

    await press('Peony, light, Pro', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Morrow Pro' }),
    ).toBeOnTheScreen();
  });

  it('is not applied when the paywall is closed', async () => {
    const services = await renderThemes();
    await press('Peony, light, Pro', 'radio');

    await press('Close');

    expect((await services.readStoredState()).profile?.themeId).toBe(
      'daybreak',
    );
  });

  it('is applied after a purchase', async () => {
    await renderThemes();
    await press('Peony, light, Pro', 'radio');

    await press('Start free trial');

    expect(getShownTheme()).toBe('Peony, light');
  });

  it('is applied directly for a subscriber', async () => {
    await renderThemes({ entitlement: createProEntitlement() });

    await press('Plum, dark', 'radio');

    expect(getShownTheme()).toBe('Plum, dark');
  });

  it('falls back to the default of its mode when Pro ends', async () => {
    const services = await renderThemes({
      entitlement: createProEntitlement(),
      profile: { themeId: 'plum', followsSystemColorScheme: false },
    });

    services.billing.isSubscribed = false;
    await setLifecycleState(services, 'active');

    expect(getShownTheme()).toBe('Midnight, dark');
    expect(
      screen.getByText('Plum comes back with Morrow Pro.'),
    ).toBeOnTheScreen();
  });

  it('returns with Pro', async () => {
    const services = await renderThemes({ profile: { themeId: 'peony' } });

    services.billing.isSubscribed = true;
    await setLifecycleState(services, 'active');

    expect(getShownTheme()).toBe('Peony, light');
  });
});
