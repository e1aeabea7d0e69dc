import type { Usage } from '../compiler/context';
import type { ParameterInfo } from '../types';
import type { Value } from '../values/types';
import type { Evaluator, FormulaCell } from '../workbook/model';

export type Parameter<Argument = unknown, IsRepeated extends boolean = boolean> = ParameterInfo & {
  isRepeated: IsRepeated;
  /** A scalar parameter that is given an array makes the function run once for each element. */
  isScalar: boolean;
  /** An array of references from OFFSET or INDIRECT makes the function run once for each. */
  broadcastsReferences: boolean;
  /** The result has the shape of the argument, so it is an array only if the argument is. */
  shapesResult: boolean;
  usage: Usage;
  defaultValue?: Argument;
  /** `value` is undefined for an empty argument, as in F(1,,3). Throws an error value to refuse. */
  convert(value: Value | undefined): Argument;
  /** Runs after every argument is converted, because Excel reports a wrong type first. */
  validate?(argument: Argument): void;
};

type Signature = {
  name: string;
  description: string;
  parameters: readonly Parameter[];
  /** Set on a second name for a function, such as STDEV for STDEV.S. */
  aliasOf?: string;
  /** `literal` is the first argument, if that is written as text. */
  needsUnstoredInformation?(literal: string | undefined): boolean;
};

export type EagerFunction = Signature & {
  kind: 'eager';
  implementation: (...values: unknown[]) => Value;
  needsCell: boolean;
  /** A call with this many arguments may return an array or a range, whatever they are. */
  minArrayArgumentCount: number;
  isVolatile: boolean;
};

/** Evaluates only the arguments that it needs. */
type LazyFunction = Signature & {
  kind: 'lazy';
  createEvaluator(operands: Evaluator[]): Evaluator;
};

/** LET, LAMBDA and ISOMITTED work on names, so the compiler implements them. */
type SyntaxFunction = Signature & { kind: 'syntax' };

export type RuntimeFunction = EagerFunction | LazyFunction;

export type FunctionDefinition = RuntimeFunction | SyntaxFunction;

type ArgumentOf<Item> = Item extends Parameter<infer Argument> ? Argument : never;

/** The implementation's arguments. Repeated parameters, which come last, become a rest parameter. */
type ArgumentsOf<List> = List extends readonly [infer First, ...infer Rest]
  ? First extends { isRepeated: true }
    ? ArgumentOf<List[number]>[]
    : [ArgumentOf<First>, ...ArgumentsOf<Rest>]
  : [];

export function defineFunction<const List extends readonly Parameter[]>(
  name: string,
  description: string,
  parameters: List,
  implementation: (...values: ArgumentsOf<List>) => Value,
): EagerFunction {
  return {
    kind: 'eager',
    name,
    description,
    parameters,
    implementation: implementation as EagerFunction['implementation'],
    needsCell: false,
    minArrayArgumentCount: Infinity,
    isVolatile: false,
  };
}

/** Defines a function whose result may be an array or a range, and so may spill. */
export const defineArrayFunction: typeof defineFunction = (...signature) =>
  markArrayResult(defineFunction(...signature));

/** Defines a function that receives the formula's own cell before its arguments. */
export function defineCellFunction<const List extends readonly Parameter[]>(
  name: string,
  description: string,
  parameters: List,
  implementation: (cell: FormulaCell, ...values: ArgumentsOf<List>) => Value,
): EagerFunction {
  const definition = defineFunction(name, description, [], implementation as () => Value);
  return { ...definition, parameters, needsCell: true };
}

export function defineLazyFunction(
  name: string,
  description: string,
  parameters: readonly Parameter[],
  createEvaluator: LazyFunction['createEvaluator'],
): LazyFunction {
  return { kind: 'lazy', name, description, parameters, createEvaluator };
}

export function markArrayResult(
  definition: EagerFunction,
  minArrayArgumentCount = 0,
): EagerFunction {
  return { ...definition, minArrayArgumentCount };
}

export function markVolatile(definition: EagerFunction): EagerFunction {
  return { ...definition, isVolatile: true };
}

/** Returns `definition` followed by a copy under each of its other names. */
export function addAliases(definition: EagerFunction, ...names: string[]): EagerFunction[] {
  return [definition, ...names.map((name) => ({ ...definition, name, aliasOf: definition.name }))];
}
