import type { Change } from '../../domain/changes';
import type { MemberProfile } from '../../domain/createEntities';
import {
  formatEntityKey,
  getRecordKey,
  type CollectionName,
  type EntityMap,
  type EntityRecord,
} from '../../domain/entities';
import { applyAuthorizedOperation } from '../../domain/operations/applyOperation';
import type { Operation } from '../../domain/operations/operation';
import { replacesText } from '../../domain/operations/operationText';
import type { OperationContext, OperationResult } from '../../domain/operations/result';
import type { PendingOperation } from '../queue/pendingOperation';

/** This account on this device. The profile is replaced when the user changes it. */
export type Identity = { deviceId: string; profile: MemberProfile };

export type EntityReader = OperationContext['getEntity'];

/** Entities changed by operations, in front of the ones that they were read from. */
export type Projection = {
  getEntity: EntityReader;
  apply(
    applyFunction: typeof applyAuthorizedOperation,
    operation: Operation,
    now: number,
  ): OperationResult;
};

/**
 * Versions are the server's to assign. A projected entity keeps the confirmed `version`, and its
 * `contentVersion` names the text that the pending edit was based on.
 */
function keepConfirmedVersions(
  { collection, entity }: EntityRecord,
  operation: Operation,
): EntityRecord {
  const isTextReplaced = 'contentVersion' in entity && replacesText(operation);
  const baseVersion = 'baseVersion' in operation ? (operation.baseVersion ?? 0) : 0;
  const versions = {
    version: entity.version - 1,
    ...(isTextReplaced && { contentVersion: baseVersion }),
  };
  return { collection, entity: { ...entity, ...versions } } as EntityRecord;
}

export function createProjection(
  threadId: string,
  { deviceId, profile }: Identity,
  getBaseEntity: EntityReader,
): Projection {
  const records = new Map<string, EntityRecord>();

  function getEntity<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): EntityMap[Name] | undefined {
    const record = records.get(formatEntityKey({ collection, id }));
    return record ? (record.entity as EntityMap[Name]) : getBaseEntity(collection, id);
  }

  return {
    getEntity,
    apply(applyFunction, operation, now) {
      const context = { threadId, userId: profile.userId, deviceId, now, profile, getEntity };
      const result = applyFunction(operation, context);
      for (const record of result.status === 'applied' ? result.records : []) {
        const key = formatEntityKey(getRecordKey(record));
        records.set(key, keepConfirmedVersions(record, operation));
      }
      return result;
    },
  };
}

export type PendingChange = { change: Change; at: number };

/**
 * Applies queued operations and returns what the last of them did. One that no longer applies is
 * skipped: usually its result has arrived in a snapshot before the server's response.
 */
export function applyPendingOperations(
  projection: Projection,
  operations: readonly PendingOperation[],
): PendingChange | null {
  let lastChange: PendingChange | null = null;
  for (const { operation, createdAt } of operations) {
    const result = projection.apply(applyAuthorizedOperation, operation, createdAt);
    const change = result.status === 'applied' ? result.changes[0] : undefined;
    if (change && change.kind !== 'conflict') lastChange = { change, at: createdAt };
  }
  return lastChange;
}
