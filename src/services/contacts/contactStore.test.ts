import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { waitUntil } from '../../../tests/support/waitUntil';
import { createContact } from '../../domain/contacts/contact';
import { eraseAccountStorage } from '../../sync/storage/accountStorage';
import { readCachedContacts, writeCachedContacts } from './contactCache';
import type { ContactsObserver } from './contactReads';
import { createContactStore } from './contactStore';

function createContacts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createContact('alex', { name: `Person ${index}`, email: `p${index}@example.com` }, 'csv'),
  );
}

function openStore(storage = createMemoryStorage()) {
  const observers: ContactsObserver[] = [];
  const stopListening = jest.fn();
  const store = createContactStore(storage, 'alex', (observer) => {
    observers.push(observer);
    return stopListening;
  });
  const unsubscribe = store.subscribe(() => {});
  return { store, storage, observers, stopListening, unsubscribe };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => jest.useRealTimers());

it('shows the last list after a restart without the server', async () => {
  const { storage, observers } = openStore();
  observers[0]?.onContacts(createContacts(2));
  await flushPromises();

  const { store } = openStore(storage);
  await waitUntil(() => store.getState().isLoaded);

  expect(store.getState().contacts).toEqual(createContacts(2));
});

it('prefers the server’s list to a cache that loads later', async () => {
  const storage = createMemoryStorage();
  await writeCachedContacts(storage, 'alex', createContacts(3));

  const { store, observers } = openStore(storage);
  observers[0]?.onContacts([]);
  await flushPromises();

  expect(store.getState().contacts).toEqual([]);
});

it('removes the cached pages of a list that shrank', async () => {
  const storage = createMemoryStorage();
  await writeCachedContacts(storage, 'alex', createContacts(2500));

  await writeCachedContacts(storage, 'alex', createContacts(1));

  expect(await readCachedContacts(storage, 'alex')).toHaveLength(1);
});

it('is erased with the account’s storage', async () => {
  const storage = createMemoryStorage();
  await writeCachedContacts(storage, 'alex', createContacts(1));

  await eraseAccountStorage(storage, 'alex', { keepUnsent: false });

  expect(await storage.getAllKeys()).toEqual([]);
});

it('listens again after an error', () => {
  jest.useFakeTimers();
  const { observers } = openStore();

  observers[0]?.onError();
  jest.runOnlyPendingTimers();

  expect(observers).toHaveLength(2);
});

it('shares one listener, and stops it with the last subscriber', () => {
  const { store, observers, stopListening, unsubscribe } = openStore();

  store.subscribe(() => {})();
  expect(stopListening).not.toHaveBeenCalled();
  unsubscribe();

  expect(observers).toHaveLength(1);
  expect(stopListening).toHaveBeenCalledTimes(1);
});
