import {
  type Account,
  createAccount,
  createBatch,
  createTeam,
  createThread,
  sendBatch,
  shareThread,
  submitOperations,
} from './support';

import type { ThreadType } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import type { Operation } from '../../src/domain/operations/operation';

const EDITORS = ['owner', 'editor'];
const MEMBERS = [...EDITORS, 'commenter'];

const blockId = createId();
const taskId = createId();
const sheetId = createId();
const messageId = createId();
const commentId = createId();
const cellCommentId = createId();

let accounts: Record<'owner' | 'editor' | 'commenter' | 'removedMember' | 'stranger', Account>;
const threadIds: Partial<Record<ThreadType, string>> = {};

function createComment(collection: 'cellComments' | 'blockComments', id = createId()): Operation {
  const targetId = collection === 'cellComments' ? `${sheetId}-A1` : blockId;
  return { type: 'addComment', collection, id, targetId, body: 'Why?', mentionIds: [] };
}

async function createSharedThread(threadType: ThreadType, operations: Operation[]) {
  const { owner, editor, commenter, removedMember } = accounts;
  const threadId = await createThread(owner, threadType, 'Roles', operations);
  await shareThread(owner, threadId, editor);
  await shareThread(owner, threadId, commenter, 'commenter');
  await shareThread(owner, threadId, removedMember);
  await owner.call('removeMember', { threadId, userId: removedMember.userId });
  threadIds[threadType] = threadId;
  return threadId;
}

beforeAll(async () => {
  const { owner, editor, commenter } = await createTeam();
  const removedMember = await createAccount('Ines Silva');
  accounts = { owner, editor, commenter, removedMember, stranger: await createAccount('Sam Lee') };
  await createSharedThread('tasklist', [
    { type: 'saveTask', id: taskId, fields: { text: 'Eggs', order: 1 } },
  ]);
  const documentId = await createSharedThread('document', [
    { type: 'saveBlock', id: blockId, fields: { kind: 'paragraph', order: 1 } },
    { type: 'saveSheet', id: sheetId, fields: { name: 'Costs', order: 1 } },
  ]);
  await submitOperations(commenter, documentId, [
    { type: 'sendMessage', id: messageId, text: 'Hi', mentionIds: [] },
    createComment('blockComments', commentId),
    createComment('cellComments', cellCommentId),
  ]);
});

const lineTarget = { id: sheetId, axis: 'rows', lineIds: ['2'] as string[] } as const;
const commentTarget = { collection: 'blockComments', id: commentId } as const;

type Row = { create(): Operation; allowed: string[]; threadType?: ThreadType };

// The type makes the compiler demand a row for each operation.
const TABLE: Record<Exclude<Operation['type'], 'createThread'>, Row> = {
  renameThread: { create: () => ({ type: 'renameThread', title: 'New' }), allowed: EDITORS },
  saveMembership: {
    create: () => ({ type: 'saveMembership', fields: { lastReadAt: 1 } }),
    allowed: MEMBERS,
  },
  saveBlock: {
    create: () => ({ type: 'saveBlock', id: blockId, fields: { kind: 'heading' } }),
    allowed: EDITORS,
  },
  saveTask: {
    create: () => ({ type: 'saveTask', id: taskId, fields: { done: true } }),
    allowed: EDITORS,
    threadType: 'tasklist',
  },
  saveCell: {
    create: () => ({ type: 'saveCell', id: `${sheetId}-A1`, fields: { raw: '1' } }),
    allowed: EDITORS,
  },
  saveSheet: {
    create: () => ({ type: 'saveSheet', id: sheetId, fields: { name: 'New' } }),
    allowed: EDITORS,
  },
  resizeColumn: {
    create: () => ({ type: 'resizeColumn', id: sheetId, columnId: 'A', width: 120 }),
    allowed: EDITORS,
  },
  insertLines: {
    create: () => ({
      type: 'insertLines',
      ...lineTarget,
      lineIds: ['100000000001'],
      beforeId: '2',
    }),
    allowed: EDITORS,
  },
  deleteLines: { create: () => ({ type: 'deleteLines', ...lineTarget }), allowed: EDITORS },
  restoreLines: { create: () => ({ type: 'restoreLines', ...lineTarget }), allowed: EDITORS },
  deleteEntity: {
    create: () => ({ type: 'deleteEntity', collection: 'blocks', id: blockId }),
    allowed: EDITORS,
  },
  restoreEntity: {
    create: () => ({ type: 'restoreEntity', collection: 'blocks', id: blockId }),
    allowed: EDITORS,
  },
  sendMessage: {
    create: () => ({ type: 'sendMessage', id: createId(), text: 'Hi', mentionIds: [] }),
    allowed: MEMBERS,
  },
  addComment: { create: () => createComment('cellComments'), allowed: MEMBERS },
  resolveComment: {
    create: () => ({ type: 'resolveComment', ...commentTarget, resolved: true }),
    allowed: MEMBERS,
  },
  moveComment: {
    create: () => ({
      type: 'moveComment',
      collection: 'cellComments',
      id: cellCommentId,
      targetId: `${sheetId}-A2`,
    }),
    allowed: EDITORS,
  },
  // The commenter is the author.
  editMessage: {
    create: () => ({ type: 'editMessage', id: messageId, text: 'Hello', mentionIds: [] }),
    allowed: ['commenter'],
  },
  deleteMessage: {
    create: () => ({ type: 'deleteMessage', id: messageId }),
    allowed: ['commenter'],
  },
  editComment: {
    create: () => ({ type: 'editComment', ...commentTarget, body: 'How?', mentionIds: [] }),
    allowed: ['commenter'],
  },
  deleteComment: {
    create: () => ({ type: 'deleteComment', ...commentTarget }),
    allowed: ['commenter'],
  },
};

it.each(Object.entries(TABLE))('checks the role for %s', async (_, row) => {
  const threadId = threadIds[row.threadType ?? 'document']!;
  const outcomes: Record<string, string> = {};
  const expectedOutcomes: Record<string, string> = {};

  for (const [caller, account] of Object.entries(accounts)) {
    const { refusals } = await sendBatch(account, createBatch(account, threadId, [row.create()]));
    outcomes[caller] = Object.values(refusals)[0] ?? 'applied';
    const refusal = MEMBERS.includes(caller) ? 'forbidden' : 'notMember';
    expectedOutcomes[caller] = row.allowed.includes(caller) ? 'applied' : refusal;
  }

  expect(outcomes).toEqual(expectedOutcomes);
});

it.each(['removedMember', 'stranger'] as const)('shows a %s no content', async (caller) => {
  const account = accounts[caller];
  const batch = createBatch(account, threadIds.document!, [
    TABLE.saveBlock.create(),
    TABLE.renameThread.create(),
  ]);

  const { records } = await sendBatch(account, batch);

  expect(records.filter(({ entity }) => entity.id !== account.userId)).toEqual([]);
});

it('lets nobody take over a thread by creating it again', async () => {
  const { stranger } = accounts;
  const batch = createBatch(stranger, threadIds.document!, [
    { type: 'createThread', threadType: 'document', title: 'Mine' },
    TABLE.saveBlock.create(),
  ]);

  const { refusals, records } = await sendBatch(stranger, batch);

  expect(Object.keys(refusals)).toHaveLength(2);
  expect(records).toEqual([]);
});
