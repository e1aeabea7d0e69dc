import { chargeWork } from '../limits';
import { roundToPrecision } from './coercion';
import type { Scalar } from './types';

const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9 ]/;
const WORK_PER_COLLATION = 10;
let collator: Intl.Collator | undefined;

/** Keeps the index of every character, which `toLowerCase` does not for "İ", and has one sigma. */
export function foldCase(text: string): string {
  if (text.length > 64) chargeWork(text.length >> 3);
  const folded = text.toLowerCase();
  if (folded.length === text.length && !folded.includes('ς')) return folded;
  return text.replace(/İ/g, 'i').toLowerCase().replace(/ς/g, 'σ');
}

export function compareNumbers(left: number, right: number): number {
  const difference = left - right;
  if (difference === 0 || Math.abs(difference) > Math.abs(left) * 1e-14) return difference;
  return roundToPrecision(left) - roundToPrecision(right);
}

/** Takes lower-case texts. The locale is fixed so that every device gets the same order. */
function compareFoldedText(first: string, second: string, isSecondAlphanumeric: boolean): number {
  if (first === second) return 0;
  const codeUnitOrder = first < second ? -1 : 1;
  if (isSecondAlphanumeric && !NON_ALPHANUMERIC_PATTERN.test(first)) return codeUnitOrder;
  chargeWork(WORK_PER_COLLATION);
  collator ??= new Intl.Collator('en');
  return collator.compare(first, second) || codeUnitOrder;
}

function compareText(left: string, right: string): number {
  const second = foldCase(right);
  return compareFoldedText(foldCase(left), second, !NON_ALPHANUMERIC_PATTERN.test(second));
}

function getTypeRank(value: Scalar): number {
  if (typeof value === 'number') return 0;
  if (typeof value === 'string') return 1;
  return typeof value === 'boolean' ? 2 : 3 + (value?.typeNumber ?? 0);
}

function getBlankEquivalent(other: Scalar): Scalar {
  if (typeof other === 'string') return '';
  return typeof other === 'boolean' ? false : 0;
}

/** Excel's order: numbers, text, booleans, errors. A blank equals 0, "" and FALSE. */
export function compareScalars(left: Scalar, right: Scalar): number {
  const first = left ?? getBlankEquivalent(right);
  const second = right ?? getBlankEquivalent(left);
  if (typeof first === 'number' && typeof second === 'number') return compareNumbers(first, second);
  if (typeof first === 'string' && typeof second === 'string') return compareText(first, second);
  if (typeof first === 'boolean' && typeof second === 'boolean') return +first - +second;
  return getTypeRank(first) - getTypeRank(second);
}

/** Blanks sort after everything else. */
export function compareForSorting(left: Scalar, right: Scalar): number {
  if (left === null || right === null) return +(left === null) - +(right === null);
  return compareScalars(left, right);
}

/** Returns `compareForSorting` with a fixed right operand, which is prepared only once. */
export function createComparer(target: Scalar): (value: Scalar) => number {
  if (typeof target === 'number') {
    return (value) =>
      typeof value === 'number' ? compareNumbers(value, target) : compareForSorting(value, target);
  }
  if (typeof target !== 'string') return (value) => compareForSorting(value, target);
  const folded = foldCase(target);
  const isAlphanumeric = !NON_ALPHANUMERIC_PATTERN.test(folded);
  return (value) =>
    typeof value === 'string'
      ? compareFoldedText(foldCase(value), folded, isAlphanumeric)
      : compareForSorting(value, target);
}

/** `direction` is 1 or -1. Blanks stay last in both directions. */
export function compareInDirection(left: Scalar, right: Scalar, direction: number): number {
  if (typeof left === 'number' && typeof right === 'number') {
    return compareNumbers(left, right) * direction;
  }
  const order = compareForSorting(left, right);
  return left === null || right === null ? order : order * direction;
}

/** Returns a Map key that is the same for values that match exactly. */
export function getEqualityKey(value: Scalar): Scalar {
  return typeof value === 'string' ? foldCase(value) : value;
}
