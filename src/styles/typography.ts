import type { TextStyle } from 'react-native';

/** One family for each font file. Select a weight with these names, never with `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
  italic: 'Inter-Italic',
  boldItalic: 'Inter-BoldItalic',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** The values of `maxFontSizeMultiplier`, for the system's text size setting. */
export const fontScaleLimits = {
  content: 2,
  /** Keeps a title larger than the body under it, and its words on one line each. */
  title: 1.7,
  /** Screen titles, and bars that do not scroll and share the screen with the keyboard. */
  chrome: 1.4,
} as const;

const { regular, semibold, bold, extrabold } = fontFamilies;

export const typography = {
  screenTitle: { fontFamily: extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  header: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  document: { fontFamily: regular, fontSize: 16, lineHeight: 25 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
