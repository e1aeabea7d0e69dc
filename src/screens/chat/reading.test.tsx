import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ALEX, MAYA, pressButton, renderScreen } from '../../../tests/support';
import { createChat } from '../../../tests/support/chatScreen';
import { restartWithoutContent } from '../../../tests/support/restartWithoutContent';
import { ChatScreen } from '../ChatScreen';
import { ThreadLayout } from '../thread/ThreadLayout';

const createTexts = (count: number) => Array.from({ length: count }, (_, index) => `Note ${index}`);

function scrollTo(y: number) {
  fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent: { contentOffset: { y } } });
}

describe('reading', () => {
  it('invites the first message in an empty chat', async () => {
    await (await createChat()).open();
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('names the author once for a group of messages, under a day separator', async () => {
    const chat = await createChat();
    await chat.sendAs(MAYA, 'One', 'Two');
    await chat.open();

    await screen.findByText('Two');
    expect(screen.getAllByText(/^Maya · /)).toHaveLength(1);
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('keeps the "New" divider at the first unread message after it has been read', async () => {
    const chat = await createChat();
    await chat.sendAs(ALEX, 'Mine');
    await chat.sendAs(MAYA, 'Unread');
    const { device } = await chat.open();

    await waitFor(() =>
      expect(device.client.inbox.getState().items[0]?.unreadMessageCount).toBe(0),
    );
    const dividedRows = screen
      .getAllByTestId('message')
      .filter((row) => within(row).queryByText('New'));
    expect(dividedRows).toHaveLength(1);
    expect(dividedRows[0]).toHaveTextContent(/Unread/);
  });

  it("clears the badge on the user's other device", async () => {
    const chat = await createChat();
    await chat.sendAs(MAYA, 'Unread');
    const { client } = await chat.fixture.startDevice();
    const getUnreadCount = () => client.inbox.getState().items[0]?.unreadMessageCount;
    expect(getUnreadCount()).toBe(1);

    await chat.open();

    await waitFor(() => expect(getUnreadCount()).toBe(0));
  });

  it('leaves the messages below the screen unread, and offers the jump to them', async () => {
    const chat = await createChat();
    await chat.sendAs(MAYA, ...createTexts(60));
    const { device } = await chat.open();

    expect(await screen.findByRole('button', { name: 'Jump to latest' })).toBeOnTheScreen();
    expect(device.client.inbox.getState().items[0]?.unreadMessageCount).toBeGreaterThan(30);
  });

  it('mounts a bounded number of messages, and loads older ones at the top', async () => {
    const chat = await createChat();
    await chat.sendAs(ALEX, ...createTexts(520));
    const { device } = await chat.open();
    await screen.findByText('Note 519');
    expect(screen.getAllByTestId('message').length).toBeLessThan(40);

    scrollTo(0);

    await waitFor(() =>
      expect(device.client.getThreadView(chat.threadId).listEntities('messages')).toHaveLength(520),
    );
  });

  it('loads older messages that failed when the connection returns', async () => {
    const chat = await createChat();
    await chat.sendAs(ALEX, ...createTexts(520));
    const { device } = await chat.open();
    await screen.findByText('Note 519');
    act(() => device.client.setConnected(false));
    jest.spyOn(device.client, 'loadOlder').mockRejectedValueOnce(new Error('The request was lost'));
    scrollTo(0);
    await screen.findByText(/^Couldn’t load older messages/);

    act(() => device.client.setConnected(true));

    await waitFor(() =>
      expect(device.client.getThreadView(chat.threadId).listEntities('messages')).toHaveLength(520),
    );
  });

  it('opens at a target message instead of the first unread one', async () => {
    const chat = await createChat();
    await chat.sendAs(MAYA, ...createTexts(80));
    const lastReadAt = chat.listServerMessages()[78]!.sentAt;
    await chat.fixture.submitAs(ALEX, chat.threadId, [
      { type: 'saveMembership', fields: { lastReadAt } },
    ]);
    const target = { collection: 'messages', id: chat.listServerMessages()[10]!.id };
    const { device } = await chat.open(<ChatScreen threadId={chat.threadId} target={target} />);

    expect(await screen.findByText('Note 10')).toBeOnTheScreen();
    expect(device.client.inbox.getState().items[0]?.unreadMessageCount).toBe(1);
  });

  it('opens a web link', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const chat = await createChat();
    await chat.sendAs(MAYA, 'See https://example.com/plan.');
    await chat.open();

    fireEvent.press(await screen.findByText('https://example.com/plan'));

    expect(openURL).toHaveBeenCalledWith('https://example.com/plan');
  });

  it('opens a web link from a screen reader action', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const chat = await createChat();
    await chat.sendAs(MAYA, 'See https://example.com/brief');
    await chat.open();

    fireEvent(await screen.findByText(/^See /), 'accessibilityAction', {
      nativeEvent: { actionName: 'https://example.com/brief' },
    });

    expect(openURL).toHaveBeenCalledWith('https://example.com/brief');
  });

  it('shows a link to a thread of the reader as a card that opens it', async () => {
    const chat = await createChat();
    const documentId = await chat.fixture.createThread('document', { title: 'Icon review' });
    await chat.sendAs(MAYA, `sheaf://thread/${documentId}`);
    const { navigation } = await chat.open();

    fireEvent.press(await screen.findByRole('link', { name: 'Icon review, Document' }));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: { threadId: documentId },
    });
  });

  it('shows a link to any other thread as text, without its title', async () => {
    const chat = await createChat();
    const documentId = await chat.fixture.createThread('document', {
      title: 'Secret',
      owner: MAYA,
    });
    await chat.sendAs(MAYA, `sheaf://thread/${documentId}`);
    await chat.open();

    expect(await screen.findByText(`sheaf://thread/${documentId}`)).toBeOnTheScreen();
    expect(screen.queryByText('Secret')).toBeNull();
  });

  it('leads from the header to Members', async () => {
    const { navigation } = await (await createChat()).open();
    pressButton('Members');
    expect(navigation.getCurrentRoute()?.name).toBe('Members');
  });
});

describe('beside a document', () => {
  it('does not claim to be empty before the thread is on the device', async () => {
    const { fixture, threadId } = await createChat('document');
    const device = await restartWithoutContent(fixture, await fixture.startDevice());

    await renderScreen(
      <ThreadLayout threadId={threadId} isChatPreviewVisible>
        {null}
      </ThreadLayout>,
      device,
    );

    expect(await screen.findByText('Not loaded yet')).toBeOnTheScreen();
  });

  it('previews the last message, and reads it only when the sheet opens', async () => {
    const chat = await createChat('document');
    await chat.sendAs(MAYA, 'Can we move the beta?');
    await chat.open(
      <ThreadLayout threadId={chat.threadId} actions={[]} isChatPreviewVisible>
        {null}
      </ThreadLayout>,
    );
    expect(await screen.findByText('Maya: Can we move the beta?')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();

    pressButton('Open chat');

    expect(await screen.findByText('Can we move the beta?')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByLabelText('1 unread', { includeHiddenElements: true })).toBeNull(),
    );
  });
});
