import { getContrast, MIN_CONTRAST } from '../../tests/support/contrast';
import { getCellPalette } from './cellColors';
import { darkColors, lightColors } from './colors';

it.each([
  ['light', false, lightColors],
  ['dark', true, darkColors],
])('keeps every text colour legible on every fill in %s mode', (_name, isDark, colors) => {
  const palette = Object.values(getCellPalette(isDark));
  const texts = [colors.onSurface, ...palette.map(({ text }) => text)];
  const fills = [colors.surface, ...palette.map(({ fill }) => fill)];
  const illegiblePairs = texts.flatMap((text) =>
    fills
      .filter((fill) => getContrast(text, fill) < MIN_CONTRAST)
      .map((fill) => `${text} on ${fill}`),
  );
  expect(illegiblePairs).toEqual([]);
});
