import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listIndexes, type CellDisplay } from '../../../domain/spreadsheet';
import { getColumnOffset, type GridGeometry } from '../../../domain/spreadsheet/gridGeometry';
import type { DisplayReader } from '../../../hooks/spreadsheet/useCellDisplays';
import { GridCell, type CellHandlers } from './GridCell';
import type { GridStyles } from './gridStyles';

/** Generous, so that text is never cut off beside an empty cell. */
const WIDEST_CHARACTER_WIDTH = 12;

type GridRowProps = {
  rowIndex: number;
  firstColumnIndex: number;
  lastColumnIndex: number;
  /** -1 if the active cell is in another row. */
  activeColumnIndex: number;
  /** The content coordinates of the pane's top left corner. */
  originX: number;
  originY: number;
  geometry: GridGeometry;
  readDisplay: DisplayReader;
  handlers: CellHandlers;
  styles: GridStyles;
};

function canCover(display: CellDisplay): boolean {
  return display.kind === 'empty' && display.fillColor === null;
}

export const GridRow = memo(function GridRow(props: GridRowProps): ReactElement {
  const { rowIndex, firstColumnIndex, lastColumnIndex, geometry, readDisplay, handlers, styles } =
    props;
  const getOffset = (columnIndex: number): number => getColumnOffset(geometry, columnIndex);

  function getOverflowWidth(columnIndex: number, { kind, alignment, text }: CellDisplay): number {
    if (kind !== 'text' || alignment !== 'left') return 0;
    const textEnd = getOffset(columnIndex) + text.length * WIDEST_CHARACTER_WIDTH * geometry.scale;
    let nextIndex = columnIndex + 1;
    while (
      nextIndex <= lastColumnIndex &&
      getOffset(nextIndex) < textEnd &&
      canCover(readDisplay({ rowIndex, columnIndex: nextIndex }))
    ) {
      nextIndex += 1;
    }
    return getOffset(nextIndex) - getOffset(columnIndex + 1);
  }

  const frame = {
    top: rowIndex * geometry.rowHeight - props.originY,
    left: getOffset(firstColumnIndex) - props.originX,
    height: geometry.rowHeight,
  };
  return (
    <View style={[styles.row, frame]}>
      {listIndexes(firstColumnIndex, lastColumnIndex).map((columnIndex) => {
        const display = readDisplay({ rowIndex, columnIndex });
        return (
          <GridCell
            key={columnIndex}
            {...display}
            rowIndex={rowIndex}
            columnIndex={columnIndex}
            width={getOffset(columnIndex + 1) - getOffset(columnIndex)}
            scale={geometry.scale}
            overflowWidth={getOverflowWidth(columnIndex, display)}
            isActive={columnIndex === props.activeColumnIndex}
            handlers={handlers}
            styles={styles}
          />
        );
      })}
    </View>
  );
});
