import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  ALEX,
  createSyncFixture,
  MAYA,
  pressButton,
  pressButtonAsync,
  renderScreen,
} from '../../tests/support';
import { createTaskOperations, getCheckbox, type TaskInput } from '../../tests/support/tasks';
import * as taskCardModule from '../components/tasks/TaskCard';
import { toCalendarDate } from '../domain/tasks/dueDates';
import { createSaveTask, sortLiveTasks } from '../domain/tasks/taskEdits';
import { TaskListScreen } from './TaskListScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const ROW_HEIGHT = 60;
const GROCERIES = ['Milk', 'Eggs', 'Bread'];

const getInput = () => screen.getByPlaceholderText('Add a task');
const createTexts = (count: number) => Array.from({ length: count }, (_, index) => `Task ${index}`);

async function openList(tasks: TaskInput[] = GROCERIES) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('tasklist', {
    owner: MAYA,
    editors: [ALEX],
    operations: createTaskOperations(tasks),
  });
  const device = await fixture.startDevice();
  const { navigation } = await renderScreen(<TaskListScreen threadId={threadId} />, device);
  await screen.findByPlaceholderText('Add a task');
  const listTasks = () => sortLiveTasks(fixture.database.listEntities('tasks', threadId));
  return {
    fixture,
    threadId,
    device,
    navigation,
    expectTexts: (texts: string[]) =>
      waitFor(() => expect(listTasks().map(({ text }) => text)).toEqual(texts)),
    expectFirstTask: (fields: object) =>
      waitFor(() => expect(listTasks()[0]).toMatchObject(fields)),
  };
}

it('offers to name a new list until it has a title', async () => {
  const device = await createSyncFixture().startDevice();
  const threadId = device.client.createThread('tasklist', 'Untitled task list');
  await renderScreen(<TaskListScreen threadId={threadId} />, device);

  fireEvent.press(await screen.findByRole('button', { name: 'Name this list' }));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Groceries');
  pressButton('Save');

  expect(await screen.findByText('Groceries')).toBeOnTheScreen();
  expect(screen.queryByText('Name this list')).toBeNull();
});

describe('adding', () => {
  it('adds a task on Return and keeps the keyboard up', async () => {
    const list = await openList([]);
    expect(screen.getByText('Nothing on this list yet')).toBeOnTheScreen();

    for (const text of ['Milk', 'Eggs']) {
      fireEvent.changeText(getInput(), text);
      fireEvent(getInput(), 'submitEditing');
    }

    await list.expectTexts(['Milk', 'Eggs']);
    expect(getInput()).toHaveProp('submitBehavior', 'submit');
  });

  it('turns pasted lines into tasks, and keeps an overlong line in the input', async () => {
    const list = await openList([]);
    fireEvent.changeText(getInput(), `- Milk\n${'a'.repeat(501)}\n- Eggs`);

    await list.expectTexts(['Milk', 'Eggs']);
    expect(getInput()).toHaveDisplayValue('a'.repeat(501));
    expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  });

  it('refuses a paste of more than 1,000 lines and keeps the text', async () => {
    await openList([]);
    const text = createTexts(1_001).join('\n');
    fireEvent.changeText(getInput(), text);

    expect(screen.getByText('Paste up to 1,000 lines at a time.')).toBeOnTheScreen();
    expect(getInput()).toHaveProp('value', text);
  });
});

describe('checking', () => {
  it('shows who finished a task and when, and updates the progress', async () => {
    const { fixture, threadId } = await openList();
    await act(() => fixture.submitAs(MAYA, threadId, [createSaveTask('t1', { done: true })]));

    expect(await screen.findByText('Maya · Just now')).toBeOnTheScreen();
    expect(getCheckbox('Eggs')).toBeChecked();
    expect(screen.getByRole('progressbar', { name: '1 of 3 done' })).toBeOnTheScreen();
  });

  it('moves a checked task to Done after a pause', async () => {
    await openList();
    fireEvent.press(getCheckbox('Milk'));
    expect(screen.queryByText('Done · 1')).toBeNull();
    expect(await screen.findByText('Done · 1')).toBeOnTheScreen();
  });

  it('renders no other row when a task is checked', async () => {
    const cardSpy = jest.spyOn(taskCardModule, 'TaskCard');
    const list = await openList();
    await screen.findByText('Bread');
    cardSpy.mockClear();

    fireEvent.press(getCheckbox('Milk'));
    await list.expectFirstTask({ done: true, doneBy: ALEX.id });
    await screen.findByText('Done · 1');

    expect(new Set(cardSpy.mock.calls.map(([{ task }]) => task.text))).toEqual(new Set(['Milk']));
    cardSpy.mockRestore();
  });

  it('collapses the Done section', async () => {
    await openList(['Milk', { text: 'Eggs', done: true }]);
    pressButton('Done · 1');
    expect(screen.queryByText('Eggs')).toBeNull();
  });

  it('unchecks all', async () => {
    const list = await openList([{ text: 'Milk', done: true }]);
    pressButton('Uncheck all');
    await list.expectFirstTask({ done: false, doneBy: null, doneAt: null });
  });

  it('clears done tasks, with Undo', async () => {
    const list = await openList([{ text: 'Milk', done: true }, 'Eggs']);
    pressButton('Clear done');
    await list.expectTexts(['Eggs']);
    pressButton('Undo');
    await list.expectTexts(['Milk', 'Eggs']);
  });
});

