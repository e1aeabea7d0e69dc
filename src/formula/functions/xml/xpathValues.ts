import { chargeText, chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { getNodeText, type XmlNode } from './document';

/** A list of nodes is in document order. */
export type XPathValue = XmlNode[] | string | number | boolean;

/** `position` is the one-based position of `node` among the `size` nodes being filtered. */
export type XPathContext = { node: XmlNode; position: number; size: number };

export type XPathExpression = (context: XPathContext) => XPathValue;

type Atom = Exclude<XPathValue, XmlNode[]>;
type XPathOperator = (left: XPathValue, right: XPathValue) => XPathValue;

const NUMBER_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)$/;

export function toXPathText(value: XPathValue): string {
  if (Array.isArray(value)) return value[0] ? getNodeText(value[0]) : '';
  const result = String(value);
  chargeText(result.length);
  return result;
}

export function toXPathNumber(value: XPathValue): number {
  if (typeof value === 'number' || typeof value === 'boolean') return Number(value);
  const numeral = toXPathText(value).trim();
  return NUMBER_PATTERN.test(numeral) ? Number(numeral) : NaN;
}

export function toXPathBoolean(value: XPathValue): boolean {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

export function toNodes(value: XPathValue): XmlNode[] {
  throwUnless(Array.isArray(value), ERRORS.value);
  return value;
}

export function sortUniqueNodes(nodes: XmlNode[]): XmlNode[] {
  chargeWork(nodes.length * 3);
  return nodes.length < 2
    ? nodes
    : [...new Set(nodes)].sort((first, second) => first.index - second.index);
}

function areAtomsEqual(left: Atom, right: Atom): boolean {
  if (typeof left === 'boolean' || typeof right === 'boolean')
    return Boolean(left) === Boolean(right);
  return typeof left === typeof right
    ? left === right
    : toXPathNumber(left) === toXPathNumber(right);
}

/** A list of nodes satisfies a comparison if the text of any of its nodes does. */
function createComparison(isSatisfied: (left: Atom, right: Atom) => boolean): XPathOperator {
  const listAtoms = (value: XPathValue, other: XPathValue): Atom[] => {
    if (!Array.isArray(value)) return [value];
    return typeof other === 'boolean' ? [value.length > 0] : value.map(getNodeText);
  };
  return (left, right) => {
    const leftAtoms = listAtoms(left, right);
    const rightAtoms = listAtoms(right, left);
    chargeWork(leftAtoms.length * rightAtoms.length * 3);
    return leftAtoms.some((first) => rightAtoms.some((second) => isSatisfied(first, second)));
  };
}

function applyToNumbers<Result>(
  apply: (left: number, right: number) => Result,
): (left: XPathValue, right: XPathValue) => Result {
  return (left, right) => apply(toXPathNumber(left), toXPathNumber(right));
}

/** The binary operators by precedence, from the lowest. */
export const XPATH_OPERATORS: Record<string, XPathOperator>[] = [
  { or: (left, right) => toXPathBoolean(left) || toXPathBoolean(right) },
  { and: (left, right) => toXPathBoolean(left) && toXPathBoolean(right) },
  {
    '=': createComparison(areAtomsEqual),
    '!=': createComparison((left, right) => !areAtomsEqual(left, right)),
  },
  {
    '<': createComparison(applyToNumbers((left, right) => left < right)),
    '<=': createComparison(applyToNumbers((left, right) => left <= right)),
    '>': createComparison(applyToNumbers((left, right) => left > right)),
    '>=': createComparison(applyToNumbers((left, right) => left >= right)),
  },
  {
    '+': applyToNumbers((left, right) => left + right),
    '-': applyToNumbers((left, right) => left - right),
  },
  {
    '*': applyToNumbers((left, right) => left * right),
    div: applyToNumbers((left, right) => left / right),
    mod: applyToNumbers((left, right) => left % right),
  },
];
