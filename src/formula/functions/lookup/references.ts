import { parseR1C1Ref, stringifyA1Ref, toCol, translateFormulaToA1 } from '@borgar/fx';
import { parseReference } from '../../compiler/references';
import { chargeWork, LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { createMatrix } from '../../values/matrix';
import { Reference } from '../../values/reference';
import { trimReference, type TrimmedEdges } from '../../values/trimming';
import type { Value } from '../../values/types';
import { trackRange } from '../../workbook/dependencies';
import { findSheet, type FormulaCell } from '../../workbook/model';
import { listGrids } from '../collections';
import {
  defineArrayFunction,
  defineCellFunction,
  defineFunction,
  markArrayResult,
} from '../definition';
import {
  address,
  anyValue,
  boolean,
  bounded,
  eachCell,
  grid,
  integer,
  nonError,
  nonNegative,
  optional,
  positive,
  reference,
  text,
} from '../parameters';

const MAX_REFERENCE_TEXT_LENGTH = 255;
const WORK_PER_DYNAMIC_REFERENCE = 200;
const OFFSET_HEIGHT_POSITION = 4;

function getIndexedPart(
  value: Value,
  first: number,
  second: number | undefined,
  areaNumber: number,
): Value {
  const table = listGrids(value)[areaNumber - 1];
  if (!table) return ERRORS.reference;
  const isColumnNumberFirst = second === undefined && table.rowCount === 1;
  const rowNumber = isColumnNumberFirst ? 0 : first;
  const columnNumber = isColumnNumberFirst ? first : (second ?? 0);
  if (rowNumber > table.rowCount || columnNumber > table.columnCount) return ERRORS.reference;
  // 0 selects every row or column.
  return table.slice(
    rowNumber && rowNumber - 1,
    columnNumber && columnNumber - 1,
    rowNumber ? 1 : table.rowCount,
    columnNumber ? 1 : table.columnCount,
  );
}

/** A negative size extends up or to the left. */
function offsetReference(
  cell: FormulaCell,
  origin: Reference,
  rowOffset: number,
  columnOffset: number,
  height = origin.rowCount,
  width = origin.columnCount,
): Reference {
  chargeWork(WORK_PER_DYNAMIC_REFERENCE);
  const top = rowOffset + Math.min(0, height + 1);
  const left = columnOffset + Math.min(0, width + 1);
  const target = origin.slice(top, left, Math.abs(height), Math.abs(width));
  throwUnless(height !== 0 && width !== 0 && target.top >= 0 && target.left >= 0, ERRORS.reference);
  throwUnless(
    target.bottom <= LAST_ROW_INDEX && target.right <= LAST_COLUMN_INDEX,
    ERRORS.reference,
  );
  return trackRange(cell, target);
}

function convertR1C1(cell: FormulaCell, input: string): string {
  throwUnless(Boolean(parseR1C1Ref(input, { allowNamed: false })), ERRORS.reference);
  return translateFormulaToA1(input, `${toCol(cell.column.index)}${cell.rowIndex + 1}`, {
    wrapEdges: false,
  });
}

function resolveReferenceText(cell: FormulaCell, input: string, isA1: boolean): Reference {
  throwUnless(input.length <= MAX_REFERENCE_TEXT_LENGTH, ERRORS.reference);
  chargeWork(WORK_PER_DYNAMIC_REFERENCE);
  const parsed = parseReference(isA1 ? input.trim() : convertR1C1(cell, input.trim()));
  if (!parsed) throw ERRORS.reference;
  const { range, context = [] } = parsed;
  const ownSheet = cell.column.sheet;
  const sheet = context.length > 0 ? findSheet(ownSheet.workbook, context.join('!')) : ownSheet;
  if (!sheet) throw ERRORS.reference;
  const { top, left, bottom, right } = range;
  return trackRange(
    cell,
    new Reference(sheet, top ?? 0, left ?? 0, bottom ?? LAST_ROW_INDEX, right ?? LAST_COLUMN_INDEX),
  );
}

function formatAddress(
  rowNumber: number,
  columnNumber: number,
  absoluteMode: number,
  isA1: boolean,
  sheetName: string | undefined,
): string {
  const isRowAbsolute = absoluteMode <= 2;
  const isColumnAbsolute = absoluteMode % 2 === 1;
  const cellText = isA1
    ? `${isColumnAbsolute ? '$' : ''}${toCol(columnNumber - 1)}${isRowAbsolute ? '$' : ''}${rowNumber}`
    : `R${isRowAbsolute ? rowNumber : `[${rowNumber}]`}C${isColumnAbsolute ? columnNumber : `[${columnNumber}]`}`;
  if (sheetName === undefined) return cellText;
  const quotedName = stringifyA1Ref({ context: [sheetName], name: '' });
  return `${quotedName || '!'}${cellText}`;
}

/** TRIMRANGE's modes: 1 trims the start, 2 the end and 3 both. */
function getTrimmedEdges(mode: number): TrimmedEdges {
  return { isStartTrimmed: mode % 2 === 1, isEndTrimmed: mode >= 2 };
}

const IS_A1 = optional(boolean('a1_style'), true);

export const REFERENCE_FUNCTIONS = [
  defineArrayFunction(
    'INDEX',
    'The cell at a row and column of a range.',
    [
      anyValue('range'),
      nonNegative(integer('row_number'), ERRORS.value),
      optional(nonNegative(integer('column_number'), ERRORS.value)),
      optional(positive(integer('area_number'), ERRORS.value), 1),
    ],
    getIndexedPart,
  ),
  markArrayResult(
    defineCellFunction(
      'OFFSET',
      'The range that lies some rows and columns away from a cell.',
      [
        eachCell(address(reference('cell'))),
        integer('rows'),
        integer('columns'),
        optional(integer('height')),
        optional(integer('width')),
      ],
      offsetReference,
    ),
    OFFSET_HEIGHT_POSITION,
  ),
  markArrayResult(
    defineCellFunction(
      'INDIRECT',
      'The cell or range that a text names.',
      [text('reference_text'), IS_A1],
      resolveReferenceText,
    ),
  ),
  defineCellFunction(
    'ROW',
    'The row number of a cell.',
    [optional(eachCell(address(reference('cell'))))],
    (cell, range) =>
      range
        ? createMatrix(range.getArrayRowCount(), 1, (index) => range.top + index + 1)
        : cell.rowIndex + 1,
  ),
  defineCellFunction(
    'COLUMN',
    'The column number of a cell.',
    [optional(eachCell(address(reference('cell'))))],
    (cell, range) =>
      range
        ? createMatrix(1, range.getArrayColumnCount(), (_, index) => range.left + index + 1)
        : cell.column.index + 1,
  ),
  defineFunction(
    'ROWS',
    'The number of rows in a range.',
    [address(grid('range'))],
    ({ rowCount }) => rowCount,
  ),
  defineFunction(
    'COLUMNS',
    'The number of columns in a range.',
    [address(grid('range'))],
    ({ columnCount }) => columnCount,
  ),
  defineFunction(
    'AREAS',
    'The number of separate ranges in a reference.',
    [anyValue('range')],
    (value) => listGrids(value).length,
  ),
  defineFunction(
    'ADDRESS',
    'The address of a cell, as text.',
    [
      bounded(integer('row_number'), 1, LAST_ROW_INDEX + 1, ERRORS.value),
      bounded(integer('column_number'), 1, LAST_COLUMN_INDEX + 1, ERRORS.value),
      optional(bounded(integer('absolute_mode'), 1, 4, ERRORS.value), 1),
      IS_A1,
      optional(text('sheet_name')),
    ],
    formatAddress,
  ),
  defineArrayFunction(
    'TRIMRANGE',
    'A range without its empty outer rows and columns.',
    [
      grid('range'),
      optional(bounded(integer('trim_rows'), 0, 3, ERRORS.value), 3),
      optional(bounded(integer('trim_columns'), 0, 3, ERRORS.value), 3),
    ],
    (range, rowMode, columnMode) =>
      trimReference(range, getTrimmedEdges(rowMode), getTrimmedEdges(columnMode)),
  ),
  defineFunction(
    'HYPERLINK',
    'The label of a link, or else its address.',
    [text('url'), optional(nonError('label'))],
    (url, label) => (label === undefined ? url : label),
  ),
];
