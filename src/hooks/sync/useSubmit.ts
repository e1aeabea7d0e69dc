import { useCallback } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Operation } from '../../domain/operations/operation';
import type { SubmitResult } from '../../sync/types';

export function useSubmit(threadId: string): (operations: readonly Operation[]) => SubmitResult {
  const { syncClient } = useSession();
  return useCallback(
    (operations) => syncClient.submit(threadId, operations),
    [syncClient, threadId],
  );
}
