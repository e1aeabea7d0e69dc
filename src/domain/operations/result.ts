import type { Change } from '../changes';
import type { MemberProfile, WriteContext } from '../createEntities';
import type { CollectionName, EntityMap, EntityRecord, ThreadType } from '../entities';

export const REFUSAL_REASONS = [
  // The operation does not pass `operationSchema`, or does not fit the thread's type.
  'invalid',
  // The sender left or was removed, or the thread is deleted.
  'notMember',
  'forbidden',
  'notFound',
  'alreadyExists',
  'limitExceeded',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export type OperationContext = WriteContext & {
  profile: MemberProfile;
  /** Set by the server, whose `getEntity` has the thread only if the batch changes it. */
  threadType?: ThreadType;
  getEntity<Name extends CollectionName>(collection: Name, id: string): EntityMap[Name] | undefined;
};

export type OperationResult =
  /** `records` is empty when the operation changed nothing. */
  | { status: 'applied'; records: EntityRecord[]; changes: Change[] }
  | { status: 'refused'; reason: RefusalReason };

export const UNCHANGED: OperationResult = { status: 'applied', records: [], changes: [] };

export function refuseOperation(reason: RefusalReason): OperationResult {
  return { status: 'refused', reason };
}

export function writeEntity<Name extends CollectionName>(
  collection: Name,
  entity: EntityMap[Name],
  changes: Change[] = [],
): OperationResult {
  return { status: 'applied', records: [{ collection, entity } as EntityRecord], changes };
}

/** The subset of `fields` whose values differ from those of `entity`. */
export function pickChangedFields<Fields extends object>(
  entity: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields) as [keyof Fields, unknown][];
  return Object.fromEntries(
    entries.filter(([key, value]) => value !== undefined && value !== entity[key]),
  ) as Partial<Fields>;
}

export function isEmpty(fields: object): boolean {
  return Object.keys(fields).length === 0;
}

/** Respacing a list must not bring back an item that someone else deleted. */
export function isMoveOnly(fields: object): boolean {
  return 'order' in fields && Object.keys(fields).length === 1;
}
