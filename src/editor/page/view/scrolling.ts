import type { Editor } from '@tiptap/core';

import { findBlock } from '../model/blockNodes';
import { setAnnotations } from './annotationPlugin';

const HIGHLIGHT_DURATION_MS = 2400;
// In the upper part of the page, where a comment sheet does not cover it.
const REVEAL_OFFSET_RATIO = 0.15;

/** Scrolls to the caret when the keyboard or the toolbar covers it. */
export function keepCaretVisible(editor: Editor, scroller: HTMLElement): void {
  let previousHeight = window.innerHeight;
  window.addEventListener('resize', () => {
    const visibleHeight = previousHeight;
    previousHeight = window.innerHeight;
    if (!editor.view.hasFocus() || scroller.clientHeight >= visibleHeight) return;
    // A caret that the user had scrolled away from stays out of view.
    const { top, bottom } = editor.view.coordsAtPos(editor.state.selection.head);
    if (bottom > 0 && top < visibleHeight) editor.commands.scrollIntoView();
  });
}

/** Returns the function that scrolls to a block and highlights it briefly. */
export function createBlockRevealer(
  editor: Editor,
  scroller: HTMLElement,
): (blockId: string) => void {
  const { view } = editor;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return (blockId) => {
    const block = findBlock(view.state.doc, blockId);
    if (!block) return;
    setAnnotations(view, { highlightedId: blockId });
    const { top } = (view.nodeDOM(block.position) as HTMLElement).getBoundingClientRect();
    scroller.scrollTop += top - scroller.clientHeight * REVEAL_OFFSET_RATIO;
    clearTimeout(timer);
    timer = setTimeout(() => setAnnotations(view, { highlightedId: null }), HIGHLIGHT_DURATION_MS);
  };
}
