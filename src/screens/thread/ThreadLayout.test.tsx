import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { MAYA, pressButtonAsync, TOM } from '../../../tests/support';
import { createTaskEdit, editOffline, openSharedList } from '../../../tests/support/threadLayout';
import { OFFLINE_DELAY_MS } from '../../hooks/useIsOfflineSustained';
import { deleteThread, leaveThread } from '../../services/members';
import { RESPONSE_TIMEOUT_MS } from '../../utils/timeout';

jest.mock('../../services/members');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('ThreadLayout', () => {
  it('shows the offline banner only once the connection stays down', async () => {
    const { device } = await openSharedList();
    jest.useFakeTimers();

    await act(async () => device.client.setConnected(false));
    expect(screen.queryByText(/^Offline/)).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(OFFLINE_DELAY_MS));
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('gives a screen reader the title, although it is a button', async () => {
    await openSharedList();

    expect(screen.getByRole('button', { name: 'Groceries' })).toHaveProp(
      'accessibilityHint',
      'Rename',
    );
  });

  it('marks other people’s changes as viewed', async () => {
    const { device, threadId } = await openSharedList(MAYA);

    await waitFor(() =>
      expect(
        device.client.inbox.getState().itemsById.get(threadId)?.membership.lastViewedAt,
      ).toBeGreaterThan(0),
    );
    expect(device.client.inbox.getState().itemsById.get(threadId)?.unreadCount).toBe(0);
  });

  it('reports a conflict and leads to History', async () => {
    const { fixture, device, threadId, navigation } = await openSharedList();
    await editOffline(device, threadId, 'Oat milk');
    await act(() => fixture.submitAs(MAYA, threadId, [createTaskEdit('Soy milk')]));

    act(() => device.client.setConnected(true));
    await screen.findByText('Changed by someone else');
    await pressButtonAsync('Review');

    expect(navigation.getCurrentRoute()?.name).toBe('History');
    expect(
      screen.queryByText('Changed by someone else', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('lets the user copy the text of a refused edit', async () => {
    const { fixture, device, threadId } = await openSharedList(MAYA);
    await editOffline(device, threadId, 'Oat milk');
    await act(() => fixture.setMemberRole(threadId, MAYA.id, 'commenter'));
    act(() => device.client.setConnected(true));
    await screen.findByText('1 edit wasn’t saved');

    await pressButtonAsync('View');
    await pressButtonAsync('Copy all');

    expect(setStringAsync).toHaveBeenCalledWith('Oat milk');
  });

  it('announces a new role and hides what it does not allow', async () => {
    const { fixture, threadId } = await openSharedList(MAYA);

    await act(() => fixture.setMemberRole(threadId, MAYA.id, 'commenter'));
    await screen.findByText('You can now comment, but not edit');
    await pressButtonAsync('More options');

    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Rename|Delete/ })).toBeNull();
  });

  it('explains at once that the user was removed', async () => {
    const { fixture, threadId } = await openSharedList(MAYA);

    await act(() => fixture.removeMember(threadId, MAYA.id));

    expect(screen.getByText('You no longer have access')).toBeOnTheScreen();
    expect(screen.queryByText('Content')).toBeNull();
  });

  it('names the first editor as successor, and closes after the owner leaves', async () => {
    const { fixture, threadId, navigation } = await openSharedList();
    await act(() => fixture.addMember(threadId, TOM));
    await act(() => fixture.setMemberRole(threadId, MAYA.id, 'commenter'));
    await pressButtonAsync('More options');
    await pressButtonAsync('Leave');
    await screen.findByText(/Tom Okafor will become the owner/);

    await pressButtonAsync('Leave');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
    expect(leaveThread).toHaveBeenCalledWith(expect.anything(), threadId);
  });

  it('warns when an edit cannot be stored', async () => {
    const { device, threadId } = await openSharedList();
    device.storage.capacity = 0;

    await editOffline(device, threadId, 'Oat milk');

    expect(await screen.findByText(/This device is out of storage/)).toBeOnTheScreen();
  });

  it('leads the owner of a deleted thread to Trash', async () => {
    const { fixture, threadId, navigation } = await openSharedList();
    await act(() => fixture.deleteThread(threadId));
    await screen.findByText('This is in your Trash');

    await pressButtonAsync('Open Trash');

    expect(navigation.getCurrentRoute()?.name).toBe('Trash');
  });

  it('refuses to delete while offline', async () => {
    const { device, threadId } = await openSharedList();
    await editOffline(device, threadId, 'Oat milk');
    await pressButtonAsync('More options');
    await pressButtonAsync('Delete');

    await pressButtonAsync('Delete');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(deleteThread).not.toHaveBeenCalled();
  });
});

describe('leaving on a stalled connection', () => {
  /** Confirms Leave while the thread's pending edits are stalled. Returns a function that ends the stall. */
  async function confirmLeave() {
    const { device } = await openSharedList(MAYA);
    let resolveSync: () => void;
    jest
      .spyOn(device.client, 'waitUntilSynced')
      .mockReturnValue(new Promise((resolve) => (resolveSync = resolve)));
    await pressButtonAsync('More options');
    await pressButtonAsync('Leave');
    jest.useFakeTimers();
    await pressButtonAsync('Leave');
    return () => act(async () => resolveSync());
  }

  it('reports a timeout, and does not leave later', async () => {
    const endStall = await confirmLeave();

    await act(() => jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS));
    await endStall();

    expect(screen.getByText(/^This is taking too long/)).toBeOnTheScreen();
    expect(leaveThread).not.toHaveBeenCalled();
  });

  it('does not leave after Cancel', async () => {
    const endStall = await confirmLeave();

    await pressButtonAsync('Cancel');
    await endStall();

    expect(leaveThread).not.toHaveBeenCalled();
  });
});
