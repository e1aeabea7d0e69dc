import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ALEX, createSyncFixture, MAYA, renderScreen, TOM } from '../../tests/support';
import { DAY_MS } from '../domain/api';
import type { Operation } from '../domain/operations/operation';
import { commitProfile } from '../services/authentication';
import { restoreThread } from '../services/members';
import { deleteAccount } from '../services/settings/deleteAccount';
import { pickProfilePhoto } from '../services/settings/profilePhoto';
import { sendNotificationChanges } from '../services/settings/sendNotificationChanges';
import { DeleteDataScreen } from './DeleteDataScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { TrashScreen } from './TrashScreen';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('../services/authentication');
jest.mock('../services/members');
jest.mock('../services/settings/deleteAccount');
jest.mock('../services/settings/sendNotificationChanges');
jest.mock('../services/settings/profilePhoto', () => ({ pickProfilePhoto: jest.fn() }));

async function renderSignedIn(element: ReactElement, fixture = createSyncFixture()) {
  const device = await fixture.startDevice();
  return { device, ...(await renderScreen(element, device)) };
}

function pressText(text: string) {
  return act(async () => fireEvent.press(screen.getByText(text)));
}

function setPermission(status: string) {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status } as NotificationPermissionsStatus);
}

beforeEach(() => {
  for (const mock of [commitProfile, sendNotificationChanges, restoreThread, deleteAccount])
    jest.mocked(mock).mockReset();
  setPermission('granted');
});

