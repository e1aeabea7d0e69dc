import { beta, betacf, betaln, centralF, gamma, studentt } from 'jstat';

// Simulations fill columns with inverse distributions. Away from the tails, two or three steps of
// Halley's method on jstat's distribution functions take half the time of jstat's own inverses,
// which remain in use for every other case.

type Distribution = {
  getCdf(x: number): number;
  getDensity(x: number): number;
  /** The derivative of the logarithm of the density. */
  getLogSlope(x: number): number;
};

const MIN_TAIL_PROBABILITY = 0.001;
const MAX_SHAPE = 1000;
const MAX_STEP_COUNT = 5;

/** The method triples the correct digits, so one step from this relative error is enough. */
const RESIDUAL_TOLERANCE = 5e-5;

function isOrdinaryCase(probability: number, minShape: number, maxShape = minShape): boolean {
  const isCentral = Math.min(probability, 1 - probability) >= MIN_TAIL_PROBABILITY;
  return isCentral && minShape >= 1 && maxShape <= MAX_SHAPE;
}

/** Tukey's approximation of the standard normal quantile, good to about 0.01. */
function estimateNormalQuantile(probability: number): number {
  return 4.91 * (probability ** 0.14 - (1 - probability) ** 0.14);
}

/** Returns undefined unless the iteration converges. */
function refineQuantile(
  { getCdf, getDensity, getLogSlope }: Distribution,
  probability: number,
  estimate: number,
): number | undefined {
  let x = estimate;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT && Number.isFinite(x); stepCount++) {
    const density = getDensity(x);
    const residual = getCdf(x) - probability;
    const newtonStep = residual / density;
    x -= newtonStep / (1 - (newtonStep * getLogSlope(x)) / 2);
    if (Math.abs(residual) < RESIDUAL_TOLERANCE * Math.min(probability, 1 - probability)) return x;
  }
  return undefined;
}

/** The scale is 1. The estimate is Wilson and Hilferty's. */
export function findGammaQuantile(probability: number, shape: number): number {
  if (!isOrdinaryCase(probability, shape)) return gamma.inv(probability, shape, 1);
  const root = 1 - 1 / (9 * shape) + estimateNormalQuantile(probability) / (3 * Math.sqrt(shape));
  const distribution: Distribution = {
    getCdf: (x) => gamma.cdf(x, shape, 1),
    getDensity: (x) => gamma.pdf(x, shape, 1),
    getLogSlope: (x) => (shape - 1) / x - 1,
  };
  const estimate = shape * root * root * root;
  return refineQuantile(distribution, probability, estimate) ?? gamma.inv(probability, shape, 1);
}

/** The beta distribution at `x`, given `y` = 1 - `x` and `logBeta`, which every step shares. */
function evaluateBetaCdf(x: number, y: number, a: number, b: number, logBeta: number): number {
  const factor = Math.exp(a * Math.log(x) + b * Math.log(y) - logBeta);
  if (Number.isNaN(factor)) return NaN;
  return x < (a + 1) / (a + b + 2)
    ? (factor * betacf(x, a, b)) / a
    : 1 - (factor * betacf(y, b, a)) / b;
}

/** The estimate is formula 26.5.22 of Abramowitz and Stegun. */
function refineBetaQuantile(probability: number, a: number, b: number): number | undefined {
  if (!isOrdinaryCase(probability, Math.min(a, b), Math.max(a, b))) return undefined;
  const z = -estimateNormalQuantile(probability);
  const lambda = (z * z - 3) / 6;
  const h = 2 / (1 / (2 * a - 1) + 1 / (2 * b - 1));
  const skew = (1 / (2 * b - 1) - 1 / (2 * a - 1)) * (lambda + 5 / 6 - 2 / (3 * h));
  const estimate = a / (a + b * Math.exp(2 * ((z * Math.sqrt(h + lambda)) / h - skew)));
  const logBeta = betaln(a, b);
  const distribution: Distribution = {
    getCdf: (x) => evaluateBetaCdf(x, 1 - x, a, b, logBeta),
    getDensity: (x) => Math.exp((a - 1) * Math.log(x) + (b - 1) * Math.log1p(-x) - logBeta),
    getLogSlope: (x) => (a - 1) / x - (b - 1) / (1 - x),
  };
  return refineQuantile(distribution, probability, estimate);
}

export function findBetaQuantile(probability: number, a: number, b: number): number {
  return refineBetaQuantile(probability, a, b) ?? beta.inv(probability, a, b);
}

export function findFQuantile(probability: number, first: number, second: number): number {
  const x = refineBetaQuantile(probability, first / 2, second / 2);
  if (x === undefined) return centralF.inv(probability, first, second);
  return (second * x) / (first * (1 - x));
}

/** The estimate is the start of the Cornish-Fisher expansion. */
export function findStudentQuantile(probability: number, degrees: number): number {
  const isNearMedian = Math.abs(probability - 0.5) < MIN_TAIL_PROBABILITY;
  if (isNearMedian || !isOrdinaryCase(probability, degrees)) {
    return invertStudentWithJstat(probability, degrees);
  }
  const z = estimateNormalQuantile(probability);
  const square = z * z;
  const firstTerm = (square + 1) / (4 * degrees);
  const secondTerm = (5 * square * square + 16 * square + 3) / (96 * degrees * degrees);
  const logBeta = betaln(0.5, degrees / 2);
  const distribution: Distribution = {
    getCdf(x) {
      const sum = degrees + x * x;
      const central = evaluateBetaCdf((x * x) / sum, degrees / sum, 0.5, degrees / 2, logBeta);
      return (1 + Math.sign(x) * central) / 2;
    },
    getDensity: (x) =>
      Math.exp((-(degrees + 1) / 2) * Math.log1p((x * x) / degrees) - logBeta) / Math.sqrt(degrees),
    getLogSlope: (x) => (-(degrees + 1) * x) / (degrees + x * x),
  };
  const refined = refineQuantile(distribution, probability, z * (1 + firstTerm + secondTerm));
  return refined ?? invertStudentWithJstat(probability, degrees);
}

/** jstat's inverse works from the tail, which loses digits near the median. */
function invertStudentWithJstat(probability: number, degrees: number): number {
  const centralProbability = 2 * probability - 1;
  if (Math.abs(centralProbability) > 0.5) return studentt.inv(probability, degrees);
  const ratio = beta.inv(Math.abs(centralProbability), 0.5, degrees / 2);
  return Math.sign(centralProbability) * Math.sqrt((degrees * ratio) / (1 - ratio));
}
