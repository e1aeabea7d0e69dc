import {
  createMembership,
  updateEntity,
  type MemberProfile,
} from '../../src/domain/createEntities';
import type { Membership, Role } from '../../src/domain/entities';
import { isActiveMember } from '../../src/domain/permissions';
import type { MemoryDatabase } from './memoryDatabase';

/** The writes of the member callables, without their checks, mail and change log entries. */
export function createMemoryMembers(database: MemoryDatabase) {
  const createContext = (threadId: string) => ({
    threadId,
    userId: database.getEntity('threads', threadId, threadId)!.ownerId,
    deviceId: 'server',
    now: database.runtime.getTime(),
  });

  function writeMemberships(threadId: string, changed: Membership[], deletedAt: number | null) {
    const thread = database.getEntity('threads', threadId, threadId)!;
    const memberships = new Map(
      [...database.listEntities('memberships', threadId), ...changed].map((m) => [m.userId, m]),
    );
    const activeIds = [...memberships.values()].filter(isActiveMember).map(({ userId }) => userId);
    const memberIds = deletedAt === null ? activeIds : [thread.ownerId];
    database.writeRecords([
      ...changed.map((entity) => ({ collection: 'memberships' as const, entity })),
      {
        collection: 'threads',
        entity: updateEntity(thread, { memberIds, deletedAt }, createContext(threadId)),
      },
    ]);
  }

  const updateMember = (threadId: string, userId: string, fields: Partial<Membership>) =>
    database.runExclusively(() => {
      const membership = database.getEntity('memberships', threadId, userId)!;
      const updated = updateEntity(membership, fields, createContext(threadId));
      writeMemberships(threadId, [updated], membership.deletedAt);
    });

  const setThreadDeletedAt = (threadId: string, deletedAt: number | null) =>
    database.runExclusively(() => {
      const memberships = database
        .listEntities('memberships', threadId)
        .map((membership) => updateEntity(membership, { deletedAt }, createContext(threadId)));
      writeMemberships(threadId, memberships, deletedAt);
    });

  return {
    addMember: (threadId: string, profile: MemberProfile, role: Role = 'editor') =>
      database.getEntity('memberships', threadId, profile.userId)
        ? updateMember(threadId, profile.userId, { role, removedAt: null })
        : database.runExclusively(() => {
            const membership = createMembership(profile, role, createContext(threadId));
            writeMemberships(threadId, [membership], null);
          }),
    setMemberRole: (threadId: string, userId: string, role: Role) =>
      updateMember(threadId, userId, { role }),
    removeMember: (threadId: string, userId: string) =>
      updateMember(threadId, userId, { removedAt: database.runtime.getTime() }),
    deleteThread: (threadId: string) => setThreadDeletedAt(threadId, database.runtime.getTime()),
    restoreThread: (threadId: string) => setThreadDeletedAt(threadId, null),
  };
}
