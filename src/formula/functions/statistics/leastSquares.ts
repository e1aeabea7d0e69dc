import { chargeWork } from '../../limits';
import { calculateMean, sumNumbers } from '../numberLists';

export type Fit = {
  /** One for each predictor. A predictor that depends on earlier ones gets 0. */
  slopes: number[];
  intercept: number;
  /** The variance of each slope, and of the intercept, for a residual variance of 1. */
  slopeVariances: number[];
  interceptVariance: number;
  totalSquares: number;
  residualSquares: number;
  rank: number;
};

/** An orthogonal vector, and the weights of the predictors that add up to it. */
type BasisVector = { values: number[]; weights: number[]; squaredLength: number };

const COLLINEARITY_TOLERANCE = 1e-24;

export function getDotProduct(first: readonly number[], second: readonly number[]): number {
  chargeWork(first.length);
  return first.reduce((sum, value, index) => sum + value * second[index]!, 0);
}

function addMultiple(target: number[], source: number[], factor: number): number[] {
  return target.map((value, index) => value + factor * source[index]!);
}

/** Modified Gram-Schmidt, which stays accurate where the normal equations do not. */
function orthogonalize(predictors: number[][]): BasisVector[] {
  const basis: BasisVector[] = [];
  predictors.forEach((predictor, predictorIndex) => {
    let values = predictor;
    let weights = predictors.map((_, index) => +(index === predictorIndex));
    chargeWork(weights.length * (basis.length + 1));
    for (const vector of basis) {
      const factor = -getDotProduct(values, vector.values) / vector.squaredLength;
      values = addMultiple(values, vector.values, factor);
      weights = addMultiple(weights, vector.weights, factor);
    }
    const squaredLength = getDotProduct(values, values);
    if (squaredLength > COLLINEARITY_TOLERANCE * getDotProduct(predictor, predictor)) {
      basis.push({ values, weights, squaredLength });
    }
  });
  return basis;
}

export function fitLeastSquares(ys: number[], predictors: number[][], hasIntercept: boolean): Fit {
  const getCenter = (values: number[]): number => (hasIntercept ? calculateMean(values) : 0);
  const centers = predictors.map(getCenter);
  const basis = orthogonalize(
    predictors.map((values, index) => values.map((value) => value - centers[index]!)),
  );
  const yCenter = getCenter(ys);
  let residuals = ys.map((value) => value - yCenter);
  const totalSquares = getDotProduct(residuals, residuals);
  let slopes = predictors.map(() => 0);
  for (const { values, weights, squaredLength } of basis) {
    const factor = getDotProduct(residuals, values) / squaredLength;
    residuals = addMultiple(residuals, values, -factor);
    slopes = addMultiple(slopes, weights, factor);
  }
  const sumOverBasis = (project: (weights: number[]) => number): number =>
    sumNumbers(basis.map(({ weights, squaredLength }) => project(weights) ** 2 / squaredLength));
  return {
    slopes,
    intercept: yCenter - getDotProduct(slopes, centers),
    slopeVariances: slopes.map((_, index) => sumOverBasis((weights) => weights[index]!)),
    interceptVariance: 1 / ys.length + sumOverBasis((weights) => getDotProduct(weights, centers)),
    totalSquares,
    residualSquares: getDotProduct(residuals, residuals),
    rank: basis.length,
  };
}
