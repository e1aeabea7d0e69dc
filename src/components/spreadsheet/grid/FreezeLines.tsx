import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFrozenExtent } from '../../../domain/spreadsheet/gridGeometry';
import type { GridScene } from './gridScene';
import { COLUMN_HEADER_HEIGHT, ROW_HEADER_WIDTH } from './gridStyles';

/** The edges of the frozen row and column. */
export function FreezeLines({ scene: { geometry, styles } }: { scene: GridScene }): ReactElement {
  const { width, height } = getFrozenExtent(geometry);
  const rowEdge = { top: COLUMN_HEADER_HEIGHT + height - 1 };
  const columnEdge = { left: ROW_HEADER_WIDTH + width - 1 };
  return (
    <>
      {height > 0 && <View style={[styles.freezeLine, styles.rowFreezeLine, rowEdge]} />}
      {width > 0 && <View style={[styles.freezeLine, styles.columnFreezeLine, columnEdge]} />}
    </>
  );
}
