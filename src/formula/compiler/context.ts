import type { AstExpression } from '@borgar/fx';
import type { FormulaProblem } from '../types';
import { ERRORS, type ErrorValue } from '../values/errors';
import type { Evaluator, Program, Sheet } from '../workbook/model';

export type Compiled = {
  evaluate: Evaluator;
  /** False when the result is certainly a single value. */
  canBeArray: boolean;
};

/**
 * How the consumer uses an expression. `value` lets a single cell be read without creating a
 * Reference, and `address` means that its cells are not read at all. `function` is like
 * `reference`, and also lets a name stand for a built-in function.
 */
export type Usage = 'value' | 'reference' | 'address' | 'function';

export type CompileContext = {
  sheet: Sheet;
  columnIndex: number;
  /** The upper-case LET and LAMBDA names in scope, by slot. */
  variableNames: string[];
  depth: number;
  nodeCount: number;
  /** At run time, the total depth of the formula's LAMBDA calls that are on the call stack. */
  recursion: { depth: number };
  /** Collects what the compiler learns about the formula. */
  program: Omit<Program, 'evaluate' | 'canSpill'>;
  compile(node: AstExpression, usage: Usage): Compiled;
};

const PROBLEM_ERRORS: Record<FormulaProblem['kind'], ErrorValue> = {
  tooLong: ERRORS.syntax,
  syntax: ERRORS.syntax,
  argumentCount: ERRORS.syntax,
  unknownFunction: ERRORS.name,
  unknownName: ERRORS.name,
  unknownSheet: ERRORS.reference,
  unstoredInformation: ERRORS.notAvailable,
};

export function reportProblem(context: CompileContext, problem: FormulaProblem): Compiled {
  context.program.problem ??= problem;
  const error = PROBLEM_ERRORS[problem.kind];
  return { evaluate: () => error, canBeArray: false };
}
