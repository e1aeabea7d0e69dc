import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { WorkbookModel } from '../../domain/spreadsheet';
import type { EditPlan } from '../../domain/spreadsheet/editing/cellEdits';
import {
  createEditorState,
  rebaseEditorState,
  type EditorCommand,
  type EditorState,
} from '../../domain/spreadsheet/editor/editorState';
import { planCommit } from '../../domain/spreadsheet/editor/editSession';
import { reduceEditor } from '../../domain/spreadsheet/editor/reduceEditor';
import { useThreadView } from '../sync';
import { useStableCallback } from './useStableCallback';

export type CellEditor = {
  state: EditorState;
  /** The state after the commands dispatched so far, which `state` shows only after a render. */
  getState(): EditorState;
  /** Returns false if the command needed a commit that was refused. */
  dispatch(command: EditorCommand): boolean;
};

/** The selection and the cell being typed. `preferredSheetId` is shown when no other is selected. */
export function useCellEditor(
  threadId: string,
  model: WorkbookModel,
  applyPlan: (plan: EditPlan) => boolean,
  preferredSheetId: string | undefined,
): CellEditor {
  const view = useThreadView(threadId);
  const layout = model.getLayout();
  const [store] = useState(() => createStore(() => createEditorState(layout, preferredSheetId)));
  const storedState = useStore(store);
  const state = useMemo(() => rebaseEditorState(storedState, layout), [storedState, layout]);

  const getState = useStableCallback(() => rebaseEditorState(store.getState(), model.getLayout()));

  const dispatch = useStableCallback((command: EditorCommand) => {
    const getContentVersion = (cellId: string): number =>
      view.getEntity('cells', cellId)?.contentVersion ?? 0;
    const transition = reduceEditor(getState(), command, { model, getContentVersion });
    if (transition.plan && !applyPlan(transition.plan)) return false;
    store.setState(transition.state, true);
    return true;
  });

  // Leaving saves the typed text. A layout effect ends before the thread is released.
  const saveSession = useStableCallback(() => {
    const { session } = getState();
    if (session && applyPlan(planCommit(session, model))) store.setState({ session: null });
  });
  useLayoutEffect(() => saveSession, [saveSession]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') saveSession();
    });
    return () => subscription.remove();
  }, [saveSession]);

  return { state, getState, dispatch };
}
