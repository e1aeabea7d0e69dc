import { chargeWork } from '../../limits';
import { findPartitionPoint } from '../../values/bisection';
import { roundToPrecision } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { createColumnVector, type Matrix } from '../../values/matrix';
import { memoize } from '../../values/reference';
import { listNumbers, listSortedNumbers, numberList, sortedNumberList } from '../collections';
import { addAliases, defineArrayFunction, defineFunction, type EagerFunction } from '../definition';
import { sortNumbers, type SortedNumbers } from '../numberLists';
import { boolean, grid, integer, number, NUMBERS, optional, positive } from '../parameters';

const WORK_PER_BIN = 5;

/** Returns how many leading elements of `sorted` satisfy `isBefore`. */
function countLeading(sorted: SortedNumbers, isBefore: (value: number) => boolean): number {
  return findPartitionPoint(0, sorted.length, (index) => isBefore(sorted[index]!));
}

/** A product such as 0.1 × 30 may miss an integer by its rounding error. */
function snapToInteger(value: number): number {
  const nearest = Math.round(value);
  return Math.abs(value - nearest) <= Math.abs(value) * 5e-15 ? nearest : value;
}

/** `position` is a zero-based index that may fall between two elements. */
function interpolateAt(sorted: SortedNumbers, position: number): number {
  const exactPosition = snapToInteger(position);
  throwUnless(exactPosition >= 0 && exactPosition <= sorted.length - 1);
  const index = Math.floor(exactPosition);
  const lower = sorted[index]!;
  return lower + (exactPosition - index) * ((sorted[index + 1] ?? lower) - lower);
}

function getInclusivePercentile(sorted: SortedNumbers, fraction: number): number {
  throwUnless(fraction >= 0 && fraction <= 1);
  return interpolateAt(sorted, fraction * (sorted.length - 1));
}

function getExclusivePercentile(sorted: SortedNumbers, fraction: number): number {
  return interpolateAt(sorted, fraction * (sorted.length + 1) - 1);
}

function getOrderedValue(sorted: SortedNumbers, rank: number, isDescending: boolean): number {
  throwUnless(rank >= 1 && rank <= sorted.length);
  return sorted[isDescending ? sorted.length - Math.ceil(rank) : Math.floor(rank) - 1]!;
}

function defineRank(name: string, description: string, tieWeight: number): EagerFunction {
  return defineFunction(
    name,
    description,
    [number('number'), grid('range'), optional(boolean('ascending'), false)],
    (target, range, isAscending) => {
      // Unlike the other functions of lists, RANK skips errors.
      const sorted = memoize(range, 'rankedNumbers', () => {
        const { values } = range.toUsedMatrix();
        chargeWork(values.length);
        return sortNumbers(values.filter((value) => typeof value === 'number'));
      });
      const lowerCount = countLeading(sorted, (value) => value < target);
      const tieCount = countLeading(sorted, (value) => value <= target) - lowerCount;
      throwUnless(tieCount > 0, ERRORS.notAvailable);
      const precedingCount = isAscending ? lowerCount : sorted.length - lowerCount - tieCount;
      return precedingCount + 1 + (tieCount - 1) * tieWeight;
    },
  );
}

function definePercentRank(name: string, description: string, isExclusive: boolean): EagerFunction {
  return defineFunction(
    name,
    description,
    [sortedNumberList('array'), number('x'), optional(positive(integer('digits')), 3)],
    (sorted, x, digitCount) => {
      throwUnless(x >= sorted[0]! && x <= sorted[sorted.length - 1]!, ERRORS.notAvailable);
      if (sorted.length === 1) return 1;
      const index = countLeading(sorted, (value) => value < x);
      const upper = sorted[index]!;
      const position = upper === x ? index : index - (upper - x) / (upper - sorted[index - 1]!);
      const rank = isExclusive
        ? (position + 1) / (sorted.length + 1)
        : position / (sorted.length - 1);
      return Math.floor(roundToPrecision(rank * 10 ** digitCount)) / 10 ** digitCount;
    },
  );
}

function countFrequencies(data: number[], bins: number[]): Matrix {
  const sortedData = sortNumbers(data);
  const limits = bins.length > 0 ? bins : [0];
  chargeWork(limits.length * (WORK_PER_BIN + Math.log2(data.length + 1)));
  const countsByLimit = new Map<number, number>();
  let previousCount = 0;
  for (const limit of new Set(sortNumbers(limits))) {
    const count = countLeading(sortedData, (value) => value <= limit);
    countsByLimit.set(limit, count - previousCount);
    previousCount = count;
  }
  const counts = limits.map((limit) => {
    const count = countsByLimit.get(limit) ?? 0;
    // A repeated limit gets no values.
    countsByLimit.delete(limit);
    return count;
  });
  return createColumnVector([...counts, data.length - previousCount]);
}

const ARRAY_AND_K = [sortedNumberList('array'), number('k')] as const;
const ARRAY_AND_QUARTILE = [sortedNumberList('array'), number('quartile')] as const;

export const RANK_FUNCTIONS = [
  defineFunction('MEDIAN', 'The middle number.', NUMBERS, (...values) => {
    const sorted =
      values.length === 1 ? listSortedNumbers(values[0] ?? null) : sortNumbers(listNumbers(values));
    return getInclusivePercentile(sorted, 0.5);
  }),
  defineFunction('LARGE', 'The k-th largest number.', ARRAY_AND_K, (sorted, rank) =>
    getOrderedValue(sorted, rank, true),
  ),
  defineFunction('SMALL', 'The k-th smallest number.', ARRAY_AND_K, (sorted, rank) =>
    getOrderedValue(sorted, rank, false),
  ),
  ...addAliases(
    defineFunction(
      'PERCENTILE.INC',
      'The value at a percentile from 0 to 1.',
      ARRAY_AND_K,
      getInclusivePercentile,
    ),
    'PERCENTILE',
  ),
  defineFunction(
    'PERCENTILE.EXC',
    'The value at a percentile, leaving out 0 and 1.',
    ARRAY_AND_K,
    getExclusivePercentile,
  ),
  ...addAliases(
    defineFunction(
      'QUARTILE.INC',
      'The value at a quartile from 0 to 4.',
      ARRAY_AND_QUARTILE,
      (sorted, quartile) => getInclusivePercentile(sorted, Math.floor(quartile) / 4),
    ),
    'QUARTILE',
  ),
  defineFunction(
    'QUARTILE.EXC',
    'The value at a quartile from 1 to 3.',
    ARRAY_AND_QUARTILE,
    (sorted, quartile) => getExclusivePercentile(sorted, Math.floor(quartile) / 4),
  ),
  ...addAliases(
    defineRank('RANK.EQ', 'The rank of a number in a list. Ties share the top rank.', 0),
    'RANK',
  ),
  defineRank('RANK.AVG', 'The rank of a number in a list. Ties share the average rank.', 0.5),
  ...addAliases(
    definePercentRank('PERCENTRANK.INC', 'The rank of a value as a share from 0 to 1.', false),
    'PERCENTRANK',
  ),
  definePercentRank(
    'PERCENTRANK.EXC',
    'The rank of a value as a share, leaving out 0 and 1.',
    true,
  ),
  defineArrayFunction(
    'FREQUENCY',
    'Counts how many values fall in each interval.',
    [numberList('data'), numberList('bins')],
    countFrequencies,
  ),
];
