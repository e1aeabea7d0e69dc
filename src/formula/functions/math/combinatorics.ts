import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Value } from '../../values/types';
import { listScalars } from '../collections';
import { defineFunction } from '../definition';
import { bindLibraryFunction, defineLibraryFunction } from '../library';
import { bounded, nonNegative, number, NUMBERS, strictNumber, toStrictNumber } from '../parameters';

const MAX_EXACT_INTEGER = 2 ** 53;

/** The loop ends within about 1,000 steps, because the product then overflows. */
function countCombinations(total: number, chosen: number): number {
  throwUnless(chosen <= total);
  const stepCount = Math.min(chosen, total - chosen);
  let count = 1;
  for (let step = 1; step <= stepCount && count < Infinity; step++) {
    chargeWork(1);
    count = (count * (total - stepCount + step)) / step;
  }
  return Math.round(count);
}

function countPermutations(total: number, chosen: number): number {
  throwUnless(chosen <= total);
  let count = 1;
  for (let step = 0; step < chosen && count < Infinity; step++) {
    chargeWork(1);
    count *= total - step;
  }
  return count;
}

function listNaturalNumbers(values: Value[]): number[] {
  const numbers = listScalars(values)
    .filter((value) => value !== null)
    .map(toStrictNumber);
  throwUnless(numbers.length > 0, ERRORS.value);
  throwUnless(numbers.every((value) => value >= 0 && value <= MAX_EXACT_INTEGER));
  chargeWork(numbers.length * 2);
  return numbers.map(Math.trunc);
}

function findGcd(first: number, second: number): number {
  return second === 0 ? first : findGcd(second, first % second);
}

function findLcm(first: number, second: number): number {
  const multiple = first && second && (first / findGcd(first, second)) * second;
  throwUnless(multiple <= MAX_EXACT_INTEGER);
  return multiple;
}

function countMultinomial(...values: Value[]): number {
  let total = 0;
  return listNaturalNumbers(values).reduce((count, size) => {
    total += size;
    return count * countCombinations(total, size);
  }, 1);
}

const calculateDoubleFactorial = bindLibraryFunction('FACTDOUBLE');

const CHOICE = [nonNegative(number('number')), nonNegative(number('chosen'))] as const;
const { trunc } = Math;

export const COMBINATORICS_FUNCTIONS = [
  defineLibraryFunction('FACT', 'The factorial of a number.', [bounded(number('number'), 0, 171)]),
  defineFunction(
    'FACTDOUBLE',
    'The double factorial of a number.',
    [bounded(strictNumber('number'), -1, 301)],
    (value) => {
      chargeWork(value);
      return calculateDoubleFactorial(value);
    },
  ),
  defineFunction(
    'COMBIN',
    'The number of ways to choose items, in any order.',
    CHOICE,
    (total, chosen) => countCombinations(trunc(total), trunc(chosen)),
  ),
  defineFunction(
    'COMBINA',
    'The number of ways to choose items, with repeats allowed.',
    CHOICE,
    (total, chosen) =>
      chosen < 1 ? 1 : countCombinations(trunc(total) + trunc(chosen) - 1, trunc(chosen)),
  ),
  defineFunction('PERMUT', 'The number of ways to arrange chosen items.', CHOICE, (total, chosen) =>
    countPermutations(trunc(total), trunc(chosen)),
  ),
  defineFunction(
    'PERMUTATIONA',
    'The number of ways to arrange items, with repeats allowed.',
    CHOICE,
    (total, chosen) => trunc(total) ** trunc(chosen),
  ),
  defineFunction(
    'MULTINOMIAL',
    'The number of ways to split items into groups of these sizes.',
    NUMBERS,
    countMultinomial,
  ),
  defineFunction('GCD', 'The greatest common divisor.', NUMBERS, (...values) =>
    listNaturalNumbers(values).reduce(findGcd, 0),
  ),
  defineFunction('LCM', 'The lowest common multiple.', NUMBERS, (...values) =>
    listNaturalNumbers(values).reduce(findLcm, 1),
  ),
];
