import { isScalar, parseBoolean } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Value } from '../../values/types';
import { listScalars } from '../collections';
import { defineFunction } from '../definition';
import { anyValue, boolean, repeated, throwIfError } from '../parameters';

/** Skips blanks and text, other than a "TRUE" or "FALSE" that is typed as an argument. */
function listBooleans(values: Value[]): boolean[] {
  const booleans: boolean[] = [];
  for (const value of values) {
    if (isScalar(value)) {
      const parsed = typeof value === 'string' ? parseBoolean(value) : Boolean(throwIfError(value));
      if (parsed !== undefined) booleans.push(parsed);
      continue;
    }
    for (const element of listScalars([value])) {
      if (element !== null && typeof element !== 'string')
        booleans.push(Boolean(throwIfError(element)));
    }
  }
  throwUnless(booleans.length > 0, ERRORS.value);
  return booleans;
}

const CONDITIONS = [repeated(anyValue('condition'))] as const;

export const BOOLEAN_FUNCTIONS = [
  defineFunction('TRUE', 'The value TRUE.', [], () => true),
  defineFunction('FALSE', 'The value FALSE.', [], () => false),
  defineFunction(
    'NOT',
    'Turns TRUE into FALSE and FALSE into TRUE.',
    [boolean('condition')],
    (value) => !value,
  ),
  defineFunction(
    'AND',
    'TRUE if every condition is true.',
    CONDITIONS,
    (...values) => !listBooleans(values).includes(false),
  ),
  defineFunction('OR', 'TRUE if any condition is true.', CONDITIONS, (...values) =>
    listBooleans(values).includes(true),
  ),
  defineFunction(
    'XOR',
    'TRUE if an odd number of conditions are true.',
    CONDITIONS,
    (...values) => listBooleans(values).filter(Boolean).length % 2 === 1,
  ),
];
