import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { ChangesQuery, InboxCollectionName, PageQuery } from '../sync/ports';

// Every query that the app makes. A test checks that firestore.indexes.json covers each one.

const PAGE_TIME_FIELDS = { messages: 'sentAt', changeLog: 'at' } as const;

export function queryInbox(
  firestore: Firestore,
  collectionName: InboxCollectionName,
  userId: string,
): Query {
  return query(
    collection(firestore, collectionName),
    collectionName === 'threads'
      ? where('memberIds', 'array-contains', userId)
      : where('userId', '==', userId),
  );
}

export function queryChanges(firestore: Firestore, changes: ChangesQuery): Query {
  return query(
    collection(firestore, changes.collection),
    where('threadId', '==', changes.threadId),
    where('updatedAt', '>=', changes.since),
  );
}

export function queryPage(firestore: Firestore, page: PageQuery): Query {
  const timeField = PAGE_TIME_FIELDS[page.collection];
  return query(
    collection(firestore, page.collection),
    where('threadId', '==', page.threadId),
    where(timeField, '<=', page.until ?? Number.MAX_SAFE_INTEGER),
    orderBy(timeField, 'desc'),
    limit(page.limit),
  );
}

export function queryContacts(firestore: Firestore, ownerId: string): Query {
  return query(collection(firestore, 'contacts'), where('ownerId', '==', ownerId));
}

export function queryInvitations(firestore: Firestore, threadId: string): Query {
  return query(collection(firestore, 'invitations'), where('threadId', '==', threadId));
}

export function queryPushNotifications(
  firestore: Firestore,
  userId: string,
  token: string,
  createdAfter: number,
): Query {
  return query(
    collection(firestore, 'pushNotifications'),
    where('userId', '==', userId),
    where('token', '==', token),
    where('createdAt', '>', createdAfter),
  );
}

/** A query, because the rules deny a read of a job that does not exist yet. */
export function queryImportJob(firestore: Firestore, userId: string, jobId: string): Query {
  return query(
    collection(firestore, 'importJobs'),
    where('userId', '==', userId),
    where('id', '==', jobId),
  );
}
