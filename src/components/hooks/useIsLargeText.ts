import { useServices } from '../../services/Services';

const LARGE_FONT_SCALE = 1.3;

/** Whether the system text size is large enough that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  const { useFontScale } = useServices();
  return useFontScale() >= LARGE_FONT_SCALE;
}
