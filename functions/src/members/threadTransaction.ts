import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { type Change, type ChangeKind, createChange } from '../../../src/domain/changes';
import {
  createChangeLogEntry,
  updateEntity,
  type WriteContext,
} from '../../../src/domain/createEntities';
import type { Membership, Thread } from '../../../src/domain/entities';
import { createId } from '../../../src/domain/ids';
import { firestore } from '../common/admin';
import { getEntityReference } from '../common/entities';
import { queryByField } from '../common/queries';

const SERVER_DEVICE_ID = 'server';

/** A transaction that has read a thread. Every further read must come before the first write. */
export interface ThreadTransaction {
  transaction: Transaction;
  thread: Thread;
  context: WriteContext;
}

/** Runs `update` on behalf of `userId`. Resolves to `undefined` if the thread does not exist. */
export function runThreadTransaction<Result>(
  threadId: string,
  userId: string,
  update: (scope: ThreadTransaction) => Promise<Result> | Result,
): Promise<Result | undefined> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getEntityReference('threads', threadId, threadId));
    if (!snapshot.exists) return undefined;
    const context = { threadId, userId, deviceId: SERVER_DEVICE_ID, now: Date.now() };
    return update({ transaction, thread: snapshot.data() as Thread, context });
  });
}

/** Refuses a missing thread like someone else's, so that thread ids cannot be probed. */
export async function runOwnerTransaction<Result extends object>(
  threadId: string,
  userId: string,
  update: (scope: ThreadTransaction) => Promise<Result>,
  { allowsDeleted = false } = {},
): Promise<Result> {
  const result = await runThreadTransaction(threadId, userId, (scope) => {
    const { ownerId, deletedAt } = scope.thread;
    return ownerId === userId && (allowsDeleted || deletedAt === null) ? update(scope) : undefined;
  });
  if (!result) {
    throw new HttpsError('permission-denied', `User ${userId} cannot manage thread ${threadId}.`);
  }
  return result;
}

export async function readMembership(
  { transaction, thread }: ThreadTransaction,
  userId: string,
): Promise<Membership | undefined> {
  const snapshot = await transaction.get(getEntityReference('memberships', thread.id, userId));
  return snapshot.data() as Membership | undefined;
}

/** Returns the members who have not left or been removed, also while the thread is in Trash. */
export async function readMembers(scope: ThreadTransaction): Promise<Membership[]> {
  const query = queryByField('memberships', 'threadId', '==', scope.thread.id);
  const { docs } = await scope.transaction.get(query);
  return docs
    .map((snapshot) => snapshot.data() as Membership)
    .filter(({ removedAt }) => removedAt === null);
}

/** Also with no `fields`, this advances `updatedAt`, which makes devices fetch the thread. */
export function updateThread(scope: ThreadTransaction, fields: Partial<Thread> = {}): void {
  const { transaction, thread, context } = scope;
  const reference = getEntityReference('threads', thread.id, thread.id);
  transaction.set(reference, updateEntity(thread, fields, context));
}

export function saveMembership({ transaction }: ThreadTransaction, membership: Membership): void {
  const reference = getEntityReference('memberships', membership.threadId, membership.userId);
  transaction.set(reference, membership);
}

export function updateMembership(
  scope: ThreadTransaction,
  membership: Membership,
  fields: Partial<Membership>,
): void {
  saveMembership(scope, updateEntity(membership, fields, scope.context));
}

export function logChange({ transaction, context }: ThreadTransaction, change: Change): void {
  const entry = createChangeLogEntry(createId(), change, context);
  transaction.create(getEntityReference('changeLog', context.threadId, entry.id), entry);
}

/** The entry holds no name, so that deleting an account leaves none in History. */
export function logMemberChange(
  scope: ThreadTransaction,
  kind: ChangeKind,
  { userId, role }: Pick<Membership, 'userId' | 'role'>,
): void {
  logChange(scope, createChange(kind, 'memberships', userId, { subjectId: userId, role }));
}
