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
  gray: '#666e76',
  red: '#c92a2a',
  orange: '#c2570c',
  yellow: '#8a7400',
  green: '#267c38',
  blue: '#1864ab',
  purple: '#6741d9',
};

export const CELL_FILL_COLORS: Record<CellColor, string> = {
  gray: '#e9ecef',
  red: '#ffe3e3',
  orange: '#ffe8cc',
  yellow: '#fff9bf',
  green: '#d3f9d8',
  blue: '#d0ebff',
  purple: '#e5dbff',
};
