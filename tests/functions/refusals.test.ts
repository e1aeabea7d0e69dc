import {
  type Account,
  createAccount,
  createBatch,
  createTeam,
  firestore,
  postCallable,
  postJson,
  sendBatch,
} from './support';

import { FUNCTIONS_URL } from '../../dev/settings';
import * as functions from '../../functions/src';
import { MAX_ENTRY_COUNT } from '../../src/domain/contacts/importRequest';
import { createId } from '../../src/domain/ids';
import { LIMITS } from '../../src/domain/limits';
import { uploadFile } from '../support/import/upload';

type Access = 'anyone' | 'user' | 'member' | 'owner';
type Fields = Record<string, unknown>;
type Row = { name: string; access: Access; getFields(): Fields; input?: 'body' | 'query' };

const email = 'someone@example.com';
const role = 'editor';
const importFields = { requestId: createId(), fileName: 'notes.txt' };

let threadId: string;
let owner: Account;
let editor: Account;
let commenter: Account;
let removedMember: Account;
let stranger: Account;
let deletedUser: Account;

beforeAll(async () => {
  ({ threadId, owner, editor, commenter } = await createTeam('document'));
  stranger = await createAccount('Sam Lee');
  removedMember = await createAccount('Ines Silva');
  await owner.call('addMember', { threadId, email: removedMember.email, role });
  await owner.call('removeMember', { threadId, userId: removedMember.userId });
  // The state right after deleteAccount: the ID token and the membership are still valid.
  deletedUser = await createAccount('Robin Hale');
  await owner.call('addMember', { threadId, email: deletedUser.email, role });
  await firestore.doc(`users/${deletedUser.userId}`).delete();
});

const getMemberFields = () => ({ threadId, userId: commenter.userId });

const TABLE: Row[] = [
  { name: 'requestCode', access: 'anyone', getFields: () => ({ email }) },
  { name: 'verifyCode', access: 'anyone', getFields: () => ({ email, code: '123456' }) },
  { name: 'addMember', access: 'owner', getFields: () => ({ threadId, email, role }) },
  { name: 'setMemberRole', access: 'owner', getFields: () => ({ ...getMemberFields(), role }) },
  { name: 'removeMember', access: 'owner', getFields: getMemberFields },
  { name: 'withdrawInvitation', access: 'owner', getFields: () => ({ threadId, email }) },
  { name: 'deleteThread', access: 'owner', getFields: () => ({ threadId }) },
  { name: 'restoreThread', access: 'owner', getFields: () => ({ threadId }) },
  { name: 'leaveThread', access: 'member', getFields: () => ({ threadId }) },
  { name: 'deleteAccount', access: 'user', getFields: () => ({ userId: owner.userId }) },
  // It refuses a non-member operation by operation; see roleTable.test.ts.
  { name: 'applyOperations', access: 'user', getFields: () => createBatch(owner, threadId, []) },
  { name: 'importContacts', access: 'user', getFields: () => ({ source: 'vcf', entries: [] }) },
  { name: 'cancelImport', access: 'user', getFields: () => importFields },
  // For an oversized or corrupt file, see import.test.ts.
  { name: 'importFile', access: 'user', getFields: () => importFields, input: 'query' },
  {
    name: 'exportThread',
    access: 'member',
    getFields: () => ({ threadId, format: 'pdf', locale: 'en-US' }),
    input: 'body',
  },
];

function sendRequest({ name, input }: Row, fields: Fields | null, idToken?: string) {
  const url = `${FUNCTIONS_URL}/${name}`;
  if (input === 'body') return postJson(url, fields ?? [], idToken);
  if (input === 'query') {
    return postJson(`${url}?${new URLSearchParams({ ...fields } as never)}`, {}, idToken);
  }
  return postCallable(name, fields, idToken);
}

it('has a row for every callable and HTTP function', () => {
  const names = Object.entries(functions)
    .filter(([, { __endpoint }]) => __endpoint.callableTrigger ?? __endpoint.httpsTrigger)
    .map(([name]) => name);

  expect(TABLE.map(({ name }) => name).sort()).toEqual(names.sort());
});

