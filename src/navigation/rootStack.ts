import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector } from '../store/hooks';
import { selectIsOnboarded } from '../store/selectors/startup';
import { commonScreens, mainScreens } from './routes';
import { SetupStack } from './setupStack';
import { Tabs } from './tabs';

function useIsOnboarded(): boolean {
  return useAppSelector(selectIsOnboarded);
}

function useIsOnboarding(): boolean {
  return !useIsOnboarded();
}

// commonScreens is in both groups: a top-level screen would become the launch screen or outlive "Delete all data".
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: {
      if: useIsOnboarding,
      screens: { Setup: SetupStack, ...commonScreens },
    },
    Main: {
      if: useIsOnboarded,
      screens: { Tabs, ...mainScreens, ...commonScreens },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
