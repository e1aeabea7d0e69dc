import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { ALEX, createSyncFixture, MAYA, renderScreen, TOM } from '../../tests/support';
import type { Operation } from '../domain/operations/operation';
import type { ThreadTarget } from '../navigation/routes';
import { SpreadsheetScreen } from './SpreadsheetScreen';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

// On a busy machine, even a small calculation would continue in a later frame.
jest.mock('../domain/spreadsheet/timeSlicing', () => ({
  ...jest.requireActual('../domain/spreadsheet/timeSlicing'),
  CALCULATION_SLICE_MS: Infinity,
}));

// A scroll view has no native tag under Jest, and useScrollOffset warns about that.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const SHEET_ID = 'budget';

const saveCell = (label: string, raw: string): Operation => ({
  type: 'saveCell',
  id: `${SHEET_ID}-${label}`,
  fields: { raw },
});

type OpenOptions = {
  user?: typeof ALEX;
  operations?: Operation[];
  target?: ThreadTarget;
  embeddedSheetId?: string;
};

async function openSheet(
  inputs: Record<string, string> = {},
  { user = ALEX, operations = [], ...props }: OpenOptions = {},
) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('spreadsheet', {
    editors: [MAYA],
    operations: [
      { type: 'saveSheet', id: SHEET_ID, fields: { name: 'Budget', order: 1 } },
      ...Object.entries(inputs).map(([label, raw]) => saveCell(label, raw)),
      ...operations,
    ],
  });
  await fixture.addMember(threadId, TOM, 'commenter');
  const device = await fixture.startDevice(user);
  const rendered = await renderScreen(<SpreadsheetScreen threadId={threadId} {...props} />, device);
  await screen.findByTestId('sheet-grid', { includeHiddenElements: true });
  return {
    ...rendered,
    editAsMaya: (...edits: Operation[]) => act(() => fixture.submitAs(MAYA, threadId, edits)),
    readServerCell: (label: string) =>
      fixture.database.getEntity('cells', threadId, `${SHEET_ID}-${label}`),
  };
}

const getCell = (label: string) => screen.getByTestId(`cell-${label}`);
const listCells = () => screen.getAllByTestId(/^cell-/);
const getFormulaBar = () => screen.getByLabelText('Formula bar');
const getKeyCapture = () => screen.getByLabelText(/^Selection /);
const getSelectionLabel = () => screen.getByTestId('selection-label');

/** Lets the in-memory server confirm the pending operations. */
const flushSync = () => act(() => new Promise((resolve) => setTimeout(resolve)));

async function pressCell(label: string) {
  fireEvent.press(getCell(label), { nativeEvent: {} });
  await flushSync();
}

async function pressButtons(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1)!, { nativeEvent: {} });
    await flushSync();
  }
}

