import { throwUnless } from '../../values/errors';
import { BASIS_PARAMETER, countDays, getYearFraction, getYearLength } from '../date/dayCounts';
import { addMonths, strictDate, toCalendarDate } from '../date/serial';
import { defineFunction, type EagerFunction } from '../definition';
import { nonNegative, optional, positive, strictNumber } from '../parameters';
import { TERM } from './coupons';

/** Defines a function of the term in years and two positive amounts. */
function defineDiscountFunction(
  name: string,
  description: string,
  [firstName, secondName]: [string, string],
  calculate: (years: number, first: number, second: number) => number,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [
      ...TERM,
      positive(strictNumber(firstName)),
      positive(strictNumber(secondName)),
      BASIS_PARAMETER,
    ],
    (settlement, maturity, first, second, basis) => {
      throwUnless(settlement < maturity);
      return calculate(getYearFraction(settlement, maturity, basis), first, second);
    },
  );
}

function defineBillFunction(
  name: string,
  description: string,
  parameterName: string,
  calculate: (dayCount: number, value: number) => number,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [...TERM, positive(strictNumber(parameterName))],
    (settlement, maturity, value) => {
      throwUnless(settlement < maturity && maturity <= addMonths(toCalendarDate(settlement), 12));
      return calculate(maturity - settlement, value);
    },
  );
}

function getBillPrice(dayCount: number, discount: number): number {
  const price = 100 * (1 - (discount * dayCount) / 360);
  throwUnless(price > 0);
  return price;
}

/** A bill longer than half a year is compared with a bond that pays one coupon on the way. */
function getBondEquivalentYield(dayCount: number, discount: number): number {
  const gain = 100 / getBillPrice(dayCount, discount) - 1;
  const years = dayCount / (dayCount === 366 ? 366 : 365);
  if (dayCount <= 182) return gain / years;
  return (Math.sqrt(years ** 2 + (2 * years - 1) * gain) - years) / (years - 0.5);
}

/** The values are per 1 of face value, for a security that pays its interest at maturity. */
function measureSecurity(
  settlement: number,
  maturity: number,
  issue: number,
  rate: number,
  basis: number,
): { repayment: number; accruedInterest: number; remainingYears: number } {
  throwUnless(issue < settlement && settlement < maturity);
  const yearLength = getYearLength(issue, settlement, basis);
  const totalYears = countDays(issue, maturity, basis) / yearLength;
  const elapsedYears = countDays(issue, settlement, basis) / yearLength;
  return {
    repayment: 1 + totalYears * rate,
    accruedInterest: elapsedYears * rate,
    remainingYears: totalYears - elapsedYears,
  };
}

const SECURITY = [...TERM, strictDate('issue'), nonNegative(strictNumber('rate'))] as const;

export const DISCOUNT_FUNCTIONS = [
  defineDiscountFunction(
    'DISC',
    'The discount rate of a security.',
    ['price', 'redemption'],
    (years, price, redemption) => (1 - price / redemption) / years,
  ),
  defineDiscountFunction(
    'INTRATE',
    'The interest rate of a fully invested security.',
    ['investment', 'redemption'],
    (years, investment, redemption) => (redemption / investment - 1) / years,
  ),
  defineDiscountFunction(
    'YIELDDISC',
    'The yearly yield of a discounted security.',
    ['price', 'redemption'],
    (years, price, redemption) => (redemption / price - 1) / years,
  ),
  defineDiscountFunction(
    'PRICEDISC',
    'The price per 100 of a discounted security.',
    ['discount', 'redemption'],
    (years, discount, redemption) => redemption * (1 - discount * years),
  ),
  defineDiscountFunction(
    'RECEIVED',
    'The amount received at maturity for a fully invested security.',
    ['investment', 'discount'],
    (years, investment, discount) => {
      throwUnless(discount * years < 1);
      return investment / (1 - discount * years);
    },
  ),
  defineBillFunction(
    'TBILLPRICE',
    'The price per 100 of a Treasury bill.',
    'discount',
    getBillPrice,
  ),
  defineBillFunction(
    'TBILLYIELD',
    'The yield of a Treasury bill.',
    'price',
    (dayCount, price) => ((100 / price - 1) * 360) / dayCount,
  ),
  defineBillFunction(
    'TBILLEQ',
    'The bond-equivalent yield of a Treasury bill.',
    'discount',
    getBondEquivalentYield,
  ),
  defineFunction(
    'PRICEMAT',
    'The price per 100 of a security that pays interest at maturity.',
    [...SECURITY, nonNegative(strictNumber('yield')), BASIS_PARAMETER],
    (settlement, maturity, issue, rate, annualYield, basis) => {
      const security = measureSecurity(settlement, maturity, issue, rate, basis);
      return (
        100 *
        (security.repayment / (1 + security.remainingYears * annualYield) -
          security.accruedInterest)
      );
    },
  ),
  defineFunction(
    'YIELDMAT',
    'The yearly yield of a security that pays interest at maturity.',
    [...SECURITY, positive(strictNumber('price')), BASIS_PARAMETER],
    (settlement, maturity, issue, rate, price, basis) => {
      const security = measureSecurity(settlement, maturity, issue, rate, basis);
      return (
        (security.repayment / (price / 100 + security.accruedInterest) - 1) /
        security.remainingYears
      );
    },
  ),
  defineFunction(
    'ACCRINTM',
    'The accrued interest of a security that pays it at maturity.',
    [
      strictDate('issue'),
      strictDate('settlement'),
      positive(strictNumber('rate')),
      optional(positive(strictNumber('par')), 1000),
      BASIS_PARAMETER,
    ],
    (issue, settlement, rate, par, basis) => {
      throwUnless(issue <= settlement);
      return par * rate * getYearFraction(issue, settlement, basis);
    },
  ),
];
