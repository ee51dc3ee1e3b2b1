import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { COLORS, FONT_FAMILIES } from './theme';

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, COLORS.dark),
};

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.sans } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.action,
      onPrimary: colors['on-action'],
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.line,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      outline: colors['line-strong'],
      error: colors.danger,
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
