import type { JSONContent } from '@tiptap/core';
import type { Node, Schema } from '@tiptap/pm/model';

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

export type NodeFields = Omit<BlockFields, 'order'>;

export function getBlockId(node: Node): string {
  return node.attrs.id;
}

function listMarks(run: TextRun): JSONContent['marks'] {
  const marks = MARK_NAMES.filter((name) => run[name]).map((type) => ({ type }));
  const { href = '' } = run;
  return isAllowedLink(href) ? [{ type: LINK, attrs: { href } }, ...marks] : marks;
}

function createInlineJson(content: string): JSONContent[] {
  return parseRuns(content).flatMap((run) => {
    const marks = listMarks(run);
    return (run.text.match(/\n|[^\n]+/g) ?? []).map((text) =>
      text === '\n' ? { type: HARD_BREAK, marks } : { type: 'text', text, marks },
    );
  });
}

function createBlockJson(block: EditorBlock): JSONContent {
  const { id, sheetId, content } = block;
  if (block.kind === 'sheetEmbed') return { type: SHEET_EMBED, attrs: { id, sheetId } };
  return {
    type: TEXT_BLOCK,
    attrs: { id, ...pickFormat(block) },
    content: createInlineJson(content),
  };
}

/** An empty document gets a paragraph that is not stored until the user edits it. */
export function createDocumentJson(blocks: readonly EditorBlock[]): JSONContent {
  const emptyContent = [{ type: TEXT_BLOCK, attrs: { id: createId() } }];
  return {
    type: 'doc',
    content: blocks.length > 0 ? sortByOrder(blocks).map(createBlockJson) : emptyContent,
  };
}

export function createBlockNode(schema: Schema, block: EditorBlock): Node {
  return schema.nodeFromJSON(createBlockJson(block));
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

export function serializeContent(node: Node): string {
  return serializeRuns(node.children.map(createRun));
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
