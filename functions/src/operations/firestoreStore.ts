import { FieldValue } from 'firebase-admin/firestore';

import { getMemberProfile } from '../../../src/domain/createEntities';
import type { EntityRecord } from '../../../src/domain/entities';
import { createId } from '../../../src/domain/ids';
import { firestore } from '../common/admin';
import { requireLiveUser } from '../common/caller';
import { getEntityReference } from '../common/entities';
import { getUserReference } from '../common/users';
import {
  decodeIdempotencyDocument,
  encodeIdempotencyRecord,
  type IdempotencyDocument,
} from './idempotencyDocument';
import { readThreadType } from './threadTypes';
import type { TransactionStore } from './transactionStore';

export const firestoreStore: TransactionStore = {
  getTime: () => Date.now(),
  createEntryId: () => createId(),

  runTransaction({ threadId, userId, deviceId }, task) {
    const idempotencyReference = firestore
      .collection('idempotencyRecords')
      .doc(`${threadId}_${userId}_${deviceId}`);

    return firestore.runTransaction((transaction) =>
      task({
        async read(keys) {
          const [[user, idempotency, ...snapshots], threadType] = await Promise.all([
            transaction.getAll(
              getUserReference(userId),
              idempotencyReference,
              ...keys.map(({ collection, id }) => getEntityReference(collection, threadId, id)),
            ),
            readThreadType(threadId),
          ]);
          const records = snapshots
            .filter((snapshot) => snapshot.exists)
            .map((snapshot) => ({ collection: snapshot.ref.parent.id, entity: snapshot.data() }));
          return {
            profile: getMemberProfile(requireLiveUser(user!)),
            threadType,
            idempotency: idempotency?.exists
              ? decodeIdempotencyDocument(idempotency.data() as IdempotencyDocument)
              : undefined,
            records: records as EntityRecord[],
          };
        },
        write(idempotency, records) {
          transaction.set(idempotencyReference, encodeIdempotencyRecord(idempotency));
          for (const { collection, entity } of records) {
            transaction.set(getEntityReference(collection, threadId, entity.id), entity);
          }
        },
      }),
    );
  },

  async readThreadUpdatedAt(threadId) {
    const thread = await getEntityReference('threads', threadId, threadId).get();
    return (thread.get('updatedAt') as number | undefined) ?? null;
  },

  async recordActivity(threadId, now) {
    await getEntityReference('threads', threadId, threadId).update({
      updatedAt: now,
      lastActivityAt: now,
      version: FieldValue.increment(1),
    });
  },
};
