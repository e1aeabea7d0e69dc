import { getCellPalette } from './cellColors';
import { darkColors, lightColors } from './colors';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', false, lightColors],
  ['dark', true, darkColors],
])('keeps every text colour legible on every fill in %s mode', (_name, isDark, colors) => {
  const palette = Object.values(getCellPalette(isDark));
  const texts = [colors.onSurface, ...palette.map(({ text }) => text)];
  const fills = [colors.surface, ...palette.map(({ fill }) => fill)];
  const illegiblePairs = texts.flatMap((text) =>
    fills.filter((fill) => getContrast(text, fill) < 4.5).map((fill) => `${text} on ${fill}`),
  );
  expect(illegiblePairs).toEqual([]);
});
