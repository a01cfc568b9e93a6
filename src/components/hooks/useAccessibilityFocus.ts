import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Screen readers ignore a focus request during a screen transition. */
const FOCUS_DELAY_MS = 400;

/** Returns a ref for an accessible View that takes screen reader focus on mount and when `focusKey` changes. */
export function useAccessibilityFocus(
  focusKey?: string | number,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current !== null) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusKey]);
  return viewRef;
}
