import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { RootStack } from './rootStack';
import { useNotificationRouting } from './useNotificationRouting';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const { mode, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  useNotificationRouting(navigationRef);
  // Only the background shows, behind screens in transition.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [mode, colors.background],
  );
  return (
    <Navigation
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    />
  );
}
