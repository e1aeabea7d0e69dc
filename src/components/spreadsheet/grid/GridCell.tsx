import { memo, type ReactElement } from 'react';
import { Pressable, Text, View, type TextStyle } from 'react-native';

import { formatCellLabel, type CellDisplay, type GridPosition } from '../../../domain/spreadsheet';
import {
  CELL_PADDING,
  getValueFontSize,
  MAX_CELL_FONT_SCALE,
} from '../../../domain/spreadsheet/valueFitting';
import { i18n } from '../../../locales';
import { hasShiftKey } from '../keyPress';
import type { GridStyles } from './gridStyles';

const LONG_PRESS_DELAY_MS = 400;
/** More than the widest cell shows. Laying out the rest of a long text would only cost time. */
const MAX_DRAWN_LENGTH = 200;
/** The padding on one side, the margin that text keeps on the other, and the border. */
const TEXT_INSET = CELL_PADDING + 3;

export type CellHandlers = {
  onPress(position: GridPosition, isExtending: boolean): void;
  onLongPress(position: GridPosition): void;
};

type GridCellProps = CellDisplay &
  GridPosition & {
    width: number;
    scale: number;
    /** The width of the empty cells to the right that long text may cover. */
    overflowWidth: number;
    isActive: boolean;
    handlers: CellHandlers;
    styles: GridStyles;
  };

function getFontStyle({ isBold, isItalic, styles }: GridCellProps): TextStyle | undefined {
  if (isItalic) return isBold ? styles.boldItalic : styles.italic;
  return isBold ? styles.bold : undefined;
}

function describeCell(label: string, text: string, { hasComment, hasNote }: CellDisplay): string {
  const parts = [
    label,
    text,
    hasComment && i18n.t('spreadsheet:grid.hasComment'),
    hasNote && i18n.t('spreadsheet:grid.hasNote'),
  ];
  return parts.filter(Boolean).join(', ');
}

export const GridCell = memo(function GridCell(props: GridCellProps): ReactElement {
  const {
    rowIndex,
    columnIndex,
    kind,
    width,
    overflowWidth,
    fillColor,
    textColor,
    handlers,
    styles,
  } = props;
  const position = { rowIndex, columnIndex };
  const label = formatCellLabel(position);
  const text = kind === 'calculating' ? '…' : props.text.slice(0, MAX_DRAWN_LENGTH);
  return (
    <Pressable
      role="button"
      testID={`cell-${label}`}
      tabIndex={-1}
      aria-label={describeCell(label, text, props)}
      aria-selected={props.isActive}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={(event) => handlers.onPress(position, hasShiftKey(event))}
      onLongPress={() => handlers.onLongPress(position)}
      style={[styles.cell, fillColor && styles.fills[fillColor], { width }]}
    >
      {text !== '' && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[
            styles.text,
            styles[props.alignment],
            getFontStyle(props),
            textColor && styles.textColors[textColor],
            kind !== 'text' && kind !== 'empty' && styles[kind],
            kind === 'value' && {
              fontSize: getValueFontSize(text, (width - TEXT_INSET) / props.scale),
            },
            overflowWidth > 0 && [
              styles.overflowingText,
              { width: width + overflowWidth - 2 * CELL_PADDING },
            ],
          ]}
        >
          {text}
        </Text>
      )}
      {props.hasComment && <View style={styles.commentMarker} />}
      {props.hasNote && <View style={styles.noteMarker} />}
    </Pressable>
  );
});
