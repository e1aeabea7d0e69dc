import { doc, type Firestore, runTransaction, type Transaction } from 'firebase/firestore';
import type { Contact } from '../../domain/api';
import type { Firebase } from '../firebase';

// A transaction fails when the server is unreachable. A plain write would wait in memory, look
// saved, and be lost when the app closes.
function commitWrites(
  firestore: Firestore,
  write: (transaction: Transaction) => void,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 2 });
}

/** `previousId` is the id that an edited contact had, which changes with its address. */
export function saveContact(
  { firestore }: Firebase,
  contact: Contact,
  previousId: string = contact.id,
): Promise<void> {
  return commitWrites(firestore, (transaction) => {
    if (previousId !== contact.id) transaction.delete(doc(firestore, 'contacts', previousId));
    transaction.set(doc(firestore, 'contacts', contact.id), contact);
  });
}

export function deleteContact({ firestore }: Firebase, contactId: string): Promise<void> {
  return commitWrites(firestore, (transaction) =>
    transaction.delete(doc(firestore, 'contacts', contactId)),
  );
}
