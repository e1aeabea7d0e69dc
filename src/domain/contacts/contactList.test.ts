import { getPersonLabel } from '../names';
import { createContact } from './contact';
import { listContactRows, searchContacts, sortContacts } from './contactList';

const CONTACTS = [
  { name: '王芳', email: 'wang@example.com' },
  { name: 'Émile Roux', email: 'er@studio.example' },
  { name: '', email: 'billing@example.com' },
  { name: 'eva Lind', email: 'eva@example.com' },
].map((fields) => createContact('alex', fields, 'manual'));

it('groups by initial without regard to case and accents, with other names last', () => {
  const rows = listContactRows(sortContacts(CONTACTS));

  expect(
    rows.map((row) => (row.type === 'section' ? row.title : getPersonLabel(row.contact))),
  ).toEqual(['B', 'billing@example.com', 'E', 'Émile Roux', 'eva Lind', '#', '王芳']);
});

it.each(['emile', 'ROUX ém', 'studio'])('finds a contact by "%s"', (query) => {
  expect(searchContacts(CONTACTS, query).map(getPersonLabel)).toEqual(['Émile Roux']);
});
