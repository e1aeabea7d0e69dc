import {
  decodeIdempotencyDocument,
  type IdempotencyDocument,
} from '../../functions/src/operations/idempotencyDocument';
import { contactSchema, userSchema } from '../../src/domain/api';
import type { EntityRecord } from '../../src/domain/entities';
import { getPlainText } from '../../src/domain/inlineContent';
import { createWorkbookModel } from '../../src/domain/spreadsheet';
import { loadStoredUser } from '../../src/services/session/storedUser';
import type { ThreadView } from '../../src/sync/types';
import { createMemoryStorage } from '../support/memoryStorage';
import { createSyncFixture, MAYA, openThread, type TestDevice } from '../support/syncFixture';
import deviceValues from './formatVersion1/device.json';
import serverDocuments from './formatVersion1/server.json';

// The two JSON files were written by format version 1. Never edit them: every later version has
// to open them, unchanged or through a migration.

function loadServer() {
  const fixture = createSyncFixture();
  fixture.database.writeRecords(serverDocuments.records as EntityRecord[]);
  for (const [key, document] of Object.entries(serverDocuments.idempotencyRecords)) {
    const record = decodeIdempotencyDocument(document as IdempotencyDocument);
    fixture.database.idempotencyRecords.set(key, record);
  }
  return fixture;
}

const loadStorage = () => createMemoryStorage(new Map(Object.entries(deviceValues)));

const startStoredDevice = (fixture = loadServer()) =>
  fixture.startDevice(MAYA, { storage: loadStorage(), isConnected: false });

function listFirstColumn(view: ThreadView) {
  const model = createWorkbookModel({
    sheets: view.listEntities('sheets'),
    cells: view.listEntities('cells'),
    cellChunks: view.listEntities('cellChunks'),
  });
  return [0, 1, 2, 3, 4, 5].map(
    (rowIndex) => model.getCell('costs', { rowIndex, columnIndex: 0 }).value,
  );
}

describe.each<[string, () => Promise<TestDevice>]>([
  ["a device's store, offline", () => startStoredDevice()],
  ["the server's documents, on a new device", () => loadServer().startDevice(MAYA)],
])('%s', (_name, startDevice) => {
  it('lists every thread', async () => {
    const { items } = (await startDevice()).client.inbox.getState();

    expect(items.map(({ thread }) => thread.title).sort()).toEqual([
      'Budget',
      'Family',
      'Groceries',
      'Notes',
    ]);
  });

  it('opens a task', async () => {
    const view = await openThread(await startDevice(), 'groceries');

    expect(view.listEntities('tasks')).toMatchObject([
      { text: 'Milk', doneBy: 'alex', dueDate: '2027-07-20' },
    ]);
  });

  it('opens a comment', async () => {
    const view = await openThread(await startDevice(), 'notes');

    expect(view.listEntities('blockComments')).toMatchObject([
      { targetId: 'intro', body: 'Looks good' },
    ]);
  });

  it('calculates imported and edited cells', async () => {
    const view = await openThread(await startDevice(), 'budget');

    expect(listFirstColumn(view)).toEqual([1200, 50, 300, 1550, '007', 42]);
  });
});

it('restores the signed-in user', async () => {
  expect(await loadStoredUser(loadStorage())).toMatchObject({ displayName: 'Maya Chen' });
});

it('restores a draft', async () => {
  expect((await startStoredDevice()).client.getDraft('family', 'message')).toBe('A draft');
});

it('sends a queued edit', async () => {
  const fixture = loadServer();
  const { client } = await startStoredDevice(fixture);

  client.setConnected(true);
  await client.waitUntilSynced('notes');

  expect(getPlainText(fixture.database.getEntity('blocks', 'notes', 'intro')!.content)).toBe(
    'Queued text',
  );
});

it('recognizes a batch that was applied but not answered', async () => {
  const { client } = await startStoredDevice();
  expect(client.inbox.getState().itemsById.get('family')?.pendingCount).toBe(1);

  client.setConnected(true);
  await client.waitUntilSynced('family');

  expect(client.status.getState().refusedEdits).toEqual([]);
});

it('reads users and contacts', () => {
  expect(userSchema.array().parse(serverDocuments.users)).toEqual(serverDocuments.users);
  expect(contactSchema.array().parse(serverDocuments.contacts)).toEqual(serverDocuments.contacts);
});
