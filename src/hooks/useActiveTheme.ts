import { useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import type { ColorMode } from '../theme/colors';
import { getActiveTheme, type Theme } from '../theme/themes';
import { useIsPro } from './useIsPro';

export function useSystemColorMode(): ColorMode {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useActiveTheme(): Theme {
  const systemMode = useSystemColorMode();
  const isPro = useIsPro();
  return useAppSelector(state =>
    getActiveTheme(state.profile, systemMode, isPro),
  );
}
