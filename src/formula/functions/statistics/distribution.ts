import { chargeWork } from '../../limits';
import { toNumber } from '../../values/coercion';
import { defineFunction } from '../definition';
import {
  boolean,
  bounded,
  constrained,
  createScalarParameter,
  integer,
  number,
} from '../parameters';

// Bounds the number of terms in jstat's series and continued fractions.
const MAX_SHAPE = 1e10;
const MAX_COUNT = 2 ** 31 - 2;
const WORK_PER_CALL = 500;

export const CUMULATIVE = boolean('cumulative');
export const PROBABILITY = bounded(number('probability'), 0, 1);
export const OPEN_PROBABILITY = constrained(
  number('probability'),
  (value) => value > 0 && value < 1,
);

export const degreesOfFreedom = (name = 'degrees_of_freedom'): typeof PROBABILITY =>
  bounded(integer(name), 1, MAX_SHAPE);

export const shape = (name: string): typeof PROBABILITY =>
  constrained(number(name), (value) => value > 0 && value <= MAX_SHAPE);

export const count = (name: string): typeof PROBABILITY =>
  bounded(
    createScalarParameter(name, (value) => Math.floor(toNumber(value))),
    0,
    MAX_COUNT,
  );

/** Defines a function that iterates, and charges for that against the formula's work limit. */
export const defineDistribution: typeof defineFunction = (
  name,
  description,
  parameters,
  calculate,
) =>
  defineFunction(name, description, parameters, (...values) => {
    chargeWork(WORK_PER_CALL);
    return calculate(...values);
  });
