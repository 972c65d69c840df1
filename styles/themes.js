import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { colors } from './colors';
import { fonts } from './typography';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.textMuted,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.danger,
    onError: colors.textInverse,
    backdrop: colors.backdrop,
    inverseSurface: colors.surfaceRaised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.textAccent,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.textAccent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: {
    regular: { fontFamily: fonts.medium, fontWeight: 'normal' },
    medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};
