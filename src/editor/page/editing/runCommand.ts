import type { Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import { Selection, type Command } from '@tiptap/pm/state';

import type { EditorCommand } from '../../protocol';
import { changeDepth, deleteBlock, insertSheet, toggleStyle } from './blockCommands';
import { setLink, toggleTextMark } from './markCommands';

/** Runs `command` as an undo step of its own. */
export function dispatchCommand({ state, view }: Editor, command: Command): void {
  command(state, (transaction) => view.dispatch(closeHistory(transaction)));
}

export function runCommand(editor: Editor, command: EditorCommand): void {
  if (!editor.isEditable) return;
  switch (command.name) {
    case 'focus':
      return editor.view.focus();
    case 'blur':
      return (document.activeElement as HTMLElement | null)?.blur();
    case 'undo':
    case 'redo':
      return void editor.commands[command.name]();
    case 'indent':
      return dispatchCommand(editor, changeDepth(1));
    case 'outdent':
      return dispatchCommand(editor, changeDepth(-1));
    case 'toggleMark':
      return dispatchCommand(editor, toggleTextMark(command.mark));
    case 'toggleStyle':
      return dispatchCommand(editor, toggleStyle(command.style));
    case 'setLink':
      return dispatchCommand(editor, setLink(command.href));
    case 'insertSheet':
      // Without the focus there is no caret to insert at.
      if (!editor.view.hasFocus())
        editor.view.dispatch(editor.state.tr.setSelection(Selection.atEnd(editor.state.doc)));
      return dispatchCommand(editor, insertSheet(command.sheetId));
    case 'deleteBlock':
      return dispatchCommand(editor, deleteBlock(command.blockId));
  }
}
