import { isLive, type EntityKey } from '../../domain/entities';
import { createWorkbookModel, type DisplaySource } from '../../domain/spreadsheet';
import { createEmitter } from '../../sync/emitter';
import type { Observable, ThreadView } from '../../sync/types';

/** A new object after every change. `model` itself is mutable and keeps its identity. */
export type WorkbookSnapshot = DisplaySource & { revision: number };

export type WorkbookStore = Observable<WorkbookSnapshot>;

function listCommentedCellIds(view: ThreadView): Set<string> {
  const comments = view.listEntities('cellComments');
  const openComments = comments.filter((comment) => isLive(comment) && !comment.resolved);
  return new Set(openComments.map((comment) => comment.targetId));
}

function readSnapshot(view: ThreadView, locale: string, revision: number): WorkbookSnapshot {
  const entities = {
    sheets: view.listEntities('sheets'),
    cells: view.listEntities('cells'),
    cellChunks: view.listEntities('cellChunks'),
  };
  const model = createWorkbookModel(entities, locale);
  model.setComments(view.listEntities('cellComments'));
  return { model, commentedCellIds: listCommentedCellIds(view), revision };
}

/** A workbook model that follows `view`, and lives as long as it does. */
export function createWorkbookStore(view: ThreadView, locale: string): WorkbookStore {
  const emitter = createEmitter();
  let snapshot = readSnapshot(view, locale, 0);
  let loadState = view.getLoadState();

  function applyChanges(changedKeys: readonly EntityKey[]): WorkbookSnapshot {
    const { model, revision } = snapshot;
    if (loadState !== view.getLoadState()) {
      loadState = view.getLoadState();
      return readSnapshot(view, locale, revision + 1);
    }
    const collections = new Set(changedKeys.map(({ collection }) => collection));
    if (collections.has('sheets')) model.setSheets(view.listEntities('sheets'));
    if (collections.has('cellChunks')) model.setChunks(view.listEntities('cellChunks'));
    for (const { collection, id } of changedKeys) {
      if (collection === 'cells') model.setCell(id, view.getEntity('cells', id));
    }
    if (collections.has('cellComments')) {
      model.setComments(view.listEntities('cellComments'));
      return { model, commentedCellIds: listCommentedCellIds(view), revision: revision + 1 };
    }
    const hasChanged = (['sheets', 'cellChunks', 'cells'] as const).some((name) =>
      collections.has(name),
    );
    return hasChanged ? { ...snapshot, revision: revision + 1 } : snapshot;
  }

  view.subscribe((changedKeys) => {
    const previousSnapshot = snapshot;
    snapshot = applyChanges(changedKeys);
    if (snapshot !== previousSnapshot) emitter.emit();
  });

  return { getState: () => snapshot, subscribe: emitter.subscribe };
}
