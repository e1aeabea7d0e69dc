import type { OperationOf } from '../../src/domain/operations/operation';
import { READ_POSITION_INTERVAL_MS } from '../../src/sync/queue/batchSender';
import { ALEX, createSyncFixture } from '../support/syncFixture';
import { sendMessage } from './operations';

afterEach(() => jest.useRealTimers());

/** Alex has a chat open, and has just sent the read position 1. */
async function openChat() {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('chat');
  const device = await fixture.startDevice(ALEX);
  const closeThread = device.client.retainThread(threadId, { isLive: true });
  const view = device.client.getThreadView(threadId);
  jest.useFakeTimers();

  async function saveMembership(fields: OperationOf<'saveMembership'>['fields']) {
    device.client.submit(threadId, [{ type: 'saveMembership', fields }]);
    await jest.advanceTimersByTimeAsync(1);
  }

  await saveMembership({ lastReadAt: 1 });
  const getStoredMembership = () => fixture.database.getEntity('memberships', threadId, ALEX.id);
  return { fixture, threadId, device, view, closeThread, saveMembership, getStoredMembership };
}

it('sends the first read position at once', async () => {
  const { getStoredMembership } = await openChat();

  expect(getStoredMembership()?.lastReadAt).toBe(1);
});

it('shows a read position that is held back', async () => {
  const { view, saveMembership } = await openChat();

  await saveMembership({ lastReadAt: 2 });

  expect(view.getEntity('memberships', ALEX.id)?.lastReadAt).toBe(2);
});

it('sends the later read positions as one operation after the interval', async () => {
  const { device, saveMembership, getStoredMembership } = await openChat();

  for (const lastReadAt of [2, 3, 4]) await saveMembership({ lastReadAt });
  await jest.advanceTimersByTimeAsync(2 * READ_POSITION_INTERVAL_MS);

  expect(getStoredMembership()?.lastReadAt).toBe(4);
  expect(device.network.sentBatches.flatMap(({ operations }) => operations)).toHaveLength(2);
});

it('sends a read position that is held back when the thread closes', async () => {
  const { closeThread, saveMembership, getStoredMembership } = await openChat();
  await saveMembership({ lastReadAt: 2 });

  closeThread();
  await jest.advanceTimersByTimeAsync(1);

  expect(getStoredMembership()?.lastReadAt).toBe(2);
});

it('sends a message past a read position that is held back', async () => {
  const { fixture, threadId, device, saveMembership, getStoredMembership } = await openChat();
  await saveMembership({ lastReadAt: 2 });

  device.client.submit(threadId, [sendMessage('Hello')]);
  await jest.advanceTimersByTimeAsync(1);

  expect(fixture.database.listEntities('messages', threadId)).toMatchObject([{ text: 'Hello' }]);
  expect(getStoredMembership()?.lastReadAt).toBe(1);
});

it('does not hold muting back', async () => {
  const { saveMembership, getStoredMembership } = await openChat();

  await saveMembership({ isMuted: true });

  expect(getStoredMembership()?.isMuted).toBe(true);
});

it('leaves updatedAt, by which the other members query, unchanged', async () => {
  const { getStoredMembership } = await openChat();

  expect(getStoredMembership()).toMatchObject({
    version: 2,
    updatedAt: getStoredMembership()?.joinedAt,
  });
});
