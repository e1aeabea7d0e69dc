import { z } from 'zod';
import { type Contact, contactSchema } from '../../domain/api';
import type { KeyValueStorage } from '../../sync/ports';
import { getAccountKeyPrefix } from '../../sync/storage/accountStorage';

// A page of the longest names and addresses stays under Android's 2 MB for a value.
const CONTACTS_PER_PAGE = 1000;
const pageSchema = z.array(contactSchema);

function getKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}contacts:`;
}

async function listPageKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

/** Returns null when nothing is cached, and rejects when a page is corrupt. */
export async function readCachedContacts(
  storage: KeyValueStorage,
  userId: string,
): Promise<Contact[] | null> {
  const keys = await listPageKeys(storage, userId);
  if (keys.length === 0) return null;
  const pages = await storage.multiGet(keys);
  const contacts = pages.flatMap(([, page]) => pageSchema.parse(JSON.parse(page ?? '[]')));
  // An interrupted write can leave a contact in two pages.
  return [...new Map(contacts.map((contact) => [contact.id, contact])).values()];
}

export async function writeCachedContacts(
  storage: KeyValueStorage,
  userId: string,
  contacts: readonly Contact[],
): Promise<void> {
  const pageCount = Math.max(1, Math.ceil(contacts.length / CONTACTS_PER_PAGE));
  const pages = new Map(
    Array.from({ length: pageCount }, (_, index) => [
      getKeyPrefix(userId) + index,
      JSON.stringify(contacts.slice(index * CONTACTS_PER_PAGE, (index + 1) * CONTACTS_PER_PAGE)),
    ]),
  );
  await storage.multiSet([...pages]);
  const staleKeys = (await listPageKeys(storage, userId)).filter((key) => !pages.has(key));
  if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
}
