import { z } from 'zod';

import { operationSchema, type Operation } from '../../domain/operations/operation';
import { REFUSAL_REASONS } from '../../domain/operations/result';

const READ_POSITION_FIELDS = ['lastReadAt', 'lastViewedAt'];

/**
 * An edit is `queued` until it joins a batch, then `sent` until the server answers. A refused one
 * stays as `conflict` so that its text can be copied, and one that is done leaves the queue.
 */
export const pendingOperationSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Orders the queue. */
  sequence: z.int(),
  createdAt: z.number(),
  operation: operationSchema,
  state: z.enum(['queued', 'sent', 'conflict']),
  batchId: z.string().optional(),
  refusalReason: z.enum(REFUSAL_REASONS).optional(),
});
export type PendingOperation = z.infer<typeof pendingOperationSchema>;

/** Read positions and muting sync like edits, but are not shown as pending changes. */
export function isEdit({ operation }: PendingOperation): boolean {
  return operation.type !== 'saveMembership';
}

/** An operation that does nothing but advance the user's read position. */
export function isReadPosition({ operation }: PendingOperation): boolean {
  if (operation.type !== 'saveMembership') return false;
  return Object.keys(operation.fields).every((field) => READ_POSITION_FIELDS.includes(field));
}

function getEarliestVersion(left?: number, right?: number): number | undefined {
  return left === undefined || right === undefined ? (left ?? right) : Math.min(left, right);
}

/** One operation with the effect of two consecutive ones on an entity, or null if there is none. */
export function coalesceOperations(earlier: Operation, later: Operation): Operation | null {
  if (earlier.type === 'renameThread' && later.type === 'renameThread') return later;
  if (earlier.type !== later.type || !('fields' in earlier) || !('fields' in later)) return null;

  const fields = { ...earlier.fields, ...later.fields };
  if (earlier.type === 'saveCell' && later.type === 'saveCell' && earlier.fields.format) {
    Object.assign(fields, { format: { ...earlier.fields.format, ...later.fields.format } });
  }
  const baseVersion = getEarliestVersion(
    'baseVersion' in earlier ? earlier.baseVersion : undefined,
    'baseVersion' in later ? later.baseVersion : undefined,
  );
  return { ...later, fields, ...(baseVersion !== undefined && { baseVersion }) } as Operation;
}
