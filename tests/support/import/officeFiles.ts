import { strToU8, zipSync } from 'fflate';

// Minimal Word and Excel files around hand-written XML, so that a test shows the markup it is about.

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const WORD_NAMESPACES = `xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIPS}"`;

export type Parts = Record<string, string>;

export function createArchive(parts: Parts) {
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

function createRelationships(targets: [type: string, target: string][]) {
  const items = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${items.join('')}</Relationships>`;
}

export function createParagraph(text: string, properties = '') {
  return `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t xml:space="preserve">${text}</w:t></w:r></w:p>`;
}

export function createListParagraph(text: string, numberingId: number, level = 0) {
  const numbering = `<w:ilvl w:val="${level}"/><w:numId w:val="${numberingId}"/>`;
  return createParagraph(text, `<w:numPr>${numbering}</w:numPr>`);
}

/** Numbering id N uses `markers[N - 1]` on all nine levels; "%1." is a number. */
export function createNumbering(markers: string[]) {
  const createLevel = (marker: string, level: number) =>
    `<w:lvl w:ilvl="${level}"><w:numFmt w:val="${marker.includes('%') ? 'decimal' : 'bullet'}"/><w:lvlText w:val="${marker}"/></w:lvl>`;
  return markers
    .map((marker, index) => {
      const levels = Array.from({ length: 9 }, (_, level) => createLevel(marker, level)).join('');
      return `<w:abstractNum w:abstractNumId="${index}">${levels}</w:abstractNum><w:num w:numId="${index + 1}"><w:abstractNumId w:val="${index}"/></w:num>`;
    })
    .join('');
}

/** `otherParts` holds the content of parts such as `numbering`, `footnotes` and `styles`. */
export function createDocxParts(body: string, otherParts: Parts = {}): Parts {
  const otherEntries = Object.entries(otherParts).map(([name, content]) => [
    `word/${name}.xml`,
    `<w:${name} ${WORD_NAMESPACES}>${content}</w:${name}>`,
  ]);
  return {
    '_rels/.rels': createRelationships([['officeDocument', 'word/document.xml']]),
    'word/_rels/document.xml.rels': createRelationships([['hyperlink', 'https://example.com/']]),
    'word/document.xml': `<w:document ${WORD_NAMESPACES}><w:body>${body}</w:body></w:document>`,
    ...Object.fromEntries(otherEntries),
  };
}

export function createDocx(body: string, otherParts?: Parts) {
  return createArchive(createDocxParts(body, otherParts));
}

/** One sheet. Style index 1 is a date, and 2 a time. */
export function createXlsxParts(rows: string, workbookProperties = ''): Parts {
  const formats = [0, 14, 20].map(
    (id) => `<xf numFmtId="${id}" fontId="0" applyNumberFormat="1"/>`,
  );
  return {
    '_rels/.rels': createRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': createRelationships([
      ['worksheet', 'worksheets/sheet1.xml'],
      ['styles', 'styles.xml'],
    ]),
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}">${workbookProperties}<sheets><sheet name="Data" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/styles.xml': `<styleSheet><fonts><font><sz val="11"/><name val="Calibri"/></font></fonts><cellXfs>${formats.join('')}</cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  };
}

export function createXlsx(rows: string, workbookProperties?: string) {
  return createArchive(createXlsxParts(rows, workbookProperties));
}
