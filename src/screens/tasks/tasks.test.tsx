import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ALEX, createSyncFixture, MAYA, renderScreen } from '../../../tests/support';
import * as taskCardModule from '../../components/tasks/TaskCard';
import type { TaskFields } from '../../domain/fields';
import { getInitialOrder } from '../../domain/order';
import { toCalendarDate } from '../../domain/tasks/dueDates';
import { createSaveTask, sortLiveTasks } from '../../domain/tasks/taskEdits';
import { MyTasksScreen } from '../MyTasksScreen';
import { TaskListScreen } from '../TaskListScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

type TaskInput = string | Partial<TaskFields>;

const ROW_HEIGHT = 60;
const GROCERIES = ['Milk', 'Eggs', 'Bread'];

const getInput = () => screen.getByPlaceholderText('Add a task');
const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });
const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));
const createTexts = (count: number) => Array.from({ length: count }, (_, index) => `Task ${index}`);

function createOperations(tasks: TaskInput[]) {
  return tasks.map((task, index) =>
    createSaveTask(`t${index}`, {
      order: getInitialOrder(index),
      ...(typeof task === 'string' ? { text: task } : task),
    }),
  );
}

async function openList(tasks: TaskInput[] = GROCERIES) {
  const fixture = createSyncFixture();
  const threadId = await fixture.createThread('tasklist', {
    owner: MAYA,
    editors: [ALEX],
    operations: createOperations(tasks),
  });
  await renderScreen(<TaskListScreen threadId={threadId} />, await fixture.startDevice());
  await screen.findByPlaceholderText('Add a task');
  const listTasks = () => sortLiveTasks(fixture.database.listEntities('tasks', threadId));
  return {
    fixture,
    threadId,
    expectTexts: (texts: string[]) =>
      waitFor(() => expect(listTasks().map(({ text }) => text)).toEqual(texts)),
    expectFirstTask: (fields: object) =>
      waitFor(() => expect(listTasks()[0]).toMatchObject(fields)),
  };
}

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

describe('My tasks', () => {
  async function openMyTasks({ isConnected = true } = {}) {
    const fixture = createSyncFixture();
    const assigneeId = ALEX.id;
    const homeId = await fixture.createThread('tasklist', {
      title: 'Home',
      operations: createOperations([
        { text: 'Water plants', assigneeId },
        { text: 'Finished', assigneeId, done: true },
        'Unassigned',
      ]),
    });
    await fixture.createThread('tasklist', {
      title: 'Office',
      operations: createOperations([
        { text: 'Book movers', assigneeId, dueDate: toCalendarDate(Date.now(), -2) },
      ]),
    });
    const device = await fixture.restartDevice(await fixture.startDevice(), { isConnected });
    const { navigation } = await renderScreen(<MyTasksScreen />, device);
    await screen.findByText('Water plants');
    return { fixture, homeId, navigation };
  }

  it('groups the open tasks of all lists by due date, offline too', async () => {
    await openMyTasks({ isConnected: false });
    expect(screen.getByText('2 tasks · 1 overdue')).toBeOnTheScreen();
    expect(screen.getByText('Overdue · 1')).toBeOnTheScreen();
    expect(screen.getByText('No due date · 1')).toBeOnTheScreen();
    expect(
      within(screen.getByRole('button', { name: /Book movers/ })).getByText('Office'),
    ).toBeOnTheScreen();
  });

  it('shows a task that is assigned while it is open', async () => {
    const { fixture, homeId } = await openMyTasks();
    await fixture.addMember(homeId, MAYA);
    await act(() =>
      fixture.submitAs(MAYA, homeId, [createSaveTask('t2', { assigneeId: ALEX.id })]),
    );
    expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
  });

  it('finishes a task, with Undo', async () => {
    await openMyTasks();
    fireEvent.press(getCheckbox('Water plants'));
    expect(screen.queryByText('Water plants')).toBeNull();
    pressButton('Undo');
    expect(await screen.findByText('Water plants')).toBeOnTheScreen();
  });

  it('opens a task in its list', async () => {
    const { homeId, navigation } = await openMyTasks();
    pressButton(/Water plants/);
    expect(navigation.getCurrentRoute()?.params).toEqual({
      threadId: homeId,
      target: { collection: 'tasks', id: 't0' },
    });
  });

  it('explains itself when nothing is assigned', async () => {
    await renderScreen(<MyTasksScreen />, await createSyncFixture().startDevice());
    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });
});
