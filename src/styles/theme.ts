import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { darkColors, lightColors, type AppColors } from './colors';
import { fontFamilies } from './typography';

export { avatarColors, tones, type ColorName, type Tone } from './colors';
export { fontFamilies, typography, type FontWeight, type TextVariant } from './typography';

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const radii = { small: 8, card: 12, sheet: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 52,
  iconTile: 44,
  formWidth: 420,
  contentWidth: 720,
} as const;

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.04)',
  raised: '0 6px 16px rgba(38, 124, 56, 0.28)',
  sheet: '0 -4px 16px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.16)',
} as const;

export const TRANSITION_DURATION_MS = 220;

export interface AppTheme extends MD3Theme {
  colors: AppColors;
}

const fonts = configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: '400' } });

export const lightTheme: AppTheme = { ...MD3LightTheme, colors: lightColors, fonts };
export const darkTheme: AppTheme = { ...MD3DarkTheme, colors: darkColors, fonts };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Maps the current theme to a style sheet. `createStyles` must be a module-level function. */
export function useStyles<Styles>(createStyles: (theme: AppTheme) => Styles): Styles {
  const theme = useAppTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}

/** Declares the argument of `useStyles`, with the type of `theme` and the result inferred. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): (theme: AppTheme) => Styles {
  return (theme) => StyleSheet.create(createStyles(theme));
}
