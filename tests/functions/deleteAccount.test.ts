import {
  type Account,
  createAccount,
  createThread,
  createUniqueEmail,
  findDocumentsContaining,
  firestore,
  interruptWrites,
  listDiscussionOperations,
  listDocumentOperations,
  listDocuments,
  readEntity,
  sendMessage,
  shareThread,
  signIn,
  submitOperations,
  waitForServer,
} from './support';

import { auth } from '../../functions/src/common/admin';
import { eraseAccount } from '../../functions/src/retention/eraseAccount';
import { purgeExpiredData } from '../../functions/src/retention/purgeExpiredData';
import { DAY_MS } from '../../src/domain/api';
import { createId } from '../../src/domain/ids';

// Each person takes about 20 requests to set up, and several functions start cold.
jest.setTimeout(180_000);

let maya: Account;

beforeAll(async () => {
  maya = await createAccount('Maya Chen');
  const token = createId();
  await firestore.doc(`deviceTokens/${token}`).set({ userId: maya.userId, token, platform: 'ios' });
});

/** A person with a unique name and unique text in every kind of thread that they can be in. */
async function createPersonWithData() {
  const person = await createAccount(`Robin ${createId()}`);
  const { userId } = person;
  const text = `Private ${createId()}`;
  const threadIds = {
    shared: await createThread(person, 'document', 'Shared', listDocumentOperations('Agenda')),
    unshared: await createThread(person, 'document', 'Diary', listDocumentOperations(text)),
    trashed: await createThread(person, 'document', 'Draft', listDocumentOperations(text)),
    joined: await createThread(maya, 'document', 'Joined'),
    left: await createThread(maya, 'document', 'Left'),
  };
  await shareThread(person, threadIds.shared, maya, 'commenter');
  await shareThread(person, threadIds.trashed, maya);
  await shareThread(maya, threadIds.joined, person);
  await shareThread(maya, threadIds.left, person);
  for (const threadId of Object.values(threadIds)) {
    await submitOperations(person, threadId, listDiscussionOperations(text));
  }
  await person.call('deleteThread', { threadId: threadIds.trashed });
  await person.call('leaveThread', { threadId: threadIds.left });
  await person.call('addMember', {
    threadId: threadIds.shared,
    email: createUniqueEmail(),
    role: 'editor',
  });
  await firestore.collection('contacts').add({ ownerId: userId, name: text });
  for (const name of ['deviceTokens', 'importJobs', 'exportJobs', 'pushNotifications']) {
    await firestore.collection(name).add({ userId, token: createId(), text });
  }
  const findTraces = () => findDocumentsContaining(person.email, person.displayName, text);
  return { person, threadIds, findTraces };
}

describe('after deleteAccount', () => {
  let data: Awaited<ReturnType<typeof createPersonWithData>>;
  let deletionTime: number;

  beforeAll(async () => {
    data = await createPersonWithData();
    const { userId } = data.person;
    await sendMessage(maya, data.threadIds.joined, 'Still here');
    deletionTime = Date.now();
    await data.person.call('deleteAccount', { userId });
    // The erasure deletes these last.
    await waitForServer(
      async () => (await listDocuments('pushNotifications', 'userId', userId)).length === 0,
    );
  });

  it("no collection holds the person's address, name, messages or comments", async () => {
    expect(await data.findTraces()).toEqual([]);
  });

  it('the Auth record and the invitations are gone', async () => {
    await expect(auth.getUser(data.person.userId)).rejects.toThrow('no user record');
    expect(await listDocuments('invitations', 'invitedBy', data.person.userId)).toEqual([]);
  });

  it('a shared thread passes to the other member with its content', async () => {
    const threadId = data.threadIds.shared;

    expect(await readEntity('threads', threadId, threadId)).toMatchObject({
      ownerId: maya.userId,
      memberIds: [maya.userId],
    });
    expect(await listDocuments('blocks', 'threadId', threadId)).toHaveLength(1);
  });

  it('an unshared thread and one in Trash are gone', async () => {
    const { unshared, trashed } = data.threadIds;

    expect(await findDocumentsContaining(unshared, trashed)).toEqual([]);
  });

  it("other members' devices get newer versions to replace what they cached", async () => {
    const threadId = data.threadIds.left;
    const [message] = await listDocuments('messages', 'threadId', threadId);
    const membership = await readEntity('memberships', threadId, data.person.userId);
    const thread = await readEntity('threads', threadId, threadId);

    expect(message).toMatchObject({ text: '', version: 2 });
    expect(membership).toMatchObject({ displayName: '', version: 3 });
    for (const entity of [message, membership, thread]) {
      expect(entity?.updatedAt).toBeGreaterThanOrEqual(deletionTime);
    }
  });

  it("other people's messages stay", async () => {
    expect(await listDocuments('messages', 'authorId', maya.userId)).toMatchObject([
      { text: 'Still here' },
    ]);
  });

  it('the same address signs in to an empty account', async () => {
    const { userId } = await signIn(data.person.email, 'New name');

    expect(userId).not.toBe(data.person.userId);
    expect(await listDocuments('memberships', 'userId', userId)).toEqual([]);
  });

  it('the scheduled purge closes the job', async () => {
    const job = firestore.doc(`accountDeletions/${data.person.userId}`);
    await job.update({ createdAt: Date.now() - DAY_MS });

    await purgeExpiredData.run({ scheduleTime: new Date().toISOString() });

    expect((await job.get()).exists).toBe(false);
  });
});

it('an erasure that fails repeatedly still completes', async () => {
  const { person, findTraces } = await createPersonWithData();
  await firestore.doc(`users/${person.userId}`).delete();
  await interruptWrites(1, () => eraseAccount(person.userId));
  await interruptWrites(8, () => eraseAccount(person.userId));
  expect(await findTraces()).not.toEqual([]);

  await eraseAccount(person.userId);

  expect(await findTraces()).toEqual([]);
});

it("refuses to delete an account other than the caller's", async () => {
  await expect(maya.call('deleteAccount', { userId: createId() })).rejects.toThrow(
    'PERMISSION_DENIED',
  );
});
