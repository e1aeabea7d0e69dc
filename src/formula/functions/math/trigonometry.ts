import { ERRORS } from '../../values/errors';
import { defineFunction, type EagerFunction } from '../definition';
import { defineLibraryFunction } from '../library';
import { bounded, constrained, number } from '../parameters';

// Excel refuses an angle of 2^27 or more.
const ANGLE = constrained(number('angle'), (angle) => Math.abs(angle) < 2 ** 27);
const NUMBER = number('number');

function defineReciprocal(
  name: string,
  description: string,
  parameter: typeof NUMBER,
  getDivisor: (value: number) => number,
): EagerFunction {
  return defineFunction(name, description, [parameter], (value) => {
    const divisor = getDivisor(value);
    return divisor === 0 ? ERRORS.divideByZero : 1 / divisor;
  });
}

export const TRIGONOMETRY_FUNCTIONS = [
  defineFunction('PI', 'The number pi, 3.14159…', [], () => Math.PI),
  defineFunction(
    'DEGREES',
    'Converts radians to degrees.',
    [number('radians')],
    (angle) => (angle * 180) / Math.PI,
  ),
  defineFunction(
    'RADIANS',
    'Converts degrees to radians.',
    [number('degrees')],
    (angle) => (angle * Math.PI) / 180,
  ),
  defineFunction('SIN', 'The sine of an angle in radians.', [ANGLE], Math.sin),
  defineFunction('COS', 'The cosine of an angle in radians.', [ANGLE], Math.cos),
  defineFunction('TAN', 'The tangent of an angle in radians.', [ANGLE], Math.tan),
  defineReciprocal('CSC', 'The cosecant of an angle in radians.', ANGLE, Math.sin),
  defineReciprocal('SEC', 'The secant of an angle in radians.', ANGLE, Math.cos),
  defineReciprocal('COT', 'The cotangent of an angle in radians.', ANGLE, Math.tan),
  defineFunction(
    'ASIN',
    'The angle, in radians, that has this sine.',
    [bounded(NUMBER, -1, 1)],
    Math.asin,
  ),
  defineFunction(
    'ACOS',
    'The angle, in radians, that has this cosine.',
    [bounded(NUMBER, -1, 1)],
    Math.acos,
  ),
  defineFunction('ATAN', 'The angle, in radians, that has this tangent.', [NUMBER], Math.atan),
  defineFunction('ACOT', 'The angle, in radians, that has this cotangent.', [NUMBER], (value) =>
    Math.atan2(1, value),
  ),
  defineFunction(
    'ATAN2',
    'The angle, in radians, from the x-axis to a point.',
    [number('x'), number('y')],
    (x, y) => (x === 0 && y === 0 ? ERRORS.divideByZero : Math.atan2(y, x)),
  ),
  defineFunction('SINH', 'The hyperbolic sine of a number.', [NUMBER], Math.sinh),
  defineLibraryFunction('COSH', 'The hyperbolic cosine of a number.', [NUMBER]),
  defineFunction('TANH', 'The hyperbolic tangent of a number.', [NUMBER], Math.tanh),
  defineReciprocal('CSCH', 'The hyperbolic cosecant of a number.', NUMBER, Math.sinh),
  defineReciprocal('SECH', 'The hyperbolic secant of a number.', NUMBER, Math.cosh),
  defineReciprocal('COTH', 'The hyperbolic cotangent of a number.', NUMBER, Math.tanh),
  defineFunction('ASINH', 'The inverse hyperbolic sine of a number.', [NUMBER], Math.asinh),
  defineLibraryFunction('ACOSH', 'The inverse hyperbolic cosine of a number.', [
    bounded(NUMBER, 1, Infinity),
  ]),
  defineFunction('ATANH', 'The inverse hyperbolic tangent of a number.', [NUMBER], Math.atanh),
  defineFunction('ACOTH', 'The inverse hyperbolic cotangent of a number.', [NUMBER], (value) =>
    Math.atanh(1 / value),
  ),
];
