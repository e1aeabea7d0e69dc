import { toBoolean, toGrid, toNumber, toScalar, toText } from '../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../values/errors';
import { Lambda } from '../values/lambda';
import type { Matrix } from '../values/matrix';
import { Reference } from '../values/reference';
import type { Grid, Scalar, Value } from '../values/types';
import type { Parameter } from './definition';

// Each function here is named after the type of the parameter that it declares, so that a
// signature reads like one: [text('text'), optional(integer('count'), 1)].

type Single<Argument> = Parameter<Argument, false>;

export function createScalarParameter<Argument>(
  name: string,
  convert: (value: Scalar) => Argument,
): Single<Argument> {
  return {
    name,
    isOptional: false,
    isRepeated: false,
    isScalar: true,
    broadcastsReferences: false,
    shapesResult: false,
    usage: 'value',
    convert: (value = null) => convert(value as Scalar),
  };
}

export function createValueParameter<Argument>(
  name: string,
  convert: (value: Value) => Argument,
): Single<Argument> {
  return { ...createScalarParameter(name, convert), isScalar: false, usage: 'reference' };
}

export const number = (name: string): Single<number> => createScalarParameter(name, toNumber);

export const integer = (name: string): Single<number> =>
  createScalarParameter(name, (value) => Math.trunc(toNumber(value)));

/** The functions that came from Excel's Analysis ToolPak refuse booleans. */
export function toStrictNumber(value: Scalar): number {
  throwUnless(typeof value !== 'boolean', ERRORS.value);
  return toNumber(value);
}

/** They also refuse an empty argument, unless it is optional. */
export function createStrictParameter(
  name: string,
  transform: (value: number) => number,
): Single<number> {
  const convert = (value: Value | undefined): number => {
    throwUnless(value !== undefined, ERRORS.notAvailable);
    return transform(toStrictNumber(value as Scalar));
  };
  return { ...number(name), convert };
}

export const strictNumber = (name: string): Single<number> => createStrictParameter(name, Number);

export const strictInteger = (name: string): Single<number> =>
  createStrictParameter(name, Math.trunc);

export const text = (name: string): Single<string> => createScalarParameter(name, toText);

export const boolean = (name: string): Single<boolean> => createScalarParameter(name, toBoolean);

/** A single value of any type, including an error. */
export const scalar = (name: string): Single<Scalar> =>
  createScalarParameter(name, (value) => value);

export function throwIfError<Input extends Value>(value: Input): Exclude<Input, ErrorValue> {
  if (value instanceof ErrorValue) throw value;
  return value as Exclude<Input, ErrorValue>;
}

export const nonError = (name: string): Single<Exclude<Scalar, ErrorValue>> =>
  createScalarParameter(name, throwIfError);

export const anyValue = (name: string): Single<Value> =>
  createValueParameter(name, (value) => value);

/** A range or an array, not yet read. */
export const grid = (name: string): Single<Grid> => createValueParameter(name, toGrid);

export const matrix = (name: string): Single<Matrix> =>
  createValueParameter(name, (value) => toGrid(value).toMatrix());

export const reference = (name: string): Single<Reference> =>
  createValueParameter(name, (value) => {
    throwUnless(throwIfError(value) instanceof Reference, ERRORS.value);
    return value as Reference;
  });

/** Declares that the argument may be the name of a function. */
export function allowFunctionName<Argument>(parameter: Single<Argument>): Single<Argument> {
  return { ...parameter, usage: 'function' };
}

export function toLambda(value: Value): Lambda {
  throwIfError(value);
  throwUnless(value instanceof Lambda, ERRORS.value);
  return value;
}

export const lambda = (name: string): Single<Lambda> =>
  allowFunctionName(createValueParameter(name, toLambda));

/** Declares that the function uses the position of a reference and never its cells. */
export function address<Argument>(parameter: Single<Argument>): Single<Argument> {
  return { ...parameter, usage: 'address' };
}

/** Runs the function for each reference of an array, as in SUMIF(INDIRECT({"A:A","B:B"}),">0"). */
export function eachReference<Argument>(parameter: Single<Argument>): Single<Argument> {
  return { ...parameter, broadcastsReferences: true };
}

/** Declares that the function returns one value for each cell of the argument. */
export function eachCell<Argument>(parameter: Single<Argument>): Single<Argument> {
  return { ...parameter, shapesResult: true };
}

/** Takes the first element of an array instead of running the function for each. */
export function firstElement<Argument>(parameter: Single<Argument>): Single<Argument> {
  const convert = (value: Value = null): Argument => parameter.convert(toScalar(value));
  return { ...parameter, isScalar: false, convert };
}

/** `defaultValue` replaces an argument that is missing or empty. */
export function optional<Argument, Default extends Argument | undefined = undefined>(
  parameter: Single<Argument>,
  defaultValue?: Default,
): Single<Argument | Default> {
  return {
    ...parameter,
    isOptional: true,
    defaultValue,
    convert: (value) => (value === undefined ? defaultValue! : parameter.convert(value)),
  };
}

/** Like `optional`, for an argument that may be empty but has required arguments after it. */
export function omittable<Argument, Default extends Argument | undefined = undefined>(
  parameter: Single<Argument>,
  defaultValue?: Default,
): Single<Argument | Default> {
  return { ...optional(parameter, defaultValue), isOptional: false };
}

/** `defaultValue` replaces a missing argument. An empty one counts as a blank cell. */
export function trailing<Argument>(
  parameter: Single<Argument>,
  defaultValue: Argument,
): Single<Argument> {
  return { ...parameter, isOptional: true, defaultValue };
}

export function repeated<Argument>(parameter: Single<Argument>): Parameter<Argument, true> {
  return { ...parameter, isRepeated: true };
}

/** Refuses, with #NUM! by default, an argument for which `isValid` is false. */
export function constrained<Argument>(
  parameter: Single<Argument>,
  isValid: (value: Argument) => boolean,
  error: ErrorValue = ERRORS.number,
): Single<Argument> {
  const validate = (argument: Argument): void => {
    parameter.validate?.(argument);
    throwUnless(isValid(argument), error);
  };
  return { ...parameter, validate };
}

export const positive = (parameter: Single<number>, error?: ErrorValue): Single<number> =>
  constrained(parameter, (value) => value > 0, error);

export const nonNegative = (parameter: Single<number>, error?: ErrorValue): Single<number> =>
  constrained(parameter, (value) => value >= 0, error);

export const bounded = (
  parameter: Single<number>,
  min: number,
  max: number,
  error?: ErrorValue,
): Single<number> => constrained(parameter, (value) => value >= min && value <= max, error);

/** The signature of SUM and its relatives: any number of numbers, ranges and arrays. */
export const NUMBERS = [repeated(anyValue('number'))] as const;
