import type { Editor } from '@tiptap/core';

import type { PageMessage } from '../../protocol';
import { selectDocumentEnd, toggleChecked } from '../editing/blockCommands';
import { dispatchCommand } from '../editing/runCommand';
import { getBlockId } from '../model/blockNodes';

function findTarget(event: Event, selector: string): HTMLElement | null {
  return event.target instanceof Element ? event.target.closest(selector) : null;
}

/** Handles taps on checkboxes, links, a commenter's blocks, and the `footer` under the text. */
export function handleTaps(
  editor: Editor,
  footer: HTMLElement,
  postMessage: (message: PageMessage) => void,
): void {
  const { view } = editor;

  /** While the user is typing, a tap on a link moves the caret. */
  function findLinkToOpen(event: MouseEvent): string | undefined {
    const isOpening = !editor.isEditable || !view.hasFocus() || event.metaKey || event.ctrlKey;
    return isOpening ? findTarget(event, '[data-href]')?.dataset.href : undefined;
  }

  function findBlockPosition(event: MouseEvent): number | null {
    const element = findTarget(event, 'p, h1, h2, h3, .item');
    return element && view.state.doc.resolve(view.posAtDOM(element, 0)).before(1);
  }

  function preventFocus(event: MouseEvent): void {
    if (!findTarget(event, '.checkbox') && !findLinkToOpen(event)) return;
    event.preventDefault();
    event.stopPropagation();
  }

  function handleClick(event: MouseEvent): void {
    const href = findLinkToOpen(event);
    if (href) return postMessage({ type: 'openLink', href });
    const position = findBlockPosition(event);
    if (position === null) return;
    if (editor.isEditable) {
      if (findTarget(event, '.checkbox')) dispatchCommand(editor, toggleChecked(position));
      return;
    }
    const block = view.state.doc.nodeAt(position);
    const isSelectingText = document.getSelection()?.isCollapsed === false;
    if (block && !isSelectingText)
      postMessage({ type: 'openComments', blockId: getBlockId(block) });
  }

  view.dom.addEventListener('mousedown', preventFocus, { capture: true });
  view.dom.addEventListener('click', handleClick);
  footer.addEventListener('mousedown', (event) => event.preventDefault());
  footer.addEventListener('click', () => {
    if (!editor.isEditable) return;
    dispatchCommand(editor, selectDocumentEnd);
    view.focus();
  });
}
