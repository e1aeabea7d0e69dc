import { useMemo } from 'react';

import { createSheetPreview, type SheetPreview } from '../../domain/spreadsheet';
import { useWorkbookModel } from './useWorkbookModel';

/** The live previews of all sheets of a thread, by sheet id. */
export function useSheetPreviews(threadId: string): Record<string, SheetPreview> {
  const workbook = useWorkbookModel(threadId);
  return useMemo(() => {
    const { sheets } = workbook.model.getLayout();
    return Object.fromEntries(
      sheets.map((sheet) => [sheet.id, createSheetPreview(workbook, sheet)]),
    );
  }, [workbook]);
}
