import { useEffect } from 'react';
import { useServices } from '../../services/Services';
import { useLatestCallback } from './useLatestCallback';
import { useScreenFocus } from './useScreenFocus';

/** Calls `onPress` in place of Android's Back action while `isEnabled` and the enclosing screen is focused. */
export function useBackButton(
  onPress: () => void,
  isEnabled: boolean = true,
): void {
  const { backButton } = useServices();
  const { isFocused } = useScreenFocus();
  const handlePress = useLatestCallback(() => {
    if (!isFocused()) {
      return false;
    }
    onPress();
    return true;
  });
  useEffect(
    () => (isEnabled ? backButton.subscribe(handlePress) : undefined),
    [backButton, handlePress, isEnabled],
  );
}
