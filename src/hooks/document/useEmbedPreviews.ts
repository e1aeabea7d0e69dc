import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { CellDisplay } from '../../domain/spreadsheet';
import { fitPreviewColumns, MAX_CELL_FONT_SCALE } from '../../domain/spreadsheet/valueFitting';
import type { EmbedPreview, PreviewCell } from '../../editor/protocol';
import { getCellPalette } from '../../styles/cellColors';
import { sizes, useAppTheme, type AppTheme } from '../../styles/theme';
import { useSheetPreviews } from '../spreadsheet/useSheetPreviews';

/** The page's side margins and the preview's border. */
const PREVIEW_INSET = 42;

function toPreviewCell(cell: CellDisplay, { colors, dark }: AppTheme): PreviewCell {
  const { text, alignment, isBold, isItalic, hasComment, hasNote, textColor, fillColor } = cell;
  const palette = getCellPalette(dark);
  const chosenColor = textColor ? palette[textColor].text : '';
  const color = cell.kind === 'error' ? colors.error : chosenColor;
  const fill = fillColor ? palette[fillColor].fill : '';
  return { text, alignment, isBold, isItalic, hasComment, hasNote, color, fill };
}

/** The values and captions of the document's spreadsheets, for a page `pageWidth` points wide. */
export function useEmbedPreviews(
  threadId: string,
  canEdit: boolean,
  pageWidth: number,
): EmbedPreview[] {
  const { t } = useTranslation('document');
  const theme = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CELL_FONT_SCALE);
  const previewWidth = Math.min(pageWidth, sizes.contentWidth) - PREVIEW_INSET;
  return Object.entries(useSheetPreviews(threadId)).map(([sheetId, preview]) => {
    const { name, rows, hiddenRowCount } = preview;
    const columnWidths = fitPreviewColumns(rows, previewWidth / fontScale);
    const hiddenColumnCount =
      preview.hiddenColumnCount + (rows[0]?.length ?? 0) - columnWidths.length;
    const captions = [
      hiddenRowCount > 0 && t('sheet.moreRows', { count: hiddenRowCount }),
      hiddenColumnCount > 0 && t('sheet.moreColumns', { count: hiddenColumnCount }),
    ].filter(Boolean);
    const isEmpty =
      hiddenRowCount + preview.hiddenColumnCount === 0 &&
      rows.flat().every((cell) => cell.text === '');
    return {
      sheetId,
      name,
      rows: rows.map((cells) =>
        cells.slice(0, columnWidths.length).map((cell) => toPreviewCell(cell, theme)),
      ),
      columnWidths,
      footer: isEmpty ? t(canEdit ? 'sheet.empty' : 'sheet.readOnlyEmpty') : captions.join(' · '),
      openLabel: t('sheet.open', { name }),
      menuLabel: t('sheet.menu', { name }),
    };
  });
}
