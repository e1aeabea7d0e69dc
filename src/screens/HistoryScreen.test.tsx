import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ALEX, createSyncFixture, MAYA, renderScreen, TOM } from '../../tests/support';
import {
  createTextOperation,
  listBlockOperations,
  toContent,
} from '../../tests/support/editor/blocks';
import { pressAndFlush, flushMessages } from '../../tests/support/editor/flushMessages';
import { isLive, type ThreadType } from '../domain/entities';
import type { Operation } from '../domain/operations/operation';
import { HistoryScreen } from './HistoryScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SHEET: Operation = { type: 'saveSheet', id: 's', fields: { name: 'Costs', order: 1 } };
const CONFLICT = [createTextOperation('b0', 'Winning text', 0)];

/** Alex created the thread with `operations`, and Maya then applied `changes`. */
async function openHistory(
  type: ThreadType,
  operations: Operation[],
  changes: Operation[],
  user = ALEX,
) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread(type, { editors: [MAYA], operations });
  await fixture.addMember(threadId, TOM, 'commenter');
  await fixture.submitAs(MAYA, threadId, changes);
  const device = await fixture.startDevice(user);
  const { navigation } = await renderScreen(
    <HistoryScreen route={{ key: 'history', name: 'History', params: { threadId } }} />,
    device,
  );
  await screen.findByText('Today');
  await flushMessages();
  return { device, navigation, view: device.client.getThreadView(threadId) };
}

it('lists an unresolved cell comment first, and opens it in its embedded spreadsheet', async () => {
  const { navigation } = await openHistory(
    'document',
    [SHEET],
    [
      {
        type: 'addComment',
        collection: 'cellComments',
        id: 'c',
        targetId: 's-C2',
        body: 'Over budget',
        mentionIds: [],
      },
    ],
  );
  expect(screen.getAllByText(/^Today$|^Unresolved/)[0]).toHaveTextContent(
    'Unresolved comments · 1',
  );

  await pressAndFlush(screen.getByText('Costs · C2'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EmbeddedSheet',
    params: { sheetId: 's', target: { collection: 'cellComments', id: 'c' } },
  });
});

it('jumps to the task that a change names', async () => {
  const { navigation } = await openHistory(
    'tasklist',
    [{ type: 'saveTask', id: 't', fields: { text: 'Oat milk', order: 1 } }],
    [{ type: 'saveTask', id: 't', fields: { done: true } }],
  );
  await pressAndFlush(screen.getByText('Maya finished “Oat milk”'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { target: { collection: 'tasks', id: 't' } },
  });
});

it('restores text that lost a conflict, and undoes that', async () => {
  const { view } = await openHistory('document', listBlockOperations(['Losing text']), CONFLICT);
  await pressAndFlush(screen.getByText('Restore'));
  expect(view.getEntity('blocks', 'b0')?.content).toBe(toContent('Losing text'));

  await pressAndFlush(await screen.findByText('Undo'));
  expect(view.getEntity('blocks', 'b0')?.content).toBe(toContent('Winning text'));
});

it('lets a commenter copy lost text but not restore it', async () => {
  await openHistory('document', listBlockOperations(['Losing text']), CONFLICT, TOM);
  await pressAndFlush(screen.getByText('Copy'));
  await screen.findByText('Copied');

  expect(setStringAsync).toHaveBeenCalledWith('Losing text');
  expect(screen.queryByText('Restore')).toBeNull();
});

it('shows the text of a deleted block once', async () => {
  await openHistory('document', listBlockOperations(['Old idea']), [
    { type: 'deleteEntity', collection: 'blocks', id: 'b0', baseVersion: 1 },
  ]);

  expect(screen.getByText('Maya deleted a paragraph')).toBeOnTheScreen();
  expect(screen.getByText('Old idea')).toBeOnTheScreen();
});