describe('keyboards', () => {
  it('check 4: sums three typed numbers with the function keyboard', async () => {
    await openSheet();
    await pressButtons('1', 'Enter', '2', 'Enter', '3', 'Enter', 'Functions', 'SUM');
    await pressCell('A1');
    await pressButtons('Colon');
    await pressCell('A3');
    await pressButtons('Confirm');
    expect(getCell('A4')).toHaveTextContent('6');
  });

  it('check 5: explains a circular reference', async () => {
    await openSheet();
    await pressButtons('Equals');
    await pressCell('A1');
    await pressButtons('Confirm');
    expect(getCell('A1')).toHaveTextContent('#CIRC');
    expect(screen.getByText(/depends on its own result/)).toBeOnTheScreen();
  });

  it('inserts a key at the caret, with haptic feedback', async () => {
    await openSheet();
    await pressButtons('1', '3');
    fireEvent(getFormulaBar(), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    jest.mocked(Haptics.selectionAsync).mockClear();
    await pressButtons('2');
    expect(getFormulaBar()).toHaveTextContent('123');
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('repeats a held key', async () => {
    await openSheet();
    await pressButtons('1', '2', '3');
    fireEvent(screen.getByLabelText('Backspace'), 'longPress');
    await waitFor(() => expect(getFormulaBar()).toHaveTextContent(''));
    fireEvent(screen.getByLabelText('Backspace'), 'pressOut');
  });

  it('picks a range by dragging and hints at the next argument', async () => {
    await openSheet();
    await pressButtons('Functions', 'SUMIF');
    const touch = { x: 100, y: 50, absoluteX: 100, absoluteY: 50, pointerType: PointerType.TOUCH };
    act(() =>
      fireGestureHandler(getByGestureTestId('pick-range'), [
        { ...touch, state: State.BEGAN },
        { ...touch, state: State.ACTIVE, absoluteY: 130 },
        { ...touch, state: State.END },
      ]),
    );
    await pressButtons('Comma');
    expect(getFormulaBar()).toHaveTextContent('=SUMIF(B2:B4,');
    expect(screen.getByTestId('current-argument')).toHaveTextContent('criterion');
  });

  it('extends the selection to the edge of the data and sums it', async () => {
    await openSheet({ A1: '1', A2: '2', A3: '6' });
    await pressButtons('Show keyboard', 'Move', 'Extend selection', 'Jump to the bottom edge');
    for (const text of ['Sum 9', 'Average 3', 'Count 3'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("keeps the system's keyboard from one text cell to the next", async () => {
    await openSheet();
    await pressButtons('ABC');
    fireEvent.changeText(getFormulaBar(), 'Hotel');
    fireEvent(getFormulaBar(), 'submitEditing');
    await flushSync();
    expect(getCell('A1')).toHaveTextContent('Hotel');
    expect(getFormulaBar()).toHaveProp('inputMode', 'text');
  });

  it("follows a hardware keyboard's arrows and characters", async () => {
    await openSheet();
    const { value, selection } = getKeyCapture().props;
    const belowCaret = { start: selection.start + 4, end: selection.start + 4 };
    fireEvent(getKeyCapture(), 'selectionChange', { nativeEvent: { selection: belowCaret } });
    fireEvent.changeText(
      getKeyCapture(),
      `${value.slice(0, selection.start)}7${value.slice(selection.start)}`,
    );
    fireEvent(getFormulaBar(), 'submitEditing');
    await flushSync();
    expect(getCell('A2')).toHaveTextContent('7');
  });

  it('keeps the typed text through a remote edit and a remote insertion', async () => {
    const { editAsMaya } = await openSheet();
    await pressButtons('4', '2');
    await editAsMaya(saveCell('A1', 'theirs'), {
      type: 'insertLines',
      id: SHEET_ID,
      axis: 'rows',
      beforeId: '1',
      lineIds: ['111111111111'],
    });
    await waitFor(() => expect(getSelectionLabel()).toHaveTextContent('A2'));
    await pressButtons('Confirm');
    expect(getCell('A2')).toHaveTextContent('42');
  });

  it('saves the typed text when the screen closes', async () => {
    const { navigation, readServerCell } = await openSheet();
    await pressButtons('9');
    await act(async () => navigation.goBack());
    await waitFor(() => expect(readServerCell('A1')?.raw).toBe('9'));
  });
});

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
      nativeEvent: { contentOffset: { x: 0, y: 3_600 } },
    });
    expect(getCell('A110')).toBeOnTheScreen();
    expect(getCell('A1')).toHaveTextContent('Item');
    expect(screen.queryByTestId('cell-A2')).toBeNull();
  });

  it('resizes a column', async () => {
    await openSheet({ A1: '1' });
    await pressButtons('Column B');
    fireEvent(screen.getByLabelText('Width of column B'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await flushSync();
    expect(getCell('B1')).toHaveStyle({ width: 104 });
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

  const getHiddenCell = (label: string) =>
    screen.getByTestId(`cell-${label}`, { includeHiddenElements: true });

  it('check 6: marks a cell until its comment is resolved', async () => {
    await openSheet({ B2: '189' });
    await addComment('B2', 'Per night?');
    expect(getHiddenCell('B2')).toHaveProp('accessibilityLabel', 'B2, 189, has comments');
    await pressButtons('Resolve');
    expect(getHiddenCell('B2')).toHaveProp('accessibilityLabel', 'B2, 189');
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
    const comment: Operation = {
      type: 'addComment',
      collection: 'cellComments',
      id: 'question',
      targetId: `${SHEET_ID}-C70`,
      body: 'Why?',
      mentionIds: [],
    };
    await openSheet(
      {},
      { operations: [comment], target: { collection: 'cellComments', id: 'question' } },
    );
    expect(await screen.findByText('Why?')).toBeOnTheScreen();
    expect(getHiddenCell('C70')).toBeSelected();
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
