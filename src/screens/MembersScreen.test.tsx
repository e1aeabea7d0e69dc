import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  ALEX,
  createSyncFixture,
  MAYA,
  pressButton,
  pressButtonAsync,
  renderScreen,
  TOM,
  type TestDevice,
} from '../../tests/support';
import {
  createFixtureWithCollaborator,
  getSearchField,
  pickPerson,
} from '../../tests/support/personSearch';
import { restartWithoutContent } from '../../tests/support/restartWithoutContent';
import type { AddMemberResponse, Invitation } from '../domain/api';
import type { RootScreenProps } from '../navigation/routes';
import * as members from '../services/members';
import { MembersScreen } from './MembersScreen';

jest.mock('../services/members');
jest.mock('../hooks/contacts/useContacts', () => {
  const state = { isLoaded: true, contacts: [{ name: 'Inês Silva', email: 'ines@example.com' }] };
  return { useContacts: () => state };
});

const {
  addMember,
  fetchInvitations,
  leaveThread,
  listenToInvitations,
  removeMember,
  setMemberRole,
  withdrawInvitation,
} = jest.mocked(members);
const FIREBASE = expect.anything();

beforeEach(() => {
  jest.clearAllMocks();
  addMember.mockResolvedValue({ status: 'added', userId: 'someone' });
  setMemberRole.mockResolvedValue({ status: 'done' });
  fetchInvitations.mockResolvedValue([]);
  listenToInvitations.mockReturnValue(() => {});
});

