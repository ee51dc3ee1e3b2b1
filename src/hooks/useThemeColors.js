import { useColorScheme } from 'react-native';
import { COLORS } from '@constants/theme';

export function useThemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the named colours, for props that take no class name. */
export function useThemeColors() {
  return COLORS[useThemeName()];
}
