import { ERRORS, ErrorValue } from './values/errors';

export const MAX_FORMULA_LENGTH = 8000;
export const MAX_TEXT_LENGTH = 32_767;
const MAX_ARRAY_SIZE = 1_100_000;
export const LAST_ROW_INDEX = 2 ** 20 - 1;
export const LAST_COLUMN_INDEX = 2 ** 14 - 1;

/** One unit is about one array element or loop iteration. */
const MAX_WORK_PER_FORMULA = 6_000_000;
const WORK_PER_THROW = 20;

/** Aborts the whole formula. It is not an error value, so IFERROR cannot catch it and continue. */
export const WORK_LIMIT_SIGNAL = { signal: 'workLimit' };

/** The work done by the formula being evaluated. The scheduler saves and restores it. */
export const workMeter = { unitCount: 0 };

/** Call before a loop or an allocation whose size depends on an argument. */
export function chargeWork(unitCount: number): void {
  workMeter.unitCount += unitCount;
  if (workMeter.unitCount > MAX_WORK_PER_FORMULA) throw WORK_LIMIT_SIGNAL;
}

/** Refuses at once a loop that is certain to charge at least `unitCount`, if that is too much. */
export function requireWork(unitCount: number): void {
  if (workMeter.unitCount + unitCount > MAX_WORK_PER_FORMULA) throw WORK_LIMIT_SIGNAL;
}

export function checkArraySize(rowCount: number, columnCount: number): void {
  if (rowCount * columnCount > MAX_ARRAY_SIZE) throw ERRORS.number;
}

export function chargeArray(rowCount: number, columnCount: number): void {
  checkArraySize(rowCount, columnCount);
  chargeWork(rowCount * columnCount);
}

/** Native string operations process many characters in the time of one loop iteration. */
export function chargeText(length: number): void {
  if (length > MAX_TEXT_LENGTH) throw ERRORS.value;
  chargeWork(length >> 3);
}

export function chargeSort(elementCount: number, keyCount: number): void {
  chargeWork(elementCount * Math.log2(elementCount + 1) * keyCount * 3);
}

export function chargeBisection(elementCount: number): void {
  chargeWork(Math.log2(elementCount + 1) * 20);
}

/** A search may compare most of `pattern` at every position of `text`. */
export function chargeSearch(pattern: string, text: string): void {
  chargeWork(Math.floor((pattern.length * text.length) / 64));
}

/** Returns a caught error value and rethrows anything else. Throwing is slow, so it is charged. */
export function recoverError(thrown: unknown): ErrorValue {
  if (!(thrown instanceof ErrorValue)) throw thrown;
  chargeWork(WORK_PER_THROW);
  return thrown;
}
