import { MAX_ENTRY_COUNT } from '../../domain/contacts/importRequest';
import { IMPORT_LIMITS } from '../../domain/import/limits';
import { callFunction, type Firebase } from '../firebase';
import { importAddressBook } from './importAddressBook';

jest.mock('../firebase', () => ({ callFunction: jest.fn(async () => ({ status: 'done' })) }));

function importText(text: string, size = text.length) {
  const file = { size, readBytes: async () => new TextEncoder().encode(text) };
  return importAddressBook({} as Firebase, file);
}

it('sends only names and addresses', async () => {
  await importText('Name,Email,Phone\nTom,tom@example.com,555 0100');

  expect(jest.mocked(callFunction).mock.lastCall?.[2]).toEqual({
    source: 'csv',
    entries: [{ name: 'Tom', email: 'tom@example.com' }],
  });
});

it('refuses a file over the size limit', async () => {
  expect(await importText('', IMPORT_LIMITS.fileByteCount + 1)).toEqual({ cause: 'fileTooLarge' });
});

it('refuses more entries than the server accepts', async () => {
  const text = `Name,Email\n${'Tom,\n'.repeat(MAX_ENTRY_COUNT + 1)}`;

  expect(await importText(text)).toEqual({ cause: 'tooManyContacts' });
});
