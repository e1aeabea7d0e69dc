import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { BASIS, BASIS_PARAMETER, countDays, getYearLength } from '../date/dayCounts';
import { strictDate, toCalendarDate } from '../date/serial';
import { defineFunction } from '../definition';
import { roundToDigits } from '../math/rounding';
import {
  boolean,
  bounded,
  constrained,
  integer,
  nonNegative,
  number,
  optional,
  positive,
  strictNumber,
} from '../parameters';

function depreciateFixedDeclining(
  cost: number,
  salvage: number,
  life: number,
  period: number,
  monthCount: number,
): number {
  throwUnless(period <= (monthCount < 12 ? life + 1 : life));
  if (cost === 0) return 0;
  const rate = roundToDigits(1 - (salvage / cost) ** (1 / life), 3);
  const first = (cost * rate * monthCount) / 12;
  if (period < 2) return first;
  const full = (cost - first) * (1 - rate) ** (Math.floor(period) - 2) * rate;
  return Math.floor(period) > life ? (full * (12 - monthCount)) / 12 : full;
}

function depreciateDeclining(
  cost: number,
  salvage: number,
  life: number,
  period: number,
  factor: number,
): number {
  throwUnless(period <= life);
  const rate = Math.min(1, factor / life);
  const bookValue = cost * (1 - rate) ** Math.max(0, period - 1);
  return Math.max(0, Math.min(bookValue * rate, bookValue - salvage));
}

function depreciateVariableDeclining(
  cost: number,
  salvage: number,
  life: number,
  start: number,
  end: number,
  factor: number,
  neverSwitches: boolean,
): number {
  throwUnless(start <= end && end <= life);
  chargeWork(end);
  let bookValue = cost;
  let total = 0;
  for (let period = 0; period < end; period++) {
    const remaining = bookValue - salvage;
    const declining = Math.max(0, Math.min((bookValue * factor) / life, remaining));
    const amount = neverSwitches ? declining : Math.max(declining, remaining / (life - period));
    total += amount * Math.max(0, Math.min(end, period + 1) - Math.max(start, period));
    bookValue -= amount;
  }
  return total;
}

/** Measures the first period in years of the purchase year's length. */
function getFirstPeriodFraction(purchase: number, firstPeriodEnd: number, basis: number): number {
  const countsActualDays = basis === BASIS.actual || basis === BASIS.actual365;
  const skipLeapDay = (serial: number): number => {
    const { month, day } = toCalendarDate(serial);
    return countsActualDays && month === 2 && day === 29 ? serial - 1 : serial;
  };
  const dayCount = countDays(skipLeapDay(purchase), skipLeapDay(firstPeriodEnd), basis);
  return dayCount / getYearLength(purchase, purchase, basis);
}

function depreciateFrenchLinear(
  cost: number,
  purchase: number,
  firstPeriodEnd: number,
  salvage: number,
  period: number,
  rate: number,
  basis: number,
): number {
  throwUnless(purchase <= firstPeriodEnd && salvage <= cost);
  const full = cost * rate;
  const first = Math.min(
    full * (getFirstPeriodFraction(purchase, firstPeriodEnd, basis) || 1),
    cost - salvage,
  );
  if (period === 0) return first;
  if (period < 1) return full;
  return Math.max(0, Math.min(full, cost - salvage - first - full * (Math.floor(period) - 1)));
}

function getFrenchCoefficient(life: number): number {
  throwUnless(life >= 3 && !(life > 4 && life < 5));
  if (life < 5) return 1.5;
  return life <= 6 ? 2 : 2.5;
}

function depreciateFrenchDeclining(
  cost: number,
  purchase: number,
  firstPeriodEnd: number,
  salvage: number,
  period: number,
  rate: number,
  basis: number,
): number {
  throwUnless(purchase <= firstPeriodEnd && salvage <= cost);
  chargeWork(period);
  const decliningRate = rate * getFrenchCoefficient(1 / rate);
  const firstFraction = getFirstPeriodFraction(purchase, firstPeriodEnd, basis);
  const lastPeriod = Math.ceil(1 / rate) - (firstFraction > 0 ? 0 : 1) - 1;
  if (period > 0 && period < 1) return 0;
  let amount = roundToDigits(
    Math.min(cost * decliningRate * (firstFraction || 1), cost - salvage),
    0,
  );
  let bookValue = cost;
  for (let index = 1; index <= period; index++) {
    bookValue -= amount;
    if (bookValue < salvage || index > lastPeriod) return 0;
    // The last two periods take half of the book value, and then the rest.
    amount = bookValue * (index >= lastPeriod - 1 ? 1 / (lastPeriod - index + 1) : decliningRate);
  }
  return roundToDigits(amount, 0);
}

const ASSET = [
  nonNegative(number('cost')),
  nonNegative(number('salvage')),
  positive(number('life')),
] as const;
const PERIOD = positive(number('period'));
const FACTOR = optional(positive(number('factor')), 2);
const FRENCH_PARAMETERS = [
  nonNegative(strictNumber('cost')),
  strictDate('date_purchased'),
  strictDate('first_period_end'),
  nonNegative(strictNumber('salvage')),
  nonNegative(strictNumber('period')),
  positive(strictNumber('rate')),
  constrained(BASIS_PARAMETER, (basis) => basis !== BASIS.actual360),
] as const;

export const DEPRECIATION_FUNCTIONS = [
  defineFunction(
    'SLN',
    'The straight-line depreciation for one period.',
    [
      number('cost'),
      number('salvage'),
      constrained(number('life'), (life) => life !== 0, ERRORS.divideByZero),
    ],
    (cost, salvage, life) => (cost - salvage) / life,
  ),
  defineFunction(
    'SYD',
    'The sum-of-years’-digits depreciation for a period.',
    [number('cost'), ASSET[1], ASSET[2], PERIOD],
    (cost, salvage, life, period) => {
      throwUnless(period <= life);
      return ((cost - salvage) * (life - period + 1) * 2) / (life * (life + 1));
    },
  ),
  defineFunction(
    'DB',
    'The fixed declining-balance depreciation for a period.',
    [...ASSET, PERIOD, optional(bounded(integer('months'), 1, 12), 12)],
    depreciateFixedDeclining,
  ),
  defineFunction(
    'DDB',
    'The double declining-balance depreciation for a period.',
    [...ASSET, PERIOD, FACTOR],
    depreciateDeclining,
  ),
  defineFunction(
    'VDB',
    'The declining-balance depreciation between two periods.',
    [
      ...ASSET,
      nonNegative(number('start_period')),
      number('end_period'),
      FACTOR,
      optional(boolean('no_switch'), false),
    ],
    depreciateVariableDeclining,
  ),
  defineFunction(
    'AMORLINC',
    'The straight-line depreciation for a period, in French accounting.',
    FRENCH_PARAMETERS,
    depreciateFrenchLinear,
  ),
  defineFunction(
    'AMORDEGRC',
    'The declining depreciation for a period, in French accounting.',
    FRENCH_PARAMETERS,
    depreciateFrenchDeclining,
  ),
];
