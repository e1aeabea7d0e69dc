import { throwUnless } from '../../values/errors';
import { BASIS, BASIS_PARAMETER, countDays, countPeriodDays } from '../date/dayCounts';
import { addMonths, isLastDayOfMonth, strictDate, toCalendarDate } from '../date/serial';
import { defineFunction, type EagerFunction } from '../definition';
import { constrained, strictInteger } from '../parameters';

export const TERM = [strictDate('settlement'), strictDate('maturity')] as const;
export const SCHEDULE = [
  constrained(strictInteger('frequency'), (frequency) => [1, 2, 4].includes(frequency)),
  BASIS_PARAMETER,
] as const;

type CouponPeriod = {
  start: number;
  end: number;
  /** The number of coupons from `end` to the anchor date, inclusive. */
  remainingCount: number;
  length: number;
  elapsedDays: number;
};

/** Returns the coupon date `offset` periods after `anchor`. The end of a month stays at the end. */
export function getCouponDate(anchor: number, offset: number, frequency: number): number {
  const date = toCalendarDate(anchor);
  return addMonths(isLastDayOfMonth(date) ? { ...date, day: 31 } : date, (offset * 12) / frequency);
}

export function getPeriodLength(
  start: number,
  end: number,
  frequency: number,
  basis: number,
): number {
  if (basis === BASIS.actual) return end - start;
  return (basis === BASIS.actual365 ? 365 : 360) / frequency;
}

/** Returns the period that holds `serial`, in the schedule that has a coupon on `anchor`. */
export function findCouponPeriod(
  serial: number,
  anchor: number,
  frequency: number,
  basis: number,
): CouponPeriod {
  let remainingCount = Math.floor(((anchor - serial) / 365.25) * frequency) - 1;
  while (getCouponDate(anchor, -remainingCount, frequency) > serial) remainingCount++;
  const start = getCouponDate(anchor, -remainingCount, frequency);
  const end = getCouponDate(anchor, 1 - remainingCount, frequency);
  const length = getPeriodLength(start, end, frequency, basis);
  return { start, end, remainingCount, length, elapsedDays: countDays(start, serial, basis) };
}

function defineCouponFunction(
  name: string,
  description: string,
  select: (period: CouponPeriod, settlement: number, basis: number) => number,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [...TERM, ...SCHEDULE],
    (settlement, maturity, frequency, basis) => {
      throwUnless(settlement < maturity);
      return select(findCouponPeriod(settlement, maturity, frequency, basis), settlement, basis);
    },
  );
}

export const COUPON_FUNCTIONS = [
  defineCouponFunction('COUPPCD', 'The last coupon date before settlement.', ({ start }) =>
    Math.max(0, start),
  ),
  defineCouponFunction('COUPNCD', 'The next coupon date after settlement.', ({ end }) => end),
  defineCouponFunction(
    'COUPNUM',
    'The number of coupons between settlement and maturity.',
    ({ remainingCount }) => remainingCount,
  ),
  defineCouponFunction(
    'COUPDAYS',
    'The number of days in the coupon period of settlement.',
    ({ length }) => length,
  ),
  defineCouponFunction(
    'COUPDAYBS',
    'The number of days from the last coupon to settlement.',
    ({ elapsedDays }) => elapsedDays,
  ),
  defineCouponFunction(
    'COUPDAYSNC',
    'The number of days from settlement to the next coupon.',
    ({ start, end, elapsedDays }, settlement, basis) =>
      basis === BASIS.us360
        ? countPeriodDays(start, end, basis) - elapsedDays
        : countDays(settlement, end, basis),
  ),
];
