import { toCol } from '@borgar/fx';
import { dereference } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import { createMatrix, Matrix } from '../../values/matrix';
import { Reference, ReferenceUnion } from '../../values/reference';
import type { Scalar, Value } from '../../values/types';
import { getFormulaText, getInput } from '../../workbook/inputs';
import { findSheet, getColumn, type FormulaCell } from '../../workbook/model';
import {
  defineArrayFunction,
  defineCellFunction,
  defineFunction,
  type EagerFunction,
} from '../definition';
import {
  address,
  anyValue,
  eachReference,
  firstElement,
  nonError,
  optional,
  reference,
  scalar,
  strictInteger,
  text,
  throwIfError,
} from '../parameters';

function defineTypeTest(
  name: string,
  description: string,
  test: (value: Scalar) => boolean,
): EagerFunction {
  return defineFunction(name, description, [scalar('value')], test);
}

function getTypeNumber(input: Value): number {
  if (typeof input === 'function') return 128;
  const value = dereference(input);
  if (value instanceof Matrix) return 64;
  if (value instanceof ErrorValue) return 16;
  if (typeof value === 'boolean') return 4;
  return typeof value === 'string' ? 2 : 1;
}

function mapFormulas(range: Reference, convert: (formula: string | undefined) => Scalar): Matrix {
  return createMatrix(
    range.getArrayRowCount(),
    range.getArrayColumnCount(),
    (rowIndex, columnIndex) =>
      convert(
        getFormulaText(
          getInput(getColumn(range.sheet, range.left + columnIndex), range.top + rowIndex),
        ),
      ),
  );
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

/** The kinds that describe formatting or the file are not available to the engine. */
function describeCell(kind: string, range: Reference): Scalar {
  switch (kind.toLowerCase()) {
    case 'address':
      return `$${toCol(range.left)}$${range.top + 1}`;
    case 'row':
      return range.top + 1;
    case 'col':
      return range.left + 1;
    case 'contents':
      return range.getValue(0, 0);
    case 'type': {
      const value = range.getValue(0, 0);
      if (value === null) return 'b';
      return typeof value === 'string' ? 'l' : 'v';
    }
    default:
      return ERRORS.value;
  }
}

export const INFORMATION_FUNCTIONS = [
  defineTypeTest('ISBLANK', 'TRUE if a cell is empty.', (value) => value === null),
  defineTypeTest('ISNUMBER', 'TRUE if a value is a number.', (value) => typeof value === 'number'),
  defineTypeTest('ISTEXT', 'TRUE if a value is text.', (value) => typeof value === 'string'),
  defineTypeTest('ISNONTEXT', 'TRUE if a value is not text.', (value) => typeof value !== 'string'),
  defineTypeTest(
    'ISLOGICAL',
    'TRUE if a value is TRUE or FALSE.',
    (value) => typeof value === 'boolean',
  ),
  defineTypeTest(
    'ISERROR',
    'TRUE if a value is any error.',
    (value) => value instanceof ErrorValue,
  ),
  defineTypeTest(
    'ISERR',
    'TRUE if a value is an error other than #N/A.',
    (value) => value instanceof ErrorValue && value !== ERRORS.notAvailable,
  ),
  defineTypeTest('ISNA', 'TRUE if a value is #N/A.', (value) => value === ERRORS.notAvailable),
  defineFunction(
    'ISEVEN',
    'TRUE if a number is even.',
    [strictInteger('number')],
    (value) => value % 2 === 0,
  ),
  defineFunction(
    'ISODD',
    'TRUE if a number is odd.',
    [strictInteger('number')],
    (value) => value % 2 !== 0,
  ),
  defineFunction(
    'ISREF',
    'TRUE if a value is a cell or a range.',
    [anyValue('value')],
    (value) => value instanceof Reference || value instanceof ReferenceUnion,
  ),
  defineArrayFunction(
    'ISFORMULA',
    'TRUE if a cell holds a formula.',
    [reference('cell')],
    (range) => mapFormulas(range, (formula) => formula !== undefined),
  ),
  defineArrayFunction(
    'FORMULATEXT',
    'The formula in a cell, as text.',
    [reference('cell')],
    (range) => mapFormulas(range, (formula) => formula ?? ERRORS.notAvailable),
  ),
  defineFunction('NA', 'The error #N/A, to mark a missing value.', [], () => ERRORS.notAvailable),
  defineFunction(
    'N',
    'A value as a number, or 0 for text.',
    [eachReference(firstElement(nonError('value')))],
    (value) => (typeof value === 'string' ? 0 : Number(value)),
  ),
  defineFunction('TYPE', 'A number for the kind of a value.', [anyValue('value')], getTypeNumber),
  defineFunction('ERROR.TYPE', 'A number for the kind of an error.', [scalar('error')], (value) => {
    throwUnless(value instanceof ErrorValue, ERRORS.notAvailable);
    return value.typeNumber ?? ERRORS.notAvailable;
  }),
  defineCellFunction(
    'SHEET',
    'The position of a sheet among the tabs.',
    [optional(address(anyValue('value')))],
    getSheetNumber,
  ),
  defineCellFunction('SHEETS', 'The number of sheets.', [optional(anyValue('range'))], countSheets),
  defineFunction(
    'CELL',
    'The address, row, col, contents or type of a cell.',
    [text('info_type'), reference('cell')],
    describeCell,
  ),
];
