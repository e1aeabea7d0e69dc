import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { formatColumnLabel } from '../../../domain/sheetAxis';
import { getColumnWidth } from '../../../domain/spreadsheet';
import { clampColumnWidth } from '../../../domain/spreadsheet/editing/structure';
import { getColumnOffset, type Point } from '../../../domain/spreadsheet/gridGeometry';
import type { ColumnResize } from '../../../hooks/spreadsheet/useGridViewport';
import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import { sizes } from '../../../styles/theme';
import { createDragGesture } from './dragGesture';
import type { GridScene } from './gridScene';
import { COLUMN_HEADER_HEIGHT } from './gridStyles';

const ACCESSIBLE_STEP = 16;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ColumnResizeHandleProps = {
  scene: GridScene;
  columnIndex: number;
  /** The first column of the headers that this is drawn over. */
  firstColumnIndex: number;
  onPreview(resize: ColumnResize): void;
  onResize(resize: ColumnResize): void;
};

export function ColumnResizeHandle(props: ColumnResizeHandleProps): ReactElement {
  const { scene, columnIndex, firstColumnIndex, onPreview, onResize } = props;
  const { geometry, sheet, styles } = scene;
  const { t } = useTranslation('spreadsheet');
  const widthChange = useRef(0);
  const getResize = (change: number): ColumnResize => ({
    columnIndex,
    width: clampColumnWidth(getColumnWidth(sheet, columnIndex) + change),
  });

  const onMove = useStableCallback(({ x }: Point) => {
    widthChange.current = x / geometry.scale;
    onPreview(getResize(widthChange.current));
  });
  const onEnd = useStableCallback(() => onResize(getResize(widthChange.current)));
  const gesture = useMemo(
    () => createDragGesture({ onMove, onEnd }).minDistance(2),
    [onMove, onEnd],
  );

  const edge =
    getColumnOffset(geometry, columnIndex + 1) - getColumnOffset(geometry, firstColumnIndex);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('grid.resizeColumn', { label: formatColumnLabel(columnIndex) })}
        aria-valuenow={getColumnWidth(sheet, columnIndex)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onResize(
            getResize(nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP),
          )
        }
        style={[
          styles.handleTarget,
          { left: edge - sizes.touchTarget / 2 - 2, height: COLUMN_HEADER_HEIGHT },
        ]}
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}
