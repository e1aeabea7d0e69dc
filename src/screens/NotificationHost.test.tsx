import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createFakePushGateway } from '../../dev/fakePushGateway';
import { createSyncFixture, MAYA, renderScreen } from '../../tests/support';
import { createNotification } from '../../tests/support/notifications';
import { saveDeviceToken } from '../services/push/deviceTokens';
import { createNativeNotifier } from '../services/push/nativeNotifier';
import { NotificationHost } from './NotificationHost';

jest.mock('../services/push/deviceTokens', () => ({ saveDeviceToken: jest.fn(async () => {}) }));
jest.mock('expo-notifications', () => ({
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

async function renderHost({
  pushGateway = createFakePushGateway(),
  openThreadId = null as string | null,
} = {}) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('chat');
  const device = await fixture.startDevice();
  const register = jest.spyOn(pushGateway, 'register');
  const onOpen = jest.fn();
  await renderScreen(<NotificationHost openThreadId={openThreadId} onOpen={onOpen} />, device, {
    pushGateway,
  });
  const shareThread = () => act(() => fixture.addMember(threadId, MAYA));
  return { fixture, threadId, device, pushGateway, register, onOpen, shareThread };
}

beforeEach(() => jest.clearAllMocks());

describe('registration', () => {
  it('asks for permission only once a thread is shared', async () => {
    const { register, shareThread } = await renderHost();
    expect(register).not.toHaveBeenCalled();

    await shareThread();

    await waitFor(() => expect(register).toHaveBeenCalledTimes(1));
  });

  it('saves the token for the signed-in user', async () => {
    const { shareThread } = await renderHost({
      pushGateway: createFakePushGateway({ token: 'abc' }),
    });
    await shareThread();
    await waitFor(() =>
      expect(saveDeviceToken).toHaveBeenCalledWith(
        expect.anything(),
        expect.anything(),
        'alex',
        'abc',
      ),
    );
  });

  it('still counts unread messages when permission is denied', async () => {
    const { fixture, threadId, device, shareThread } = await renderHost({
      pushGateway: createFakePushGateway({ token: null }),
    });
    await shareThread();

    await act(() =>
      fixture.submitAs(MAYA, threadId, [
        { type: 'sendMessage', id: 'm1', text: 'Hi', mentionIds: [] },
      ]),
    );

    await waitFor(() =>
      expect(device.client.inbox.getState().items[0]?.unreadMessageCount).toBe(1),
    );
    expect(saveDeviceToken).not.toHaveBeenCalled();
  });
});

describe('banner', () => {
  it.each([
    ['message', 'Maya: Lunch?'],
    ['mention', 'Maya mentioned you: Lunch?'],
    ['assignment', 'Maya assigned you “Lunch?”'],
    ['comment', 'Maya commented: Lunch?'],
  ] as const)('words a notification of kind %s', async (kind, expectedText) => {
    const { pushGateway } = await renderHost();
    await act(async () => pushGateway.emit(createNotification({ kind })));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a scripted notification of the fake gateway', async () => {
    const script = [{ delayMs: 0, notification: createNotification() }];
    const { shareThread } = await renderHost({ pushGateway: createFakePushGateway({ script }) });
    await shareThread();
    expect(await screen.findByText('Maya: Lunch?')).toBeOnTheScreen();
  });

  it('opens the target when it is pressed', async () => {
    const { pushGateway, onOpen } = await renderHost();
    await act(async () => pushGateway.emit(createNotification()));

    fireEvent.press(screen.getByText('Maya: Lunch?'));

    expect(onOpen).toHaveBeenCalledWith('thread1', { collection: 'messages', id: 'm1' });
    expect(screen.queryByText('Maya: Lunch?')).toBeNull();
  });

  it('is not shown for the open thread', async () => {
    const { pushGateway } = await renderHost({ openThreadId: 'thread1' });
    await act(async () => pushGateway.emit(createNotification()));
    expect(screen.queryByText('Maya: Lunch?')).toBeNull();
  });
});

describe('system notifications', () => {
  it('opens the target of a tapped one, unless it belongs to another account', async () => {
    const { pushGateway, onOpen } = await renderHost();

    pushGateway.open(createNotification({ userId: 'tom', threadId: 'thread2' }));
    pushGateway.open(createNotification());

    expect(onOpen.mock.calls).toEqual([['thread1', { collection: 'messages', id: 'm1' }]]);
  });

  it('reports the tap that launched the app', async () => {
    const notification = createNotification();
    const notifier = createNativeNotifier();
    const listener = jest.fn();
    await notifier.showNotification(notification);
    const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall!;
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
      notification: { request },
    });

    notifier.onOpen(listener);

    expect(listener).toHaveBeenCalledWith(notification);
  });
});
