import type { Change, ChangeKind } from '../changes';
import { updateEntity } from '../createEntities';
import { isLive, type EntityRecord } from '../entities';
import { describeBlockChange } from './blockOperations';
import { listConflicts, listLostValues } from './conflicts';
import type { OperationOf } from './operation';
import {
  refuseOperation,
  UNCHANGED,
  writeEntity,
  type OperationContext,
  type OperationResult,
} from './result';
import { describeSheetChange } from './sheetOperations';
import { describeTaskChange } from './taskOperations';

type DeletableRecord = Extract<EntityRecord, { collection: 'blocks' | 'tasks' | 'sheets' }>;

function findRecord(
  { collection, id }: OperationOf<'deleteEntity' | 'restoreEntity'>,
  context: OperationContext,
): DeletableRecord | undefined {
  const entity = context.getEntity(collection, id);
  return entity && ({ collection, entity } as DeletableRecord);
}

function describeChange(kind: ChangeKind, { collection, entity }: DeletableRecord): Change {
  if (collection === 'blocks') return describeBlockChange(kind, entity);
  if (collection === 'tasks') return describeTaskChange(kind, entity);
  return describeSheetChange(kind, entity);
}

function listDeletionChanges(
  record: DeletableRecord,
  baseVersion: number | undefined,
  context: OperationContext,
): Change[] {
  if (record.collection === 'sheets') return [describeChange('deleted', record)];
  const conflicts = listConflicts(record, baseVersion, context);
  if (conflicts.length > 0) return conflicts;
  const lostValues = listLostValues(record);
  const isEmbed = record.collection === 'blocks' && record.entity.kind === 'sheetEmbed';
  // Removing an empty line is part of editing.
  const kind = lostValues.length > 0 || isEmbed ? 'deleted' : 'edited';
  return [{ ...describeChange(kind, record), lostValues }];
}

/** The tombstone keeps every field, so that restoring loses nothing. */
export function applyDeleteEntity(
  operation: OperationOf<'deleteEntity'>,
  context: OperationContext,
): OperationResult {
  const record = findRecord(operation, context);
  if (!record) return refuseOperation('notFound');
  if (!isLive(record.entity)) return UNCHANGED;
  return writeEntity(
    record.collection,
    updateEntity(record.entity, { deletedAt: context.now }, context),
    listDeletionChanges(record, operation.baseVersion, context),
  );
}

export function applyRestoreEntity(
  operation: OperationOf<'restoreEntity'>,
  context: OperationContext,
): OperationResult {
  const record = findRecord(operation, context);
  if (!record) return refuseOperation('notFound');
  if (isLive(record.entity)) return UNCHANGED;
  return writeEntity(record.collection, updateEntity(record.entity, { deletedAt: null }, context), [
    describeChange('restored', record),
  ]);
}
