import { getColorChannels } from '../src/theme/mixColors';

export const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(color: string): number {
  const [red, green, blue] = getColorChannels(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast ratio of two "#RRGGBB" colors. */
export function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
