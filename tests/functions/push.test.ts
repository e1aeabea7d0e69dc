import {
  type Account,
  createBatch,
  createTeam,
  createThread,
  firestore,
  listDocuments,
  sendBatch,
  sendMessage,
  shareThread,
  submitOperations,
} from './support';

import { DEFAULT_NOTIFICATION_SETTINGS } from '../../src/domain/api';
import { createId } from '../../src/domain/ids';

let alex: Account;
let maya: Account;
let tom: Account;
let threadId: string;

async function registerDevice({ userId }: Account) {
  const token = createId();
  await firestore.doc(`deviceTokens/${token}`).set({ userId, token, platform: 'ios' });
  return token;
}

beforeAll(async () => {
  ({ owner: alex, editor: maya, commenter: tom } = await createTeam());
  for (const account of [alex, maya, tom]) await registerDevice(account);
});

beforeEach(async () => {
  threadId = await createThread(alex, 'document', 'Launch plan');
  await shareThread(alex, threadId, maya);
  await shareThread(alex, threadId, tom, 'commenter');
});

const listPushes = () => listDocuments('pushNotifications', 'threadId', threadId);

/** Returns "<first name>: <kind>" for each push of the thread. */
async function describePushes() {
  const names = { [alex.userId]: 'Alex', [maya.userId]: 'Maya', [tom.userId]: 'Tom' };
  return (await listPushes()).map(({ userId, kind }) => `${names[userId]}: ${kind}`).sort();
}

it('notifies every other member of a message', async () => {
  const id = await sendMessage(alex, threadId, 'Hello');

  expect(await describePushes()).toEqual(['Maya: message', 'Tom: message']);
  expect((await listPushes())[0]).toMatchObject({
    actorName: 'Alex Rivera',
    threadTitle: 'Launch plan',
    text: 'Hello',
    target: { collection: 'messages', id },
  });
});

it('notifies a mentioned member once, and never the author', async () => {
  await sendMessage(alex, threadId, '@Maya @Alex', [maya, alex]);

  expect(await describePushes()).toEqual(['Maya: mention', 'Tom: message']);
});

it('notifies the other members of a comment', async () => {
  await submitOperations(tom, threadId, [
    {
      type: 'addComment',
      collection: 'blockComments',
      id: createId(),
      targetId: createId(),
      body: 'Is this final?',
      mentionIds: [],
    },
  ]);

  expect(await describePushes()).toEqual(['Alex: comment', 'Maya: comment']);
});

it('notifies only the assignee, and only of an assignment by someone else', async () => {
  threadId = await createThread(alex, 'tasklist', 'Groceries');
  await shareThread(alex, threadId, maya);
  await shareThread(alex, threadId, tom);
  const id = createId();

  await submitOperations(alex, threadId, [
    { type: 'saveTask', id, fields: { text: 'Cake', order: 1, assigneeId: maya.userId } },
    {
      type: 'saveTask',
      id: createId(),
      fields: { text: 'Tea', order: 2, assigneeId: alex.userId },
    },
  ]);
  await submitOperations(alex, threadId, [{ type: 'saveTask', id, fields: { text: 'Pie' } }]);

  expect(await describePushes()).toEqual(['Maya: assignment']);
});

it('sends nothing twice when a batch is replayed', async () => {
  const batch = createBatch(alex, threadId, [
    { type: 'sendMessage', id: createId(), text: 'Hello', mentionIds: [] },
  ]);
  await sendBatch(alex, batch);
  const firstPushes = await listPushes();

  await sendBatch(alex, batch);

  expect(firstPushes).toHaveLength(2);
  expect(await listPushes()).toEqual(firstPushes);
});

it('skips a member who muted the thread', async () => {
  await submitOperations(tom, threadId, [{ type: 'saveMembership', fields: { isMuted: true } }]);

  await sendMessage(alex, threadId, '@Tom', [tom]);

  expect(await describePushes()).toEqual(['Maya: message']);
});

it('skips a removed member, also when mentioned', async () => {
  await alex.call('removeMember', { threadId, userId: tom.userId });

  await sendMessage(alex, threadId, '@Tom', [tom]);

  expect(await describePushes()).toEqual(['Maya: message']);
});

it('skips a member who turned the kind off', async () => {
  const user = firestore.doc(`users/${maya.userId}`);
  await user.update({ 'notificationSettings.message': false });

  await sendMessage(alex, threadId, 'Hello');

  await user.update({ notificationSettings: DEFAULT_NOTIFICATION_SETTINGS });
  expect(await describePushes()).toEqual(['Tom: message']);
});

it('writes one notification for each device', async () => {
  const token = await registerDevice(maya);

  await sendMessage(alex, threadId, 'Hello');

  await firestore.doc(`deviceTokens/${token}`).delete();
  expect(await describePushes()).toEqual(['Maya: message', 'Maya: message', 'Tom: message']);
});

it('removes the notifications of a deleted message, which hold its text', async () => {
  const id = await sendMessage(alex, threadId, 'Wrong chat');

  await submitOperations(alex, threadId, [{ type: 'deleteMessage', id }]);

  expect(await listPushes()).toEqual([]);
});

it('ignores different operations that arrive under the id of an applied batch', async () => {
  const id = await sendMessage(alex, threadId, 'Hello');
  const batch = createBatch(tom, threadId, [{ type: 'saveMembership', fields: { lastReadAt: 1 } }]);
  await sendBatch(tom, batch);
  const { operations } = createBatch(tom, threadId, [
    { type: 'sendMessage', id, text: 'Hello', mentionIds: [] },
    { type: 'deleteMessage', id },
  ]);

  await sendBatch(tom, { ...batch, operations });

  expect(await describePushes()).toEqual(['Maya: message', 'Tom: message']);
});
