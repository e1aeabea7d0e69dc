import { onSnapshot } from 'firebase/firestore';

import { createJob } from '../../tests/support/import/createJob';
import type { ImportJob } from '../domain/import/importJob';
import type { UploadResponse } from './files';
import type { Firebase } from './firebase';
import { importFile } from './importFile';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn() }));
jest.mock('./queries', () => ({ queryImportJob: jest.fn() }));
jest.mock('./firebase', () => ({
  getFunctionUrl: () => 'https://example.com/importFile',
  getAuthorizationHeaders: async () => ({}),
}));

const PENDING_JOB = createJob({ state: 'pending' });
const DONE_JOB = createJob({ state: 'done' });

function startImport(upload: () => Promise<UploadResponse>) {
  const file = { name: 'a.txt', size: 1, readBytes: jest.fn(), upload };
  const observer = { onProgress: jest.fn(), signal: new AbortController().signal };
  const result = importFile({} as Firebase, 'alex', { file, requestId: 'request' }, observer);
  const onNext = jest.mocked(onSnapshot).mock.lastCall![1] as (snapshot: unknown) => void;
  return { result, emitJob: (job: ImportJob) => onNext({ docs: [{ data: () => job }] }) };
}

const failUpload = () => Promise.reject(new Error('The connection was lost'));

it('takes the result from the job when the response is lost during conversion', async () => {
  const { result, emitJob } = startImport(failUpload);
  emitJob(PENDING_JOB);
  await new Promise(setImmediate);

  emitJob(DONE_JOB);

  expect(await result).toEqual(DONE_JOB);
});

it('rejects when the upload fails before the server has the file', async () => {
  await expect(startImport(failUpload).result).rejects.toThrow('The connection was lost');
});

it('rejects when the function crashes', async () => {
  const { result, emitJob } = startImport(async () => ({ status: 500, body: 'Server Error' }));
  emitJob(PENDING_JOB);

  await expect(result).rejects.toThrow(SyntaxError);
});

it('ignores the server error of an earlier attempt', async () => {
  const { result, emitJob } = startImport(async () => ({
    status: 200,
    body: JSON.stringify(DONE_JOB),
  }));

  emitJob({ ...PENDING_JOB, state: 'failed', failure: { cause: 'serverError' } });

  expect(await result).toEqual(DONE_JOB);
});
