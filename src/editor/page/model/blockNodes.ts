import type { Fragment, Mark, Node, Schema } from '@tiptap/pm/model';

import type { BlockFields } from '../../../domain/fields';
import { createId } from '../../../domain/ids';
import {
  isAllowedLink,
  parseRuns,
  serializeRuns,
  type TextRun,
} from '../../../domain/inlineContent';
import { sortByOrder } from '../../../domain/order';
import { MARK_NAMES, type EditorBlock } from '../../protocol';
import { LINK } from './link';
import { SHEET_EMBED } from './sheetEmbed';
import { getFormat, pickFormat, TEXT_BLOCK } from './textBlock';

// Converts between stored blocks and the top-level nodes of a ProseMirror document.

const HARD_BREAK = 'hardBreak';

type NodeFields = Omit<BlockFields, 'order'>;

export function getBlockId(node: Node): string {
  return node.attrs.id;
}

function listMarks(schema: Schema, run: TextRun): Mark[] {
  const marks = MARK_NAMES.filter((name) => run[name]).map((name) => schema.mark(name));
  const { href } = run;
  return href && isAllowedLink(href) ? [schema.mark(LINK, { href }), ...marks] : marks;
}

function createInlineNodes(schema: Schema, content: string): Node[] {
  const nodes: Node[] = [];
  for (const run of parseRuns(content)) {
    const marks = listMarks(schema, run);
    run.text.split('\n').forEach((line, index) => {
      if (index > 0) nodes.push(schema.node(HARD_BREAK, null, undefined, marks));
      if (line !== '') nodes.push(schema.text(line, marks));
    });
  }
  return nodes;
}

export function createBlockNode(schema: Schema, block: EditorBlock): Node {
  const { id, sheetId, content } = block;
  if (block.kind === 'sheetEmbed') return schema.node(SHEET_EMBED, { id, sheetId });
  return schema.node(TEXT_BLOCK, { id, ...pickFormat(block) }, createInlineNodes(schema, content));
}

/** An empty document gets a paragraph that is not stored until the user edits it. */
export function createDocumentNode(schema: Schema, blocks: readonly EditorBlock[]): Node {
  const nodes = sortByOrder(blocks).map((block) => createBlockNode(schema, block));
  return schema.topNodeType.create(null, nodes.length > 0 ? nodes : createEmptyParagraph(schema));
}

export function createEmptyParagraph(schema: Schema): Node {
  return schema.node(TEXT_BLOCK, { id: createId() });
}

function createRun(node: Node): TextRun {
  const run: TextRun = { text: node.text ?? '\n' };
  for (const { type, attrs } of node.marks) {
    const markName = MARK_NAMES.find((name) => name === type.name);
    if (markName) run[markName] = true;
    else run.href = attrs.href;
  }
  return run;
}

/** An edit reads a block's content for the size limit, as its new value, and later as its old one. */
const serializedContents = new WeakMap<Fragment, string>();

export function serializeContent({ content, children }: Node): string {
  const serializedContent =
    serializedContents.get(content) ?? serializeRuns(children.map(createRun));
  serializedContents.set(content, serializedContent);
  return serializedContent;
}

export function getNodeFields(node: Node): NodeFields {
  const fields = { ...getFormat(node), content: serializeContent(node), sheetId: null };
  if (node.type.name !== SHEET_EMBED) return fields;
  return { ...fields, kind: 'sheetEmbed', sheetId: node.attrs.sheetId };
}

export function findBlock(doc: Node, blockId: string): { node: Node; position: number } | null {
  let position = 0;
  for (const node of doc.children) {
    if (getBlockId(node) === blockId) return { node, position };
    position += node.nodeSize;
  }
  return null;
}
