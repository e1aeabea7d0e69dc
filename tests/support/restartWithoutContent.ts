import type { createSyncFixture, TestDevice } from './syncFixture';

/** Restarts `device` offline with its Inbox, but without the content of any thread. */
export async function restartWithoutContent(
  fixture: ReturnType<typeof createSyncFixture>,
  device: TestDevice,
) {
  await device.client.stop();
  const keys = await device.storage.getAllKeys();
  await device.storage.multiRemove(keys.filter((key) => /:(thread\.|cursors)/.test(key)));
  return fixture.restartDevice(device, { isConnected: false });
}
