import { normalizeNumber, parseBoolean, parseNumericText } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { createColumnVector, type Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import { defineArrayFunction } from '../definition';
import { text } from '../parameters';
import { getNodeText, parseXml, type XmlNode } from './document';
import { compileXPath } from './xpath';
import { toNodes } from './xpathValues';

const MAX_PATH_LENGTH = 1024;

/** Excel reads the text of a node as if it were typed into a cell. */
function toCellValue(node: XmlNode): Scalar {
  const content = getNodeText(node).trim();
  if (content === '') return ERRORS.value;
  const parsed = parseNumericText(content);
  return parsed === undefined ? (parseBoolean(content) ?? content) : normalizeNumber(parsed);
}

function filterXml(xml: string, path: string): Matrix {
  throwUnless(path.length <= MAX_PATH_LENGTH, ERRORS.value);
  const nodes = toNodes(compileXPath(path)({ node: parseXml(xml), position: 1, size: 1 }));
  throwUnless(nodes.length > 0, ERRORS.value);
  return createColumnVector(nodes.map(toCellValue));
}

export const XML_FUNCTIONS = [
  defineArrayFunction(
    'FILTERXML',
    'Lists the values that an XPath selects in XML.',
    [text('xml'), text('xpath')],
    filterXml,
  ),
];
