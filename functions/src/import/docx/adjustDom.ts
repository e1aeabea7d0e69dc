import { type Document, type Element, isTag, Text } from 'domhandler';
import { findAll, getElementsByTagName, prependChild, removeElement, textContent } from 'domutils';

const NOTE_ID = /^(?:foot|end)note-(?!ref-)/;
const NOTE_BACK_LINK = /^#(?:foot|end)note-ref-/;

/** Mammoth ends with a numbered list of notes, which would continue a list before it. */
function convertNotesToParagraphs(document: Document): void {
  const isNote = ({ name, attribs }: Element): boolean =>
    name === 'li' && NOTE_ID.test(attribs.id ?? '');
  findAll(isNote, document.children).forEach((note, index) => {
    note.name = 'div';
    findAll(({ attribs }) => NOTE_BACK_LINK.test(attribs.href ?? ''), note.children).forEach(
      removeElement,
    );
    const separator = textContent(note).startsWith(' ') ? '' : ' ';
    prependChild(note.children.find(isTag) ?? note, new Text(`[${index + 1}]${separator}`));
  });
}

/** A caption directly above a table names it. Any other is read as a paragraph. */
function attachCaptions(document: Document): void {
  for (const caption of getElementsByTagName('caption', document)) {
    const { next } = caption;
    if (next && isTag(next) && next.name === 'table') prependChild(next, caption);
  }
}

/** Rewrites the parts of mammoth's HTML that plain HTML would express differently. */
export function adjustDom(document: Document): void {
  convertNotesToParagraphs(document);
  attachCaptions(document);
}
