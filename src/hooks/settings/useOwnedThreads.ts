import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { findSuccessor } from '../../domain/api';
import type { Thread } from '../../domain/entities';
import { isActiveMember } from '../../domain/permissions';
import type { SyncClient } from '../../sync/types';
import { useInbox } from '../sync';

export interface OwnedThread {
  thread: Thread;
  outcome: 'transferred' | 'deleted' | 'deletedFromTrash';
  /** Undefined until the thread's members are on this device. */
  successorName?: string;
}

const isShared = (thread: Thread): boolean => thread.memberIds.length > 1;

function readSuccessorName(syncClient: SyncClient, threadId: string): Promise<string | undefined> {
  return syncClient.readThread(
    threadId,
    (view) => findSuccessor(view.listEntities('memberships').filter(isActiveMember))?.displayName,
  );
}

/** What deleting the account does to each thread that the user owns. */
export function useOwnedThreads(): OwnedThread[] {
  const { syncClient } = useSession();
  const { items, trash } = useInbox();
  const [successorNames, setSuccessorNames] = useState<Record<string, string | undefined>>({});

  useEffect(() => {
    let isCurrent = true;
    // One at a time, since each read loads its whole thread into memory.
    async function readSuccessorNames(): Promise<void> {
      for (const { thread, membership } of items) {
        if (membership.role !== 'owner' || !isShared(thread)) continue;
        const name = await readSuccessorName(syncClient, thread.id);
        if (!isCurrent) return;
        setSuccessorNames((names) => ({ ...names, [thread.id]: name }));
      }
    }
    void readSuccessorNames();
    return () => {
      isCurrent = false;
    };
  }, [items, syncClient]);

  const threads = items
    .filter(({ membership }) => membership.role === 'owner')
    .map(({ thread }) => thread);
  // The threads that will be deleted come first.
  return [
    ...threads
      .filter((thread) => !isShared(thread))
      .map((thread): OwnedThread => ({ thread, outcome: 'deleted' })),
    ...trash.map((thread): OwnedThread => ({ thread, outcome: 'deletedFromTrash' })),
    ...threads.filter(isShared).map((thread): OwnedThread => ({
      thread,
      outcome: 'transferred',
      successorName: successorNames[thread.id],
    })),
  ];
}
