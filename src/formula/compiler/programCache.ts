import { fromCol } from '@borgar/fx';
import { LAST_COLUMN_INDEX, LAST_ROW_INDEX, MAX_FORMULA_LENGTH } from '../limits';
import type { Column, CompiledFormula } from '../workbook/model';
import { compileProgram } from './compileProgram';

const WORD_CHARACTERS = String.raw`\w\u0080-\uffff`;
const STRING = '"[^"]*"';

/** A scan that is far cheaper than parsing. It captures only cell references and numerals. */
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(\$?)([a-z]{1,3})(\$?)([1-9]\d*)(?![${WORD_CHARACTERS}(!]|\.[^:])`,
    String.raw`\d+\.?:\.?\$?\d+`, // Whole rows.
    String.raw`((?:\d{0,20}\.)?\d{1,20}(?:e[+-]?\d{1,2})?)(?![${WORD_CHARACTERS}.!:])`,
    STRING,
    "'[^']*'", // A quoted sheet name.
    String.raw`\{(?:${STRING}|[^"{}])*\}`, // An array constant.
    `[${WORD_CHARACTERS}.]+`,
  ].join('|'),
  'gi',
);

type Shape = { key: string; constants: number[] };

/** Gives the same key to formulas that differ only as copies and in numbers: =A1*2 and =A2*3. */
function getShape(formula: string, rowIndex: number, columnIndex: number): Shape {
  const constants: number[] = [];
  const key = formula.replace(
    TOKEN_PATTERN,
    (
      text,
      columnLock: string,
      letters: string,
      rowLock: string,
      digits: string,
      numeral: string,
    ) => {
      if (numeral) {
        constants.push(Number(numeral));
        return '\0';
      }
      if (!letters) return text;
      const row = Number(digits) - 1;
      const column = fromCol(letters);
      if (row > LAST_ROW_INDEX || column > LAST_COLUMN_INDEX) return text;
      const columnKey = columnLock ? letters : column - columnIndex;
      return `\0${columnKey},${rowLock}${rowLock ? row : row - rowIndex}\0`;
    },
  );
  return { key, constants };
}

function areListsEqual(first: readonly number[], second: readonly number[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

export function compileFormula(formula: string, column: Column, rowIndex: number): CompiledFormula {
  const { sheet, index: columnIndex } = column;
  if (formula.length > MAX_FORMULA_LENGTH || formula.includes('\0')) {
    return compileProgram(formula, sheet, rowIndex, columnIndex);
  }
  const { key, constants } = getShape(formula, rowIndex, columnIndex);
  const cached = sheet.formulasByShape.get(key);
  if (cached && areListsEqual(cached.constants, constants)) return cached;
  // The copy drops the spare capacity that push reserved.
  if (cached) return { program: cached.program, constants: constants.slice() };
  const compiled = compileProgram(formula, sheet, rowIndex, columnIndex);
  // The shape is reusable only if the scan found the same numbers as the parser.
  if (areListsEqual(compiled.constants, constants)) sheet.formulasByShape.set(key, compiled);
  return compiled;
}
