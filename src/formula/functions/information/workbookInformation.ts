import { toCol } from '@borgar/fx';
import { ERRORS } from '../../values/errors';
import { createMatrix } from '../../values/matrix';
import { Reference, ReferenceUnion } from '../../values/reference';
import type { Scalar, Value } from '../../values/types';
import { getFormulaText, getInput } from '../../workbook/inputs';
import { findSheet, getColumn, type FormulaCell, type WorkbookState } from '../../workbook/model';
import { defineCellFunction, defineFunction, type EagerFunction } from '../definition';
import {
  address,
  anyValue,
  eachCell,
  optional,
  reference,
  text,
  throwIfError,
} from '../parameters';

function mapFormulas(range: Reference, convert: (formula: string | undefined) => Scalar): Value {
  const { sheet, top, left } = range;
  const convertCell = (rowIndex: number, columnIndex: number): Scalar =>
    convert(getFormulaText(getInput(getColumn(sheet, left + columnIndex), top + rowIndex)));
  if (range.rowCount === 1 && range.columnCount === 1) return convertCell(0, 0);
  return createMatrix(range.getArrayRowCount(), range.getArrayColumnCount(), convertCell);
}

function getSheetNumber(cell: FormulaCell, value: Value | undefined): Scalar {
  const { sheet } = cell.column;
  if (value === undefined) return sheet.index + 1;
  if (value instanceof Reference) return value.sheet.index + 1;
  const name = throwIfError(value);
  const named = typeof name === 'string' ? findSheet(sheet.workbook, name) : undefined;
  return named ? named.index + 1 : ERRORS.notAvailable;
}

function countSheets(cell: FormulaCell, value: Value | undefined): Scalar {
  if (value === undefined) return cell.column.sheet.workbook.sheets.length;
  if (value instanceof ReferenceUnion)
    return new Set(value.references.map(({ sheet }) => sheet)).size;
  return throwIfError(value) instanceof Reference ? 1 : ERRORS.notAvailable;
}

function getCellType(range: Reference): string {
  const value = range.getValue(0, 0);
  if (value === null) return 'b';
  return typeof value === 'string' ? 'l' : 'v';
}

const CELL_PROPERTIES = new Map<string, (range: Reference) => Scalar>([
  ['address', ({ top, left }) => `$${toCol(left)}$${top + 1}`],
  ['row', ({ top }) => top + 1],
  ['col', ({ left }) => left + 1],
  ['contents', (range) => range.getValue(0, 0)],
  ['type', getCellType],
]);

const WORKBOOK_PROPERTIES = new Map<string, (workbook: WorkbookState) => Scalar>([
  ['numfile', ({ sheets }) => sheets.length],
  ['recalc', () => 'Automatic'],
]);

/** These describe the computer or the window, which differ between collaborators. */
const DEVICE_PROPERTY_PATTERN =
  /^(directory|origin|osversion|release|system|memavail|memused|totmem)$/i;

function describeCell(name: string, range: Reference): Scalar {
  const getProperty = CELL_PROPERTIES.get(name.toLowerCase());
  return getProperty ? getProperty(range) : ERRORS.value;
}

function describeWorkbook(cell: FormulaCell, name: string): Scalar {
  const getProperty = WORKBOOK_PROPERTIES.get(name.toLowerCase());
  if (getProperty) return getProperty(cell.column.sheet.workbook);
  return DEVICE_PROPERTY_PATTERN.test(name) ? ERRORS.notAvailable : ERRORS.value;
}

/** Lets an imported formula keep its value if it names a property that is not in `properties`. */
function limitToProperties(
  definition: EagerFunction,
  properties: Map<string, unknown>,
): EagerFunction {
  return {
    ...definition,
    needsUnstoredInformation: (name) => name !== undefined && !properties.has(name.toLowerCase()),
  };
}

export const WORKBOOK_INFORMATION_FUNCTIONS = [
  defineFunction(
    'ISFORMULA',
    'TRUE if a cell holds a formula.',
    [eachCell(reference('cell'))],
    (range) => mapFormulas(range, (formula) => formula !== undefined),
  ),
  defineFunction(
    'FORMULATEXT',
    'The formula in a cell, as text.',
    [eachCell(reference('cell'))],
    (range) => mapFormulas(range, (formula) => formula ?? ERRORS.notAvailable),
  ),
  defineCellFunction(
    'SHEET',
    'The position of a sheet among the tabs.',
    [optional(address(anyValue('value')))],
    getSheetNumber,
  ),
  defineCellFunction('SHEETS', 'The number of sheets.', [optional(anyValue('range'))], countSheets),
  limitToProperties(
    defineFunction(
      'CELL',
      'The address, row, col, contents or type of a cell.',
      [text('info_type'), reference('cell')],
      describeCell,
    ),
    CELL_PROPERTIES,
  ),
  limitToProperties(
    defineCellFunction(
      'INFO',
      'The number of sheets ("numfile") or the calculation mode ("recalc").',
      [text('info_type')],
      describeWorkbook,
    ),
    WORKBOOK_PROPERTIES,
  ),
];
