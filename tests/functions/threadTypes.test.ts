import {
  type Account,
  createAccount,
  createBatch,
  createThread,
  listDiscussionOperations,
  listDocumentOperations,
  listDocuments,
  sendBatch,
} from './support';

import type { ThreadType } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { getTargetKey, type Operation } from '../../src/domain/operations/operation';

const SAVE_TASK: Operation = { type: 'saveTask', id: 'task', fields: { text: 'Milk', order: 1 } };

let alex: Account;

beforeAll(async () => {
  alex = await createAccount('Alex Rivera');
});

it.each<[ThreadType, string[]]>([
  ['document', ['blocks', 'sheets', 'cells', 'messages', 'blockComments', 'cellComments']],
  ['spreadsheet', ['sheets', 'cells', 'messages', 'cellComments']],
  ['tasklist', ['messages', 'tasks']],
  ['chat', ['messages']],
])('in a %s, applies only the operations on %j', async (threadType, expectedCollections) => {
  const threadId = await createThread(alex, threadType, 'Types');
  const operations = [...listDocumentOperations('A'), ...listDiscussionOperations('B'), SAVE_TASK];
  const batch = createBatch(alex, threadId, operations);

  const { refusals } = await sendBatch(alex, batch);

  const appliedCollections = operations
    .filter((_, index) => !(batch.operations[index]!.id in refusals))
    .map((operation) => getTargetKey(operation, threadId, alex.userId).collection);
  expect(appliedCollections).toEqual(expectedCollections);
});

it('refuses a task in the batch that creates a chat', async () => {
  const threadId = createId();
  const creation: Operation = { type: 'createThread', threadType: 'chat', title: 'Family' };

  const { refusals } = await sendBatch(alex, createBatch(alex, threadId, [creation, SAVE_TASK]));

  expect(Object.values(refusals)).toEqual(['invalid']);
  expect(await listDocuments('tasks', 'threadId', threadId)).toEqual([]);
});
