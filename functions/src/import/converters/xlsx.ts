import type { Converter } from '../conversion';
import { packOfficeParts, readOfficeParts } from '../officeArchive';
import { ImportRefusal, runParser } from '../refusal';
import { convertStyles } from '../xlsx/cellFormats';
import { checkSheetSizes } from '../xlsx/checkSheetSizes';
import { createCellConverter } from '../xlsx/convertCell';
import { convertSheet, WIDTH_UNITS_PER_DIGIT } from '../xlsx/convertSheet';
import { listSheetCells } from '../xlsx/plainCells';
import { reportLayout } from '../xlsx/reportLayout';
import { reportOmissions } from '../xlsx/reportOmissions';
import { listPlainCellsBySheet, readSheetParts } from '../xlsx/sheetParts';

// A filled cell takes up to four elements: itself, its value and a shared string's two.
const ARCHIVE_LIMITS = { xmlByteCount: 150 * 1024 * 1024, elementCount: 4_500_000 };

const PARSER_OPTIONS = {
  cellFormulas: true,
  // Skipping compares every cell with every merge.
  skipMerged: false,
  resolveMdw: () => WIDTH_UNITS_PER_DIGIT,
};

export const convertXlsx: Converter = async (bytes, context) => {
  const parts = await readOfficeParts(bytes, ARCHIVE_LIMITS);
  const sheetParts = readSheetParts(parts);
  checkSheetSizes(sheetParts);
  reportLayout(parts, sheetParts, context);
  const plainCellsBySheet = listPlainCellsBySheet(parts, sheetParts);
  for (const { path, remainingXml } of sheetParts) parts.set(path, Buffer.from(remainingXml));

  // The package's CommonJS build cannot load its own dependencies.
  const { convertBinary } = await import('@borgar/xlsx-convert');
  const workbook = await runParser(() =>
    convertBinary(packOfficeParts(parts), 'workbook.xlsx', PARSER_OPTIONS),
  );
  // A sheet that the workbook lists and does not contain leaves a hole in the array.
  const isComplete = workbook.sheets.length > 0 && Array.from(workbook.sheets).every(Boolean);
  if (!isComplete) throw new ImportRefusal({ cause: 'corrupt' });

  const cellsBySheet = workbook.sheets.map((sheet, index) =>
    listSheetCells(sheet, plainCellsBySheet[index] ?? []),
  );
  reportOmissions(workbook, cellsBySheet, context);
  const formats = await runParser(() => convertStyles(workbook));
  const convertCell = createCellConverter(workbook, formats, context);
  const sheets = workbook.sheets.map((sheet, index) =>
    convertSheet(sheet, cellsBySheet[index] ?? [], workbook.people ?? [], convertCell, context),
  );
  return [{ blocks: [], sheets }];
};