describe('Share', () => {
  function renderMembers(threadId: string, device: TestDevice) {
    const props = { route: { params: { threadId } } } as RootScreenProps<'Members'>;
    return renderScreen(<MembersScreen {...props} />, device);
  }

  async function openMembers(user = ALEX) {
    const fixture = await createFixtureWithCollaborator();
    const threadId = await fixture.createThread('document', { title: 'Plan', editors: [MAYA] });
    const device = await fixture.startDevice(user);
    const { navigation } = await renderMembers(threadId, device);
    await screen.findByText('Members · 2');
    return { fixture, threadId, device, navigation };
  }

  it('adds a collaborator found by name, with the chosen role', async () => {
    const { threadId } = await openMembers();
    fireEvent.press(screen.getByRole('radio', { name: 'Can comment' }));
    await pickPerson('oka', 'Tom Okafor');

    expect(await screen.findByText('Tom Okafor was added')).toBeOnTheScreen();
    expect(addMember).toHaveBeenCalledWith(FIREBASE, threadId, TOM.email, 'commenter');
  });

  it('finds a collaborator whose thread is fetched after the screen opened', async () => {
    const { fixture } = await openMembers();
    const sam = { ...TOM, id: 'sam', displayName: 'Sam Lee', email: 'sam@example.com' };
    fireEvent.changeText(getSearchField(), 'lee');
    await act(() => fixture.createThread('chat', { owner: sam, editors: [ALEX] }));
    expect(await screen.findByRole('button', { name: 'Add Sam Lee' })).toBeOnTheScreen();
  });

  it('finds a contact', async () => {
    await openMembers();
    fireEvent.changeText(getSearchField(), 'ines');
    expect(screen.getByRole('button', { name: 'Add Inês Silva' })).toBeOnTheScreen();
  });

  it('finds someone who is still invited to another thread', async () => {
    fetchInvitations.mockResolvedValue([{ email: 'sam@example.com' } as Invitation]);
    await openMembers();
    fireEvent.changeText(getSearchField(), 'sa');
    expect(await screen.findByRole('button', { name: 'Add sam@example.com' })).toBeOnTheScreen();
  });

  it('invites a typed address on Return', async () => {
    addMember.mockResolvedValue({ status: 'invited' });
    await openMembers();
    fireEvent.changeText(getSearchField(), 'Sam@Example.com');
    await act(async () => fireEvent(getSearchField(), 'submitEditing'));
    expect(await screen.findByText('Invitation sent to sam@example.com')).toBeOnTheScreen();
  });

  it('refuses an incomplete address without a request', async () => {
    await openMembers();
    fireEvent.changeText(getSearchField(), 'sam@');
    await act(async () => fireEvent(getSearchField(), 'submitEditing'));
    expect(screen.getByText(/^Enter a full email address/)).toBeOnTheScreen();
    expect(addMember).not.toHaveBeenCalled();
  });

  it.each<[AddMemberResponse, RegExp]>([
    [{ status: 'alreadyMember' }, /already a member/],
    [{ status: 'threadFull' }, /up to 200 people/],
    [{ status: 'rateLimited', retryAfterMs: 90_000 }, /Try again in 2 minutes/],
  ])('explains %j and keeps the address', async (response, expectedMessage) => {
    addMember.mockResolvedValue(response);
    await openMembers();
    await pickPerson('sam@example.com', 'sam@example.com');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getSearchField()).toHaveDisplayValue('sam@example.com');
  });

  it('needs a connection', async () => {
    const { device } = await openMembers();
    act(() => device.client.setConnected(false));
    await pickPerson('tom', 'Tom Okafor');
    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('changes a role', async () => {
    const { threadId } = await openMembers();
    pressButton('Change role of Maya Chen, Editor');
    await pressButtonAsync(/^Commenter/);

    expect(await screen.findByText('Maya Chen can now only comment')).toBeOnTheScreen();
    expect(setMemberRole).toHaveBeenCalledWith(FIREBASE, threadId, MAYA.id, 'commenter');
  });

  it('reports a failed role change', async () => {
    setMemberRole.mockRejectedValue(new Error('internal'));
    await openMembers();
    pressButton('Change role of Maya Chen, Editor');
    await pressButtonAsync(/^Commenter/);
    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  it('removes a member after asking', async () => {
    const { threadId } = await openMembers();
    pressButton('Change role of Maya Chen, Editor');
    pressButton('Remove from this document');
    expect(removeMember).not.toHaveBeenCalled();
    await pressButtonAsync('Remove');

    await screen.findByText('Maya Chen was removed');
    expect(removeMember).toHaveBeenCalledWith(FIREBASE, threadId, MAYA.id);
  });

  it('lists a pending invitation and withdraws it', async () => {
    const { threadId } = await openMembers();
    const [, , listener] = listenToInvitations.mock.lastCall!;
    act(() =>
      listener([
        {
          id: 'i1',
          threadId,
          email: 'sam@example.com',
          role: 'editor',
          invitedBy: ALEX.id,
          createdAt: 1,
        },
      ]),
    );
    expect(screen.getByText('Joins as an editor at sign-in')).toBeOnTheScreen();

    await pressButtonAsync('Withdraw the invitation to sam@example.com');

    await screen.findByText('Invitation withdrawn');
    expect(withdrawInvitation).toHaveBeenCalledWith(FIREBASE, threadId, 'sam@example.com');
  });

  it('shows other members the list without any way to manage it', async () => {
    await openMembers(MAYA);
    expect(screen.queryByPlaceholderText('Name or email')).toBeNull();
    expect(screen.queryByRole('button', { name: /^Change role/ })).toBeNull();
    expect(listenToInvitations).not.toHaveBeenCalled();
  });

  it('says that the members need a connection when they are not on the device', async () => {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('document');
    const device = await restartWithoutContent(fixture, await fixture.startDevice());

    await renderMembers(threadId, device);

    expect(await screen.findByText(/^The members appear/)).toBeOnTheScreen();
  });

  it('lets a member leave', async () => {
    const { threadId, navigation } = await openMembers(MAYA);
    pressButton('Leave this document');
    await pressButtonAsync('Leave');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
    expect(leaveThread).toHaveBeenCalledWith(FIREBASE, threadId);
  });
});
