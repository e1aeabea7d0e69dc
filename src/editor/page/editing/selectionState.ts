import { getMarkAttributes, isMarkActive } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import type { EditorState } from '@tiptap/pm/state';

import { MARK_NAMES, type SelectionState } from '../../protocol';
import { getBlockId } from '../model/blockNodes';
import { LINK } from '../model/link';
import { getFormat } from '../model/textBlock';
import { changeDepth, getBlockStyle } from './blockCommands';

/** What the toolbar shows. */
export function getSelectionState(state: EditorState): SelectionState {
  const block = state.doc.maybeChild(state.selection.$from.index(0));
  return {
    blockId: block && getBlockId(block),
    style: block?.isTextblock ? getBlockStyle(getFormat(block)) : null,
    marks: MARK_NAMES.filter((name) => isMarkActive(state, name)),
    href: getMarkAttributes(state, LINK).href ?? null,
    canIndent: changeDepth(1)(state),
    canOutdent: changeDepth(-1)(state),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}
