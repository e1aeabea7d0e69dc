import { useCallback, useMemo } from 'react';

import {
  getCellDisplay,
  type CellDisplay,
  type GridPosition,
  type GridRange,
  type SheetLayout,
} from '../../domain/spreadsheet';
import { calculateInSlices } from '../../domain/spreadsheet/scanning';
import { useSlicedTask } from './useSlicedTask';
import type { WorkbookSnapshot } from './workbookStore';

/** A few screens. Formatting a number costs far more than looking it up. */
const CACHED_CELL_COUNT = 2_000;
const KEY_MULTIPLIER = 100_000;

export type DisplayReader = (position: GridPosition) => CellDisplay;

function createDisplayReader(workbook: WorkbookSnapshot, sheet: SheetLayout): DisplayReader {
  const displays = new Map<number, CellDisplay>();
  return (position) => {
    const key = position.rowIndex * KEY_MULTIPLIER + position.columnIndex;
    const display = displays.get(key) ?? getCellDisplay(workbook, sheet, position);
    if (displays.size >= CACHED_CELL_COUNT) displays.clear();
    displays.set(key, display);
    return display;
  };
}

/**
 * Calculates `range`, between frames if that takes long. The returned function changes identity
 * when a display may have changed, and not when the range merely scrolls.
 */
export function useCellDisplays(
  workbook: WorkbookSnapshot,
  sheet: SheetLayout,
  range: GridRange,
): DisplayReader {
  const { top, left, bottom, right } = range;
  const isCalculated = useSlicedTask(
    useCallback(
      () => calculateInSlices(workbook.model, sheet.id, { top, left, bottom, right }),
      [workbook, sheet, top, left, bottom, right],
    ),
  );
  const readDisplay = useMemo(() => createDisplayReader(workbook, sheet), [workbook, sheet]);
  return isCalculated ? readDisplay : (position) => getCellDisplay(workbook, sheet, position);
}
