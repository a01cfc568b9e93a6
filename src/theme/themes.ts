import { MODE_COLORS, type ColorMode, type ThemeColors } from './colors';
import { DEFAULT_PALETTE, type Palette } from './palettes';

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

export function createTheme(palette: Palette, mode: ColorMode): Theme {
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

export const DEFAULT_THEMES: Record<ColorMode, Theme> = {
  light: createTheme(DEFAULT_PALETTE, 'light'),
  dark: createTheme(DEFAULT_PALETTE, 'dark'),
};
