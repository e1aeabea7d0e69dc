import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import type { Operation } from '../../domain/operations/operation';
import { getInitialOrder } from '../../domain/order';
import type { ThreadView } from '../../sync/types';
import { useSubmit } from '../sync';

function listNewSheetIds(operations: readonly Operation[], view: ThreadView): string[] {
  const sheetIds = operations.flatMap((operation) =>
    operation.type === 'saveBlock' ? (operation.fields.sheetId ?? []) : [],
  );
  return [...new Set(sheetIds)].filter((sheetId) => !view.getEntity('sheets', sheetId));
}

/** Submits the editor's operations, together with the sheet of each newly inserted embed. */
export function useSubmitEdits(view: ThreadView): (operations: Operation[]) => void {
  const { t } = useTranslation('document');
  const submit = useSubmit(view.threadId);
  const showSnackbar = useSnackbar();
  return (operations) => {
    const sheetOperations = listNewSheetIds(operations, view).map((id, offset): Operation => {
      const index = view.listEntities('sheets').length + offset;
      const name = t('sheet.defaultName', { number: index + 1 });
      return { type: 'saveSheet', id, fields: { name, order: getInitialOrder(index) } };
    });
    const result = submit([...sheetOperations, ...operations]);
    if (result.status === 'refused') showSnackbar({ message: t('editRefused') });
  };
}
