import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, radius } from './theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.blueInk,
    background: colors.fill,
    card: colors.white,
    text: colors.text,
    border: colors.line,
    notification: colors.redInk,
  },
};

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.input,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.blueInk,
    primaryContainer: colors.blueTint,
    secondaryContainer: colors.blueTint,
    onSecondaryContainer: colors.blueInk,
    inversePrimary: colors.blueTint,
    inverseSurface: colors.text,
    inverseOnSurface: colors.white,
    error: colors.redInk,
    background: colors.white,
    surface: colors.white,
    surfaceVariant: colors.fillStrong,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    outline: colors.grey,
    outlineVariant: colors.line,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.white,
      level2: colors.white,
      level3: colors.white,
      level4: colors.white,
      level5: colors.white,
    },
  },
};
