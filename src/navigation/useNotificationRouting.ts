import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppLock } from '../hooks/useAppLock';
import { useServices } from '../services/Services';
import { useAppSelector } from '../store/hooks';
import { selectIsOnboarded } from '../store/selectors/startup';

/**
 * Opens the screen of a pressed notification. The notifier buffers a press while nothing is
 * subscribed. Call this in the navigator's parent, whose effects run once the navigator is ready.
 */
export function useNotificationRouting(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const { notifier } = useServices();
  const { isLocked } = useAppLock();
  const isOnboarded = useAppSelector(selectIsOnboarded);

  useEffect(() => {
    if (isLocked || !isOnboarded) {
      return undefined;
    }
    return notifier.subscribeToPress(route => {
      if (route.name === 'Milestone') {
        navigationRef.navigate('Milestone', { days: route.days });
      } else {
        // `pop` returns to an open form, since a second one would share its draft.
        navigationRef.navigate('NightCheck', undefined, { pop: true });
      }
    });
  }, [isLocked, isOnboarded, navigationRef, notifier]);
}
