import type { CellColor } from '../../../src/domain/fields';

/** Colours on paper, which match the app's light theme. */
export const PRINT_COLORS = {
  text: '#212529',
  secondaryText: '#666e76',
  link: '#1864ab',
  accent: '#267c38',
  onAccent: '#ffffff',
  checkboxBorder: '#868e96',
  tableBorder: '#ced4da',
  codeBackground: '#f1f3f5',
} as const;

export const CELL_TEXT_COLORS: Record<CellColor, string> = {
  gray: '#565e66',
  red: '#b82020',
  orange: '#9e4a00',
  yellow: '#7a6000',
  green: '#1e6b2c',
  blue: '#1864ab',
  purple: '#6741d9',
};

export const CELL_FILL_COLORS: Record<CellColor, string> = {
  gray: '#e9ecef',
  red: '#ffe3e3',
  orange: '#ffe8cc',
  yellow: '#fff3bf',
  green: '#d3f9d8',
  blue: '#dcefff',
  purple: '#ebe4ff',
};
