import { parseBoolean, parseNumericText } from '../values/coercion';
import { createComparer, foldCase } from '../values/comparison';
import { findError } from '../values/errors';
import type { Scalar } from '../values/types';
import { createWildcardMatcher, hasWildcards } from './wildcards';

export type Criterion = {
  matches(value: Scalar): boolean;
  /** Set when the criterion matches exactly the values that have this key. */
  key?: Scalar;
  /** Set when the matches are adjacent in sort order. Tests for a value that precedes them all. */
  isBeforeMatches?(value: Scalar): boolean;
};

const ORDER_TESTS: Record<string, (order: number) => boolean> = {
  '<': (order) => order < 0,
  '<=': (order) => order <= 0,
  '>': (order) => order > 0,
  '>=': (order) => order >= 0,
};

function parseOperand(text: string): Scalar {
  return parseNumericText(text) ?? parseBoolean(text) ?? findError(text.toUpperCase()) ?? text;
}

function createEqualityCriterion(operand: Scalar): Criterion {
  if (typeof operand !== 'string') {
    const matches = (value: Scalar): boolean =>
      value === operand || (typeof value === 'string' && parseNumericText(value) === operand);
    return { key: operand, matches };
  }
  if (hasWildcards(operand)) {
    const matchesPattern = createWildcardMatcher(operand);
    return { matches: (value) => typeof value === 'string' && matchesPattern(value) };
  }
  const key = foldCase(operand);
  return { key, matches: (value) => typeof value === 'string' && foldCase(value) === key };
}

function createOrderCriterion(operand: Scalar, isSatisfied: (order: number) => boolean): Criterion {
  const type = typeof operand;
  const compare = createComparer(operand);
  const matches = (value: Scalar): boolean =>
    typeof value === type && value !== null && isSatisfied(compare(value));
  const isBeforeMatches = (value: Scalar): boolean => {
    const order = compare(value);
    return !matches(value) && (order < 0 || (order === 0 && isSatisfied(1)));
  };
  return { matches, isBeforeMatches };
}

/** Parses a criterion such as 5, ">=10", "<>done" or "app*". */
export function parseCriterion(input: Scalar): Criterion {
  if (typeof input !== 'string') return createEqualityCriterion(input ?? 0);
  if (input === '') return { matches: (value) => value === null || value === '' };
  if (input === '=') return { matches: (value) => value === null };
  if (input === '<>') return { matches: (value) => value !== null };
  const operator = /^(<[=>]?|>=?|=)?/.exec(input)![0];
  const operand = parseOperand(input.slice(operator.length));
  const isOrderSatisfied = ORDER_TESTS[operator];
  if (isOrderSatisfied) {
    if (operand === '') return { matches: () => false };
    return createOrderCriterion(operand, isOrderSatisfied);
  }
  const equality = createEqualityCriterion(operand);
  if (operator !== '<>') return equality;
  if (typeof operand !== 'string') return { matches: (value) => value !== operand };
  return { matches: (value) => !equality.matches(value) };
}