describe('reordering and deleting', () => {
  function dragTask(taskId: string, distance: number, finalState: State = State.END) {
    act(() =>
      fireGestureHandler(getByGestureTestId(`drag-${taskId}`), [
        { state: State.BEGAN, absoluteY: 300 },
        { state: State.ACTIVE, absoluteY: 300 },
        { absoluteY: 300 + distance },
        { state: finalState },
      ]),
    );
  }

  it('moves a dragged task, with haptic feedback', async () => {
    const list = await openList();
    jest.mocked(impactAsync).mockClear();
    dragTask('t0', 2 * ROW_HEIGHT);

    await list.expectTexts(['Eggs', 'Bread', 'Milk']);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('moves nothing when the system cancels the drag', async () => {
    await openList();
    dragTask('t0', 2 * ROW_HEIGHT, State.CANCELLED);
    expect(screen.queryByText(/pending/)).toBeNull();
  });

  it.each([
    ['moveUp', ['Eggs', 'Milk', 'Bread']],
    ['moveDown', ['Milk', 'Bread', 'Eggs']],
    ['delete', ['Milk', 'Bread']],
  ])('performs the screen reader action %s', async (actionName, expectedTexts) => {
    const list = await openList();
    fireEvent(screen.getByRole('button', { name: 'Eggs' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await list.expectTexts(expectedTexts);
  });

  it('deletes a swiped task, and Undo puts it back at its position', async () => {
    const list = await openList();
    fireEvent(screen.getByText('Eggs'), 'swipeableOpen');
    await list.expectTexts(['Milk', 'Bread']);
    pressButton('Undo');
    await list.expectTexts(GROCERIES);
  });

  it('undoes a deletion after the list has left memory', async () => {
    const list = await openList();
    const { client } = list.device;
    fireEvent(screen.getByText('Eggs'), 'swipeableOpen');
    await list.expectTexts(['Milk', 'Bread']);
    await act(async () => list.navigation.goBack());
    for (const otherId of createTexts(5)) await act(() => client.readThread(otherId, () => null));

    await pressButtonAsync('Undo');

    await list.expectTexts(GROCERIES);
  });

  it('mounts a bounded number of rows', async () => {
    await openList(createTexts(500));
    expect(screen.getAllByTestId('task').length).toBeLessThan(40);
  });
});

describe("a task's sheet", () => {
  it('sets the assignee', async () => {
    const list = await openList();
    pressButton('Milk');
    fireEvent.press(screen.getByRole('radio', { name: 'Maya' }));
    await list.expectFirstTask({ assigneeId: MAYA.id });
  });

  it('sets a preset due date', async () => {
    const list = await openList();
    pressButton('Milk');
    pressButton('Tomorrow');
    await list.expectFirstTask({ dueDate: toCalendarDate(Date.now(), 1) });
  });

  it('stores a picked day as a calendar date', async () => {
    const list = await openList();
    pressButton('Milk');
    pressButton('Pick a date');
    fireEvent(screen.UNSAFE_getByProps({ mode: 'single', visible: true }), 'confirm', {
      date: new Date('2031-07-20T23:59'),
    });
    await list.expectFirstTask({ dueDate: '2031-07-20' });
  });

  it('saves a rename when it closes', async () => {
    const list = await openList();
    pressButton('Milk');
    fireEvent.changeText(screen.getByLabelText('Task text'), 'Oat milk');
    pressButton('Close');
    await list.expectFirstTask({ text: 'Oat milk' });
  });

  it('deletes a task whose rename is unfinished', async () => {
    const list = await openList();
    pressButton('Milk');
    fireEvent.changeText(screen.getByLabelText('Task text'), 'Oat milk');
    pressButton('Delete task');
    await list.expectTexts(['Eggs', 'Bread']);
    expect(screen.queryByText('Oat milk')).toBeNull();
  });

  it('marks an overdue task', async () => {
    await openList([{ text: 'Milk', dueDate: toCalendarDate(Date.now(), -1) }]);
    expect(screen.getByLabelText('Overdue since Yesterday')).toBeOnTheScreen();
  });
});

it('removes every editing control at once when the user becomes a commenter', async () => {
  const { fixture, threadId } = await openList(['Milk', { text: 'Eggs', done: true }]);
  await act(() => fixture.setMemberRole(threadId, ALEX.id, 'commenter'));

  expect(await screen.findByText('You can now comment, but not edit')).toBeOnTheScreen();
  expect(getCheckbox('Milk')).toBeDisabled();
  expect(screen.queryByPlaceholderText('Add a task')).toBeNull();
  expect(screen.queryByTestId('drag-handle', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Milk|Uncheck all|Clear done)$/ })).toBeNull();
});
