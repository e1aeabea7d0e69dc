import { parseA1Range, parseStructRef, tokenize, tokenTypes, type Token } from '@borgar/fx';
import type { Table, Workbook } from '@jsfkit/types';

import { getDefaultLineId } from '../../../../src/domain/sheetAxis';
import { formatReference, listReferences } from '../../../../src/domain/spreadsheet/references';
import {
  containsPosition,
  type GridPosition,
  type GridRange,
} from '../../../../src/domain/spreadsheet/range';

// Sheaf has neither defined names nor tables, so an import replaces them with A1 references.

/** These functions declare variables, which may shadow a defined name. */
const BINDING_FUNCTIONS = ['LET', 'LAMBDA'];

export type FormulaLocation = GridPosition & { sheetName: string };
export type ReferenceResolver = (formula: string, location: FormulaLocation) => string;

type LocatedTable = Table & { range: GridRange };

function locateTable(table: Table): LocatedTable[] {
  const { top, left, bottom, right } = parseA1Range(table.ref) ?? {};
  if (top == null || left == null || bottom == null || right == null) return [];
  return [{ ...table, range: { top, left, bottom, right } }];
}

/** The first and last row index of a section such as "data"; null if the table lacks it. */
function getSectionRows(
  { range, headerRowCount = 1, totalsRowCount = 0 }: LocatedTable,
  section: string,
  rowIndex: number,
): number[] | null {
  switch (section) {
    case 'all':
      return [range.top, range.bottom];
    case 'headers':
      return headerRowCount > 0 ? [range.top] : null;
    case 'totals':
      return totalsRowCount > 0 ? [range.bottom] : null;
    case 'this row':
      return rowIndex >= range.top && rowIndex <= range.bottom ? [rowIndex] : null;
    default:
      return [range.top + headerRowCount, range.bottom - totalsRowCount];
  }
}

function getColumnIndexes({ range, columns }: LocatedTable, names: string[]): number[] | null {
  if (names.length === 0) return [range.left, range.right];
  const offsets = names.map((name) =>
    columns.findIndex((column) => column.name.toLowerCase() === name.toLowerCase()),
  );
  return offsets.includes(-1) ? null : offsets.map((offset) => range.left + offset);
}

function resolveTableReference(
  text: string,
  tables: readonly LocatedTable[],
  location: FormulaLocation,
): string | null {
  const parsed = parseStructRef(text);
  if (!parsed || parsed.context?.length) return null;
  const { table: tableName, columns = [], sections = [] } = parsed;
  const containsFormula = ({ sheet, range }: LocatedTable): boolean =>
    sheet === location.sheetName && containsPosition(range, location);
  const table = tables.find((candidate) =>
    tableName
      ? candidate.name.toLowerCase() === tableName.toLowerCase()
      : containsFormula(candidate),
  );
  if (!table) return null;

  const sectionRows = (sections.length > 0 ? sections : ['data']).map((section) =>
    getSectionRows(table, section, location.rowIndex),
  );
  const columnIndexes = getColumnIndexes(table, columns);
  if (!columnIndexes || !sectionRows.every((rows) => rows !== null)) return null;
  const rowIndexes = sectionRows.flat();

  // A sort moves relative rows along, and recognizes a total row by them.
  const isTotal =
    Boolean(table.totalsRowCount) &&
    containsFormula(table) &&
    location.rowIndex === table.range.bottom;
  const isRowAbsolute = !sections.includes('this row') && !isTotal;
  const boundSelectors =
    rowIndexes.length === 1 && columnIndexes.length === 1 ? [Math.min] : [Math.min, Math.max];
  return formatReference({
    sheet: table.sheet === location.sheetName ? null : table.sheet,
    rows: boundSelectors.map((selectBound) => ({
      id: getDefaultLineId('rows', selectBound(...rowIndexes)),
      isAbsolute: isRowAbsolute,
    })),
    columns: boundSelectors.map((selectBound) => ({
      id: getDefaultLineId('columns', selectBound(...columnIndexes)),
      isAbsolute: true,
    })),
  });
}

/** A relative reference in a defined name depends on the cell that uses it, and is not resolved. */
function isAbsoluteReference(text: string): boolean {
  const [match] = listReferences(text);
  if (!match || match.end - match.start !== text.length) return false;
  return [...match.reference.rows, ...match.reference.columns].every((line) => line.isAbsolute);
}

function getNameKey(name: string, scope = ''): string {
  return `${scope}!${name}`.toLowerCase();
}

/** Whatever the resolver cannot replace, such as a name for a formula, stays as it is. */
export function createReferenceResolver(workbook: Workbook): ReferenceResolver {
  const tables = (workbook.tables ?? []).flatMap(locateTable);
  const referencesByKey = new Map(
    (workbook.names ?? []).map(({ name, scope, value }) => [
      getNameKey(name, scope),
      isAbsoluteReference(value) ? value : name,
    ]),
  );

  function resolveToken({ type, value }: Token, location: FormulaLocation): string | null {
    if (type === tokenTypes.REF_STRUCT) return resolveTableReference(value, tables, location);
    if (type !== tokenTypes.REF_NAMED) return null;
    return (
      referencesByKey.get(getNameKey(value, location.sheetName)) ??
      referencesByKey.get(getNameKey(value)) ??
      // A table's bare name refers to its data.
      resolveTableReference(`${value}[]`, tables, location)
    );
  }

  return (formula, location) => {
    if (tables.length === 0 && referencesByKey.size === 0) return formula;
    const tokens = tokenize(formula);
    if (tokens.some(({ value }) => BINDING_FUNCTIONS.includes(value.toUpperCase()))) return formula;
    return tokens.map((token) => resolveToken(token, location) ?? token.value).join('');
  };
}
