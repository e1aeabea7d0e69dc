import { doc, runTransaction } from 'firebase/firestore';
import type { Contact } from '../../domain/api';
import type { Firebase } from '../firebase';

const CONTACTS_PER_COMMIT = 500;

// A transaction fails when the server is unreachable. A plain write would wait in memory, look
// saved, and be lost when the app closes.
function commitContacts(
  { firestore }: Firebase,
  savedContacts: readonly Contact[],
  deletedIds: readonly string[],
): Promise<void> {
  return runTransaction(
    firestore,
    async (transaction) => {
      for (const id of deletedIds) transaction.delete(doc(firestore, 'contacts', id));
      for (const contact of savedContacts) {
        transaction.set(doc(firestore, 'contacts', contact.id), contact);
      }
    },
    { maxAttempts: 2 },
  );
}

/** `previousId` is the id that an edited contact had, which changes with its address. */
export function saveContact(
  firebase: Firebase,
  contact: Contact,
  previousId: string = contact.id,
): Promise<void> {
  return commitContacts(firebase, [contact], previousId === contact.id ? [] : [previousId]);
}

export function deleteContact(firebase: Firebase, contactId: string): Promise<void> {
  return commitContacts(firebase, [], [contactId]);
}

/** Saves in parallel commits, so a failure can leave some saved. Repeating the call is safe. */
export async function saveContacts(
  firebase: Firebase,
  contacts: readonly Contact[],
  onProgress?: (savedCount: number) => void,
): Promise<void> {
  const batches = Array.from(
    { length: Math.ceil(contacts.length / CONTACTS_PER_COMMIT) },
    (_, index) => contacts.slice(index * CONTACTS_PER_COMMIT, (index + 1) * CONTACTS_PER_COMMIT),
  );
  let savedCount = 0;
  const results = await Promise.allSettled(
    batches.map(async (batch) => {
      await commitContacts(firebase, batch, []);
      savedCount += batch.length;
      onProgress?.(savedCount);
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
