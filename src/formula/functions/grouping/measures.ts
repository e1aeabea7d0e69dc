import { chargeWork } from '../../limits';
import { dereference } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Lambda, LambdaVector } from '../../values/lambda';
import { createColumnVector, listIndexes, Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import type { Fields } from './records';

/** One function applied to one column of values. */
export type Measure = { lambda: Lambda; valueName: Scalar; values: readonly Scalar[] };

const WORK_PER_RESULT = 10;

/** Several functions either share one column of values or pair up with as many columns. */
export function listMeasures({ lambdas }: LambdaVector, { names, columns }: Fields): Measure[] {
  const count = Math.max(lambdas.length, columns.length);
  throwUnless(
    [lambdas, columns].every(({ length }) => length === 1 || length === count),
    ERRORS.value,
  );
  return listIndexes(count).map((index) => {
    const lambda = lambdas[index % lambdas.length]!;
    throwUnless(lambda.acceptsArgumentCount(1) || lambda.acceptsArgumentCount(2), ERRORS.value);
    const columnIndex = index % columns.length;
    return { lambda, valueName: names[columnIndex] as Scalar, values: columns[columnIndex]! };
  });
}

export function getFunctionLabel({ lambda }: Measure): string {
  return lambda.functionName ?? 'CUSTOM';
}

function selectValues(values: readonly Scalar[], recordIndexes: readonly number[]): Matrix {
  chargeWork(recordIndexes.length);
  return createColumnVector(recordIndexes.map((index) => values[index] as Scalar));
}

/** A function that needs two arguments, such as PERCENTOF, also gets the values of a total. */
export function calculateMeasure(
  { lambda, values }: Measure,
  recordIndexes: readonly number[],
  getTotalIndexes: () => readonly number[],
): Scalar {
  chargeWork(WORK_PER_RESULT);
  const operands = [selectValues(values, recordIndexes)];
  if (!lambda.acceptsArgumentCount(1)) operands.push(selectValues(values, getTotalIndexes()));
  const result = dereference(lambda.call(operands));
  return result instanceof Matrix ? ERRORS.value : result;
}