describe.each(TABLE)('$name', (row) => {
  const sendAs = (account?: Account) => sendRequest(row, row.getFields(), account?.idToken);

  async function expectEachFieldToRefuse(value: unknown) {
    for (const field of Object.keys(row.getFields())) {
      const fields = { ...row.getFields(), [field]: value };
      await expect(sendRequest(row, fields, owner.idToken)).rejects.toThrow(
        new RegExp(`^INVALID_ARGUMENT: .*${field}`, 's'),
      );
    }
  }

  it('refuses a request without fields', async () => {
    await expect(sendRequest(row, null, owner.idToken)).rejects.toThrow('INVALID_ARGUMENT');
  });

  it('refuses an empty field and names it', () => expectEachFieldToRefuse(''));

  // Every value of a query is a string.
  if (row.input !== 'query') {
    it('refuses a field of the wrong type and names it', () => expectEachFieldToRefuse({ a: 1 }));
  }

  // Node refuses a URL of more than 16 KB before the function runs.
  it('refuses an oversized field and names it', () =>
    expectEachFieldToRefuse('a'.repeat(row.input === 'query' ? 5_000 : 200_000)));

  it('refuses a GET request', async () => {
    expect((await fetch(`${FUNCTIONS_URL}/${row.name}`)).status).toBe(400);
  });

  if (row.access !== 'anyone') {
    it('refuses a signed-out caller', () => expect(sendAs()).rejects.toThrow('UNAUTHENTICATED'));

    it('refuses an invalid ID token', () =>
      expect(sendRequest(row, row.getFields(), 'invalid')).rejects.toThrow('UNAUTHENTICATED'));

    it('refuses a deleted user', () =>
      expect(sendAs(deletedUser)).rejects.toThrow('UNAUTHENTICATED'));
  }

  if (row.access === 'member' || row.access === 'owner') {
    it('refuses a non-member', () => expect(sendAs(stranger)).rejects.toThrow('PERMISSION_DENIED'));

    it('refuses a thread that does not exist in the same way', async () => {
      const fields = { ...row.getFields(), threadId: createId() };
      await expect(sendRequest(row, fields, owner.idToken)).rejects.toThrow('PERMISSION_DENIED');
    });
  }

  if (row.access === 'owner') {
    it('refuses an editor, a commenter and a removed member', async () => {
      for (const account of [editor, commenter, removedMember]) {
        await expect(sendAs(account)).rejects.toThrow('PERMISSION_DENIED');
      }
    });
  }
});

it.each(['addMember', 'setMemberRole'])('%s refuses to grant the owner role', async (name) => {
  const fields = { ...getMemberFields(), email, role: 'owner' };

  await expect(postCallable(name, fields, owner.idToken)).rejects.toThrow('INVALID_ARGUMENT');
});

it("applyOperations refuses a deleted user's edit", async () => {
  const batch = createBatch(deletedUser, threadId, [{ type: 'renameThread', title: 'New' }]);

  await expect(sendBatch(deletedUser, batch)).rejects.toThrow('UNAUTHENTICATED');
});

it('applyOperations refuses a batch of too many operations', async () => {
  const operations = Array(LIMITS.batchOperationCount + 1).fill({
    type: 'renameThread',
    title: 'New',
  });

  await expect(sendBatch(owner, createBatch(owner, threadId, operations))).rejects.toThrow(
    'INVALID_ARGUMENT',
  );
});

it('applyOperations refuses a malformed operation and applies the next one', async () => {
  const batch = {
    ...createBatch(owner, threadId, []),
    operations: [
      { id: 'malformed', operation: { type: 'dropThread' } },
      { id: 'valid', operation: { type: 'renameThread', title: 'New' } },
    ],
  };

  const { refusals, records } = await sendBatch(owner, batch);

  expect(refusals).toEqual({ malformed: 'invalid' });
  expect(records[0]?.entity).toMatchObject({ title: 'New' });
});

it('applyOperations refuses an operation with oversized text', async () => {
  const text = 'a'.repeat(LIMITS.messageLength + 1);
  const batch = createBatch(owner, threadId, [
    { type: 'sendMessage', id: createId(), text, mentionIds: [] },
  ]);

  expect(Object.values((await sendBatch(owner, batch)).refusals)).toEqual(['invalid']);
});

it('importContacts refuses too many entries and names the field', async () => {
  const entries = Array(MAX_ENTRY_COUNT + 1).fill({ name: '', email: null });

  await expect(owner.call('importContacts', { source: 'csv', entries })).rejects.toThrow(
    /^INVALID_ARGUMENT: .*entries/s,
  );
});

it("cancelImport does not cancel another user's import", async () => {
  const requestId = createId();

  await stranger.call('cancelImport', { requestId, fileName: 'notes.txt' });

  expect(await uploadFile(owner, 'notes.txt', 'Text', requestId)).toMatchObject({ state: 'done' });
});
