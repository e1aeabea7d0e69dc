import { SLOW_REQUEST_MS } from '../../src/sync/connection';
import { createSyncFixture, openThread } from '../support/syncFixture';
import { addBlock, getInboxItem } from './operations';

afterEach(() => jest.useRealTimers());

/** Submits an edit whose request stays unanswered until `stall` is resolved or rejected. */
async function submitStalledEdit() {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('document');
  const device = await fixture.startDevice();
  await openThread(device, threadId);
  jest.useFakeTimers();
  let stall!: { resolve(): void; reject(error: Error): void };
  const stallEnd = new Promise<void>((resolve, reject) => (stall = { resolve, reject }));
  device.network.exchange = (handle) => stallEnd.then(handle);

  device.client.submit(threadId, [addBlock('b1', 'Milk')]);
  await jest.advanceTimersByTimeAsync(0);
  return { fixture, threadId, device, stall, getStatus: device.client.status.getState };
}

it('reports a slow connection once a request is unanswered for SLOW_REQUEST_MS', async () => {
  const { getStatus } = await submitStalledEdit();

  await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS - 1);
  expect(getStatus().isConnectionSlow).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(getStatus()).toMatchObject({ isOnline: true, isConnectionSlow: true });
});

it('counts an edit as pending while its request is unanswered', async () => {
  const { device, threadId } = await submitStalledEdit();

  await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS);

  expect(getInboxItem(device, threadId)?.pendingCount).toBe(1);
});

it('has stored an edit whose request is unanswered', async () => {
  const { fixture, device } = await submitStalledEdit();

  const { client } = await fixture.startDevice(device.user, {
    storage: device.storage,
    isConnected: false,
  });

  expect(client.status.getState().pendingCount).toBe(1);
});

it('stops reporting a slow connection when the response arrives', async () => {
  const { stall, getStatus } = await submitStalledEdit();
  await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS);

  stall.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toMatchObject({ isConnectionSlow: false, pendingCount: 0 });
});

it('reports offline in place of slow when the request times out', async () => {
  const { stall, getStatus } = await submitStalledEdit();
  await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS);

  stall.reject(new Error('The request timed out'));
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toMatchObject({ isOnline: false, isConnectionSlow: false, pendingCount: 1 });
});
