/** Returns the red, green and blue values of "#RRGGBB", from 0 to 255. */
export function getColorChannels(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

/** Returns `overlay` drawn on `base` at `opacity`, from 0 to 1. Colors are "#RRGGBB". */
export function mixColors(
  base: string,
  overlay: string,
  opacity: number,
): string {
  const overlayChannels = getColorChannels(overlay);
  const hexChannels = getColorChannels(base).map((channel, index) =>
    Math.round(channel + (overlayChannels[index] - channel) * opacity)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}
