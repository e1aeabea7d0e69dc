import type { MemberProfile } from '../domain/createEntities';
import { createId } from '../domain/ids';
import { listNewThreadOperations } from '../domain/newThread';
import { getOperationText } from '../domain/operations/operationText';
import { createConnection } from './connection';
import { openInboxReplica } from './inbox/inboxReplica';
import type { KeyValueStorage, Runtime, SyncTransport } from './ports';
import { createBatchSender } from './queue/batchSender';
import { openOperationQueue } from './queue/operationQueue';
import { prepareOperations } from './queue/prepareOperations';
import { storeResponse } from './queue/storeResponse';
import { createBackgroundFetcher } from './reading/backgroundFetcher';
import { createInboxListener } from './reading/inboxListener';
import { createLiveThreads } from './reading/liveThreads';
import { fetchOlderPage } from './reading/threadFetch';
import { openReplicaStorage } from './replica/replicaStorage';
import { createThreadCache } from './replica/threadCache';
import { SYSTEM_RUNTIME } from './runtime';
import { openAccountStorage } from './storage/accountStorage';
import { loadDeviceId } from './storage/device';
import { openDrafts } from './storage/drafts';
import { createStorageScheduler } from './storage/storageScheduler';
import { createSyncStatus } from './syncStatus';
import type { SyncClient } from './types';

export type SyncClientOptions = {
  profile: MemberProfile;
  storage: KeyValueStorage;
  transport: SyncTransport;
  runtime?: Runtime;
};

/** Reads the queue and the Inbox from storage. It makes no request until `setConnected(true)`. */
export async function openSyncClient(options: SyncClientOptions): Promise<SyncClient> {
  const { profile, transport, runtime = SYSTEM_RUNTIME } = options;
  const { userId } = profile;
  const storage = await openAccountStorage(options.storage, userId);
  const scheduler = createStorageScheduler();
  const [deviceId, queue, drafts, replicaStorage] = await Promise.all([
    loadDeviceId(storage, runtime.getRandomInteger),
    openOperationQueue({ userId, storage, scheduler, runtime }),
    openDrafts(storage, scheduler),
    openReplicaStorage(storage),
  ]);
  const identity = { deviceId, profile };
  const inbox = await openInboxReplica({ identity, storage, scheduler, queue });
  const cache = createThreadCache({ identity, replicaStorage, scheduler, queue, inbox, runtime });
  const connection = createConnection(transport, deviceId, runtime);
  const status = createSyncStatus({ userId, connection, queue, drafts, inbox, scheduler });

  const context = { transport, connection, runtime, inbox, cache };
  const inboxListener = createInboxListener(context);
  const liveThreads = createLiveThreads(context, {
    onClose() {
      sender.sendReadPositions();
      fetcher.requestRound();
    },
    // The user may have lost access. When one commit both denies a listener and changes the Inbox,
    // the Firestore emulator withholds the Inbox's snapshot until another write or a new query.
    onListenerError: inboxListener.restart,
  });
  // On full storage, fetching one thread would only evict another. A thread with pending edits
  // waits, since it has to be fetched again once they are applied.
  const fetcher = createBackgroundFetcher(
    context,
    (threadId) =>
      liveThreads.isOpen(threadId) || scheduler.hasBeenFull() || queue.getEditCount(threadId) > 0,
  );
  queue.subscribe((threadId) => {
    if (queue.getEditCount(threadId) === 0) fetcher.requestRound();
  });
  const sender = createBatchSender({
    queue,
    connection,
    runtime,
    storeResponse: (threadId, batch, response) =>
      storeResponse({ inbox, cache, scheduler }, threadId, batch, response),
  });
  let isStopped = false;

  const submit: SyncClient['submit'] = (threadId, operations) => {
    const { view } = cache.getThread(threadId);
    const prepared = prepareOperations(operations, view, identity, runtime.getTime());
    if (prepared.status === 'refused') {
      // The user's role changed while they were typing.
      if (prepared.reason === 'notMember' || prepared.reason === 'forbidden') {
        queue.keepRefused(threadId, operations.filter(getOperationText), prepared.reason);
      }
      return prepared;
    }
    if (prepared.operations.length > 0) {
      queue.enqueue(threadId, prepared.operations);
      sender.sendThread(threadId);
    }
    return { status: 'queued' };
  };

  function setConnected(isConnected: boolean): void {
    connection.setConnected(isConnected && !isStopped);
    for (const worker of [sender, inboxListener, liveThreads, fetcher]) worker.restart();
  }

  return {
    userId,
    inbox: inbox.state,
    status,
    getThreadView: (threadId) => cache.getThread(threadId).view,
    retainThread: (threadId, { isLive }) =>
      isLive ? liveThreads.openThread(threadId) : cache.retainThread(threadId),
    readThread: (threadId, read) => cache.runWithThread(threadId, ({ view }) => read(view)),
    loadOlder: (threadId, collection) => fetchOlderPage(context, threadId, collection),
    createThread(type, title) {
      const threadId = createId(runtime.getRandomInteger);
      const operations = listNewThreadOperations(type, title, runtime.getRandomInteger);
      const result = submit(threadId, operations);
      if (result.status === 'refused') {
        throw new RangeError(`title of length ${title.length} was refused: ${result.reason}`);
      }
      return threadId;
    },
    submit,
    sendReadPositions: sender.sendReadPositions,
    waitUntilSynced: (threadId) =>
      new Promise((resolve, reject) => {
        const unsubscribe = status.subscribe(checkProgress);
        checkProgress();

        function checkProgress(): void {
          const editCount = queue.getEditCount(threadId);
          if (editCount > 0 && connection.isOnline()) return;
          unsubscribe();
          if (editCount === 0) resolve();
          else reject(new Error(`Thread ${threadId} has ${editCount} edits pending while offline`));
        }
      }),
    dismissRefusedEdits(ids) {
      queue.dismissRefused(ids);
      drafts.deleteDrafts(ids);
      status.invalidate();
    },
    getDraft: drafts.getText,
    setDraft: drafts.setText,
    setProfile(newProfile) {
      identity.profile = newProfile;
    },
    setConnected,
    async stop() {
      isStopped = true;
      setConnected(false);
      await scheduler.close();
    },
  };
}
