import type { ColorMode, PaletteColors } from './colors';

export type Palette = Record<
  ColorMode,
  { id: string; name: string; colors: PaletteColors }
>;

export const DEFAULT_PALETTE: Palette = {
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
