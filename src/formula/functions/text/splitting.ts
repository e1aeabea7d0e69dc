import { chargeSearch, chargeWork } from '../../limits';
import { toGrid } from '../../values/coercion';
import { foldCase } from '../../values/comparison';
import { ERRORS, throwUnless } from '../../values/errors';
import { createMatrix, type Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import {
  defineArrayFunction,
  defineFunction,
  type EagerFunction,
  type Parameter,
} from '../definition';
import { boolean, createValueParameter, integer, optional, scalar, text } from '../parameters';
import { listTexts } from './joining';

type Match = { start: number; end: number };

function findDelimiters(input: string, delimiters: string[], ignoresCase: boolean): Match[] {
  chargeWork(input.length * delimiters.length);
  delimiters.forEach((delimiter) => chargeSearch(delimiter, input));
  const searched = ignoresCase ? foldCase(input) : input;
  const patterns = ignoresCase ? delimiters.map(foldCase) : delimiters;
  const matches: Match[] = [];
  for (let start = 0; start <= searched.length;) {
    const pattern = patterns.find((candidate) => searched.startsWith(candidate, start));
    if (pattern !== undefined) matches.push({ start, end: start + pattern.length });
    start += pattern?.length || 1;
  }
  return matches;
}

function splitText(
  input: string,
  columnDelimiters: string[] | undefined,
  rowDelimiters: string[] | undefined,
  skipsEmpty: boolean,
  ignoresCase: boolean,
  padding: Scalar,
): Matrix {
  const allDelimiters = [...(columnDelimiters ?? []), ...(rowDelimiters ?? [])];
  throwUnless(
    input !== '' && allDelimiters.length > 0 && !allDelimiters.includes(''),
    ERRORS.value,
  );
  const split = (whole: string, delimiters: string[] = []): string[] => {
    const matches = findDelimiters(whole, delimiters, ignoresCase);
    return [0, ...matches.map(({ end }) => end)]
      .map((start, index) => whole.slice(start, matches[index]?.start))
      .filter((part) => !skipsEmpty || part !== '');
  };
  const rows = split(input, rowDelimiters)
    .map((row) => split(row, columnDelimiters))
    .filter((row) => row.length > 0);
  throwUnless(rows.length > 0, ERRORS.calculation);
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  return createMatrix(
    rows.length,
    columnCount,
    (rowIndex, columnIndex) => rows[rowIndex]![columnIndex] ?? padding,
  );
}

const delimiterList = (name: string): Parameter<string[], false> =>
  createValueParameter(name, (value) => listTexts(toGrid(value)));

const IGNORES_CASE = optional(boolean('ignore_case'), false);

function defineTextPart(
  name: string,
  description: string,
  select: (input: string, match: Match) => string,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [
      text('text'),
      delimiterList('delimiter'),
      optional(integer('instance'), 1),
      IGNORES_CASE,
      optional(boolean('match_end'), false),
      optional(scalar('if_not_found'), ERRORS.notAvailable),
    ],
    (input, delimiters, instance, ignoresCase, matchesEnd, ifNotFound) => {
      // An empty delimiter matches at once, at the end from which the search starts.
      const origin = instance < 0 ? input.length : 0;
      if (instance !== 0 && delimiters.includes(''))
        return select(input, { start: origin, end: origin });
      throwUnless(instance !== 0 && Math.abs(instance) <= Math.max(1, input.length), ERRORS.value);
      const matches = findDelimiters(input, delimiters, ignoresCase);
      if (instance < 0) matches.reverse();
      const edge = input.length - origin;
      if (matchesEnd) matches.push({ start: edge, end: edge });
      const match = matches[Math.abs(instance) - 1];
      return match ? select(input, match) : ifNotFound;
    },
  );
}

export const SPLITTING_FUNCTIONS = [
  defineTextPart('TEXTBEFORE', 'The text before a delimiter.', (input, { start }) =>
    input.slice(0, start),
  ),
  defineTextPart('TEXTAFTER', 'The text after a delimiter.', (input, { end }) => input.slice(end)),
  defineArrayFunction(
    'TEXTSPLIT',
    'Splits a text into columns and rows.',
    [
      text('text'),
      optional(delimiterList('column_delimiter')),
      optional(delimiterList('row_delimiter')),
      optional(boolean('ignore_empty'), false),
      IGNORES_CASE,
      optional(scalar('pad_with'), ERRORS.notAvailable),
    ],
    splitText,
  ),
];
