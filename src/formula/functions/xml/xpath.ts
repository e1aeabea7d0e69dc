import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { AXES, type XmlNode } from './document';
import { XPATH_FUNCTIONS } from './xpathFunctions';
import {
  sortUniqueNodes,
  toNodes,
  toXPathBoolean,
  toXPathNumber,
  XPATH_OPERATORS,
  type XPathExpression,
} from './xpathValues';

// Compiles XPath 1.0 to closures that charge for their work. The xpath package cannot be bounded,
// and takes seconds on a thousand elements.

/** The tokens that have not been read, in reverse order. */
type Tokens = string[];

type Step = (node: XmlNode) => XmlNode[];

const NAME = String.raw`[A-Za-z_\u00c0-\uffff][\w.\u00b7-\uffff-]*`;
const TOKEN_PATTERN = new RegExp(
  String.raw`"[^"]*"|'[^']*'|\d+(?:\.\d*)?|\.\d+|${NAME}(?::${NAME})?|\.\.|::|//|[!<>]=|\S`,
  'g',
);
const NAME_PATTERN = new RegExp(`^${NAME}`);
const NODE_TYPES = ['node', 'text', 'comment'];
const MAX_NESTING_DEPTH = 32;
const WORK_PER_TOKEN = 30;
const WORK_PER_OPERATION = 4;

function peekToken(tokens: Tokens, offset = 0): string {
  return tokens[tokens.length - 1 - offset] ?? '';
}

function acceptToken(tokens: Tokens, token: string): boolean {
  return peekToken(tokens) === token && tokens.pop() !== undefined;
}

function expectToken(tokens: Tokens, token: string): void {
  throwUnless(acceptToken(tokens, token), ERRORS.value);
}

function isFunctionCall(tokens: Tokens): boolean {
  const name = peekToken(tokens);
  return peekToken(tokens, 1) === '(' && NAME_PATTERN.test(name) && !NODE_TYPES.includes(name);
}

/** Returns a function that applies each [predicate] in turn. A number selects a position. */
function parsePredicates(tokens: Tokens): (nodes: XmlNode[]) => XmlNode[] {
  const predicates: XPathExpression[] = [];
  while (acceptToken(tokens, '[')) {
    predicates.push(parseOperators(tokens));
    expectToken(tokens, ']');
  }
  return (nodes) =>
    predicates.reduce((kept, predicate) => {
      chargeWork(1 + kept.length * WORK_PER_OPERATION);
      return kept.filter((node, index) => {
        const result = predicate({ node, position: index + 1, size: kept.length });
        return typeof result === 'number' ? result === index + 1 : toXPathBoolean(result);
      });
    }, nodes);
}

function parseNodeTest(tokens: Tokens, namedKind: XmlNode['kind']): (node: XmlNode) => boolean {
  const name = tokens.pop() ?? '';
  if (NODE_TYPES.includes(name) && acceptToken(tokens, '(')) {
    expectToken(tokens, ')');
    return (node) => name === 'node' || node.kind === name;
  }
  throwUnless(name === '*' || NAME_PATTERN.test(name), ERRORS.value);
  return (node) => node.kind === namedKind && (name === '*' || node.name === name);
}

function parseStep(tokens: Tokens): Step {
  if (acceptToken(tokens, '.')) return AXES.get('self')!;
  if (acceptToken(tokens, '..')) return AXES.get('parent')!;
  let axisName = acceptToken(tokens, '@') ? 'attribute' : 'child';
  if (peekToken(tokens, 1) === '::') axisName = tokens.splice(-2)[1]!;
  const listNodes = AXES.get(axisName);
  if (!listNodes) throw ERRORS.value;
  const isMatch = parseNodeTest(tokens, axisName === 'attribute' ? 'attribute' : 'element');
  const applyPredicates = parsePredicates(tokens);
  return (node) => {
    const nodes = listNodes(node);
    chargeWork(nodes.length * WORK_PER_OPERATION);
    return applyPredicates(nodes.filter(isMatch));
  };
}

function parseCall(tokens: Tokens): XPathExpression {
  const definition = XPATH_FUNCTIONS.get(tokens.pop()!);
  expectToken(tokens, '(');
  const operands: XPathExpression[] = [];
  while (!acceptToken(tokens, ')')) {
    if (operands.length > 0) expectToken(tokens, ',');
    operands.push(parseOperators(tokens));
  }
  if (!definition || operands.length < definition.minCount || operands.length > definition.maxCount)
    throw ERRORS.value;
  return (context) => {
    chargeWork(WORK_PER_OPERATION * (operands.length + 1));
    return definition.call(
      operands.map((operand) => operand(context)),
      context,
    );
  };
}

