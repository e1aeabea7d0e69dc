import type { Change } from '../domain/changes';
import type { MemberProfile } from '../domain/createEntities';
import type {
  CollectionName,
  EntityKey,
  EntityMap,
  Membership,
  Thread,
  ThreadType,
} from '../domain/entities';
import type { Operation } from '../domain/operations/operation';
import type { RefusalReason } from '../domain/operations/result';

export type Unsubscribe = () => void;

/** The shape that React's `useSyncExternalStore` reads. */
export type Observable<State> = {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
};

/** Collections that grow without bound. A device keeps their latest entities. */
export type WindowedCollectionName = 'messages' | 'changeLog';

export type ThreadLoadState =
  /** Reading the local store, or waiting for the first fetch because nothing is cached. */
  | 'loading'
  | 'ready'
  /** Nothing is cached and the server cannot be reached. The fetch is retried by itself. */
  | 'unavailable';

/**
 * What the user sees of one thread: confirmed entities with the pending operations applied.
 * An entity keeps its identity until it changes, and so does each list.
 */
export type ThreadView = {
  threadId: string;
  getLoadState(): ThreadLoadState;
  /** Returns tombstones too. */
  getEntity<Name extends CollectionName>(collection: Name, id: string): EntityMap[Name] | undefined;
  /**
   * Includes tombstones. Messages and change log entries come oldest first, with queued messages
   * last; other collections come in no particular order.
   */
  listEntities<Name extends CollectionName>(collection: Name): readonly EntityMap[Name][];
  isPending(collection: CollectionName, id: string): boolean;
  hasOlder(collection: WindowedCollectionName): boolean;
  /**
   * `changedKeys` names the entities that changed or stopped being pending, local edits included.
   * It is empty when only the load state changed. Local edits notify synchronously.
   */
  subscribe(listener: (changedKeys: readonly EntityKey[]) => void): Unsubscribe;
};

/** A thread's latest event. */
export type ThreadEvent = {
  actorId: string;
  /** Empty for a deleted account. */
  actorName: string;
  at: number;
} & (
  | { type: 'message'; excerpt: string }
  | {
      type: 'change';
      /** Without `lostValues`. */
      change: Change;
      count: number;
      subjectName: string;
      /** The A1 label of the cell that was edited or commented on. */
      cellLabel: string | null;
    }
);

export type InboxItem = {
  thread: Thread;
  membership: Membership;
  /** null until the thread's content has been fetched. */
  lastEvent: ThreadEvent | null;
  lastActivityAt: number;
  /** Other people's unread messages and unseen changes, up to 100 of each. */
  unreadCount: number;
  unreadMessageCount: number;
  /** Unconfirmed edits. Read positions are not counted. */
  pendingCount: number;
  taskProgress: { doneCount: number; totalCount: number } | null;
};

export type InboxState = {
  /** False until the list has come from the server at least once on this device. */
  isLoaded: boolean;
  /** The threads that the user can open, latest activity first. */
  items: readonly InboxItem[];
  itemsById: ReadonlyMap<string, InboxItem>;
  /** Deleted threads that the user owns, latest deletion first. */
  trash: readonly Thread[];
};

/** An edit that the server refused. It stays on the device until the user dismisses it. */
export type RefusedEdit = { id: string; threadId: string; reason: RefusalReason; text: string };

export type SyncStatus = {
  /** False when the device has no network or requests to the server fail. */
  isOnline: boolean;
  /** True while the app is online and a request has been unanswered for a few seconds. */
  isConnectionSlow: boolean;
  /** Unconfirmed edits in all threads. Read positions are not counted. */
  pendingCount: number;
  /** The threads that were muted or unmuted without the server's confirmation yet. */
  pendingMuteCount: number;
  /** The drafts that are not among `refusedEdits`. */
  draftCount: number;
  isStorageFull: boolean;
  refusedEdits: readonly RefusedEdit[];
};

export type SubmitResult = { status: 'queued' } | { status: 'refused'; reason: RefusalReason };

export type SyncClient = {
  userId: string;
  inbox: Observable<InboxState>;
  status: Observable<SyncStatus>;
  /** Returns the same view for as long as the thread is retained. */
  getThreadView(threadId: string): ThreadView;
  /** Loads the thread from the local store and keeps it in memory; `isLive` also listens. */
  retainThread(threadId: string, options: { isLive: boolean }): Unsubscribe;
  /** Runs `read` on the locally stored thread, without any request. */
  readThread<Result>(threadId: string, read: (view: ThreadView) => Result): Promise<Result>;
  /** Rejects when the server cannot be reached. */
  loadOlder(threadId: string, collection: WindowedCollectionName): Promise<void>;
  /** Works offline. Returns the id of the new thread, which is in the Inbox at once. */
  createThread(type: ThreadType, title: string): string;
  /**
   * Queues all of `operations` or none of them, and shows their result at once. Operations on a
   * thread's content need the thread to be retained and loaded.
   */
  submit(threadId: string, operations: readonly Operation[]): SubmitResult;
  /** Read positions are throttled. Call this before the app is suspended. */
  sendReadPositions(): void;
  /** Resolves once the thread has no pending edits; rejects if the device is offline. */
  waitUntilSynced(threadId: string): Promise<void>;
  dismissRefusedEdits(ids: readonly string[]): void;
  /** Unsent text, such as a message being written. Kept across restarts; "" removes it. */
  getDraft(threadId: string, draftName: string): string;
  setDraft(threadId: string, draftName: string, text: string): void;
  setProfile(profile: MemberProfile): void;
  /** Reports the device's network state. Passing true also retries and resubscribes at once. */
  setConnected(isConnected: boolean): void;
  /** Stops all requests, and resolves when the local store has been written. */
  stop(): Promise<void>;
};
