import { useCallback } from 'react';

import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Operation } from '../../domain/operations/operation';

type OfferUndo = (
  message: string,
  threadId: string,
  inverseOperations: readonly Operation[],
) => void;

/** Returns a function that shows `message` in a snackbar whose Undo submits `inverseOperations`. */
export function useOfferUndo(): OfferUndo {
  const { syncClient } = useSession();
  const showSnackbar = useSnackbar();
  return useCallback(
    (message, threadId, inverseOperations) =>
      showSnackbar({
        message,
        // Undo can come after the user has left the screen, when the thread is no longer loaded.
        onUndo: () =>
          syncClient.readThread(threadId, () => syncClient.submit(threadId, inverseOperations)),
      }),
    [showSnackbar, syncClient],
  );
}