it('lists the sheets that were added to a spreadsheet, but not its first one', async () => {
  await openHistory(
    'spreadsheet',
    [SHEET],
    [{ type: 'saveSheet', id: 't', fields: { name: 'Income', order: 2 } }],
  );

  expect(screen.getByText('Maya added “Income”')).toBeOnTheScreen();
  expect(screen.queryByText('You added “Costs”')).toBeNull();
});

it('restores a deleted embed', async () => {
  const { view } = await openHistory(
    'document',
    [SHEET, ...listBlockOperations([{ kind: 'sheetEmbed', sheetId: 's' }])],
    [{ type: 'deleteEntity', collection: 'blocks', id: 'b0', baseVersion: 1 }],
  );
  expect(screen.getByText('Maya deleted “Costs”')).toBeOnTheScreen();
  await pressAndFlush(screen.getByText('Restore'));

  expect(view.getEntity('blocks', 'b0')?.deletedAt).toBeNull();
});

it('restores the row of an edit that arrived after the row was deleted', async () => {
  const { view } = await openHistory(
    'spreadsheet',
    [SHEET, { type: 'deleteLines', id: 's', axis: 'rows', lineIds: ['2'] }],
    [{ type: 'saveCell', id: 's-A2', fields: { raw: 'Late' } }],
  );
  await pressAndFlush(screen.getAllByText('Restore')[0]!);

  expect(view.getEntity('sheets', 's')?.rows.deletedIds).toEqual([]);
});

it('shows a deletion that took several batches as one entry, and restores all of it', async () => {
  const blockOperations = listBlockOperations(Array<string>(150).fill('Text'));
  const deletions = blockOperations.map((_, index): Operation => ({
    type: 'deleteEntity',
    collection: 'blocks',
    id: `b${index}`,
    baseVersion: 1,
  }));
  const { view } = await openHistory('document', blockOperations, deletions);
  expect(screen.getByText('Maya deleted 150 paragraphs')).toBeOnTheScreen();
  await pressAndFlush(screen.getByText('Restore'));

  expect(view.listEntities('blocks').filter(isLive)).toHaveLength(150);
});

describe('older changes', () => {
  const createTask: Operation = {
    type: 'saveTask',
    id: 't',
    fields: { text: 'Oat milk', order: 1 },
  };
  const changes = Array.from({ length: 1000 }, (_, index): Operation => ({
    type: 'saveTask',
    id: 't',
    fields: { assigneeId: index % 2 === 0 ? ALEX.id : null },
  }));
  const scrollToEnd = () => act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());

  it('loads them at the end of the list', async () => {
    const { view } = await openHistory('tasklist', [createTask], changes);
    const initialCount = view.listEntities('changeLog').length;
    await scrollToEnd();

    expect(view.listEntities('changeLog').length).toBeGreaterThan(initialCount);
  });

  it('says that they need a connection', async () => {
    const { device } = await openHistory('tasklist', [createTask], changes);
    jest.spyOn(device.client, 'loadOlder').mockRejectedValue(new Error('Offline'));
    await scrollToEnd();

    expect(screen.getByText('Older changes need a connection.')).toBeOnTheScreen();
  });
});

it.each([
  ['alone', {}],
  ['together with the value', { raw: '2' }],
])('restores a note that was replaced %s', async (_, otherFields) => {
  const { view } = await openHistory(
    'spreadsheet',
    [SHEET, { type: 'saveCell', id: 's-A1', fields: { raw: '1', note: 'With tax' } }],
    [
      {
        type: 'saveCell',
        id: 's-A1',
        fields: { ...otherFields, note: 'Per night' },
        baseVersion: 1,
      },
    ],
  );
  expect(screen.getByText('With tax')).toBeOnTheScreen();
  await pressAndFlush(screen.getByText('Restore'));

  expect(view.getEntity('cells', 's-A1')).toMatchObject({
    raw: '1',
    ...otherFields,
    note: 'With tax',
  });
});
