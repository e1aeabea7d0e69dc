import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Dimensions } from 'react-native';

import { TOM } from '../../tests/support';
import {
  flushSync,
  getCell,
  openSheet,
  pressButtons,
  pressCell,
  saveCell,
  SHEET_ID,
} from '../../tests/support/spreadsheetScreen';
import type { Operation } from '../domain/operations/operation';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));

const listCells = () => screen.getAllByTestId(/^cell-/);

describe('grid', () => {
  it('mounts as many cells for 5,000 rows as for 50', async () => {
    await openSheet({ A50: '1' });
    const smallCount = listCells().length;
    screen.unmount();
    await openSheet({ GR5000: '1' });
    expect(listCells()).toHaveLength(smallCount);
  });

  it('renders again only the cells whose display changed', async () => {
    const { editAsMaya } = await openSheet({ A2: '1', B2: '=A2*2', C2: '=A2*0' });
    const propsBefore = new Set(listCells().map(({ props }) => props));
    await editAsMaya(saveCell('A2', '5'));
    await waitFor(() => expect(getCell('B2')).toHaveTextContent('10'));
    const renderedCells = listCells().filter(({ props }) => !propsBefore.has(props));
    expect(renderedCells.map(({ props }) => props.testID)).toEqual(['cell-A2', 'cell-B2']);
  });

  it('grows at its edge and keeps a frozen row mounted', async () => {
    await openSheet(
      { A1: 'Item' },
      { operations: [{ type: 'saveSheet', id: SHEET_ID, fields: { isFirstRowFrozen: true } }] },
    );
    fireEvent.scroll(screen.getByTestId('grid-rows'), {
      nativeEvent: { contentOffset: { x: 0, y: 3_960 } },
    });
    expect(getCell('A110')).toBeOnTheScreen();
    expect(getCell('A1')).toHaveTextContent('Item');
    expect(screen.queryByTestId('cell-A2')).toBeNull();
  });

  it('widens the columns with the system text size', async () => {
    await openSheet({ A1: '1' });
    const window = Dimensions.get('window');
    act(() => Dimensions.set({ window: { ...window, fontScale: 1.5 } }));
    expect(getCell('A1')).toHaveStyle({ width: 129 });
    act(() => Dimensions.set({ window }));
  });

  it('resizes a column', async () => {
    await openSheet({ A1: '1' });
    await pressButtons('Column B');
    fireEvent(screen.getByLabelText('Width of column B'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await flushSync();
    expect(getCell('B1')).toHaveStyle({ width: 102 });
  });

  it('undoes and redoes a paste from another app in one step', async () => {
    await openSheet({ A1: 'old' });
    jest.mocked(Clipboard.getStringAsync).mockResolvedValueOnce('1\t2\n3\t4');
    await pressButtons('Paste');
    await waitFor(() => expect(getCell('B2')).toHaveTextContent('4'));
    await pressButtons('Undo');
    expect([getCell('A1'), getCell('B2')].map(({ props }) => props.accessibilityLabel)).toEqual([
      'A1, old',
      'B2',
    ]);
    await pressButtons('Redo');
    expect(getCell('B2')).toHaveTextContent('4');
  });

  it('formats the selection', async () => {
    await openSheet({ A1: '0.125' });
    await pressButtons('Format', 'Percent', 'More decimal places');
    expect(getCell('A1')).toHaveTextContent('12.5%');
  });

  it('finds a cell on another sheet', async () => {
    const operations: Operation[] = [
      { type: 'saveSheet', id: 'notes', fields: { name: 'Notes', order: 2 } },
      { type: 'saveCell', id: 'notes-C40', fields: { raw: 'Passport' } },
    ];
    await openSheet({ A1: '1' }, { operations });
    await pressButtons('More cell actions', 'Find');
    fireEvent.changeText(screen.getByLabelText('Find in cells'), 'pass');
    await waitFor(() => expect(getCell('C40')).toBeSelected());
  });

  it('adds a sheet and refuses a duplicate name', async () => {
    await openSheet({ A1: '1' });
    await pressButtons('Add sheet', 'Sheet2');
    fireEvent.press(screen.getByText('Rename sheet'));
    fireEvent.changeText(screen.getByLabelText('Sheet name'), 'budget');
    await pressButtons('Save');
    expect(screen.getByText('Another sheet already has this name.')).toBeOnTheScreen();
  });

  it('does not offer to rename, leave or delete the thread from an embedded sheet', async () => {
    await openSheet({ A1: '1' }, { embeddedSheetId: SHEET_ID });
    await pressButtons('More options');
    expect(screen.getByText('Rename sheet')).toBeOnTheScreen();
    expect(screen.queryAllByText(/^(Rename|Leave|Delete)$/)).toHaveLength(0);
  });

  it('says so when someone deletes an embedded sheet', async () => {
    const { editAsMaya } = await openSheet({ A1: '1' }, { embeddedSheetId: SHEET_ID });
    await editAsMaya({ type: 'deleteEntity', collection: 'sheets', id: SHEET_ID });
    expect(await screen.findByText('This spreadsheet was removed')).toBeOnTheScreen();
  });
});

describe('comments and notes', () => {
  async function addComment(label: string, body: string) {
    fireEvent(getCell(label), 'longPress');
    fireEvent.changeText(screen.getByPlaceholderText('Add a comment'), body);
    await pressButtons('Send');
  }

  function createCommentOperation(label: string): Operation {
    return {
      type: 'addComment',
      collection: 'cellComments',
      id: 'question',
      targetId: `${SHEET_ID}-${label}`,
      body: 'Why?',
      mentionIds: [],
    };
  }

  const getHiddenCell = (label: string) =>
    screen.getByTestId(`cell-${label}`, { includeHiddenElements: true });

  it('check 6: marks a cell until its comment is resolved', async () => {
    await openSheet({ B2: '189' });
    await addComment('B2', 'Per night?');
    expect(getHiddenCell('B2')).toHaveProp('accessibilityLabel', 'B2, 189, has comments');
    await pressButtons('Resolve');
    expect(getHiddenCell('B2')).toHaveProp('accessibilityLabel', 'B2, 189');
  });

  it('moves the comment marker with a sorted cell', async () => {
    await openSheet({ A1: '2', A2: '1' }, { operations: [createCommentOperation('A1')] });
    await pressButtons('More cell actions', 'Sort A to Z');
    expect(getHiddenCell('A2')).toHaveProp('accessibilityLabel', 'A2, 2, has comments');
  });

  it('attaches a note', async () => {
    const { readServerCell } = await openSheet({ B2: '189' });
    fireEvent(getCell('B2'), 'longPress');
    await pressButtons('Add a note');
    fireEvent.changeText(screen.getByLabelText('Note'), 'With tax');
    await pressButtons('Save');
    await waitFor(() => expect(readServerCell('B2')?.note).toBe('With tax'));
  });

  it('opens the comment that History jumps to', async () => {
    await openSheet(
      {},
      {
        operations: [createCommentOperation('C70')],
        target: { collection: 'cellComments', id: 'question' },
      },
    );
    expect(await screen.findByText('Why?')).toBeOnTheScreen();
    expect(getHiddenCell('C70')).toBeSelected();
  });

  it("opens a notification's comment once it arrives", async () => {
    const target = { collection: 'cellComments', id: 'question' } as const;
    const { editAsMaya } = await openSheet({}, { target });
    await editAsMaya(createCommentOperation('B2'));
    expect(await screen.findByText('Why?')).toBeOnTheScreen();
  });

  it('check 11: lets a commenter copy and comment, but not edit', async () => {
    await openSheet({ A1: '189' }, { user: TOM });
    await pressCell('A1');
    expect(screen.getByText(/but not edit it/)).toBeOnTheScreen();
    for (const label of ['Formula bar', 'Show keyboard', 'Paste', 'Add sheet', 'Undo']) {
      expect(screen.queryByLabelText(label)).toBeNull();
    }
    await pressButtons('Copy');
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('189');
    await addComment('A1', 'Looks high');
    expect(getHiddenCell('A1')).toHaveProp('accessibilityLabel', 'A1, 189, has comments');
  });
});
