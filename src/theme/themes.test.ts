import { getContrast, MIN_TEXT_CONTRAST } from '../../test/contrast';
import { FREE_THEME_IDS } from '../domain/freeLimits';
import { TONES, type ColorName, type ThemeColors } from './colors';
import { getColorChannels, mixColors } from './mixColors';
import { getActiveTheme, THEMES } from './themes';

type ColorPair = [foreground: ColorName, background: ColorName];

const MIN_CONTROL_CONTRAST = 3;
/** The Euclidean RGB distance, over the sky, the back hill and the primary color, that tells two themes apart. */
const MIN_THEME_DISTANCE = 45;

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'primaryText',
  'success',
  'warning',
  'danger',
];
const PAGE_COLORS: ColorName[] = ['background', 'surface', 'primaryContainer'];
const STATUS_COLORS: ColorName[] = [
  'successContainer',
  'warningContainer',
  'dangerContainer',
];
const SCENE_COLORS: ColorName[] = ['skyStart', 'skyEnd', 'hillFront'];

function combineColors(
  foregrounds: ColorName[],
  backgrounds: ColorName[],
): ColorPair[] {
  return foregrounds.flatMap(foreground =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(TEXT_COLORS, PAGE_COLORS),
  ...combineColors(['text', 'secondaryText'], STATUS_COLORS),
  ...combineColors(['onScene'], SCENE_COLORS),
  ...[TONES.success, TONES.warning, TONES.danger].map(
    ({ foreground, background }): ColorPair => [foreground, background],
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['hillFront', 'onScene'],
  ['onSun', 'sunTop'],
  ['onSun', 'sunBottom'],
];

const CONTROL_PAIRS: ColorPair[] = [
  ...combineColors(['primary'], PAGE_COLORS),
  ['inputBorder', 'surface'],
];

function findLowContrastPairs(
  colors: ThemeColors,
  pairs: ColorPair[],
  minContrast: number,
): ColorPair[] {
  return pairs.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < minContrast,
  );
}

function getThemeDistance(first: ThemeColors, second: ThemeColors): number {
  const [firstChannels, secondChannels] = [first, second].map(colors =>
    [colors.skyEnd, colors.hillBack, colors.primary].flatMap(getColorChannels),
  );
  return Math.hypot(
    ...firstChannels.map((channel, index) => channel - secondChannels[index]),
  );
}

describe.each(THEMES)('$name', ({ id, colors }) => {
  it('keeps every text color at 4.5:1 on its backgrounds', () => {
    expect(findLowContrastPairs(colors, TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual(
      [],
    );
  });

  it('keeps text at 4.5:1 on a translucent control anywhere in the scene', () => {
    const opacity = parseInt(colors.sceneControl.slice(7), 16) / 255;

    const contrasts = SCENE_COLORS.map(name =>
      getContrast(
        colors.onScene,
        mixColors(colors[name], colors.sceneControl, opacity),
      ),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('keeps the outlines of controls at 3:1', () => {
    expect(
      findLowContrastPairs(colors, CONTROL_PAIRS, MIN_CONTROL_CONTRAST),
    ).toEqual([]);
  });

  it('differs from every other theme', () => {
    const similarThemes = THEMES.filter(
      other => getThemeDistance(colors, other.colors) < MIN_THEME_DISTANCE,
    );

    expect(similarThemes.map(theme => theme.id)).toEqual([id]);
  });
});

describe('THEMES', () => {
  it.each(['id', 'name'] as const)('has 36 themes with a distinct %s', key => {
    expect(new Set(THEMES.map(theme => theme[key])).size).toBe(36);
  });

  it('starts with the free themes', () => {
    expect(THEMES.slice(0, 4).map(theme => theme.id)).toEqual(FREE_THEME_IDS);
  });
});

describe('getActiveTheme', () => {
  it.each([
    ['peony', false, 'dark', true, 'peony'],
    ['peony', true, 'dark', true, 'plum'],
    ['plum', true, 'light', true, 'peony'],
    ['sea-glass', true, 'dark', false, 'deep-sea'],
    ['peony', false, 'dark', false, 'daybreak'],
    ['plum', false, 'light', false, 'midnight'],
    ['peony', true, 'dark', false, 'midnight'],
    ['unknown', false, 'dark', true, 'midnight'],
  ] as const)(
    'resolves %s with followsSystemColorScheme %s, systemMode %s and isPro %s to %s',
    (themeId, followsSystemColorScheme, systemMode, isPro, expectedId) => {
      const settings = { themeId, followsSystemColorScheme };

      expect(getActiveTheme(settings, systemMode, isPro).id).toBe(expectedId);
    },
  );

  it("follows the phone's mode before onboarding", () => {
    expect(getActiveTheme(null, 'dark', false).id).toBe('midnight');
  });
});
