import fc from 'fast-check';

import { blockFieldsSchema, titleSchema } from '../../../src/domain/fields';
import { IMPORT_FORMATS } from '../../../src/domain/import/importFormat';
import {
  convertCells,
  createArchive,
  createDocx,
  createDocxParts,
  createEnex,
  createListParagraph,
  createNote,
  createNumbering,
  createParagraph,
  createXlsx,
  createXlsxParts,
  type Parts,
} from '../../../tests/support/import';
import { convertFile } from './convertFile';
import { ImportRefusal } from './refusal';
import { createContentRecords } from './threadRecords';

const PARAMETERS = { seed: 20270110, numRuns: 150 };

async function expectValidThreadsOrRefusal(fileName: string, content: string | Uint8Array) {
  const file = await convertFile(fileName, Buffer.from(content)).catch((error: unknown) => {
    expect(error).toBeInstanceOf(ImportRefusal);
  });
  for (const thread of file?.threads ?? []) {
    titleSchema.parse(thread.title);
    for (const { collection, entity } of createContentRecords(thread, 'alex')) {
      if (collection === 'blocks') blockFieldsSchema.loose().parse(entity);
    }
  }
}

function joinTokens(tokens: string) {
  const token = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...tokens.split('¦')) },
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  return fc.array(token, { maxLength: 60, size: 'max' }).map((parts) => parts.join(''));
}

const html = joinTokens(
  '<p>¦</p>¦<ul>¦</ul>¦<ol class="lst-kix_a-9">¦<li>¦<li aria-level="-4" aria-checked>¦</li>¦<h1>¦<pre>¦<br>¦<b>¦<table>¦</table>¦<caption>¦<tr>¦<td>¦<th rowspan="3" colspan="0">¦<a href="http://a b\n">¦<a href="mailto:a">¦<input type=checkbox>¦<en-todo/>¦<div style="--en-task-group:true">¦☐¦&#0;¦&#xD800;¦1,5¦ ¦\n¦<!--',
);
const markdown = joinTokens(
  '# ¦- ¦1. ¦[x] ¦  ¦\n¦\n\n¦*¦**¦`¦```¦|¦|---|¦> ¦[¦](¦)¦<¦---\n¦[^1]: ',
);
const csv = joinTokens(',¦;¦\t¦"¦\n¦\r¦sep=¦1¦0¦234¦.¦-¦/¦(¦)¦%¦$¦€¦E¦e+9¦ ¦=¦2024¦Jan¦:30');

/** Replaces attribute values and texts, and drops tags, so that most results still parse. */
function mutateParts(parts: Parts) {
  const replacement = fc.constantFrom('', '0', '-1', '1e999', 'A0', 'A:A', '(', 'e', '__proto__');
  const edit = fc.tuple(fc.constantFrom(...Object.keys(parts)), fc.nat(40), replacement);
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const mutatedParts = { ...parts };
    for (const [path, targetIndex, text] of edits) {
      let index = 0;
      mutatedParts[path] = mutatedParts[path]!.replace(
        /(?<==")[^"]*|(?<=>)[^<]+|<v>\d+<\/v>/g,
        (match) => (index++ === targetIndex ? text : match),
      );
    }
    return createArchive(mutatedParts);
  });
}

const docxParts = createDocxParts(
  `${createListParagraph('Item', 1, 2)}<w:tbl><w:tr><w:tc><w:tcPr><w:gridSpan w:val="2"/></w:tcPr>${createParagraph('1')}</w:tc><w:tc>${createParagraph('2')}</w:tc></w:tr></w:tbl>`,
  { numbering: createNumbering(['☐']) },
);
const xlsxParts = createXlsxParts(
  '<row r="1"><c r="A1" s="1" t="n"><v>1</v></c><c r="B1" t="str"><f t="array" ref="B1:B2">A1:A2</f><v>2</v></c><c r="C1" t="e"><v>#N/A</v></c></row><row r="2"><c r="A2"><f t="shared" si="0" ref="A2:B2">SUM(A1)</f><v>3</v></c></row>',
  '<workbookPr date1904="1"/>',
);

it.each<[string, fc.Arbitrary<string | Uint8Array>]>([
  ['html', html],
  ['md', markdown],
  ['csv', csv],
  ['txt', csv],
  ['enex', html.map((body) => createEnex(createNote(body, body)))],
  ['docx', mutateParts(docxParts)],
  ['xlsx', mutateParts(xlsxParts)],
])('converts or refuses any malformed .%s', async (format, content) => {
  await fc.assert(
    fc.asyncProperty(content, (value) => expectValidThreadsOrRefusal(`a.${format}`, value)),
    PARAMETERS,
  );
});

it('converts or refuses any bytes under any extension', async () => {
  const damagedArchive = fc
    .tuple(fc.constantFrom(createDocx(createParagraph('A')), createXlsx('')), fc.nat(), fc.nat(255))
    .map(([archive, index, byte]) => archive.with(index % archive.length, byte));
  const bytes = fc.oneof(fc.uint8Array({ maxLength: 200 }), damagedArchive);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...IMPORT_FORMATS), bytes, (format, value) =>
      expectValidThreadsOrRefusal(`a.${format}`, value),
    ),
    { ...PARAMETERS, numRuns: 400 },
  );
});

it('displays every CSV field as it was written', async () => {
  const token = fc.constantFrom(..."1¦0¦234¦2024¦.¦,¦-¦/¦(¦)¦%¦$¦ €¦E¦=¦'¦Jan¦ 9:30".split('¦'));
  const field = fc
    .array(token, { minLength: 1, maxLength: 6 })
    .map((tokens) => tokens.join('').trim());

  await fc.assert(
    fc.asyncProperty(fc.array(field, { minLength: 20, maxLength: 20 }), async (fields) => {
      const cells = await convertCells('a.csv', `\uFEFFsep=;\n${fields.join(';')}`);
      expect(Object.values(cells).map(({ displayText }) => displayText)).toEqual(fields);
    }),
    PARAMETERS,
  );
});
