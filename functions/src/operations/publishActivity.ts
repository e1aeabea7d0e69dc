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

/** Others expect these at once in their Inbox or in My tasks, so they bypass the throttle. */
function isImmediate(operation: Operation): boolean {
  if (operation.type === 'saveTask') return operation.fields.assigneeId !== undefined;
  return IMMEDIATE_TYPES.includes(operation.type);
}

/**
 * Tells the other devices to fetch the thread. It runs after the commit and after each replay, so
 * the transaction never contends for the thread's document.
 */
export async function publishActivity(
  store: TransactionStore,
  threadId: string,
  operations: AppliedBatch['operations'],
): Promise<void> {
  if (operations.every(({ operation }) => operation.type === 'saveMembership')) return;
  const updatedAt = await store.readThreadUpdatedAt(threadId);
  if (updatedAt === null) return;
  const hasImmediateOperation = operations.some(({ operation }) => isImmediate(operation));
  const now = store.getTime();
  if (hasImmediateOperation || now - updatedAt >= ACTIVITY_THROTTLE_MS) {
    await store.recordActivity(threadId, now);
  }
}
