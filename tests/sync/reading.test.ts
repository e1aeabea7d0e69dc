import { ALEX, createSyncFixture, MAYA, openThread } from '../support/syncFixture';
import { waitUntil } from '../support/waitUntil';
import { addBlock, getInboxItem, sendMessage } from './operations';

async function createChat(messageCount = 0) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('chat', { editors: [MAYA] });
  const messages = Array.from({ length: messageCount }, (_, index) => sendMessage(`m${index}`));
  await fixture.submitAs(ALEX, threadId, messages);
  return { fixture, threadId, device: await fixture.startDevice(MAYA) };
}

it('opens a thread offline that was never opened on the device', async () => {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('document', { operations: [addBlock('b1', 'Plan')] });
  const device = await fixture.restartDevice(await fixture.startDevice(), { isConnected: false });

  const view = await openThread(device, threadId);

  expect(view.listEntities('blocks')).toHaveLength(1);
});

it("starts from storage without reading any thread's content", async () => {
  const { fixture, device, threadId } = await createChat(3);
  const multiGet = jest.spyOn(device.storage, 'multiGet');

  const restarted = await fixture.restartDevice(device, { isConnected: false });

  expect(getInboxItem(restarted, threadId)).toMatchObject({
    unreadCount: 3,
    lastEvent: { excerpt: 'm2' },
  });
  expect(multiGet.mock.calls.flat(2).filter((key) => key.includes(':thread.'))).toEqual([]);
});

it('updates the Inbox row of a closed thread when a message arrives', async () => {
  const { fixture, device, threadId } = await createChat();

  await fixture.submitAs(ALEX, threadId, [sendMessage('Hello')]);
  await waitUntil(() => getInboxItem(device, threadId)?.unreadCount === 1);

  expect(getInboxItem(device, threadId)?.lastEvent).toMatchObject({
    actorName: 'Alex Rivera',
    excerpt: 'Hello',
  });
});

it('describes a new spreadsheet as created, not by its first sheet', async () => {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('spreadsheet');

  const { lastEvent } = getInboxItem(await fixture.startDevice(), threadId)!;

  expect(lastEvent).toMatchObject({ change: { kind: 'threadCreated' } });
});

it("does not count the user's own messages as unread", async () => {
  const { fixture, threadId } = await createChat(3);

  expect(getInboxItem(await fixture.startDevice(ALEX), threadId)?.unreadCount).toBe(0);
});

it('clears the unread count when another device reads the messages', async () => {
  const { fixture, device, threadId } = await createChat(3);
  const lastReadAt = getInboxItem(device, threadId)!.lastEvent!.at;

  await fixture.submitAs(MAYA, threadId, [{ type: 'saveMembership', fields: { lastReadAt } }]);
  await waitUntil(() => getInboxItem(device, threadId)?.membership.lastReadAt === lastReadAt);

  expect(getInboxItem(device, threadId)?.unreadCount).toBe(0);
});

it('fetches only the latest 500 messages at first', async () => {
  const { device, threadId } = await createChat(600);

  const messages = (await openThread(device, threadId)).listEntities('messages');

  expect([messages.length, messages[0]?.id]).toEqual([500, 'm100']);
});

it('loads older messages on request', async () => {
  const { device, threadId } = await createChat(600);
  const view = await openThread(device, threadId);

  await device.client.loadOlder(threadId, 'messages');

  expect([view.listEntities('messages').length, view.hasOlder('messages')]).toEqual([600, false]);
});

it('keeps only the latest 500 messages once the thread is closed', async () => {
  const { fixture, device, threadId } = await createChat(600);
  const release = device.client.retainThread(threadId, { isLive: true });
  await device.client.loadOlder(threadId, 'messages');

  release();
  await waitUntil(() => ![...device.storage.values.values()].join().includes('"m99"'));

  const view = await openThread(
    await fixture.restartDevice(device, { isConnected: false }),
    threadId,
  );
  expect([view.listEntities('messages').length, view.hasOlder('messages')]).toEqual([500, true]);
});

it("erases a removed member's copy of the thread", async () => {
  const { fixture, device, threadId } = await createChat(1);

  await fixture.removeMember(threadId, MAYA.id);
  await waitUntil(() => getInboxItem(device, threadId) === undefined);
  await device.client.stop();

  expect([...device.storage.values.values()].join()).not.toMatch(/"m0"|Untitled/);
});

it("keeps a removed member's draft for copying", async () => {
  const { fixture, device, threadId } = await createChat();
  device.client.setDraft(threadId, 'message', 'Almost finished');

  await fixture.removeMember(threadId, MAYA.id);
  await waitUntil(() => getInboxItem(device, threadId) === undefined);

  expect(device.client.status.getState().refusedEdits).toMatchObject([{ text: 'Almost finished' }]);
});
