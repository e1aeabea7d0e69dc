import type { Contact } from '../api';
import { matchesTerms, normalizeText, parseTerms } from '../search';
import { getPersonLabel } from '../names';

const OTHER_SECTION = '#';

export type ContactListRow =
  | { type: 'section'; key: string; title: string }
  | { type: 'contact'; key: string; contact: Contact; isFirst: boolean; isLast: boolean };

interface ContactKeys {
  sectionTitle: string;
  sortKey: string;
  searchText: string;
}

// Normalizing 5,000 names for each keystroke would be too slow on a phone.
const keysByContact = new WeakMap<Contact, ContactKeys>();

function getKeys(contact: Contact): ContactKeys {
  let keys = keysByContact.get(contact);
  if (!keys) {
    const searchText = normalizeText(`${getPersonLabel(contact)} ${contact.email}`);
    const initial = searchText.charAt(0).toUpperCase();
    const isCasedLetter = initial !== initial.toLowerCase();
    keys = {
      sectionTitle: isCasedLetter ? initial : OTHER_SECTION,
      sortKey: `${isCasedLetter ? 0 : 1}${searchText}`,
      searchText,
    };
    keysByContact.set(contact, keys);
  }
  return keys;
}

/** Sorts without regard to case and accents. Names without an initial letter come last. */
export function sortContacts(contacts: readonly Contact[]): Contact[] {
  return [...contacts].sort((left, right) =>
    getKeys(left).sortKey < getKeys(right).sortKey ? -1 : 1,
  );
}

/** Returns the contacts whose name and address together contain each word of `query`. */
export function searchContacts(contacts: readonly Contact[], query: string): Contact[] {
  const terms = parseTerms(query);
  return contacts.filter((contact) => matchesTerms(getKeys(contact).searchText, terms));
}

/** Inserts a section row before each initial of `sortedContacts`. */
export function listContactRows(sortedContacts: readonly Contact[]): ContactListRow[] {
  const titles = sortedContacts.map((contact) => getKeys(contact).sectionTitle);
  return sortedContacts.flatMap((contact, index): ContactListRow[] => {
    const title = titles[index] ?? OTHER_SECTION;
    const isFirst = title !== titles[index - 1];
    const isLast = title !== titles[index + 1];
    const row: ContactListRow = { type: 'contact', key: contact.id, contact, isFirst, isLast };
    return isFirst ? [{ type: 'section', key: title, title }, row] : [row];
  });
}
