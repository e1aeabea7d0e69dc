import { parse, tokenize, tokenTypes, type AstExpression, type Token } from '@borgar/fx';
import type { Operands } from '../workbook/model';

/** The parser and the compiler recurse, so a group that nests this deep is parsed on its own. */
const MAX_GROUP_HEIGHT = 64;

function createOperator(value: string): Token {
  return { type: tokenTypes.OPERATOR, value };
}

function isOperator(token: Token | undefined, values: string): boolean {
  return token?.type === tokenTypes.OPERATOR && values.includes(token.value);
}

function bindsNames(token: Token): boolean {
  return token.type === tokenTypes.FUNCTION && /^(let|lambda)$/i.test(token.value);
}

/** Drops the redundant part of a run of signs. The first may be binary, so it always stays. */
function collapseSigns(tokens: Token[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const signs = [...result.slice(-3), token];
    if (signs.length < 4 || !signs.every((sign) => isOperator(sign, '+-'))) {
      result.push(token);
      continue;
    }
    const minusCount = signs.slice(1).filter(({ value }) => value === '-').length;
    const replacement = ['++', '+-', '--', '+-'][minusCount]!;
    result.splice(-2, 2, ...replacement.split('').map(createOperator));
  }
  return result;
}

/** Rewrites f(g(…)) as LET(name, g(…), f(name)) wherever g nests too deep. */
function hoistDeepGroups(tokens: Token[]): Token[] {
  const declarations: Token[] = [];
  const body: Token[] = [];
  const openGroups: { startIndex: number; height: number }[] = [];
  for (const token of tokens) {
    if (isOperator(token, '(')) {
      const isCall = body[body.length - 1]?.type === tokenTypes.FUNCTION;
      openGroups.push({ startIndex: body.length - (isCall ? 1 : 0), height: 1 });
    }
    body.push(token);
    const group = isOperator(token, ')') ? openGroups.pop() : undefined;
    const parent = openGroups[openGroups.length - 1];
    if (!group || !parent) continue;
    if (group.height < MAX_GROUP_HEIGHT) {
      parent.height = Math.max(parent.height, group.height + 1);
      continue;
    }
    // No formula can contain this name, because it has a space.
    const name = { type: tokenTypes.REF_NAMED, value: `group ${declarations.length}` };
    const groupTokens = body.splice(group.startIndex, body.length, name);
    declarations.push(name, createOperator(','), ...groupTokens, createOperator(','));
  }
  if (declarations.length === 0) return tokens;
  const letToken = { type: tokenTypes.FUNCTION, value: 'LET' };
  return [letToken, createOperator('('), ...declarations, ...body, createOperator(')')];
}

/** The parser gives all reference operators one precedence, so (a,b c) becomes (a,(b c)). */
function groupUnionOperands(tokens: Token[]): Token[] {
  const result: Token[] = [];
  const groups: { isPlain: boolean; hasUnion: boolean }[] = [];
  for (const token of tokens) {
    const group = groups[groups.length - 1];
    if (isOperator(token, '({')) {
      const previous = result[result.length - 1];
      const isCall = previous?.type === tokenTypes.FUNCTION || isOperator(previous, ')');
      groups.push({ isPlain: token.value === '(' && !isCall, hasUnion: false });
    } else if (isOperator(token, ')}') && groups.pop()?.hasUnion) result.push(createOperator(')'));
    if (!group?.isPlain || !isOperator(token, ',')) {
      result.push(token);
      continue;
    }
    if (group.hasUnion) result.push(createOperator(')'));
    result.push(token, createOperator('('));
    group.hasUnion = true;
  }
  return result;
}

/** In LAMBDA(a, [b], …), the tokenizer reads the optional parameter as a table column. */
function convertOptionalParameter(token: Token): Token {
  const name = token.type === tokenTypes.REF_STRUCT && /^\[([\w.]+)\]$/.exec(token.value)?.[1];
  return name ? { type: tokenTypes.REF_NAMED, value: name } : token;
}

/** .xlsx files write _xlfn.LET(_xlpm.x, …), which the parser does not recognize as LET. */
function removeFilePrefix(token: Token): Token {
  const isName = token.type === tokenTypes.FUNCTION || token.type === tokenTypes.REF_NAMED;
  return isName ? { ...token, value: token.value.replace(/^(_xl(fn|ws|pm|eta)\.)+/i, '') } : token;
}

/** Replaces each number outside an array constant with its slot in `constants`. */
function extractConstants(tokens: Token[], constants: number[]): Token[] {
  const result: Token[] = [];
  let isInArray = false;
  for (const token of tokens) {
    if (isOperator(token, '{}')) isInArray = token.value === '{';
    const value = token.type === tokenTypes.NUMBER && !isInArray ? Number(token.value) : undefined;
    if (value === undefined) {
      result.push(token);
      continue;
    }
    if (!Number.isFinite(value)) throw new RangeError(`Numeral ${token.value} is out of range`);
    if (token.value[0] === '-') result.push(createOperator('-'));
    result.push({ type: tokenTypes.NUMBER, value: String(constants.length) });
    constants.push(Math.abs(value));
  }
  return result;
}

/** Replaces each row number of a cell reference with the one-based slot of its row offset. */
function extractRowOffsets(token: Token, rowIndex: number, rowOffsets: number[]): Token {
  if (token.type !== tokenTypes.REF_RANGE) return token;
  const prefixLength = token.value.lastIndexOf('!') + 1;
  const range = token.value
    .slice(prefixLength)
    .replace(/(\$?)(\d+)/g, (_, dollarSign: string, digits: string) => {
      rowOffsets.push(getRowOffset(digits, dollarSign !== '', rowIndex));
      return dollarSign + rowOffsets.length;
    });
  return { type: token.type, value: token.value.slice(0, prefixLength) + range };
}

export function getRowOffset(digits: string, isAbsolute: boolean, rowIndex: number): number {
  return Number(digits) - 1 - (isAbsolute ? 0 : rowIndex);
}

/** Appends the formula's operands to `operands`. Throws if `formula` has a syntax error. */
export function parseFormula(formula: string, rowIndex: number, operands: Operands): AstExpression {
  let tokens = extractConstants(
    tokenize(formula, { negativeNumbers: true }),
    operands.constants,
  ).map((token) => extractRowOffsets(token, rowIndex, operands.rowOffsets));
  // Excel keeps the rounding error of =(a-b), and a leading plus keeps "-" from being the root.
  if (formula.startsWith('=(')) tokens.splice(1, 0, createOperator('+'));
  if (formula.includes(',')) tokens = groupUnionOperands(tokens);
  if (formula.includes('[')) tokens = tokens.map(convertOptionalParameter);
  if (formula.includes('_')) tokens = tokens.map(removeFilePrefix);
  if (tokens.length > MAX_GROUP_HEIGHT * 2) {
    tokens = collapseSigns(tokens.filter(({ type }) => type !== tokenTypes.FX_PREFIX));
    // A hoisted group would lose the names that are in scope around it.
    if (!tokens.some(bindsNames)) tokens = hoistDeepGroups(tokens);
  }
  return parse(tokens);
}
