import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ALEX, createSyncFixture, MAYA, renderScreen } from '../../tests/support';
import type { Invitation } from '../domain/api';
import { createContact } from '../domain/contacts/contact';
import { writeCachedContacts } from '../services/contacts/contactCache';
import { listenToContacts } from '../services/contacts/contactReads';
import { deleteContact, saveContact } from '../services/contacts/contactWrites';
import { addMember, fetchInvitations } from '../services/members';
import { ContactsScreen } from './ContactsScreen';

jest.mock('../services/contacts/contactReads');
jest.mock('../services/contacts/contactWrites');
jest.mock('../services/firebase');
jest.mock('../services/members');

const MAYA_CONTACT = createContact('alex', { name: MAYA.displayName, email: MAYA.email }, 'vcf');
const EMILE_CONTACT = createContact('alex', { name: 'Émile', email: 'er@example.com' }, 'manual');

/** FlashList updates its state one frame after it mounts. */
function waitForListLoad() {
  return act(() => new Promise<void>((resolve) => requestAnimationFrame(() => resolve())));
}

async function renderContacts(
  contacts = [MAYA_CONTACT, EMILE_CONTACT],
  fixture = createSyncFixture(),
) {
  jest.mocked(listenToContacts).mockImplementation((_firebase, _ownerId, { onContacts }) => {
    void Promise.resolve(contacts).then(onContacts);
    return () => {};
  });
  const device = await fixture.startDevice();
  const result = await renderScreen(<ContactsScreen />, device);
  await waitForListLoad();
  return { device, ...result };
}

async function chooseAction(contactName: string, action: string) {
  fireEvent.press(await screen.findByText(contactName));
  const button = await screen.findByText(action);
  await act(async () => fireEvent.press(button));
}

async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await act(async () => fireEvent.press(screen.getByText('Save')));
}

beforeEach(() => {
  for (const mock of [saveContact, deleteContact, addMember]) jest.mocked(mock).mockReset();
});

it('leads from the empty state to the import', async () => {
  const { navigation } = await renderContacts([]);

  fireEvent.press(await screen.findByText('Import address book'));

  expect(navigation.getCurrentRoute()?.name).toBe('ImportContacts');
});

it('searches without regard to accents', async () => {
  await renderContacts();

  fireEvent.changeText(await screen.findByLabelText('Search contacts'), 'emile');
  await waitForListLoad();

  expect(await screen.findByText('Émile')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).toBeNull();
});

it('starts a new contact from a search that found nobody', async () => {
  await renderContacts();
  fireEvent.changeText(await screen.findByLabelText('Search contacts'), 'zoe@example.com');

  fireEvent.press(await screen.findByText('Add a contact'));

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('zoe@example.com');
});

it('offers no chat with the user’s own address', async () => {
  await renderContacts([createContact('alex', { name: 'Me', email: ALEX.email }, 'vcf')]);

  fireEvent.press(await screen.findByText('Me'));

  expect(await screen.findByText('Edit')).toBeOnTheScreen();
  expect(screen.queryByText('Start a chat')).toBeNull();
});

it('shows the cached list offline', async () => {
  jest.mocked(listenToContacts).mockReturnValue(() => {});
  const device = await createSyncFixture().startDevice(undefined, { isConnected: false });
  await writeCachedContacts(device.storage, 'alex', [MAYA_CONTACT]);

  await renderScreen(<ContactsScreen />, device);
  await waitForListLoad();

  expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
});

it('lists the contacts that arrived behind another screen only on return', async () => {
  const { navigation } = await renderContacts([]);
  const { onContacts } = jest.mocked(listenToContacts).mock.lastCall![2];
  fireEvent.press(screen.getByText('Import address book'));

  await act(async () => onContacts([MAYA_CONTACT]));
  expect(screen.queryByText('Maya Chen', { includeHiddenElements: true })).toBeNull();
  act(() => navigation.goBack());
  await waitForListLoad();

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
});

it('saves a new contact with a normalized address', async () => {
  await renderContacts();
  fireEvent.press(screen.getByLabelText('Add a contact'));

  await submitEmail(' Tom@Example.com ');

  expect(jest.mocked(saveContact).mock.calls[0]?.[1]).toMatchObject({
    email: 'tom@example.com',
    source: 'manual',
  });
  expect(screen.queryByText('New contact')).toBeNull();
});

it.each([
  ['tom@', 'Enter an address like name@example.com'],
  ['MAYA@example.com', 'This address is already saved as Maya Chen'],
])('refuses the address %s', async (email, expectedError) => {
  await renderContacts();
  fireEvent.press(screen.getByLabelText('Add a contact'));

  await submitEmail(email);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(saveContact).not.toHaveBeenCalled();
});

it('keeps the typed text when saving needs a connection', async () => {
  const { device } = await renderContacts();
  await chooseAction('Émile', 'Edit');
  act(() => device.client.setConnected(false));

  await submitEmail('emile@example.com');

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('emile@example.com')).toBeOnTheScreen();
});

it('restores a deleted contact with Undo', async () => {
  await renderContacts();
  await chooseAction('Émile', 'Delete');

  fireEvent.press(await screen.findByText('Undo'));

  await waitFor(() => expect(saveContact).toHaveBeenCalledWith({}, EMILE_CONTACT));
  expect(deleteContact).toHaveBeenCalledWith({}, EMILE_CONTACT.id);
});

it('starts a chat and invites a contact who has no account', async () => {
  jest.mocked(addMember).mockResolvedValue({ status: 'invited' });
  const { device, navigation } = await renderContacts();

  await chooseAction('Émile', 'Start a chat');

  expect(await screen.findByText(/we emailed an invitation/)).toBeOnTheScreen();
  const threadId = device.client.inbox.getState().items[0]?.thread.id;
  expect(addMember).toHaveBeenCalledWith({}, threadId, 'er@example.com', 'editor');
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Thread', params: { threadId } });
});

async function startChatWithInvitations(...emails: string[]) {
  jest.mocked(addMember).mockResolvedValue({ status: 'invited' });
  jest.mocked(fetchInvitations).mockResolvedValue(emails.map((email) => ({ email }) as Invitation));
  const fixture = createSyncFixture();
  const existingId = await fixture.createThread('chat');
  const { navigation } = await renderContacts([EMILE_CONTACT], fixture);
  await chooseAction('Émile', 'Start a chat');
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Thread'));
  return { existingId, params: navigation.getCurrentRoute()?.params };
}

it('opens the chat to which a contact is still invited', async () => {
  const { existingId, params } = await startChatWithInvitations(EMILE_CONTACT.email);

  expect(params).toMatchObject({ threadId: existingId });
  expect(addMember).not.toHaveBeenCalled();
});

it('does not reuse a chat to which others are invited too', async () => {
  const { existingId, params } = await startChatWithInvitations(EMILE_CONTACT.email, MAYA.email);

  await screen.findByText(/we emailed an invitation/);
  expect(params).not.toMatchObject({ threadId: existingId });
});

it('opens the existing chat with a contact', async () => {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('chat', { editors: [MAYA] });
  const { navigation } = await renderContacts([MAYA_CONTACT], fixture);

  await chooseAction('Maya Chen', 'Start a chat');

  await waitFor(() => expect(navigation.getCurrentRoute()?.params).toMatchObject({ threadId }));
});
