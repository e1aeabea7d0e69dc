import { chargeWork, LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../../limits';
import { Reference } from '../../values/reference';
import { addValue, createSummary, type Summary } from '../../values/summary';
import type { Grid, Scalar } from '../../values/types';
import { trackRange } from '../../workbook/dependencies';
import type { FormulaCell } from '../../workbook/model';
import { countSortedMatches, findMatches, parseConditions, type Condition } from '../conditions';
import { parseCriterion } from '../criteria';
import { defineCellFunction, defineFunction, type EagerFunction } from '../definition';
import { eachReference, grid, optional, repeated, scalar } from '../parameters';
import { getAverage, getMax, getMin } from './averages';

type SelectResult = (summary: Summary) => Scalar;

function summarizeMatches(conditions: Condition[], target: Grid): Summary {
  const { indexes, targetValues } = findMatches(conditions, target);
  chargeWork(indexes.length);
  const summary = createSummary();
  for (let index = 0; index < indexes.length; index++) {
    addValue(summary, targetValues[indexes[index]!] ?? null);
  }
  return summary;
}

function countMatches(...values: (Grid | Scalar)[]): number {
  const conditions = parseConditions(values);
  const sortedCount = conditions.length === 1 ? countSortedMatches(conditions[0]!) : undefined;
  if (sortedCount !== undefined) return sortedCount;
  const { range } = conditions[0]!;
  const { indexes, targetValues } = findMatches(conditions, range);
  const unusedCount = range.rowCount * range.columnCount - targetValues.length;
  const matchesBlank = conditions.every(({ criterion }) => criterion.matches(null));
  return indexes.length + (matchesBlank ? unusedCount : 0);
}

function countBlanks(range: Grid): number {
  const { values } = range.toUsedMatrix();
  chargeWork(values.length);
  let count = range.rowCount * range.columnCount;
  for (let index = 0; index < values.length; index++) {
    if (values[index] !== null && values[index] !== '') count--;
  }
  return count;
}

/** SUMIF reads as many cells from the top left of its target as the criteria range has. */
function resizeTarget(cell: FormulaCell, target: Grid, { rowCount, columnCount }: Grid): Grid {
  if (target.rowCount === rowCount && target.columnCount === columnCount) return target;
  if (!(target instanceof Reference)) return target.slice(0, 0, rowCount, columnCount);
  const bottom = Math.min(target.top + rowCount - 1, LAST_ROW_INDEX);
  const right = Math.min(target.left + columnCount - 1, LAST_COLUMN_INDEX);
  return trackRange(cell, new Reference(target.sheet, target.top, target.left, bottom, right));
}

const CONDITIONS = [repeated(eachReference(grid('range'))), repeated(scalar('criterion'))] as const;

function defineSingleCondition(
  name: string,
  description: string,
  targetName: string,
  select: SelectResult,
): EagerFunction {
  return defineCellFunction(
    name,
    description,
    [eachReference(grid('range')), scalar('criterion'), optional(eachReference(grid(targetName)))],
    (cell, range, criterion, target = range) => {
      const conditions = [{ range, criterion: parseCriterion(criterion) }];
      const summary = summarizeMatches(conditions, resizeTarget(cell, target, range));
      return summary.error ?? select(summary);
    },
  );
}

function defineMultipleConditions(
  name: string,
  description: string,
  targetName: string,
  select: SelectResult,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [eachReference(grid(targetName)), ...CONDITIONS],
    (target, ...values) => {
      const summary = summarizeMatches(parseConditions(values, target), target);
      return summary.error ?? select(summary);
    },
  );
}

export const CONDITIONAL_SUM_FUNCTIONS = [
  defineSingleCondition(
    'SUMIF',
    'Adds the cells that meet a condition.',
    'sum_range',
    ({ sum }) => sum,
  ),
  defineMultipleConditions(
    'SUMIFS',
    'Adds the cells that meet several conditions.',
    'sum_range',
    ({ sum }) => sum,
  ),
];

export const CONDITIONAL_STATISTICS_FUNCTIONS = [
  defineFunction(
    'COUNTIF',
    'Counts the cells that meet a condition.',
    [eachReference(grid('range')), scalar('criterion')],
    countMatches,
  ),
  defineFunction(
    'COUNTIFS',
    'Counts the cells that meet several conditions.',
    CONDITIONS,
    countMatches,
  ),
  defineFunction(
    'COUNTBLANK',
    'Counts the empty cells in a range.',
    [eachReference(grid('range'))],
    countBlanks,
  ),
  defineSingleCondition(
    'AVERAGEIF',
    'The average of the cells that meet a condition.',
    'average_range',
    getAverage,
  ),
  defineMultipleConditions(
    'AVERAGEIFS',
    'The average of the cells that meet several conditions.',
    'average_range',
    getAverage,
  ),
  defineMultipleConditions(
    'MAXIFS',
    'The largest of the cells that meet conditions.',
    'max_range',
    getMax,
  ),
  defineMultipleConditions(
    'MINIFS',
    'The smallest of the cells that meet conditions.',
    'min_range',
    getMin,
  ),
];
