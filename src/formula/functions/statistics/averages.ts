import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { createColumnVector } from '../../values/matrix';
import { summarizeValues, type Summary } from '../../values/summary';
import type { Scalar, Value } from '../../values/types';
import {
  listNumbers,
  listValuesAsNumbers,
  sortedNumberList,
  summarizeArguments,
} from '../collections';
import {
  addAliases,
  defineArrayFunction,
  defineCellFunction,
  defineFunction,
  type EagerFunction,
} from '../definition';
import { bindParsedFunction } from '../library';
import { calculateMean, sortNumbers } from '../numberLists';
import { anyValue, constrained, number, NUMBERS, repeated } from '../parameters';

export function getAverage({ sum, numberCount }: Summary): Scalar {
  return numberCount > 0 ? sum / numberCount : ERRORS.divideByZero;
}

export function getMax({ max, numberCount }: Summary): number {
  return numberCount > 0 ? max : 0;
}

export function getMin({ min, numberCount }: Summary): number {
  return numberCount > 0 ? min : 0;
}

/** Returns the most frequent numbers in the order of their first appearance. */
function listModes(values: Value[]): number[] {
  // Unlike the other functions of lists, these do not coerce an argument that is typed in.
  throwUnless(
    values.every((value) => typeof value !== 'string'),
    ERRORS.value,
  );
  const numbers = listNumbers(values);
  const sorted = sortNumbers(numbers);
  const modes = new Set<number>();
  let maxCount = 2;
  let count = 1;
  for (let index = 1; index < sorted.length; index++) {
    count = sorted[index] === sorted[index - 1] ? count + 1 : 1;
    if (count < maxCount) continue;
    if (count > maxCount) modes.clear();
    maxCount = count;
    modes.add(sorted[index]!);
  }
  throwUnless(modes.size > 0, ERRORS.notAvailable);
  chargeWork(numbers.length);
  return modes.size === 1 ? [...modes] : numbers.filter((value) => modes.delete(value));
}

function listPositiveNumbers(values: Value[]): number[] {
  const numbers = listNumbers(values);
  throwUnless(numbers.length > 0 && numbers.every((value) => value > 0));
  return numbers;
}

const calculateHarmonicMean = bindParsedFunction('HARMEAN', 1);

const VALUES = [repeated(anyValue('value'))] as const;

function defineSummary(
  name: string,
  description: string,
  select: (summary: Summary) => Scalar,
): EagerFunction {
  return defineFunction(name, description, NUMBERS, (...values) => {
    const summary = summarizeArguments(values);
    return summary.error ?? select(summary);
  });
}

function defineValueSummary(
  name: string,
  description: string,
  select: (summary: Summary) => Scalar,
): EagerFunction {
  return defineFunction(name, description, VALUES, (...values) =>
    select(summarizeValues(listValuesAsNumbers(values))),
  );
}

export const AVERAGE_FUNCTIONS = [
  defineFunction(
    'COUNT',
    'Counts the numbers.',
    VALUES,
    (...values) => summarizeArguments(values).numberCount,
  ),
  defineFunction(
    'COUNTA',
    'Counts the cells that are not empty.',
    VALUES,
    (...values) => summarizeArguments(values).valueCount,
  ),
  defineSummary('AVERAGE', 'The average of numbers.', getAverage),
  defineSummary('MAX', 'The largest number.', getMax),
  defineSummary('MIN', 'The smallest number.', getMin),
  defineValueSummary('AVERAGEA', 'The average, counting text as 0 and TRUE as 1.', getAverage),
  defineValueSummary('MAXA', 'The largest value, counting text as 0 and TRUE as 1.', getMax),
  defineValueSummary('MINA', 'The smallest value, counting text as 0 and TRUE as 1.', getMin),
  ...addAliases(
    defineFunction(
      'MODE.SNGL',
      'The most common number.',
      NUMBERS,
      (...values) => listModes(values)[0]!,
    ),
    'MODE',
  ),
  defineArrayFunction('MODE.MULT', 'Lists all of the most common numbers.', NUMBERS, (...values) =>
    createColumnVector(listModes(values)),
  ),
  defineFunction('GEOMEAN', 'The geometric mean of positive numbers.', NUMBERS, (...values) =>
    Math.exp(calculateMean(listPositiveNumbers(values).map(Math.log))),
  ),
  defineCellFunction(
    'HARMEAN',
    'The harmonic mean of positive numbers.',
    NUMBERS,
    (cell, ...values) => calculateHarmonicMean(cell, listPositiveNumbers(values)),
  ),
  defineFunction(
    'TRIMMEAN',
    'The average without the highest and lowest values.',
    [
      sortedNumberList('array'),
      constrained(number('percent'), (percent) => percent >= 0 && percent < 1),
    ],
    (sorted, percent) => {
      throwUnless(sorted.length > 0);
      chargeWork(sorted.length);
      const trimmedCount = Math.floor((sorted.length * percent) / 2);
      return calculateMean(sorted.slice(trimmedCount, sorted.length - trimmedCount));
    },
  ),
];
