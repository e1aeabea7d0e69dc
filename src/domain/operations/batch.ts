import { z } from 'zod';

import type { EntityRecord } from '../entities';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { getByteCount } from '../text';
import type { Operation } from './operation';
import type { RefusalReason } from './result';

/** Edits advance a thread's `updatedAt` at most this often. `publishActivity` has the exceptions. */
export const ACTIVITY_THROTTLE_MS = 5_000;

// A device keeps a batch within the limit; this leaves room for the ids around its operations.
const MAX_REQUEST_LENGTH = 2 * LIMITS.batchByteCount;

/**
 * The request of `applyOperations`. Each operation is validated on its own, so that an invalid one
 * is refused without blocking the rest. A batch without operations only asks for the server's time.
 */
export const batchRequestSchema = z.strictObject({
  threadId: idSchema,
  deviceId: idSchema,
  batchId: idSchema,
  operations: z
    .array(z.strictObject({ id: idSchema, operation: z.unknown() }))
    .max(LIMITS.batchOperationCount)
    .refine(
      (operations) => JSON.stringify(operations).length <= MAX_REQUEST_LENGTH,
      `operations exceed ${MAX_REQUEST_LENGTH} characters`,
    ),
});
export type BatchRequest = z.infer<typeof batchRequestSchema>;

export type BatchResponse = {
  serverTime: number;
  /** By operation id. An operation that is neither refused nor deferred was applied. */
  refusals: Record<string, RefusalReason>;
  /** The operations that did not fit in the transaction. They belong in a new batch. */
  deferredIds: string[];
  /** The current state of the entities that the batch touched. */
  records: EntityRecord[];
};

/** The first items whose operations fit in one batch, and at least one. */
export function selectBatchItems<Item extends { operation: Operation }>(
  items: Iterable<Item>,
): Item[] {
  const selected: Item[] = [];
  let byteCount = 0;
  for (const item of items) {
    byteCount += getByteCount(JSON.stringify(item.operation));
    const isFull =
      selected.length === LIMITS.batchOperationCount || byteCount > LIMITS.batchByteCount;
    if (isFull && selected.length > 0) break;
    selected.push(item);
  }
  return selected;
}
