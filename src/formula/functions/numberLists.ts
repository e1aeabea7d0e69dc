import { chargeWork } from '../limits';
import { ERRORS, throwUnless } from '../values/errors';

export type SortedNumbers = readonly number[] | Float64Array;

/** Below this length, allocating a typed array takes longer than an insertion sort. */
const MIN_NATIVE_SORT_LENGTH = 12;

export function areListsEqual(first: readonly number[], second: readonly number[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Compares the numbers themselves, because a calculated variance includes rounding error. */
export function hasVariance(numbers: ArrayLike<number>): boolean {
  for (let index = 1; index < numbers.length; index++) {
    if (numbers[index] !== numbers[0]) return true;
  }
  return false;
}

export function sortNumbers(numbers: readonly number[]): SortedNumbers {
  chargeWork(numbers.length);
  if (numbers.length >= MIN_NATIVE_SORT_LENGTH) return new Float64Array(numbers).sort();
  const sorted = numbers.slice();
  for (let count = 1; count < sorted.length; count++) {
    const value = sorted[count]!;
    let index = count;
    for (; index > 0 && sorted[index - 1]! > value; index--) sorted[index] = sorted[index - 1]!;
    sorted[index] = value;
  }
  return sorted;
}

export function sumNumbers(numbers: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < numbers.length; index++) sum += numbers[index]!;
  return sum;
}

export function sumSquaredDistances(numbers: readonly number[], center: number): number {
  let sum = 0;
  for (let index = 0; index < numbers.length; index++) {
    const distance = numbers[index]! - center;
    sum += distance * distance;
  }
  return sum;
}

/** The mean of equal numbers is exact, so that their deviations from it are 0. */
export function calculateMean(numbers: ArrayLike<number>): number {
  throwUnless(numbers.length > 0, ERRORS.divideByZero);
  return hasVariance(numbers) ? sumNumbers(numbers) / numbers.length : numbers[0]!;
}

export function calculateSampleVariance(numbers: readonly number[]): number {
  throwUnless(numbers.length > 1, ERRORS.divideByZero);
  return sumSquaredDistances(numbers, calculateMean(numbers)) / (numbers.length - 1);
}

export function calculatePopulationVariance(numbers: readonly number[]): number {
  return sumSquaredDistances(numbers, calculateMean(numbers)) / numbers.length;
}
