import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';
import type { TextRun } from '../../../../src/domain/inlineContent';
import { getOrCreate } from '../../../../src/domain/maps';
import { listCjkFontPaths } from './cjkSubsets';
import { enablePairShaping } from './pairShaping';

export interface Typeface {
  font: Font;
  /** False for a fallback font, whose bold and italic are simulated. */
  hasOwnStyles: boolean;
}

const REGULAR_WEIGHT = 400;
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\ufe0f/u;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

function getGoogleFontPath(packageName: string, family: string, style = '400Regular'): string {
  return `@expo-google-fonts/${packageName}/${style}/${family}_${style}.ttf`;
}

export const TEXT_FONT_PATHS = {
  regular: getGoogleFontPath('inter', 'Inter'),
  bold: getGoogleFontPath('inter', 'Inter', '700Bold'),
  italic: getGoogleFontPath('inter', 'Inter', '400Regular_Italic'),
  boldItalic: getGoogleFontPath('inter', 'Inter', '700Bold_Italic'),
};
const CODE_FONT_PATH = getGoogleFontPath('noto-sans-mono', 'NotoSansMono');
const EMOJI_FONT_PATH = getGoogleFontPath('noto-emoji', 'NotoEmoji');
const FALLBACK_FONT_PATHS = [
  getGoogleFontPath('noto-sans-arabic', 'NotoSansArabic'),
  getGoogleFontPath('noto-sans-hebrew', 'NotoSansHebrew'),
  getGoogleFontPath('noto-sans-devanagari', 'NotoSansDevanagari'),
  getGoogleFontPath('noto-sans-thai', 'NotoSansThai'),
  CODE_FONT_PATH,
  EMOJI_FONT_PATH,
];

const typefacesByPath = new Map<string, Typeface>();
const fallbacksByCharacter = new Map<string, Typeface | undefined>();

export function openFont(modulePath: string): Font {
  return createFont(readFileSync(require.resolve(modulePath))) as Font;
}

function loadTypeface(fontPath: string): Typeface {
  return getOrCreate(typefacesByPath, fontPath, () => {
    const font = openFont(fontPath);
    if (Object.values(TEXT_FONT_PATHS).includes(fontPath)) {
      return { font: enablePairShaping(font), hasOwnStyles: true };
    }
    // The default instance of the variable fonts is the thinnest.
    const instance = font.variationAxes.wght ? font.getVariation({ wght: REGULAR_WEIGHT }) : font;
    return { font: instance, hasOwnStyles: false };
  });
}

function hasGlyphs({ font }: Typeface, text: string): boolean {
  return [...text.replace(INVISIBLE_CHARACTERS, '')].every((character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

function findFallback(character: string): Typeface | undefined {
  if (!fallbacksByCharacter.has(character)) {
    const cjkFontPaths = listCjkFontPaths(character.codePointAt(0) ?? 0);
    const fontPath = [...FALLBACK_FONT_PATHS, ...cjkFontPaths].find((candidate) =>
      hasGlyphs(loadTypeface(candidate), character),
    );
    fallbacksByCharacter.set(character, fontPath ? loadTypeface(fontPath) : undefined);
  }
  return fallbacksByCharacter.get(character);
}

export function getPrimaryTypeface({ bold, italic, code }: TextRun): Typeface {
  if (code) return loadTypeface(CODE_FONT_PATH);
  if (bold) return loadTypeface(italic ? TEXT_FONT_PATHS.boldItalic : TEXT_FONT_PATHS.bold);
  return loadTypeface(italic ? TEXT_FONT_PATHS.italic : TEXT_FONT_PATHS.regular);
}

/** Selects the font for one grapheme `cluster` of `run`, since PDFKit has no font fallback. */
export function selectTypeface(cluster: string, run: TextRun): Typeface {
  if (EMOJI_PRESENTATION.test(cluster)) return loadTypeface(EMOJI_FONT_PATH);
  const primaryTypeface = getPrimaryTypeface(run);
  if (hasGlyphs(primaryTypeface, cluster)) return primaryTypeface;
  const [baseCharacter = ''] = cluster;
  return findFallback(baseCharacter) ?? primaryTypeface;
}

export function setFont(pdf: PDFKit.PDFDocument, { font }: Typeface, fontSize: number): void {
  // PDFKit accepts a fontkit font, but its type declarations predate that.
  pdf.font(font as unknown as PDFKit.Mixins.PDFFontSource, fontSize);
}
