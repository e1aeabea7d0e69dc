import { Extension, InputRule, isiOS, isMacOS } from '@tiptap/core';
import { keymap } from '@tiptap/pm/keymap';
import { Selection, TextSelection, type Command } from '@tiptap/pm/state';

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
import { toggleTextMark } from './markCommands';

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

/** The browser's own jump stops short of the block groups that it has not laid out. */
function moveToEdge(edge: 'atStart' | 'atEnd', isExtending: boolean): Command {
  return ({ doc, selection, tr }, dispatch) => {
    const target = Selection[edge](doc);
    const newSelection = isExtending
      ? TextSelection.between(selection.$anchor, target.$head)
      : target;
    dispatch?.(tr.setSelection(newSelection).scrollIntoView());
    return true;
  };
}

const [START_KEY, END_KEY] = isMacOS() || isiOS() ? ['ArrowUp', 'ArrowDown'] : ['Home', 'End'];

/** The Markdown prefixes of blocks, and the shortcuts of a hardware keyboard. */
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
        [`Mod-${START_KEY}`]: moveToEdge('atStart', false),
        [`Mod-${END_KEY}`]: moveToEdge('atEnd', false),
        [`Mod-Shift-${START_KEY}`]: moveToEdge('atStart', true),
        [`Mod-Shift-${END_KEY}`]: moveToEdge('atEnd', true),
        'Mod-b': toggleTextMark('bold'),
        'Mod-i': toggleTextMark('italic'),
        'Mod-u': toggleTextMark('underline'),
        'Mod-Shift-s': toggleTextMark('strike'),
        'Mod-e': toggleTextMark('code'),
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
