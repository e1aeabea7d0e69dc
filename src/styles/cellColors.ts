import type { CellColor } from '../domain/fields';

export type CellPalette = Record<CellColor, { text: string; fill: string }>;

// Every text colour reaches a contrast of 4.5 on the surface and on every fill of its palette.

const lightPalette: CellPalette = {
  gray: { text: '#565e66', fill: '#e9ecef' },
  red: { text: '#b82020', fill: '#ffe3e3' },
  orange: { text: '#9e4a00', fill: '#ffe8cc' },
  yellow: { text: '#7a6000', fill: '#fff3bf' },
  green: { text: '#1e6b2c', fill: '#d3f9d8' },
  blue: { text: '#1864ab', fill: '#dcefff' },
  purple: { text: '#6741d9', fill: '#ebe4ff' },
};

const darkPalette: CellPalette = {
  gray: { text: '#adb5bd', fill: '#313545' },
  red: { text: '#ff9696', fill: '#4a1f22' },
  orange: { text: '#ffb066', fill: '#472c10' },
  yellow: { text: '#ffe066', fill: '#40370d' },
  green: { text: '#69db7c', fill: '#143a1e' },
  blue: { text: '#74c0fc', fill: '#15314d' },
  purple: { text: '#bda7fd', fill: '#30265c' },
};

/** Green is left out, because it marks the selection. */
const REFERENCE_COLORS = ['blue', 'purple', 'orange', 'red', 'yellow'] as const;

export function getCellPalette(isDark: boolean): CellPalette {
  return isDark ? darkPalette : lightPalette;
}

/** The colours that a formula's reference has in the formula bar and on the grid. */
export function getReferenceColors(colorIndex: number, isDark: boolean): CellPalette[CellColor] {
  const color = REFERENCE_COLORS[colorIndex % REFERENCE_COLORS.length] ?? 'blue';
  return getCellPalette(isDark)[color];
}
