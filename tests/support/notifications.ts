import type { PushNotification } from '../../src/domain/api';

/** A notification for Alex about a message from Maya. */
export function createNotification(fields: Partial<PushNotification> = {}): PushNotification {
  return {
    id: 'push1',
    userId: 'alex',
    token: 'token',
    kind: 'message',
    threadId: 'thread1',
    threadTitle: 'Design team',
    actorId: 'maya',
    actorName: 'Maya',
    text: 'Lunch?',
    target: { collection: 'messages', id: 'm1' },
    createdAt: Date.now(),
    ...fields,
  };
}
