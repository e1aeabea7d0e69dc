import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSyncFixture, MAYA, renderScreen } from '../../tests/support';
import type { AddressBook } from '../domain/contacts/addressBook';
import { planContactImport } from '../domain/contacts/planContactImport';
import { callFunction } from '../services/firebase';
import { ImportContactsScreen } from './ImportContactsScreen';

jest.mock('../services/firebase');

const EXISTING_CONTACTS = [{ name: MAYA.displayName, email: MAYA.email }];

beforeEach(() => {
  jest.mocked(callFunction).mockImplementation(async (_firebase, _name, request) => ({
    status: 'done',
    counts: planContactImport((request as AddressBook).entries, EXISTING_CONTACTS),
  }));
});

function formatCards(...emails: string[]) {
  return emails
    .map((email) => `BEGIN:VCARD\nVERSION:3.0\nFN:Name\nEMAIL:${email}\nEND:VCARD\n`)
    .join('');
}

async function importText(text: string, encoding: BufferEncoding = 'utf8') {
  const device = await createSyncFixture().startDevice();
  const { dependencies } = await renderScreen(<ImportContactsScreen />, device);
  jest.mocked(dependencies.fileGateway.pickFile).mockResolvedValue({
    name: 'contacts.vcf',
    size: text.length,
    readBytes: async () => Uint8Array.from(Buffer.from(text, encoding)),
    upload: jest.fn(),
  });
  await act(async () => fireEvent.press(screen.getByText('Choose a file')));
}

it('check 10: reports the added and skipped entries', async () => {
  await importText(
    formatCards('a@example.com', 'b@example.com', 'c@example.com', 'd@example.com', ''),
  );

  expect(await screen.findByText('4 added, 1 skipped')).toBeOnTheScreen();
});

it('reports merged entries when there are some', async () => {
  await importText(formatCards('a@example.com', 'A@example.com', MAYA.email));

  expect(await screen.findByText('1 added, 0 skipped, 2 merged')).toBeOnTheScreen();
});

it('groups the digits of a large count', async () => {
  const emails = Array.from({ length: 1_200 }, (_, index) => `person${index}@example.com`);

  await importText(formatCards(...emails, MAYA.email));

  expect(await screen.findByText('1,200 added, 0 skipped, 1 merged')).toBeOnTheScreen();
});

it('asks which spelling is right before it saves names in a legacy encoding', async () => {
  await importText('Name,Email\nZoë,zoe@example.com', 'latin1');

  await act(async () => fireEvent.press(screen.getByText('Zoë')));

  expect(jest.mocked(callFunction).mock.lastCall?.[2]).toMatchObject({
    entries: [{ name: 'Zoë' }],
  });
});

it('refuses a file that is not an address book', async () => {
  await importText('Shopping list');

  expect(await screen.findByText('Could not read this file')).toBeOnTheScreen();
});

it('repeats an interrupted import without asking for the file again', async () => {
  jest.mocked(callFunction).mockRejectedValueOnce(new Error('unavailable'));
  await importText(formatCards('a@example.com'));

  await act(async () => fireEvent.press(screen.getByText('Try again')));

  expect(await screen.findByText('1 added, 0 skipped')).toBeOnTheScreen();
});
