import { enqueueCell } from './cellQueue';
import { checkDeadline } from './deadline';
import { findLastInputRow, getFormulaText, getInput } from './inputs';
import { getColumn, type Column } from './model';

/**
 * Queues the unread formulas that could spill into a blank cell. A spill needs a rectangle that is
 * blank but for its anchor, so each candidate is lower than the one to its right. This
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
    checkDeadline(sheet.workbook, 0);
    if (inputRowIndex < 0) continue;
    top = inputRowIndex + 1;
    if (column.formulas[inputRowIndex]?.ranges) continue;
    if (getFormulaText(getInput(column, inputRowIndex)) === undefined) continue;
    enqueueCell(sheet.workbook.spillQueue, { column, rowIndex: inputRowIndex });
  }
}
