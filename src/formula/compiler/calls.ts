import type { AstExpression } from '@borgar/fx';
import type { Parameter, RuntimeFunction } from '../functions/definition';
import { findFunction } from '../functions/table';
import { createCallEvaluator, matchParameters, recordFunctionUse } from './callEvaluator';
import { reportProblem, type CompileContext, type Compiled, type Usage } from './context';
import { compileIsOmitted } from './variables';

function getOperandUsage(
  definition: RuntimeFunction,
  parameter: Parameter,
  isLastArgument: boolean,
  callUsage: Usage,
): Usage {
  // A branch becomes the result, so it stays a reference if the caller may need one.
  if (definition.kind === 'lazy') return callUsage === 'address' ? 'reference' : callUsage;
  // Of MAP's repeated arguments, only the last is the lambda.
  const isArray = parameter.usage === 'function' && parameter.isRepeated && !isLastArgument;
  return isArray ? 'reference' : parameter.usage;
}

function canReturnArray(
  definition: RuntimeFunction,
  parameters: Parameter[],
  operands: (Compiled | undefined)[],
): boolean {
  if (definition.kind === 'eager' && operands.length >= definition.minArrayArgumentCount)
    return true;
  return parameters.some(
    ({ isScalar, broadcastsReferences, shapesResult }, index) =>
      operands[index]?.canBeArray &&
      (definition.kind === 'lazy' || isScalar || broadcastsReferences || shapesResult),
  );
}

function getFirstLiteral([node]: (AstExpression | null)[]): string | undefined {
  return node?.type === 'Literal' && typeof node.value === 'string' ? node.value : undefined;
}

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

  const operands = argumentNodes.map((node, index) => {
    if (!node) return undefined;
    const isLast = index === argumentNodes.length - 1;
    return context.compile(node, getOperandUsage(definition, parameters[index]!, isLast, usage));
  });
  recordFunctionUse(context, definition);
  if (definition.needsUnstoredInformation?.(getFirstLiteral(argumentNodes))) {
    context.program.problem ??= { kind: 'unstoredInformation', name: definition.name };
  }
  const evaluators = operands.map((operand) => operand?.evaluate);
  return {
    evaluate: createCallEvaluator(definition, parameters, evaluators),
    canBeArray: canReturnArray(definition, parameters, operands),
  };
}
