import type {
  ArrayExpression,
  AstExpression,
  BinaryExpression,
  CallExpression,
  UnaryExpression,
} from '@borgar/fx';
import { normalizeNumber } from '../values/coercion';
import { ERRORS, findError } from '../values/errors';
import { createMatrixFromRows } from '../values/matrix';
import type { Scalar, Value } from '../values/types';
import type { Evaluator } from '../workbook/model';
import { compileFunctionCall } from './calls';
import { reportProblem, type CompileContext, type Compiled, type Usage } from './context';
import { compileLambdaVector } from './functionValues';
import { applyOperator, FINAL_OPERATORS, OPERATORS, type Operator } from './operators';
import { combineReferences, getSpillReference, intersectImplicitly } from './referenceOperators';
import { compileReference } from './references';
import {
  compileLambda,
  compileLambdaCall,
  compileLet,
  compileName,
  findVariableSlot,
} from './variables';

type Step = { operator: Operator; operand: Compiled };

function compileConstant(value: Value, canBeArray = false): Compiled {
  return { evaluate: () => value, canBeArray };
}

function compileNumber(slot: number): Compiled {
  return { evaluate: (cell) => cell.constants[slot]!, canBeArray: false };
}

function getLiteralValue(node: AstExpression): Scalar {
  if (node.type === 'ErrorLiteral') return findError(node.value) ?? ERRORS.value;
  if (node.type !== 'Literal') return ERRORS.value;
  return typeof node.value === 'number' ? normalizeNumber(node.value) : node.value;
}

function compileArray(context: CompileContext, { elements }: ArrayExpression): Compiled {
  if (elements.some((row) => row.length !== elements[0]?.length)) {
    return reportProblem(context, { kind: 'syntax' });
  }
  return compileConstant(
    createMatrixFromRows(elements.map((row) => row.map(getLiteralValue))),
    true,
  );
}

function compileSteps(first: Compiled, steps: Step[]): Compiled {
  const evaluateFirst = first.evaluate;
  const evaluate: Evaluator = (cell, variables) => {
    let left = evaluateFirst(cell, variables);
    for (let index = 0; index < steps.length; index++) {
      const { operator, operand } = steps[index]!;
      const right = operand.evaluate(cell, variables);
      left =
        typeof left === 'number' && typeof right === 'number'
          ? operator.applyToNumbers(left, right)
          : applyOperator(operator, left, right);
    }
    return left;
  };
  const canBeArray = first.canBeArray || steps.some(({ operand }) => operand.canBeArray);
  return { evaluate, canBeArray };
}

/** Compiles a left-associative chain such as a+b-c% to one loop, so its length needs no stack. */
function compileOperatorChain(context: CompileContext, root: AstExpression): Compiled {
  const steps: Step[] = [];
  let node = root;
  for (;;) {
    if (node.type === 'UnaryExpression' && node.operator === '%') {
      steps.push({ operator: OPERATORS['/'], operand: compileConstant(100) });
    } else if (node.type === 'BinaryExpression' && node.operator in OPERATORS) {
      const operators = node === root && context.depth === 1 ? FINAL_OPERATORS : OPERATORS;
      const operator = operators[node.operator as keyof typeof OPERATORS];
      steps.push({ operator, operand: context.compile(node.arguments[1]!, 'value') });
    } else break;
    node = node.arguments[0]!;
  }
  context.nodeCount += steps.length;
  return compileSteps(context.compile(node, 'value'), steps.reverse());
}

function compileUnary(context: CompileContext, node: UnaryExpression): Compiled {
  const { operator } = node;
  if (operator === '%') return compileOperatorChain(context, node);
  const isArithmetic = operator === '+' || operator === '-';
  const operand = context.compile(node.arguments[0]!, isArithmetic ? 'value' : 'reference');
  if (operator === '+') return operand;
  if (operator === '-') {
    return compileSteps(operand, [{ operator: OPERATORS['*'], operand: compileConstant(-1) }]);
  }
  const apply = operator === '#' ? getSpillReference : intersectImplicitly;
  return {
    evaluate: (cell, variables) => apply(operand.evaluate(cell, variables), cell),
    canBeArray: operator === '#',
  };
}

function compileBinary(context: CompileContext, node: BinaryExpression): Compiled {
  const { operator } = node;
  if (operator !== ':' && operator !== ',' && operator !== ' ') {
    return compileOperatorChain(context, node);
  }
  const left = context.compile(node.arguments[0]!, 'reference').evaluate;
  const right = context.compile(node.arguments[1]!, 'reference').evaluate;
  return {
    evaluate: (cell, variables) =>
      combineReferences(operator, left(cell, variables), right(cell, variables), cell),
    canBeArray: true,
  };
}

function compileCall(context: CompileContext, node: CallExpression, usage: Usage): Compiled {
  const callee = node.callee as CallExpression['callee'] | AstExpression;
  if (callee.type !== 'Identifier') {
    return compileLambdaCall(context, context.compile(callee, 'reference'), node.arguments);
  }
  if (findVariableSlot(context, callee.name) >= 0) {
    return compileLambdaCall(
      context,
      compileName(context, callee.name, 'function'),
      node.arguments,
    );
  }
  if (usage === 'function' && /^[HV]STACK$/i.test(callee.name)) {
    return compileLambdaVector(context, node.arguments, /^V/i.test(callee.name));
  }
  return compileFunctionCall(context, callee.name, node.arguments, usage);
}

export function compileNode(context: CompileContext, node: AstExpression, usage: Usage): Compiled {
  switch (node.type) {
    case 'Literal':
      return typeof node.value === 'number'
        ? compileNumber(node.value)
        : compileConstant(node.value);
    case 'ErrorLiteral':
      return compileConstant(getLiteralValue(node));
    case 'ArrayExpression':
      return compileArray(context, node);
    case 'ReferenceIdentifier':
      return node.kind === 'name'
        ? compileName(context, node.value, usage)
        : compileReference(context, node.value, usage);
    case 'UnaryExpression':
      return compileUnary(context, node);
    case 'BinaryExpression':
      return compileBinary(context, node);
    case 'CallExpression':
      return compileCall(context, node, usage);
    case 'LetExpression':
      return compileLet(context, node);
    case 'LambdaExpression':
      return compileLambda(context, node);
  }
}
