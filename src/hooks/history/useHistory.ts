import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { isLive, type ChangeLogEntry, type EntityKey } from '../../domain/entities';
import { hasPermission } from '../../domain/permissions';
import { createWorkbookModel } from '../../domain/spreadsheet';
import { findSheetId } from '../../utils/findSheetTarget';
import { useEntities, useSubmit, useThread, useThreadView } from '../sync';
import type { HistorySource } from './describeEntry';
import { listHistoryRows, type HistoryRow } from './historyRows';
import { exceedsBlockLimit, listRestoreOperations, listUndoOperations } from './restoreOperations';

export interface History {
  source: HistorySource;
  rows: HistoryRow[];
  /** Each returns undefined when the action is not available. */
  getOpenAction: (target: EntityKey) => (() => void) | undefined;
  getRestoreAction: (entry: ChangeLogEntry) => (() => void) | undefined;
}

export function useHistory(threadId: string): History {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { userId } = useSession().syncClient;
  const item = useThread(threadId);
  const view = useThreadView(threadId);
  const submit = useSubmit(threadId);
  const sheets = useEntities(threadId, 'sheets');
  // Labels and formulas need the sheets' structure only.
  const workbook = useMemo(
    () => createWorkbookModel({ sheets, cells: [], cellChunks: [] }),
    [sheets],
  );
  // A row can depend on an entity of any collection.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => view.subscribe(forceRender), [view]);

  function openTarget(target: EntityKey): void {
    const sheetId = item?.thread.type === 'document' ? findSheetId(view, target) : undefined;
    if (sheetId) navigation.navigate('EmbeddedSheet', { threadId, sheetId, target });
    else navigation.dispatch(StackActions.popTo('Thread', { threadId, target }));
  }

  function canOpen(target: EntityKey): boolean {
    if (target.collection === 'threads' || target.collection === 'memberships') return false;
    const sheetId = findSheetId(view, target);
    if (sheetId && !workbook.getLayout().getSheet(sheetId)) return false;
    if (target.collection === 'cells') return workbook.getCellLabel(target.id) !== null;
    const entity = view.getEntity(target.collection, target.id);
    return entity !== undefined && isLive(entity);
  }

  function restoreEntry(entry: ChangeLogEntry): void {
    const operations = listRestoreOperations(view, entry);
    const undoOperations = listUndoOperations(view, entry);
    if (exceedsBlockLimit(view, entry, operations) || submit(operations).status === 'refused') {
      showSnackbar({ message: t('restoreFailed') });
      return;
    }
    const onUndo = undoOperations.length > 0 ? () => void submit(undoOperations) : undefined;
    showSnackbar({ message: t('restored'), onUndo });
  }

  function canRestore(entry: ChangeLogEntry): boolean {
    return hasPermission(item?.membership, 'edit') && listRestoreOperations(view, entry).length > 0;
  }

  return {
    source: { view, workbook, userId },
    rows: listHistoryRows(view),
    getOpenAction: (target) => (canOpen(target) ? () => openTarget(target) : undefined),
    getRestoreAction: (entry) => (canRestore(entry) ? () => restoreEntry(entry) : undefined),
  };
}
