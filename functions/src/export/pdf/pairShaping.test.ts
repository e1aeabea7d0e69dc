import fc from 'fast-check';
import type { GlyphRun } from 'fontkit';
import { openFont, TEXT_FONT_PATHS } from './fonts';
import { enablePairShaping, SHAPING_FEATURES } from './pairShaping';

const CHARACTERS = [...'AVTWYfijlrty147/.,->( éßłΑΤάТУдё“’—€\u0301\u00ad'];

function describeRun({ glyphs, positions, advanceWidth }: GlyphRun) {
  return {
    glyphs: glyphs.map(({ id, codePoints }) => ({ id, codePoints })),
    positions: positions.map((position) => ({ ...position })),
    advanceWidth,
  };
}

it.each(Object.entries(TEXT_FONT_PATHS))('shapes %s text as fontkit does', (_style, fontPath) => {
  const font = openFont(fontPath);
  const pairShapedFont = enablePairShaping(font);

  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...CHARACTERS) }), (text) => {
      const expected = describeRun(font.layout(text, SHAPING_FEATURES));
      expect(describeRun(pairShapedFont.layout(text))).toEqual(expected);
    }),
    { seed: 7, numRuns: 300 },
  );
});
