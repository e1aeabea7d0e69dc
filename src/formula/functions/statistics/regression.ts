import { requireWork } from '../../limits';
import { normalizeNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { createMatrix, Matrix, transposeMatrix } from '../../values/matrix';
import { defineArrayFunction, type EagerFunction } from '../definition';
import { listNumericRows } from '../math/matrices';
import { boolean, matrix, optional } from '../parameters';
import { fitLeastSquares, getDotProduct, type Fit } from './leastSquares';

const MIN_WORK_PER_OBSERVATION = 7;

/** `single`: each x is one observation. Otherwise each row, or each column, of the xs is one. */
type Layout = 'single' | 'rows' | 'columns';

function getLayout(ys: Matrix, xs: Matrix): Layout {
  if (ys.rowCount === xs.rowCount && ys.columnCount === xs.columnCount) return 'single';
  if (ys.columnCount === 1 && ys.rowCount === xs.rowCount) return 'rows';
  throwUnless(ys.rowCount === 1 && ys.columnCount === xs.columnCount, ERRORS.reference);
  return 'columns';
}

function toObservationRows(xs: Matrix, layout: Layout): Matrix {
  if (layout === 'single') return new Matrix(xs.values.length, 1, xs.values);
  return layout === 'rows' ? xs : transposeMatrix(xs);
}

function createDefaultXs({ rowCount, columnCount }: Matrix): Matrix {
  return createMatrix(
    rowCount,
    columnCount,
    (rowIndex, columnIndex) => rowIndex * columnCount + columnIndex + 1,
  );
}

function fitModel(ys: Matrix, xs: Matrix, hasIntercept: boolean, isExponential: boolean): Fit {
  requireWork(ys.values.length * MIN_WORK_PER_OBSERVATION);
  const predictors = listNumericRows(transposeMatrix(toObservationRows(xs, getLayout(ys, xs))));
  const values = listNumericRows(new Matrix(1, ys.values.length, ys.values))[0]!;
  throwUnless(!isExponential || values.every((value) => value > 0));
  return fitLeastSquares(isExponential ? values.map(Math.log) : values, predictors, hasIntercept);
}

/** Returns the four rows that LINEST puts under the coefficients. */
function listStatistics(fit: Fit, observationCount: number, hasIntercept: boolean): number[][] {
  const degreesOfFreedom = observationCount - fit.rank - +hasIntercept;
  const variance = degreesOfFreedom > 0 ? fit.residualSquares / degreesOfFreedom : 0;
  const regressionSquares = fit.totalSquares - fit.residualSquares;
  const variances = [...fit.slopeVariances]
    .reverse()
    .concat(hasIntercept ? [fit.interceptVariance] : []);
  return [
    variances.map((factor) => Math.sqrt(factor * variance)),
    [fit.totalSquares > 0 ? regressionSquares / fit.totalSquares : 1, Math.sqrt(variance)],
    [regressionSquares / fit.rank / variance, degreesOfFreedom],
    [regressionSquares, fit.residualSquares],
  ];
}

const KNOWN_VALUES = [matrix('known_ys'), optional(matrix('known_xs'))] as const;
const HAS_INTERCEPT = optional(boolean('constant'), true);

function defineEstimate(name: string, description: string, isExponential: boolean): EagerFunction {
  return defineArrayFunction(
    name,
    description,
    [...KNOWN_VALUES, HAS_INTERCEPT, optional(boolean('statistics'), false)],
    (ys, xs, hasIntercept, hasStatistics) => {
      const fit = fitModel(ys, xs ?? createDefaultXs(ys), hasIntercept, isExponential);
      const coefficients = [fit.intercept, ...fit.slopes].reverse();
      const rows = [isExponential ? coefficients.map(Math.exp) : coefficients];
      if (hasStatistics) rows.push(...listStatistics(fit, ys.values.length, hasIntercept));
      return createMatrix(rows.length, coefficients.length, (rowIndex, columnIndex) => {
        const value = rows[rowIndex]![columnIndex];
        return value === undefined ? ERRORS.notAvailable : normalizeNumber(value);
      });
    },
  );
}

function definePrediction(
  name: string,
  description: string,
  isExponential: boolean,
): EagerFunction {
  return defineArrayFunction(
    name,
    description,
    [...KNOWN_VALUES, optional(matrix('new_xs')), HAS_INTERCEPT],
    (ys, knownXs, newXs, hasIntercept) => {
      const xs = knownXs ?? createDefaultXs(ys);
      const targets = newXs ?? xs;
      const layout = getLayout(ys, xs);
      const { slopes, intercept } = fitModel(ys, xs, hasIntercept, isExponential);
      const predictions = listNumericRows(toObservationRows(targets, layout)).map((observation) => {
        throwUnless(observation.length === slopes.length, ERRORS.reference);
        const value = intercept + getDotProduct(slopes, observation);
        return normalizeNumber(isExponential ? Math.exp(value) : value);
      });
      const rowCount = layout === 'columns' ? 1 : targets.rowCount;
      return new Matrix(rowCount, predictions.length / rowCount, predictions);
    },
  );
}

export const REGRESSION_FUNCTIONS = [
  defineEstimate('LINEST', 'The coefficients of the best straight line through points.', false),
  defineEstimate('LOGEST', 'The coefficients of the best exponential curve through points.', true),
  definePrediction('TREND', 'Predicts values along a straight line.', false),
  definePrediction('GROWTH', 'Predicts values along an exponential curve.', true),
];
