import { useSystemFontScale } from '../SystemSettings';

const LARGE_FONT_SCALE = 1.3;

/** Whether the system text size is large enough that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useSystemFontScale() >= LARGE_FONT_SCALE;
}
