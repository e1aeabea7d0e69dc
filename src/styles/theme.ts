import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { getOrCreate } from '../domain/maps';
import { darkColors, lightColors, type AppColors } from './colors';
import { fontFamilies } from './typography';

export { avatarColors, tones, type ColorName, type Tone } from './colors';
export {
  fontFamilies,
  fontScaleLimits,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const radii = { small: 8, card: 12, bubble: 18, sheet: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 52,
  iconTile: 44,
  avatar: 40,
  formWidth: 420,
  contentWidth: 720,
} as const;

/** The style of content that is centred at a readable width on a wide screen. */
export const centeredColumn = {
  width: '100%',
  maxWidth: sizes.contentWidth,
  alignSelf: 'center',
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

/** Returns the style sheet that `createStyles`, from `defineStyles`, has for the current theme. */
export function useStyles<Styles>(createStyles: (theme: AppTheme) => Styles): Styles {
  return createStyles(useAppTheme());
}

/** Declares the argument of `useStyles`. Each theme's style sheet is created once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): (theme: AppTheme) => Styles {
  const stylesByColors = new Map<AppColors, Styles>();
  return (theme) =>
    getOrCreate(stylesByColors, theme.colors, () => StyleSheet.create(createStyles(theme)));
}
