import { type Element, isTag } from 'domhandler';

import type { CellFormat } from '../../../../src/domain/fields';
import { joinRuns } from '../../../../src/domain/inlineContent';
import { LIMITS } from '../../../../src/domain/limits';
import type { CellDraft } from '../../../../src/domain/spreadsheet';
import { convertTextTable, type TextTable } from '../table/textTable';
import { readBlocks, type ReaderOptions } from './readBlocks';
import { layOutTable } from './tableLayout';
import { hasText, type TextBlock, trimRuns } from './textBlocks';

export type HtmlTable = TextTable & { caption: TextBlock[] };

function readTextBlocks(nodes: Element['children'], options: ReaderOptions): TextBlock[] {
  // A data table contains no other table.
  return readBlocks(nodes, options).filter((block) => 'runs' in block);
}

export function joinBlockTexts(blocks: readonly TextBlock[]): string {
  return blocks.map(({ runs }) => joinRuns(trimRuns(runs))).join('\n');
}

function getAlignment(cell: Element, { resolveStyle }: ReaderOptions): CellFormat['alignment'] {
  const paragraph = cell.children.find(isTag) ?? cell;
  const alignment = [paragraph, cell]
    .map((element) => resolveStyle(element).get('text-align') ?? element.attribs.align)
    .find(Boolean);
  return alignment === 'center' || alignment === 'right' ? alignment : undefined;
}

/** A cell has no inline formats: it takes those that all its text shares, and links as a note. */
function applyCellStyle(
  cell: CellDraft,
  element: Element,
  blocks: readonly TextBlock[],
  options: ReaderOptions,
): void {
  const runs = blocks.flatMap((block) => block.runs).filter(hasText);
  const alignment = getAlignment(element, options);
  if (runs.every((run) => run.bold)) cell.format = { ...cell.format, bold: true };
  if (runs.every((run) => run.italic)) cell.format = { ...cell.format, italic: true };
  if (alignment) cell.format = { ...cell.format, alignment };

  const links = new Set(runs.flatMap(({ href, text }) => (href && href !== text ? [href] : [])));
  const note = [...links].join('\n');
  if (note.length > LIMITS.cellNoteLength) options.context.addWarning('links', links.size);
  else if (note !== '') cell.note = note;
}

export function readTable(table: Element, options: ReaderOptions): HtmlTable {
  const layout = layOutTable(table);
  const cells = layout.cells.map((cell) => ({
    ...cell,
    blocks: readTextBlocks([cell.element], options),
  }));
  options.context.addWarning('mergedCells', cells.filter((cell) => cell.isMerged).length);

  const textRows: string[][] = [];
  for (const { rowIndex, columnIndex, blocks } of cells) {
    (textRows[rowIndex] ??= [])[columnIndex] = joinBlockTexts(blocks);
  }
  const denseRows = Array.from(textRows, (row = []) => Array.from(row, (text = '') => text));
  const textTable = convertTextTable(denseRows, '.', options.context);

  for (const { rowIndex, columnIndex, element, blocks } of cells) {
    const cell = textTable.rows[rowIndex]?.[columnIndex];
    if (cell) applyCellStyle(cell, element, blocks, options);
  }
  return { ...textTable, caption: readTextBlocks(layout.otherNodes, options) };
}
