import {
  type Account,
  createAccount,
  createBatch,
  createThread,
  listDiscussionOperations,
  listDocumentOperations,
  listDocuments,
  sendBatch,
  submitOperations,
} from './support';

import { createId } from '../../src/domain/ids';
import { serializeRuns } from '../../src/domain/inlineContent';
import type { OperationOf } from '../../src/domain/operations/operation';

// A device retries a batch that fails, so anything that Firestore rejects would block its queue.

let alex: Account;

beforeAll(async () => {
  alex = await createAccount('Alex Rivera');
});

function listLargeBlocks(count: number): OperationOf<'saveBlock'>[] {
  const content = serializeRuns([{ text: 'a'.repeat(90_000) }]);
  return Array.from({ length: count }, (_, order) => ({
    type: 'saveBlock',
    id: createId(),
    fields: { kind: 'paragraph', order, content },
  }));
}

it('stores text that ends in half of a surrogate pair', async () => {
  const text = 'Hi \ud83d';

  const threadId = await createThread(alex, 'document', text, [
    ...listDocumentOperations(text),
    ...listDiscussionOperations(text),
  ]);

  expect(await listDocuments('messages', 'threadId', threadId)).toMatchObject([
    { text: 'Hi \ufffd' },
  ]);
});

it('refuses a batch past the size limit', async () => {
  const threadId = await createThread(alex, 'document', 'Large');

  await expect(sendBatch(alex, createBatch(alex, threadId, listLargeBlocks(12)))).rejects.toThrow(
    'INVALID_ARGUMENT',
  );
});

it('defers the operations that would overfill a transaction, and applies them later', async () => {
  const blocks = listLargeBlocks(10);
  const threadId = await createThread(alex, 'document', 'Large', blocks);
  const deletions = blocks.map(
    ({ id }) => ({ type: 'deleteEntity', collection: 'blocks', id }) as const,
  );

  const { deferredIds } = await sendBatch(alex, createBatch(alex, threadId, deletions));
  await submitOperations(alex, threadId, deletions.slice(-deferredIds.length));

  expect(deferredIds).not.toEqual([]);
  const storedBlocks = await listDocuments('blocks', 'threadId', threadId);
  expect(storedBlocks.filter(({ deletedAt }) => deletedAt === null)).toHaveLength(0);
});
