import type { ContentCollectionName, EntityRecord } from '../domain/entities';
import type { RandomSource } from '../domain/ids';
import type { BatchRequest, BatchResponse } from '../domain/operations/batch';
import type { Unsubscribe, WindowedCollectionName } from './types';

/** The part of AsyncStorage that the app uses. A call with several keys need not be atomic. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** The entities with `updatedAt >= since`. */
export type ChangesQuery = {
  kind: 'changes';
  threadId: string;
  collection: ContentCollectionName;
  since: number;
};

/** The latest `limit` entities, by `sentAt` or `at`, that are no later than `until`. */
export type PageQuery = {
  kind: 'page';
  threadId: string;
  collection: WindowedCollectionName;
  until: number | null;
  limit: number;
};

export type InboxCollectionName = 'threads' | 'memberships';

export type Snapshot = {
  /** The entities that were added or changed since the previous snapshot. */
  records: EntityRecord[];
  /** The thread ids of the whole result; null unless the server has confirmed it is complete. */
  listThreadIds(): string[] | null;
};

/** After `onError` the listener delivers nothing more. */
export type SnapshotObserver = { onSnapshot(snapshot: Snapshot): void; onError(): void };

export type SyncTransport = {
  applyOperations(request: BatchRequest): Promise<BatchResponse>;
  /** Rejects when the server cannot be reached; it never answers from a cache. */
  fetchRecords(query: ChangesQuery | PageQuery): Promise<EntityRecord[]>;
  listenToChanges(query: ChangesQuery, observer: SnapshotObserver): Unsubscribe;
  /** The user's threads, or the user's own memberships including those that have ended. */
  listenToInbox(collection: InboxCollectionName, observer: SnapshotObserver): Unsubscribe;
};

/** Time and randomness, which the simulation replaces with deterministic ones. */
export type Runtime = {
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  getRandomInteger: RandomSource;
};
