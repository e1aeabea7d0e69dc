import { fromCol } from '@borgar/fx';
import { areListsEqual } from '../functions/numberLists';
import { LAST_COLUMN_INDEX, LAST_ROW_INDEX, MAX_FORMULA_LENGTH } from '../limits';
import type { Column, CompiledFormula, Operands } from '../workbook/model';
import { compileProgram } from './compileProgram';
import { getRowOffset } from './parsing';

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

type FormulaShape = Operands & { key: string };

/** Gives one key to formulas that differ only in rows and numbers, such as =A1*2 and =A7*3. */
function getShape(formula: string, rowIndex: number, columnIndex: number): FormulaShape {
  const constants: number[] = [];
  const rowOffsets: number[] = [];
  const key = formula.replace(
    TOKEN_PATTERN,
    (
      text,
      columnSign: string,
      letters: string,
      rowSign: string,
      digits: string,
      numeral: string,
    ) => {
      if (numeral) {
        constants.push(Number(numeral));
        return '\0';
      }
      if (!letters) return text;
      const column = fromCol(letters);
      if (Number(digits) - 1 > LAST_ROW_INDEX || column > LAST_COLUMN_INDEX) return text;
      rowOffsets.push(getRowOffset(digits, rowSign !== '', rowIndex));
      return `\0${columnSign ? letters : column - columnIndex},${rowSign}\0`;
    },
  );
  return { key, constants, rowOffsets };
}

/** Returns `previous` if it equals `list`, and otherwise a copy without push's spare capacity. */
function shareList(list: number[], previous: number[] | undefined): number[] {
  return previous && areListsEqual(list, previous) ? previous : list.slice();
}

export function compileFormula(formula: string, column: Column, rowIndex: number): CompiledFormula {
  const { sheet, index: columnIndex, lastFormula } = column;
  if (formula.length > MAX_FORMULA_LENGTH || formula.includes('\0')) {
    return compileProgram(formula, sheet, rowIndex, columnIndex);
  }
  const { key, constants, rowOffsets } = getShape(formula, rowIndex, columnIndex);
  const program = sheet.programsByShape.get(key);
  if (program) {
    column.lastFormula = {
      program,
      constants: shareList(constants, lastFormula?.constants),
      rowOffsets: shareList(rowOffsets, lastFormula?.rowOffsets),
    };
    return column.lastFormula;
  }
  const compiled = compileProgram(formula, sheet, rowIndex, columnIndex);
  // The shape is reusable only if the scan found the same operands as the parser.
  if (
    areListsEqual(compiled.constants, constants) &&
    areListsEqual(compiled.rowOffsets, rowOffsets)
  ) {
    sheet.programsByShape.set(key, compiled.program);
  }
  return compiled;
}
