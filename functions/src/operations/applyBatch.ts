import type { MemberProfile } from '../../../src/domain/createEntities';
import {
  formatEntityKey,
  getRecordKey,
  type EntityKey,
  type EntityRecord,
} from '../../../src/domain/entities';
import { LIMITS } from '../../../src/domain/limits';
import { applyOperation, listReadKeys } from '../../../src/domain/operations/applyOperation';
import type { BatchRequest, BatchResponse } from '../../../src/domain/operations/batch';
import {
  getTargetKey,
  operationSchema,
  type Operation,
} from '../../../src/domain/operations/operation';
import type { OperationContext } from '../../../src/domain/operations/result';
import { isActiveMember } from '../../../src/domain/permissions';
import { createChangeLogEntries, type TimedChange } from './changeLog';
import type {
  BatchScope,
  BatchTransaction,
  IdempotencyRecord,
  TransactionStore,
} from './transactionStore';

const REMEMBERED_BATCH_COUNT = 100;
const REMEMBERED_OUTCOME_COUNT = 2 * LIMITS.batchOperationCount;

type ValidOperation = { id: string; operation: Operation };

type Batch = {
  scope: BatchScope;
  profile: MemberProfile;
  batchId: string;
  operations: ValidOperation[];
};

/** `operations` are those that were applied, now or by an earlier delivery of the batch. */
export type AppliedBatch = { response: BatchResponse; operations: ValidOperation[] };

type EntityTable = {
  getEntity: OperationContext['getEntity'];
  write(record: EntityRecord): void;
  listRecords(keys: readonly EntityKey[]): EntityRecord[];
  writtenKeys: EntityKey[];
};

function removeDuplicateKeys(keys: readonly EntityKey[]): EntityKey[] {
  return [...new Map(keys.map((key) => [formatEntityKey(key), key])).values()];
}

/** The entities that the transaction read, with its writes applied. */
function createEntityTable(storedRecords: readonly EntityRecord[]): EntityTable {
  const records = new Map(
    storedRecords.map((record) => [formatEntityKey(getRecordKey(record)), record]),
  );
  const writtenKeys: EntityKey[] = [];
  return {
    getEntity: (collection, id) =>
      records.get(formatEntityKey({ collection, id }))?.entity as never,
    write(record) {
      records.set(formatEntityKey(getRecordKey(record)), record);
      writtenKeys.push(getRecordKey(record));
    },
    listRecords: (keys) =>
      removeDuplicateKeys(keys).flatMap((key) => records.get(formatEntityKey(key)) ?? []),
    writtenKeys,
  };
}

/** Applies the operations that have no outcome yet, and returns the next idempotency record. */
function applyNewOperations(
  { scope, profile, batchId, operations }: Batch,
  previous: IdempotencyRecord | undefined,
  table: EntityTable,
  store: TransactionStore,
): IdempotencyRecord {
  const outcomes = [...(previous?.outcomes ?? [])];
  const changes: TimedChange[] = [];
  // Each operation gets a later time than the device's previous one, which orders its messages.
  let now = Math.max(store.getTime() - 1, previous?.lastAppliedAt ?? 0);

  for (const { id, operation } of operations) {
    if (outcomes.some((outcome) => outcome.id === id)) continue;
    now += 1;
    const context = { ...scope, now, profile, getEntity: table.getEntity };
    const result = applyOperation(operation, context);
    outcomes.push({ id, refusal: result.status === 'refused' ? result.reason : null });
    if (result.status === 'refused') continue;
    result.records.forEach(table.write);
    changes.push(...result.changes.map((change) => ({ change, context })));
  }

  const log = createChangeLogEntries(changes, previous?.openGroup ?? null, store.createEntryId);
  for (const entity of log.entries) table.write({ collection: 'changeLog', entity });
  return {
    ...scope,
    batchIds: [...(previous?.batchIds ?? []), batchId].slice(-REMEMBERED_BATCH_COUNT),
    outcomes: outcomes.slice(-REMEMBERED_OUTCOME_COUNT),
    lastAppliedAt: now,
    openGroup: log.openGroup,
  };
}

async function runBatch(
  batch: Batch,
  transaction: BatchTransaction,
  store: TransactionStore,
): Promise<Pick<BatchResponse, 'refusals' | 'records'>> {
  const { threadId, userId } = batch.scope;
  const membershipKey: EntityKey = { collection: 'memberships', id: userId };
  const operations = batch.operations.map(({ operation }) => operation);
  const readKeys = operations.flatMap((operation) => listReadKeys(operation, threadId, userId));
  const stored = await transaction.read(removeDuplicateKeys([membershipKey, ...readKeys]));
  const table = createEntityTable(stored.records);

  const idempotency = stored.idempotency?.batchIds.includes(batch.batchId)
    ? stored.idempotency
    : applyNewOperations(batch, stored.idempotency, table, store);
  const isMember = isActiveMember(table.getEntity('memberships', userId));
  // Someone who is not a member writes nothing, and reads only their own membership.
  if (isMember && idempotency !== stored.idempotency) {
    transaction.write(idempotency, table.listRecords(table.writtenKeys));
  }

  const operationIds = new Set(batch.operations.map(({ id }) => id));
  const refusals = Object.fromEntries(
    idempotency.outcomes.flatMap(({ id, refusal }) =>
      refusal && operationIds.has(id) ? [[id, refusal]] : [],
    ),
  );
  const targetKeys = operations.map((operation) => getTargetKey(operation, threadId, userId));
  const needsMembership =
    Object.keys(refusals).length > 0 || operations.some(({ type }) => type === 'createThread');
  const responseKeys = [
    ...(isMember ? [...targetKeys, ...table.writtenKeys] : []),
    ...(needsMembership ? [membershipKey] : []),
  ];
  return { refusals, records: table.listRecords(responseKeys) };
}

/** Applies a batch in one transaction, or answers it again if it was already applied. */
export async function applyBatch(
  store: TransactionStore,
  request: BatchRequest,
  profile: MemberProfile,
): Promise<AppliedBatch> {
  const { threadId, deviceId, batchId } = request;
  const scope = { threadId, userId: profile.userId, deviceId };
  const invalidOperations: BatchResponse['refusals'] = {};
  const operations = request.operations.flatMap(({ id, operation }) => {
    const parsed = operationSchema.safeParse(operation);
    if (!parsed.success) invalidOperations[id] = 'invalid';
    return parsed.success ? [{ id, operation: parsed.data }] : [];
  });

  const serverTime = store.getTime();
  const { refusals, records } =
    operations.length === 0
      ? { refusals: {}, records: [] }
      : await store.runTransaction(scope, (transaction) =>
          runBatch({ scope, profile, batchId, operations }, transaction, store),
        );
  return {
    response: { serverTime, refusals: { ...refusals, ...invalidOperations }, records },
    operations: operations.filter(({ id }) => !Object.hasOwn(refusals, id)),
  };
}
