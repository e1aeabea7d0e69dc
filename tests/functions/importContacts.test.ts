import { createAccount, listDocuments } from './support';

import { MAX_CONTACT_COUNT } from '../../src/domain/contacts/contact';

const MAYA = { name: 'Maya Chen', email: 'maya@example.com' };

it('adds new addresses, and merges known ones without replacing a name', async () => {
  const alex = await createAccount('Alex Rivera');
  await alex.call('importContacts', {
    source: 'vcf',
    entries: [MAYA, { name: '', email: 'tom@example.com' }],
  });

  const response = await alex.call('importContacts', {
    source: 'csv',
    entries: [
      { name: 'M. Chen', email: 'MAYA@example.com' },
      { name: 'Tom', email: 'tom@example.com' },
      { name: 'Ines', email: 'ines@example.com' },
      { name: 'The plumber', email: null },
    ],
  });

  expect(response).toEqual({
    status: 'done',
    counts: { addedCount: 1, skippedCount: 1, mergedCount: 2 },
  });
  expect(await listDocuments('contacts', 'ownerId', alex.userId)).toMatchObject([
    { name: 'Ines', source: 'csv' },
    { name: 'Maya Chen', source: 'vcf' },
    { name: 'Tom', source: 'vcf' },
  ]);
});

it('saves nothing when the contacts would exceed the limit', async () => {
  const alex = await createAccount('Alex Rivera');
  const entries = Array.from({ length: MAX_CONTACT_COUNT + 1 }, (_, index) => ({
    name: '',
    email: `p${index}@example.com`,
  }));

  const response = await alex.call('importContacts', { source: 'csv', entries });

  expect(response).toEqual({ status: 'tooManyContacts' });
  expect(await listDocuments('contacts', 'ownerId', alex.userId)).toEqual([]);
});

it('refuses an invalid address', async () => {
  const alex = await createAccount('Alex Rivera');

  const response = alex.call('importContacts', {
    source: 'csv',
    entries: [{ ...MAYA, email: 'maya' }],
  });

  await expect(response).rejects.toThrow('INVALID_ARGUMENT');
});
