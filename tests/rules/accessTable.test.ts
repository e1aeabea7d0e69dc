import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { CONTENT_COLLECTIONS } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { createUser, getClient, isAllowed, seedDocuments } from './support';

const threadId = createId();
const deletedThreadId = createId();
const USER_IDS = {
  owner: createId(),
  editor: createId(),
  commenter: createId(),
  removedMember: createId(),
  stranger: createId(),
  // An editor whose account was just deleted: the user document is gone, the membership not yet.
  deletedUser: createId(),
  signedOut: null,
};
const { owner, editor, commenter, removedMember, stranger, deletedUser } = USER_IDS;

const MEMBERS = ['owner', 'editor', 'commenter'];
const THREAD_CONTENT = [...new Set(Object.values(CONTENT_COLLECTIONS).flat())];

function createMemberships(id: string, deletedAt: number | null) {
  const members = [
    { userId: owner, role: 'owner', removedAt: null },
    { userId: editor, role: 'editor', removedAt: null },
    { userId: commenter, role: 'commenter', removedAt: null },
    { userId: removedMember, role: 'editor', removedAt: 1 },
    { userId: deletedUser, role: 'editor', removedAt: null },
  ];
  return members.map((member) => [
    `memberships/${id}_${member.userId}`,
    { ...member, threadId: id, deletedAt },
  ]);
}

const TABLE = [
  ...THREAD_CONTENT.map((name) => ({ name, field: 'threadId', value: threadId, readers: MEMBERS })),
  { name: 'invitations', field: 'threadId', value: threadId, readers: ['owner'] },
  ...['importJobs', 'exportJobs', 'pushNotifications'].map((name) => ({
    name,
    field: 'userId',
    value: editor,
    readers: ['editor'],
  })),
  ...['signInCodes', 'idempotencyRecords', 'rateLimits', 'accountDeletions', 'plans'].map(
    (name) => ({ name, field: 'userId', value: owner, readers: [] }),
  ),
];

beforeAll(() =>
  seedDocuments(
    Object.fromEntries([
      ...[owner, editor, commenter, removedMember, stranger].map((id) => [
        `users/${id}`,
        createUser(id),
      ]),
      [`threads/${threadId}`, { memberIds: [owner, editor, commenter, deletedUser] }],
      [`threads/${deletedThreadId}`, { memberIds: [owner], deletedAt: 1 }],
      ...createMemberships(threadId, null),
      ...createMemberships(deletedThreadId, 1),
      ...TABLE.map(({ name, field, value }) => [
        `${name}/${threadId}_item`,
        { threadId, [field]: value },
      ]),
    ]),
  ),
);

async function listAllowedCallers(
  sendRequest: (client: Firestore, userId: string | null) => Promise<unknown>,
) {
  const callers = Object.entries(USER_IDS);
  const results = await Promise.all(
    callers.map(([, userId]) => isAllowed(sendRequest(getClient(userId), userId))),
  );
  return callers.filter((_, index) => results[index]).map(([caller]) => caller);
}

function listByField(client: Firestore, name: string, field: string, value: unknown) {
  return getDocs(query(collection(client, name), where(field, '==', value)));
}

describe.each(TABLE)('$name', ({ name, field, value, readers }) => {
  const documentPath = `${name}/${threadId}_item`;

  it(`allows get to [${readers}]`, async () => {
    expect(await listAllowedCallers((client) => getDoc(doc(client, documentPath)))).toEqual(
      readers,
    );
  });

  it(`allows a list by ${field} to [${readers}]`, async () => {
    expect(await listAllowedCallers((client) => listByField(client, name, field, value))).toEqual(
      readers,
    );
  });

  it('allows an unfiltered list to nobody', async () => {
    expect(await listAllowedCallers((client) => getDocs(collection(client, name)))).toEqual([]);
  });

  it('allows create, update and delete to nobody', async () => {
    const writers = await Promise.all([
      listAllowedCallers((client, userId) =>
        setDoc(doc(client, name, `${threadId}_${createId()}`), { threadId, userId }),
      ),
      listAllowedCallers((client) => updateDoc(doc(client, documentPath), { text: 'Changed' })),
      listAllowedCallers((client) => deleteDoc(doc(client, documentPath))),
    ]);
    expect(writers.flat()).toEqual([]);
  });
});

describe('threads', () => {
  it('allows get to the members', async () => {
    const readers = await listAllowedCallers((client) => getDoc(doc(client, 'threads', threadId)));
    expect(readers).toEqual(MEMBERS);
  });

  it("allows an Inbox query only to the Inbox's user", async () => {
    const readers = await listAllowedCallers((client) =>
      getDocs(query(collection(client, 'threads'), where('memberIds', 'array-contains', editor))),
    );
    expect(readers).toEqual(['editor']);
  });

  it('allows create, update and delete to nobody', async () => {
    const writers = await Promise.all([
      listAllowedCallers((client, userId) =>
        setDoc(doc(client, 'threads', createId()), { ownerId: userId, memberIds: [userId] }),
      ),
      listAllowedCallers((client) => updateDoc(doc(client, 'threads', threadId), { title: 'New' })),
      listAllowedCallers((client) => deleteDoc(doc(client, 'threads', threadId))),
    ]);
    expect(writers.flat()).toEqual([]);
  });
});

describe("a user's own membership", () => {
  it('can be listed by that user alone, also after removal', async () => {
    const readers = await listAllowedCallers((client) =>
      listByField(client, 'memberships', 'userId', removedMember),
    );
    expect(readers).toEqual(['removedMember']);
  });

  it('cannot be given a role by that user', async () => {
    const writers = await listAllowedCallers((client, userId) =>
      setDoc(
        doc(client, 'memberships', `${threadId}_${userId}`),
        { threadId, userId, role: 'owner', removedAt: null, deletedAt: null },
        { merge: true },
      ),
    );
    expect(writers).toEqual([]);
  });
});

describe('a deleted thread', () => {
  it('is visible to its owner alone', async () => {
    const readers = await listAllowedCallers((client) =>
      getDoc(doc(client, 'threads', deletedThreadId)),
    );
    expect(readers).toEqual(['owner']);
  });

  it.each([...THREAD_CONTENT, 'invitations'])('shows its %s to nobody', async (name) => {
    const readers = await listAllowedCallers((client) =>
      listByField(client, name, 'threadId', deletedThreadId),
    );
    expect(readers).toEqual([]);
  });
});
