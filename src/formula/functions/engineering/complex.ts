import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Value } from '../../values/types';
import { listScalars } from '../collections';
import { defineFunction, type EagerFunction } from '../definition';
import {
  anyValue,
  constrained,
  createScalarParameter,
  optional,
  repeated,
  strictNumber,
  text,
} from '../parameters';
import {
  addComplex,
  createFromPolar,
  divideComplex,
  formatComplex,
  getArgument,
  getModulus,
  multiplyComplex,
  parseComplex,
  scaleComplex,
  type Complex,
  type ParsedComplex,
} from './complexNumber';

const WORK_PER_OPERAND = 10;

const { sin, cos, sinh, cosh } = Math;

function getSine({ real, imaginary }: Complex): Complex {
  return { real: sin(real) * cosh(imaginary), imaginary: cos(real) * sinh(imaginary) };
}

function getCosine({ real, imaginary }: Complex): Complex {
  return { real: cos(real) * cosh(imaginary), imaginary: -sin(real) * sinh(imaginary) };
}

function getHyperbolicSine({ real, imaginary }: Complex): Complex {
  return { real: sinh(real) * cos(imaginary), imaginary: cosh(real) * sin(imaginary) };
}

function getHyperbolicCosine({ real, imaginary }: Complex): Complex {
  return { real: cosh(real) * cos(imaginary), imaginary: sinh(real) * sin(imaginary) };
}

/** The closed form avoids the cancellation in sin(z) / cos(z). */
function getTangent({ real, imaginary }: Complex): Complex {
  const divisor = cos(real) ** 2 + sinh(imaginary) ** 2;
  return {
    real: (sin(real) * cos(real)) / divisor,
    imaginary: (sinh(imaginary) * cosh(imaginary)) / divisor,
  };
}

function getReciprocal(value: Complex): Complex {
  return divideComplex({ real: 1, imaginary: 0 }, value);
}

function getLogarithm(value: Complex): Complex {
  return { real: Math.log(getModulus(value)), imaginary: getArgument(value) };
}

function raiseComplex(value: Complex, power: number): Complex {
  return createFromPolar(getModulus(value) ** power, getArgument(value) * power);
}

function combineOperands(
  operands: ParsedComplex[],
  combine: (left: Complex, right: Complex) => Complex,
): string {
  let suffix: string | undefined;
  for (const operand of operands) {
    suffix ??= operand.suffix;
    throwUnless(operand.suffix === undefined || operand.suffix === suffix, ERRORS.value);
  }
  return operands.length > 0 ? formatComplex(operands.reduce(combine), suffix) : '0';
}

function listOperands(values: Value[]): ParsedComplex[] {
  const scalars = listScalars(values).filter((value) => value !== null);
  chargeWork(scalars.length * WORK_PER_OPERAND);
  return scalars.map(parseComplex);
}

const COMPLEX = createScalarParameter('complex_number', parseComplex);
const PAIR = [
  { ...COMPLEX, name: 'complex_number1' },
  { ...COMPLEX, name: 'complex_number2' },
] as const;
const LIST = [repeated(anyValue('complex_number'))] as const;

function defineUnary(
  name: string,
  result: string,
  calculate: (value: Complex) => Complex,
): EagerFunction {
  return defineFunction(name, `The ${result} of a complex number.`, [COMPLEX], (value) =>
    formatComplex(calculate(value), value.suffix),
  );
}

export const COMPLEX_FUNCTIONS = [
  defineFunction(
    'COMPLEX',
    'Makes a complex number from its two parts.',
    [
      strictNumber('real'),
      strictNumber('imaginary'),
      optional(
        constrained(text('suffix'), (suffix) => /^[ij]?$/.test(suffix), ERRORS.value),
        'i',
      ),
    ],
    (real, imaginary, suffix) => formatComplex({ real, imaginary }, suffix || 'i'),
  ),
  defineFunction('IMREAL', 'The real part of a complex number.', [COMPLEX], ({ real }) => real),
  defineFunction(
    'IMAGINARY',
    'The imaginary part of a complex number.',
    [COMPLEX],
    ({ imaginary }) => imaginary,
  ),
  defineFunction('IMABS', 'The modulus of a complex number.', [COMPLEX], getModulus),
  defineFunction('IMARGUMENT', 'The angle of a complex number, in radians.', [COMPLEX], (value) =>
    getModulus(value) === 0 ? ERRORS.divideByZero : getArgument(value),
  ),
  defineFunction('IMSUM', 'Adds complex numbers.', LIST, (...values) =>
    combineOperands(listOperands(values), addComplex),
  ),
  defineFunction('IMPRODUCT', 'Multiplies complex numbers.', LIST, (...values) =>
    combineOperands(listOperands(values), multiplyComplex),
  ),
  defineFunction('IMSUB', 'Subtracts one complex number from another.', PAIR, (...operands) =>
    combineOperands(operands, (left, right) => addComplex(left, scaleComplex(right, -1))),
  ),
  defineFunction('IMDIV', 'Divides one complex number by another.', PAIR, (...operands) =>
    combineOperands(operands, divideComplex),
  ),
  defineFunction(
    'IMPOWER',
    'Raises a complex number to a power.',
    [COMPLEX, strictNumber('power')],
    (value, power) => {
      throwUnless(power > 0 || getModulus(value) > 0);
      return formatComplex(raiseComplex(value, power), value.suffix);
    },
  ),
  defineUnary('IMCONJUGATE', 'conjugate', ({ real, imaginary }) => ({
    real,
    imaginary: -imaginary,
  })),
  defineUnary('IMSQRT', 'square root', (value) => raiseComplex(value, 0.5)),
  defineUnary('IMEXP', 'exponential', ({ real, imaginary }) =>
    createFromPolar(Math.exp(real), imaginary),
  ),
  defineUnary('IMLN', 'natural logarithm', getLogarithm),
  defineUnary('IMLOG10', 'base-10 logarithm', (value) =>
    scaleComplex(getLogarithm(value), Math.LOG10E),
  ),
  defineUnary('IMLOG2', 'base-2 logarithm', (value) =>
    scaleComplex(getLogarithm(value), Math.LOG2E),
  ),
  defineUnary('IMSIN', 'sine', getSine),
  defineUnary('IMCOS', 'cosine', getCosine),
  defineUnary('IMTAN', 'tangent', getTangent),
  defineUnary('IMCSC', 'cosecant', (value) => getReciprocal(getSine(value))),
  defineUnary('IMSEC', 'secant', (value) => getReciprocal(getCosine(value))),
  defineUnary('IMCOT', 'cotangent', (value) => getReciprocal(getTangent(value))),
  defineUnary('IMSINH', 'hyperbolic sine', getHyperbolicSine),
  defineUnary('IMCOSH', 'hyperbolic cosine', getHyperbolicCosine),
  defineUnary('IMCSCH', 'hyperbolic cosecant', (value) => getReciprocal(getHyperbolicSine(value))),
  defineUnary('IMSECH', 'hyperbolic secant', (value) => getReciprocal(getHyperbolicCosine(value))),
];
