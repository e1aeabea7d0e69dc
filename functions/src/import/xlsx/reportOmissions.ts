import type { Workbook } from '@borgar/xlsx-convert';
import type { Cell, Graphic, Style } from '@jsfkit/types';

import type { WarningKind } from '../../../../src/domain/import/importWarning';
import type { ConversionContext } from '../conversion';

const WARNINGS_BY_GRAPHIC_TYPE: Record<Graphic['type'], WarningKind> = {
  bitmap: 'images',
  chart: 'charts',
  shape: 'shapes',
  connectionShape: 'shapes',
  group: 'shapes',
};

/** For the features that the parser skips and names in `unsupported`. */
const WARNINGS_BY_UNSUPPORTED_TAG = new Map<string, WarningKind>([
  ['chart', 'charts'],
  ['chart-chartex', 'charts'],
  ['sparkline', 'charts'],
  ['shape-diagram', 'shapes'],
  ['asset-oo', 'attachments'],
  ['data-validation', 'dataValidation'],
]);

/** A thin box around a cell looks like the grid lines that Sheaf draws anyway. */
function hasDistinctBorder(style: Style): boolean {
  const { borderTopStyle, borderRightStyle, borderBottomStyle, borderLeftStyle } = style;
  const sides = [borderTopStyle, borderRightStyle, borderBottomStyle, borderLeftStyle];
  const isThinBox = sides.every((side) => side === 'thin' || side === 'hair');
  return !isThinBox && sides.some((side) => side !== undefined && side !== 'none');
}

/** A workbook also defines styles that no cell uses. */
function countBorderedCells({ styles = [] }: Workbook, cells: readonly Cell[]): number {
  const hasBorderByStyleIndex = styles.map(hasDistinctBorder);
  if (!hasBorderByStyleIndex.includes(true)) return 0;
  return cells.filter((cell) => hasBorderByStyleIndex[cell.s ?? 0]).length;
}

export function reportOmissions(
  workbook: Workbook,
  cellsBySheet: readonly Cell[][],
  context: ConversionContext,
): void {
  for (const sheet of workbook.sheets) {
    context.addWarning('mergedCells', sheet.merges?.length ?? 0);
    context.addWarning('conditionalFormats', sheet.conditionalFormatting?.length ?? 0);
    if (sheet.hidden) context.addWarning('hiddenSheets');
    for (const { type } of (sheet.drawings ?? []).flatMap(({ content }) => content)) {
      context.addWarning(WARNINGS_BY_GRAPHIC_TYPE[type]);
    }
  }
  for (const cells of cellsBySheet)
    context.addWarning('borders', countBorderedCells(workbook, cells));
  context.addWarning('pivotTables', workbook.pivotTables?.length ?? 0);
  for (const tag of workbook.unsupported ?? []) {
    const kind = WARNINGS_BY_UNSUPPORTED_TAG.get(tag);
    if (kind) context.addWarning(kind);
  }
}
