import { act, fireEvent, screen } from '@testing-library/react-native';

import { ALEX, createSyncFixture, MAYA, renderScreen, TOM } from '../../../tests/support';
import { listBlockOperations } from '../../../tests/support/editor/blocks';
import { pressAndFlush } from '../../../tests/support/editor/flushMessages';
import { CommentSheet } from './CommentSheet';

async function openComments(user = ALEX) {
  const fixture = createSyncFixture();
  const comment = {
    type: 'addComment',
    collection: 'blockComments',
    mentionIds: [] as string[],
  } as const;
  const threadId = await fixture.createThread('document', {
    editors: [MAYA],
    operations: [
      ...listBlockOperations(['One', 'Two']),
      { ...comment, id: 'c0', targetId: 'b0', body: 'Too long?' },
      { ...comment, id: 'c1', targetId: 'b1', body: 'On another block' },
    ],
  });
  await fixture.addMember(threadId, TOM, 'commenter');
  const device = await fixture.startDevice(user);
  await renderScreen(
    <CommentSheet
      threadId={threadId}
      collection="blockComments"
      targetId="b0"
      title="Comments"
      onClose={jest.fn()}
    />,
    device,
  );
  await screen.findByText('Too long?');
  return { device, view: device.client.getThreadView(threadId) };
}

async function sendComment(body: string, buttonName = 'Send') {
  fireEvent.changeText(screen.getByPlaceholderText('Add a comment'), body);
  await pressAndFlush(screen.getByRole('button', { name: buttonName }));
}

it('lists only the comments on its target', async () => {
  await openComments();

  expect(screen.queryByText('On another block')).toBeNull();
});

it('lets a commenter add a comment with a mention', async () => {
  const { view } = await openComments(TOM);
  await sendComment('@Maya please look');

  expect(view.listEntities('blockComments').at(-1)).toMatchObject({
    targetId: 'b0',
    authorId: TOM.id,
    mentionIds: [MAYA.id],
  });
});

it('marks a comment written offline as waiting', async () => {
  const { device } = await openComments();
  act(() => device.client.setConnected(false));
  await sendComment('From the train');

  expect(await screen.findByText(/Waiting to send/)).toBeOnTheScreen();
});

it('hides a resolved comment, and reopens it', async () => {
  const { view } = await openComments(MAYA);
  await pressAndFlush(screen.getByRole('button', { name: 'Resolve' }));
  expect(screen.queryByText('Too long?')).toBeNull();

  await pressAndFlush(screen.getByText('Show resolved · 1'));
  await pressAndFlush(screen.getByRole('button', { name: 'Reopen' }));
  expect(view.getEntity('blockComments', 'c0')?.resolved).toBe(false);
});

it('offers editing and deleting to the author only', async () => {
  await openComments(MAYA);

  expect(screen.queryByRole('button', { name: 'Comment options' })).toBeNull();
});

async function startEditing() {
  await pressAndFlush(screen.getByRole('button', { name: 'Comment options' }));
  await pressAndFlush(await screen.findByText('Edit'));
}

it('keeps an unfinished edit of a comment as a draft', async () => {
  const { device, view } = await openComments();
  await startEditing();
  fireEvent.changeText(screen.getByPlaceholderText('Add a comment'), 'Too sh');

  expect(device.client.getDraft(view.threadId, 'comment-c0')).toBe('Too sh');
});

it("edits the author's comment", async () => {
  const { view } = await openComments();
  await startEditing();
  await sendComment('Too short?', 'Save changes');

  expect(view.getEntity('blockComments', 'c0')?.body).toBe('Too short?');
});
