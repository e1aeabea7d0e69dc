import { GrpcStatus } from 'firebase-admin/firestore';
import type { PushNotification, User } from '../../../src/domain/api';
import type { Membership } from '../../../src/domain/entities';
import { isActiveMember } from '../../../src/domain/permissions';
import { createExcerpt } from '../../../src/domain/text';
import { firestore } from '../common/admin';
import { getEntityReference } from '../common/entities';
import { hashText } from '../common/hash';
import { deleteDocuments, queryByField } from '../common/queries';
import { getUserReference } from '../common/users';
import {
  type CommittedBatch,
  listDeletedTargetIds,
  listDeliveries,
  listPushEvents,
  type PushEvent,
} from './pushEvents';

const PUSH_TEXT_LENGTH = 200;
// Users write their own tokens, and one user's excess must not stall everyone's messages.
const MAX_DEVICES_PER_USER = 50;

interface Device {
  token: string;
  user: User;
}

async function readDevices(userId: string): Promise<Device[]> {
  const [userSnapshot, tokens] = await Promise.all([
    getUserReference(userId).get(),
    queryByField('deviceTokens', 'userId', '==', userId).limit(MAX_DEVICES_PER_USER).get(),
  ]);
  const user = userSnapshot.data() as User | undefined;
  return user ? tokens.docs.map(({ id }) => ({ token: id, user })) : [];
}

async function composePushNotifications(
  { threadId, actorId }: CommittedBatch,
  events: PushEvent[],
): Promise<PushNotification[]> {
  const [thread, memberships] = await Promise.all([
    getEntityReference('threads', threadId, threadId).get(),
    queryByField('memberships', 'threadId', '==', threadId).get(),
  ]);
  const members = memberships.docs
    .map((snapshot) => snapshot.data() as Membership)
    .filter(isActiveMember);
  const actor = members.find(({ userId }) => userId === actorId);
  if (!actor) return [];

  const recipients = members.filter((member) => member !== actor && !member.isMuted);
  const devices = (await Promise.all(recipients.map(({ userId }) => readDevices(userId)))).flat();
  const now = Date.now();
  return devices.flatMap(({ token, user }) =>
    listDeliveries(events, user).map(({ event, kind }, index) => ({
      id: hashText([threadId, actorId, event.id, token].join('/')),
      userId: user.id,
      token,
      kind,
      threadId,
      threadTitle: thread.get('title'),
      actorId,
      actorName: actor.displayName,
      text: createExcerpt(event.text, PUSH_TEXT_LENGTH),
      target: event.target,
      createdAt: now + index,
    })),
  );
}

/** An id derives from its cause and token, so a replayed batch finds its documents present. */
async function createPushNotifications(notifications: PushNotification[]): Promise<void> {
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = notifications.map((notification) =>
    writer
      .create(firestore.collection('pushNotifications').doc(notification.id), notification)
      .catch((error: { code: GrpcStatus }) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }),
  );
  await Promise.all([...writes, writer.close()]);
}

/** A deleted message or comment loses its text, of which its notifications hold a copy. */
async function deleteObsoleteNotifications(batch: CommittedBatch): Promise<void> {
  for (const targetId of listDeletedTargetIds(batch)) {
    const query = queryByField('pushNotifications', 'target.id', '==', targetId);
    await deleteDocuments(query.where('threadId', '==', batch.threadId));
  }
}

/** Call after a batch is committed and after each replay. It sends no notification twice. */
export async function sendPushNotifications(batch: CommittedBatch): Promise<void> {
  await deleteObsoleteNotifications(batch);
  const events = listPushEvents(batch);
  if (events.length === 0) return;
  await createPushNotifications(await composePushNotifications(batch, events));
}
