import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { waitUntil } from '../../../tests/support/waitUntil';
import { eraseAccountStorage } from '../../sync/storage/accountStorage';
import { createNotificationOutbox } from './notificationOutbox';

const createStalledSender = () => jest.fn(() => new Promise<void>(() => {}));

async function storeUnconfirmedChange() {
  const storage = createMemoryStorage();
  const outbox = createNotificationOutbox(storage, 'alex', createStalledSender());
  void outbox.setEnabled('mention', false);
  await waitUntil(() => storage.values.size > 0);
  return storage;
}

it('sends a change again after the app closed before its confirmation', async () => {
  const storage = await storeUnconfirmedChange();
  const sendChanges = createStalledSender();

  const outbox = createNotificationOutbox(storage, 'alex', sendChanges);

  await waitUntil(() => sendChanges.mock.calls.length > 0);
  expect(sendChanges).toHaveBeenCalledWith({ mention: false });
  expect(outbox.getState()).toEqual({ mention: false });
});

it('sends a change at the next sign-in after an involuntary sign-out', async () => {
  const storage = await storeUnconfirmedChange();
  const sendChanges = createStalledSender();

  await eraseAccountStorage(storage, 'alex', { keepUnsent: true });
  createNotificationOutbox(storage, 'alex', sendChanges);

  await waitUntil(() => sendChanges.mock.calls.length > 0);
  expect(sendChanges).toHaveBeenCalledWith({ mention: false });
});

it('forgets a confirmed change', async () => {
  const storage = createMemoryStorage();
  const outbox = createNotificationOutbox(storage, 'alex', async () => {});

  await outbox.setEnabled('mention', false);

  expect(storage.values.size).toBe(0);
  expect(outbox.getState()).toEqual({});
});

it('keeps a later change when an earlier one is confirmed', async () => {
  const sendChanges = createStalledSender().mockResolvedValueOnce();
  const outbox = createNotificationOutbox(createMemoryStorage(), 'alex', sendChanges);

  const firstChange = outbox.setEnabled('mention', false);
  void outbox.setEnabled('mention', true);
  await firstChange;

  expect(outbox.getState()).toEqual({ mention: true });
});

it('rejects and reverts a change that storage cannot hold', async () => {
  const storage = Object.assign(createMemoryStorage(), { capacity: 0 });
  const outbox = createNotificationOutbox(storage, 'alex', createStalledSender());

  await expect(outbox.setEnabled('mention', false)).rejects.toThrow('exceeds capacity');

  expect(outbox.getState()).toEqual({});
});
