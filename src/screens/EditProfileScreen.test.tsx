import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSyncFixture, pressButtonAsync, renderScreen } from '../../tests/support';
import { commitProfile } from '../services/authentication';
import { pickProfilePhoto } from '../services/settings/profilePhoto';
import { EditProfileScreen } from './EditProfileScreen';

jest.mock('../services/authentication');
jest.mock('../services/settings/profilePhoto', () => ({ pickProfilePhoto: jest.fn() }));

async function renderForm() {
  return renderScreen(<EditProfileScreen />, await createSyncFixture().startDevice());
}

beforeEach(() => {
  jest.mocked(commitProfile).mockReset();
});

it('saves the name and the photo, and goes back', async () => {
  const avatarUrl = 'data:image/jpeg;base64,AAAA';
  jest.mocked(pickProfilePhoto).mockResolvedValue(avatarUrl);
  const { navigation } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Display name'), ' Alex R. ');
  await pressButtonAsync('Add a photo');

  await pressButtonAsync('Save');

  expect(commitProfile).toHaveBeenCalledWith({}, 'alex', { displayName: 'Alex R.', avatarUrl });
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

it('requires a name', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Display name'), ' ');

  await pressButtonAsync('Save');

  expect(screen.getByText('Enter the name that others will see')).toBeOnTheScreen();
  expect(commitProfile).not.toHaveBeenCalled();
});

it('asks before it discards changes', async () => {
  const { navigation } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Lex');

  await pressButtonAsync('Back');
  expect(navigation.getCurrentRoute()?.name).toBe('ScreenUnderTest');
  await pressButtonAsync('Discard');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
