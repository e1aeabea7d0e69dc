import type { GrantableRole } from '../../src/domain/api';
import type { ThreadType } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { listNewThreadOperations } from '../../src/domain/newThread';
import {
  type BatchRequest,
  type BatchResponse,
  selectBatchItems,
} from '../../src/domain/operations/batch';
import type { Operation } from '../../src/domain/operations/operation';
import type { Account } from './account';
import { postCallable } from './callables';

export function createBatch(
  account: Account,
  threadId: string,
  operations: readonly Operation[],
): BatchRequest {
  return {
    threadId,
    deviceId: account.userId,
    batchId: createId(),
    operations: operations.map((operation) => ({ id: createId(), operation })),
  };
}

export function sendBatch(account: Account, batch: BatchRequest): Promise<BatchResponse> {
  return postCallable('applyOperations', batch, account.idToken);
}

/** Applies `operations` in as many batches as needed, and rejects if any is refused. */
export async function submitOperations(
  account: Account,
  threadId: string,
  operations: readonly Operation[],
): Promise<void> {
  let queue = operations.map((operation) => ({ id: createId(), operation }));
  while (queue.length > 0) {
    const items = selectBatchItems(queue);
    const batch = { ...createBatch(account, threadId, []), operations: items };
    const { refusals, deferredIds } = await sendBatch(account, batch);
    const refused = items.find(({ id }) => id in refusals);
    if (refused) {
      throw new Error(`Refused as "${refusals[refused.id]}": ${JSON.stringify(refused.operation)}`);
    }
    queue = [...items.filter(({ id }) => deferredIds.includes(id)), ...queue.slice(items.length)];
  }
}

/**
 * Returns the id of a new thread. Its content is `operations` if given, so a spreadsheet then needs
 * its own `saveSheet`; otherwise it is what the app starts that type with.
 */
export async function createThread(
  owner: Account,
  threadType: ThreadType,
  title: string,
  operations?: readonly Operation[],
): Promise<string> {
  const threadId = createId();
  await submitOperations(
    owner,
    threadId,
    operations
      ? [{ type: 'createThread', threadType, title }, ...operations]
      : listNewThreadOperations(threadType, title),
  );
  return threadId;
}

export async function shareThread(
  owner: Account,
  threadId: string,
  member: Account,
  role: GrantableRole = 'editor',
): Promise<void> {
  const { status } = await owner.call('addMember', { threadId, email: member.email, role });
  if (status !== 'added') throw new Error(`addMember returned "${status}" for ${member.email}.`);
}

/** Returns the id of the new message. */
export async function sendMessage(
  author: Account,
  threadId: string,
  text: string,
  mentionedAccounts: Account[] = [],
): Promise<string> {
  const id = createId();
  const mentionIds = mentionedAccounts.map(({ userId }) => userId);
  await submitOperations(author, threadId, [{ type: 'sendMessage', id, text, mentionIds }]);
  return id;
}
