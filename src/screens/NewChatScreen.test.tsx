import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressButtonAsync, renderScreen, TOM } from '../../tests/support';
import {
  createFixtureWithCollaborator,
  getSearchField,
  pickPerson,
} from '../../tests/support/personSearch';
import * as members from '../services/members';
import { NewChatScreen } from './NewChatScreen';

jest.mock('../services/members');
jest.mock('../hooks/contacts/useContacts', () => {
  const state = { isLoaded: true, contacts: [] };
  return { useContacts: () => state };
});

const { addMember, fetchInvitations } = jest.mocked(members);
const FIREBASE = expect.anything();

beforeEach(() => {
  jest.clearAllMocks();
  addMember.mockResolvedValue({ status: 'added', userId: 'someone' });
  fetchInvitations.mockResolvedValue([]);
});

describe('New group chat', () => {
  async function openForm(name = 'Book club') {
    const device = await (await createFixtureWithCollaborator()).startDevice();
    const { navigation } = await renderScreen(<NewChatScreen />, device);
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    return {
      device,
      navigation,
      listChats: () =>
        device.client.inbox.getState().items.filter(({ thread }) => thread.title === name),
      waitForThreadScreen: () =>
        waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Thread')),
    };
  }

  it('creates the chat with the picked person and a still typed address, and opens it', async () => {
    const { listChats, waitForThreadScreen } = await openForm();
    await pickPerson('tom', 'Tom Okafor');
    fireEvent.changeText(getSearchField(), 'sam@example.com');
    await pressButtonAsync('Create chat');

    await waitForThreadScreen();
    const threadId = listChats()[0]?.thread.id;
    expect(addMember.mock.calls).toEqual([
      [FIREBASE, threadId, TOM.email, 'editor'],
      [FIREBASE, threadId, 'sam@example.com', 'editor'],
    ]);
  });

  it('says that someone without an account was invited', async () => {
    addMember.mockResolvedValue({ status: 'invited' });
    await openForm();
    fireEvent.changeText(getSearchField(), 'sam@example.com');
    await pressButtonAsync('Create chat');

    expect(await screen.findByText(/^sam@example.com isn’t on Sheaf yet/)).toBeOnTheScreen();
  });

  it('asks for a name', async () => {
    await openForm('');
    await pressButtonAsync('Create chat');
    expect(await screen.findByText('Give the chat a name.')).toBeOnTheScreen();
  });

  it('creates nothing offline when it has members to add', async () => {
    const { device, listChats } = await openForm();
    await pickPerson('tom', 'Tom Okafor');
    act(() => device.client.setConnected(false));
    await pressButtonAsync('Create chat');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(listChats()).toEqual([]);
  });

  it('retries a failed addition in the same chat', async () => {
    addMember.mockRejectedValueOnce(new Error('internal'));
    const { listChats, waitForThreadScreen } = await openForm();
    await pickPerson('tom', 'Tom Okafor');
    await pressButtonAsync('Create chat');

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    await waitForThreadScreen();
    expect(listChats()).toHaveLength(1);
  });

  it('asks before discarding the form', async () => {
    await openForm();
    pressButton('Back');
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});
