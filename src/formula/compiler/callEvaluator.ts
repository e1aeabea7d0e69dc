import type { FunctionDefinition, Parameter, RuntimeFunction } from '../functions/definition';
import type { Evaluator } from '../workbook/model';
import type { CompileContext } from './context';
import { createEagerEvaluator } from './eagerEvaluator';

const MAX_ARGUMENT_COUNT = 255;

/** Returns the parameter of each argument, or undefined if `argumentCount` is invalid. */
export function matchParameters(
  { parameters }: FunctionDefinition,
  argumentCount: number,
): Parameter[] | undefined {
  const requiredCount = parameters.filter(({ isOptional }) => !isOptional).length;
  const repeated = parameters.filter(({ isRepeated }) => isRepeated);
  const maxCount = repeated.length > 0 ? MAX_ARGUMENT_COUNT : parameters.length;
  if (argumentCount < requiredCount || argumentCount > maxCount) return undefined;
  const matched = parameters.slice(0, argumentCount);
  for (let index = 0; matched.length < argumentCount; index++) {
    matched.push(repeated[index % repeated.length]!);
  }
  return matched;
}

const OMITTED_OPERAND: Evaluator = () => null;

/** An undefined operand is an empty argument. */
export function createCallEvaluator(
  definition: RuntimeFunction,
  parameters: Parameter[],
  operands: (Evaluator | undefined)[],
): Evaluator {
  return definition.kind === 'eager'
    ? createEagerEvaluator(definition, parameters, operands)
    : definition.createEvaluator(operands.map((operand) => operand ?? OMITTED_OPERAND));
}

export function recordFunctionUse({ program }: CompileContext, definition: RuntimeFunction): void {
  program.isVolatile ||= definition.kind === 'eager' && definition.isVolatile;
  program.hasSubtotal ||= definition.name === 'SUBTOTAL' || definition.name === 'AGGREGATE';
}
