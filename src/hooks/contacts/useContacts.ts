import { useSyncExternalStore } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { listenToContacts } from '../../services/contacts/contactReads';
import { type ContactsState, createContactStore } from '../../services/contacts/contactStore';
import type { Dependencies } from '../../services/dependencies';
import type { Observable, SyncClient } from '../../sync/types';

// Each session has its own sync client, so a store ends with the session that opened it.
const storesBySession = new WeakMap<SyncClient, Observable<ContactsState>>();

function getStore(
  { firebase, storage }: Dependencies,
  syncClient: SyncClient,
): Observable<ContactsState> {
  const { userId } = syncClient;
  const store =
    storesBySession.get(syncClient) ??
    createContactStore(storage, userId, (observer) => listenToContacts(firebase, userId, observer));
  storesBySession.set(syncClient, store);
  return store;
}

/** The user's contacts, from the cache at once and then live. */
export function useContacts(): ContactsState {
  const store = getStore(useDependencies(), useSession().syncClient);
  return useSyncExternalStore(store.subscribe, store.getState);
}
