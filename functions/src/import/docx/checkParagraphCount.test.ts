import { createDocxParts, createParagraph } from '../../../../tests/support/import';
import { checkParagraphCount } from './checkParagraphCount';

const PARAGRAPH = createParagraph('A');

function checkFullDocument(additionalXml: string) {
  const parts = createDocxParts(PARAGRAPH.repeat(10_000) + additionalXml);
  checkParagraphCount(parts['word/document.xml']!);
}

it('refuses paragraph 10,001', () => {
  expect(() => checkFullDocument(PARAGRAPH)).toThrow('tooManyBlocks');
});

it.each([
  ['is blank', `<w:p/>${createParagraph('&#160; ')}`],
  ['is in a table', `<w:tbl><w:tr><w:tc>${PARAGRAPH}</w:tc></w:tr></w:tbl>`],
  ['is the title', createParagraph('A', '<w:pStyle w:val="ThreadTitle"/>')],
  ['has only moved text', '<w:p><w:moveFrom><w:r><w:t>A</w:t></w:r></w:moveFrom></w:p>'],
  ['has a deleted paragraph mark', createParagraph('A', '<w:rPr><w:del/></w:rPr>')],
])('does not count a paragraph that %s', (_, xml) => {
  expect(() => checkFullDocument(xml)).not.toThrow();
});
