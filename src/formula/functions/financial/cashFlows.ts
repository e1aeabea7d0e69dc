import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import { listNumbers, numberList } from '../collections';
import { checkSerial } from '../date/serial';
import { defineFunction } from '../definition';
import {
  anyValue,
  matrix,
  number,
  optional,
  positive,
  repeated,
  strictNumber,
  throwIfError,
  toStrictNumber,
} from '../parameters';
import { solveRate } from './solver';

const WORK_PER_FLOW = 4;

type DatedFlows = { amounts: number[]; years: number[] };

/** Discounts each amount over as many periods as its index. */
function discountAmounts(rate: number, amounts: number[]): number {
  chargeWork(amounts.length * 2);
  let growth = 1;
  let sum = 0;
  for (let index = 0; index < amounts.length; index++) {
    if (amounts[index] !== 0) sum += amounts[index]! / growth;
    growth *= 1 + rate;
  }
  return sum;
}

function discountDatedFlows(rate: number, { amounts, years }: DatedFlows): number {
  chargeWork(amounts.length * 2);
  const logGrowth = Math.log1p(rate);
  let sum = 0;
  for (let index = 0; index < amounts.length; index++) {
    const amount = amounts[index]!;
    if (amount !== 0) sum += amount * Math.exp(-logGrowth * years[index]!);
  }
  return sum;
}

function hasBothSigns(amounts: number[]): boolean {
  return amounts.some((amount) => amount > 0) && amounts.some((amount) => amount < 0);
}

function toDatedFlows(values: Matrix, dates: Matrix): DatedFlows {
  throwUnless(values.values.length === dates.values.length);
  chargeWork(values.values.length * WORK_PER_FLOW);
  const amounts = values.values.map(toStrictNumber);
  const serials = dates.values.map((value) => Math.floor(checkSerial(toStrictNumber(value))));
  const years = serials.map((serial) => (serial - serials[0]!) / 365);
  throwUnless(years.every((year) => year >= 0));
  return { amounts, years };
}

function getModifiedReturn(amounts: number[], financeRate: number, reinvestRate: number): number {
  const costs = -discountAmounts(
    financeRate,
    amounts.map((amount) => Math.min(amount, 0)),
  );
  throwUnless(costs !== 0 && Number.isFinite(costs), ERRORS.divideByZero);
  const gains = amounts.reduce((sum, amount) => sum * (1 + reinvestRate) + Math.max(amount, 0), 0);
  return (gains / costs) ** (1 / (amounts.length - 1)) - 1;
}

export const CASH_FLOW_FUNCTIONS = [
  defineFunction(
    'NPV',
    'What regular future cash flows are worth today.',
    [number('rate'), repeated(anyValue('value'))],
    (rate, ...values) => {
      const amounts = listNumbers(values);
      return rate === -1 ? ERRORS.divideByZero : discountAmounts(rate, amounts) / (1 + rate);
    },
  ),
  defineFunction(
    'IRR',
    'The internal rate of return of regular cash flows.',
    [numberList('values'), optional(number('guess'), 0.1)],
    (amounts, guess) => {
      throwUnless(guess > -1, ERRORS.value);
      throwUnless(hasBothSigns(amounts));
      return solveRate((rate) => discountAmounts(rate, amounts), guess);
    },
  ),
  defineFunction(
    'MIRR',
    'The rate of return with separate rates for borrowing and reinvesting.',
    [numberList('values'), number('finance_rate'), number('reinvest_rate')],
    getModifiedReturn,
  ),
  defineFunction(
    'XNPV',
    'What cash flows on given dates are worth today.',
    [positive(strictNumber('rate')), matrix('values'), matrix('dates')],
    (rate, values, dates) => {
      chargeWork(values.values.length);
      throwUnless(values.values.every((value) => typeof throwIfError(value) === 'number'));
      return discountDatedFlows(rate, toDatedFlows(values, dates));
    },
  ),
  defineFunction(
    'XIRR',
    'The internal rate of return of cash flows on given dates.',
    [matrix('values'), matrix('dates'), optional(strictNumber('guess'), 0.1)],
    (values, dates, guess) => {
      const flows = toDatedFlows(values, dates);
      throwUnless(guess > -1 && hasBothSigns(flows.amounts));
      return solveRate((rate) => discountDatedFlows(rate, flows), guess);
    },
  ),
];
