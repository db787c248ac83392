import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
} from 'react-native-paper';
import { darkColors, lightColors } from './colors';
import { fontFamilies } from './tokens';

const createFont = weight => ({
  fontFamily: fontFamilies[weight],
  fontWeight: '400',
});

function createPaperColors(colors) {
  const accentRoles = ['Primary', 'Secondary', 'Tertiary'].flatMap(role => [
    [role.toLowerCase(), colors.accent],
    [`on${role}`, colors.background],
    [`${role.toLowerCase()}Container`, colors.accentTint],
    [`on${role}Container`, colors.accent],
  ]);
  const elevationLevels = [0, 1, 2, 3, 4, 5].map(level => [
    `level${level}`,
    level === 0 ? colors.transparent : colors.card,
  ]);
  return {
    ...Object.fromEntries(accentRoles),
    background: colors.background,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.inset,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.inset,
    onSurfaceDisabled: colors.muted,
    inverseSurface: colors.inverse,
    inverseOnSurface: colors.onDark,
    inversePrimary: colors.primary,
    outline: colors.border,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.overlay,
    elevation: Object.fromEntries(elevationLevels),
  };
}

function createTheme(colors, paperBase, navigationBase) {
  return {
    ...paperBase,
    colors: { ...paperBase.colors, ...createPaperColors(colors) },
    fonts: configureFonts({ config: createFont('regular') }),
    appColors: colors,
    navigationTheme: {
      ...navigationBase,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.badge,
      },
      fonts: {
        regular: createFont('regular'),
        medium: createFont('medium'),
        bold: createFont('bold'),
        heavy: createFont('extraBold'),
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, MD3LightTheme, DefaultTheme);
export const darkTheme = createTheme(darkColors, MD3DarkTheme, DarkTheme);
