import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createSyncFixture, renderScreen } from '../../../tests/support';
import type { ThreadType } from '../../domain/entities';
import { type ExportResult, requestExport } from '../../services/exportThread';
import { createNativeFileGateway } from '../../services/files';
import { ExportSheet } from './ExportSheet';

jest.mock('../../services/exportThread', () => ({ requestExport: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_BYTES = new Uint8Array([37, 80, 68, 70]);

async function renderSheet(type: ThreadType = 'document') {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread(type, { title: 'Q1/Q2 plan' });
  const device = await fixture.startDevice();
  const fileGateway = createNativeFileGateway();
  await renderScreen(<ExportSheet threadId={threadId} onClose={() => {}} />, device, {
    fileGateway,
  });
  return { device, threadId, fileGateway };
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0]![0]);
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(requestExport).mockReset().mockResolvedValue({ status: 'done', bytes: FILE_BYTES });
});

it.each([
  ['document', 'PDF', 'Q1 Q2 plan.pdf', 'com.adobe.pdf'],
  ['tasklist', 'Word', 'Q1 Q2 plan.docx', 'org.openxmlformats.wordprocessingml.document'],
  ['spreadsheet', 'Excel', 'Q1 Q2 plan.xlsx', 'org.openxmlformats.spreadsheetml.sheet'],
] as const)(
  'check 9: opens the share sheet with a %s as %s',
  async (type, label, fileName, UTI) => {
    await renderSheet(type);

    fireEvent.press(await screen.findByText(label));

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), expect.objectContaining({ UTI }));
    expect(getSharedFile().name).toBe(fileName);
    expect([...(await getSharedFile().bytes())]).toEqual([...FILE_BYTES]);
  },
);

it('deletes the shared file with the cached files', async () => {
  const { fileGateway } = await renderSheet();
  fireEvent.press(await screen.findByText('PDF'));
  await screen.findByText('Share again');

  await fileGateway.deleteCachedFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('sends pending edits before it requests the file', async () => {
  const { device, threadId } = await renderSheet();
  let pendingCount: number | undefined;
  jest.mocked(requestExport).mockImplementation(async () => {
    pendingCount = device.client.status.getState().pendingCount;
    return { status: 'done', bytes: FILE_BYTES };
  });
  const pdfButton = await screen.findByText('PDF');
  act(() => void device.client.submit(threadId, [{ type: 'renameThread', title: 'New plan' }]));

  fireEvent.press(pdfButton);

  await screen.findByText('Share again');
  expect(pendingCount).toBe(0);
});

it('says so when the connection drops while it waits for pending edits', async () => {
  const { device } = await renderSheet();
  jest.spyOn(device.client, 'waitUntilSynced').mockReturnValue(new Promise(() => {}));
  fireEvent.press(await screen.findByText('PDF'));

  act(() => device.client.setConnected(false));

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

it('needs a connection', async () => {
  const { device } = await renderSheet();

  act(() => device.client.setConnected(false));

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /PDF/ })).toBeDisabled();
});

it('offers to try again after a failure', async () => {
  jest.mocked(requestExport).mockRejectedValueOnce(new Error('Network request failed'));
  await renderSheet();
  fireEvent.press(await screen.findByText('PDF'));

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Ready · 1 KB')).toBeOnTheScreen();
});

it('names the limit that refused the export', async () => {
  jest.mocked(requestExport).mockResolvedValue({ status: 'failed', reason: 'tooManyCells' });
  await renderSheet();

  fireEvent.press(await screen.findByText('PDF'));

  expect(await screen.findByText(/more than 50,000 cells/)).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  let finishRequest = (_result: ExportResult) => {};
  jest.mocked(requestExport).mockReturnValue(new Promise((resolve) => (finishRequest = resolve)));
  await renderSheet();
  fireEvent.press(await screen.findByText('PDF'));
  await screen.findByText('Creating the file…');

  fireEvent.press(screen.getByText('Cancel'));
  await act(async () => finishRequest({ status: 'done', bytes: FILE_BYTES }));

  expect(shareAsync).not.toHaveBeenCalled();
});
