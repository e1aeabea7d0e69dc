import { getMarkAttributes, getMarkRange, getMarkType } from '@tiptap/core';
import { toggleMark } from '@tiptap/pm/commands';
import type { Mark } from '@tiptap/pm/model';
import type { Command, EditorState } from '@tiptap/pm/state';

import type { MarkName } from '../../protocol';
import { LINK } from '../model/link';
import { setTextMark } from '../model/textMarkStep';

/**
 * The marks that all of the selected text has, or that the next character gets. Tiptap's
 * `isMarkActive` counts a block that has a group mark as text without the format.
 */
export function listActiveMarks({ doc, selection, storedMarks }: EditorState): readonly Mark[] {
  if (selection.empty) return storedMarks ?? selection.$from.marks();
  let sharedMarks: readonly Mark[] | undefined;
  doc.nodesBetween(selection.from, selection.to, ({ isText, marks }) => {
    if (isText) sharedMarks = sharedMarks?.filter((mark) => mark.isInSet(marks)) ?? marks;
    return sharedMarks?.length !== 0;
  });
  return sharedMarks ?? [];
}

export function toggleTextMark(name: MarkName): Command {
  return (state, dispatch) => {
    const mark = state.schema.mark(name);
    const { from, to, empty } = state.selection;
    if (empty) return toggleMark(mark.type)(state, dispatch);
    const isActive = mark.isInSet(listActiveMarks(state));
    dispatch?.(setTextMark(state.tr, mark.type, { from, to, mark: isActive ? null : mark }));
    return true;
  };
}

/** Of the link at the caret, or of the first link in the selection. */
export function getSelectedHref(state: EditorState): string | null {
  return getMarkAttributes(state, LINK).href ?? null;
}

/**
 * Links the selected text, or the whole link that contains the selection; null removes the link.
 * At a caret outside a link, it inserts the address as linked text.
 */
export function setLink(href: string | null): Command {
  return (state, dispatch) => {
    const { schema, selection } = state;
    const markType = getMarkType(LINK, schema);
    const linkRange = getSelectedHref(state) !== null && getMarkRange(selection.$from, markType);
    const { from, to } = linkRange && selection.to <= linkRange.to ? linkRange : selection;
    if (from < to) {
      const mark = href === null ? null : markType.create({ href });
      dispatch?.(setTextMark(state.tr, markType, { from, to, mark }));
    } else if (href !== null) {
      const text = schema.text(href.replace(/^mailto:/i, ''), [markType.create({ href })]);
      dispatch?.(state.tr.replaceSelectionWith(text, false));
    }
    return true;
  };
}
