import { eraseAccountStorage } from '../../src/sync/storage/accountStorage';
import { ALEX, createSyncFixture, openThread } from '../support/syncFixture';
import { waitUntil } from '../support/waitUntil';
import { addBlock, getPendingCount, writeBlock } from './operations';

async function openDocumentOffline(blockCount = 1, text = 'Text') {
  const fixture = createSyncFixture();
  const operations = Array.from({ length: blockCount }, (_, index) => addBlock(`b${index}`, text));
  const threadId = await fixture.createThread('document', { operations });
  const device = await fixture.restartDevice(await fixture.startDevice(), { isConnected: false });
  await openThread(device, threadId);
  return { fixture, threadId, device };
}

it('persists an edit with one write, whatever the size of the thread and the queue', async () => {
  const { device, threadId } = await openDocumentOffline(1000);
  device.client.submit(
    threadId,
    Array.from({ length: 500 }, (_, index) => writeBlock(`b${index}`, 'Queued')),
  );
  await waitUntil(() => device.storage.values.size > 500);
  const changedKeys: string[] = [];
  device.storage.beforeChange = (key) => changedKeys.push(key);

  device.client.submit(threadId, [writeBlock('b999', 'Edited')]);
  await device.client.stop();

  expect(changedKeys).toEqual([expect.stringContaining(':queue:')]);
});

it('stores a large thread in values under 1 MB', async () => {
  const { device } = await openDocumentOffline(40, 'x'.repeat(90_000));

  const lengths = [...device.storage.values.values()].map((value) => value.length);

  expect(Math.max(...lengths)).toBeLessThan(1_000_000);
});

it('evicts the cache to store an edit when storage is full', async () => {
  const { fixture, device, threadId } = await openDocumentOffline(10);
  device.storage.capacity = device.storage.getSize();

  device.client.submit(threadId, [writeBlock('b0', 'Edited')]);
  const restarted = await fixture.restartDevice(device, { isConnected: false });

  expect(device.client.status.getState().isStorageFull).toBe(true);
  expect(getPendingCount(restarted)).toBe(1);
});

it('sends an edit even when nothing can be stored', async () => {
  const { fixture, device, threadId } = await openDocumentOffline();
  device.storage.capacity = 0;

  device.client.submit(threadId, [writeBlock('b0', 'Edited')]);
  device.client.setConnected(true);
  await device.client.waitUntilSynced(threadId);

  expect(fixture.database.getEntity('blocks', threadId, 'b0')!.content).toContain('Edited');
});

it('fetches a thread again when its stored copy is corrupt', async () => {
  const { fixture, device, threadId } = await openDocumentOffline(3);
  await device.client.stop();
  device.storage.values.set(`sheaf:${ALEX.id}:thread.${threadId}:0`, '[{"collec');

  const view = await openThread(await fixture.restartDevice(device), threadId);

  expect(view.listEntities('blocks')).toHaveLength(3);
});

it('finishes erasing a deleted thread after a crash', async () => {
  const { fixture, device, threadId } = await openDocumentOffline();
  device.storage.beforeChange = (key) => {
    if (key.includes(':thread.')) throw new Error('The process has crashed');
  };
  await fixture.deleteThread(threadId);
  device.client.setConnected(true);
  await waitUntil(() => device.client.inbox.getState().trash.length === 1);
  await device.client.stop();
  device.storage.beforeChange = () => {};

  await (await fixture.restartDevice(device, { isConnected: false })).client.stop();

  expect([...device.storage.values.keys()].filter((key) => key.includes(':thread.'))).toEqual([]);
});

it('refuses to open a store of a later format', async () => {
  const { fixture, device } = await openDocumentOffline();
  device.storage.values.set(
    `sheaf:${ALEX.id}:device:current`,
    '{"formatVersion":2,"deviceId":"d"}',
  );

  await expect(fixture.restartDevice(device)).rejects.toThrow('formatVersion 2');
});

it('leaves nothing after an explicit sign-out', async () => {
  const { device, threadId } = await openDocumentOffline();
  device.client.submit(threadId, [writeBlock('b0', 'Edited')]);
  await device.client.stop();

  await eraseAccountStorage(device.storage, ALEX.id, { keepUnsent: false });

  expect(device.storage.values.size).toBe(0);
});

it('sends the queue at the next sign-in after an involuntary sign-out', async () => {
  const { fixture, device, threadId } = await openDocumentOffline();
  device.client.submit(threadId, [writeBlock('b0', 'Edited')]);
  await device.client.stop();

  await eraseAccountStorage(device.storage, ALEX.id, { keepUnsent: true });
  await (await fixture.restartDevice(device)).client.waitUntilSynced(threadId);

  expect(fixture.database.getEntity('blocks', threadId, 'b0')!.content).toContain('Edited');
});
