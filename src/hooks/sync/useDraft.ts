import { useCallback, useReducer } from 'react';

import { useSession } from '../../context/SessionContext';

/** Like `useState` for text, but the text survives leaving the screen and restarting the app. */
export function useDraft(threadId: string, draftName: string): [string, (text: string) => void] {
  const { syncClient } = useSession();
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const setText = useCallback(
    (text: string) => {
      syncClient.setDraft(threadId, draftName, text);
      renderAgain();
    },
    [syncClient, threadId, draftName],
  );
  return [syncClient.getDraft(threadId, draftName), setText];
}
