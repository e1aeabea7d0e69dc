import type { AstExpression } from '@borgar/fx';
import type { EagerFunction, FunctionDefinition, Parameter } from '../functions/definition';
import { findFunction } from '../functions/table';
import { chargeText, chargeWork, recoverError } from '../limits';
import { broadcast, getBroadcastValue } from '../values/broadcast';
import { dereference, normalizeNumber, toScalar } from '../values/coercion';
import { Matrix } from '../values/matrix';
import { Reference } from '../values/reference';
import { ReferenceMatrix } from '../values/referenceMatrix';
import type { Value } from '../values/types';
import type { Evaluator, FormulaCell } from '../workbook/model';
import { reportProblem, type CompileContext, type Compiled, type Usage } from './context';
import { compileIsOmitted } from './variables';

const MAX_ARGUMENT_COUNT = 255;
const WORK_PER_CALL = 10;

/** Returns the parameter of each argument, or undefined if `argumentCount` is invalid. */
function matchParameters(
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

function isBroadcastArray(parameter: Parameter, value: Value | undefined): value is Matrix {
  if (parameter.broadcastsReferences) return value instanceof ReferenceMatrix;
  return parameter.isScalar && value instanceof Matrix;
}

/** Evaluates the arguments, broadcasts over arrays given to scalar parameters, and coerces. */
function createEagerEvaluator(
  definition: EagerFunction,
  parameters: Parameter[],
  operands: (Compiled | undefined)[],
): Evaluator {
  const { implementation, needsCell } = definition;
  const argumentCount = operands.length;
  const defaults = definition.parameters
    .slice(argumentCount)
    .filter(({ isRepeated }) => !isRepeated)
    .map(({ defaultValue }) => defaultValue);

  const validatedIndexes = parameters.flatMap(({ validate }, index) => (validate ? [index] : []));

  // Coerces `values` in place.
  function invoke(values: unknown[], cell: FormulaCell): Value {
    try {
      for (let index = 0; index < argumentCount; index++) {
        const value = values[index] as Value | undefined;
        if (typeof value === 'string') chargeWork(value.length >> 3);
        values[index] = parameters[index]!.convert(value);
      }
      for (let position = 0; position < validatedIndexes.length; position++) {
        const index = validatedIndexes[position]!;
        if (values[index] !== undefined) parameters[index]!.validate?.(values[index]);
      }
      for (let index = 0; index < defaults.length; index++) values.push(defaults[index]);
      const result = needsCell ? implementation(cell, ...values) : implementation(...values);
      if (typeof result === 'number') return normalizeNumber(result);
      if (typeof result === 'string') chargeText(result.length);
      return result;
    } catch (thrown) {
      return recoverError(thrown);
    }
  }

  function invokeForEachElement(values: (Value | undefined)[], cell: FormulaCell): Matrix {
    const arrays = values.map((value, index) =>
      isBroadcastArray(parameters[index]!, value) ? value : undefined,
    );
    const references: (Reference | undefined)[] = [];
    const matrix = broadcast(arrays, (rowIndex, columnIndex) => {
      chargeWork(WORK_PER_CALL + argumentCount);
      const elements = arrays.map((array, index) => {
        if (!array) return values[index];
        return array instanceof ReferenceMatrix && !parameters[index]!.isScalar
          ? array.getBroadcastReference(rowIndex, columnIndex)
          : getBroadcastValue(array, rowIndex, columnIndex);
      });
      const result = invoke(elements, cell);
      // OFFSET and INDIRECT are the only functions with `needsCell` that return a reference.
      if (needsCell) references.push(result instanceof Reference ? result : undefined);
      return toScalar(result);
    });
    return references.some(Boolean) ? new ReferenceMatrix(matrix, references) : matrix;
  }

  return (cell, variables) => {
    const values: (Value | undefined)[] = [];
    let hasArray = false;
    for (let index = 0; index < argumentCount; index++) {
      let value = operands[index]?.evaluate(cell, variables);
      const isObject = typeof value === 'object' || typeof value === 'function';
      if (isObject && parameters[index]!.isScalar) {
        value = dereference(value as Value);
        hasArray ||= value instanceof Matrix;
      } else if (isObject && parameters[index]!.broadcastsReferences) {
        hasArray ||= value instanceof ReferenceMatrix;
      }
      values[index] = value;
    }
    return hasArray ? invokeForEachElement(values, cell) : invoke(values, cell);
  };
}

const OMITTED_OPERAND: Evaluator = () => null;

export function compileFunctionCall(
  context: CompileContext,
  name: string,
  argumentNodes: (AstExpression | null)[],
  usage: Usage,
): Compiled {
  const definition = findFunction(name);
  if (!definition) return reportProblem(context, { kind: 'unknownFunction', name });
  // The parser gives LET and LAMBDA their own node types.
  if (definition.kind === 'syntax') return compileIsOmitted(context, argumentNodes);
  const parameters = matchParameters(definition, argumentNodes.length);
  if (!parameters) return reportProblem(context, { kind: 'argumentCount', name: definition.name });

  if (definition.kind === 'lazy') {
    // A branch becomes the result, so it stays a reference if the caller may need one.
    const operandUsage = usage === 'value' ? 'value' : 'reference';
    const operands = argumentNodes.map((node) => node && context.compile(node, operandUsage));
    return {
      evaluate: definition.createEvaluator(operands.map((one) => one?.evaluate ?? OMITTED_OPERAND)),
      canBeArray: operands.some((operand) => operand?.canBeArray),
    };
  }
  const operands = argumentNodes.map((node, index) =>
    node ? context.compile(node, parameters[index]!.usage) : undefined,
  );
  context.program.isVolatile ||= definition.isVolatile;
  context.program.hasSubtotal ||= ['SUBTOTAL', 'AGGREGATE'].includes(definition.name);
  return {
    evaluate: createEagerEvaluator(definition, parameters, operands),
    canBeArray:
      definition.canReturnArray ||
      parameters.some(
        ({ isScalar, broadcastsReferences }, index) =>
          operands[index]?.canBeArray && (isScalar || broadcastsReferences),
      ),
  };
}
