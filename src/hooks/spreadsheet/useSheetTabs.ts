import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { planInsertion } from '../../domain/order';
import type { SheetLayout, WorkbookLayout } from '../../domain/spreadsheet';
import type { EditPlan } from '../../domain/spreadsheet/editing/cellEdits';
import { createSheetOperation } from '../../domain/spreadsheet/editing/structure';

export type SheetTabActions = {
  addSheet(): void;
  moveSheet(sheet: SheetLayout, step: 1 | -1): void;
  deleteSheet(sheet: SheetLayout): void;
};

export function useSheetTabs(
  layout: WorkbookLayout,
  applyPlan: (plan: EditPlan) => boolean,
  showSheet: (sheetId: string) => void,
): SheetTabActions {
  const { t } = useTranslation('spreadsheet');
  const showSnackbar = useSnackbar();

  return {
    addSheet() {
      const operation = createSheetOperation(layout, (number) => t('tabs.newName', { number }));
      if (applyPlan({ operations: [operation] })) showSheet(operation.id);
    },
    moveSheet(sheet, step) {
      const index = layout.sheets.findIndex(({ id }) => id === sheet.id) + step;
      const others = layout.sheets.filter(({ id }) => id !== sheet.id).map(({ entity }) => entity);
      const { orders, respacedItems } = planInsertion(others, index);
      const items = [{ id: sheet.id, order: orders[0] }, ...respacedItems];
      applyPlan({
        operations: items.map(({ id, order }) => ({ type: 'saveSheet', id, fields: { order } })),
      });
    },
    deleteSheet({ id, name }) {
      if (!applyPlan({ operations: [{ type: 'deleteEntity', collection: 'sheets', id }] })) return;
      showSnackbar({
        message: t('deleted.sheet', { name }),
        onUndo: () =>
          applyPlan({ operations: [{ type: 'restoreEntity', collection: 'sheets', id }] }),
      });
    },
  };
}
