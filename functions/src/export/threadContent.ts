import type { EntityMap, Thread } from '../../../src/domain/entities';

/** The collections that an export reads. Messages and History are not exported. */
export const EXPORTED_COLLECTIONS = [
  'memberships',
  'blocks',
  'tasks',
  'sheets',
  'cells',
  'cellChunks',
  'cellComments',
] as const;

/** A thread with its entities in no particular order, tombstones included. */
export type ThreadContent = { thread: Thread } & {
  [Name in (typeof EXPORTED_COLLECTIONS)[number]]: EntityMap[Name][];
};

/** Returns an empty string for a deleted account. */
export function getMemberName({ memberships }: ThreadContent, userId: string | null): string {
  return memberships.find((membership) => membership.userId === userId)?.displayName ?? '';
}
