import { chargeWork } from '../../limits';
import { check } from '../../values/errors';
import { BASIS, countDays } from '../date/dayCounts';
import { strictDate } from '../date/serial';
import { defineFunction } from '../definition';
import { boolean, nonNegative, optional, positive, strictNumber } from '../parameters';
import { solveRate } from '../solver';
import { findCouponPeriod, getCouponDate, getPeriodLength, SCHEDULE, TERM } from './coupons';

const WORK_PER_PERIOD = 20;

/** Amounts are per 100 of face value, and times are in coupon periods from settlement. */
type Bond = {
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

function getPrice(bond: Bond, annualYield: number): number {
  return discountCashFlows(bond, annualYield) - bond.accruedInterest;
}

function getYield(bond: Bond, price: number): number {
  if (!bond.isSimpleInterest) return solveRate((rate) => getPrice(bond, rate) - price, 0.05);
  const growth = (bond.redemption + bond.firstCoupon) / (price + bond.accruedInterest);
  return ((growth - 1) * bond.frequency) / bond.firstCouponTime;
}

function createRegularBond(
  settlement: number,
  maturity: number,
  rate: number,
  redemption: number,
  frequency: number,
  basis: number,
): Bond {
  check(settlement < maturity);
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

function createOddFirstBond(
  settlement: number,
  maturity: number,
  issue: number,
  firstCouponDate: number,
  rate: number,
  redemption: number,
  frequency: number,
  basis: number,
): Bond {
  check(issue < settlement && settlement < firstCouponDate && firstCouponDate < maturity);
  const regular = createRegularBond(firstCouponDate, maturity, rate, redemption, frequency, basis);
  const measure = (start: number, end: number): number =>
    countPeriods(start, end, firstCouponDate, frequency, basis);
  const { end, length, remainingCount } = findCouponPeriod(
    settlement,
    firstCouponDate,
    frequency,
    basis,
  );
  return {
    ...regular,
    firstCoupon: regular.coupon * measure(issue, firstCouponDate),
    couponCount: regular.couponCount + 1,
    firstCouponTime: remainingCount - 1 + countDays(settlement, end, basis) / length,
    accruedInterest: regular.coupon * measure(issue, settlement),
    isSimpleInterest: false,
  };
}

function createOddLastBond(
  settlement: number,
  maturity: number,
  lastInterest: number,
  rate: number,
  redemption: number,
  frequency: number,
  basis: number,
): Bond {
  check(lastInterest < settlement && settlement < maturity);
  const coupon = (100 * rate) / frequency;
  // Here Excel measures a period by its own days under every basis that counts actual days.
  const periodBasis = basis === BASIS.actual360 || basis === BASIS.actual365 ? BASIS.actual : basis;
  const measure = (start: number, end: number): number =>
    countPeriods(start, end, lastInterest, frequency, periodBasis);
  return {
    frequency,
    coupon,
    firstCoupon: coupon * measure(lastInterest, maturity),
    couponCount: 1,
    firstCouponTime: measure(settlement, maturity),
    redemption,
    accruedInterest: coupon * measure(lastInterest, settlement),
    isSimpleInterest: true,
  };
}

function getDuration(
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

function getAccruedInterest(
  issue: number,
  firstInterest: number,
  settlement: number,
  rate: number,
  par: number,
  frequency: number,
  basis: number,
  isFromIssue: boolean,
): number {
  check(issue < settlement);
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

const RATE = nonNegative(strictNumber('rate'));
const YIELD = nonNegative(strictNumber('yield'));
const PRICE = positive(strictNumber('price'));
const REPAYMENT = [positive(strictNumber('redemption')), ...SCHEDULE] as const;
const ODD_FIRST = [...TERM, strictDate('issue'), strictDate('first_coupon'), RATE] as const;
const ODD_LAST = [...TERM, strictDate('last_interest'), RATE] as const;

export const BOND_FUNCTIONS = [
  defineFunction(
    'PRICE',
    'The price per 100 of a bond that pays regular interest.',
    [...TERM, RATE, YIELD, ...REPAYMENT],
    (settlement, maturity, rate, annualYield, ...repayment) =>
      getPrice(createRegularBond(settlement, maturity, rate, ...repayment), annualYield),
  ),
  defineFunction(
    'YIELD',
    'The yield of a bond that pays regular interest.',
    [...TERM, RATE, PRICE, ...REPAYMENT],
    (settlement, maturity, rate, price, ...repayment) =>
      getYield(createRegularBond(settlement, maturity, rate, ...repayment), price),
  ),
  defineFunction(
    'ODDFPRICE',
    'The price per 100 of a bond with an odd first period.',
    [...ODD_FIRST, YIELD, ...REPAYMENT],
    (settlement, maturity, issue, firstCoupon, rate, annualYield, ...repayment) =>
      getPrice(
        createOddFirstBond(settlement, maturity, issue, firstCoupon, rate, ...repayment),
        annualYield,
      ),
  ),
  defineFunction(
    'ODDFYIELD',
    'The yield of a bond with an odd first period.',
    [...ODD_FIRST, PRICE, ...REPAYMENT],
    (settlement, maturity, issue, firstCoupon, rate, price, ...repayment) =>
      getYield(
        createOddFirstBond(settlement, maturity, issue, firstCoupon, rate, ...repayment),
        price,
      ),
  ),
  defineFunction(
    'ODDLPRICE',
    'The price per 100 of a bond with an odd last period.',
    [...ODD_LAST, YIELD, ...REPAYMENT],
    (settlement, maturity, lastInterest, rate, annualYield, ...repayment) =>
      getPrice(
        createOddLastBond(settlement, maturity, lastInterest, rate, ...repayment),
        annualYield,
      ),
  ),
  defineFunction(
    'ODDLYIELD',
    'The yield of a bond with an odd last period.',
    [...ODD_LAST, PRICE, ...REPAYMENT],
    (settlement, maturity, lastInterest, rate, price, ...repayment) =>
      getYield(createOddLastBond(settlement, maturity, lastInterest, rate, ...repayment), price),
  ),
  defineFunction(
    'DURATION',
    'The Macaulay duration of a bond, in years.',
    [...TERM, RATE, YIELD, ...SCHEDULE],
    getDuration,
  ),
  defineFunction(
    'MDURATION',
    'The modified duration of a bond, in years.',
    [...TERM, RATE, YIELD, ...SCHEDULE],
    (settlement, maturity, rate, annualYield, frequency, basis) =>
      getDuration(settlement, maturity, rate, annualYield, frequency, basis) /
      (1 + annualYield / frequency),
  ),
  defineFunction(
    'ACCRINT',
    'The accrued interest of a bond that pays regular interest.',
    [
      strictDate('issue'),
      strictDate('first_interest'),
      strictDate('settlement'),
      positive(RATE),
      optional(positive(strictNumber('par')), 1000),
      ...SCHEDULE,
      optional(boolean('from_issue'), true),
    ],
    getAccruedInterest,
  ),
];
