import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LearnHubScreen } from '../screens/learn/LearnHubScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SettingsMenuScreen } from '../screens/settings/SettingsMenuScreen';
import { WriteHubScreen } from '../screens/write/WriteHubScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Write: WriteHubScreen,
    Learn: LearnHubScreen,
    Progress: ProgressScreen,
    Settings: SettingsMenuScreen,
  },
});
