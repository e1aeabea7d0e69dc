import type { User } from '../../src/domain/api';
import type { ThreadType } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { ChatScreen } from '../../src/screens/ChatScreen';
import { renderScreen } from './renderScreen';
import { createSyncFixture, MAYA, TOM } from './syncFixture';

export async function createChat(type: ThreadType = 'chat') {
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
