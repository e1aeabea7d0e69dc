import type { Contact } from '../../domain/api';
import { sortContacts } from '../../domain/contacts/contactList';
import { createEmitter } from '../../sync/emitter';
import type { KeyValueStorage } from '../../sync/ports';
import type { Observable, Unsubscribe } from '../../sync/types';
import { readCachedContacts, writeCachedContacts } from './contactCache';
import type { ContactsObserver } from './contactReads';

const RETRY_DELAY_MS = 5000;

export interface ContactsState {
  /** Sorted by name. */
  contacts: readonly Contact[];
  /** False until the list has come from the server at least once on this device. */
  isLoaded: boolean;
  /** Whether the listener failed. It restarts by itself. */
  hasFailed: boolean;
}

/** The cached contacts of one account, which follow the server while anything subscribes. */
export function createContactStore(
  storage: KeyValueStorage,
  userId: string,
  listen: (observer: ContactsObserver) => Unsubscribe,
): Observable<ContactsState> {
  const emitter = createEmitter();
  let state: ContactsState = { contacts: [], isLoaded: false, hasFailed: false };
  let subscriberCount = 0;
  let stopListening: Unsubscribe | undefined;
  let cacheWrite = Promise.resolve();

  function setState(fields: Partial<ContactsState>): void {
    state = { ...state, ...fields };
    emitter.emit();
  }

  async function loadCache(): Promise<void> {
    // The server's list replaces a cache that cannot be read.
    const contacts = await readCachedContacts(storage, userId).catch(() => null);
    if (contacts && !state.isLoaded) setState({ contacts: sortContacts(contacts), isLoaded: true });
  }

  function saveCache(contacts: readonly Contact[]): void {
    cacheWrite = cacheWrite
      .then(() => {
        // No subscriber remains after a sign-out, whose erasure this must not undo.
        const isCurrent = subscriberCount > 0 && contacts === state.contacts;
        return isCurrent ? writeCachedContacts(storage, userId, contacts) : undefined;
      })
      // With storage full, the list still works from memory.
      .catch(() => undefined);
  }

  function startListening(): void {
    stopListening = listen({
      onContacts(contacts) {
        setState({ contacts: sortContacts(contacts), isLoaded: true, hasFailed: false });
        saveCache(state.contacts);
      },
      onError() {
        const timer = setTimeout(startListening, RETRY_DELAY_MS);
        stopListening = () => clearTimeout(timer);
        setState({ hasFailed: true });
      },
    });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      subscriberCount += 1;
      if (subscriberCount === 1) {
        if (!state.isLoaded) void loadCache();
        startListening();
      }
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0) stopListening?.();
      };
    },
  };
}
