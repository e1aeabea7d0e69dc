import {
  type Account,
  createAccount,
  createThread,
  createUniqueEmail,
  firestore,
  listDocuments,
  listMails,
  readEntity,
  saveDisplayName,
  shareThread,
  signIn,
  waitForServer,
} from './support';

import { consumeRateLimit } from '../../functions/src/common/rateLimit';
import { getInvitationRateLimit } from '../../functions/src/members/addMember';
import { LIMITS } from '../../src/domain/limits';

let alex: Account;
let maya: Account;
let tom: Account;
let threadId: string;

beforeAll(async () => {
  alex = await createAccount('Alex Rivera');
  maya = await createAccount('Maya Chen');
  tom = await createAccount('Tom Okafor');
});

beforeEach(async () => {
  threadId = await createThread(alex, 'chat', 'Design team');
});

const readThread = () => readEntity('threads', threadId, threadId);
const readMembership = ({ userId }: Account) => readEntity('memberships', threadId, userId);
const listChanges = () => listDocuments('changeLog', 'threadId', threadId);
const listInvitations = () => listDocuments('invitations', 'threadId', threadId);
const addEditor = (email: string) => alex.call('addMember', { threadId, email, role: 'editor' });

describe('adding a member', () => {
  it('copies their profile, lists them and logs the change', async () => {
    expect(await addEditor(maya.email.toUpperCase())).toEqual({
      status: 'added',
      userId: maya.userId,
    });

    expect(await readMembership(maya)).toMatchObject({ role: 'editor', displayName: 'Maya Chen' });
    expect((await readThread())?.memberIds).toEqual([alex.userId, maya.userId]);
    expect(await listChanges()).toContainEqual(
      expect.objectContaining({
        kind: 'memberJoined',
        actorId: alex.userId,
        subjectId: maya.userId,
      }),
    );
  });

  it('leaves the role of an existing member alone', async () => {
    expect(await addEditor(alex.email)).toEqual({ status: 'alreadyMember' });
    expect((await readMembership(alex))?.role).toBe('owner');
  });

  it('gives a returning member a higher version, which replicas accept', async () => {
    await addEditor(maya.email);
    await alex.call('removeMember', { threadId, userId: maya.userId });
    const { version } = (await readMembership(maya))!;

    await addEditor(maya.email);

    expect(await readMembership(maya)).toMatchObject({ removedAt: null, version: version + 1 });
  });

  it('counts pending invitations towards the member limit', async () => {
    const memberIds = Array.from({ length: LIMITS.memberCount - 2 }, (_, index) => `user${index}`);
    await firestore.doc(`threads/${threadId}`).update({ memberIds: [alex.userId, ...memberIds] });

    expect(await addEditor(createUniqueEmail())).toEqual({ status: 'invited' });
    expect(await addEditor(maya.email)).toEqual({ status: 'threadFull' });
  });
});

describe('an invitation', () => {
  it('becomes a membership at the first sign-in', async () => {
    const email = createUniqueEmail();
    await alex.call('addMember', { threadId, email, role: 'commenter' });

    const ines = await signIn(email, 'Ines Silva');

    expect((await readMembership(ines))?.role).toBe('commenter');
    expect((await readThread())?.memberIds).toContain(ines.userId);
    expect(await listInvitations()).toEqual([]);
  });

  it('gives no access once withdrawn', async () => {
    const email = createUniqueEmail();
    await addEditor(email);

    await alex.call('withdrawInvitation', { threadId, email });

    expect(await readMembership(await signIn(email, 'Ines Silva'))).toBeUndefined();
  });

  it('is mailed once, and takes the latest role', async () => {
    const email = createUniqueEmail();
    await addEditor(email);
    await alex.call('addMember', { threadId, email, role: 'commenter' });

    expect(await listMails(email)).toHaveLength(1);
    expect(await listInvitations()).toMatchObject([{ email, role: 'commenter' }]);
  });

  it('keeps markup and line breaks in a title as text', async () => {
    const email = createUniqueEmail();
    threadId = await createThread(alex, 'chat', '<b>Q&A</b>\r\nNotes: 1');

    await addEditor(email);

    const [mail] = await listMails(email);
    expect(mail?.subject).toBe('Alex Rivera invited you to “<b>Q&A</b> Notes: 1” on Sheaf');
    expect(mail?.html).toContain('&lt;b&gt;Q&amp;A&lt;/b&gt;');
    expect(mail?.html).not.toContain('<b>');
  });

  it('is neither stored nor mailed past the rate limit', async () => {
    const email = createUniqueEmail();
    threadId = await createThread(tom, 'chat', 'Neighbours');
    const limit = getInvitationRateLimit(tom.userId);
    // The next window is used up too, in case it begins during this test.
    for (const now of [Date.now(), Date.now() + limit.windowMs]) {
      for (let count = 0; count < limit.maxCount; count += 1) await consumeRateLimit(limit, now);
    }

    const result = await tom.call('addMember', { threadId, email, role: 'editor' });

    expect(result.status).toBe('rateLimited');
    expect([await listMails(email), await listInvitations()]).toEqual([[], []]);
  });

  it('to a thread in Trash takes effect when the thread is restored', async () => {
    const email = createUniqueEmail();
    await addEditor(email);
    await alex.call('deleteThread', { threadId });
    const ines = await signIn(email, 'Ines Silva');
    expect((await readThread())?.memberIds).toEqual([alex.userId]);

    await alex.call('restoreThread', { threadId });

    expect((await readThread())?.memberIds).toContain(ines.userId);
  });
});

