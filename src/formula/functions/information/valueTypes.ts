import { dereference } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import { Lambda } from '../../values/lambda';
import { Matrix } from '../../values/matrix';
import { Reference, ReferenceUnion } from '../../values/reference';
import type { Scalar, Value } from '../../values/types';
import { defineFunction, type EagerFunction } from '../definition';
import {
  anyValue,
  eachReference,
  firstElement,
  nonError,
  scalar,
  strictInteger,
} from '../parameters';

function defineTypeTest(
  name: string,
  description: string,
  test: (value: Scalar) => boolean,
): EagerFunction {
  return defineFunction(name, description, [scalar('value')], test);
}

function getTypeNumber(input: Value): number {
  if (input instanceof Lambda) return 128;
  const value = dereference(input);
  if (value instanceof Matrix) return 64;
  if (value instanceof ErrorValue) return 16;
  if (typeof value === 'boolean') return 4;
  return typeof value === 'string' ? 2 : 1;
}

export const VALUE_TYPE_FUNCTIONS = [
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
];
