import { isMarkActive } from '@tiptap/core';
import { toggleMark } from '@tiptap/pm/commands';
import type { Command } from '@tiptap/pm/state';
import { AddMarkStep, RemoveMarkStep } from '@tiptap/pm/transform';

import type { MarkName } from '../../protocol';

/** Formats the selection in one step. The stock commands take one a block, which is quadratic. */
export function toggleTextMark(name: MarkName): Command {
  return (state, dispatch) => {
    const mark = state.schema.mark(name);
    const { from, to, empty } = state.selection;
    if (empty) return toggleMark(mark.type)(state, dispatch);
    const MarkStep = isMarkActive(state, name) ? RemoveMarkStep : AddMarkStep;
    dispatch?.(state.tr.step(new MarkStep(from, to, mark)));
    return true;
  };
}
