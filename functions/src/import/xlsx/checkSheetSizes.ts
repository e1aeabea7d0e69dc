import { parseA1Ref } from '@borgar/fx';

import { IMPORT_LIMITS } from '../../../../src/domain/import/limits';
import { LIMITS } from '../../../../src/domain/limits';
import type { GridPosition } from '../../../../src/domain/spreadsheet';
import { assertWithinLimit } from '../refusal';
import type { SheetPart } from './sheetParts';
import { listFilledPositions } from './sheetXml';

const FORMULA_TAG_WITH_RANGE = /<(?:\w{1,9}:)?f\s[^<>]{0,200}?\bref=["']([^"']{1,40})[^<>]{0,200}/g;
const SHARED_FORMULA = /\ssi=["'](\d{1,9})[^<>]{0,200}>([^<]*)/g;

export function assertInsideSheet({ rowIndex, columnIndex }: GridPosition): void {
  assertWithinLimit('tooManyRows', rowIndex + 1, LIMITS.rowCount);
  assertWithinLimit('tooManyColumns', columnIndex + 1, LIMITS.columnCount);
}

/** The parser visits every cell in the range of an array formula, filled or not. */
function countArrayCells(sheetXml: string): number {
  let cellCount = 0;
  for (const [tag, label = ''] of sheetXml.matchAll(FORMULA_TAG_WITH_RANGE)) {
    const reference = tag.includes('array') ? parseA1Ref(label) : undefined;
    if (!reference || !('range' in reference)) continue;
    const { top, left, bottom, right } = reference.range;
    cellCount += ((bottom ?? Infinity) - (top ?? 0) + 1) * ((right ?? Infinity) - (left ?? 0) + 1);
  }
  return cellCount;
}

/** The parser writes out a shared formula for each cell that refers to it. */
function measureSharedFormulas(sheetXml: string): number {
  const lengthsByIndex = new Map<string, number>();
  let totalLength = 0;
  for (const [, index = '', formula = ''] of sheetXml.matchAll(SHARED_FORMULA)) {
    if (!lengthsByIndex.has(index)) lengthsByIndex.set(index, formula.length);
    totalLength += lengthsByIndex.get(index) ?? 0;
  }
  return totalLength;
}

/** Refuses an oversized workbook from its XML, before parsing takes seconds and gigabytes. */
export function checkSheetSizes(sheetParts: readonly SheetPart[]): void {
  assertWithinLimit('tooManySheets', sheetParts.length, IMPORT_LIMITS.sheetCount);
  let filledCellCount = 0;
  let arrayCellCount = 0;
  let sharedFormulaLength = 0;
  for (const { plainCells, remainingXml } of sheetParts) {
    plainCells.forEach(assertInsideSheet);
    filledCellCount += plainCells.length;
    for (const position of listFilledPositions(remainingXml)) {
      assertInsideSheet(position);
      filledCellCount += 1;
    }
    arrayCellCount += countArrayCells(remainingXml);
    const cellCount = Math.max(filledCellCount, arrayCellCount);
    assertWithinLimit('tooManyCells', cellCount, IMPORT_LIMITS.filledCellCount);
    sharedFormulaLength += measureSharedFormulas(remainingXml);
    assertWithinLimit('tooMuchText', sharedFormulaLength, IMPORT_LIMITS.characterCount);
  }
}
