import { useTranslation } from 'react-i18next';

import type { CellDisplay } from '../../domain/spreadsheet';
import type { EmbedPreview, PreviewCell } from '../../editor/protocol';
import { getCellPalette } from '../../styles/cellColors';
import { useAppTheme, type AppTheme } from '../../styles/theme';
import { useSheetPreviews } from '../spreadsheet/useSheetPreviews';

function toPreviewCell(cell: CellDisplay, { colors, dark }: AppTheme): PreviewCell {
  const { text, alignment, isBold, isItalic, hasComment, textColor, fillColor } = cell;
  const palette = getCellPalette(dark);
  const chosenColor = textColor ? palette[textColor].text : '';
  const color = cell.kind === 'error' ? colors.error : chosenColor;
  const fill = fillColor ? palette[fillColor].fill : '';
  return { text, alignment, isBold, isItalic, hasComment, color, fill };
}

/** The values and captions of the document's spreadsheets, as the editor page draws them. */
export function useEmbedPreviews(threadId: string, canEdit: boolean): EmbedPreview[] {
  const { t } = useTranslation('document');
  const theme = useAppTheme();
  return Object.entries(useSheetPreviews(threadId)).map(([sheetId, preview]) => {
    const { name, rows, hiddenRowCount, hiddenColumnCount } = preview;
    const captions = [
      hiddenRowCount > 0 && t('sheet.moreRows', { count: hiddenRowCount }),
      hiddenColumnCount > 0 && t('sheet.moreColumns', { count: hiddenColumnCount }),
    ].filter(Boolean);
    const isEmpty = captions.length === 0 && rows.flat().every((cell) => cell.text === '');
    return {
      sheetId,
      name,
      rows: rows.map((cells) => cells.map((cell) => toPreviewCell(cell, theme))),
      footer: isEmpty ? t(canEdit ? 'sheet.empty' : 'sheet.readOnlyEmpty') : captions.join(' · '),
      openLabel: t('sheet.open', { name }),
      menuLabel: t('sheet.menu', { name }),
    };
  });
}
