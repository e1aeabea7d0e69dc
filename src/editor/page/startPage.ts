import type { Editor } from '@tiptap/core';

import type { HostMessage, PageSettings } from '../protocol';
import { listenToHost, postMessage } from './bridge';
import { createEditor } from './createEditor';
import { runCommand } from './editing/runCommand';
import { getSelectionState } from './editing/selectionState';
import { createBlockSync } from './sync/blockSync';
import { connectBlockSync } from './sync/connectBlockSync';
import { setAnnotations } from './view/annotationPlugin';
import { applyAppearance } from './view/applyAppearance';
import { createElement } from './view/elements';
import { handleTaps } from './view/handleTaps';
import { createBlockRevealer, keepCaretVisible } from './view/scrolling';
import { createSheetPreviews } from './view/sheetPreviews';
import { createTitleField } from './view/titleField';

type LoadMessage = Extract<HostMessage, { type: 'load' }>;

/** Reports the focus to the host, and the selection whenever the toolbar would change. */
function reportSelection(editor: Editor): void {
  let reportedJson = '';
  function postSelection(): void {
    const selection = getSelectionState(editor.state);
    const json = JSON.stringify(selection);
    if (json !== reportedJson) postMessage({ type: 'selection', selection });
    reportedJson = json;
  }
  editor.on('transaction', postSelection);
  editor.on('focus', () => postMessage({ type: 'focus', field: 'body' }));
  editor.on('blur', () => postMessage({ type: 'focus', field: null }));
}

/** Builds the page, and returns the handler of the messages that follow `load`. */
function loadDocument({ blocks, settings }: LoadMessage): (message: HostMessage) => void {
  const titleField = createTitleField(postMessage, () => editor.commands.focus('start'));
  const element = createElement('div');
  const footer = createElement('footer');
  const scroller = createElement('main', {}, [titleField.element, element, footer]);
  const sheetPreviews = createSheetPreviews(postMessage);
  const editor = createEditor({ element, scroller, blocks, sheetPreviews, settings });
  const applyPatch = connectBlockSync(editor, createBlockSync(blocks), (edit) =>
    postMessage({ type: 'edit', ...edit }),
  );
  const revealBlock = createBlockRevealer(editor, scroller);

  function applySettings(newSettings: PageSettings): void {
    applyAppearance(newSettings);
    titleField.applySettings(newSettings);
    if (editor.isEditable !== newSettings.isEditable)
      editor.setEditable(newSettings.isEditable, false);
  }

  applySettings(settings);
  reportSelection(editor);
  handleTaps(editor, footer, postMessage);
  keepCaretVisible(editor, scroller);
  document.body.append(scroller);

  return (message) => {
    switch (message.type) {
      case 'patch':
        return applyPatch(message);
      case 'settings':
        return applySettings(message.settings);
      case 'title':
        return titleField.setTitle(message.title);
      case 'selectTitle':
        return titleField.selectText();
      case 'previews':
        return sheetPreviews.setPreviews(message.previews);
      case 'markers':
        return setAnnotations(editor.view, { markers: message.markers });
      case 'reveal':
        return revealBlock(message.blockId);
      case 'command':
        return runCommand(editor, message.command);
    }
  };
}

export function startPage(): void {
  let handleMessage: ((message: HostMessage) => void) | undefined;
  listenToHost((message) => {
    if (message.type === 'load') handleMessage ??= loadDocument(message);
    else handleMessage?.(message);
  });
  // A browser navigates to a link or a file that is dropped outside the text.
  for (const eventName of ['dragover', 'drop']) {
    window.addEventListener(eventName, (event) => event.preventDefault());
  }
  postMessage({ type: 'ready' });
  // Decodes the font while the host reads the blocks, so that the text is laid out once.
  void document.fonts.load('1em Inter');
}
