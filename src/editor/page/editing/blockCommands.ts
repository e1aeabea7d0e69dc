import { Selection, type Command, type EditorState, type Transaction } from '@tiptap/pm/state';

import { LIMITS } from '../../../domain/limits';
import { isEmpty, pickChangedFields } from '../../../domain/operations/result';
import type { BlockStyle } from '../../protocol';
import { changeMarkup, type MarkupChange } from '../model/blockMarkupStep';
import { createEmptyParagraph, findBlock } from '../model/blockNodes';
import { SHEET_EMBED } from '../model/sheetEmbed';
import { getFormat, isListItem, PARAGRAPH_FORMAT, type BlockFormat } from '../model/textBlock';

const STYLE_FORMATS: Record<BlockStyle, Partial<BlockFormat>> = {
  paragraph: {},
  heading1: { kind: 'heading', level: 1 },
  heading2: { kind: 'heading', level: 2 },
  heading3: { kind: 'heading', level: 3 },
  bulletList: { kind: 'list' },
  numberedList: { kind: 'list', ordered: true },
  checklist: { kind: 'checklist' },
};

export function getBlockStyle({ kind, level, ordered }: BlockFormat): BlockStyle {
  if (kind === 'heading') return `heading${level}`;
  if (kind === 'list') return ordered ? 'numberedList' : 'bulletList';
  return kind === 'checklist' ? 'checklist' : 'paragraph';
}

/** `format` in another style. An item that stays in a list keeps its depth. */
export function convertFormat(format: BlockFormat, style: BlockStyle): BlockFormat {
  if (getBlockStyle(format) === style) return format;
  const newFormat = { ...PARAGRAPH_FORMAT, ...STYLE_FORMATS[style] };
  return isListItem(newFormat) ? { ...newFormat, depth: format.depth } : newFormat;
}

type SelectedBlock = { position: number; format: BlockFormat };

/** Only the differing fields are recorded, so that undo leaves a collaborator's change of another. */
function createFormatChange(
  { position, format }: SelectedBlock,
  newFormat: Partial<BlockFormat>,
): MarkupChange[] {
  const attributes = pickChangedFields(format, newFormat);
  return isEmpty(attributes) ? [] : [{ position, attributes }];
}

export function setFormat(
  transaction: Transaction,
  position: number,
  newFormat: Partial<BlockFormat>,
): Transaction {
  const format = getFormat(transaction.doc.resolve(position + 1).parent);
  return changeMarkup(transaction, createFormatChange({ position, format }, newFormat));
}

function listSelectedBlocks({ doc, selection }: EditorState): SelectedBlock[] {
  const blocks: SelectedBlock[] = [];
  doc.nodesBetween(selection.from, selection.to, (node, position) => {
    if (node.isTextblock) blocks.push({ position, format: getFormat(node) });
    return false;
  });
  return blocks;
}

/** Applies `style` to the selected blocks, or makes them paragraphs if all of them have it. */
export function toggleStyle(style: BlockStyle): Command {
  return (state, dispatch) => {
    const blocks = listSelectedBlocks(state);
    const isActive = blocks.every(({ format }) => getBlockStyle(format) === style);
    const changes = blocks.flatMap((block) =>
      createFormatChange(block, convertFormat(block.format, isActive ? 'paragraph' : style)),
    );
    dispatch?.(changeMarkup(state.tr, changes).scrollIntoView());
    return true;
  };
}

/** Indents (1) or outdents (-1) the selected list items. */
export function changeDepth(step: 1 | -1): Command {
  return (state, dispatch) => {
    const items = listSelectedBlocks(state).filter(
      ({ format }) =>
        isListItem(format) && format.depth + step >= 0 && format.depth + step <= LIMITS.listDepth,
    );
    if (items.length === 0) return false;
    if (!dispatch) return true;
    const changes = items.flatMap((item) =>
      createFormatChange(item, { depth: item.format.depth + step }),
    );
    dispatch(changeMarkup(state.tr, changes));
    return true;
  };
}

/** Backspace at the start of a heading or an item: outdents it, then makes it a paragraph. */
export const liftBlock: Command = (state, dispatch) => {
  const { $from, empty } = state.selection;
  const format = getFormat($from.parent);
  if (!empty || $from.parentOffset > 0 || format.kind === 'paragraph') return false;
  const isNested = isListItem(format) && format.depth > 0;
  const newFormat = isNested ? { depth: format.depth - 1 } : PARAGRAPH_FORMAT;
  dispatch?.(setFormat(state.tr, $from.before(), newFormat));
  return true;
};

/** Enter: a list continues with an unchecked item, and ends at an empty one. */
export const splitBlock: Command = (state, dispatch) => {
  const { $from, $to } = state.selection;
  if (!$from.parent.isTextblock || !$to.parent.isTextblock) return false;
  if ($from.parent.childCount === 0 && liftBlock(state, dispatch)) return true;

  const transaction = state.tr.deleteSelection();
  const { parent, parentOffset, pos } = transaction.selection.$from;
  const format = getFormat(parent);
  const emptyFormat = isListItem(format) ? { ...format, checked: false } : PARAGRAPH_FORMAT;
  if (parentOffset === 0 && parent.childCount > 0) {
    // The text stays in its block, with its comments and its checked state.
    transaction.insert(pos - 1, parent.type.create(emptyFormat));
  } else {
    const isInsideHeading = format.kind === 'heading' && parentOffset < parent.content.size;
    transaction.split(pos, 1, [
      { type: parent.type, attrs: isInsideHeading ? format : emptyFormat },
    ]);
  }
  dispatch?.(transaction.scrollIntoView());
  return true;
};

export function toggleChecked(position: number): Command {
  return (state, dispatch) => {
    const node = state.doc.nodeAt(position);
    if (!node || getFormat(node).kind !== 'checklist') return false;
    dispatch?.(setFormat(state.tr, position, { checked: !getFormat(node).checked }));
    return true;
  };
}

/** Puts the caret in the text block at `position`, inserting a paragraph if none is there. */
function selectTextAt(transaction: Transaction, position: number): Transaction {
  if (!transaction.doc.nodeAt(position)?.isTextblock) {
    transaction.insert(position, createEmptyParagraph(transaction.doc.type.schema));
  }
  return transaction.setSelection(Selection.near(transaction.doc.resolve(position + 1)));
}

/** Inserts the embed before an empty block, and otherwise after the selected one. */
export function insertSheet(sheetId: string): Command {
  return (state, dispatch) => {
    const { $to } = state.selection;
    const isEmptyBlock = $to.parent.isTextblock && $to.parent.childCount === 0;
    const position = isEmptyBlock ? $to.before(1) : $to.after(1);
    const embed = state.schema.node(SHEET_EMBED, { sheetId });
    const transaction = state.tr.insert(position, embed);
    dispatch?.(selectTextAt(transaction, position + embed.nodeSize).scrollIntoView());
    return true;
  };
}

export function deleteBlock(blockId: string): Command {
  return (state, dispatch) => {
    const block = findBlock(state.doc, blockId);
    if (!block) return false;
    dispatch?.(state.tr.delete(block.position, block.position + block.node.nodeSize));
    return true;
  };
}

/** Puts the caret at the end of the document, in a new paragraph if that ends with an embed. */
export const selectDocumentEnd: Command = (state, dispatch) => {
  const { doc, tr } = state;
  dispatch?.(
    doc.lastChild?.isTextblock
      ? tr.setSelection(Selection.atEnd(doc))
      : selectTextAt(tr, doc.content.size),
  );
  return true;
};
