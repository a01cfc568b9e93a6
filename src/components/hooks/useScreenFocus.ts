import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

interface ScreenFocus {
  isFocused(): boolean;
  subscribe(listener: () => void): () => void;
}

/** Observes the enclosing screen's focus without rendering. Content outside the navigator is always focused. */
export function useScreenFocus(): ScreenFocus {
  const navigation = useContext(NavigationContext);
  return useMemo(
    () => ({
      isFocused: () => navigation?.isFocused() ?? true,
      subscribe: listener => {
        const unsubscribeFocus = navigation?.addListener('focus', listener);
        const unsubscribeBlur = navigation?.addListener('blur', listener);
        return () => {
          unsubscribeFocus?.();
          unsubscribeBlur?.();
        };
      },
    }),
    [navigation],
  );
}
