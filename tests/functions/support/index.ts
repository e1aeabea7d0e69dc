import './environment';

import { createAccount, createThread, shareThread } from '../../../dev/client';
import { firestore } from '../../../functions/src/common/admin';
import { getEntityReference } from '../../../functions/src/common/entities';
import type { CollectionName, EntityMap, ThreadType } from '../../../src/domain/entities';
import { waitUntil } from '../../support/waitUntil';

export * from '../../../dev/client';
export * from './database';
export * from './sampleContent';
export { firestore };

const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

export async function readEntity<Name extends CollectionName>(
  collection: Name,
  threadId: string,
  id: string,
) {
  const snapshot = await getEntityReference(collection, threadId, id).get();
  return snapshot.data() as EntityMap[Name] | undefined;
}

export async function listDocuments(collection: string, field: string, value: unknown) {
  const { docs } = await firestore.collection(collection).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}

/** `waitUntil` with a timeout and a poll interval that suit a condition on the emulators. */
export function waitForServer(isDone: () => Promise<boolean> | boolean) {
  return waitUntil(isDone, WAIT_TIMEOUT_MS, POLL_INTERVAL_MS);
}

/** Three new accounts that share a new thread. The commenter joined before the editor. */
export async function createTeam(threadType: ThreadType = 'chat') {
  const owner = await createAccount('Alex Rivera');
  const editor = await createAccount('Maya Chen');
  const commenter = await createAccount('Tom Okafor');
  const threadId = await createThread(owner, threadType, 'Spring launch');
  await shareThread(owner, threadId, commenter, 'commenter');
  await shareThread(owner, threadId, editor, 'editor');
  return { threadId, owner, editor, commenter };
}
