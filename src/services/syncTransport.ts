import {
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { CollectionName, EntityRecord } from '../domain/entities';
import type { SnapshotObserver, SyncTransport } from '../sync/ports';
import type { Unsubscribe } from '../sync/types';
import { callFunction, type Firebase } from './firebase';
import { queryChanges, queryInbox, queryPage } from './queries';

const BATCH_TIMEOUT_MS = 15_000;
// Gives a large batch the time to cross a link of 80 kbit/s.
const UPLOAD_CHARACTERS_PER_MS = 10;

function toRecord(collection: CollectionName, snapshot: QueryDocumentSnapshot): EntityRecord {
  // Only the server writes these collections, and it validates what it writes.
  return { collection, entity: snapshot.data() } as EntityRecord;
}

function listenToQuery(
  query: Query,
  collection: CollectionName,
  observer: SnapshotObserver,
): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) =>
      observer.onSnapshot({
        records: snapshot
          .docChanges()
          .filter(({ type }) => type !== 'removed')
          .map((change) => toRecord(collection, change.doc)),
        // Offline, the SDK delivers an empty snapshot from its cache, which means no deletion.
        listThreadIds: () =>
          snapshot.metadata.fromCache ? null : snapshot.docs.map((doc) => doc.get('threadId')),
      }),
    observer.onError,
  );
}

export function createSyncTransport(firebase: Firebase, userId: string): SyncTransport {
  const { auth, firestore } = firebase;
  return {
    async applyOperations(request) {
      await auth.authStateReady();
      // One account's queue must never be sent with another account's token.
      if (auth.currentUser?.uid !== userId) throw new Error(`User ${userId} is not signed in`);
      const uploadMs = Math.ceil(JSON.stringify(request).length / UPLOAD_CHARACTERS_PER_MS);
      return callFunction(firebase, 'applyOperations', request, BATCH_TIMEOUT_MS + uploadMs);
    },
    async fetchRecords(request) {
      const query =
        request.kind === 'page' ? queryPage(firestore, request) : queryChanges(firestore, request);
      const { docs } = await getDocsFromServer(query);
      return docs.map((snapshot) => toRecord(request.collection, snapshot));
    },
    listenToChanges: (request, observer) =>
      listenToQuery(queryChanges(firestore, request), request.collection, observer),
    listenToInbox: (collection, observer) =>
      listenToQuery(queryInbox(firestore, collection, userId), collection, observer),
  };
}
