import { doc } from 'firebase/firestore';
import type { Contact } from '../../domain/api';
import { commitWrites } from '../commitWrites';
import type { Firebase } from '../firebase';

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
