import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createSyncFixture, MAYA, renderScreen } from '../../../tests/support';
import { useEntities } from './useThreadView';

function MessageTexts({ threadId }: { threadId: string }) {
  const messages = useEntities(threadId, 'messages');
  return <Text>{messages.map(({ text }) => text).join(', ')}</Text>;
}

it('renders an entity that arrives while the component is mounted', async () => {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('chat', { editors: [MAYA] });
  await renderScreen(<MessageTexts threadId={threadId} />, await fixture.startDevice());

  await act(() =>
    fixture.submitAs(MAYA, threadId, [
      { type: 'sendMessage', id: 'm1', text: 'Hello', mentionIds: [] },
    ]),
  );

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});
