import type { ColorMode, PaletteColors } from './colors';
import { mixColors } from './mixColors';
import { PALETTE_SEEDS, type ThemeSeed } from './paletteSeeds';

export type Palette = Record<
  ColorMode,
  { id: string; name: string; colors: PaletteColors }
>;

const DEFAULT_PALETTE: Palette = {
  light: {
    id: 'daybreak',
    name: 'Daybreak',
    colors: {
      primary: '#5B4DFF',
      onPrimary: '#FFFFFF',
      primaryText: '#4B3DE8',
      primaryContainer: '#F0EFFF',
      background: '#F9FAFB',
      surface: '#FFFFFF',
      divider: '#E5E7EB',
      skyStart: '#241C74',
      skyEnd: '#5B4DFF',
      skyGlow: '#F7B7A8',
      hillBack: '#7566F2',
      hillMiddle: '#4A3CCF',
      hillFront: '#30268F',
    },
  },
  dark: {
    id: 'midnight',
    name: 'Midnight',
    colors: {
      primary: '#A79FFF',
      onPrimary: '#17123F',
      primaryText: '#B7B0FF',
      primaryContainer: '#29264F',
      background: '#0F1120',
      surface: '#1B1E33',
      divider: '#2C3049',
      skyStart: '#08091A',
      skyEnd: '#29216F',
      skyGlow: '#9A5F8F',
      hillBack: '#3D338F',
      hillMiddle: '#282166',
      hillFront: '#1A1647',
    },
  },
};

const WHITE = '#FFFFFF';
const BLACK = '#000000';

type InterfaceColors = Pick<
  PaletteColors,
  'onPrimary' | 'primaryText' | 'primaryContainer' | 'surface' | 'divider'
>;

function deriveLightColors(
  primary: string,
  background: string,
): InterfaceColors {
  return {
    onPrimary: WHITE,
    primaryText: mixColors(primary, BLACK, 0.1),
    primaryContainer: mixColors(WHITE, primary, 0.1),
    surface: WHITE,
    divider: mixColors(mixColors(background, primary, 0.05), BLACK, 0.05),
  };
}

function deriveDarkColors(
  primary: string,
  background: string,
): InterfaceColors {
  const surface = mixColors(mixColors(background, primary, 0.04), WHITE, 0.04);
  return {
    onPrimary: mixColors(background, primary, 0.04),
    primaryText: mixColors(primary, WHITE, 0.12),
    primaryContainer: mixColors(background, primary, 0.17),
    surface,
    divider: mixColors(surface, WHITE, 0.09),
  };
}

function expandSeed(seed: ThemeSeed, mode: ColorMode): Palette[ColorMode] {
  const [id, name, primary, background, ...sceneColors] = seed;
  const [skyStart, skyEnd, skyGlow, hillBack, hillFront] = sceneColors;
  const deriveColors = mode === 'light' ? deriveLightColors : deriveDarkColors;
  return {
    id,
    name,
    colors: {
      ...deriveColors(primary, background),
      primary,
      background,
      skyStart,
      skyEnd,
      skyGlow,
      hillBack,
      hillMiddle: mixColors(hillBack, hillFront, 0.55),
      hillFront,
    },
  };
}

export const PALETTES: readonly Palette[] = [
  DEFAULT_PALETTE,
  ...PALETTE_SEEDS.map(([light, dark]) => ({
    light: expandSeed(light, 'light'),
    dark: expandSeed(dark, 'dark'),
  })),
];
