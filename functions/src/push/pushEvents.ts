import type { NotificationKind, PushNotification, User } from '../../../src/domain/api';
import {
  type CollectionName,
  type EntityMap,
  type EntityRecord,
  isLive,
} from '../../../src/domain/entities';
import type { Operation } from '../../../src/domain/operations/operation';

/** A long offline queue arrives as one batch, which must not become a hundred notifications. */
export const MAX_PUSHES_PER_KIND_AND_BATCH = 5;

export interface CommittedBatch {
  threadId: string;
  actorId: string;
  /** The operations that were not refused. */
  operations: readonly { id: string; operation: Operation }[];
  /** The current state of the entities that the batch touched. */
  records: readonly EntityRecord[];
}

export type PushEvent = {
  /** The id of the operation that caused the event. */
  id: string;
  target: PushNotification['target'];
  text: string;
} & (
  { kind: 'message' | 'comment'; mentionIds: string[] } | { kind: 'assignment'; assigneeId: string }
);

export interface Delivery {
  event: PushEvent;
  kind: NotificationKind;
}

function findLiveEntity<Name extends CollectionName>(
  records: readonly EntityRecord[],
  target: { collection: Name; id: string },
): EntityMap[Name] | undefined {
  const record = records.find(
    ({ collection, entity }) => collection === target.collection && entity.id === target.id,
  );
  return record && isLive(record.entity) ? (record.entity as EntityMap[Name]) : undefined;
}

function createPushEvent(
  id: string,
  operation: Operation,
  { actorId, records }: CommittedBatch,
): PushEvent | undefined {
  if (operation.type === 'sendMessage') {
    const target = { collection: 'messages', id: operation.id } as const;
    const message = findLiveEntity(records, target);
    if (message?.authorId !== actorId) return undefined;
    return { id, target, kind: 'message', text: message.text, mentionIds: message.mentionIds };
  }
  if (operation.type === 'addComment') {
    const target = { collection: operation.collection, id: operation.id };
    const comment = findLiveEntity(records, target);
    if (comment?.authorId !== actorId) return undefined;
    return { id, target, kind: 'comment', text: comment.body, mentionIds: comment.mentionIds };
  }
  if (operation.type === 'saveTask' && operation.fields.assigneeId) {
    const target = { collection: 'tasks', id: operation.id } as const;
    const task = findLiveEntity(records, target);
    if (task?.assigneeId !== operation.fields.assigneeId) return undefined;
    return { id, target, kind: 'assignment', text: task.text, assigneeId: task.assigneeId };
  }
  return undefined;
}

/** Leaves out an event whose subject has since been deleted or reassigned. */
export function listPushEvents(batch: CommittedBatch): PushEvent[] {
  return batch.operations.flatMap(
    ({ id, operation }) => createPushEvent(id, operation, batch) ?? [],
  );
}

/** The kinds under which `event` concerns `userId`, most specific first. */
function listKinds(event: PushEvent, userId: string): NotificationKind[] {
  if (event.kind === 'assignment') return event.assigneeId === userId ? ['assignment'] : [];
  return event.mentionIds.includes(userId) ? ['mention', event.kind] : [event.kind];
}

/** Returns at most one delivery for each event, of a kind that `recipient` has not turned off. */
export function listDeliveries(
  events: readonly PushEvent[],
  recipient: Pick<User, 'id' | 'notificationSettings'>,
): Delivery[] {
  const deliveries = events.flatMap((event) => {
    const kind = listKinds(event, recipient.id).find(
      (candidate) => recipient.notificationSettings[candidate],
    );
    return kind ? [{ event, kind }] : [];
  });
  return deliveries.filter(({ kind }, index) => {
    const laterCount = deliveries.slice(index + 1).filter((later) => later.kind === kind).length;
    return laterCount < MAX_PUSHES_PER_KIND_AND_BATCH;
  });
}

/** The ids of the messages and comments that the batch deleted. */
export function listDeletedTargetIds({ operations, records }: CommittedBatch): string[] {
  const tombstoneIds = new Set(
    records.filter(({ entity }) => !isLive(entity)).map(({ entity }) => entity.id),
  );
  return operations.flatMap(({ operation }) => {
    const isDeletion = operation.type === 'deleteMessage' || operation.type === 'deleteComment';
    return isDeletion && tombstoneIds.has(operation.id) ? [operation.id] : [];
  });
}
