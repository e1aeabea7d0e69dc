import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  MAX_AVATAR_URL_LENGTH,
  MAX_CONTACT_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
} from '../../src/domain/api';
import { createId } from '../../src/domain/ids';
import { createUser, getClient, isAllowed, seedDocuments } from './support';

const userId = createId();
const otherUserId = createId();
const deletedUserId = createId();

beforeAll(() =>
  seedDocuments({
    [`users/${userId}`]: createUser(userId),
    [`users/${otherUserId}`]: createUser(otherUserId),
  }),
);

function createAvatarUrl(length: number) {
  return 'data:image/jpeg;base64,'.padEnd(length, 'A');
}

function createContact(ownerId: string) {
  const id = `${ownerId}_${createId()}`;
  return { id, ownerId, name: 'Maya Chen', email: 'maya@example.com', source: 'manual' };
}

function createDeviceToken(ownerId: string) {
  return { userId: ownerId, platform: 'ios', token: createId() };
}

describe('users', () => {
  const getUserReference = (callerId: string | null, id = userId) =>
    doc(getClient(callerId), 'users', id);

  it.each([
    ['a name at the limit', { displayName: 'é'.repeat(MAX_DISPLAY_NAME_LENGTH) }],
    ['a photo at the limit', { avatarUrl: createAvatarUrl(MAX_AVATAR_URL_LENGTH) }],
    ['no photo', { avatarUrl: null }],
    ['a notification setting', { 'notificationSettings.mention': false }],
  ])('lets the owner save %s', async (_, fields) => {
    expect(await isAllowed(updateDoc(getUserReference(userId), fields))).toBe(true);
  });

  it.each([
    ['an email address', { email: 'other@example.com' }],
    ['an id', { id: otherUserId }],
    ['a role', { role: 'admin' }],
    ['a plan', { plan: 'pro' }],
    ['a blank name', { displayName: '  ' }],
    ['a name past the limit', { displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
    ['a name that is not text', { displayName: 7 }],
    ['the removal of the name', { displayName: deleteField() }],
    ['a photo past the limit', { avatarUrl: createAvatarUrl(MAX_AVATAR_URL_LENGTH + 1) }],
    ['a remote photo', { avatarUrl: 'https://example.com/photo.png' }],
    ['a setting that is not a boolean', { 'notificationSettings.message': 'yes' }],
    ['an unknown setting', { notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, a: true } }],
    ['incomplete settings', { notificationSettings: { message: true } }],
  ])('refuses %s', async (_, fields) => {
    expect(await isAllowed(updateDoc(getUserReference(userId), fields))).toBe(false);
  });

  it('is readable by its owner', async () => {
    expect((await getDoc(getUserReference(userId))).get('id')).toBe(userId);
  });

  it.each([
    ['another user', otherUserId],
    ['a signed-out caller', null],
  ])('is closed to %s', async (_, callerId) => {
    const reference = getUserReference(callerId);
    expect(await isAllowed(getDoc(reference))).toBe(false);
    expect(await isAllowed(getDocs(reference.parent))).toBe(false);
    expect(await isAllowed(updateDoc(reference, { displayName: 'Other' }))).toBe(false);
  });

  it('cannot be deleted by its owner, which would skip the erasure of their data', async () => {
    expect(await isAllowed(deleteDoc(getUserReference(userId)))).toBe(false);
  });

  it('shows a deleted user that their document is gone', async () => {
    expect((await getDoc(getUserReference(deletedUserId, deletedUserId))).exists()).toBe(false);
  });

  it('cannot be recreated by a deleted user', async () => {
    const reference = getUserReference(deletedUserId, deletedUserId);
    expect(await isAllowed(setDoc(reference, createUser(deletedUserId)))).toBe(false);
  });
});

function describeOwnerOnlyAccess<Data extends object>(
  name: string,
  ownerField: string,
  createData: (ownerId: string) => Data,
  getId: (data: Data) => string,
) {
  async function getAccess(callerId: string | null, ownerId: string) {
    const data = createData(ownerId);
    const newData = createData(ownerId);
    await seedDocuments({ [`${name}/${getId(data)}`]: data });
    const documents = collection(getClient(callerId), name);
    const reference = doc(documents, getId(data));
    return [
      await isAllowed(getDoc(reference)),
      await isAllowed(getDocs(query(documents, where(ownerField, '==', ownerId)))),
      await isAllowed(setDoc(doc(documents, getId(newData)), newData)),
      await isAllowed(setDoc(reference, { ...data, [ownerField]: callerId })),
      await isAllowed(deleteDoc(reference)),
    ];
  }

  it('lets the owner get, list, create, update and delete', async () => {
    expect(await getAccess(userId, userId)).not.toContain(false);
  });

  it.each([
    ['another user', otherUserId, userId],
    ['a signed-out caller', null, userId],
    ['a deleted owner', deletedUserId, deletedUserId],
  ])('is closed to %s', async (_, callerId, ownerId) => {
    expect(await getAccess(callerId, ownerId)).not.toContain(true);
  });
}

describe('contacts', () => {
  describeOwnerOnlyAccess('contacts', 'ownerId', createContact, ({ id }) => id);

  it.each([
    ['an extra field', { plan: 'pro' }],
    ['another owner', { ownerId: otherUserId }],
    ["an id with another user's prefix", { id: `${otherUserId}_maya` }],
    ['a name past the limit', { name: 'a'.repeat(MAX_CONTACT_NAME_LENGTH + 1) }],
    ['an invalid address', { email: 'maya' }],
    ['an unknown source', { source: 'ldap' }],
  ])('refuses %s', async (_, fields) => {
    const contact = { ...createContact(userId), ...fields };
    const reference = doc(getClient(userId), 'contacts', contact.id);
    expect(await isAllowed(setDoc(reference, contact))).toBe(false);
  });

  it('accepts a batch of 500 with names at the limit', async () => {
    const batch = writeBatch(getClient(userId));
    for (let index = 0; index < 500; index += 1) {
      const contact = { ...createContact(userId), name: 'é'.repeat(MAX_CONTACT_NAME_LENGTH) };
      batch.set(doc(getClient(userId), 'contacts', contact.id), contact);
    }
    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

describe('deviceTokens', () => {
  describeOwnerOnlyAccess('deviceTokens', 'userId', createDeviceToken, ({ token }) => token);

  it.each([
    ['an extra field', { role: 'admin' }],
    ['an unknown platform', { platform: 'watch' }],
    ['a token that differs from the document id', { token: createId() }],
  ])('refuses %s', async (_, fields) => {
    const deviceToken = createDeviceToken(userId);
    const reference = doc(getClient(userId), 'deviceTokens', deviceToken.token);
    expect(await isAllowed(setDoc(reference, { ...deviceToken, ...fields }))).toBe(false);
  });

  it('lets a user delete a token that is already gone', async () => {
    const reference = doc(getClient(userId), 'deviceTokens', createId());
    expect(await isAllowed(deleteDoc(reference))).toBe(true);
  });
});
