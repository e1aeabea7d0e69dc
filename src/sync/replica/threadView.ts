import type {
  ChangeLogEntry,
  CollectionName,
  Entity,
  EntityKey,
  EntityMap,
  Message,
} from '../../domain/entities';
import { getOrCreate } from '../../domain/maps';
import { createEmitter } from '../emitter';
import type { InboxReplica } from '../inbox/inboxReplica';
import type { OperationQueue } from '../queue/operationQueue';
import type { ThreadLoadState, ThreadView, WindowedCollectionName } from '../types';
import { compareByWindowTime, getWindowTime, isWindowed, WINDOWED_COLLECTIONS } from './cursor';
import {
  applyPendingOperations,
  createProjection,
  type EntityReader,
  type Identity,
  type PendingChange,
} from './projection';
import type { ThreadReplica } from './threadReplica';

export type ProjectedThreadView = ThreadView & {
  /** Projects the entities again after their pending operations or the Inbox's copies changed. */
  refresh(keys: readonly EntityKey[]): void;
  listPendingChanges(): PendingChange[];
  setUnreachable(isUnreachable: boolean): void;
};

type ViewOptions = {
  threadId: string;
  identity: Identity;
  replica: ThreadReplica;
  queue: OperationQueue;
  inbox: InboxReplica;
};

type OverlayEntry = { entity: Entity; pendingChange: PendingChange | null };

export function createThreadView(options: ViewOptions): ProjectedThreadView {
  const { threadId, identity, replica, queue, inbox } = options;
  const { userId } = identity.profile;
  const emitter = createEmitter<[readonly EntityKey[]]>();
  // The entities that differ from the replica's, in the order that they were first edited.
  const overlays = new Map<CollectionName, Map<string, OverlayEntry>>();
  const cachedLists = new Map<CollectionName, readonly Entity[]>();
  const listedWindowStarts = { messages: 0, changeLog: 0 };
  let isUnreachable = false;

  const getOverlay = (collection: CollectionName): Map<string, OverlayEntry> =>
    getOrCreate(overlays, collection, () => new Map());

  const getEntity: EntityReader = (collection, id) =>
    (getOverlay(collection).get(id)?.entity as EntityMap[typeof collection] | undefined) ??
    replica.getEntity(collection, id);

  const getWindowStart = (collection: WindowedCollectionName): number =>
    replica.getCursor()?.windowStarts[collection] ?? 0;

  function projectEntity({ collection, id }: EntityKey): OverlayEntry | null {
    // The Inbox projects these two, because it needs them without loading the thread.
    if (collection === 'threads' || (collection === 'memberships' && id === userId)) {
      const head = inbox.getHead(threadId);
      const entity = collection === 'threads' ? head.thread : head.membership;
      return entity ? { entity, pendingChange: null } : null;
    }
    const operations = queue.listOperations(threadId, { collection, id });
    if (operations.length === 0) return null;
    const projection = createProjection(threadId, identity, (name, entityId) =>
      name === collection ? replica.getEntity(name, entityId) : getEntity(name, entityId),
    );
    const pendingChange = applyPendingOperations(projection, operations);
    const entity = projection.getEntity(collection, id);
    return entity ? { entity, pendingChange } : null;
  }

  function projectEntities(keys: readonly EntityKey[]): void {
    for (const key of keys) {
      const entry = projectEntity(key);
      if (entry) getOverlay(key.collection).set(key.id, entry);
      else getOverlay(key.collection).delete(key.id);
      cachedLists.delete(key.collection);
    }
  }

  function refresh(keys: readonly EntityKey[]): void {
    // A pending cell applies only once its sheet is there.
    const waitingKeys = keys.some(({ collection }) => collection === 'sheets')
      ? queue.listTargetKeys(threadId).filter((key) => !getOverlay(key.collection).has(key.id))
      : [];
    const allKeys = [...keys, ...waitingKeys];
    projectEntities(allKeys);
    emitter.emit(allKeys);
  }

  function buildList(collection: CollectionName): Entity[] {
    let confirmed: Entity[] = replica.listEntities(collection);
    if (isWindowed(collection)) {
      confirmed = (confirmed as (Message | ChangeLogEntry)[])
        .filter((entity) => getWindowTime(entity) >= getWindowStart(collection))
        .sort(compareByWindowTime);
    }
    const overlay = getOverlay(collection);
    if (overlay.size === 0) return confirmed;
    const unconfirmed = [...overlay.values()]
      .map(({ entity }) => entity)
      .filter(({ id }) => replica.getEntity(collection, id) === undefined);
    return [...confirmed.map((entity) => overlay.get(entity.id)?.entity ?? entity), ...unconfirmed];
  }

  function getLoadState(): ThreadLoadState {
    if (!replica.isLoaded()) return 'loading';
    const isNew = queue
      .listOperations(threadId, { collection: 'threads', id: threadId })
      .some(({ operation }) => operation.type === 'createThread');
    if (isNew || replica.getCursor()) return 'ready';
    return isUnreachable ? 'unavailable' : 'loading';
  }

  replica.subscribe((changedKeys) => {
    for (const collection of WINDOWED_COLLECTIONS) {
      if (listedWindowStarts[collection] === getWindowStart(collection)) continue;
      listedWindowStarts[collection] = getWindowStart(collection);
      cachedLists.delete(collection);
    }
    refresh(changedKeys);
  });
  projectEntities([...inbox.listHeadKeys(threadId), ...queue.listTargetKeys(threadId)]);

  return {
    threadId,
    getLoadState,
    getEntity,
    listEntities: <Name extends CollectionName>(collection: Name) =>
      getOrCreate(cachedLists, collection, () => buildList(collection)) as EntityMap[Name][],
    isPending: (collection, id) => queue.listOperations(threadId, { collection, id }).length > 0,
    hasOlder: (collection) => getWindowStart(collection) > 0,
    subscribe: emitter.subscribe,
    refresh,
    listPendingChanges: () =>
      [...overlays.values()]
        .flatMap((overlay) => [...overlay.values()])
        .flatMap(({ pendingChange }) => pendingChange ?? []),
    setUnreachable(value) {
      if (isUnreachable === value) return;
      isUnreachable = value;
      emitter.emit([]);
    },
  };
}
