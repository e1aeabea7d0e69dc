import { redoDepth, undoDepth } from '@tiptap/pm/history';
import type { EditorState } from '@tiptap/pm/state';

import { MARK_NAMES, type SelectionState } from '../../protocol';
import { getBlockId } from '../model/blockNodes';
import { getFormat } from '../model/textBlock';
import { changeDepth, getBlockStyle } from './blockCommands';
import { getSelectedHref, listActiveMarks } from './markCommands';

/** What the toolbar shows. */
export function getSelectionState(state: EditorState): SelectionState {
  const block = state.doc.maybeChild(state.selection.$from.index(0));
  const activeMarkNames = listActiveMarks(state).map(({ type }) => type.name);
  return {
    blockId: block && getBlockId(block),
    style: block?.isTextblock ? getBlockStyle(getFormat(block)) : null,
    marks: MARK_NAMES.filter((name) => activeMarkNames.includes(name)),
    href: getSelectedHref(state),
    canIndent: changeDepth(1)(state),
    canOutdent: changeDepth(-1)(state),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
  };
}
