import { z } from 'zod';

import type { EntityRecord } from '../entities';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import type { RefusalReason } from './result';

/** Edits refresh a thread's `updatedAt` at most this often; messages and comments always do. */
export const ACTIVITY_THROTTLE_MS = 5_000;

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
    .max(LIMITS.batchOperationCount),
});
export type BatchRequest = z.infer<typeof batchRequestSchema>;

export type BatchResponse = {
  serverTime: number;
  /** By operation id. Every other operation of the batch was applied. */
  refusals: Record<string, RefusalReason>;
  /** The current state of the entities that the batch touched. */
  records: EntityRecord[];
};
