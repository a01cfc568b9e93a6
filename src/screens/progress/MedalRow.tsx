import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Inline } from '../../components/Stack';

/** The maximum number of medals in a MedalRow. */
export const MEDAL_COUNT = 5;
const MAX_MEDAL_SIZE = 54;

/** Returns the size at which MEDAL_COUNT medals fit. Margins and gaps take the width of two more. */
export function useMedalSize(): number {
  const { width } = useSafeAreaFrame();
  return Math.min(MAX_MEDAL_SIZE, Math.floor(width / (MEDAL_COUNT + 2)));
}

/** Spreads a full row of medals across its width, and packs a shorter one at the start. */
export function MedalRow({
  children,
}: {
  children: ReactElement[];
}): ReactElement | null {
  if (children.length === 0) {
    return null;
  }
  return children.length === MEDAL_COUNT ? (
    <Inline justify="space-between">{children}</Inline>
  ) : (
    <Inline gap="md">{children}</Inline>
  );
}
