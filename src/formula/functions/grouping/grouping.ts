import { chargeWork } from '../../limits';
import { toGrid, toNumber } from '../../values/coercion';
import { ERRORS } from '../../values/errors';
import { LambdaVector } from '../../values/lambda';
import type { Value } from '../../values/types';
import { defineArrayFunction, type Parameter } from '../definition';
import {
  allowFunctionName,
  bounded,
  constrained,
  createValueParameter,
  firstElement,
  matrix,
  number,
  optional,
  toLambda,
} from '../parameters';
import { buildPivotTable, TOTAL_SELECTORS, type AxisOptions } from './pivotTable';
import { readRecords } from './records';

function toLambdaVector(value: Value): LambdaVector {
  return value instanceof LambdaVector ? value : new LambdaVector([toLambda(value)], false);
}

function toSortPositions(value: Value): number[] {
  const { values } = toGrid(value).toMatrix();
  chargeWork(values.length * 3);
  return values.map((element) => Math.trunc(toNumber(element)));
}

const option = (name: string, min: number, max: number): Parameter<number, false> =>
  firstElement(
    constrained(bounded(number(name), min, max, ERRORS.value), Number.isInteger, ERRORS.value),
  );

const totalDepth = (name: string): Parameter<number, false> =>
  optional(option(name, -Infinity, Infinity), 1);

const sortOrder = (name: string): Parameter<number[], false> =>
  optional(createValueParameter(name, toSortPositions), [] as number[]);

const FUNCTION = allowFunctionName(createValueParameter('function', toLambdaVector));
const HEADER_MODE = optional(option('field_headers', 0, 3));
const FILTER = optional(matrix('filter_array'));
const NO_COLUMN_GROUPS: AxisOptions = { totalDepth: 0, sortPositions: [], isFlat: false };

export const GROUPING_FUNCTIONS = [
  defineArrayFunction(
    'GROUPBY',
    'Groups rows and summarizes each group, with a function such as SUM.',
    [
      matrix('row_fields'),
      matrix('values'),
      FUNCTION,
      HEADER_MODE,
      totalDepth('total_depth'),
      sortOrder('sort_order'),
      FILTER,
      optional(option('field_relationship', 0, 1), 0),
    ],
    (rowFields, values, functions, headerMode, depth, sortPositions, filter, relationship) => {
      const hasFunctionRow = functions.lambdas.length > 1 && !functions.isVertical;
      return buildPivotTable(
        readRecords({ rowFields, values, filter }, headerMode, hasFunctionRow),
        {
          functions,
          rows: { totalDepth: depth, sortPositions, isFlat: relationship === 1 },
          columns: NO_COLUMN_GROUPS,
          totalMode: 0,
        },
      );
    },
  ),
  defineArrayFunction(
    'PIVOTBY',
    'Summarizes values in a table of row groups and column groups.',
    [
      matrix('row_fields'),
      matrix('column_fields'),
      matrix('values'),
      FUNCTION,
      HEADER_MODE,
      totalDepth('row_total_depth'),
      sortOrder('row_sort_order'),
      totalDepth('column_total_depth'),
      sortOrder('column_sort_order'),
      FILTER,
      optional(option('relative_to', 0, TOTAL_SELECTORS.length - 1), 0),
    ],
    (rowFields, columnFields, values, functions, headerMode, ...options) => {
      const [rowDepth, rowOrder, columnDepth, columnOrder, filter, totalMode] = options;
      return buildPivotTable(
        readRecords({ rowFields, columnFields, values, filter }, headerMode, false),
        {
          functions,
          rows: { totalDepth: rowDepth, sortPositions: rowOrder, isFlat: false },
          columns: { totalDepth: columnDepth, sortPositions: columnOrder, isFlat: false },
          totalMode,
        },
      );
    },
  ),
];
