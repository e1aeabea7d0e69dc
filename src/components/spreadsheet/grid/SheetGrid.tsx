import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { AxisName } from '../../../domain/sheetAxis';
import { countCells, type GridPosition, type SheetLayout } from '../../../domain/spreadsheet';
import { FIRST_CELL } from '../../../domain/spreadsheet/editor/editorState';
import { selectCell, type Selection } from '../../../domain/spreadsheet/editor/selection';
import {
  findFirstVisible,
  getPaneRanges,
  type Extent,
  type PaneKind,
} from '../../../domain/spreadsheet/gridGeometry';
import { useGridViewport, type ColumnResize } from '../../../hooks/spreadsheet/useGridViewport';
import { useRangeDrag } from '../../../hooks/spreadsheet/useRangeDrag';
import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import type { WorkbookSnapshot } from '../../../hooks/spreadsheet/workbookStore';
import { useAppTheme } from '../../../styles/theme';
import { ColumnResizeHandle } from './ColumnResizeHandle';
import { ColumnStrip } from './ColumnStrip';
import { FreezeLines } from './FreezeLines';
import { GridPane } from './GridPane';
import type { GridMarks, GridScene } from './gridScene';
import { COLUMN_HEADER_HEIGHT, createGridStyles, ROW_HEADER_WIDTH } from './gridStyles';
import { LineHeaders } from './LineHeaders';

type SheetGridProps = {
  workbook: WorkbookSnapshot;
  sheet: SheetLayout;
  marks: GridMarks;
  /** The grid scrolls to the selection whenever this changes. */
  navigationCount: number;
  onSelect(selection: Selection): void;
  onCellPress(position: GridPosition, isExtending: boolean): void;
  onCellLongPress(position: GridPosition): void;
  /** Absent for a commenter. */
  onColumnResize?(resize: ColumnResize): void;
};

/**
 * A vertical scroll view holds the row headers and a horizontal one, so scrolling is native in both
 * directions. Only the cells near the viewport are mounted.
 */
