import type { Cell, Workbook, Worksheet } from '@jsfkit/types';
import { getFormatInfo } from 'numfmt';

import type { CellFormat } from '../../../../src/domain/fields';
import { LIMITS } from '../../../../src/domain/limits';
import { getOrCreate } from '../../../../src/domain/maps';
import type { CellDraft, GridPosition } from '../../../../src/domain/spreadsheet';
import { type CellValue, checkFormula } from '../../../../src/formula';
import type { ConversionContext } from '../conversion';
import { assertWithinLimit } from '../refusal';
import { createReferenceResolver } from './namedReferences';
import type { PositionedCell } from './plainCells';
import { parseCellLabel } from './sheetXml';

/** From 30 December 1899 to 1 January 1904. */
const EPOCH_1904_OFFSET = 1462;
/** The row number of a reference. Without them, a formula that was filled down is checked once. */
const ROW_NUMBER = /(?<=[A-Z$])\d+(?![\w.(!'])/g;

export type CellConverter = (cell: PositionedCell, sheet: Worksheet) => CellDraft | undefined;

function hasCalendarDate(format: CellFormat | undefined): boolean {
  const type = format?.numberFormat && getFormatInfo(format.numberFormat).type;
  return type === 'date' || type === 'datetime';
}

function toCellInput(value: CellValue): CellDraft['input'] {
  if (typeof value === 'string') return value === '' ? null : `'${value}`;
  return typeof value === 'object' && value !== null ? value.error : value;
}

export function createCellConverter(
  workbook: Workbook,
  formats: readonly (CellFormat | undefined)[],
  context: ConversionContext,
): CellConverter {
  const sheetNames = workbook.sheets.map(({ name }) => name);
  const isEpoch1904 = workbook.calculationProperties?.epoch === 1904;
  const serialOffsets = formats.map((format) =>
    isEpoch1904 && hasCalendarDate(format) ? EPOCH_1904_OFFSET : 0,
  );
  const resolveReferences = createReferenceResolver(workbook);
  const calculabilityByShape = new Map<string, boolean>();

  function isCalculable(formula: string): boolean {
    const shape = formula.replace(ROW_NUMBER, '1');
    return getOrCreate(calculabilityByShape, shape, () => !checkFormula(formula, sheetNames));
  }

  /** `formula` as Sheaf can calculate it, or null. */
  function toCalculableFormula(
    formula: string,
    sheet: Worksheet,
    { rowIndex, columnIndex }: GridPosition,
  ): string | null {
    if (isCalculable(formula)) return formula;
    const resolvedFormula = resolveReferences(formula, {
      rowIndex,
      columnIndex,
      sheetName: sheet.name,
    });
    return isCalculable(resolvedFormula) ? resolvedFormula : null;
  }

  function getCachedValue({ v: value, t: type, s: styleIndex = 0 }: Cell): CellValue {
    if (typeof value === 'number') {
      return Number.isFinite(value) ? value + (serialOffsets[styleIndex] ?? 0) : { error: '#NUM!' };
    }
    if (typeof value !== 'string') return value ?? null;
    assertWithinLimit('cellTooLong', value.length, LIMITS.cellTextLength);
    return type === 'e' ? { error: value } : value;
  }

  /** True for a cell that an array formula fills, and that would block it as a constant. */
  function isSpilled({ F: arrayRange }: Cell, sheet: Worksheet): boolean {
    if (!arrayRange) return false;
    const [anchorLabel = ''] = arrayRange.split(':');
    const anchorFormula = sheet.cells?.[anchorLabel]?.f;
    const anchorPosition = parseCellLabel(anchorLabel);
    if (typeof anchorFormula !== 'string' || !anchorPosition) return false;
    return toCalculableFormula(`=${anchorFormula}`, sheet, anchorPosition) !== null;
  }

  function convertContent(cell: PositionedCell, sheet: Worksheet): CellDraft {
    const value = getCachedValue(cell);
    if (typeof cell.f !== 'string' || cell.f === '') {
      if (cell.dt) context.addWarning('uncalculatedFormulas');
      return { input: isSpilled(cell, sheet) ? null : toCellInput(value) };
    }
    const formula = `=${cell.f}`;
    assertWithinLimit('cellTooLong', formula.length, LIMITS.cellTextLength);
    const calculableFormula = toCalculableFormula(formula, sheet, cell);
    if (calculableFormula !== null) return { input: calculableFormula };
    context.addWarning('uncalculatedFormulas');
    return value === null ? { input: formula } : { input: formula, importedValue: value };
  }

  return (cell, sheet) => {
    const draft = convertContent(cell, sheet);
    const format = formats[cell.s ?? 0];
    if (format) draft.format = format;
    if (cell.l && cell.l !== cell.v) {
      if (cell.l.length <= LIMITS.cellNoteLength) draft.note = cell.l;
      else context.addWarning('links');
    }
    return draft.input === null && !format && !draft.note ? undefined : draft;
  };
}
