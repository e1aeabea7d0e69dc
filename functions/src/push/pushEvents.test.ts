import { DEFAULT_NOTIFICATION_SETTINGS, type NotificationSettings } from '../../../src/domain/api';
import { listDeliveries, MAX_PUSHES_PER_KIND_AND_BATCH, type PushEvent } from './pushEvents';

function createMessageEvent(id: string, mentionIds: string[] = []): PushEvent {
  return { id, kind: 'message', target: { collection: 'messages', id }, text: 'Hi', mentionIds };
}

function createRecipient(settings: Partial<NotificationSettings> = {}) {
  return { id: 'maya', notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, ...settings } };
}

it.each([
  [{}, ['mention']],
  [{ message: false }, ['mention']],
  [{ mention: false }, ['message']],
  [{ message: false, mention: false }, []],
])('with the settings %j, delivers a mention as %j', (settings, expectedKinds) => {
  const deliveries = listDeliveries([createMessageEvent('a', ['maya'])], createRecipient(settings));
  expect(deliveries.map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('keeps an early mention and the latest messages of a long batch', () => {
  const messages = Array.from({ length: 20 }, (_, index) => createMessageEvent(String(index)));
  const mention = createMessageEvent('mention', ['maya']);

  const deliveries = listDeliveries([mention, ...messages], createRecipient());

  expect(deliveries.map(({ event }) => event)).toEqual([
    mention,
    ...messages.slice(-MAX_PUSHES_PER_KIND_AND_BATCH),
  ]);
});
