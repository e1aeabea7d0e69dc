import { chargeWork } from '../../limits';
import { throwUnless } from '../../values/errors';
import { countDays } from '../date/dayCounts';
import { findCouponPeriod, getCouponDate, getPeriodLength } from './coupons';
import { solveRate } from './solver';

export const WORK_PER_PERIOD = 20;

/** Amounts are per 100 of face value, and times are in coupon periods from settlement. */
export type Bond = {
  frequency: number;
  coupon: number;
  firstCoupon: number;
  couponCount: number;
  firstCouponTime: number;
  redemption: number;
  accruedInterest: number;
  /** A bond in its last period earns simple interest. */
  isSimpleInterest: boolean;
};

/** Adds the present value of each cash flow, multiplied by the weight of its time. */
function discountCashFlows(
  bond: Bond,
  annualYield: number,
  getWeight = (_time: number): number => 1,
): number {
  chargeWork(bond.couponCount * 3);
  const rate = annualYield / bond.frequency;
  let sum = 0;
  for (let index = 0; index < bond.couponCount; index++) {
    const time = bond.firstCouponTime + index;
    const amount =
      (index === 0 ? bond.firstCoupon : bond.coupon) +
      (index === bond.couponCount - 1 ? bond.redemption : 0);
    sum +=
      (getWeight(time) * amount) / (bond.isSimpleInterest ? 1 + rate * time : (1 + rate) ** time);
  }
  return sum;
}

export function getPrice(bond: Bond, annualYield: number): number {
  return discountCashFlows(bond, annualYield) - bond.accruedInterest;
}

export function getYield(bond: Bond, price: number): number {
  if (!bond.isSimpleInterest) return solveRate((rate) => getPrice(bond, rate) - price, 0.05);
  const growth = (bond.redemption + bond.firstCoupon) / (price + bond.accruedInterest);
  return ((growth - 1) * bond.frequency) / bond.firstCouponTime;
}

export function createRegularBond(
  settlement: number,
  maturity: number,
  rate: number,
  redemption: number,
  frequency: number,
  basis: number,
): Bond {
  throwUnless(settlement < maturity);
  const { remainingCount, length, elapsedDays } = findCouponPeriod(
    settlement,
    maturity,
    frequency,
    basis,
  );
  const coupon = (100 * rate) / frequency;
  return {
    frequency,
    coupon,
    firstCoupon: coupon,
    couponCount: remainingCount,
    firstCouponTime: 1 - elapsedDays / length,
    redemption,
    accruedInterest: (coupon * elapsedDays) / length,
    isSimpleInterest: remainingCount === 1,
  };
}

/** Measures `start`..`end` in the periods of the schedule that has a coupon on `anchor`. */
function countPeriods(
  start: number,
  end: number,
  anchor: number,
  frequency: number,
  basis: number,
): number {
  let offset = -findCouponPeriod(start, anchor, frequency, basis).remainingCount;
  let periodStart = getCouponDate(anchor, offset, frequency);
  let count = 0;
  while (periodStart < end) {
    chargeWork(WORK_PER_PERIOD);
    const periodEnd = getCouponDate(anchor, ++offset, frequency);
    const dayCount = countDays(Math.max(start, periodStart), Math.min(end, periodEnd), basis);
    const isWhole = start <= periodStart && end >= periodEnd;
    count += isWhole ? 1 : dayCount / getPeriodLength(periodStart, periodEnd, frequency, basis);
    periodStart = periodEnd;
  }
  return count;
}

export function getDuration(
  settlement: number,
  maturity: number,
  rate: number,
  annualYield: number,
  frequency: number,
  basis: number,
): number {
  const bond = createRegularBond(settlement, maturity, rate, 100, frequency, basis);
  return (
    discountCashFlows(bond, annualYield, (time) => time / frequency) /
    discountCashFlows(bond, annualYield)
  );
}

export function getAccruedInterest(
  issue: number,
  firstInterest: number,
  settlement: number,
  rate: number,
  par: number,
  frequency: number,
  basis: number,
  isFromIssue: boolean,
): number {
  throwUnless(issue < settlement);
  const anchorStart = getCouponDate(firstInterest, -1, frequency);
  const isPastFirstInterest = settlement > firstInterest && isFromIssue;
  const current = findCouponPeriod(
    isPastFirstInterest ? settlement - 1 : anchorStart,
    firstInterest,
    frequency,
    basis,
  );
  // The last, partial period is measured against the length of the first coupon's period.
  const length = getPeriodLength(anchorStart, firstInterest, frequency, basis);
  let periodCount = countDays(Math.max(issue, current.start), settlement, basis) / length;
  if (issue < current.start) {
    const earlier = countPeriods(issue, current.start, firstInterest, frequency, basis);
    const first = findCouponPeriod(issue, firstInterest, frequency, basis);
    const partial = first.start < issue ? countDays(issue, first.end, basis) / first.length : 0;
    periodCount += isFromIssue ? earlier : partial;
  }
  return (par * rate * periodCount) / frequency;
}
