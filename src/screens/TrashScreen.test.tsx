import { screen } from '@testing-library/react-native';
import { createSyncFixture, pressButtonAsync, renderScreen } from '../../tests/support';
import { DAY_MS } from '../domain/api';
import { restoreThread } from '../services/members';
import { TrashScreen } from './TrashScreen';

jest.mock('../services/members');

async function renderTrash(ageInDays: number) {
  const fixture = createSyncFixture();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - ageInDays * DAY_MS);
  const threadId = await fixture.createThread('document', { title: 'Old plan' });
  await fixture.deleteThread(threadId);
  clock.mockRestore();
  await renderScreen(<TrashScreen />, await fixture.startDevice());
  return threadId;
}

it.each([
  [0, '30 days left'],
  [29.5, '1 day left'],
  [30.5, 'Trash is empty'],
])('shows a thread deleted %d days ago as "%s"', async (ageInDays, expectedText) => {
  await renderTrash(ageInDays);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('restores a thread', async () => {
  jest.mocked(restoreThread).mockResolvedValue({ status: 'done' });
  const threadId = await renderTrash(1);

  await pressButtonAsync('Restore Old plan');

  expect(restoreThread).toHaveBeenCalledWith({}, threadId);
  expect(await screen.findByText('Restored “Old plan”')).toBeOnTheScreen();
});
