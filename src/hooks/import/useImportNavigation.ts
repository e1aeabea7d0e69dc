import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useThread } from '../sync';
import type { ImportController } from './useImport';

export type ImportNavigation = {
  /** False until the Inbox has received the imported threads. */
  canOpenThreads: boolean;
  isOpening: boolean;
  /** Replaces the Import screen with the first imported thread, once that can be opened. */
  openFirstThread(): void;
  /** Set while the user is asked whether leaving should stop the import. */
  leaveRequest: { confirm(): void; dismiss(): void } | null;
};

function useLeaveRequest({
  state,
  stopImport,
}: ImportController): ImportNavigation['leaveRequest'] {
  const navigation = useNavigation();
  const isRunning = state.status === 'running' && !state.isCancelling;
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRunning, ({ data }) => setLeaveAction(data.action));
  if (leaveAction && !isRunning) setLeaveAction(null);

  return (
    leaveAction && {
      confirm() {
        void stopImport();
        navigation.dispatch(leaveAction);
      },
      dismiss: () => setLeaveAction(null),
    }
  );
}

export function useImportNavigation(controller: ImportController): ImportNavigation {
  const navigation = useNavigation();
  // First, so that its guard is lifted before the effect below replaces the screen.
  const leaveRequest = useLeaveRequest(controller);
  const { state } = controller;
  const job = state.status === 'done' ? state.job : null;
  const threadId = job?.threadId ?? '';
  const canOpenThreads = useThread(threadId) !== undefined;

  const [requestedThreadId, setRequestedThreadId] = useState<string | null>(null);
  const hasNothingToReport = job?.threads.length === 1 && job.warnings.length === 0;
  const isOpening = hasNothingToReport || requestedThreadId === threadId;
  useEffect(() => {
    if (isOpening && canOpenThreads) {
      navigation.dispatch(StackActions.replace('Thread', { threadId }));
    }
  }, [isOpening, canOpenThreads, navigation, threadId]);
  const openFirstThread = (): void => setRequestedThreadId(threadId);

  return { canOpenThreads, isOpening, openFirstThread, leaveRequest };
}
