import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ALEX, createSyncFixture, MAYA, pressButton, renderScreen } from '../../tests/support';
import { restartWithoutContent } from '../../tests/support/restartWithoutContent';
import { createTaskOperations, getCheckbox } from '../../tests/support/tasks';
import { toCalendarDate } from '../domain/tasks/dueDates';
import { createSaveTask } from '../domain/tasks/taskEdits';
import { MyTasksScreen } from './MyTasksScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

async function openMyTasks({ isConnected = true } = {}) {
  const fixture = createSyncFixture();
  const assigneeId = ALEX.id;
  const homeId = await fixture.createThread('tasklist', {
    title: 'Home',
    operations: createTaskOperations([
      { text: 'Water plants', assigneeId },
      { text: 'Finished', assigneeId, done: true },
      'Unassigned',
    ]),
  });
  await fixture.createThread('tasklist', {
    title: 'Office',
    operations: createTaskOperations([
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
  await act(() => fixture.addMember(homeId, MAYA));
  await act(() => fixture.submitAs(MAYA, homeId, [createSaveTask('t2', { assigneeId: ALEX.id })]));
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

it('does not claim to be empty before the lists are on the device', async () => {
  const device = await createSyncFixture().startDevice(ALEX, { isConnected: false });

  await renderScreen(<MyTasksScreen />, device);

  expect(await screen.findByText('Your tasks aren’t on this device yet')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to do')).toBeNull();
});

it('needs a connection for a list whose content is not on the device', async () => {
  const fixture = createSyncFixture();
  await fixture.createThread('tasklist');
  const device = await restartWithoutContent(fixture, await fixture.startDevice());

  await renderScreen(<MyTasksScreen />, device);

  expect(await screen.findByText('Your tasks aren’t on this device yet')).toBeOnTheScreen();
});
