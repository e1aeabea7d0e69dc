import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useThread } from '../sync';
import type { ImportController } from './useImport';

export type ImportNavigation = {
  /** False until the Inbox has received the imported threads. */
  canOpenThreads: boolean;
  /** Replaces the Import screen with the first imported thread. */
  openFirstThread(): void;
  /** Set while the user is asked whether leaving should stop the import. */
  leaveRequest: { confirm(): void; dismiss(): void } | null;
};

export function useImportNavigation({ state, cancel }: ImportController): ImportNavigation {
  const navigation = useNavigation();
  const job = state.status === 'done' ? state.job : null;
  const threadId = job?.threadId ?? '';
  const canOpenThreads = useThread(threadId) !== undefined;
  const openFirstThread = useCallback(
    () => navigation.dispatch(StackActions.replace('Thread', { threadId })),
    [navigation, threadId],
  );

  const hasNothingToReport = job?.threads.length === 1 && job.warnings.length === 0;
  useEffect(() => {
    if (hasNothingToReport && canOpenThreads) openFirstThread();
  }, [hasNothingToReport, canOpenThreads, openFirstThread]);

  const isRunning = state.status === 'running' && !state.isCancelling;
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRunning, ({ data }) => setLeaveAction(data.action));
  if (leaveAction && !isRunning) setLeaveAction(null);

  const leaveRequest = leaveAction && {
    confirm() {
      void cancel();
      navigation.dispatch(leaveAction);
    },
    dismiss: () => setLeaveAction(null),
  };
  return { canOpenThreads, openFirstThread, leaveRequest };
}
