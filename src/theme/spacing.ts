export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = { small: 12, card: 16, panel: 32, round: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MAX_CONTENT_WIDTH = 600;
export const MIN_TOUCH_SIZE = 44;
/** The minimum height of a button or an input. */
export const CONTROL_HEIGHT = 54;