describe('Settings', () => {
  it('turns one kind of notification off', async () => {
    await renderSignedIn(<SettingsScreen />);

    await pressText('Mentions');

    expect(sendNotificationChanges).toHaveBeenCalledWith({}, 'alex', { mention: false });
  });

  it('keeps a notification change that is made offline, and says when it applies', async () => {
    jest.mocked(sendNotificationChanges).mockReturnValue(new Promise(() => {}));
    const { device } = await renderSignedIn(<SettingsScreen />);
    act(() => device.client.setConnected(false));

    await pressText('Mentions');

    expect(screen.getByRole('switch', { name: 'Mentions' })).not.toBeChecked();
    expect(screen.getByText('Takes effect when you’re back online')).toBeOnTheScreen();
  });

  it('says so when a notification change is refused', async () => {
    jest.mocked(sendNotificationChanges).mockRejectedValue(new Error('permission-denied'));
    await renderSignedIn(<SettingsScreen />);

    await pressText('Mentions');

    expect(await screen.findByText('Couldn’t save that change. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Mentions' })).toBeChecked();
  });

  it('leads to the system settings when permission is denied', async () => {
    setPermission('denied');
    await renderSignedIn(<SettingsScreen />);

    fireEvent.press(await screen.findByText('Turn them on in system settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('selects an appearance', async () => {
    await renderSignedIn(<SettingsScreen />);

    await pressText('Dark');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('Sign out', () => {
  async function renderOfflineWithThread() {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('document');
    const { device, sessionActions } = await renderSignedIn(<SettingsScreen />, fixture);
    const { client } = device;
    act(() => client.setConnected(false));
    const submit = (operation: Operation) => act(() => void client.submit(threadId, [operation]));
    return { client, threadId, sessionActions, submit };
  }

  it('warns about an unsent edit before it signs out', async () => {
    const { submit, sessionActions } = await renderOfflineWithThread();
    submit({ type: 'renameThread', title: 'Plan' });

    await pressText('Sign out');
    expect(await screen.findByText(/^Only on this device: 1 edit\./)).toBeOnTheScreen();
    await pressText('Erase and sign out');

    expect(sessionActions.signOut).toHaveBeenCalledTimes(1);
  });

  it('warns about an unsent notification switch', async () => {
    jest.mocked(sendNotificationChanges).mockReturnValue(new Promise(() => {}));
    await renderOfflineWithThread();
    await pressText('Mentions');

    await pressText('Sign out');

    expect(await screen.findByText(/: 1 notification setting\./)).toBeOnTheScreen();
  });

  it('warns about an unsent mute', async () => {
    const { submit } = await renderOfflineWithThread();
    submit({ type: 'saveMembership', fields: { isMuted: true } });

    await pressText('Sign out');

    expect(await screen.findByText(/: 1 notification setting\./)).toBeOnTheScreen();
  });

  it('warns about a draft', async () => {
    const { client, threadId } = await renderOfflineWithThread();
    act(() => client.setDraft(threadId, 'message', 'See you at'));

    await pressText('Sign out');

    expect(await screen.findByText(/: 1 draft\./)).toBeOnTheScreen();
  });

  it('does not warn about a read position', async () => {
    const { submit } = await renderOfflineWithThread();
    submit({ type: 'saveMembership', fields: { lastReadAt: 5 } });

    await pressText('Sign out');

    expect(await screen.findByText('Sign out of Sheaf?')).toBeOnTheScreen();
  });

  it('stops warning once the last change is sent', async () => {
    const { client, submit } = await renderOfflineWithThread();
    submit({ type: 'renameThread', title: 'Plan' });
    await pressText('Sign out');

    act(() => client.setConnected(true));

    expect(await screen.findByText('Sign out of Sheaf?')).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  it('saves the name and the photo, and goes back', async () => {
    const avatarUrl = 'data:image/jpeg;base64,AAAA';
    jest.mocked(pickProfilePhoto).mockResolvedValue(avatarUrl);
    const { navigation } = await renderSignedIn(<EditProfileScreen />);
    fireEvent.changeText(screen.getByLabelText('Display name'), ' Alex R. ');
    await pressText('Add a photo');

    await pressText('Save');

    expect(commitProfile).toHaveBeenCalledWith({}, 'alex', { displayName: 'Alex R.', avatarUrl });
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  });

  it('requires a name', async () => {
    await renderSignedIn(<EditProfileScreen />);
    fireEvent.changeText(screen.getByLabelText('Display name'), ' ');

    await pressText('Save');

    expect(screen.getByText('Enter the name that others will see')).toBeOnTheScreen();
    expect(commitProfile).not.toHaveBeenCalled();
  });

  it('asks before it discards changes', async () => {
    const { navigation } = await renderSignedIn(<EditProfileScreen />);
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Lex');

    await act(async () => fireEvent.press(screen.getByLabelText('Back')));
    expect(navigation.getCurrentRoute()?.name).toBe('ScreenUnderTest');
    await pressText('Discard');

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });
});

describe('Trash', () => {
  async function renderTrash(ageInDays: number) {
    const fixture = createSyncFixture();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - ageInDays * DAY_MS);
    const threadId = await fixture.createThread('document', { title: 'Old plan' });
    await fixture.deleteThread(threadId);
    clock.mockRestore();
    await renderSignedIn(<TrashScreen />, fixture);
    return threadId;
  }

  it.each([
    [0, '30 days left'],
    [29.5, '1 day left'],
    [30.5, 'Trash is empty'],
  ])('shows a thread deleted %d days ago as "%s"', async (ageInDays, expectedText) => {
    await renderTrash(ageInDays);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('restores a thread', async () => {
    jest.mocked(restoreThread).mockResolvedValue({ status: 'done' });
    const threadId = await renderTrash(1);

    await pressText('Restore');

    expect(restoreThread).toHaveBeenCalledWith({}, threadId);
    expect(await screen.findByText('Restored “Old plan”')).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  async function confirmDeletion(text: string) {
    const { sessionActions } = await renderSignedIn(<DeleteDataScreen />);
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
    await pressText('Delete everything');
    return sessionActions;
  }

  it('says what happens to each owned thread', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('document', { title: 'Diary' });
    await fixture.createThread('chat', { title: 'Not mine', owner: TOM, editors: [ALEX] });
    const sharedId = await fixture.createThread('tasklist', { title: 'Groceries' });
    await fixture.addMember(sharedId, TOM, 'commenter');
    await fixture.addMember(sharedId, MAYA, 'editor');

    await renderSignedIn(<DeleteDataScreen />, fixture);

    expect(await screen.findByText('Passes to Maya Chen')).toBeOnTheScreen();
    expect(screen.getByText('Deleted, since only you are in it')).toBeOnTheScreen();
    expect(screen.queryByText('Not mine')).toBeNull();
  });

  it('deletes nothing without the typed confirmation', async () => {
    await confirmDeletion('DELET');

    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('deletes the account and signs out', async () => {
    const { signOut } = await confirmDeletion('delete ');

    expect(deleteAccount).toHaveBeenCalledWith({}, 'alex');
    expect(signOut).toHaveBeenCalledTimes(1);
  });

  it('stays signed in when the request fails', async () => {
    jest.mocked(deleteAccount).mockRejectedValue(new Error('internal'));

    const { signOut } = await confirmDeletion('DELETE');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(signOut).not.toHaveBeenCalled();
  });
});
