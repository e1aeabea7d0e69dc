import { enqueueCell } from './cellQueue';
import { checkDeadline } from './deadline';
import { getFormulaText, getInput } from './inputs';
import { getColumn, type Column } from './model';

/** Returns the last row in `top`..`bottom` that has an input, or -1. */
function findLastInputRow(column: Column, top: number, bottom: number): number {
  const run = column.blankRun;
  let rowIndex = Math.min(bottom, column.sheet.usedRowCount - 1);
  let runBottom = bottom;
  let scannedCount = 0;
  while (rowIndex >= top) {
    if (run && rowIndex >= run.top && rowIndex <= run.bottom) {
      runBottom = Math.max(runBottom, run.bottom);
      rowIndex = run.top - 1;
    } else if (getInput(column, rowIndex) === null) {
      rowIndex--;
      scannedCount++;
    } else break;
  }
  if (scannedCount > 1) {
    column.blankRun = { top: rowIndex + 1, bottom: runBottom };
    checkDeadline(column.sheet.workbook, scannedCount);
  }
  return rowIndex >= top ? rowIndex : -1;
}

/**
 * Queues the unread formulas that could spill into a blank cell. A spill needs a rectangle that is
 * blank but for its anchor, so the candidates form a staircase that descends to the left. This
 * finds spills without parsing the rest of the sheet.
 */
export function queueSpillCandidates(blankColumn: Column, rowIndex: number): void {
  const { sheet } = blankColumn;
  // A blank neighbour that has been read has already queued the candidates that the cells share.
  let top = rowIndex > 0 && blankColumn.values[rowIndex - 1] === null ? rowIndex : 0;
  const right = Math.min(blankColumn.index, sheet.usedColumnCount - 1);
  for (let columnIndex = right; columnIndex >= 0 && top <= rowIndex; columnIndex--) {
    const column = getColumn(sheet, columnIndex);
    if (column.values[rowIndex] === null) return;
    const inputRowIndex = findLastInputRow(column, top, rowIndex);
    if (inputRowIndex < 0) continue;
    top = inputRowIndex + 1;
    if (column.formulas[inputRowIndex]?.ranges) continue;
    if (getFormulaText(getInput(column, inputRowIndex)) === undefined) continue;
    enqueueCell(sheet.workbook.spillQueue, { column, rowIndex: inputRowIndex });
  }
}
