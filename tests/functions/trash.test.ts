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
  submitOperations,
} from './support';

import {
  purgeExpiredData,
  RECORD_RETENTION_MS,
} from '../../functions/src/retention/purgeExpiredData';
import { DAY_MS } from '../../src/domain/api';
import { createId } from '../../src/domain/ids';

jest.mock('firebase-functions/logger');

const MARGIN_MS = 5 * 60_000;

let alex: Account;
let maya: Account;
let threadId: string;

beforeAll(async () => {
  alex = await createAccount('Alex Rivera');
  maya = await createAccount('Maya Chen');
});

beforeEach(async () => {
  threadId = await createThread(alex, 'document', 'Notes', listDocumentOperations('Agenda'));
  await shareThread(alex, threadId, maya);
});

const readThread = () => readEntity('threads', threadId, threadId);
const runPurge = async () => purgeExpiredData.run({ scheduleTime: new Date().toISOString() });

async function deleteThreadInPast(ageMs: number) {
  await alex.call('deleteThread', { threadId });
  await firestore.doc(`threads/${threadId}`).update({ deletedAt: Date.now() - ageMs });
}

describe('a deleted thread', () => {
  it("leaves every Inbox but the owner's, and accepts no more writes", async () => {
    await alex.call('deleteThread', { threadId });

    expect((await readThread())?.memberIds).toEqual([alex.userId]);
    await expect(sendMessage(maya, threadId, 'Hello')).rejects.toThrow('notMember');
    await expect(sendMessage(alex, threadId, 'Hello')).rejects.toThrow('notMember');
    await expect(shareThread(alex, threadId, maya)).rejects.toThrow('PERMISSION_DENIED');
  });

  it('keeps its deletion time when the request is repeated', async () => {
    await deleteThreadInPast(DAY_MS);
    const thread = await readThread();

    await alex.call('deleteThread', { threadId });

    expect(await readThread()).toEqual(thread);
  });

  it('comes back for its members', async () => {
    await deleteThreadInPast(30 * DAY_MS - MARGIN_MS);

    expect(await alex.call('restoreThread', { threadId })).toEqual({ status: 'done' });

    expect((await readThread())?.memberIds.sort()).toEqual([alex.userId, maya.userId].sort());
    await sendMessage(maya, threadId, 'Back again');
  });

  it('does not come back for a member who was removed', async () => {
    await alex.call('removeMember', { threadId, userId: maya.userId });
    await alex.call('deleteThread', { threadId });

    await alex.call('restoreThread', { threadId });

    expect((await readThread())?.memberIds).toEqual([alex.userId]);
  });

  it('cannot be restored after 30 days', async () => {
    await deleteThreadInPast(30 * DAY_MS + MARGIN_MS);

    expect(await alex.call('restoreThread', { threadId })).toEqual({ status: 'expired' });
  });
});

describe('the purge', () => {
  it('keeps a live thread, and one deleted just under 30 days ago', async () => {
    const liveThreadId = await createThread(alex, 'chat', 'Live');
    await deleteThreadInPast(30 * DAY_MS - MARGIN_MS);

    await runPurge();

    expect(await readEntity('threads', liveThreadId, liveThreadId)).toBeDefined();
    expect(await readThread()).toBeDefined();
    expect(await listDocuments('blocks', 'threadId', threadId)).toHaveLength(1);
  });

  it('leaves nothing of a thread deleted just over 30 days ago', async () => {
    await submitOperations(maya, threadId, listDiscussionOperations('Looks good'));
    await alex.call('addMember', { threadId, email: createUniqueEmail(), role: 'editor' });
    for (const name of ['tasks', 'cellChunks', 'importJobs', 'exportJobs', 'pushNotifications']) {
      await firestore.collection(name).add({ threadId, createdAt: Date.now() });
    }
    await deleteThreadInPast(30 * DAY_MS + MARGIN_MS);

    await runPurge();

    expect(await findDocumentsContaining(threadId)).toEqual([]);
  });

  it('finishes a thread of several pages after an interruption', async () => {
    await runPurge();
    const batch = firestore.batch();
    for (let count = 0; count < 900; count += 1) {
      batch.create(firestore.collection('messages').doc(), { threadId });
    }
    await batch.commit();
    await deleteThreadInPast(31 * DAY_MS);
    await interruptWrites(1, runPurge);
    expect(await listDocuments('messages', 'threadId', threadId)).toHaveLength(500);

    await runPurge();

    expect(await listDocuments('messages', 'threadId', threadId)).toEqual([]);
    expect(await readThread()).toBeUndefined();
  });

  it.each([
    ['signInCodes', 'expiresAt', 0],
    ['rateLimits', 'expiresAt', 0],
    ['importJobs', 'createdAt', RECORD_RETENTION_MS],
    ['exportJobs', 'createdAt', RECORD_RETENTION_MS],
    ['pushNotifications', 'createdAt', RECORD_RETENTION_MS],
  ])('clears only the expired %s', async (name, field, retentionMs) => {
    const marker = createId();
    const boundary = Date.now() - retentionMs;
    await firestore.collection(name).add({ marker, [field]: boundary - MARGIN_MS });
    await firestore.collection(name).add({ marker, [field]: boundary + MARGIN_MS });

    await runPurge();

    expect(await listDocuments(name, 'marker', marker)).toEqual([
      { marker, [field]: boundary + MARGIN_MS },
    ]);
  });
});
