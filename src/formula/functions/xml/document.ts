import { SaxesParser } from 'saxes';
import { chargeWork } from '../../limits';
import { ERRORS } from '../../values/errors';

export type XmlNode = {
  kind: 'document' | 'element' | 'attribute' | 'text' | 'comment';
  name: string;
  /** The content of an attribute, a text or a comment. */
  value: string;
  parent: XmlNode | undefined;
  children: XmlNode[];
  attributes: XmlNode[];
  /** Every node of the document in document order, with an element's attributes right after it. */
  allNodes: XmlNode[];
  /** The node is at `index` in `allNodes`, and its subtree ends before `endIndex`. */
  index: number;
  endIndex: number;
};

const WORK_PER_DOCUMENT = 200;
const WORK_PER_CHARACTER = 4;

function addNode(
  allNodes: XmlNode[],
  parent: XmlNode | undefined,
  kind: XmlNode['kind'],
  name: string,
  value: string,
): XmlNode {
  const index = allNodes.length;
  const node: XmlNode = {
    kind,
    name,
    value,
    parent,
    children: [],
    attributes: [],
    allNodes,
    index,
    endIndex: index + 1,
  };
  allNodes.push(node);
  parent?.[kind === 'attribute' ? 'attributes' : 'children'].push(node);
  return node;
}

/** Throws #VALUE! unless `xml` is well formed. No entity of a DTD is expanded or fetched. */
export function parseXml(xml: string): XmlNode {
  chargeWork(WORK_PER_DOCUMENT + xml.length * WORK_PER_CHARACTER);
  const allNodes: XmlNode[] = [];
  const root = addNode(allNodes, undefined, 'document', '', '');
  let current = root;
  const addText = (content: string): void => {
    if (content.trim() !== '') addNode(allNodes, current, 'text', '', content);
  };
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    current = addNode(allNodes, current, 'element', name, '');
    for (const [key, value] of Object.entries(attributes)) {
      addNode(allNodes, current, 'attribute', key, value);
    }
  });
  parser.on('closetag', () => {
    current.endIndex = allNodes.length;
    current = current.parent!;
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('comment', (content) => addNode(allNodes, current, 'comment', '', content));
  try {
    parser.write(xml).close();
  } catch {
    throw ERRORS.value;
  }
  root.endIndex = allNodes.length;
  return root;
}

/** Returns the nodes from `start` to before `end` in document order, without attributes. */
function sliceNodes({ allNodes }: XmlNode, start: number, end = allNodes.length): XmlNode[] {
  chargeWork(end - start);
  return allNodes.slice(start, end).filter(({ kind }) => kind !== 'attribute');
}

function listDescendants(node: XmlNode): XmlNode[] {
  return sliceNodes(node, node.index + 1, node.endIndex);
}

function listAncestors(node: XmlNode): XmlNode[] {
  const ancestors: XmlNode[] = [];
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) ancestors.push(ancestor);
  return ancestors;
}

function listSiblings({ kind, parent }: XmlNode): XmlNode[] {
  const siblings = kind === 'attribute' || !parent ? [] : parent.children;
  chargeWork(siblings.length);
  return siblings;
}

export function getNodeText(node: XmlNode): string {
  const content =
    node.kind === 'element' || node.kind === 'document'
      ? listDescendants(node).reduce(
          (joined, { kind, value }) => (kind === 'text' ? joined + value : joined),
          '',
        )
      : node.value;
  chargeWork(WORK_PER_CHARACTER + (content.length >> 3));
  return content;
}

/** The axes of XPath. Each lists its nodes from the nearest to the farthest. */
export const AXES = new Map<string, (node: XmlNode) => XmlNode[]>([
  ['self', (node) => [node]],
  ['child', ({ children }) => children],
  ['attribute', ({ attributes }) => attributes],
  ['parent', ({ parent }) => (parent ? [parent] : [])],
  ['ancestor', listAncestors],
  ['ancestor-or-self', (node) => [node, ...listAncestors(node)]],
  ['descendant', listDescendants],
  ['descendant-or-self', (node) => [node, ...listDescendants(node)]],
  ['following', (node) => sliceNodes(node, node.endIndex)],
  ['following-sibling', (node) => listSiblings(node).filter(({ index }) => index > node.index)],
  [
    'preceding',
    (node) =>
      sliceNodes(node, 0, node.index)
        .filter(({ endIndex }) => endIndex <= node.index)
        .reverse(),
  ],
  [
    'preceding-sibling',
    (node) =>
      listSiblings(node)
        .filter(({ index }) => index < node.index)
        .reverse(),
  ],
]);
