import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { ALEX, createSyncFixture, MAYA, renderScreen, TOM } from '../../../tests/support';
import type { User } from '../../domain/api';
import type { ThreadType } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { ChatScreen } from '../ChatScreen';
import { ThreadLayout } from '../thread/ThreadLayout';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const getInput = () => screen.getByPlaceholderText('Message');
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const createTexts = (count: number) => Array.from({ length: count }, (_, index) => `Note ${index}`);

function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  pressButton('Send');
}

function scrollTo(y: number) {
  fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent: { contentOffset: { y } } });
}

async function createChat(type: ThreadType = 'chat') {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread(type, { title: 'Design team', editors: [MAYA, TOM] });
  return {
    fixture,
    threadId,
    sendAs: (user: User, ...texts: string[]) =>
      fixture.submitAs(
        user,
        threadId,
        texts.map((text) => ({ type: 'sendMessage', id: createId(), text, mentionIds: [] })),
      ),
    listServerMessages: () =>
      fixture.database.listEntities('messages', threadId).sort((a, b) => a.sentAt - b.sentAt),
    async open(element = <ChatScreen threadId={threadId} />) {
      const device = await fixture.startDevice();
      return { device, ...(await renderScreen(element, device)) };
    },
  };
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

describe('writing', () => {
  it('queues messages offline, then sends them once and in order', async () => {
    const chat = await createChat();
    const { device } = await chat.open();
    act(() => device.client.setConnected(false));
    sendText('First');
    sendText('Second');
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

    act(() => device.client.setConnected(true));

    await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
    expect(chat.listServerMessages().map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  it('keeps the draft across a restart', async () => {
    const chat = await createChat();
    const { device } = await chat.open();
    fireEvent.changeText(getInput(), 'Half a thought');
    screen.unmount();

    await renderScreen(
      <ChatScreen threadId={chat.threadId} />,
      await chat.fixture.restartDevice(device),
    );

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('counts characters near the limit', async () => {
    await (await createChat()).open();
    fireEvent.changeText(getInput(), 'a'.repeat(3_990));
    expect(screen.getByText('3,990 / 4,000')).toBeOnTheScreen();
  });

  it('keeps a message over the limit in the input', async () => {
    await (await createChat()).open();
    sendText('a'.repeat(4_001));
    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('a'.repeat(4_001));
  });

  it('lists the other members after "@"', async () => {
    await (await createChat()).open();
    fireEvent.changeText(getInput(), '@');
    expect(screen.getAllByRole('button', { name: /^Mention (Maya|Tom|Alex)/ })).toHaveLength(2);
  });

  it('sends the id of a member picked as a mention', async () => {
    const chat = await createChat();
    await chat.open();
    fireEvent.changeText(getInput(), 'Thanks @to');

    pressButton('Mention Tom Okafor');
    pressButton('Send');

    await waitFor(() =>
      expect(chat.listServerMessages()).toMatchObject([
        { text: 'Thanks @Tom', mentionIds: [TOM.id] },
      ]),
    );
  });

  it('lets a removed member copy their unsent text', async () => {
    const chat = await createChat();
    await renderScreen(
      <ChatScreen threadId={chat.threadId} />,
      await chat.fixture.startDevice(MAYA),
    );
    fireEvent.changeText(getInput(), 'Unsent words');

    await act(() => chat.fixture.removeMember(chat.threadId, MAYA.id));
    await screen.findByText('You don’t have access to this');
    fireEvent.press(await screen.findByText('View'));

    expect(screen.getByText('Unsent words')).toBeOnTheScreen();
  });
});

describe('long press', () => {
  async function openMenu(author: User) {
    const chat = await createChat();
    await chat.sendAs(author, 'Original');
    await chat.open();
    fireEvent(await screen.findByText('Original'), 'longPress');
    return chat;
  }

  it("only copies another member's message", async () => {
    await openMenu(MAYA);
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
    pressButton('Copy');
    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('Original');
  });

  it('edits an own message without touching the draft', async () => {
    const chat = await openMenu(ALEX);
    fireEvent.changeText(
      screen.getByPlaceholderText('Message', { includeHiddenElements: true }),
      'Draft',
    );
    pressButton('Edit');

    fireEvent.changeText(screen.getByDisplayValue('Original'), 'Corrected');
    pressButton('Save changes');

    await waitFor(() => expect(chat.listServerMessages()[0]?.text).toBe('Corrected'));
    expect(screen.getByText('edited')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Draft');
  });

  it('deletes an own message after asking', async () => {
    const chat = await openMenu(ALEX);
    pressButton('Delete');
    expect(screen.getByText('Delete this message?')).toBeOnTheScreen();
    pressButton('Delete');

    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
    await waitFor(() => expect(chat.listServerMessages()[0]?.text).toBe(''));
  });
});

describe('beside a document', () => {
  it('previews the last message, and reads it only when the sheet opens', async () => {
    const chat = await createChat('document');
    await chat.sendAs(MAYA, 'Can we move the beta?');
    await chat.open(
      <ThreadLayout threadId={chat.threadId} actions={[]} isChatPeekVisible>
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
