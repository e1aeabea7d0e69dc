import { strFromU8, unzipSync } from 'fflate';
import {
  type BlockDraft,
  createThreadContent,
} from '../../../../tests/support/export/threadContent';
import { writeExportFile } from '../writeExportFile';

async function exportPart(blocks: BlockDraft[], partName = 'word/document.xml') {
  const sheets = [{ id: 'wide', name: 'Wide', rows: [Array(70).fill('Heading')] }];
  const content = createThreadContent('document', { blocks, sheets });
  const bytes = await writeExportFile(content, { format: 'docx', locale: 'en-US' });
  return strFromU8(unzipSync(bytes)[partName]!);
}

it('numbers the pages with fields', async () => {
  const footer = await exportPart([], 'word/footer1.xml');

  expect(footer).toMatch(/Spring launch plan.*>PAGE<.*>NUMPAGES</);
});

it('gives a second numbered list a count of its own', async () => {
  const item: BlockDraft = { kind: 'list', ordered: true, text: 'Item' };

  const xml = await exportPart([item, item, { text: 'Between' }, item]);

  const [first, second, third] = xml.match(/<w:numId w:val="\d+"/g)!;
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

it('marks only the right-to-left part of a paragraph as such', async () => {
  const xml = await exportPart([{ text: 'שלום עולם Sheaf' }]);

  expect(xml).toMatch(/<w:bidi\/>.*<w:rtl\/><\/w:rPr><w:t[^>]*>שלום עולם</);
  expect(xml.match(/<w:rtl\/>/g)).toHaveLength(1);
});

it('splits a wide sheet into tables that fit between the margins', async () => {
  const letterContentTwips = (612 - 2 * 60) * 20;

  const xml = await exportPart([{ kind: 'sheetEmbed', sheetId: 'wide' }]);

  const widths = [...xml.matchAll(/<w:tblW [^>]*w:w="(\d+)"/g)].map(([, width]) => Number(width));
  expect(widths.length).toBeGreaterThan(1);
  expect(Math.max(...widths)).toBeLessThan(letterContentTwips + 10);
  expect(xml.match(/>Heading</g)).toHaveLength(70);
});

it('keeps markup as text, and drops characters that XML forbids', async () => {
  const xml = await exportPart([{ text: '<w:br/> & \u0000\u000bend' }]);

  expect(xml).toContain('&lt;w:br/&gt; &amp; end');
});
