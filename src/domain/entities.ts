import type { Change } from './changes';
import type { BlockFields, CellFormat, SheetFields, TaskFields } from './fields';

export const THREAD_TYPES = ['document', 'spreadsheet', 'tasklist', 'chat'] as const;
export type ThreadType = (typeof THREAD_TYPES)[number];

export type Role = 'owner' | 'editor' | 'commenter';

/** Fields that the server sets on every entity. All times are epoch milliseconds. */
export type EntityMetadata = {
  id: string;
  threadId: string;
  /** Grows with every write; a replica accepts only higher versions. */
  version: number;
  updatedAt: number;
  updatedBy: string;
  /** Set on a tombstone. */
  deletedAt: number | null;
};

/** Tells a change of an entity's text from a move, a check or a format change. */
export type ContentMetadata = {
  /** The `version` that last changed the text: the `baseVersion` of an edit to that text. */
  contentVersion: number;
  contentDeviceId: string;
  contentUserId: string;
};

/** Its `id` equals its `threadId`. Devices fetch a thread's content when `updatedAt` advances. */
export type Thread = EntityMetadata & {
  type: ThreadType;
  title: string;
  ownerId: string;
  memberIds: string[];
  createdAt: number;
  /** Orders the Inbox. */
  lastActivityAt: number;
};

/** Its `id` equals its `userId`, and `deletedAt` is a copy of the thread's. */
export type Membership = EntityMetadata & {
  userId: string;
  role: Role;
  displayName: string;
  email: string;
  avatarUrl: string | null;
  joinedAt: number;
  /** Set when the member left or was removed. The record stays so that History has a name. */
  removedAt: number | null;
  isMuted: boolean;
  /** `sentAt` of the last message that the member saw. */
  lastReadAt: number;
  /** `at` of the last change log entry that the member saw. */
  lastViewedAt: number;
  /** `at` of the last conflict that the member reviewed or dismissed. */
  conflictsSeenAt: number;
};

export type Block = EntityMetadata & ContentMetadata & BlockFields;

export type Task = EntityMetadata &
  ContentMetadata &
  TaskFields & { doneBy: string | null; doneAt: number | null };

/** The rows or the columns of a sheet; see sheetAxis.ts. */
export type SheetAxis = { ids: string[]; deletedIds: string[] };

export type Sheet = EntityMetadata &
  SheetFields & {
    rows: SheetAxis;
    columns: SheetAxis;
    /** Points, by column id. */
    columnWidths: Record<string, number>;
  };

/** Its `id` comes from `getCellId`. It overrides the imported cell at the same address. */
export type Cell = EntityMetadata &
  ContentMetadata & {
    sheetId: string;
    /** null keeps the imported input; "" clears it. */
    raw: string | null;
    /** An absent key keeps the imported value; null clears it. */
    format: CellFormat;
    /** null keeps the imported note; "" clears it. */
    note: string | null;
  };

/** Immutable imported cells. `payload` is encoded by src/domain/spreadsheet, in under 500 KB. */
export type CellChunk = EntityMetadata & { sheetId: string; payload: string };

export type Comment = EntityMetadata & {
  /** A cell id in `cellComments`, a block id in `blockComments`. */
  targetId: string;
  authorId: string;
  body: string;
  mentionIds: string[];
  resolved: boolean;
  createdAt: number;
  editedAt: number | null;
};

export type Message = EntityMetadata & {
  authorId: string;
  text: string;
  mentionIds: string[];
  /** Strictly increasing for the messages of one device. */
  sentAt: number;
  editedAt: number | null;
};

export type ChangeLogEntry = EntityMetadata &
  Change & {
    actorId: string;
    at: number;
    /** How many targets the entry groups; `targetId` and `excerpt` describe the last. */
    count: number;
  };

export type EntityMap = {
  threads: Thread;
  memberships: Membership;
  blocks: Block;
  tasks: Task;
  sheets: Sheet;
  cells: Cell;
  cellChunks: CellChunk;
  cellComments: Comment;
  blockComments: Comment;
  messages: Message;
  changeLog: ChangeLogEntry;
};

export type CollectionName = keyof EntityMap;
export type Entity = EntityMap[CollectionName];
export type EntityKey = { collection: CollectionName; id: string };
/** An entity together with its collection, as it is stored and transferred. */
export type EntityRecord = {
  [Name in CollectionName]: { collection: Name; entity: EntityMap[Name] };
}[CollectionName];

export type ContentCollectionName = Exclude<CollectionName, 'threads'>;

const COMMON_COLLECTIONS = ['memberships', 'messages', 'changeLog'] as const;
const SHEET_COLLECTIONS = ['sheets', 'cells', 'cellChunks', 'cellComments'] as const;

/** The collections that hold the content of each thread type. */
export const CONTENT_COLLECTIONS: Record<ThreadType, readonly ContentCollectionName[]> = {
  document: [...COMMON_COLLECTIONS, 'blocks', 'blockComments', ...SHEET_COLLECTIONS],
  spreadsheet: [...COMMON_COLLECTIONS, ...SHEET_COLLECTIONS],
  tasklist: [...COMMON_COLLECTIONS, 'tasks'],
  chat: COMMON_COLLECTIONS,
};

export function formatEntityKey({ collection, id }: EntityKey): string {
  return `${collection}/${id}`;
}

export function getRecordKey({ collection, entity }: EntityRecord): EntityKey {
  return { collection, id: entity.id };
}

export function isLive(entity: EntityMetadata): boolean {
  return entity.deletedAt === null;
}
