import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { COLORS } from './theme';

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark),
};

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};

/** Sets the colours of the Paper components in use: Switch and Modal. */
function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.action,
      backdrop: 'rgba(3, 7, 18, 0.55)',
    },
  };
}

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
