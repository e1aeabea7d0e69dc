import { Fragment, Slice, type Node, type Schema } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

import { createId } from '../../../domain/ids';
import { isAllowedLink } from '../../../domain/inlineContent';
import { linkAddresses } from '../model/link';
import { SHEET_EMBED } from '../model/sheetEmbed';
import { getFormat } from '../model/textBlock';
import { setFormat } from './blockCommands';
import { ClipboardSerializer } from './clipboardSerializer';
import { setLink } from './markCommands';
import { normalizePastedHtml } from './normalizePastedHtml';

/** Links the addresses in `node`. A block also gets a new id and leaves its group. */
function preparePastedNode(node: Node): Node[] {
  if (node.isInline) return linkAddresses(node);
  const attributes = { ...node.attrs, id: createId() };
  return [node.type.create(attributes, node.children.flatMap(linkAddresses))];
}

/** Pasting an address over selected text links that text. */
function pasteLink({ state, dispatch }: EditorView, event: ClipboardEvent): boolean {
  const href = event.clipboardData?.getData('text/plain').trim() ?? '';
  const { empty, $from } = state.selection;
  if (empty || !$from.parent.isTextblock || !isAllowedLink(href)) return false;
  return setLink(href)(state, dispatch);
}

/** ProseMirror keeps the format of the block at the caret; an empty paragraph takes the pasted one. */
function pasteIntoEmptyParagraph({ state, dispatch }: EditorView, slice: Slice): boolean {
  const { $from, empty } = state.selection;
  const { firstChild } = slice.content;
  const isEmptyParagraph =
    $from.parent.childCount === 0 && getFormat($from.parent).kind === 'paragraph';
  if (!empty || !isEmptyParagraph || !firstChild?.isTextblock) return false;
  const transaction = state.tr.replaceSelection(slice);
  setFormat(transaction, $from.before(), getFormat(firstChild));
  dispatch(transaction.scrollIntoView());
  return true;
}

/** `hasSheet` distinguishes this document's spreadsheets from those copied out of another one. */
export function createClipboardPlugin(
  schema: Schema,
  hasSheet: (sheetId: string) => boolean,
): Plugin {
  function preparePastedSlice({ content, openStart, openEnd }: Slice): Slice {
    const nodes = content.content
      .filter((node) => node.type.name !== SHEET_EMBED || hasSheet(node.attrs.sheetId))
      .flatMap(preparePastedNode);
    return nodes.length > 0 ? new Slice(Fragment.from(nodes), openStart, openEnd) : Slice.empty;
  }

  return new Plugin({
    props: {
      clipboardSerializer: new ClipboardSerializer(schema),
      clipboardTextSerializer: ({ content }) =>
        content.textBetween(0, content.size, '\n', (leaf) => (leaf.isInline ? '\n' : '')),
      transformPastedHTML: normalizePastedHtml,
      transformPasted: preparePastedSlice,
      handlePaste: (view, event, slice) =>
        pasteLink(view, event) || pasteIntoEmptyParagraph(view, slice),
    },
  });
}
