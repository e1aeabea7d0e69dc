import type { AstExpression, LambdaExpression, LetExpression } from '@borgar/fx';
import { chargeWork, WORK_LIMIT_SIGNAL } from '../limits';
import { ERRORS, ErrorValue } from '../values/errors';
import { Lambda } from '../values/lambda';
import type { Value } from '../values/types';
import type { Evaluator, Variables } from '../workbook/model';
import { reportProblem, type CompileContext, type Compiled, type Usage } from './context';
import { compileFunctionName } from './functionValues';

/** The total syntax depth of nested LAMBDA calls, which bounds the call stack of a recursion. */
const MAX_LAMBDA_DEPTH = 1000;
const WORK_PER_SYNTAX_NODE = 3;

export function findVariableSlot(context: CompileContext, name: string): number {
  return context.variableNames.lastIndexOf(name.toUpperCase());
}

export function compileName(context: CompileContext, name: string, usage: Usage): Compiled {
  const slot = findVariableSlot(context, name);
  if (slot >= 0) {
    return { evaluate: (_cell, variables) => variables[slot] ?? null, canBeArray: true };
  }
  const compiled = usage === 'function' ? compileFunctionName(context, name) : undefined;
  return compiled ?? reportProblem(context, { kind: 'unknownName', name });
}

export function compileIsOmitted(
  context: CompileContext,
  argumentNodes: (AstExpression | null)[],
): Compiled {
  const [node] = argumentNodes;
  if (!node || argumentNodes.length > 1) {
    return reportProblem(context, { kind: 'argumentCount', name: 'ISOMITTED' });
  }
  const slot = node.type === 'ReferenceIdentifier' ? findVariableSlot(context, node.value) : -1;
  return {
    evaluate: (_cell, variables) => slot >= 0 && variables[slot] === undefined,
    canBeArray: false,
  };
}

function compileRequired(context: CompileContext, node: AstExpression | null): Compiled {
  return node ? context.compile(node, 'reference') : reportProblem(context, { kind: 'syntax' });
}

/**
 * Compiles the value of a variable, which may be a function, as in LET(f,SUM,f(1)). An imported
 * file may also define Rate or Days as a name, so such a name is still reported as unknown.
 */
function compileBinding(context: CompileContext, node: AstExpression | null): Compiled {
  const compiled = compileRequired(context, node);
  if (node?.type !== 'ReferenceIdentifier' || node.kind !== 'name') return compiled;
  return compileName(context, node.value, 'function');
}

/** The arguments of a LAMBDA call may be fewer than the `count` names that are in scope. */
function copyVariables(variables: Variables, count: number): (Value | undefined)[] {
  const copy = variables.slice(0, count);
  while (copy.length < count) copy.push(undefined);
  return copy;
}

export function compileLet(context: CompileContext, node: LetExpression): Compiled {
  const outerCount = context.variableNames.length;
  const initializers = node.declarations.map(({ id, init }) => {
    const { evaluate } = compileBinding(context, init);
    context.variableNames.push(id.name.toUpperCase());
    return evaluate;
  });
  const body = compileRequired(context, node.body);
  context.variableNames.length = outerCount;
  const evaluate: Evaluator = (cell, outerVariables) => {
    const variables = copyVariables(outerVariables, outerCount);
    for (const initialize of initializers) variables.push(initialize(cell, variables));
    return body.evaluate(cell, variables);
  };
  return { evaluate, canBeArray: body.canBeArray };
}

export function compileLambda(context: CompileContext, node: LambdaExpression): Compiled {
  const outerCount = context.variableNames.length;
  const parameterCount = node.params.length;
  const outerNodeCount = context.nodeCount;
  context.variableNames.push(...node.params.map(({ name }) => name.toUpperCase()));
  const body = compileRequired(context, node.body);
  context.variableNames.length = outerCount;
  const workPerCall = (context.nodeCount - outerNodeCount) * WORK_PER_SYNTAX_NODE + outerCount;
  const { recursion } = context;
  const acceptsArgumentCount = (count: number): boolean => count === parameterCount;
  const evaluate: Evaluator = (cell, outerVariables) => {
    const { workbook } = cell.column.sheet;
    const { depth } = cell.program;
    const captured = copyVariables(outerVariables, outerCount);
    const call = (values: (Value | undefined)[]): Value => {
      if (values.length > parameterCount) return ERRORS.value;
      chargeWork(workPerCall);
      if (recursion.depth > MAX_LAMBDA_DEPTH) throw WORK_LIMIT_SIGNAL;
      const { callDepth } = workbook;
      workbook.callDepth += depth;
      recursion.depth += depth;
      try {
        return body.evaluate(cell, outerCount > 0 ? captured.concat(values) : values);
      } finally {
        workbook.callDepth = callDepth;
        recursion.depth -= depth;
      }
    };
    return new Lambda(call, acceptsArgumentCount, workPerCall);
  };
  return { evaluate, canBeArray: false };
}

export function compileLambdaCall(
  context: CompileContext,
  callee: Compiled,
  argumentNodes: (AstExpression | null)[],
): Compiled {
  const operands = argumentNodes.map((node) => node && compileBinding(context, node));
  const evaluate: Evaluator = (cell, variables) => {
    const lambda = callee.evaluate(cell, variables);
    if (!(lambda instanceof Lambda)) return lambda instanceof ErrorValue ? lambda : ERRORS.value;
    const values = new Array<Value | undefined>(operands.length);
    for (let index = 0; index < operands.length; index++) {
      values[index] = operands[index]?.evaluate(cell, variables);
    }
    return lambda.call(values);
  };
  return { evaluate, canBeArray: true };
}
