import { type ChildNode, type Element, isTag, type ParentNode } from 'domhandler';
import { existsOne, findAll, findOne } from 'domutils';

import { LIMITS } from '../../../../src/domain/limits';
import { assertWithinLimit } from '../refusal';

export type TableCell = {
  element: Element;
  rowIndex: number;
  columnIndex: number;
  isMerged: boolean;
};

export type TableLayout = {
  cells: TableCell[];
  /** The caption, and whatever else a malformed table holds outside its cells. */
  otherNodes: ChildNode[];
};

function isCell({ name }: Element): boolean {
  return name === 'td' || name === 'th';
}

/** False for a table that arranges a page, as in an email: one cell, or tables inside. */
export function isDataTable(element: Element): boolean {
  if (element.name !== 'table' || element.attribs.role === 'presentation') return false;
  if (existsOne(({ name }) => name === 'table', element.children)) return false;
  const firstCell = findOne(isCell, element.children);
  const isCellOrCaption = (other: Element): boolean => isCell(other) || other.name === 'caption';
  return existsOne((other) => isCellOrCaption(other) && other !== firstCell, element.children);
}

function parseSpan(attribute: string | undefined): number {
  return Math.max(1, parseInt(attribute ?? '', 10) || 1);
}

/** The rows of `table`, and whatever encloses a row or a cell: <tbody>, but also a stray <form>. */
function findContainers(table: Element): Set<ParentNode> {
  const containers = new Set<ParentNode>([table]);
  for (const element of findAll((other) => isCell(other) || other.name === 'tr', table.children)) {
    let ancestor = isCell(element) ? element.parent : element;
    for (; ancestor && !containers.has(ancestor); ancestor = ancestor.parent) {
      containers.add(ancestor);
    }
  }
  return containers;
}

/** Positions each cell at the top left of the area that it spans. */
export function layOutTable(table: Element): TableLayout {
  const layout: TableLayout = { cells: [], otherNodes: [] };
  const containers = findContainers(table);
  const nextFreeRowIndexes: number[] = [];
  let rowIndex = -1;
  let columnIndex = 0;

  function addCell(element: Element): void {
    rowIndex = Math.max(0, rowIndex);
    while ((nextFreeRowIndexes[columnIndex] ?? 0) > rowIndex) columnIndex += 1;
    assertWithinLimit('tooManyRows', rowIndex + 1, LIMITS.rowCount);
    assertWithinLimit('tooManyColumns', columnIndex + 1, LIMITS.columnCount);
    const rowSpan = parseSpan(element.attribs.rowspan);
    const columnSpan = Math.min(parseSpan(element.attribs.colspan), LIMITS.columnCount);
    layout.cells.push({ element, rowIndex, columnIndex, isMerged: rowSpan * columnSpan > 1 });
    for (const end = columnIndex + columnSpan; columnIndex < end; columnIndex += 1) {
      nextFreeRowIndexes[columnIndex] = rowIndex + rowSpan;
    }
  }

  function visitNode(node: ChildNode): void {
    if (isTag(node) && isCell(node)) return addCell(node);
    if (!isTag(node) || !containers.has(node)) return void layout.otherNodes.push(node);
    if (node.name === 'tr') {
      rowIndex += 1;
      columnIndex = 0;
    }
    node.children.forEach(visitNode);
  }

  table.children.forEach(visitNode);
  return layout;
}
