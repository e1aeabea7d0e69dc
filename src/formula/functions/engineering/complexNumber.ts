import { formatNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Scalar } from '../../values/types';
import { throwIfError } from '../parameters';

export type Complex = { real: number; imaginary: number };

/** `suffix` is "i" or "j", or undefined for a real number, which fits with both. */
export type ParsedComplex = Complex & { suffix?: string };

const MAX_NUMERAL_LENGTH = 255;
const NUMERAL = String.raw`(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?`;
const COMPLEX_PATTERN = new RegExp(`^([+-]?${NUMERAL}(?=[+-]|$))?(?:([+-]?)(${NUMERAL})?([ij]))?$`);

export function parseComplex(input: Scalar): ParsedComplex {
  const value = throwIfError(input) ?? 0;
  throwUnless(typeof value !== 'boolean', ERRORS.value);
  if (typeof value === 'number') return { real: value, imaginary: 0 };
  const match = value.length <= MAX_NUMERAL_LENGTH ? COMPLEX_PATTERN.exec(value) : null;
  if (!match) throw ERRORS.number;
  const suffix = match[4];
  const imaginary = suffix ? Number(match[2] + (match[3] ?? '1')) : 0;
  return { real: Number(match[1] ?? 0), imaginary, suffix };
}

export function formatComplex({ real, imaginary }: Complex, suffix = 'i'): string {
  throwUnless(Number.isFinite(real) && Number.isFinite(imaginary));
  if (imaginary === 0) return formatNumber(real);
  const magnitude = formatNumber(Math.abs(imaginary));
  const term = magnitude === '1' ? suffix : magnitude + suffix;
  if (real === 0) return imaginary < 0 ? `-${term}` : term;
  return `${formatNumber(real)}${imaginary < 0 ? '-' : '+'}${term}`;
}

export function getModulus({ real, imaginary }: Complex): number {
  return Math.hypot(real, imaginary);
}

export function getArgument({ real, imaginary }: Complex): number {
  return Math.atan2(imaginary, real);
}

export function createFromPolar(modulus: number, argument: number): Complex {
  return { real: modulus * Math.cos(argument), imaginary: modulus * Math.sin(argument) };
}

export function addComplex(left: Complex, right: Complex): Complex {
  return { real: left.real + right.real, imaginary: left.imaginary + right.imaginary };
}

export function scaleComplex({ real, imaginary }: Complex, factor: number): Complex {
  return { real: real * factor, imaginary: imaginary * factor };
}

export function multiplyComplex(left: Complex, right: Complex): Complex {
  return {
    real: left.real * right.real - left.imaginary * right.imaginary,
    imaginary: left.real * right.imaginary + left.imaginary * right.real,
  };
}

export function divideComplex(left: Complex, { real, imaginary }: Complex): Complex {
  const product = multiplyComplex(left, { real, imaginary: -imaginary });
  const divisor = real ** 2 + imaginary ** 2;
  return { real: product.real / divisor, imaginary: product.imaginary / divisor };
}
