import { onSnapshot } from 'firebase/firestore';
import type { Contact } from '../../domain/api';
import type { Unsubscribe } from '../../sync/types';
import type { Firebase } from '../firebase';
import { queryContacts } from '../queries';

export interface ContactsObserver {
  /** Receives all contacts, and only when the server has confirmed the list. */
  onContacts(contacts: Contact[]): void;
  /** After this the listener delivers nothing more. */
  onError(): void;
}

export function listenToContacts(
  firebase: Firebase,
  ownerId: string,
  { onContacts, onError }: ContactsObserver,
): Unsubscribe {
  // Unchanged contacts keep their objects, whose search keys and rows are memoized.
  const contactsById = new Map<string, Contact>();
  return onSnapshot(
    queryContacts(firebase.firestore, ownerId),
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') contactsById.delete(doc.id);
        else contactsById.set(doc.id, doc.data() as Contact);
      }
      // Offline, the SDK reports an empty list from its memory cache.
      if (snapshot.metadata.fromCache) return;
      onContacts([...contactsById.values()]);
    },
    onError,
  );
}
