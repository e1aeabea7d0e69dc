import { getContrast, MIN_CONTRAST } from '../../tests/support/contrast';
import { avatarColors, darkColors, lightColors, tones, type ColorName } from './colors';

const textColors: ColorName[] = ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning'];
const pageColors: ColorName[] = ['background', 'surface', 'surfaceVariant'];

const colorPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((text) => pageColors.map((page): [ColorName, ColorName] => [text, page])),
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryGradientStart'],
  ['onPrimary', 'primaryGradientEnd'],
  ['onError', 'error'],
  ['onSurface', 'highlight'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  it('give all text a contrast of 4.5:1', () => {
    const failingPairs = colorPairs.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it('give initials a contrast of 4.5:1 on every avatar colour', () => {
    const failingColors = avatarColors.filter(
      (color) => getContrast(colors.onAvatar, color) < MIN_CONTRAST,
    );

    expect(failingColors).toEqual([]);
  });
});
