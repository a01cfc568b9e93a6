import { useColorScheme } from 'react-native';
import { DEFAULT_THEMES, type Theme } from '../theme/themes';

export function useActiveTheme(): Theme {
  return DEFAULT_THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
