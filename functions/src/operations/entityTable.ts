import {
  formatEntityKey,
  getRecordKey,
  type EntityKey,
  type EntityRecord,
} from '../../../src/domain/entities';
import type { OperationContext } from '../../../src/domain/operations/result';

export type EntityTable = {
  getEntity: OperationContext['getEntity'];
  write(record: EntityRecord): void;
  listRecords(keys: readonly EntityKey[]): EntityRecord[];
  writtenKeys: EntityKey[];
};

export function removeDuplicateKeys(keys: readonly EntityKey[]): EntityKey[] {
  return [...new Map(keys.map((key) => [formatEntityKey(key), key])).values()];
}

/** The entities that the transaction read, with its writes applied. */
export function createEntityTable(storedRecords: readonly EntityRecord[]): EntityTable {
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
