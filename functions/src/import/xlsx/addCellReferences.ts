import { LIMITS } from '../../../../src/domain/limits';
import { formatColumnLabel } from '../../../../src/domain/sheetAxis';
import { ImportRefusal } from '../refusal';
import { parseAttributes, parseCellLabel } from './sheetXml';

const EXCEL_COLUMN_COUNT = 16_384;
const CELL_WITHOUT_REFERENCE = /<(?:\w{1,9}:)?c(?=[\s/>])(?![^<>]*?\sr\s*=)/;
const ROW_OR_CELL_TAG = /(<(?:\w{1,9}:)?(row|c))(?=[\s/>])([^<>]*)/g;

/** A row or cell without an `r` attribute follows the previous one. The parser needs it on cells. */
export function addCellReferences(sheetXml: string): string {
  if (!CELL_WITHOUT_REFERENCE.test(sheetXml)) return sheetXml;
  let rowIndex = -1;
  let columnIndex = -1;
  return sheetXml.replace(ROW_OR_CELL_TAG, (tag, start: string, name: string, rest: string) => {
    const reference = parseAttributes(rest).get('r');
    if (name === 'row') {
      rowIndex = reference === undefined ? rowIndex + 1 : Number(reference) - 1;
      columnIndex = -1;
      return tag;
    }
    if (reference !== undefined) {
      ({ rowIndex, columnIndex } = parseCellLabel(reference) ?? { rowIndex, columnIndex });
      return tag;
    }
    columnIndex += 1;
    if (columnIndex >= EXCEL_COLUMN_COUNT) {
      throw new ImportRefusal({ cause: 'tooManyColumns', limit: LIMITS.columnCount });
    }
    const label = `${formatColumnLabel(columnIndex)}${rowIndex + 1}`;
    if (!parseCellLabel(label)) throw new ImportRefusal({ cause: 'corrupt' });
    return `${start} r="${label}"${rest}`;
  });
}
