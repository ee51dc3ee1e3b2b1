import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { COLORS } from './theme';

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.action,
    },
  };
}
