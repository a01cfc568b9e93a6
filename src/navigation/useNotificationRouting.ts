import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

export function useNotificationRouting(
  _navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {}
