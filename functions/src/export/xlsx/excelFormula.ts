import { isFunction, isRange, isWhitespace, type Token, tokenize, tokenTypes } from '@borgar/fx';
import { RANGE_FUNCTIONS, toFileFunctionName } from './functionNames';

export interface ExcelFormula {
  /** As a file stores it: prefixed, and without the leading "=". */
  text: string;
  /** Without the array flag, Excel reduces a range in `A1:A3*2` or `LEN(A1:A3)` to one cell. */
  needsArrayFlag: boolean;
}

const SPILL_OPERATOR = '#';
const PARAMETER_DECLARING_FUNCTIONS = ['LET', 'LAMBDA'];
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

// Sheaf has no defined names, so each name in a formula with LET or LAMBDA is a parameter.
function listParameterNames(tokens: readonly Token[]): string[] {
  if (!tokens.some((token) => PARAMETER_DECLARING_FUNCTIONS.includes(getFunctionName(token)))) {
    return [];
  }
  return tokens
    .filter((token) => token.type === tokenTypes.REF_NAMED)
    .map((token) => token.value.toUpperCase());
}

/** A reference to a table or another workbook, which an export does not contain. */
function isExternalReference({ type, value }: Token): boolean {
  return type !== tokenTypes.STRING && value.includes('[');
}

/** Converts an A1 `formula` that starts with "=". Returns null if Excel could not load it. */
export function toExcelFormula(formula: string): ExcelFormula | null {
  const tokens = tokenize(formula).slice(1);
  if (tokens.some(isExternalReference)) return null;
  const parameterNames = listParameterNames(tokens);

  function formatToken(token: Token, index: number): string {
    if (token.value === SPILL_OPERATOR) return '';
    if (tokens[index + 1]?.value === SPILL_OPERATOR) return `_xlfn.ANCHORARRAY(${token.value})`;
    if (parameterNames.includes(token.value.toUpperCase())) return `_xlpm.${token.value}`;
    return isFunction(token) ? toFileFunctionName(getFunctionName(token)) : token.value;
  }

  return {
    text: tokens.map(formatToken).join(''),
    needsArrayFlag: hasRangeOperand(tokens.filter((token) => !isWhitespace(token))),
  };
}
