import type { MD3Theme } from 'react-native-paper';

const lightPalette = {
  background: '#f8f9fa',
  surface: '#ffffff',
  surfaceVariant: '#f1f3f5',
  outline: '#868e96',
  outlineVariant: '#e3e6ea',
  onSurface: '#212529',
  onSurfaceVariant: '#666e76',
  primary: '#267c38',
  primaryContainer: '#ebfbee',
  onPrimary: '#ffffff',
  primaryGradientStart: '#29853c',
  primaryGradientEnd: '#1e6b2c',
  error: '#c92a2a',
  errorContainer: '#fff5f5',
  onError: '#ffffff',
  warning: '#a85400',
  warningContainer: '#fff4e6',
  document: '#1864ab',
  documentContainer: '#e7f5ff',
  chat: '#6741d9',
  chatContainer: '#f3f0ff',
  commentMarker: '#f08c00',
  highlight: '#fff3bf',
  onAvatar: '#ffffff',
  inverseSurface: '#212529',
  inverseOnSurface: '#f8f9fa',
  inversePrimary: '#69db7c',
  surfaceDisabled: 'rgba(33, 37, 41, 0.12)',
  onSurfaceDisabled: 'rgba(33, 37, 41, 0.38)',
  backdrop: 'rgba(15, 17, 23, 0.45)',
  shadow: '#000000',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#0f1117',
  surface: '#1a1d27',
  surfaceVariant: '#252836',
  outline: '#747c8a',
  outlineVariant: '#2d3142',
  onSurface: '#f1f3f5',
  onSurfaceVariant: '#9aa2ad',
  primary: '#40c057',
  primaryContainer: '#0d2b14',
  onPrimary: '#06210d',
  primaryGradientStart: '#51cf66',
  primaryGradientEnd: '#37b24d',
  error: '#ff8787',
  errorContainer: '#2d1515',
  onError: '#2d1515',
  warning: '#ffc078',
  warningContainer: '#33230f',
  document: '#74c0fc',
  documentContainer: '#12263a',
  chat: '#b197fc',
  chatContainer: '#241c45',
  commentMarker: '#f08c00',
  highlight: '#4d3f0a',
  onAvatar: '#ffffff',
  inverseSurface: '#f1f3f5',
  inverseOnSurface: '#212529',
  inversePrimary: '#1e6b2c',
  surfaceDisabled: 'rgba(241, 243, 245, 0.12)',
  onSurfaceDisabled: 'rgba(241, 243, 245, 0.38)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: '#000000',
};

export type AppColors = MD3Theme['colors'] & Palette;

export type ColorName = Exclude<keyof AppColors, 'elevation'>;

/** Derives Paper's remaining tokens from `palette`, so that none keeps its default purple. */
function createColors(palette: Palette): AppColors {
  return {
    ...palette,
    onBackground: palette.onSurface,
    onPrimaryContainer: palette.primary,
    onErrorContainer: palette.error,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.primary,
    tertiary: palette.document,
    onTertiary: palette.surface,
    tertiaryContainer: palette.documentContainer,
    onTertiaryContainer: palette.document,
    scrim: palette.shadow,
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  };
}

export const lightColors = createColors(lightPalette);
export const darkColors = createColors(darkPalette);

/** Avatar backgrounds, used in both appearances under `onAvatar` text. */
export const avatarColors = [
  '#267c38',
  '#6741d9',
  '#1864ab',
  '#c2255c',
  '#0b7285',
  '#a85400',
  '#9c36b5',
  '#364fc7',
] as const;

/** Foreground and background tokens of tinted elements: pills, icon tiles and banners. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  document: { foreground: 'document', background: 'documentContainer' },
  chat: { foreground: 'chat', background: 'chatContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
