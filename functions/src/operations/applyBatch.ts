import type { EntityKey } from '../../../src/domain/entities';
import { LIMITS } from '../../../src/domain/limits';
import { applyOperation, listReadKeys } from '../../../src/domain/operations/applyOperation';
import type { BatchRequest, BatchResponse } from '../../../src/domain/operations/batch';
import {
  getTargetKey,
  operationSchema,
  type Operation,
} from '../../../src/domain/operations/operation';
import { isActiveMember } from '../../../src/domain/permissions';
import { createChangeLogEntries, type TimedChange } from './changeLog';
import { createEntityTable, removeDuplicateKeys, type EntityTable } from './entityTable';
import type {
  BatchScope,
  BatchTransaction,
  IdempotencyRecord,
  StoredState,
  TransactionStore,
} from './transactionStore';

// Small operations can rewrite large entities. In UTF-16 code units, this keeps a commit with its
// change log entries under Firestore's 10 MiB.
const MAX_COMMIT_LENGTH = 1_000_000;
const MAX_BATCH_ID_COUNT = 100;
const MAX_OUTCOME_COUNT = 2 * LIMITS.batchOperationCount;

type ValidOperation = { id: string; operation: Operation };

type Batch = { scope: BatchScope; batchId: string; operations: ValidOperation[] };

/** `operations` are those that were applied, now or by an earlier delivery of the batch. */
export type AppliedBatch = { response: BatchResponse; operations: ValidOperation[] };

type BatchOutcome = Omit<BatchResponse, 'serverTime'> & { applied: ValidOperation[] };

/** Applies the operations that have no outcome yet, and returns the next idempotency record. */
function applyNewOperations(
  { scope, batchId, operations }: Batch,
  { profile, threadType, idempotency: previous }: StoredState,
  table: EntityTable,
  store: TransactionStore,
): IdempotencyRecord {
  const outcomes = [...(previous?.outcomes ?? [])];
  const changes: TimedChange[] = [];
  // Each operation gets a later time than the device's previous one, which orders its messages.
  let now = Math.max(store.getTime() - 1, previous?.lastAppliedAt ?? 0);
  let commitLength = 0;

  for (const { id, operation } of operations) {
    if (commitLength > MAX_COMMIT_LENGTH) break;
    if (outcomes.some((outcome) => outcome.id === id)) continue;
    now += 1;
    const context = { ...scope, now, profile, threadType, getEntity: table.getEntity };
    const result = applyOperation(operation, context);
    outcomes.push({ id, refusal: result.status === 'refused' ? result.reason : null });
    if (result.status === 'refused') continue;
    commitLength += JSON.stringify(result).length;
    result.records.forEach(table.write);
    changes.push(...result.changes.map((change) => ({ change, context })));
  }

  const log = createChangeLogEntries(changes, previous?.openGroup ?? null, store.createEntryId);
  for (const entity of log.entries) table.write({ collection: 'changeLog', entity });
  return {
    ...scope,
    batchIds: [...(previous?.batchIds ?? []), batchId].slice(-MAX_BATCH_ID_COUNT),
    outcomes: outcomes.slice(-MAX_OUTCOME_COUNT),
    lastAppliedAt: now,
    openGroup: log.openGroup,
  };
}

async function runBatch(
  batch: Batch,
  transaction: BatchTransaction,
  store: TransactionStore,
): Promise<BatchOutcome> {
  const { threadId, userId } = batch.scope;
  const membershipKey: EntityKey = { collection: 'memberships', id: userId };
  const operations = batch.operations.map(({ operation }) => operation);
  const readKeys = operations.flatMap((operation) => listReadKeys(operation, threadId, userId));
  const stored = await transaction.read(removeDuplicateKeys([membershipKey, ...readKeys]));
  const table = createEntityTable(stored.records);

  const idempotency = stored.idempotency?.batchIds.includes(batch.batchId)
    ? stored.idempotency
    : applyNewOperations(batch, stored, table, store);
  const isMember = isActiveMember(table.getEntity('memberships', userId));
  // Someone who is not a member writes nothing, and reads only their own membership.
  if (isMember && idempotency !== stored.idempotency) {
    transaction.write(idempotency, table.listRecords(table.writtenKeys));
  }

  const outcomes = new Map(idempotency.outcomes.map(({ id, refusal }) => [id, refusal]));
  const refusals: BatchResponse['refusals'] = {};
  for (const { id } of batch.operations) {
    const refusal = outcomes.get(id);
    if (refusal) refusals[id] = refusal;
  }
  const targetKeys = batch.operations
    .filter(({ id }) => outcomes.has(id))
    .map(({ operation }) => getTargetKey(operation, threadId, userId));
  const needsMembership =
    Object.keys(refusals).length > 0 || operations.some(({ type }) => type === 'createThread');
  const responseKeys = [
    ...(isMember ? [...targetKeys, ...table.writtenKeys] : []),
    ...(needsMembership ? [membershipKey] : []),
  ];
  return {
    refusals,
    deferredIds: batch.operations.map(({ id }) => id).filter((id) => !outcomes.has(id)),
    records: table.listRecords(responseKeys),
    applied: batch.operations.filter(({ id }) => isMember && outcomes.get(id) === null),
  };
}

/** Applies a batch in one transaction, or answers it again if it was already applied. */
export async function applyBatch(
  store: TransactionStore,
  request: BatchRequest,
  userId: string,
): Promise<AppliedBatch> {
  const { threadId, deviceId, batchId } = request;
  const scope = { threadId, userId, deviceId };
  const invalidOperations: BatchResponse['refusals'] = {};
  const operations = request.operations.flatMap(({ id, operation }) => {
    const parsed = operationSchema.safeParse(operation);
    if (!parsed.success) invalidOperations[id] = 'invalid';
    return parsed.success ? [{ id, operation: parsed.data }] : [];
  });

  const serverTime = store.getTime();
  const { applied, refusals, ...outcome } =
    request.operations.length === 0
      ? { applied: [], refusals: {}, deferredIds: [], records: [] }
      : await store.runTransaction(scope, (transaction) =>
          runBatch({ scope, batchId, operations }, transaction, store),
        );
  return {
    response: { ...outcome, serverTime, refusals: { ...refusals, ...invalidOperations } },
    operations: applied,
  };
}
