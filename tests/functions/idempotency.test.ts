import {
  createAccount,
  createBatch,
  createThread,
  firestore,
  readEntity,
  sendBatch,
} from './support';

import { decodeIdempotencyDocument } from '../../functions/src/operations/idempotencyDocument';
import type { BatchRequest } from '../../src/domain/operations/batch';

/** A task that one batch set to "Milk" and the next one to "Eggs". */
async function editTaskTwice() {
  const account = await createAccount('Alex Rivera');
  const threadId = await createThread(account, 'tasklist', 'Groceries');
  const createEdit = (text: string): BatchRequest =>
    createBatch(account, threadId, [{ type: 'saveTask', id: 'task', fields: { text, order: 1 } }]);
  const firstBatch = createEdit('Milk');
  await sendBatch(account, firstBatch);
  await sendBatch(account, createEdit('Eggs'));
  return {
    resendFirstBatch: () => sendBatch(account, firstBatch),
    readTask: () => readEntity('tasks', threadId, 'task'),
    recordReference: firestore.doc(
      `idempotencyRecords/${threadId}_${account.userId}_${firstBatch.deviceId}`,
    ),
  };
}

it('does not apply a resent batch again', async () => {
  const { resendFirstBatch, readTask } = await editTaskTwice();

  await resendFirstBatch();

  expect(await readTask()).toMatchObject({ text: 'Eggs', version: 2 });
});

it('recognizes a batch in a record of format version 1', async () => {
  const { resendFirstBatch, readTask, recordReference } = await editTaskTwice();
  const stored = (await recordReference.get()).data();
  await recordReference.set(decodeIdempotencyDocument(stored as never));

  await resendFirstBatch();

  expect(await readTask()).toMatchObject({ text: 'Eggs', version: 2 });
});
