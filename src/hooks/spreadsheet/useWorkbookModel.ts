import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';

import { registerLocale } from '../../domain/spreadsheet/numberFormats';
import type { ThreadView } from '../../sync/types';
import { useThreadView } from '../sync';
import { createWorkbookStore, type WorkbookSnapshot, type WorkbookStore } from './workbookStore';

// A document's previews, its History and the sheet opened from it share one model.
const storesByView = new WeakMap<ThreadView, WorkbookStore>();

function getWorkbookStore(view: ThreadView): WorkbookStore {
  const store =
    storesByView.get(view) ?? createWorkbookStore(view, registerLocale(getLocales()[0]));
  storesByView.set(view, store);
  return store;
}

/** The thread's sheets in A1 terms. Renders again when a sheet, cell or cell comment changes. */
export function useWorkbookModel(threadId: string): WorkbookSnapshot {
  const store = getWorkbookStore(useThreadView(threadId));
  return useSyncExternalStore(store.subscribe, store.getState);
}
