import type { AstExpression, LambdaExpression, LetExpression } from '@borgar/fx';
import { chargeWork, WORK_LIMIT_SIGNAL } from '../limits';
import { ERRORS, ErrorValue } from '../values/errors';
import type { Value } from '../values/types';
import type { Evaluator } from '../workbook/model';
import { reportProblem, type CompileContext, type Compiled } from './context';

/** The total syntax depth of nested LAMBDA calls, which bounds the call stack of a recursion. */
const MAX_LAMBDA_DEPTH = 1000;
const WORK_PER_SYNTAX_NODE = 3;

export function findVariableSlot(context: CompileContext, name: string): number {
  return context.variableNames.lastIndexOf(name.toUpperCase());
}

export function compileVariable(context: CompileContext, name: string): Compiled {
  const slot = findVariableSlot(context, name);
  if (slot >= 0) {
    return { evaluate: (_cell, variables) => variables[slot] ?? null, canBeArray: true };
  }
  return reportProblem(context, { kind: 'unknownName', name });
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

export function compileLet(context: CompileContext, node: LetExpression): Compiled {
  const outerCount = context.variableNames.length;
  const initializers = node.declarations.map(({ id, init }) => {
    const { evaluate } = compileRequired(context, init);
    context.variableNames.push(id.name.toUpperCase());
    return evaluate;
  });
  const body = compileRequired(context, node.body);
  context.variableNames.length = outerCount;
  const evaluate: Evaluator = (cell, outerVariables) => {
    const variables = outerVariables.slice(0, outerCount);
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
  const evaluate: Evaluator = (cell, outerVariables) => {
    const { workbook } = cell.column.sheet;
    const { depth } = cell.program;
    const call = (values: (Value | undefined)[]): Value => {
      if (values.length > parameterCount) return ERRORS.value;
      chargeWork(workPerCall);
      if (recursion.depth > MAX_LAMBDA_DEPTH) throw WORK_LIMIT_SIGNAL;
      const { callDepth } = workbook;
      workbook.callDepth += depth;
      recursion.depth += depth;
      try {
        return body.evaluate(cell, [...outerVariables.slice(0, outerCount), ...values]);
      } finally {
        workbook.callDepth = callDepth;
        recursion.depth -= depth;
      }
    };
    return Object.assign(call, { parameterCount });
  };
  return { evaluate, canBeArray: false };
}

export function compileLambdaCall(
  context: CompileContext,
  callee: Compiled,
  argumentNodes: (AstExpression | null)[],
): Compiled {
  const operands = argumentNodes.map((node) => node && context.compile(node, 'reference'));
  const evaluate: Evaluator = (cell, variables) => {
    const lambda = callee.evaluate(cell, variables);
    if (typeof lambda !== 'function') return lambda instanceof ErrorValue ? lambda : ERRORS.value;
    return lambda(operands.map((operand) => operand?.evaluate(cell, variables)));
  };
  return { evaluate, canBeArray: true };
}
