import { getOperationText } from '../domain/operations/operationText';
import type { Connection } from './connection';
import { createDerivedState, type DerivedState } from './emitter';
import type { InboxReplica } from './inbox/inboxReplica';
import type { OperationQueue } from './queue/operationQueue';
import { isReadPosition } from './queue/pendingOperation';
import type { Drafts } from './storage/drafts';
import type { StorageScheduler } from './storage/storageScheduler';
import type { RefusedEdit, SyncStatus } from './types';

type StatusSources = {
  userId: string;
  connection: Connection;
  queue: OperationQueue;
  drafts: Drafts;
  inbox: InboxReplica;
  scheduler: StorageScheduler;
};

/** Refused operations, and the drafts of threads that the user can no longer open. */
function listRefusedEdits({ queue, drafts, inbox }: StatusSources): RefusedEdit[] {
  const refusedOperations = queue
    .listRefused()
    .map(({ id, threadId, operation, refusalReason = 'invalid' }) => ({
      id,
      threadId,
      reason: refusalReason,
      text: getOperationText(operation),
    }));
  const orphanedDrafts = drafts
    .listDrafts()
    .filter(({ threadId }) => inbox.hasLostAccess(threadId))
    .map((draft) => ({ ...draft, reason: 'notMember' as const }));
  return [...refusedOperations, ...orphanedDrafts];
}

function hasPendingMute({ userId, queue }: StatusSources, threadId: string): boolean {
  return queue
    .listOperations(threadId, { collection: 'memberships', id: userId })
    .some((pending) => !isReadPosition(pending));
}

export function createSyncStatus(sources: StatusSources): DerivedState<SyncStatus> {
  const { connection, queue, drafts, inbox, scheduler } = sources;
  let refusedEdits: readonly RefusedEdit[] = [];

  const status = createDerivedState(() => {
    const currentEdits = listRefusedEdits(sources);
    const isSameList =
      currentEdits.length === refusedEdits.length &&
      currentEdits.every(({ id }, index) => id === refusedEdits[index]?.id);
    if (!isSameList) refusedEdits = currentEdits;
    const threadIds = queue.listThreadIds();
    return {
      isOnline: connection.isOnline(),
      isConnectionSlow: connection.isSlow(),
      pendingCount: threadIds.reduce((sum, id) => sum + queue.getEditCount(id), 0),
      pendingMuteCount: threadIds.filter((id) => hasPendingMute(sources, id)).length,
      draftCount: drafts.listDrafts().filter(({ threadId }) => !inbox.hasLostAccess(threadId))
        .length,
      isStorageFull: scheduler.hasBeenFull(),
      refusedEdits,
    };
  });
  connection.subscribe(status.invalidate);
  queue.subscribe(status.invalidate);
  drafts.subscribeToCount(status.invalidate);
  inbox.state.subscribe(status.invalidate);
  scheduler.subscribe(status.invalidate);
  return status;
}
