import type { Font, Glyph, GlyphRun } from 'fontkit';
import { getOrCreate } from '../../../../src/domain/maps';

// Inter's contextual alternates only shift punctuation. Without them it has no ligatures, so in text
// without combining marks a glyph's advance depends only on the next character.
export const SHAPING_FEATURES = { calt: false };

/** Latin, Greek and Cyrillic letters and common punctuation, without the invisible soft hyphen. */
const PAIR_SHAPED_TEXT = /^[ -~\xa0-\xac\xae-\u017f\u0386-\u03ce\u0400-\u045f\u2010-\u2026€]*$/;

interface ShapedCharacter {
  glyph: Glyph | undefined;
  /** Includes the kerning against the next character. */
  xAdvance: number;
}

/**
 * Returns Inter's `font` with a `layout` that shapes each pair of characters once. PDFKit otherwise
 * shapes each distinct word of each document, which takes most of the time of an export.
 */
export function enablePairShaping(font: Font): Font {
  const shapedCharactersByPair = new Map<string, ShapedCharacter>();

  function shapeFirstCharacter(pair: string): ShapedCharacter {
    return getOrCreate(shapedCharactersByPair, pair, () => {
      const { glyphs, positions } = font.layout(pair, SHAPING_FEATURES);
      return { glyph: glyphs[0], xAdvance: positions[0]?.xAdvance ?? 0 };
    });
  }

  function layOutGlyphs(text: string): GlyphRun {
    if (!PAIR_SHAPED_TEXT.test(text)) return font.layout(text, SHAPING_FEATURES);
    const characters = text
      .split('')
      .map((_, index) => shapeFirstCharacter(text.slice(index, index + 2)));
    const positions = characters.map(({ xAdvance }) => ({
      xAdvance,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return {
      glyphs: characters.map(({ glyph }) => glyph),
      positions,
      // A getter, as in fontkit, since PDFKit scales the positions before it reads the width.
      get advanceWidth() {
        return positions.reduce((total, { xAdvance }) => total + xAdvance, 0);
      },
    } as GlyphRun;
  }

  return Object.assign(Object.create(font) as Font, { layout: layOutGlyphs });
}
