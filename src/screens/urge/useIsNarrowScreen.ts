import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** Whether two controls side by side need their compact form to keep their labels from wrapping. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
