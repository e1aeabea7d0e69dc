import { compileProgram } from './compiler/compileProgram';
import type { FormulaProblem } from './types';
import { createWorkbookState } from './workbook/state';

/** Returns why `formula` cannot be calculated in a workbook with these sheets, if it cannot. */
export function checkFormula(
  formula: string,
  sheetNames: readonly string[] = [],
): FormulaProblem | undefined {
  const { sheets } = createWorkbookState(['', ...sheetNames].map((name) => ({ name, rows: [] })));
  return compileProgram(formula, sheets[0]!, 0, 0).program.problem;
}
