import { createAccount, firestore, listDocuments, readEntity } from './support';

import { purgeAbandonedImports } from '../../functions/src/import';
import { runImport } from '../../functions/src/import/jobs/runImport';
import * as staging from '../../functions/src/import/jobs/staging';
import { createId } from '../../src/domain/ids';
import { getImportJobId } from '../../src/domain/import/importJob';
import { IMPORT_LIMITS } from '../../src/domain/import/limits';
import type { Account } from '../../dev/client';
import { createEnex, createNote } from '../support/import/enexFiles';
import { postFile, uploadFile } from '../support/import/upload';

jest.mock('../../functions/src/import/jobs/staging', () => {
  const actual = jest.requireActual('../../functions/src/import/jobs/staging');
  return { ...actual, writeRecords: jest.fn(actual.writeRecords) };
});

const { writeRecords } = jest.requireActual<typeof staging>(
  '../../functions/src/import/jobs/staging',
);

let alex: Account;

beforeEach(async () => {
  alex = await createAccount('Alex Rivera');
});

function listThreads({ userId }: Account) {
  return listDocuments('memberships', 'userId', userId);
}

/** Imports in this process, and calls `interrupt` between writing the content and publishing it. */
async function importWithInterruption(requestId: string, interrupt: () => Promise<unknown>) {
  let stagedThreadId = '';
  jest.mocked(staging.writeRecords).mockImplementationOnce(async function* (records) {
    stagedThreadId = records[0]!.entity.threadId;
    yield* writeRecords(records);
    await interrupt();
  });
  const job = await runImport(alex.userId, { requestId, fileName: 'a.txt' }, Buffer.from('Text'));
  return { job, stagedBlocks: await listDocuments('blocks', 'threadId', stagedThreadId) };
}

it('creates a thread that the caller owns, and records the job', async () => {
  const job = await uploadFile(alex, 'Plän #1 & more.md', '# Goals\n\n![](a.png)');
  const threadId = job.threadId!;

  expect(job).toMatchObject({ state: 'done', format: 'md', warnings: [{ kind: 'images' }] });
  expect(await listDocuments('importJobs', 'userId', alex.userId)).toEqual([job]);
  expect(await readEntity('threads', threadId, threadId)).toMatchObject({
    title: 'Plän #1 & more',
    memberIds: [alex.userId],
  });
  expect(await listThreads(alex)).toMatchObject([{ role: 'owner', displayName: 'Alex Rivera' }]);
  expect(await listDocuments('blocks', 'threadId', threadId)).toMatchObject([{ kind: 'heading' }]);
});

it('answers a retry with the same threads', async () => {
  const requestId = createId();
  const enex = createEnex(createNote('One', 'a'), createNote('Two', 'b'));
  const job = await uploadFile(alex, 'a.enex', enex, requestId);

  expect(await uploadFile(alex, 'a.enex', enex, requestId)).toEqual(job);
  expect(await listThreads(alex)).toHaveLength(2);
});

it('records a failed job for a corrupt file, and creates nothing', async () => {
  expect(await uploadFile(alex, 'a.docx', 'Not an archive')).toMatchObject({
    state: 'failed',
    error: 'Could not read this file',
    failure: { cause: 'corrupt' },
  });
  expect(await listThreads(alex)).toEqual([]);
});

it('imports a file in a legacy encoding once the request names it', async () => {
  const bytes = Buffer.from('Zoë', 'latin1');
  const refusedJob = await uploadFile(alex, 'a.txt', bytes);

  const job = await uploadFile(alex, 'a.txt', bytes, createId(), 'windows-1252');

  expect([refusedJob.failure?.cause, job.state]).toEqual(['unknownEncoding', 'done']);
});

it('refuses a file over 25 MB', async () => {
  const job = await uploadFile(alex, 'a.txt', Buffer.alloc(IMPORT_LIMITS.fileByteCount + 1, 'a'));

  expect(job.failure).toMatchObject({ cause: 'fileTooLarge' });
});

it('refuses a caller without a valid ID token', async () => {
  expect((await postFile('invalid', 'a.txt', 'Text')).status).toBe(401);
});

it('does not start an import that was cancelled during its upload', async () => {
  const requestId = createId();
  await alex.call('cancelImport', { requestId, fileName: 'a.txt' });

  expect((await uploadFile(alex, 'a.txt', 'Text', requestId)).failure).toEqual({
    cause: 'cancelled',
  });
  expect(await listThreads(alex)).toEqual([]);
});

it('leaves a finished import in place when Cancel comes too late', async () => {
  const requestId = createId();
  const job = await uploadFile(alex, 'a.txt', 'Text', requestId);

  expect(await alex.call('cancelImport', { requestId, fileName: 'a.txt' })).toEqual(job);
});

it('discards the content of an import that is cancelled while it is saved', async () => {
  const requestId = createId();
  const { job, stagedBlocks } = await importWithInterruption(requestId, () =>
    alex.call('cancelImport', { requestId, fileName: 'a.txt' }),
  );

  expect(job.failure).toEqual({ cause: 'cancelled' });
  expect(stagedBlocks).toEqual([]);
  expect(await listThreads(alex)).toEqual([]);
});

it('publishes one thread when a retry overtakes the first attempt', async () => {
  const requestId = createId();
  const { job, stagedBlocks } = await importWithInterruption(requestId, () =>
    uploadFile(alex, 'a.txt', 'Text', requestId),
  );

  expect(stagedBlocks).toEqual([]);
  expect(await listThreads(alex)).toMatchObject([{ threadId: job.threadId }]);
});

it('shows no thread after a failed write, and succeeds on a retry', async () => {
  const requestId = createId();
  const { job } = await importWithInterruption(requestId, () =>
    Promise.reject(new Error('Outage')),
  );
  expect(job).toMatchObject({ id: getImportJobId(alex.userId, requestId), state: 'failed' });
  expect(await listThreads(alex)).toEqual([]);

  expect((await uploadFile(alex, 'a.txt', 'Text', requestId)).state).toBe('done');
});

it('purges the content that a crashed import left behind', async () => {
  const threadId = createId();
  await firestore.collection('blocks').add({ threadId });
  await firestore.collection('importStagings').add({ threadIds: [threadId], createdAt: 0 });

  await purgeAbandonedImports.run({ scheduleTime: new Date().toISOString() });

  expect(await listDocuments('blocks', 'threadId', threadId)).toEqual([]);
});