export function SheetGrid(props: SheetGridProps): ReactElement {
  const { workbook, sheet, marks, navigationCount, onSelect, onColumnResize } = props;
  const { selection } = marks;
  const { t } = useTranslation('spreadsheet');
  const theme = useAppTheme();
  const styles = useMemo(() => createGridStyles(theme), [theme]);
  const windowExtent = useWindowDimensions();
  const [measuredExtent, setMeasuredExtent] = useState<Extent | null>(null);
  const [resize, setResize] = useState<ColumnResize | null>(null);

  const { width, height } = measuredExtent ?? windowExtent;
  const bounds = useMemo(() => workbook.model.getBounds(sheet.id), [workbook, sheet]);
  const viewport = useGridViewport({
    sheet,
    resize,
    extent: { width: width - ROW_HEADER_WIDTH, height: height - COLUMN_HEADER_HEIGHT },
    occupiedSize: {
      rowCount: Math.max(bounds.rowCount, (selection?.focus.rowIndex ?? 0) + 1),
      columnCount: Math.max(bounds.columnCount, (selection?.focus.columnIndex ?? 0) + 1),
    },
  });
  const { geometry, mountedRange, verticalScrollRef, horizontalScrollRef, trackScroll } = viewport;
  const drag = useRangeDrag(viewport, onSelect);

  // A shorter grid means that a keyboard opened, which must not cover the selection.
  const shown = useRef({ navigationCount: -1, height });
  const revealSelection = useStableCallback(
    () => selection && viewport.revealCell(selection.focus),
  );
  useEffect(() => {
    if (navigationCount !== shown.current.navigationCount || height < shown.current.height)
      revealSelection();
    shown.current = { navigationCount, height };
  }, [navigationCount, height, revealSelection]);

  const onPress = useStableCallback((position: GridPosition, isExtending: boolean) => {
    if (!drag.hasDragged()) props.onCellPress(position, isExtending);
  });
  const wasLongPressed = useRef(false);
  const onLongPress = useStableCallback((position: GridPosition) => {
    wasLongPressed.current = true;
    if (!drag.hasDragged()) props.onCellLongPress(position);
  });
  const handlers = useMemo(() => ({ onPress, onLongPress }), [onPress, onLongPress]);

  const selectLine = useStableCallback((axis: AxisName, index: number, isExtending: boolean) => {
    // The active cell of a whole line is its first fully visible one, so that nothing scrolls.
    const { x, y } = viewport.getScroll();
    const { rowIndex, columnIndex } = findFirstVisible(geometry, { x, y });
    const focus =
      axis === 'rows'
        ? { rowIndex: index, columnIndex: x > 0 ? columnIndex + 1 : 0 }
        : { rowIndex: y > 0 ? rowIndex + 1 : 0, columnIndex: index };
    onSelect({ kind: axis, anchor: isExtending && selection ? selection.anchor : focus, focus });
  });

  const scene: GridScene = { workbook, sheet, geometry, marks, handlers, drag, styles };

  function renderPane(kind: PaneKind): ReactElement | false {
    const ranges = getPaneRanges(geometry, mountedRange, kind);
    return countCells(ranges.range) > 0 && <GridPane scene={scene} {...ranges} />;
  }

  function renderRowHeaders(kind: PaneKind): ReactElement {
    const ranges = getPaneRanges(geometry, mountedRange, kind);
    return <LineHeaders scene={scene} {...ranges} axis="rows" onPress={selectLine} />;
  }

  function renderColumnHeaders(kind: PaneKind): ReactElement {
    const ranges = getPaneRanges(geometry, mountedRange, kind);
    const { left, right } = ranges.range;
    const columnIndex = selection?.kind === 'columns' ? selection.focus.columnIndex : -1;
    return (
      <LineHeaders scene={scene} {...ranges} axis="columns" onPress={selectLine}>
        {onColumnResize && columnIndex >= left && columnIndex <= right && (
          <ColumnResizeHandle
            scene={scene}
            columnIndex={columnIndex}
            firstColumnIndex={left}
            onPreview={setResize}
            onResize={(finalResize) => {
              onColumnResize(finalResize);
              setResize(null);
            }}
          />
        )}
      </LineHeaders>
    );
  }

  return (
    <View
      testID="sheet-grid"
      onTouchStart={() => void (wasLongPressed.current = false)}
      // A browser would follow the touch with a click on the backdrop of the sheet that it opened.
      onTouchEnd={(event) => wasLongPressed.current && event.preventDefault()}
      style={layoutStyles.grid}
      onLayout={({ nativeEvent }) => setMeasuredExtent(nativeEvent.layout)}
    >
      <View style={layoutStyles.row}>
        <View>
          <View style={layoutStyles.row}>
            <Pressable
              role="button"
              aria-label={t('grid.selectAll')}
              onPress={() => onSelect({ ...(selection ?? selectCell(FIRST_CELL)), kind: 'sheet' })}
              style={[styles.header, layoutStyles.corner]}
            />
            {renderColumnHeaders({ isColumnFrozen: true })}
          </View>
          <View style={layoutStyles.row}>
            {renderRowHeaders({ isRowFrozen: true })}
            {renderPane({ isRowFrozen: true, isColumnFrozen: true })}
          </View>
        </View>
        <ColumnStrip viewport={viewport} headers={renderColumnHeaders({})}>
          {renderPane({ isRowFrozen: true })}
        </ColumnStrip>
      </View>
      <Animated.ScrollView
        ref={verticalScrollRef}
        testID="grid-rows"
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => trackScroll({ y: nativeEvent.contentOffset.y })}
        contentContainerStyle={layoutStyles.row}
      >
        {renderRowHeaders({})}
        {renderPane({ isColumnFrozen: true })}
        <Animated.ScrollView
          ref={horizontalScrollRef}
          testID="grid-columns"
          horizontal
          bounces={false}
          overScrollMode="never"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => trackScroll({ x: nativeEvent.contentOffset.x })}
        >
          {renderPane({})}
        </Animated.ScrollView>
      </Animated.ScrollView>
      <FreezeLines scene={scene} />
    </View>
  );
}

const layoutStyles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  corner: { position: 'relative', width: ROW_HEADER_WIDTH, height: COLUMN_HEADER_HEIGHT },
});
