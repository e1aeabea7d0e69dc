import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSnackbar } from '../../context/SnackbarContext';
import { createId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { hasPermission } from '../../domain/permissions';
import type { BlockEdit, EditorCommand, FocusedField, SelectionState } from '../../editor/protocol';
import type { ThreadTarget } from '../../navigation/routes';
import { playHaptic } from '../../utils/haptics';
import { useThread, useThreadView } from '../sync';
import { useOpenLink } from '../useOpenLink';
import { useAutomaticBlur } from './useAutomaticBlur';
import { useCommentMarkers } from './useCommentMarkers';
import { useEditorBridge, type EditorBridge } from './useEditorBridge';
import { useEmbedPreviews } from './useEmbedPreviews';
import { usePageSettings } from './usePageSettings';
import { useRevealTarget } from './useRevealTarget';
import { useSelectNewTitle } from './useSelectNewTitle';
import { useSubmitEdits } from './useSubmitEdits';

type DocumentOverlay =
  | { type: 'comments'; blockId: string }
  | { type: 'sheetMenu'; blockId: string; sheetId: string }
  | { type: 'renameSheet'; sheetId: string }
  | { type: 'linkMenu'; href: string }
  | { type: 'linkDialog'; href: string };

export type DocumentEditor = {
  hostRef: EditorBridge['hostRef'];
  canEdit: boolean;
  focusedField: FocusedField;
  selection: SelectionState | null;
  overlay: DocumentOverlay | null;
  setPageWidth(width: number): void;
  handleMessage(data: string): void;
  flushEdits(): void;
  runCommand(command: EditorCommand): void;
  /** Runs `command` with the keyboard up, for an action chosen in a sheet or a dialog. */
  resumeEditing(command: EditorCommand): void;
  insertSheet(): void;
  openSheet(sheetId: string): void;
  openComments(blockId: string): void;
  openOverlay(overlay: DocumentOverlay): void;
  closeOverlay(): void;
};

function isCheckToggle({ saves }: BlockEdit): boolean {
  return saves.length === 1 && Object.keys(saves[0]?.fields ?? {}).join() === 'checked';
}

export function useDocumentEditor(threadId: string, target?: ThreadTarget): DocumentEditor {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const openLink = useOpenLink();
  const item = useThread(threadId);
  const view = useThreadView(threadId);
  const canEdit = hasPermission(item?.membership, 'edit');
  const [focusedField, setFocusedField] = useState<FocusedField>(null);
  const [selection, setSelection] = useState<SelectionState | null>(null);
  const [overlay, setOverlay] = useState<DocumentOverlay | null>(null);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const pageState = {
    settings: usePageSettings(canEdit),
    title: item?.thread.title ?? '',
    previews: useEmbedPreviews(threadId, canEdit, pageWidth),
    markers: useCommentMarkers(threadId),
  };
  const bridge = useEditorBridge(view, pageState, useSubmitEdits(view));
  const { hostRef, postMessage } = bridge;

  function runCommand(command: EditorCommand): void {
    postMessage({ type: 'command', command });
  }

  function resumeEditing(command: EditorCommand): void {
    runCommand(command);
    hostRef.current?.requestFocus();
    runCommand({ name: 'focus' });
  }

  function openOverlay(newOverlay: DocumentOverlay): void {
    runCommand({ name: 'blur' });
    setOverlay(newOverlay);
  }

  function openComments(blockId: string): void {
    bridge.flushEdits();
    // The paragraph of an empty document is not stored, so a comment could not refer to it.
    if (!view.getEntity('blocks', blockId)) {
      if (canEdit) showSnackbar({ message: t('commentOnEmptyLine') });
      return;
    }
    openOverlay({ type: 'comments', blockId });
    postMessage({ type: 'reveal', blockId });
  }

  function openSheet(sheetId: string): void {
    bridge.flushEdits();
    navigation.navigate('EmbeddedSheet', { threadId, sheetId });
  }

  function handleMessage(data: string): void {
    const message = bridge.receiveMessage(data);
    switch (message?.type) {
      case 'ready':
        return setFocusedField(null);
      case 'focus':
        return setFocusedField(message.field);
      case 'selection':
        return setSelection(message.selection);
      case 'edit':
        return isCheckToggle(message) ? playHaptic('selection') : undefined;
      case 'limitExceeded': {
        const limit = LIMITS[message.limit].toLocaleString();
        return showSnackbar({ message: t(`limits.${message.limit}`, { limit }) });
      }
      case 'openLink':
        return openLink(message.href);
      case 'openComments':
        return openComments(message.blockId);
      case 'openSheet':
        return openSheet(message.sheetId);
      case 'openSheetMenu':
        return openOverlay({ ...message, type: 'sheetMenu' });
    }
  }

  useRevealTarget(bridge, view, target, openComments);
  useSelectNewTitle(bridge, view, canEdit);
  useAutomaticBlur(() => runCommand({ name: 'blur' }));

  // The system can kill the page's process in the background. The user returns to the same block.
  const revealLastBlock = useEffectEvent(() => {
    if (selection?.blockId) postMessage({ type: 'reveal', blockId: selection.blockId });
  });
  useEffect(() => {
    if (bridge.loadCount > 1) revealLastBlock();
  }, [bridge.loadCount]);

  return {
    hostRef,
    canEdit,
    focusedField: canEdit ? focusedField : null,
    selection,
    overlay,
    setPageWidth,
    handleMessage,
    flushEdits: bridge.flushEdits,
    runCommand,
    resumeEditing,
    insertSheet: () => runCommand({ name: 'insertSheet', sheetId: createId() }),
    openSheet,
    openComments,
    openOverlay,
    closeOverlay: () => setOverlay(null),
  };
}
