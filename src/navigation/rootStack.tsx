import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsOnboarded } from '../store/selectors/startup';
import { helplineScreens } from './routes/helplineRoutes';
import { learnScreens, learnTabs } from './routes/learnRoutes';
import { lockScreens } from './routes/lockRoutes';
import { nightCheckScreens } from './routes/nightCheckRoutes';
import { paywallScreens } from './routes/paywallRoutes';
import { progressScreens, progressTabs } from './routes/progressRoutes';
import {
  documentScreens,
  settingsScreens,
  settingsTabs,
} from './routes/settingsRoutes';
import { themeScreens } from './routes/themeRoutes';
import { urgeScreens } from './routes/urgeRoutes';
import { writeScreens, writeTabs } from './routes/writeRoutes';
import { SetupStack } from './setupStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    ...writeTabs,
    ...learnTabs,
    ...progressTabs,
    ...settingsTabs,
  },
});

function useIsOnboarded(): boolean {
  return useAppSelector(selectIsOnboarded);
}

function useIsOnboarding(): boolean {
  return !useIsOnboarded();
}

// Listed in both groups: a top-level screen would become the launch screen or outlive "Delete all data".
const commonScreens = {
  ...helplineScreens,
  ...lockScreens,
  ...documentScreens,
};

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: {
      if: useIsOnboarding,
      screens: { Setup: SetupStack, ...commonScreens },
    },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...urgeScreens,
        ...nightCheckScreens,
        ...writeScreens,
        ...learnScreens,
        ...progressScreens,
        ...settingsScreens,
        ...themeScreens,
        ...paywallScreens,
        ...commonScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
