import type { User } from './api/user';
import type { Change } from './changes';
import type {
  Block,
  ChangeLogEntry,
  ContentMetadata,
  EntityMetadata,
  Membership,
  Role,
  Sheet,
  Thread,
  ThreadType,
} from './entities';
import type { BlockFields } from './fields';
import { EMPTY_CONTENT } from './inlineContent';

/** Who writes to which thread, and when. */
export type WriteContext = { threadId: string; userId: string; deviceId: string; now: number };

export type MemberProfile = Pick<Membership, 'userId' | 'displayName' | 'email' | 'avatarUrl'>;

export function getMemberProfile({ id, displayName, email, avatarUrl }: User): MemberProfile {
  return { userId: id, displayName, email, avatarUrl };
}

export function createMetadata(id: string, context: WriteContext): EntityMetadata {
  const { threadId, userId, now } = context;
  return { id, threadId, version: 1, updatedAt: now, updatedBy: userId, deletedAt: null };
}

export function createContentMetadata(version: number, context: WriteContext): ContentMetadata {
  return {
    contentVersion: version,
    contentDeviceId: context.deviceId,
    contentUserId: context.userId,
  };
}

/** The next version of `entity`. Every write to an existing entity goes through this. */
export function updateEntity<T extends EntityMetadata>(
  entity: T,
  fields: NoInfer<Partial<T>>,
  context: Pick<WriteContext, 'userId' | 'now'>,
): T {
  return {
    ...entity,
    ...fields,
    version: entity.version + 1,
    updatedAt: context.now,
    updatedBy: context.userId,
  };
}

export function createThread(type: ThreadType, title: string, context: WriteContext): Thread {
  return {
    ...createMetadata(context.threadId, context),
    type,
    title,
    ownerId: context.userId,
    memberIds: [context.userId],
    createdAt: context.now,
    lastActivityAt: context.now,
  };
}

export function createMembership(
  profile: MemberProfile,
  role: Role,
  context: WriteContext,
): Membership {
  return {
    ...createMetadata(profile.userId, context),
    userId: profile.userId,
    displayName: profile.displayName,
    email: profile.email,
    avatarUrl: profile.avatarUrl,
    role,
    joinedAt: context.now,
    removedAt: null,
    isMuted: false,
    lastReadAt: 0,
    lastViewedAt: 0,
    conflictsSeenAt: 0,
  };
}

export const DEFAULT_BLOCK_FIELDS: BlockFields = {
  kind: 'paragraph',
  order: 0,
  content: EMPTY_CONTENT,
  level: 1,
  depth: 0,
  ordered: false,
  checked: false,
  sheetId: null,
};

export function createBlock(
  id: string,
  fields: Partial<BlockFields>,
  context: WriteContext,
): Block {
  return {
    ...createMetadata(id, context),
    ...createContentMetadata(1, context),
    ...DEFAULT_BLOCK_FIELDS,
    ...fields,
  };
}

export function createSheet(id: string, name: string, order: number, context: WriteContext): Sheet {
  return {
    ...createMetadata(id, context),
    name,
    order,
    isFirstRowFrozen: false,
    isFirstColumnFrozen: false,
    rows: { ids: [], deletedIds: [] },
    columns: { ids: [], deletedIds: [] },
    columnWidths: {},
  };
}

export function createChangeLogEntry(
  id: string,
  change: Change,
  context: WriteContext,
): ChangeLogEntry {
  return {
    ...createMetadata(id, context),
    ...change,
    actorId: context.userId,
    at: context.now,
    count: 1,
  };
}
