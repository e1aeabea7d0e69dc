import { chargeText, chargeWork, MAX_TEXT_LENGTH } from '../../limits';
import { toText } from '../../values/coercion';
import { ERRORS } from '../../values/errors';
import type { Grid, Scalar, Value } from '../../values/types';
import { listGrids, listScalars } from '../collections';
import { defineFunction } from '../definition';
import { anyValue, boolean, firstElement, grid, omittable, repeated, text } from '../parameters';

/** Stops as soon as the text is too long. The delimiters are used in rotation. */
export function joinText(
  values: readonly Scalar[],
  delimiters: readonly string[],
  convert: (value: Scalar) => string = toText,
): string {
  chargeWork(values.length);
  let joined = '';
  for (let index = 0; index < values.length; index++) {
    if (index > 0) joined += delimiters[(index - 1) % delimiters.length];
    joined += convert(values[index] as Scalar);
    if (joined.length > MAX_TEXT_LENGTH) throw ERRORS.value;
  }
  chargeText(joined.length);
  return joined;
}

function joinValues(delimiters: Grid, skipsEmpty: boolean, ...values: Value[]): string {
  const scalars = skipsEmpty
    ? listScalars(values).filter((value) => value !== null && value !== '')
    : listScalars(values.flatMap(listGrids).map((range) => range.toMatrix()));
  return joinText(scalars, listTexts(delimiters));
}

export function listTexts(array: Grid): string[] {
  const { values } = array.toMatrix();
  chargeWork(values.length);
  return values.map(toText);
}

export const JOINING_FUNCTIONS = [
  defineFunction('CONCATENATE', 'Joins texts.', [repeated(text('text'))], (...parts) =>
    parts.join(''),
  ),
  defineFunction('CONCAT', 'Joins texts and ranges.', [repeated(anyValue('text'))], (...values) =>
    joinText(listScalars(values), ['']),
  ),
  defineFunction(
    'TEXTJOIN',
    'Joins texts with a separator between them.',
    [
      grid('separator'),
      omittable(firstElement(boolean('ignore_empty')), true),
      repeated(anyValue('text')),
    ],
    joinValues,
  ),
];
