import { toGrid, toText } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Grid, Scalar, Value } from '../../values/types';
import { defineArrayFunction, defineFunction } from '../definition';
import {
  anyValue,
  boolean,
  bounded,
  constrained,
  grid,
  integer,
  nonError,
  number,
  optional,
  positive,
  trailing,
} from '../parameters';
import { compileRegex } from '../text/regex';
import {
  findByBisection,
  findExact,
  findFirst,
  findInSorted,
  findNearest,
  findWithWildcards,
  getFirstRow,
} from './search';

const WILDCARD_MODE = 2;
const REGEX_MODE = 3;

function isVector({ rowCount, columnCount }: Grid): boolean {
  return rowCount === 1 || columnCount === 1;
}

/** `matchType` is MATCH's: 0 for an exact match, or the sort order. */
function findMatch(vector: Grid, value: Scalar, matchType: number): number {
  const target = value ?? 0;
  if (matchType === 0) return findWithWildcards(vector, target);
  return findInSorted(vector, target, matchType > 0 ? 1 : -1);
}

function findExtendedMatch(
  vector: Grid,
  target: Scalar,
  matchMode: number,
  searchMode: number,
): number {
  throwUnless(isVector(vector), ERRORS.value);
  if (Math.abs(searchMode) === 2) {
    throwUnless(matchMode < WILDCARD_MODE, ERRORS.value);
    return findByBisection(vector, target, matchMode, searchMode);
  }
  const isReversed = searchMode < 0;
  if (matchMode === 0) return findExact(vector, target, isReversed);
  if (matchMode === WILDCARD_MODE) return findWithWildcards(vector, target, isReversed);
  if (matchMode !== REGEX_MODE) return findNearest(vector, target, matchMode, isReversed);
  const regex = compileRegex(toText(target), false);
  return findFirst(vector, (value) => typeof value === 'string' && regex.test(value), isReversed);
}

function lookUpVertically(
  target: Scalar,
  table: Grid,
  columnNumber: number,
  isSorted: boolean,
): Scalar {
  if (columnNumber > table.columnCount) return ERRORS.reference;
  const index = findMatch(table.getFirstColumn(), target, +isSorted);
  return index < 0 ? ERRORS.notAvailable : table.getValue(index, columnNumber - 1);
}

function lookUpHorizontally(
  target: Scalar,
  table: Grid,
  rowNumber: number,
  isSorted: boolean,
): Scalar {
  if (rowNumber > table.rowCount) return ERRORS.reference;
  const index = findMatch(getFirstRow(table), target, +isSorted);
  return index < 0 ? ERRORS.notAvailable : table.getValue(rowNumber - 1, index);
}

function lookUpSorted(target: Scalar, table: Grid, results: Grid | undefined): Scalar {
  const isWide = table.columnCount > table.rowCount;
  if (!results) {
    return isWide
      ? lookUpHorizontally(target, table, table.rowCount, true)
      : lookUpVertically(target, table, table.columnCount, true);
  }
  const index = findMatch(isWide ? getFirstRow(table) : table.getFirstColumn(), target, 1);
  const isInside =
    isVector(results) && index >= 0 && index < results.rowCount * results.columnCount;
  if (!isInside) return ERRORS.notAvailable;
  return results.rowCount > 1 ? results.getValue(index, 0) : results.getValue(0, index);
}

function lookUpExtended(
  target: Scalar,
  vector: Grid,
  results: Grid,
  ifNotFound: Value,
  matchMode: number,
  searchMode: number,
): Value {
  const isVertical = vector.columnCount === 1 && vector.rowCount === results.rowCount;
  throwUnless(
    isVertical || (vector.rowCount === 1 && vector.columnCount === results.columnCount),
    ERRORS.value,
  );
  const index = findExtendedMatch(vector, target, matchMode, searchMode);
  if (index < 0) return ifNotFound;
  return isVertical
    ? results.slice(index, 0, 1, results.columnCount)
    : results.slice(0, index, results.rowCount, 1);
}

function toPosition(index: number): Scalar {
  return index < 0 ? ERRORS.notAvailable : index + 1;
}

const TARGET = nonError('lookup_value');
const IS_SORTED = trailing(boolean('is_sorted'), true);
const MODES = [
  optional(bounded(integer('match_mode'), -1, REGEX_MODE, ERRORS.value), 0),
  optional(
    constrained(integer('search_mode'), (mode) => [1, 2].includes(Math.abs(mode)), ERRORS.value),
    1,
  ),
] as const;

export const LOOKUP_FUNCTIONS = [
  defineFunction(
    'VLOOKUP',
    'Finds a value in the first column and returns a cell from its row.',
    [TARGET, grid('table'), positive(integer('column_number'), ERRORS.value), IS_SORTED],
    lookUpVertically,
  ),
  defineFunction(
    'HLOOKUP',
    'Finds a value in the first row and returns a cell from its column.',
    [TARGET, grid('table'), positive(integer('row_number'), ERRORS.value), IS_SORTED],
    lookUpHorizontally,
  ),
  defineFunction(
    'LOOKUP',
    'Finds a value in a sorted list and returns the matching result.',
    [TARGET, grid('lookup_range'), optional(grid('result_range'))],
    lookUpSorted,
  ),
  defineFunction(
    'MATCH',
    'The position of a value in a row or column.',
    [TARGET, grid('lookup_range'), trailing(number('match_type'), 1)],
    (target, vector, matchType) =>
      toPosition(isVector(vector) ? findMatch(vector, target, matchType) : -1),
  ),
  defineArrayFunction(
    'XLOOKUP',
    'Finds a value in one range and returns the match from another.',
    [
      TARGET,
      grid('lookup_range'),
      grid('return_range'),
      optional(anyValue('if_not_found'), ERRORS.notAvailable),
      ...MODES,
    ],
    lookUpExtended,
  ),
  defineFunction(
    'XMATCH',
    'The position of a value, with a choice of how to search.',
    [TARGET, anyValue('lookup_range'), ...MODES],
    (target, vector, matchMode, searchMode) =>
      toPosition(findExtendedMatch(toGrid(vector), target, matchMode, searchMode)),
  ),
];
