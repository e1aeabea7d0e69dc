import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPermissionsAsync, type NotificationPermissionsStatus } from 'expo-notifications';
import { Linking } from 'react-native';
import { createSyncFixture, renderScreen } from '../../tests/support';
import type { Operation } from '../domain/operations/operation';
import { sendNotificationChanges } from '../services/settings/sendNotificationChanges';
import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('../services/settings/sendNotificationChanges');

async function renderSettings(fixture = createSyncFixture()) {
  const device = await fixture.startDevice();
  return { device, ...(await renderScreen(<SettingsScreen />, device)) };
}

function pressText(text: string) {
  return act(async () => fireEvent.press(screen.getByText(text)));
}

function setPermission(status: string) {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status } as NotificationPermissionsStatus);
}

beforeEach(() => {
  jest.mocked(sendNotificationChanges).mockReset();
  setPermission('granted');
});

describe('Settings', () => {
  it('turns one kind of notification off', async () => {
    await renderSettings();

    await pressText('Mentions');

    expect(sendNotificationChanges).toHaveBeenCalledWith({}, 'alex', { mention: false });
  });

  it('keeps a notification change that is made offline, and says when it applies', async () => {
    jest.mocked(sendNotificationChanges).mockReturnValue(new Promise(() => {}));
    const { device } = await renderSettings();
    act(() => device.client.setConnected(false));

    await pressText('Mentions');

    expect(screen.getByRole('switch', { name: 'Mentions' })).not.toBeChecked();
    expect(screen.getByText('Takes effect when you’re back online')).toBeOnTheScreen();
  });

  it('says so when a notification change is refused', async () => {
    jest.mocked(sendNotificationChanges).mockRejectedValue(new Error('permission-denied'));
    await renderSettings();

    await pressText('Mentions');

    expect(await screen.findByText('Couldn’t save that change. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Mentions' })).toBeChecked();
  });

  it('leads to the system settings when permission is denied', async () => {
    setPermission('denied');
    await renderSettings();

    fireEvent.press(await screen.findByText('Turn them on in system settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('selects an appearance', async () => {
    await renderSettings();

    await pressText('Dark');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('Sign out', () => {
  async function renderOfflineWithThread() {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('document');
    const { device, sessionActions } = await renderSettings(fixture);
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
