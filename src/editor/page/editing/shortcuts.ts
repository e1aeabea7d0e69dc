import { Extension, InputRule } from '@tiptap/core';
import { keymap } from '@tiptap/pm/keymap';
import type { Command } from '@tiptap/pm/state';

import type { BlockStyle } from '../../protocol';
import { getFormat, isListItem, type BlockFormat } from '../model/textBlock';
import {
  changeDepth,
  convertFormat,
  liftBlock,
  setFormat,
  splitBlock,
  toggleChecked,
  toggleStyle,
} from './blockCommands';

function createStyleRule(
  find: RegExp,
  style: BlockStyle,
  extraFormat?: Partial<BlockFormat>,
): InputRule {
  return new InputRule({
    find,
    handler: ({ state, range }) => {
      const $start = state.doc.resolve(range.from);
      const format = getFormat($start.parent);
      const newFormat = { ...convertFormat(format, style), ...extraFormat };
      // "1. " at the start of a heading is part of the heading.
      if ($start.parentOffset > 0 || (format.kind === 'heading' && isListItem(newFormat)))
        return null;
      setFormat(state.tr.delete(range.from, range.to), $start.before(), newFormat);
    },
  });
}

const toggleSelectedChecked: Command = (state, dispatch) =>
  toggleChecked(state.selection.$from.before(1))(state, dispatch);

/** Markdown prefixes, and the keys that act on blocks. Each mark's extension brings its own. */
export const Shortcuts = Extension.create({
  name: 'shortcuts',
  // Runs before Tiptap's own handling of Enter and Backspace.
  priority: 200,

  addInputRules: () => [
    createStyleRule(/^# $/, 'heading1'),
    createStyleRule(/^## $/, 'heading2'),
    createStyleRule(/^### $/, 'heading3'),
    createStyleRule(/^[-*+] $/, 'bulletList'),
    createStyleRule(/^1[.)] $/, 'numberedList'),
    createStyleRule(/^\[ ?\] $/, 'checklist'),
    createStyleRule(/^\[x\] $/i, 'checklist', { checked: true }),
  ],

  addProseMirrorPlugins() {
    return [
      keymap({
        Enter: splitBlock,
        Backspace: (state, dispatch) =>
          this.editor.can().undoInputRule()
            ? this.editor.commands.undoInputRule()
            : liftBlock(state, dispatch),
        Tab: changeDepth(1),
        'Shift-Tab': changeDepth(-1),
        'Mod-Enter': toggleSelectedChecked,
        'Mod-Alt-0': toggleStyle('paragraph'),
        'Mod-Alt-1': toggleStyle('heading1'),
        'Mod-Alt-2': toggleStyle('heading2'),
        'Mod-Alt-3': toggleStyle('heading3'),
        'Mod-Shift-7': toggleStyle('numberedList'),
        'Mod-Shift-8': toggleStyle('bulletList'),
        'Mod-Shift-9': toggleStyle('checklist'),
      }),
    ];
  },
});
