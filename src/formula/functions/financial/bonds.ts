import { strictDate } from '../date/serial';
import { defineFunction } from '../definition';
import { boolean, nonNegative, optional, positive, strictNumber } from '../parameters';
import {
  createRegularBond,
  getAccruedInterest,
  getDuration,
  getPrice,
  getYield,
} from './bondValuation';
import { SCHEDULE, TERM } from './coupons';
import { createOddFirstBond, createOddLastBond } from './oddBonds';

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
