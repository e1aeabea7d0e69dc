import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { CELL_COLORS, type CellColor } from '../../../domain/fields';
import { CELL_FONT_SIZE, CELL_PADDING } from '../../../domain/spreadsheet/valueFitting';
import { getCellPalette } from '../../../styles/cellColors';
import { defineStyles, fontFamilies, radii, sizes, type AppTheme } from '../../../styles/theme';

export const ROW_HEADER_WIDTH = sizes.touchTarget;
export const COLUMN_HEADER_HEIGHT = sizes.touchTarget;
const MARKER_SIZE = 10;

const createBaseStyles = defineStyles(({ colors }) => ({
  pane: { overflow: 'hidden' },
  row: { position: 'absolute', flexDirection: 'row' },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  text: {
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: CELL_FONT_SIZE,
    // react-native-web limits a single line to its parent's width by default.
    maxWidth: 10_000,
    userSelect: 'none',
  },
  // Inter's tabular figures also widen hyphens and spaces, so only values use them.
  value: { fontVariant: ['tabular-nums'] },
  error: { color: colors.error, fontFamily: fontFamilies.semibold, fontSize: 12 },
  calculating: { color: colors.onSurfaceVariant },
  overflowingText: { pointerEvents: 'none' },
  // Text may use the padding on the side that it is not aligned to before it is cut off.
  left: { textAlign: 'left', marginRight: 2 - CELL_PADDING },
  center: { textAlign: 'center', marginHorizontal: 2 - CELL_PADDING },
  right: { textAlign: 'right', marginLeft: 2 - CELL_PADDING },
  bold: { fontFamily: fontFamilies.semibold },
  italic: { fontFamily: fontFamilies.italic },
  boldItalic: { fontFamily: fontFamilies.boldItalic },
  commentMarker: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopWidth: MARKER_SIZE,
    borderLeftWidth: MARKER_SIZE,
    borderTopColor: colors.commentMarker,
    borderLeftColor: 'transparent',
  },
  noteMarker: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderTopWidth: MARKER_SIZE - 2,
    borderRightWidth: MARKER_SIZE - 2,
    borderTopColor: colors.document,
    borderRightColor: 'transparent',
  },
  header: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  touchedHeader: { backgroundColor: colors.primaryContainer },
  selectedHeader: { backgroundColor: colors.primary },
  headerText: {
    color: colors.onSurfaceVariant,
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    userSelect: 'none',
  },
  touchedHeaderText: { color: colors.primary },
  selectedHeaderText: { color: colors.onPrimary },
  outline: { position: 'absolute', pointerEvents: 'none' },
  draft: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING - 1,
    backgroundColor: colors.surface,
  },
  handleTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hiddenHandle: { opacity: 0, pointerEvents: 'none' },
  handle: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
  },
  grip: {
    width: 5,
    height: 18,
    marginRight: 10,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
  freezeLine: {
    position: 'absolute',
    backgroundColor: colors.outline,
    opacity: 0.5,
    pointerEvents: 'none',
  },
  rowFreezeLine: { left: 0, right: 0, height: 1.5 },
  columnFreezeLine: { top: 0, bottom: 0, width: 1.5 },
}));

export type GridStyles = ReturnType<typeof createBaseStyles> & {
  fills: Record<CellColor, ViewStyle>;
  textColors: Record<CellColor, TextStyle>;
};

function mapColors<Style extends TextStyle>(
  createStyle: (color: CellColor) => Style,
): Record<CellColor, Style> {
  const entries = CELL_COLORS.map((color) => [color, createStyle(color)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Created once for a grid and passed down, so that a cell needs no hook. */
export function createGridStyles(theme: AppTheme): GridStyles {
  const palette = getCellPalette(theme.dark);
  return {
    ...createBaseStyles(theme),
    fills: mapColors((color) => ({ backgroundColor: palette[color].fill })),
    textColors: mapColors((color) => ({ color: palette[color].text })),
  };
}
