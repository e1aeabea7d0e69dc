import type { CellValue as ExcelCellValue, Style } from 'exceljs';
import type { CellFormat } from '../../../../src/domain/fields';
import { getOrCreate } from '../../../../src/domain/maps';
import {
  formatRangeLabel,
  createRange,
  isFormula,
  findReferencedSheets,
  replaceReferences,
  type SheetPosition,
  type WorkbookModel,
} from '../../../../src/domain/spreadsheet';
import { checkFormula, type FormulaProblem } from '../../../../src/formula';
import { toXmlText } from '../xmlText';
import { type ExcelFormula, toExcelFormula } from './excelFormula';
import { toExcelStyle, toExcelText, toExcelValue } from './excelValues';

export interface ExcelCell {
  value: ExcelCellValue;
  style: Partial<Style>;
  note: string;
}

// Excel refuses a whole file over one such formula, while it loads one with an unknown name.
const UNLOADABLE_PROBLEMS: (FormulaProblem['kind'] | undefined)[] = [
  'tooLong',
  'syntax',
  'argumentCount',
];

/** `excelNamesBySheetId` has the name in the file of each live sheet of `model`. */
export function createCellConverter(
  model: WorkbookModel,
  excelNamesBySheetId: ReadonlyMap<string, string>,
): (position: SheetPosition) => ExcelCell {
  const layout = model.getLayout();
  const sheetNames = layout.sheets.map((sheet) => sheet.name);
  // ExcelJS recognizes a repeated style by identity, and otherwise serializes it for each cell.
  const stylesByKey = new Map<string, Partial<Style>>();
  // The imported cells of a chunk share their format objects.
  const stylesByFormat = new Map<CellFormat, Partial<Style>>();

  function getStyle(format: CellFormat, isMultiline: boolean): Partial<Style> {
    const key = JSON.stringify([format, isMultiline]);
    return getOrCreate(stylesByKey, key, () => toExcelStyle(format, isMultiline));
  }

  function renameSheets(formula: string): string {
    return replaceReferences(formula, (reference) => {
      if (reference.sheet === null) return reference;
      const sheet = findReferencedSheets(layout, reference.sheet)
        .map(({ id }) => excelNamesBySheetId.get(id))
        .join(':');
      return sheet ? { ...reference, sheet } : null;
    });
  }

  function convertFormula(formula: string): ExcelFormula | null {
    if (UNLOADABLE_PROBLEMS.includes(checkFormula(formula, sheetNames)?.kind)) return null;
    return toExcelFormula(toXmlText(renameSheets(formula)));
  }

  function convertValue(position: SheetPosition): ExcelCellValue {
    const { sheetId } = position;
    const input = model.getInput(sheetId, position);
    const result = toExcelValue(model.getValue(sheetId, position));
    if (!isFormula(input)) return result;

    const formula = convertFormula(input);
    if (!formula) {
      const hasImportedValue = model.getContent(sheetId, position).importedValue !== undefined;
      return hasImportedValue ? result : toExcelText(input);
    }
    const spillArea = model.getSpillArea(sheetId, position);
    const ref = formatRangeLabel(spillArea ?? createRange(position));
    const arrayFields = spillArea || formula.needsArrayFlag ? { shareType: 'array', ref } : {};
    return { formula: formula.text, result, ...arrayFields };
  }

  return (position) => {
    const { raw, format, note } = model.getContent(position.sheetId, position);
    const style = raw.includes('\n')
      ? getStyle(format, true)
      : getOrCreate(stylesByFormat, format, () => getStyle(format, false));
    return { value: convertValue(position), style, note };
  };
}
