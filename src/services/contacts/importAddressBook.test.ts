import { createContact, MAX_CONTACT_COUNT } from '../../domain/contacts/contact';
import { IMPORT_LIMITS } from '../../domain/import/limits';
import type { Firebase } from '../firebase';
import { fetchContacts } from './contactReads';
import { saveContacts } from './contactWrites';
import { importAddressBook } from './importAddressBook';

jest.mock('./contactReads', () => ({ fetchContacts: jest.fn() }));
jest.mock('./contactWrites', () => ({ saveContacts: jest.fn() }));

const MAYA = createContact('alex', { name: 'Maya', email: 'maya@example.com' }, 'manual');

function importText(text: string, size = text.length) {
  const file = { size, readBytes: async () => new TextEncoder().encode(text) };
  return importAddressBook({} as Firebase, 'alex', file);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(fetchContacts).mockResolvedValue([MAYA]);
});

it('saves only the addresses that are new', async () => {
  const result = await importText(
    'Name,Email\nM. Chen,MAYA@example.com\nTom,tom@example.com\nInes,',
  );

  expect(result).toEqual({
    status: 'done',
    counts: { addedCount: 1, skippedCount: 1, mergedCount: 1 },
  });
  expect(jest.mocked(saveContacts).mock.calls[0]?.[1]).toEqual([
    createContact('alex', { name: 'Tom', email: 'tom@example.com' }, 'csv'),
  ]);
});

it('refuses a file over the size limit', async () => {
  const result = await importText('', IMPORT_LIMITS.fileByteCount + 1);

  expect(result).toEqual({ status: 'refused', reason: 'fileTooLarge' });
});

it('saves nothing when the contacts would exceed the limit', async () => {
  jest.mocked(fetchContacts).mockResolvedValue(Array(MAX_CONTACT_COUNT).fill(MAYA));

  const result = await importText('Name,Email\nTom,tom@example.com');

  expect(result).toEqual({ status: 'refused', reason: 'tooManyContacts' });
  expect(saveContacts).not.toHaveBeenCalled();
});
