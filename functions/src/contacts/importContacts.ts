import { HttpsError } from 'firebase-functions/https';
import type { Contact } from '../../../src/domain/api';
import { createContact, MAX_CONTACT_COUNT } from '../../../src/domain/contacts/contact';
import {
  importContactsRequestSchema,
  type ImportContactsResponse,
} from '../../../src/domain/contacts/importRequest';
import { planContactImport } from '../../../src/domain/contacts/planContactImport';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/defineFunction';
import { queryByField } from '../common/queries';

const CONTACTS_PER_COMMIT = 1000;

/** Reads the owner, so that no contact is written after their account's erasure has begun. */
function saveContacts(ownerId: string, contacts: readonly Contact[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const owner = await transaction.get(firestore.collection('users').doc(ownerId));
    if (!owner.exists) throw new HttpsError('unauthenticated', `User ${ownerId} does not exist.`);
    for (const contact of contacts) {
      transaction.set(firestore.collection('contacts').doc(contact.id), contact);
    }
  });
}

/** Merges address book entries into the caller's own contacts. Repeating a call is safe. */
export const importContacts = defineCallable(
  importContactsRequestSchema,
  async ({ source, entries }, caller): Promise<ImportContactsResponse> => {
    const { docs } = await queryByField('contacts', 'ownerId', '==', caller.id).get();
    const existingContacts = docs.map((document) => document.data() as Contact);
    const { addedContacts, updatedContacts, ...counts } = planContactImport(
      entries,
      existingContacts,
    );
    if (existingContacts.length + counts.addedCount > MAX_CONTACT_COUNT) {
      return { status: 'tooManyContacts' };
    }

    const contacts = [
      ...addedContacts.map((fields) => createContact(caller.id, fields, source)),
      ...updatedContacts,
    ];
    const commits: Promise<void>[] = [];
    for (let start = 0; start < contacts.length; start += CONTACTS_PER_COMMIT) {
      commits.push(saveContacts(caller.id, contacts.slice(start, start + CONTACTS_PER_COMMIT)));
    }
    await Promise.all(commits);
    return { status: 'done', counts };
  },
  { memory: '512MiB', timeoutSeconds: 120 },
);
