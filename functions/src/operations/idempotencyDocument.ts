import type { BatchScope, IdempotencyRecord } from './transactionStore';

/**
 * Every edit reads and writes this document, and Firestore handles one string much faster than the
 * record's several hundred values. The scope stays in fields, by which deletions find it.
 */
type Version2Document = BatchScope & { formatVersion: 2; state: string };

/** Format version 1 is the record itself. A device's next batch replaces it with version 2. */
export type IdempotencyDocument = IdempotencyRecord | Version2Document;

export function encodeIdempotencyRecord(record: IdempotencyRecord): Version2Document {
  const { threadId, userId, deviceId, ...state } = record;
  return { threadId, userId, deviceId, formatVersion: 2, state: JSON.stringify(state) };
}

export function decodeIdempotencyDocument(document: IdempotencyDocument): IdempotencyRecord {
  if (!('formatVersion' in document)) return document;
  const { threadId, userId, deviceId, state } = document;
  return { threadId, userId, deviceId, ...JSON.parse(state) };
}
