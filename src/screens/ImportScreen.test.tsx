import { act, screen, waitFor } from '@testing-library/react-native';

import { ALEX, createSyncFixture, pressButtonAsync, renderScreen } from '../../tests/support';
import { createJob } from '../../tests/support/import/createJob';
import { IMPORT_LIMITS } from '../domain/import/limits';
import { listNewThreadOperations } from '../domain/newThread';
import type { PickedFile } from '../services/files';
import { cancelImport, importFile } from '../services/importFile';
import { ImportScreen } from './ImportScreen';

jest.mock('../services/importFile', () => ({ importFile: jest.fn(), cancelImport: jest.fn() }));

const FILE: PickedFile = { name: 'Plan.docx', size: 2048, readBytes: jest.fn(), upload: jest.fn() };

async function renderImportScreen() {
  const fixture = createSyncFixture();
  const id = await fixture.createThread('document', { title: 'Plan' });
  const device = await fixture.startDevice();
  const { dependencies, navigation } = await renderScreen(<ImportScreen />, device);

  async function chooseFile(fields: Partial<PickedFile> = {}) {
    jest.mocked(dependencies.fileGateway.pickFile).mockResolvedValue({ ...FILE, ...fields });
    await pressButtonAsync('Choose a file');
  }
  const thread = { id, type: 'document' as const, title: 'Plan' };
  return { fixture, device, dependencies, navigation, thread, chooseFile };
}

function getLastImportCall() {
  const [, , attempt, observer] = jest.mocked(importFile).mock.lastCall!;
  return { attempt, ...observer };
}

beforeEach(() => {
  jest
    .mocked(importFile)
    .mockReset()
    .mockReturnValue(new Promise(() => {}));
  jest.mocked(cancelImport).mockResolvedValue(createJob({ failure: { cause: 'cancelled' } }));
});

it('shows the progress of the upload', async () => {
  const { chooseFile } = await renderImportScreen();
  await chooseFile();

  act(() => getLastImportCall().onProgress({ stage: 'uploading', fraction: 0.4 }));

  expect(screen.getByText('Plan.docx')).toBeOnTheScreen();
  expect(screen.getByText('40%')).toBeOnTheScreen();
});

it('opens the picker from the row of a file type', async () => {
  const { dependencies } = await renderImportScreen();
  jest.mocked(dependencies.fileGateway.pickFile).mockResolvedValue(FILE);

  await pressButtonAsync(/Word or Google Docs/);

  expect(screen.getByText('Plan.docx')).toBeOnTheScreen();
});

it('opens the new thread at once when nothing was left out', async () => {
  const { chooseFile, navigation, thread } = await renderImportScreen();
  jest.mocked(importFile).mockResolvedValue(createJob({ threads: [thread] }));

  await chooseFile();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { threadId: thread.id },
  });
});

it('names what was left out before it opens the thread', async () => {
  const { chooseFile, navigation, thread } = await renderImportScreen();
  const warnings = [{ kind: 'images' as const, count: 3 }];
  jest.mocked(importFile).mockResolvedValue(createJob({ threads: [thread], warnings }));

  await chooseFile();
  expect(screen.getByText('3 images')).toBeOnTheScreen();
  await pressButtonAsync('Open document');

  expect(navigation.getCurrentRoute()?.name).toBe('Thread');
});

it('imports a file again in the encoding that the user chooses', async () => {
  const { chooseFile } = await renderImportScreen();
  const options = [{ encoding: 'windows-1251' as const, sample: 'Иван' }];
  const refusedJob = createJob({ failure: { cause: 'unknownEncoding', options } });
  jest.mocked(importFile).mockResolvedValueOnce(refusedJob);
  await chooseFile({ name: 'Names.csv' });
  const { requestId } = getLastImportCall().attempt;

  await pressButtonAsync(/Иван/);

  expect(getLastImportCall().attempt.encoding).toBe('windows-1251');
  expect(getLastImportCall().attempt.requestId).not.toBe(requestId);
});

it('opens the thread only once the Inbox has received it', async () => {
  const { chooseFile, fixture, navigation, thread } = await renderImportScreen();
  jest.mocked(importFile).mockResolvedValue(createJob({ threads: [{ ...thread, id: 'late' }] }));
  await chooseFile();
  expect(screen.getByRole('button', { name: 'Open document' })).toBeBusy();

  await act(() => fixture.submitAs(ALEX, 'late', listNewThreadOperations('document', 'Plan')));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Thread'));
});

it.each([
  [{ size: IMPORT_LIMITS.fileByteCount + 1 }, 'The file is larger than 25 MB.'],
  [{ name: 'Scan.pdf' }, /^Sheaf imports \.docx/],
])('refuses a file with %o before uploading it', async (fields, cause) => {
  const { chooseFile } = await renderImportScreen();

  await chooseFile(fields);

  expect(screen.getByText('Could not read this file')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(importFile).not.toHaveBeenCalled();
});

it('names the limit that the server refused a file for', async () => {
  const { chooseFile } = await renderImportScreen();
  const failure = { cause: 'tooManyRows' as const, limit: 5000 };
  jest.mocked(importFile).mockResolvedValue(createJob({ failure }));

  await chooseFile();

  expect(screen.getByText(/up to 5,000 rows/)).toBeOnTheScreen();
});

it('retries an interrupted import under the same request id', async () => {
  const { chooseFile } = await renderImportScreen();
  jest.mocked(importFile).mockRejectedValueOnce(new Error('The connection was lost'));
  await chooseFile();
  const { requestId } = getLastImportCall().attempt;

  await pressButtonAsync('Try again');

  expect(importFile).toHaveBeenCalledTimes(2);
  expect(getLastImportCall().attempt.requestId).toBe(requestId);
});

it('stops the upload and the job on Cancel', async () => {
  const { chooseFile } = await renderImportScreen();
  await chooseFile();

  await pressButtonAsync('Cancel');

  const { signal, attempt } = getLastImportCall();
  expect(signal.aborted).toBe(true);
  expect(cancelImport).toHaveBeenLastCalledWith(expect.anything(), attempt);
  expect(screen.getByText('Import cancelled')).toBeOnTheScreen();
});

it('asks before leaving stops an import', async () => {
  const { chooseFile, navigation } = await renderImportScreen();
  await chooseFile();

  await pressButtonAsync('Back');
  expect(getLastImportCall().signal.aborted).toBe(false);
  await pressButtonAsync('Stop');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  expect(getLastImportCall().signal.aborted).toBe(true);
});

it('says so when the picker cannot deliver a file', async () => {
  const { dependencies } = await renderImportScreen();
  jest.mocked(dependencies.fileGateway.pickFile).mockRejectedValue(new Error('Not downloaded'));

  await pressButtonAsync('Choose a file');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('needs a connection', async () => {
  const { device } = await renderImportScreen();

  act(() => device.client.setConnected(false));

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
