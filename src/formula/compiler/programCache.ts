import { fromCol } from '@borgar/fx';
import { LAST_COLUMN_INDEX, LAST_ROW_INDEX, MAX_FORMULA_LENGTH } from '../limits';
import type { Column, Program } from '../workbook/model';
import { compileProgram } from './compileProgram';

// Matches a string, a quoted sheet name, a cell reference or any other word, in that order.
const TOKEN_PATTERN =
  /"[^"]*"|'[^']*'|(\$?)([a-z]{1,3})(\$?)([1-9]\d*)(?![\w(!\u0080-\uffff]|\.[^:])|[\w\u0080-\uffff][\w.\u0080-\uffff]*/gi;

/** Returns the same key for formulas that are copies of one another, like =A1*2 and =A2*2. */
function getShapeKey(formula: string, rowIndex: number, columnIndex: number): string {
  return formula.replace(
    TOKEN_PATTERN,
    (text, columnLock: string, letters: string | undefined, rowLock: string, digits: string) => {
      if (!letters) return text;
      const row = Number(digits) - 1;
      const column = fromCol(letters);
      if (row > LAST_ROW_INDEX || column > LAST_COLUMN_INDEX) return text;
      const columnKey = columnLock ? letters : column - columnIndex;
      return `\0${columnKey},${rowLock}${rowLock ? row : row - rowIndex}\0`;
    },
  );
}

export function compileFormula(formula: string, column: Column, rowIndex: number): Program {
  const { sheet, index: columnIndex } = column;
  if (formula.length > MAX_FORMULA_LENGTH) {
    return compileProgram(formula, sheet, rowIndex, columnIndex);
  }
  const key = getShapeKey(formula, rowIndex, columnIndex);
  let program = sheet.programsByShape.get(key);
  if (!program) {
    program = compileProgram(formula, sheet, rowIndex, columnIndex);
    sheet.programsByShape.set(key, program);
  }
  return program;
}
