import type { AstExpression } from '@borgar/fx';
import type { RuntimeFunction } from '../functions/definition';
import { findFunction } from '../functions/table';
import { chargeWork } from '../limits';
import { ERRORS, ErrorValue } from '../values/errors';
import { Lambda, LambdaVector } from '../values/lambda';
import type { Value } from '../values/types';
import type { Evaluator, Variables } from '../workbook/model';
import { createCallEvaluator, matchParameters, recordFunctionUse } from './callEvaluator';
import type { CompileContext, Compiled } from './context';
import { WORK_PER_CALL } from './eagerEvaluator';

/** Compiles SUM as if it were LAMBDA(a,b,…,SUM(a,b,…)). Returns undefined for an unknown name. */
export function compileFunctionName(context: CompileContext, name: string): Compiled | undefined {
  const definition = findFunction(name);
  if (!definition || definition.kind === 'syntax') return undefined;
  recordFunctionUse(context, definition);

  const evaluatorsByArgumentCount = new Map<number, Evaluator | undefined>();
  const findEvaluator = (argumentCount: number): Evaluator | undefined => {
    if (!evaluatorsByArgumentCount.has(argumentCount)) {
      evaluatorsByArgumentCount.set(argumentCount, createVariableCall(definition, argumentCount));
    }
    return evaluatorsByArgumentCount.get(argumentCount);
  };
  const acceptsArgumentCount = (count: number): boolean => findEvaluator(count) !== undefined;
  const evaluate: Evaluator = (cell) => {
    const call = (values: Variables): Value => {
      chargeWork(WORK_PER_CALL);
      const evaluator = findEvaluator(values.length);
      return evaluator ? evaluator(cell, values) : ERRORS.value;
    };
    return new Lambda(call, acceptsArgumentCount, WORK_PER_CALL, definition.name);
  };
  return { evaluate, canBeArray: false };
}

/** Calls `definition` with the variables as its arguments, if it accepts that many. */
function createVariableCall(
  definition: RuntimeFunction,
  argumentCount: number,
): Evaluator | undefined {
  const parameters = matchParameters(definition, argumentCount);
  if (!parameters) return undefined;
  const operands = parameters.map(
    (_, slot): Evaluator =>
      (_cell, variables) =>
        variables[slot] ?? null,
  );
  return createCallEvaluator(definition, parameters, operands);
}

/** Compiles the arguments of an HSTACK or VSTACK that stands where a function is expected. */
export function compileLambdaVector(
  context: CompileContext,
  argumentNodes: (AstExpression | null)[],
  isVertical: boolean,
): Compiled {
  const operands = argumentNodes.map((node) => node && context.compile(node, 'function'));
  const evaluate: Evaluator = (cell, variables) => {
    const values = operands.map((operand) => operand?.evaluate(cell, variables));
    if (values.length > 0 && values.every((value) => value instanceof Lambda)) {
      return new LambdaVector(values, isVertical);
    }
    return values.find((value) => value instanceof ErrorValue) ?? ERRORS.value;
  };
  return { evaluate, canBeArray: false };
}
