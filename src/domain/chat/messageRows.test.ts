import type { Message } from '../entities';
import { createMessageRows } from './messageRows';

const NO_OPTIONS = { firstUnreadId: undefined, hasOlder: false, pendingIds: new Set<string>() };

function createMessages(...entries: [authorId: string, localTime: string][]) {
  return entries.map(
    ([authorId, time], index) =>
      ({ id: `m${index}`, authorId, sentAt: new Date(`2027-01-${time}`).getTime() }) as Message,
  );
}

function listGroupStarts(messages: Message[], options = {}) {
  return createMessageRows(messages, { ...NO_OPTIONS, ...options }).map((row) => row.isGroupStart);
}

const PAIR = createMessages(['tom', '10T09:00'], ['tom', '10T09:04']);

it('groups consecutive messages of one author', () => {
  const messages = createMessages(['tom', '10T09:00'], ['tom', '10T09:04'], ['maya', '10T09:04']);
  expect(listGroupStarts(messages)).toEqual([true, false, true]);
});

it('starts a new group after five minutes', () => {
  expect(listGroupStarts(createMessages(['tom', '10T09:00'], ['tom', '10T09:05']))).toEqual([
    true,
    true,
  ]);
});

it('starts a new group at the first unread message', () => {
  expect(listGroupStarts(PAIR, { firstUnreadId: 'm1' })).toEqual([true, true]);
});

it('separates queued messages from sent ones', () => {
  expect(listGroupStarts(PAIR, { pendingIds: new Set(['m1']) })).toEqual([true, true]);
});

it('marks the first message of each local day', () => {
  const messages = createMessages(['tom', '10T23:58'], ['tom', '10T23:59'], ['tom', '11T00:00']);
  expect(createMessageRows(messages, NO_OPTIONS).map((row) => row.isFirstOfDay)).toEqual([
    true,
    false,
    true,
  ]);
});

it('changes no existing row when older messages load', () => {
  const messages = createMessages(
    ['tom', '10T09:00'],
    ['tom', '10T09:01'],
    ['tom', '10T09:02'],
    ['tom', '10T09:03'],
  );
  const rowsBefore = createMessageRows(messages.slice(1), { ...NO_OPTIONS, hasOlder: true });
  expect(createMessageRows(messages, NO_OPTIONS).slice(-rowsBefore.length)).toEqual(rowsBefore);
});
