import { parseA1Range, parseA1Ref, type RangeA1, type ReferenceA1 } from '@borgar/fx';
import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import { ReferenceUnion } from '../values/reference';
import { trimReference } from '../values/trimming';
import { resolveArea } from '../workbook/dependencies';
import {
  findSheet,
  getColumn,
  readCell,
  type Evaluator,
  type RelativeArea,
  type Sheet,
} from '../workbook/model';
import { reportProblem, type CompileContext, type Compiled, type Usage } from './context';

export function parseReference(text: string): ReferenceA1 | undefined {
  // parseA1Range is several times faster, since it does not look for a sheet name.
  const range = /^[$a-z]+[$\d]+$/i.test(text) ? parseA1Range(text) : undefined;
  if (range) return { range };
  const parsed = parseA1Ref(text, { allowNamed: false });
  return parsed && 'range' in parsed ? parsed : undefined;
}

/**
 * The parser has replaced the rows of a bounded range with their slots. Whole rows and columns stay
 * absolute, because the shape key keeps their text.
 */
function createRelativeArea(context: CompileContext, sheet: Sheet, range: RangeA1): RelativeArea {
  const isBounded = range.top !== null && range.left !== null;
  const isTopRelative = isBounded && !range.$top;
  const isLeftRelative = isBounded && !range.$left;
  const isBottomRelative = isBounded && !range.$bottom;
  const isRightRelative = isBounded && !range.$right;
  const top = range.top ?? 0;
  const bottom = range.bottom ?? LAST_ROW_INDEX;
  return {
    sheet,
    top,
    left: (range.left ?? 0) - (isLeftRelative ? context.columnIndex : 0),
    bottom,
    right: (range.right ?? LAST_COLUMN_INDEX) - (isRightRelative ? context.columnIndex : 0),
    topSlot: isBounded ? top : undefined,
    bottomSlot: isBounded ? bottom : undefined,
    isTopRelative,
    isLeftRelative,
    isBottomRelative,
    isRightRelative,
  };
}

/** Returns the sheet that a prefix names, or the run of sheets in First:Last. */
function findSheets({ sheet }: CompileContext, prefix: string[]): Sheet[] {
  const [name] = prefix;
  if (name === undefined) return [sheet];
  // A second element means that the first names another workbook.
  if (prefix.length > 1) return [];
  const named = findSheet(sheet.workbook, name);
  if (named) return [named];
  const [first, last] = name.split(':').map((part) => findSheet(sheet.workbook, part)?.index);
  if (first === undefined || last === undefined) return [];
  return sheet.workbook.sheets.slice(Math.min(first, last), Math.max(first, last) + 1);
}

function createCellReader(area: RelativeArea): Evaluator {
  const { sheet, topSlot, left, isTopRelative, isLeftRelative } = area;
  return (cell) => {
    const columnIndex = isLeftRelative ? cell.column.index + left : left;
    const offset = cell.rowOffsets[topSlot!]!;
    const rowIndex = isTopRelative ? cell.rowIndex + offset : offset;
    const column = sheet.columns[columnIndex] ?? getColumn(sheet, columnIndex);
    return column.values[rowIndex] ?? readCell(column, rowIndex);
  };
}

export function compileReference(context: CompileContext, text: string, usage: Usage): Compiled {
  const parsed = parseReference(text);
  if (!parsed) {
    return reportProblem(context, { kind: 'unknownName', name: text });
  }
  const { range, context: prefix = [] } = parsed;
  const areas = findSheets(context, prefix).map((sheet) =>
    createRelativeArea(context, sheet, range),
  );
  const [area] = areas;
  if (!area) return reportProblem(context, { kind: 'unknownSheet', name: prefix.join('!') });
  const canBeArray = text.includes(':', text.lastIndexOf('!') + 1);
  if (usage === 'address' && !range.trim) {
    return { evaluate: (cell) => resolveArea(area, cell), canBeArray };
  }

  const { precedents } = context.program;
  const index = precedents.length;
  precedents.push(...areas);
  if (areas.length > 1) {
    const evaluate: Evaluator = (cell) =>
      new ReferenceUnion(areas.map((sheetArea) => resolveArea(sheetArea, cell)));
    return { evaluate, canBeArray };
  }
  if (range.trim) {
    const edges = { isStartTrimmed: range.trim !== 'tail', isEndTrimmed: range.trim !== 'head' };
    return { evaluate: (cell) => trimReference(resolveArea(area, cell), edges, edges), canBeArray };
  }
  if (usage === 'value' && !canBeArray) return { evaluate: createCellReader(area), canBeArray };
  return { evaluate: (cell) => cell.ranges?.[index] ?? resolveArea(area, cell), canBeArray };
}
