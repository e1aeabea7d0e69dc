import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import {
  ALEX,
  createSyncFixture,
  MAYA,
  pressButtonAsync,
  renderScreen,
  type TestDevice,
} from '../../tests/support';
import { mockBackButton } from '../../tests/support/androidBack';
import { InboxProvider } from '../context/InboxContext';
import { InboxScreen } from './InboxScreen';

const getRow = (title: string) => screen.getByRole('button', { name: new RegExp(`^${title}, `) });

function renderInbox(device: TestDevice) {
  return renderScreen(
    <InboxProvider>
      <InboxScreen />
    </InboxProvider>,
    device,
  );
}

describe('InboxScreen', () => {
  it('shows the empty state', async () => {
    await renderInbox(await createSyncFixture().startDevice());

    expect(screen.getByText('Nothing yet — create a document or chat')).toBeOnTheScreen();
  });

  it('does not claim to be empty before its first load', async () => {
    await renderInbox(await createSyncFixture().startDevice(ALEX, { isConnected: false }));

    expect(screen.getByText('Your Inbox isn’t on this device yet')).toBeOnTheScreen();
  });

  it('creates a document offline from the New sheet and opens it', async () => {
    const device = await createSyncFixture().startDevice();
    device.client.setConnected(false);
    const { navigation } = await renderInbox(device);

    await pressButtonAsync('New');
    await pressButtonAsync('Document');

    const [item] = device.client.inbox.getState().items;
    expect(item?.thread.type).toBe('document');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: { threadId: item?.thread.id },
    });
  });

  it('shows the last message and the unread count of a thread', async () => {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('chat', { title: 'Design team', editors: [MAYA] });
    await fixture.submitAs(MAYA, threadId, [
      { type: 'sendMessage', id: 'message1', text: 'Icons are ready', mentionIds: [] },
    ]);

    await renderInbox(await fixture.startDevice());

    expect(getRow('Design team')).toHaveAccessibleName(/1 unread, Maya: Icons are ready/);
  });

  it('opens a thread once for a double tap', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('chat', { title: 'Design team' });
    const { navigation } = await renderInbox(await fixture.startDevice());
    const row = getRow('Design team');

    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    expect(navigation.getRootState()?.routes.filter(({ name }) => name === 'Thread')).toHaveLength(
      1,
    );
  });

  it('filters by type', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('chat', { title: 'Design team' });
    await fixture.createThread('tasklist', { title: 'Groceries' });
    await renderInbox(await fixture.startDevice());

    await pressButtonAsync('Chats');

    expect(await screen.findByText('Design team')).toBeOnTheScreen();
    expect(screen.queryByText('Groceries')).toBeNull();
  });

  it('marks a thread that was renamed offline as pending', async () => {
    const fixture = createSyncFixture();
    await fixture.createThread('tasklist', { title: 'Groceries' });
    await renderInbox(
      await fixture.restartDevice(await fixture.startDevice(), { isConnected: false }),
    );

    fireEvent(getRow('Groceries'), 'longPress');
    await pressButtonAsync('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Weekend shop');
    await pressButtonAsync('Save');

    expect(within(getRow('Weekend shop')).getByText('Pending')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const getSearchField = () => screen.getByLabelText('Search everything');
  const enterQuery = (query: string) =>
    act(async () => fireEvent.changeText(getSearchField(), query));

  /** Opens the Inbox offline after a restart, with one task list that is not in memory. */
  async function openInboxOffline() {
    const fixture = createSyncFixture();
    const threadId = await fixture.createThread('tasklist', {
      operations: [{ type: 'saveTask', id: 'task1', fields: { text: 'Crème fraîche', order: 1 } }],
    });
    const device = await fixture.restartDevice(await fixture.startDevice(), { isConnected: false });
    const readThread = jest.spyOn(device.client, 'readThread');
    return { threadId, readThread, ...(await renderInbox(device)) };
  }

  it('says that it is incomplete before the Inbox has loaded', async () => {
    await renderInbox(await createSyncFixture().startDevice(ALEX, { isConnected: false }));

    await enterQuery('milk');

    expect(await screen.findByText(/Matches appear as it arrives/)).toBeOnTheScreen();
  });

  it('opens the thread at the match', async () => {
    const { threadId, navigation } = await openInboxOffline();
    await enterQuery('CREME');

    fireEvent.press(await screen.findByText('Crème fraîche'));

    expect(navigation.getCurrentRoute()?.params).toEqual({
      threadId,
      target: { collection: 'tasks', id: 'task1' },
    });
  });

  it('offers a retry after a failure', async () => {
    const { readThread } = await openInboxOffline();
    readThread.mockRejectedValueOnce(new Error('readThread failed'));
    await enterQuery('creme');
    await screen.findByText('Couldn’t search this device');

    await pressButtonAsync('Try again');

    expect(await screen.findByText('Crème fraîche')).toBeOnTheScreen();
  });

  it('reads no thread again for a later search', async () => {
    const { readThread } = await openInboxOffline();
    await enterQuery('creme');
    await enterQuery('');

    await enterQuery('fraiche');

    await screen.findByText('Crème fraîche');
    expect(readThread).toHaveBeenCalledTimes(1);
  });

  it('releases its index in the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { readThread } = await openInboxOffline();
    await enterQuery('creme');

    act(() => addListener.mock.calls.forEach(([, listener]) => listener('background')));
    await enterQuery('fraiche');

    await screen.findByText('Crème fraîche');
    expect(readThread).toHaveBeenCalledTimes(2);
  });

  if (Platform.OS === 'android') {
    it('is cleared by the back button', async () => {
      const pressBack = mockBackButton();
      await openInboxOffline();
      await enterQuery('creme');

      await pressBack();

      await screen.findByTestId('inbox-row');
      expect(getSearchField()).toHaveDisplayValue('');
    });
  }
});
