import { chargeWork } from '../../limits';
import { throwUnless } from '../../values/errors';
import { BASIS, countDays, countPeriodDays } from '../date/dayCounts';
import { addMonths, isLastDayOfMonth, toCalendarDate } from '../date/serial';
import { createRegularBond, WORK_PER_PERIOD, type Bond } from './bondValuation';
import { findCouponPeriod, getPeriodLength } from './coupons';

type Period = { start: number; end: number };

/**
 * Lists the quasi-coupon periods from `anchor`, backwards if `monthCount` is negative. Excel steps
 * from each date to the next, so a day that a short month clamps stays clamped.
 */
function listQuasiPeriods(anchor: number, monthCount: number, periodCount: number): Period[] {
  chargeWork(periodCount * WORK_PER_PERIOD);
  const periods: Period[] = [];
  let serial = anchor;
  while (periods.length < periodCount) {
    const next = addMonths(toCalendarDate(serial), monthCount);
    periods.push({ start: Math.min(serial, next), end: Math.max(serial, next) });
    serial = next;
  }
  return periods;
}

function countOverlapDays(period: Period, start: number, end: number, basis: number): number {
  return Math.max(0, countDays(Math.max(period.start, start), Math.min(period.end, end), basis));
}

/**
 * Counts the whole periods between `settlement` and the first coupon. With coupons at the end of a
 * month, Excel counts the rest of the settlement month as one more period.
 */
function countWholePeriods(settlement: number, firstCouponDate: number, frequency: number): number {
  const couponDate = toCalendarDate(firstCouponDate);
  const settlementDate = toCalendarDate(settlement);
  const isMonthEnd =
    isLastDayOfMonth(couponDate) || (couponDate.day > 28 && isLastDayOfMonth(settlementDate));
  const stepMonths = (serial: number, monthCount: number): number => {
    const date = toCalendarDate(serial);
    return addMonths(isMonthEnd ? { ...date, day: 31 } : date, monthCount);
  };
  let count = stepMonths(settlement, 0) > settlement ? 1 : 0;
  let serial = stepMonths(settlement, 12 / frequency);
  while (serial < firstCouponDate) {
    count++;
    serial = stepMonths(serial, 12 / frequency);
  }
  return count;
}

export function createOddFirstBond(
  settlement: number,
  maturity: number,
  issue: number,
  firstCouponDate: number,
  rate: number,
  redemption: number,
  frequency: number,
  basis: number,
): Bond {
  throwUnless(issue < settlement && settlement < firstCouponDate && firstCouponDate < maturity);
  const regular = createRegularBond(firstCouponDate, maturity, rate, redemption, frequency, basis);
  const bond = { ...regular, couponCount: regular.couponCount + 1, isSimpleInterest: false };
  const current = findCouponPeriod(settlement, firstCouponDate, frequency, basis);
  const oddDayCount = countDays(issue, firstCouponDate, basis);
  if (oddDayCount < current.length) {
    return {
      ...bond,
      firstCoupon: (bond.coupon * oddDayCount) / current.length,
      firstCouponTime: countDays(settlement, firstCouponDate, basis) / current.length,
      accruedInterest: (bond.coupon * countDays(issue, settlement, basis)) / current.length,
    };
  }

  const { remainingCount } = findCouponPeriod(issue, firstCouponDate, frequency, basis);
  const periods = listQuasiPeriods(firstCouponDate, -12 / frequency, remainingCount);
  let oddPeriodCount = 0;
  let accruedPeriodCount = 0;
  for (const [index, period] of periods.entries()) {
    const length = getPeriodLength(period.start, period.end, frequency, basis);
    const isEarliest = index === periods.length - 1;
    oddPeriodCount += isEarliest ? Math.max(0, countDays(issue, period.end, basis)) / length : 1;
    accruedPeriodCount += countOverlapDays(period, issue, settlement, basis) / length;
  }
  const remainingDays =
    basis === BASIS.actual360 || basis === BASIS.actual365
      ? current.end - settlement
      : current.length - current.elapsedDays;
  return {
    ...bond,
    firstCoupon: bond.coupon * oddPeriodCount,
    firstCouponTime:
      countWholePeriods(settlement, firstCouponDate, frequency) + remainingDays / current.length,
    accruedInterest: bond.coupon * accruedPeriodCount,
  };
}

export function createOddLastBond(
  settlement: number,
  maturity: number,
  lastInterest: number,
  rate: number,
  redemption: number,
  frequency: number,
  basis: number,
): Bond {
  throwUnless(lastInterest < settlement && settlement < maturity);
  const { remainingCount } = findCouponPeriod(lastInterest, maturity, frequency, basis);
  const periods = listQuasiPeriods(lastInterest, 12 / frequency, remainingCount);
  let oddPeriodCount = 0;
  let accruedPeriodCount = 0;
  let remainingPeriodCount = 0;
  for (const [index, period] of periods.entries()) {
    // Here Excel measures a period by its own days under every basis.
    const length = countPeriodDays(period.start, period.end, basis);
    const isLast = index === periods.length - 1;
    const dayCount = isLast ? Math.max(0, countPeriodDays(period.start, maturity, basis)) : length;
    const accruedDays =
      period.end < settlement
        ? dayCount
        : countOverlapDays(period, lastInterest, settlement, basis);
    oddPeriodCount += dayCount / length;
    accruedPeriodCount += accruedDays / length;
    remainingPeriodCount += countOverlapDays(period, settlement, maturity, basis) / length;
  }
  const coupon = (100 * rate) / frequency;
  return {
    frequency,
    coupon,
    firstCoupon: coupon * oddPeriodCount,
    couponCount: 1,
    firstCouponTime: remainingPeriodCount,
    redemption,
    accruedInterest: coupon * accruedPeriodCount,
    isSimpleInterest: true,
  };
}
