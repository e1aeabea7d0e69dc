import { CONTENT_COLLECTIONS, type Membership, type Thread } from '../../../src/domain/entities';
import { getDocumentId } from '../../../src/domain/ids';
import { isActiveMember } from '../../../src/domain/permissions';
import { firestore } from '../common/admin';
import { EXPORTED_COLLECTIONS, type ThreadContent } from './threadContent';

/** Returns undefined unless `userId` is an active member, in any role. */
export async function readThreadAsMember(
  threadId: string,
  userId: string,
): Promise<Thread | undefined> {
  const [membership, thread] = await firestore.getAll(
    firestore.collection('memberships').doc(getDocumentId(threadId, userId)),
    firestore.collection('threads').doc(threadId),
  );
  if (!isActiveMember(membership?.data() as Membership | undefined)) return undefined;
  return thread?.data() as Thread | undefined;
}

/** Reads all collections at one instant, so that a concurrent edit appears whole or not at all. */
export function readThreadContent(thread: Thread): Promise<ThreadContent> {
  return firestore.runTransaction(
    async (transaction) => {
      const entries = EXPORTED_COLLECTIONS.map(async (collection) => {
        if (!CONTENT_COLLECTIONS[thread.type].includes(collection)) return [collection, []];
        const query = firestore.collection(collection).where('threadId', '==', thread.id);
        const { docs } = await transaction.get(query);
        return [collection, docs.map((document) => document.data())];
      });
      return { thread, ...Object.fromEntries(await Promise.all(entries)) };
    },
    { readOnly: true },
  );
}
