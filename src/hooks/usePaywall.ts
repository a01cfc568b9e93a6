import { useNavigation } from '@react-navigation/native';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import { hasProAccess } from '../domain/entitlement';
import type { ProFeature } from '../domain/freeLimits';
import { useServices } from '../services/Services';
import { useAppStore } from '../store/hooks';

/** Opens the paywall for `feature`. `onUnlocked` runs if the user returns to this screen with Pro. */
type OpenPaywall = (feature?: ProFeature, onUnlocked?: () => void) => void;

export function usePaywall(): OpenPaywall {
  const navigation = useNavigation();
  const store = useAppStore();
  const { clock } = useServices();

  return useLatestCallback<Parameters<OpenPaywall>, void>(
    (feature, onUnlocked) => {
      if (!navigation.isFocused()) {
        return;
      }
      navigation.navigate('Paywall', { feature });
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (hasProAccess(store.getState().entitlement, clock.now())) {
          onUnlocked?.();
        }
      });
    },
  );
}
