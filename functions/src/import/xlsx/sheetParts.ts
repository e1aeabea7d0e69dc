import { getElementsByTagName } from 'domutils';
import { parseMarkup } from '../html/parseMarkup';
import type { OfficeParts } from '../officeArchive';
import { ImportRefusal } from '../refusal';
import { addCellReferences } from './addCellReferences';
import { extractPlainCells, type PlainCell } from './plainCells';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/i;

export type SheetPart = {
  path: string;
  xml: string;
  plainCells: PlainCell[];
  /** `xml` without the plain cells, for the parser. */
  remainingXml: string;
};

/** Decodes and scans each sheet once, since its XML can take 150 MB. */
export function readSheetParts(parts: OfficeParts): SheetPart[] {
  return [...parts]
    .filter(([path]) => WORKSHEET_PATH.test(path))
    .map(([path, part]) => {
      const xml = addCellReferences(part.toString());
      return { path, xml, ...extractPlainCells(xml) };
    });
}

/** The path of each sheet's part, in tab order. */
function listSheetPaths(parts: OfficeParts): string[] {
  const listAttributes = (path: string, tagName: string): Record<string, string>[] => {
    const document = parseMarkup(parts.get(path)?.toString() ?? '', { xmlMode: true });
    return getElementsByTagName(tagName, document).map(({ attribs }) => attribs);
  };
  const relationships = listAttributes('xl/_rels/workbook.xml.rels', 'Relationship');
  const targetsById = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return listAttributes('xl/workbook.xml', 'sheet')
    .map((sheet) => targetsById.get(sheet['r:id']) ?? '')
    .map((target) => (target.startsWith('/') ? target.slice(1) : `xl/${target}`));
}

/** In tab order. Refuses two sheets with one part, whose cells the limits count only once. */
export function listPlainCellsBySheet(
  parts: OfficeParts,
  sheetParts: readonly SheetPart[],
): PlainCell[][] {
  const paths = listSheetPaths(parts);
  if (sheetParts.some(({ path }) => paths.indexOf(path) !== paths.lastIndexOf(path))) {
    throw new ImportRefusal({ cause: 'corrupt' });
  }
  const cellsByPath = new Map(sheetParts.map(({ path, plainCells }) => [path, plainCells]));
  return paths.map((path) => cellsByPath.get(path) ?? []);
}
