import { summarizeArguments } from '../collections';
import { defineFunction } from '../definition';
import { anyValue, repeated } from '../parameters';

export const SUM_FUNCTIONS = [
  defineFunction('SUM', 'Adds numbers.', [repeated(anyValue('number'))], (...values) => {
    const summary = summarizeArguments(values);
    return summary.error ?? summary.sum;
  }),
];