/** Returns undefined if the next token starts a location path. */
function parsePrimary(tokens: Tokens): XPathExpression | undefined {
  const token = peekToken(tokens);
  if (/^(["'][^]|\.?\d)/.test(token)) {
    tokens.pop();
    const value = /^["']/.test(token) ? token.slice(1, -1) : Number(token);
    return () => value;
  }
  if (isFunctionCall(tokens)) return parseCall(tokens);
  if (!acceptToken(tokens, '(')) return undefined;
  const group = parseOperators(tokens);
  expectToken(tokens, ')');
  if (peekToken(tokens) !== '[') return group;
  const applyPredicates = parsePredicates(tokens);
  return (context) => applyPredicates(toNodes(group(context)));
}

function applySteps(steps: Step[], start: XmlNode[]): XmlNode[] {
  return steps.reduce((nodes, step) => {
    chargeWork((nodes.length + 1) * 3 * WORK_PER_OPERATION);
    return sortUniqueNodes(nodes.flatMap(step));
  }, start);
}

function parsePath(tokens: Tokens): XPathExpression {
  const primary = parsePrimary(tokens);
  const isAbsolute = !primary && peekToken(tokens).startsWith('/');
  const steps = primary || isAbsolute ? [] : [parseStep(tokens)];
  while (peekToken(tokens).startsWith('/')) {
    if (tokens.pop() === '//') steps.push(AXES.get('descendant-or-self')!);
    const isRootAlone = isAbsolute && steps.length === 0 && /^[)\],|]?$/.test(peekToken(tokens));
    if (!isRootAlone) steps.push(parseStep(tokens));
  }
  if (!primary) return ({ node }) => applySteps(steps, [isAbsolute ? node.allNodes[0]! : node]);
  return steps.length === 0 ? primary : (context) => applySteps(steps, toNodes(primary(context)));
}

function parseUnion(tokens: Tokens): XPathExpression {
  const paths = [parsePath(tokens)];
  while (acceptToken(tokens, '|')) paths.push(parsePath(tokens));
  if (paths.length === 1) return paths[0]!;
  return (context) => sortUniqueNodes(paths.flatMap((path) => toNodes(path(context))));
}

function parseNegation(tokens: Tokens): XPathExpression {
  let signCount = 0;
  while (acceptToken(tokens, '-')) signCount++;
  const operand = parseUnion(tokens);
  return signCount === 0
    ? operand
    : (context) => (-1) ** signCount * toXPathNumber(operand(context));
}

/** Parses a chain of the operators at `precedence` and above. */
function parseOperators(tokens: Tokens, precedence = 0): XPathExpression {
  const operators = XPATH_OPERATORS[precedence];
  if (!operators) return parseNegation(tokens);
  const first = parseOperators(tokens, precedence + 1);
  const rest: { symbol: string; operand: XPathExpression }[] = [];
  while (Object.keys(operators).includes(peekToken(tokens))) {
    rest.push({ symbol: tokens.pop()!, operand: parseOperators(tokens, precedence + 1) });
  }
  if (rest.length === 0) return first;
  return (context) => {
    chargeWork(rest.length * WORK_PER_OPERATION);
    return rest.reduce(
      (left, { symbol, operand }) => operators[symbol]!(left, operand(context)),
      first(context),
    );
  };
}

function checkNestingDepth(tokens: Tokens): void {
  let depth = 0;
  for (const token of tokens) {
    if (token === '(' || token === '[') throwUnless(++depth <= MAX_NESTING_DEPTH, ERRORS.value);
    else if (token === ')' || token === ']') depth--;
  }
}

/** Throws #VALUE! if `path` has a syntax error. */
export function compileXPath(path: string): XPathExpression {
  const tokens: Tokens = path.match(TOKEN_PATTERN) ?? [];
  chargeWork(tokens.length * WORK_PER_TOKEN);
  checkNestingDepth(tokens);
  const expression = parseOperators(tokens.reverse());
  throwUnless(tokens.length === 0, ERRORS.value);
  return expression;
}
