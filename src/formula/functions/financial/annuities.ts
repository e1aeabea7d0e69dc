import { toNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { defineFunction, type EagerFunction } from '../definition';
import {
  constrained,
  createScalarParameter,
  number,
  optional,
  positive,
  strictNumber,
} from '../parameters';
import { solveRate } from './solver';

// `type` is 1 when payments are due at the start of each period, and 0 at the end.

/** Returns the future value of a payment of 1 in each period. */
function getAnnuityFactor(rate: number, periodCount: number, type: number): number {
  if (rate === 0) return periodCount;
  const growth =
    rate > -1 ? Math.expm1(periodCount * Math.log1p(rate)) : (1 + rate) ** periodCount - 1;
  return ((1 + rate * type) * growth) / rate;
}

function getFutureValue(
  rate: number,
  periodCount: number,
  payment: number,
  present: number,
  type: number,
): number {
  throwUnless(rate !== -1 || periodCount >= 0, ERRORS.divideByZero);
  return -(
    present * (1 + rate) ** periodCount +
    payment * getAnnuityFactor(rate, periodCount, type)
  );
}

function getPresentValue(
  rate: number,
  periodCount: number,
  payment: number,
  future: number,
  type: number,
): number {
  throwUnless(rate !== -1 || periodCount === 0, ERRORS.divideByZero);
  return (
    -(future + payment * getAnnuityFactor(rate, periodCount, type)) / (1 + rate) ** periodCount
  );
}

function getPayment(
  rate: number,
  periodCount: number,
  present: number,
  future: number,
  type: number,
): number {
  throwUnless(rate > -1);
  return (
    -(future + present * (1 + rate) ** periodCount) / getAnnuityFactor(rate, periodCount, type)
  );
}

function getInterestPayment(
  rate: number,
  period: number,
  periodCount: number,
  present: number,
  future: number,
  type: number,
): number {
  throwUnless(period >= 1 && period < periodCount + 1);
  if (period === 1 && type === 1) return 0;
  const payment = getPayment(rate, periodCount, present, future, type);
  return (getFutureValue(rate, period - 1, payment, present, type) * rate) / (1 + rate * type);
}

function getPrincipalPayment(
  rate: number,
  period: number,
  periodCount: number,
  present: number,
  future: number,
  type: number,
): number {
  const interest = getInterestPayment(rate, period, periodCount, present, future, type);
  return getPayment(rate, periodCount, present, future, type) - interest;
}

function countPeriods(
  rate: number,
  payment: number,
  present: number,
  future: number,
  type: number,
): number {
  if (rate === 0) return -(present + future) / payment;
  const perpetuity = (payment * (1 + rate * type)) / rate;
  return Math.log((perpetuity - future) / (perpetuity + present)) / Math.log1p(rate);
}

function findRate(
  periodCount: number,
  payment: number,
  present: number,
  future: number,
  type: number,
  guess: number,
): number {
  throwUnless(guess > -1, ERRORS.value);
  // The future value has one exponential term here, so it keeps its sign when that overflows.
  return solveRate((rate) => {
    if (rate === 0) return future + present + payment * periodCount;
    const perpetuity = (payment * (1 + rate * type)) / rate;
    const logGrowth = periodCount * Math.log1p(rate);
    return logGrowth < -1
      ? future - perpetuity + (present + perpetuity) * Math.exp(logGrowth)
      : future + present + (present + perpetuity) * Math.expm1(logGrowth);
  }, guess);
}

function defineCumulative(
  name: string,
  description: string,
  select: (principal: number, total: number) => number,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [
      positive(strictNumber('rate')),
      positive(strictNumber('periods')),
      positive(strictNumber('present_value')),
      strictNumber('start_period'),
      strictNumber('end_period'),
      constrained(strictNumber('type'), (type) => type === 0 || type === 1),
    ],
    (rate, periodCount, present, start, end, type) => {
      throwUnless(start >= 1 && start <= end && end <= periodCount);
      const payment = getPayment(rate, periodCount, present, 0, type);
      const first = Math.ceil(start);
      const count = Math.floor(end) - first + 1;
      // The principal parts are a geometric series, except that a first payment in advance has no interest.
      const firstPart = payment * (1 + rate) ** (first - 1 - periodCount);
      const correction = first === 1 && type === 1 ? payment - firstPart : 0;
      return select(firstPart * getAnnuityFactor(rate, count, 0) + correction, payment * count);
    },
  );
}

const RATE = number('rate');
const PERIODS = number('periods');
const PAYMENT = number('payment');
const PRESENT_VALUE = number('present_value');
const TYPE = optional(
  createScalarParameter('type', (value) => (toNumber(value) === 0 ? 0 : 1) as number),
  0,
);
const FUTURE_VALUE_AND_TYPE = [optional(number('future_value'), 0), TYPE] as const;
const PERIOD_PARAMETERS = [
  RATE,
  number('period'),
  PERIODS,
  PRESENT_VALUE,
  ...FUTURE_VALUE_AND_TYPE,
] as const;

export const ANNUITY_FUNCTIONS = [
  defineFunction(
    'PMT',
    'The regular payment on a loan.',
    [RATE, PERIODS, PRESENT_VALUE, ...FUTURE_VALUE_AND_TYPE],
    getPayment,
  ),
  defineFunction(
    'FV',
    'What regular payments will be worth in the future.',
    [RATE, PERIODS, PAYMENT, optional(PRESENT_VALUE, 0), TYPE],
    getFutureValue,
  ),
  defineFunction(
    'PV',
    'What regular future payments are worth today.',
    [RATE, PERIODS, PAYMENT, ...FUTURE_VALUE_AND_TYPE],
    getPresentValue,
  ),
  defineFunction(
    'NPER',
    'The number of payments needed for a loan or a goal.',
    [RATE, PAYMENT, PRESENT_VALUE, ...FUTURE_VALUE_AND_TYPE],
    countPeriods,
  ),
  defineFunction(
    'RATE',
    'The interest rate per period of a loan or an investment.',
    [
      positive(PERIODS),
      PAYMENT,
      PRESENT_VALUE,
      ...FUTURE_VALUE_AND_TYPE,
      optional(number('guess'), 0.1),
    ],
    findRate,
  ),
  defineFunction(
    'IPMT',
    'The interest part of one loan payment.',
    PERIOD_PARAMETERS,
    getInterestPayment,
  ),
  defineFunction(
    'PPMT',
    'The principal part of one loan payment.',
    PERIOD_PARAMETERS,
    getPrincipalPayment,
  ),
  defineCumulative(
    'CUMIPMT',
    'The interest paid on a loan between two periods.',
    (principal, total) => total - principal,
  ),
  defineCumulative(
    'CUMPRINC',
    'The principal paid on a loan between two periods.',
    (principal) => principal,
  ),
];
