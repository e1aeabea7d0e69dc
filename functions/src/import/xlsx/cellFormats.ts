import type { Color, Style, Workbook } from '@jsfkit/types';

import { type CellColor, type CellFormat, cellFormatSchema } from '../../../../src/domain/fields';

type ColorConverter = (color: Color | undefined) => CellColor | undefined;

/** Each named colour with the hue, in degrees, at which the next begins. */
const HUE_RANGES: readonly [CellColor, number][] = [
  ['red', 15],
  ['orange', 42],
  ['yellow', 70],
  ['green', 165],
  ['blue', 245],
  ['purple', 330],
];
const MIN_CHROMA = 18;
const WHITE_THRESHOLD = 250;
const BLACK_THRESHOLD = 72;

function getHue(red: number, green: number, blue: number): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** Black and white are the defaults, which each theme draws in its own way. */
function findNearestColor(red: number, green: number, blue: number): CellColor | undefined {
  const [darkest, brightest] = [Math.min(red, green, blue), Math.max(red, green, blue)];
  if (darkest >= WHITE_THRESHOLD || brightest <= BLACK_THRESHOLD) return undefined;
  if (brightest - darkest < MIN_CHROMA) return 'gray';
  const hue = getHue(red, green, blue);
  return HUE_RANGES.find(([, endHue]) => hue < endHue)?.[0] ?? 'red';
}

function convertStyle(
  style: Style,
  defaultTextColor: CellColor | undefined,
  convertColor: ColorConverter,
): CellFormat | undefined {
  const { shape } = cellFormatSchema;
  const textColor = convertColor(style.color);
  const fields: CellFormat = {
    numberFormat: /^general$/i.test(style.numberFormat ?? '')
      ? undefined
      : shape.numberFormat.safeParse(style.numberFormat).data,
    bold: style.bold || undefined,
    italic: style.italic || undefined,
    alignment: shape.alignment.safeParse(style.horizontalAlignment).data,
    textColor: textColor === defaultTextColor ? undefined : textColor,
    fillColor: convertColor(style.fillColor),
  };
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** The format for each style index of `workbook`; undefined where it has the default look. */
export async function convertStyles(workbook: Workbook): Promise<(CellFormat | undefined)[]> {
  // This package has no entry point for `require`.
  const { THEMES, toRGBA } = await import('@jsfkit/utils');
  const theme = workbook.theme ?? THEMES[workbook.themeId ?? ''];
  const convertColor: ColorConverter = (color) => {
    if (!color) return undefined;
    const [red, green, blue] = toRGBA(color, theme?.colorScheme);
    return findNearestColor(red, green, blue);
  };
  const styles = workbook.styles ?? [];
  const defaultTextColor = convertColor(styles[0]?.color);
  return styles.map((style) => convertStyle(style, defaultTextColor, convertColor));
}
