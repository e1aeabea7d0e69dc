import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ALEX, MAYA, pressButton, renderScreen, TOM } from '../../../tests/support';
import { createChat } from '../../../tests/support/chatScreen';
import type { User } from '../../domain/api';
import { ChatScreen } from '../ChatScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const getInput = () => screen.getByPlaceholderText('Message');

function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  pressButton('Send');
}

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
    await screen.findByText('You no longer have access');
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
