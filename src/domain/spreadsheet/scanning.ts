import { normalizeText } from '../search';
import { formatValue } from './displayText';
import { clipRange, listPositions, WHOLE_SHEET, type GridRange, type SheetPosition } from './range';
import { getSheetOrThrow, getSheetSize } from './sheetLayout';
import { CALCULATION_SLICE_MS, type SlicedTask } from './timeSlicing';
import type { WorkbookModel } from './workbookModel';

export const MAX_MATCH_COUNT = 1_000;

export function* calculateInSlices(
  model: WorkbookModel,
  sheetId: string,
  range: GridRange,
): SlicedTask<true> {
  while (!model.calculateRange(sheetId, range, CALCULATION_SLICE_MS)) yield;
  return true;
}

/** Calls `visitCell` for the calculated cells of `range`, row by row, until it returns false. */
export function* scanRange(
  model: WorkbookModel,
  sheetId: string,
  range: GridRange,
  visitCell: (position: SheetPosition) => boolean,
): SlicedTask<void> {
  const bounds = model.getBounds(sheetId);
  const { top, left, bottom, right } = clipRange(
    range,
    getSheetSize(getSheetOrThrow(model.getLayout(), sheetId)),
  );
  for (let rowIndex = top; rowIndex <= bottom; rowIndex += 1) {
    const row = { top: rowIndex, left, bottom: rowIndex, right };
    yield* calculateInSlices(model, sheetId, row);
    const positions = listPositions(row).filter((cell) => model.getValue(sheetId, cell) !== null);
    // Past the stored cells only spills have values, and a spill has no empty row.
    if (positions.length === 0 && rowIndex >= bounds.rowCount) return;
    if (!positions.every((position) => visitCell({ ...position, sheetId }))) return;
    yield;
  }
}

/** The cells whose shown text or input contains `query`, ignoring case and accents. */
export function* findCells(
  model: WorkbookModel,
  sheetIds: readonly string[],
  query: string,
): SlicedTask<SheetPosition[]> {
  const normalizedQuery = normalizeText(query);
  const matches: SheetPosition[] = [];
  for (const sheetId of normalizedQuery === '' ? [] : sheetIds) {
    yield* scanRange(model, sheetId, WHOLE_SHEET, (position) => {
      if (matches.length >= MAX_MATCH_COUNT) return false;
      const { numberFormat } = model.getContent(sheetId, position).format;
      const text = formatValue(model.getValue(sheetId, position), numberFormat, model.locale);
      const searchedText = `${text}\n${model.getInput(sheetId, position)}`;
      if (normalizeText(searchedText).includes(normalizedQuery)) matches.push(position);
      return true;
    });
  }
  return matches;
}
