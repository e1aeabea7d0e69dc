import { Node } from '@tiptap/core';
import type { DOMOutputSpec, Node as ModelNode, TagParseRule } from '@tiptap/pm/model';

import { DEFAULT_BLOCK_FIELDS } from '../../../domain/createEntities';
import type { BlockFields } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { MARK_NAMES } from '../../protocol';
import { LINK } from './link';

export const TEXT_BLOCK = 'textBlock';

export type BlockFormat = Pick<BlockFields, 'kind' | 'level' | 'depth' | 'ordered' | 'checked'>;

export function pickFormat({ kind, level, depth, ordered, checked }: BlockFormat): BlockFormat {
  return { kind, level, depth, ordered, checked };
}

export const PARAGRAPH_FORMAT = pickFormat(DEFAULT_BLOCK_FIELDS);

export function getFormat(node: ModelNode): BlockFormat {
  return pickFormat(node.type.name === TEXT_BLOCK ? (node.attrs as BlockFormat) : PARAGRAPH_FORMAT);
}

export function isListItem({ kind }: BlockFormat): boolean {
  return kind === 'list' || kind === 'checklist';
}

export function isNumbered({ kind, ordered }: BlockFormat): boolean {
  return kind === 'list' && ordered;
}

const NUMBER_STYLES = ['decimal', 'lower-alpha', 'lower-roman'];
const BULLETS = ['•', '–'];

/** Items are siblings, so each depth has a CSS counter that every shallower item resets. */
function createItemStyle(format: BlockFormat): string {
  const { depth } = format;
  const resetCounters = ['var(--continued-counters,)'];
  const firstResetDepth = isNumbered(format) ? depth + 1 : depth;
  for (let index = firstResetDepth; index <= LIMITS.listDepth; index += 1) {
    resetCounters.push(`depth${index}`);
  }
  const marker = isNumbered(format)
    ? `counter(depth${depth}, ${NUMBER_STYLES[depth % NUMBER_STYLES.length]}) "."`
    : `"${BULLETS[depth % BULLETS.length]}"`;
  return [
    `--depth: ${depth}`,
    `--marker: ${marker}`,
    `counter-reset: ${resetCounters.join(' ')}`,
    `counter-increment: ${isNumbered(format) ? `depth${depth}` : 'none'}`,
  ].join('; ');
}

/** The style of an item that continues lists whose last numbers, by depth, are `numbers`. */
export function formatContinuedCounters(numbers: readonly number[]): string {
  const counters = numbers.map((number, depth) => `depth${depth} ${number}`);
  return `--continued-counters: ${counters.join(' ')}`;
}

function renderBlock(node: ModelNode): DOMOutputSpec {
  const format = getFormat(node);
  if (format.kind === 'heading') return [`h${format.level}`, 0];
  if (!isListItem(format)) return ['p', 0];

  const item = { role: 'listitem', 'aria-level': format.depth + 1, style: createItemStyle(format) };
  if (format.kind === 'list') {
    return ['div', { ...item, class: `item ${format.ordered ? 'numbered' : 'bulleted'}` }, 0];
  }
  const textId = `text-${node.attrs.id}`;
  const checkbox = {
    class: 'checkbox',
    role: 'checkbox',
    contenteditable: 'false',
    'aria-checked': String(format.checked),
    'aria-labelledby': textId,
  };
  return ['div', { ...item, class: 'item task' }, ['span', checkbox], ['div', { id: textId }, 0]];
}

/** Reads the elements that `normalizePastedHtml` writes for list items. */
function parseListItem({ dataset }: HTMLElement): Partial<BlockFormat> {
  return {
    kind: dataset.list === 'check' ? 'checklist' : 'list',
    depth: Math.max(0, Math.min(Math.trunc(Number(dataset.depth)) || 0, LIMITS.listDepth)),
    ordered: dataset.list === 'number',
    checked: dataset.list === 'check' && dataset.checked === 'true',
  };
}

const HEADING_RULES: TagParseRule[] = [1, 2, 3, 4, 5, 6].map((level) => ({
  tag: `h${level}`,
  attrs: { kind: 'heading', level: Math.min(level, 3) },
}));

/**
 * A paragraph, heading or list item. Its attributes are the stored block's fields, so changing a
 * block's kind keeps its id, and undo reverts one field without touching the others.
 */
export const TextBlock = Node.create({
  name: TEXT_BLOCK,
  // The first node of the group is the one that ProseMirror creates by default.
  priority: 1000,
  group: 'block',
  content: 'inline*',
  marks: [LINK, ...MARK_NAMES].join(' '),
  addAttributes: () =>
    Object.fromEntries(
      Object.entries({ id: null, ...PARAGRAPH_FORMAT }).map(([name, value]) => [
        name,
        // By default Tiptap reads each attribute from pasted HTML, unvalidated.
        { default: value, rendered: false, parseHTML: () => null },
      ]),
    ),
  parseHTML: () => [
    { tag: 'div[data-list]', getAttrs: parseListItem },
    ...HEADING_RULES,
    { tag: 'p' },
  ],
  renderHTML: ({ node }) => renderBlock(node),
});
