import { act, screen } from '@testing-library/react-native';

import { Text } from '../../src/components/common';
import type { Operation } from '../../src/domain/operations/operation';
import { ThreadLayout } from '../../src/screens/thread/ThreadLayout';
import { renderScreen } from './renderScreen';
import { ALEX, createSyncFixture, MAYA, type TestDevice } from './syncFixture';

export function createTaskEdit(text: string): Operation {
  return { type: 'saveTask', id: 'task1', fields: { text, order: 1 } };
}

export async function renderLayout(device: TestDevice, threadId: string) {
  const result = await renderScreen(
    <ThreadLayout threadId={threadId}>
      <Text>Content</Text>
    </ThreadLayout>,
    device,
  );
  await screen.findByText('Content');
  return result;
}

/** Opens, as `user`, a task list that Alex owns and Maya edits. */
export async function openSharedList(user = ALEX) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('tasklist', {
    title: 'Groceries',
    editors: [MAYA],
    operations: [createTaskEdit('Milk')],
  });
  const device = await fixture.startDevice(user);
  return { fixture, threadId, device, ...(await renderLayout(device, threadId)) };
}

export function editOffline({ client }: TestDevice, threadId: string, text: string) {
  return act(async () => {
    client.setConnected(false);
    client.submit(threadId, [createTaskEdit(text)]);
  });
}
