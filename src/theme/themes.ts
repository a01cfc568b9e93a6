import { canUseTheme } from '../domain/freeLimits';
import type { Profile } from '../domain/records';
import { MODE_COLORS, type ColorMode, type ThemeColors } from './colors';
import { PALETTES, type Palette } from './palettes';

export interface Theme {
  id: string;
  name: string;
  mode: ColorMode;
  colors: ThemeColors;
  /** Pass through `style`: styled-components turns box-shadow into iOS-only properties. */
  cardShadow: { boxShadow?: string };
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

function createTheme(palette: Palette, mode: ColorMode): Theme {
  const { id, name, colors } = palette[mode];
  return {
    id,
    name,
    mode,
    colors: { ...MODE_COLORS[mode], ...colors },
    cardShadow:
      mode === 'light' ? { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.06)' } : {},
  };
}

const THEME_PAIRS: Record<ColorMode, Theme>[] = PALETTES.map(palette => ({
  light: createTheme(palette, 'light'),
  dark: createTheme(palette, 'dark'),
}));

export const DEFAULT_THEMES: Record<ColorMode, Theme> = THEME_PAIRS[0];

export const THEMES: readonly Theme[] = THEME_PAIRS.flatMap(
  ({ light, dark }) => [light, dark],
);

export type ThemeSettings = Pick<
  Profile,
  'themeId' | 'followsSystemColorScheme'
>;

/** Returns the theme that `settings` ask for, with or without Pro. An unknown `themeId` gives the default. */
export function getPreferredTheme(
  { themeId, followsSystemColorScheme }: ThemeSettings,
  systemMode: ColorMode,
): Theme {
  const pair = THEME_PAIRS.find(
    ({ light, dark }) => light.id === themeId || dark.id === themeId,
  );
  if (pair === undefined) {
    return DEFAULT_THEMES[systemMode];
  }
  const chosenMode = pair.light.id === themeId ? 'light' : 'dark';
  return pair[followsSystemColorScheme ? systemMode : chosenMode];
}

/** Returns the theme to show. Without Pro, a Pro theme falls back to the default of the same mode. */
export function getActiveTheme(
  settings: ThemeSettings | null,
  systemMode: ColorMode,
  isPro: boolean,
): Theme {
  if (settings === null) {
    return DEFAULT_THEMES[systemMode];
  }
  const theme = getPreferredTheme(settings, systemMode);
  return canUseTheme(theme.id, isPro) ? theme : DEFAULT_THEMES[theme.mode];
}
