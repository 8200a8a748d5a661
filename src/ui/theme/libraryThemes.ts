import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { FIXED, type Palette } from './palettes';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = palette;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.accent.ink,
      onPrimary: palette.onSolid,
      primaryContainer: palette.accent.fill,
      onPrimaryContainer: palette.accent.ink,
      secondary: palette.secondText,
      secondaryContainer: palette.accent.fill,
      onSecondaryContainer: palette.accent.ink,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.rule,
      onSurfaceVariant: palette.faintText,
      surfaceDisabled: palette.neutral.fill,
      onSurfaceDisabled: palette.faintText,
      outline: palette.fieldOutline,
      outlineVariant: palette.rule,
      error: palette.error.ink,
      onError: palette.onSolid,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      backdrop: FIXED.scrim,
      elevation: { ...base.colors.elevation, level1: card, level2: card, level3: card },
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...(palette.dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.accent.ink,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.rule,
      notification: palette.error.ink,
    },
  };
}
