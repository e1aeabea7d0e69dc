import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  flushSync,
  getCell,
  openSheet,
  pressButtons,
  pressCell,
  saveCell,
  SHEET_ID,
} from '../../tests/support/spreadsheetScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
}));

const getFormulaBar = () => screen.getByLabelText('Formula bar');
const getKeyCapture = () => screen.getByLabelText(/^Selection /);
const getSelectionLabel = () => screen.getByTestId('selection-label');

/** Drags from row 2, `x` points from the left edge of column A, while a reference can be picked. */
function dragDownTwoRows(x: number) {
  const touch = { x, y: 50, absoluteX: x, absoluteY: 50, pointerType: PointerType.TOUCH };
  act(() =>
    fireGestureHandler(getByGestureTestId('pick-range'), [
      { ...touch, state: State.BEGAN },
      { ...touch, state: State.ACTIVE, absoluteY: 138 },
      { ...touch, state: State.END },
    ]),
  );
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
    dragDownTwoRows(100);
    await pressButtons('Comma');
    expect(getFormulaBar()).toHaveTextContent('=SUMIF(B2:B4,');
    expect(screen.getByTestId('current-argument')).toHaveTextContent('criterion');
  });

  it("stays in its column when a drag runs along the screen's edge", async () => {
    await openSheet();
    await pressButtons('Equals');
    dragDownTwoRows(340);
    expect(getFormulaBar()).toHaveTextContent('=D2:D4');
  });

  it('says when a function takes no more arguments', async () => {
    await openSheet();
    await pressButtons('Functions', 'ROUND', '1', 'Comma', '2', 'Comma');
    expect(screen.getByText('ROUND takes no more values.')).toBeOnTheScreen();
  });

  it('shows the signature of a function that was given too few values', async () => {
    await openSheet({ A1: '=ROUND(1)' });
    expect(screen.getByText(/Use ROUND\(number, digits\)/)).toBeOnTheScreen();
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
