import { redo, undo } from '@tiptap/pm/history';
import fc from 'fast-check';

import { createEditorBlocks } from '../../../../tests/support/editor/blocks';
import { openLongPage, openPage, type PageModel } from '../../../../tests/support/editor/pageModel';
import { parseRuns, serializeRuns } from '../../../domain/inlineContent';
import { LINK } from '../model/link';
import { setLink, toggleTextMark } from './markCommands';
import { getSelectionState } from './selectionState';

const OLD_HREF = 'https://example.com/old';
const NEW_HREF = 'https://example.com/new';
const BOLD_TEXT = { content: serializeRuns([{ text: 'Text', bold: true }]) };

function listRuns(page: PageModel) {
  return page.listBlocks().map(({ content }) => parseRuns(content));
}

describe('text formats', () => {
  it('shows the format of a selection in a block group', () => {
    const page = openLongPage(161, BOLD_TEXT);
    page.selectAll();

    expect(getSelectionState(page.getState()).marks).toEqual(['bold']);
  });

  it('removes the format of a selection in a block group', () => {
    const page = openLongPage(161, BOLD_TEXT);
    page.selectAll();
    page.runCommand(toggleTextMark('bold'));

    expect(listRuns(page)).toEqual(Array(161).fill([{ text: 'Text' }]));
  });

  it('adds a format that only a part of the selection has', () => {
    const page = openPage(BOLD_TEXT, 'Text');
    page.selectAll();
    page.runCommand(toggleTextMark('bold'));

    expect(listRuns(page)).toEqual(Array(2).fill([{ text: 'Text', bold: true }]));
  });

  it("undoes a format after a collaborator's edit has moved its text", () => {
    const page = openPage('One', 'Two');
    page.selectText(6, 9);
    page.runCommand(toggleTextMark('bold'));
    page.receivePatch({ blocks: createEditorBlocks([BOLD_TEXT]) });
    page.runCommand(undo);

    expect(listRuns(page)).toEqual([[{ text: 'Text', bold: true }], [{ text: 'Two' }]]);
  });
});

describe('links', () => {
  const linkedText = { content: serializeRuns([{ text: 'Plan', href: OLD_HREF }]) };

  it('changes the whole link at the caret', () => {
    const page = openPage(linkedText);
    page.setCaret(0, 2);
    page.runCommand(setLink(NEW_HREF));

    expect(listRuns(page)).toEqual([[{ text: 'Plan', href: NEW_HREF }]]);
  });

  it('removes the whole link at the caret', () => {
    const page = openPage(linkedText);
    page.setCaret(0, 2);
    page.runCommand(setLink(null));

    expect(listRuns(page)).toEqual([[{ text: 'Plan' }]]);
  });

  it('inserts the address at a caret that follows a link', () => {
    const page = openPage(linkedText);
    page.setCaret(0, 4);
    page.runCommand(setLink(NEW_HREF));

    expect(page.listTexts()).toEqual([`Plan${NEW_HREF}`]);
  });

  it("links any range as ProseMirror's addMark does, and undo and redo are exact", () => {
    const runArbitrary = fc.record(
      {
        text: fc.constantFrom('a', 'bc\nd', 'efg'),
        bold: fc.constant(true as const),
        href: fc.constant(OLD_HREF),
      },
      { requiredKeys: ['text'] },
    );
    const draftArbitrary = fc.record({ content: fc.array(runArbitrary).map(serializeRuns) });
    fc.assert(
      fc.property(fc.array(draftArbitrary, { minLength: 1 }), fc.nat(), (drafts, offset) => {
        // The range starts in unlinked text, so it is not extended to a link.
        const page = openPage('Start', ...drafts);
        const { doc, schema, tr } = page.getState();
        const to = 3 + (offset % (doc.content.size - 3));
        fc.pre(doc.resolve(to).parent.isTextblock);
        const expectedDoc = tr.addMark(2, to, schema.mark(LINK, { href: NEW_HREF })).doc;

        page.selectText(2, to);
        page.runCommand(setLink(NEW_HREF));
        expect(page.getState().doc.toJSON()).toEqual(expectedDoc.toJSON());
        page.runCommand(undo);
        expect(page.getState().doc.toJSON()).toEqual(doc.toJSON());
        page.runCommand(redo);
        expect(page.getState().doc.toJSON()).toEqual(expectedDoc.toJSON());
      }),
      { seed: 9, numRuns: 200 },
    );
  });
});