describe('managing members', () => {
  beforeEach(() => shareThread(alex, threadId, maya));

  it('changes a role and logs it once, also when the request is repeated', async () => {
    const request = { threadId, userId: maya.userId, role: 'commenter' } as const;
    await alex.call('setMemberRole', request);
    await alex.call('setMemberRole', request);

    expect((await readMembership(maya))?.role).toBe('commenter');
    expect((await listChanges()).filter(({ kind }) => kind === 'roleChanged')).toHaveLength(1);
  });

  it('reports a role change for someone who is not a member', async () => {
    const request = { threadId, userId: tom.userId, role: 'editor' } as const;

    expect(await alex.call('setMemberRole', request)).toEqual({ status: 'notMember' });
  });

  it('removes a member and keeps their name for History', async () => {
    await alex.call('removeMember', { threadId, userId: maya.userId });

    expect((await readThread())?.memberIds).toEqual([alex.userId]);
    expect(await readMembership(maya)).toMatchObject({
      removedAt: expect.any(Number),
      displayName: 'Maya Chen',
    });
  });

  it('never leaves a thread without its owner', async () => {
    const request = { threadId, userId: alex.userId };

    await expect(alex.call('removeMember', request)).rejects.toThrow('INVALID_ARGUMENT');
    await expect(alex.call('setMemberRole', { ...request, role: 'editor' })).rejects.toThrow(
      'INVALID_ARGUMENT',
    );
  });
});

describe('leaving', () => {
  it('removes the member, also when the request is repeated', async () => {
    await shareThread(alex, threadId, maya);

    await maya.call('leaveThread', { threadId });
    await maya.call('leaveThread', { threadId });

    expect((await readThread())?.memberIds).toEqual([alex.userId]);
    expect((await listChanges()).filter(({ kind }) => kind === 'memberLeft')).toHaveLength(1);
  });

  it('passes ownership to the first editor', async () => {
    await shareThread(alex, threadId, tom, 'commenter');
    await shareThread(alex, threadId, maya, 'editor');

    await alex.call('leaveThread', { threadId });

    expect(await readThread()).toMatchObject({
      ownerId: maya.userId,
      memberIds: [tom.userId, maya.userId],
    });
    expect((await readMembership(maya))?.role).toBe('owner');
    await expect(alex.call('deleteThread', { threadId })).rejects.toThrow('PERMISSION_DENIED');
  });

  it('deletes a thread that has only former members besides the owner', async () => {
    await shareThread(alex, threadId, maya);
    await maya.call('leaveThread', { threadId });

    await alex.call('leaveThread', { threadId });

    expect((await readThread())?.deletedAt).toEqual(expect.any(Number));
  });
});

it('copies a new name to memberships without reordering the Inbox', async () => {
  const ines = await createAccount('Ines Silva');
  await shareThread(alex, threadId, ines);
  const { version, lastActivityAt } = (await readThread())!;

  await saveDisplayName(ines, 'Ines Costa');

  await waitForServer(async () => (await readMembership(ines))?.displayName === 'Ines Costa');
  expect(await readThread()).toMatchObject({ version: version + 1, lastActivityAt });
});
