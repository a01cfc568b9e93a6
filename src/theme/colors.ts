export type ColorMode = 'light' | 'dark';

/** The colors that a palette sets for one mode. */
export interface PaletteColors {
  primary: string;
  onPrimary: string;
  primaryText: string;
  primaryContainer: string;
  background: string;
  surface: string;
  divider: string;
  skyStart: string;
  skyEnd: string;
  skyGlow: string;
  hillBack: string;
  hillMiddle: string;
  hillFront: string;
}

/** The colors of the illustration and of whatever is drawn on it, in both modes. */
const sceneColors = {
  onScene: '#FFFFFF',
  /** The fill of a control on the illustration. Translucent white would lighten the brightest skies below 4.5:1. */
  sceneControl: '#ADADC236',
  sunTop: '#FFF1CF',
  sunBottom: '#FFB870',
  onSun: '#5C2B05',
};

/** The colors that all palettes of a mode share. */
export const MODE_COLORS = {
  light: {
    ...sceneColors,
    text: '#111827',
    secondaryText: '#5B6270',
    inputBorder: '#8B91A0',
    success: '#137537',
    successContainer: '#E3F8EB',
    warning: '#A34A08',
    warningContainer: '#FEF3C7',
    danger: '#C62828',
    onDanger: '#FFFFFF',
    dangerContainer: '#FEF0F0',
    scrim: '#0F112099',
  },
  dark: {
    ...sceneColors,
    text: '#F3F4F6',
    secondaryText: '#A4A9BC',
    inputBorder: '#737992',
    success: '#6EE7B7',
    successContainer: '#13352C',
    warning: '#FCD34D',
    warningContainer: '#3A2F12',
    danger: '#FCA5A5',
    onDanger: '#3A1A20',
    dangerContainer: '#3A1A20',
    scrim: '#000000B3',
  },
} satisfies Record<ColorMode, Record<string, string>>;

export type ThemeColors = PaletteColors & (typeof MODE_COLORS)['light'];
export type ColorName = keyof ThemeColors;

/** A foreground and its tinted background, for tags, icon circles and banners. */
export const TONES = {
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'secondaryText', background: 'background' },
  scene: { foreground: 'onScene', background: 'sceneControl' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;
export type Tone = keyof typeof TONES;
