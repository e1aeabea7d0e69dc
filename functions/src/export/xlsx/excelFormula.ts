import { isFunction, isRange, isWhitespace, type Token, tokenize, tokenTypes } from '@borgar/fx';
import { findFunction } from '../../../../src/formula';
import { RANGE_FUNCTIONS, toFileFunctionName } from './functionNames';

export interface ExcelFormula {
  /** As a file stores it: prefixed, and without the leading "=". */
  text: string;
  /** Without the array flag, Excel reduces a range in `A1:A3*2` or `LEN(A1:A3)` to one cell. */
  needsArrayFlag: boolean;
}

const SPILL_OPERATOR = '#';
const ARGUMENT_DELIMITERS = ['(', ',', ')'];

function getFunctionName(token: Token | undefined): string {
  return token && isFunction(token) ? token.value.toUpperCase() : '';
}

function hasRangeOperand(tokens: readonly Token[]): boolean {
  const callStack: string[] = [];
  return tokens.some((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (token.value === '(') callStack.push(getFunctionName(previous));
    if (token.value === ')') callStack.pop();
    if (!isRange(token) || !token.value.includes(':')) return false;
    const isWholeArgument = [previous, next].every((neighbor) =>
      ARGUMENT_DELIMITERS.includes(neighbor?.value ?? ''),
    );
    return !isWholeArgument || !RANGE_FUNCTIONS.has(callStack.at(-1) ?? '');
  });
}

/** A function's name without a call, as in `BYROW(A1:B3,SUM)`. */
function isFunctionValue({ type, value }: Token): boolean {
  return type === tokenTypes.REF_NAMED && findFunction(value) !== undefined;
}

/** The names at the even argument indexes of LET, and before the last argument of LAMBDA. */
function listParameterNames(tokens: readonly Token[]): string[] {
  const callStack: { name: string; argumentIndex: number }[] = [];
  const names: string[] = [];
  tokens.forEach(({ type, value }, index) => {
    const call = callStack.at(-1);
    if (value === '(' || value === '{') {
      callStack.push({ name: getFunctionName(tokens[index - 1]), argumentIndex: 0 });
    } else if (value === ')' || value === '}') {
      callStack.pop();
    } else if (call && value === ',') {
      call.argumentIndex += 1;
    } else if (call && type === tokenTypes.REF_NAMED && tokens[index + 1]?.value === ',') {
      const isLetName = call.name === 'LET' && call.argumentIndex % 2 === 0;
      if (isLetName || call.name === 'LAMBDA') names.push(value.toUpperCase());
    }
  });
  return names;
}

/** A reference to a table or another workbook, which an export does not contain. */
function isExternalReference({ type, value }: Token): boolean {
  return type !== tokenTypes.STRING && value.includes('[');
}

/** Converts an A1 `formula` that starts with "=". Returns null if Excel could not load it. */
export function toExcelFormula(formula: string): ExcelFormula | null {
  const tokens = tokenize(formula).slice(1);
  if (tokens.some(isExternalReference)) return null;
  const significantTokens = tokens.filter((token) => !isWhitespace(token));
  const parameterNames = listParameterNames(significantTokens);

  function formatToken(token: Token, index: number): string {
    if (token.value === SPILL_OPERATOR) return '';
    if (tokens[index + 1]?.value === SPILL_OPERATOR) return `_xlfn.ANCHORARRAY(${token.value})`;
    if (parameterNames.includes(token.value.toUpperCase())) return `_xlpm.${token.value}`;
    if (isFunctionValue(token)) return `_xleta.${token.value.toUpperCase()}`;
    return isFunction(token) ? toFileFunctionName(getFunctionName(token)) : token.value;
  }

  return {
    text: tokens.map(formatToken).join(''),
    needsArrayFlag: hasRangeOperand(significantTokens),
  };
}
