import { act, screen } from '@testing-library/react-native';
import { createSyncFixture } from '../../../tests/support';
import {
  createTaskEdit,
  editOffline,
  openSharedList,
  renderLayout,
} from '../../../tests/support/threadLayout';
import type { Invitation } from '../../domain/api';
import { fetchInvitations } from '../../services/members';
import { SLOW_REQUEST_MS } from '../../sync/connection';

jest.mock('../../services/members');

afterEach(() => jest.useRealTimers());

describe('the sync state', () => {
  it('shows pending changes until they are saved', async () => {
    const { device, threadId } = await openSharedList();

    await editOffline(device, threadId, 'Oat milk');
    expect(screen.getByText('1 change pending')).toBeOnTheScreen();

    act(() => device.client.setConnected(true));
    expect(await screen.findByText('Saved · 2 members')).toBeOnTheScreen();
  });

  it('reports a slow connection while an edit is unanswered', async () => {
    const { device, threadId } = await openSharedList();
    jest.useFakeTimers();
    device.network.exchange = () => new Promise(() => {});
    await act(async () => device.client.submit(threadId, [createTaskEdit('Oat milk')]));

    await act(() => jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS));

    expect(screen.getByText('Slow · edits are safe')).toBeOnTheScreen();
  });

  it('does not say "Saved" above a refused edit', async () => {
    const { fixture, device, threadId } = await openSharedList();
    await editOffline(device, threadId, 'Oat milk');
    await act(() => fixture.setMemberRole(threadId, device.user.id, 'commenter'));
    act(() => device.client.setConnected(true));
    await screen.findByText('1 edit wasn’t saved');

    await act(() => fixture.setMemberRole(threadId, device.user.id, 'editor'));

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });
});

describe('the audience of a thread that nobody has joined', () => {
  const INVITATION = { email: 'sam@example.com' } as Invitation;

  async function openUnsharedList(invitations: Invitation[], { isConnected = true } = {}) {
    jest.mocked(fetchInvitations).mockResolvedValue(invitations);
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('tasklist');
    const device = await fixture.restartDevice(await fixture.startDevice(), { isConnected });
    return { device, threadId, ...(await renderLayout(device, threadId)) };
  }

  it('is the number of invited people', async () => {
    await openUnsharedList([INVITATION]);

    expect(await screen.findByText('Saved · 1 invited')).toBeOnTheScreen();
  });

  it('is "Only you" without invitations', async () => {
    await openUnsharedList([]);

    expect(await screen.findByText('Saved · Only you')).toBeOnTheScreen();
  });

  it('is omitted offline, where the invitations are unknown', async () => {
    await openUnsharedList([INVITATION], { isConnected: false });

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('is omitted on an offline return from Share', async () => {
    const { device, threadId, navigation } = await openUnsharedList([]);
    await screen.findByText('Saved · Only you');
    await act(async () => navigation.navigate('Members', { threadId }));
    act(() => device.client.setConnected(false));

    await act(async () => navigation.goBack());

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('is "Only you" for a chat that was created offline', async () => {
    const device = await createSyncFixture().startDevice();
    device.client.setConnected(false);

    await renderLayout(device, device.client.createThread('chat', 'Ideas'));

    expect(screen.getByText('Only you')).toBeOnTheScreen();
  });
});
