import { ACTIVITY_THROTTLE_MS } from '../../../src/domain/operations/batch';
import type { Operation } from '../../../src/domain/operations/operation';
import type { AppliedBatch } from './applyBatch';
import type { TransactionStore } from './transactionStore';

const IMMEDIATE_TYPES: readonly Operation['type'][] = [
  'sendMessage',
  'editMessage',
  'deleteMessage',
  'addComment',
];

/**
 * Tells the other devices to fetch the thread. It runs after the commit and after each replay, so
 * the transaction never contends for the thread's document.
 */
export async function publishActivity(
  store: TransactionStore,
  threadId: string,
  operations: AppliedBatch['operations'],
): Promise<void> {
  const types = operations.map(({ operation }) => operation.type);
  if (types.every((type) => type === 'saveMembership')) return;
  const updatedAt = await store.readThreadUpdatedAt(threadId);
  if (updatedAt === null) return;
  const isImmediate = types.some((type) => IMMEDIATE_TYPES.includes(type));
  const now = store.getTime();
  if (isImmediate || now - updatedAt >= ACTIVITY_THROTTLE_MS) {
    await store.recordActivity(threadId, now);
  }
}
