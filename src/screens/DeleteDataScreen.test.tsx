import { fireEvent, screen } from '@testing-library/react-native';
import {
  ALEX,
  createSyncFixture,
  MAYA,
  pressButtonAsync,
  renderScreen,
  TOM,
} from '../../tests/support';
import { deleteAccount } from '../services/settings/deleteAccount';
import { DeleteDataScreen } from './DeleteDataScreen';

jest.mock('../services/settings/deleteAccount');

beforeEach(() => {
  jest.mocked(deleteAccount).mockReset();
});

async function confirmDeletion(text: string) {
  const device = await createSyncFixture().startDevice();
  const { sessionActions } = await renderScreen(<DeleteDataScreen />, device);
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  await pressButtonAsync('Delete everything');
  return sessionActions;
}

it('says what happens to each owned thread', async () => {
  const fixture = createSyncFixture();
  await fixture.createThread('document', { title: 'Diary' });
  await fixture.createThread('chat', { title: 'Not mine', owner: TOM, editors: [ALEX] });
  const sharedId = await fixture.createThread('tasklist', { title: 'Groceries' });
  await fixture.addMember(sharedId, TOM, 'commenter');
  await fixture.addMember(sharedId, MAYA, 'editor');

  await renderScreen(<DeleteDataScreen />, await fixture.startDevice());

  expect(await screen.findByText('Passes to Maya Chen')).toBeOnTheScreen();
  expect(screen.getByText('Deleted, since only you are in it')).toBeOnTheScreen();
  expect(screen.queryByText('Not mine')).toBeNull();
});

it('deletes nothing without the typed confirmation', async () => {
  await confirmDeletion('DELET');

  expect(deleteAccount).not.toHaveBeenCalled();
});

it('deletes the account and signs out', async () => {
  const { signOut } = await confirmDeletion('delete ');

  expect(deleteAccount).toHaveBeenCalledWith({}, 'alex');
  expect(signOut).toHaveBeenCalledTimes(1);
});

it('stays signed in when the request fails', async () => {
  jest.mocked(deleteAccount).mockRejectedValue(new Error('internal'));

  const { signOut } = await confirmDeletion('DELETE');

  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(signOut).not.toHaveBeenCalled();
});
