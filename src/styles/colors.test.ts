import { avatarColors, darkColors, lightColors, tones, type ColorName } from './colors';

const MINIMUM_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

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
      ([text, background]) => getContrast(colors[text], colors[background]) < MINIMUM_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it('give initials a contrast of 4.5:1 on every avatar colour', () => {
    const failingColors = avatarColors.filter(
      (color) => getContrast(colors.onAvatar, color) < MINIMUM_CONTRAST,
    );

    expect(failingColors).toEqual([]);
  });
});
