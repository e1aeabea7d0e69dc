import { chargeSearch, chargeWork } from '../../limits';
import { sumNumbers } from '../numberLists';
import { trimSpaces } from '../text/editing';
import { joinText } from '../text/joining';
import {
  toNodes,
  toXPathBoolean,
  toXPathNumber,
  toXPathText,
  type XPathContext,
  type XPathValue,
} from './xpathValues';

type XPathFunction = {
  minCount: number;
  maxCount: number;
  call(values: XPathValue[], context: XPathContext): XPathValue;
};

/** A missing only argument is the context node. */
function defineUnary(minCount: number, call: (value: XPathValue) => XPathValue): XPathFunction {
  return { minCount, maxCount: 1, call: ([value], { node }) => call(value ?? [node]) };
}

function defineNullary(call: (context: XPathContext) => XPathValue): XPathFunction {
  return { minCount: 0, maxCount: 0, call: (_, context) => call(context) };
}

function defineSearch(
  call: (input: string, search: string, index: number) => XPathValue,
): XPathFunction {
  return {
    minCount: 2,
    maxCount: 2,
    call(values) {
      const [input = '', search = ''] = values.map(toXPathText);
      chargeSearch(search, input);
      return call(input, search, input.indexOf(search));
    },
  };
}

function getSubstring([input, start, length]: XPathValue[]): string {
  const startIndex = Math.round(toXPathNumber(start!)) - 1;
  const endIndex = length === undefined ? Infinity : startIndex + Math.round(toXPathNumber(length));
  return startIndex < endIndex ? toXPathText(input!).substring(startIndex, endIndex) : '';
}

function translateCharacters(values: XPathValue[]): string {
  const [input = '', from = '', to = ''] = values.map(toXPathText);
  chargeWork(input.length * 2);
  chargeSearch(from, input);
  return Array.from(input, (character) => {
    const index = from.indexOf(character);
    return index < 0 ? character : (to[index] ?? '');
  }).join('');
}

function getNodeName(value: XPathValue): string {
  return toNodes(value)[0]?.name ?? '';
}

function normalizeSpace(value: XPathValue): string {
  const input = toXPathText(value);
  chargeWork(input.length);
  return trimSpaces(input.replace(/[\t\r\n]/g, ' '));
}

/** XPath 1.0's functions, without those for ids, languages and namespaces. */
export const XPATH_FUNCTIONS = new Map<string, XPathFunction>(
  Object.entries({
    true: defineNullary(() => true),
    false: defineNullary(() => false),
    position: defineNullary(({ position }) => position),
    last: defineNullary(({ size }) => size),
    count: defineUnary(1, (value) => toNodes(value).length),
    sum: defineUnary(1, (value) => sumNumbers(toNodes(value).map((node) => toXPathNumber([node])))),
    name: defineUnary(0, getNodeName),
    'local-name': defineUnary(0, (value) => getNodeName(value).split(':').pop()!),
    boolean: defineUnary(1, toXPathBoolean),
    not: defineUnary(1, (value) => !toXPathBoolean(value)),
    number: defineUnary(0, toXPathNumber),
    floor: defineUnary(1, (value) => Math.floor(toXPathNumber(value))),
    ceiling: defineUnary(1, (value) => Math.ceil(toXPathNumber(value))),
    round: defineUnary(1, (value) => Math.round(toXPathNumber(value))),
    string: defineUnary(0, toXPathText),
    'string-length': defineUnary(0, (value) => toXPathText(value).length),
    'normalize-space': defineUnary(0, normalizeSpace),
    contains: defineSearch((_input, _search, index) => index >= 0),
    'starts-with': defineSearch((_input, _search, index) => index === 0),
    'substring-before': defineSearch((input, _search, index) => input.substring(0, index)),
    'substring-after': defineSearch((input, search, index) =>
      index < 0 ? '' : input.slice(index + search.length),
    ),
    substring: { minCount: 2, maxCount: 3, call: getSubstring },
    translate: { minCount: 3, maxCount: 3, call: translateCharacters },
    concat: {
      minCount: 2,
      maxCount: Infinity,
      call: (values: XPathValue[]) => joinText(values.map(toXPathText), ['']),
    },
  }),
);
