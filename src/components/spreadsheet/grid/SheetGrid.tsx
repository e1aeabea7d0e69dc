import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { AxisName } from '../../../domain/sheetAxis';
import {
  countCells,
  type GridPosition,
  type GridRange,
  type SheetLayout,
} from '../../../domain/spreadsheet';
import { FIRST_CELL } from '../../../domain/spreadsheet/editor/editorState';
import { selectCell, type Selection } from '../../../domain/spreadsheet/editor/selection';
import {
  findFirstVisible,
  getFrozenExtent,
  type Extent,
} from '../../../domain/spreadsheet/gridGeometry';
import { useGridViewport, type ColumnResize } from '../../../hooks/spreadsheet/useGridViewport';
import { useRangeDrag } from '../../../hooks/spreadsheet/useRangeDrag';
import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import type { WorkbookSnapshot } from '../../../hooks/spreadsheet/workbookStore';
import { useStyles } from '../../../styles/theme';
import { ColumnResizeHandle } from './ColumnResizeHandle';
import { ColumnStrip } from './ColumnStrip';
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
  const styles = useStyles(createGridStyles);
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
  const frozen = getFrozenExtent(geometry);

  function getPaneProps(
    isRowFrozen: boolean,
    isColumnFrozen: boolean,
  ): { scene: GridScene; range: GridRange; mountedRange: GridRange } {
    const { frozenRowCount, frozenColumnCount, rowCount, columnCount } = geometry;
    const frozenLines = {
      ...(isRowFrozen && { top: 0, bottom: frozenRowCount - 1 }),
      ...(isColumnFrozen && { left: 0, right: frozenColumnCount - 1 }),
    };
    const range = {
      top: frozenRowCount,
      left: frozenColumnCount,
      bottom: rowCount - 1,
      right: columnCount - 1,
    };
    return {
      scene,
      range: { ...range, ...frozenLines },
      mountedRange: { ...mountedRange, ...frozenLines },
    };
  }

  function renderPane(isRowFrozen: boolean, isColumnFrozen: boolean): ReactElement | false {
    const paneProps = getPaneProps(isRowFrozen, isColumnFrozen);
    return countCells(paneProps.range) > 0 && <GridPane {...paneProps} />;
  }

  function renderColumnHeaders(isFrozen: boolean): ReactElement {
    const paneProps = getPaneProps(false, isFrozen);
    const { left, right } = paneProps.range;
    const columnIndex = selection?.kind === 'columns' ? selection.focus.columnIndex : -1;
    return (
      <LineHeaders {...paneProps} axis="columns" onPress={selectLine}>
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
            {renderColumnHeaders(true)}
          </View>
          <View style={layoutStyles.row}>
            <LineHeaders {...getPaneProps(true, false)} axis="rows" onPress={selectLine} />
            {renderPane(true, true)}
          </View>
        </View>
        <ColumnStrip viewport={viewport} headers={renderColumnHeaders(false)}>
          {renderPane(true, false)}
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
        <LineHeaders {...getPaneProps(false, false)} axis="rows" onPress={selectLine} />
        {renderPane(false, true)}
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
          {renderPane(false, false)}
        </Animated.ScrollView>
      </Animated.ScrollView>
      {frozen.height > 0 && (
        <View
          style={[
            styles.freezeLine,
            layoutStyles.rowFreezeLine,
            { top: COLUMN_HEADER_HEIGHT + frozen.height - 1 },
          ]}
        />
      )}
      {frozen.width > 0 && (
        <View
          style={[
            styles.freezeLine,
            layoutStyles.columnFreezeLine,
            { left: ROW_HEADER_WIDTH + frozen.width - 1 },
          ]}
        />
      )}
    </View>
  );
}

const layoutStyles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  corner: { position: 'relative', width: ROW_HEADER_WIDTH, height: COLUMN_HEADER_HEIGHT },
  rowFreezeLine: { left: 0, right: 0, height: 1.5 },
  columnFreezeLine: { top: 0, bottom: 0, width: 1.5 },
});
